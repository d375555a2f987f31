import { widgetPlace } from '@windchill/core/user/user-data';

import type { Feed } from './refresh';
import type { WidgetHost } from '../ports';
import type { Store } from '../state/store';
import { type WidgetSubject, widgetTimeline } from '../weather/wording/widget-timeline';

/** The one writer of the widgets' timeline. */
export function createWidgetFeed({ clock, weather }: Store, host: WidgetHost): Feed {
  let shown: { choices: string; forecast: WidgetSubject['forecast'] } | undefined;

  return {
    async placesOf(data) {
      const place = widgetPlace(data);
      return place && (await host.mayBeInUse()) ? [place] : [];
    },
    async publish(data, format, forced) {
      // A timeline that plays on stays right and ends by itself. A picture has to be taken down.
      if (!data && host.playsTimeline) return;

      const place = data && widgetPlace(data);
      const forecast = place ? await weather.cachedForecast(place) : undefined;
      const choices = JSON.stringify([place, data?.settings, clock.errorMs()]);
      if (!forced && shown?.choices === choices && shown.forecast === forecast) return;

      const timeline = widgetTimeline({ place, forecast, unreadable: !data }, format, clock.now());
      // The system plays it by the device's clock.
      for (const entry of timeline) entry.fromMs = clock.toDeviceMs(entry.fromMs);
      await host.show(timeline);
      shown = { choices, forecast };
    },
  };
}
