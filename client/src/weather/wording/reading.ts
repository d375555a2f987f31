import type { Exposure } from '@windchill/core/exposure/exposure';
import type { Present } from '@windchill/core/forecast/present';

import { weatherText } from '../../i18n/catalogues/weather';
import { type Format, listed } from '../../i18n/format/format';

/** What an exposure's number is: "Wind chill" or "Air temperature". */
export function valueName({ kind }: Exposure, { language }: Format): string {
  return weatherText[language][kind === 'windChill' ? 'windChill' : 'airTemperature'];
}

/** "wind chill minus 33, high risk" */
export function spokenExposure(exposure: Exposure, format: Format): string {
  const text = weatherText[format.language];
  return listed(
    `${valueName(exposure, format)} ${format.spokenTemp(exposure.valueC)}`,
    exposure.kind === 'tooCalm' && text.lightWind,
    exposure.category && text.risk[exposure.category],
  ).toLowerCase();
}

/** "Updated 4 min ago" */
export function updatedLine({ ageMs, fromFuture }: Present, format: Format): string {
  const text = weatherText[format.language];
  if (fromFuture) return text.fromFuture;
  return ageMs === 0 ? text.updatedJustNow : text.updatedAgo(format.duration(ageMs));
}

/** "forecast for 09:00", where the headline is no longer a current reading. */
export function forecastLabel({ headline, now }: Present, format: Format): string | undefined {
  if (headline?.source !== 'forecast') return undefined;
  return weatherText[format.language].forecastFor(format.moment(headline.hour.at, now));
}
