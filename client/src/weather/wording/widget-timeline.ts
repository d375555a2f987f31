import type { StoredForecast } from '@windchill/core/forecast/merge';
import type { Place } from '@windchill/core/places/place';
import { widgetLink } from '@windchill/core/widget/link';
import { widgetMoments } from '@windchill/core/widget/moments';
import type { WidgetEntry, WidgetTimeline } from '@windchill/core/widget/snapshot';

import { widgetReading } from './widget-reading';
import { widgetText } from '../../i18n/catalogues/widget';
import { type Format, listed } from '../../i18n/format/format';

export interface WidgetSubject {
  place: Place | null;
  forecast?: StoredForecast;
  /** The stored data could not be read, so whether there is a place is unknown. */
  unreadable?: boolean;
}

/** All that a widget shows from now on, with no app and no network: for iOS, Android and the preview alike. */
export function widgetTimeline(
  { place, forecast, unreadable }: WidgetSubject,
  format: Format,
  nowMs: number,
): WidgetTimeline {
  const text = widgetText[format.language];
  const notice = (message: string, fromMs = nowMs): WidgetEntry => ({
    fromMs,
    snapshot: {
      kind: 'notice',
      place: place?.name ?? '',
      link: widgetLink(place),
      category: null,
      message,
      brief: text.openApp,
      spoken: { small: listed(place?.name, message), medium: listed(place?.name, message) },
    },
  });

  if (unreadable) return [notice(text.notice.unreadable)];
  if (!place) return [notice(text.notice.noPlace)];
  if (!forecast) return [notice(text.notice.noForecast)];

  const { moments, endMs } = widgetMoments(forecast, nowMs);
  const timeline: WidgetTimeline = [notice(text.notice.runOut, endMs)];
  timeline.unshift(
    ...moments.map(({ headline, ...moment }) =>
      headline
        ? { fromMs: moment.now.ms, snapshot: widgetReading(place, { ...moment, headline }, format) }
        : notice(text.notice.gap, moment.now.ms),
    ),
  );
  return timeline;
}
