import type { Forecast } from '@windchill/core/forecast';
import type { LocalTime } from '@windchill/core/local-time';
import type { Place } from '@windchill/core/place';
import type { Headline, Present } from '@windchill/core/present';

import { catalogue } from './catalogue';
import { type Format, listed } from './format';
import { placeText } from './place';
import { conditionsLine } from './plan-answers';
import { exposureLine } from './plan-brief';
import { weatherText } from './weather';

export const shareText = catalogue({
  en: {
    shareReading: 'Share this reading',
    copied: 'Copied to the clipboard',
    failed: 'Could not share or copy this',
    zone: (zone: string) => `Time zone: ${zone}`,
    dataFrom: (time: string) => `Data from ${time}`,
  },
  fr: {
    shareReading: 'Partager ces conditions',
    copied: 'Copié dans le presse-papiers',
    failed: 'Impossible de partager ou de copier',
    zone: (zone) => `Fuseau horaire\u00a0: ${zone}`,
    dataFrom: (time) => `Données de ${time}`,
  },
});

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
