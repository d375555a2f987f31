import { severity } from '@windchill/core/exposure/exposure';
import type { View } from '@windchill/core/forecast/view';
import { isPast, type ShownLimit } from '@windchill/core/plan/limit';

import { describeReading } from './reading';
import { weatherText } from '../../i18n/catalogues/weather';
import { type Format, listed } from '../../i18n/format/format';

/** Said beside a current reading that this hour's forecast outdoes, by its category or by passing the limit. */
export function colderThisHour(
  { headline, timeline }: View,
  limit: ShownLimit | null,
  format: Format,
): string | undefined {
  const hour = timeline[0]?.hour;
  if (!headline || !hour) return undefined;
  const text = weatherText[format.language];
  const worse = severity(hour.category) > severity(headline.hour.category);
  const past = limit !== null && isPast(limit, hour) && !isPast(limit, headline.hour);
  if (!worse && !past) return undefined;
  const { name, risk } = describeReading(hour, format);
  const air =
    hour.kind === 'windChill' && past && limit.measure === 'air' && `${text.air} ${format.temp(hour.tempC)}`;
  const value = `${name.toLowerCase()} ${format.temp(hour.valueC)}`;
  return text.colderThisHour(listed(value, air && air.toLowerCase(), worse && risk?.toLowerCase()));
}
