import { ageOf, type Source } from '@windchill/core/forecast/source';
import type { View } from '@windchill/core/forecast/view';

import { weatherText } from '../../i18n/catalogues/weather';
import type { Format } from '../../i18n/format/format';

/** "Updated 4 min ago" */
export function updatedLine(source: Source, nowMs: number, format: Format): string {
  const text = weatherText[format.language];
  const { ageMs, fromFuture } = ageOf(source, nowMs);
  if (fromFuture) return text.fromFuture;
  return ageMs === 0 ? text.updatedJustNow : text.updatedAgo(format.duration(ageMs));
}

/** What comes from a source other than the headline's: "From Sun 01:00", or "Estimated days". */
export function sourceScope(source: Source, view: View, format: Format): string | undefined {
  if (source === view.source) return undefined;
  const text = weatherText[format.language];
  const first = view.timeline.find(({ hour }) => hour?.source === source);
  return first ? text.hoursFrom(format.moment(first.at, view.now)) : text.estimatedDays;
}

/** "forecast for 09:00", where the headline is no longer a current reading. */
export function forecastLabel({ headline, now }: View, format: Format): string | undefined {
  if (headline?.kind !== 'forecast') return undefined;
  return weatherText[format.language].forecastFor(format.moment(headline.hour.at, now));
}

/** What stands in place of the number, where a view has none. */
export function noReadingLine({ status }: View, { language }: Format): string {
  return weatherText[language][status === 'runOut' ? 'runOut' : 'noForecastThisHour'];
}
