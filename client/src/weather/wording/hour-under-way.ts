import { severity } from '@windchill/core/exposure/exposure';
import { shownTemp } from '@windchill/core/exposure/units';
import { withReading } from '@windchill/core/forecast/hours';
import type { Headline } from '@windchill/core/forecast/view';
import { isPast, type ShownLimit } from '@windchill/core/plan/limit';

import { describeReading } from './reading';
import { weatherText } from '../../i18n/catalogues/weather';
import { type Format, listed } from '../../i18n/format/format';

/** A reading and its hour's forecast often differ by a degree or two, which is not worth a line on screen. */
const NOTABLY_COLDER_C = 5;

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

/** The same for a screen: only where the forecast is far colder, in a worse category, or alone past the limit. */
export function notablyColderThisHour(
  headline: Headline | null,
  limit: ShownLimit | null,
  format: Format,
): string | undefined {
  if (!headline?.asForecast) return undefined;
  const { hour, asForecast } = headline;
  const notable =
    hour.valueC - asForecast.valueC >= NOTABLY_COLDER_C ||
    severity(asForecast.category) > severity(hour.category) ||
    (limit !== null && isPast(limit, asForecast) && !isPast(limit, hour));
  return notable ? colderThisHour(headline, format) : undefined;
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
