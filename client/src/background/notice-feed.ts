import { placeKey } from '@windchill/core/places/place';
import { type Decision, noticeId, noticesOf, notifying, targetOf } from '@windchill/core/plan/notices';

import type { Feed } from './refresh';
import { noticeText } from '../i18n/catalogues/notice';
import { deviceTime } from '../i18n/format/time-format';
import type { Notifier } from '../ports';
import { readDecisions, storeDecisions } from '../state/notice-decisions';
import type { Store } from '../state/store';
import { noticeMessage } from '../weather/wording/notice';

/** The one scheduler of notifications. */
export function createNoticeFeed({ clock, ports, weather }: Store, notifier: Notifier): Feed {
  let earlier: Decision[] | undefined;
  let scheduled: string | undefined;

  return {
    async placesOf(data) {
      const places = notifying(data).map(({ place }) => place);
      return places.length > 0 && (await notifier.access()) === 'granted' ? places : [];
    },
    async publish(data, format, forced) {
      // Those that are pending stay true, and end by saying that there is no recent forecast.
      if (!data) return;

      const places = notifying(data).map(({ place }) => place);
      const allowed = places.length > 0 && (await notifier.access()) === 'granted';
      const forecasts = await Promise.all(places.map((place) => weather.cachedForecast(place)));
      const byPlace = new Map(places.map((place, index) => [placeKey(place), forecasts[index]]));
      earlier ??= await readDecisions(ports);
      const now = deviceTime(clock.now());
      const { notices, decisions } = allowed
        ? noticesOf(data, { forecastOf: (place) => byPlace.get(placeKey(place)), now, earlier })
        : { notices: [], decisions: [] };

      const notifications = notices.map((notice) => ({
        id: notice.id,
        atMs: clock.toDeviceMs(notice.at.ms),
        ...noticeMessage(notice, format),
        target: targetOf(notice),
      }));
      const plan = JSON.stringify([notifications, decisions]);
      if (!forced && plan === scheduled) return;

      // An update waits under the name of the one that was sent, and has to go when it no longer holds.
      const waiting = earlier.filter(({ atMs }) => atMs > now.ms).map(noticeId);
      const due = decisions.filter(({ atMs }) => atMs <= now.ms).map(noticeId);
      const sent = due.filter((id) => !waiting.includes(id));
      const { channel } = noticeText[format.language];
      await (allowed ? notifier.schedule(notifications, { sent, channel }) : notifier.clear());
      const changed = JSON.stringify(decisions) !== JSON.stringify(earlier);
      [scheduled, earlier] = [plan, decisions];
      if (changed) await storeDecisions(ports, decisions);
    },
  };
}
