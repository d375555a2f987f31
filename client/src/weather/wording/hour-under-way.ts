import { NOTABLY_COLDER_C, severity } from '@windchill/core/exposure/exposure';
import { shownTemp } from '@windchill/core/exposure/units';
import { withReading } from '@windchill/core/forecast/hours';
import type { Headline } from '@windchill/core/forecast/view';
import { isPast, type ShownLimit } from '@windchill/core/plan/limit';

import { describeReading } from './reading';
import { weatherText } from '../../i18n/catalogues/weather';
import { type Format, listed } from '../../i18n/format/format';

function readsLower(valueC: number, thanC: number, { tempUnit }: Format): boolean {
  return shownTemp(valueC, tempUnit) < shownTemp(thanC, tempUnit);
}

/** Names each way in which this hour's forecast is colder than the current reading. */
export function colderThisHour({ hour, asForecast }: Headline, format: Format): string | undefined {
  if (!asForecast) return undefined;
  const text = weatherText[format.language];
  const { name, risk } = describeReading(asForecast, format);
  const worse = severity(asForecast.category) > severity(hour.category);
  const colder = worse || readsLower(asForecast.valueC, hour.valueC, format);
  const saysAir = colder && asForecast.kind !== 'windChill';
  const ways = listed(
    colder && `${name.toLowerCase()} ${format.temp(asForecast.valueC)}`,
    !saysAir &&
      readsLower(asForecast.tempC, hour.tempC, format) &&
      `${text.air.toLowerCase()} ${format.temp(asForecast.tempC)}`,
    worse && risk?.toLowerCase(),
  );
  return ways ? text.colderThisHour(ways) : undefined;
}

/** This hour's forecast is far colder than the current reading, in a worse category, or alone past the limit. */
export function isNotablyColder({ hour, asForecast }: Headline, limit: ShownLimit | null): boolean {
  if (!asForecast) return false;
  return (
    hour.valueC - asForecast.valueC >= NOTABLY_COLDER_C ||
    severity(asForecast.category) > severity(hour.category) ||
    (limit !== null && isPast(limit, asForecast) && !isPast(limit, hour))
  );
}

/** `colderThisHour` for a screen, which leaves small differences out. */
export function notablyColderThisHour(
  headline: Headline | null,
  limit: ShownLimit | null,
  format: Format,
): string | undefined {
  return headline && isNotablyColder(headline, limit) ? colderThisHour(headline, format) : undefined;
}

/**
 * Where there is room for one number: the lower of the current reading and this hour's forecast, with the worse
 * category and the lower air of the two.
 */
export function coldestThisHour({ kind, hour, asForecast }: Headline, format: Format): Headline {
  if (!asForecast) return { kind, hour };
  const { tempC, category, hazards } = withReading(asForecast, hour);
  const byForecast = readsLower(asForecast.valueC, hour.valueC, format);
  return {
    kind: byForecast ? 'forecast' : kind,
    hour: { ...(byForecast ? asForecast : hour), tempC, category, hazards },
  };
}
