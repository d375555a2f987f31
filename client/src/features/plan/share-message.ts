import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { Headline, Present } from '@windchill/core/forecast/present';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Place } from '@windchill/core/places/place';

import { conditionsLine } from './wording';
import { placeText } from '../../i18n/catalogues/place';
import { shareText } from '../../i18n/catalogues/plan-share';
import { weatherText } from '../../i18n/catalogues/weather';
import { type Format, listed } from '../../i18n/format/format';
import { exposureLine } from '../../weather/wording/limit';

/** Writes what is shared, with times as seen from `now`. */
export type ShareBody = (now: LocalTime, format: Format) => string;

/** It is read later and elsewhere, so every time has its date and every temperature its unit. */
export function shareMessage(
  place: Place,
  forecast: Forecast,
  present: Present,
  format: Format,
  body: ShareBody,
): string {
  const text = shareText[format.language];
  const { outdated, notAnAlert } = placeText[format.language];
  const longAgo = { ...present.now, ms: 0 };
  return [
    listed(place.name, format.area(place)),
    body(longAgo, { ...format, temp: format.tempWithUnit }),
    [
      text.zone(`${forecast.timezone} (${format.offset(present.now)})`),
      (present.stale ? outdated : text.dataFrom)(format.moment(present.asOf, longAgo)),
      `${forecast.attribution.text} ${forecast.attribution.url}`,
      notAnAlert,
    ].join('\n'),
  ].join('\n\n');
}

export function readingBody({ source, hour }: Headline): ShareBody {
  return (now, format) => {
    const words = weatherText[format.language];
    const time = format.moment(hour.at, now);
    return `${exposureLine(hour, format)} (${source === 'current' ? time : words.forecastFor(time)})\n${conditionsLine(hour, format)}`;
  };
}
