import type { LocalTime } from '@windchill/core/forecast/local-time';
import { ageOf, type Source } from '@windchill/core/forecast/source';
import type { Headline, View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';

import { hazardLinesAhead } from './hazards';
import { colderThisHour } from './hour-under-way';
import { describeReading } from './reading';
import { describeSkyAhead } from './sky';
import { sourceScope } from './source';
import { placeText } from '../../i18n/catalogues/place';
import { shareText } from '../../i18n/catalogues/plan-share';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted, type Format, listed } from '../../i18n/format/format';

/** Writes what is shared, with times as seen from `now`. */
export type ShareBody = (now: LocalTime, format: Format) => string;

/** Seen from here, every time has its date. */
function longAgo({ now }: View): LocalTime {
  return { ...now, ms: 0 };
}

/** The place's zone, and each source's time and credit. */
export function provenanceLines(view: View, format: Format): string[] {
  const text = shareText[format.language];
  const { outdated } = placeText[format.language];
  const now = longAgo(view);
  const credit = (source: Source): string[] => [
    dotted(
      sourceScope(source, { ...view, now }, format),
      (ageOf(source, view.now.ms).stale ? outdated : text.dataFrom)(format.moment(source.asOf, now)),
    ),
    `${source.attribution.text} ${source.attribution.url}`,
  ];
  return [
    text.zone(`${view.forecast.timezone} (${format.offset(view.now)})`),
    ...view.sources.flatMap(credit),
  ];
}

/** It is read later and elsewhere, so every time has its date and every temperature its unit. */
export function sharedText(place: Place, view: View, format: Format, body: ShareBody): string {
  return [
    listed(place.name, format.area(place)),
    body(longAgo(view), { ...format, temp: format.tempWithUnit }),
    [...provenanceLines(view, format), placeText[format.language].notAnAlert].join('\n'),
  ].join('\n\n');
}

export function readingBody(view: View, headline: Headline): ShareBody {
  const { kind, hour } = headline;
  return (now, format) => {
    const { line, conditions } = describeReading(hour, format);
    const time = format.moment(hour.at, now);
    return [
      `${line} (${kind === 'current' ? time : weatherText[format.language].forecastFor(time)})`,
      conditions,
      colderThisHour(headline, format),
      describeSkyAhead(view, format, now)?.sentence,
      ...hazardLinesAhead(view, format, now),
    ]
      .filter(Boolean)
      .join('\n');
  };
}
