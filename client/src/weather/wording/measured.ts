import { severity } from '@windchill/core/exposure/exposure';
import { placeTime } from '@windchill/core/forecast/hours';
import type { Measurement } from '@windchill/core/forecast/measured';
import type { View } from '@windchill/core/forecast/view';
import { isPast, type ShownLimit } from '@windchill/core/plan/limit';

import type { RowWords } from './next-up';
import { describeReading } from './reading';
import { measuredText } from '../../i18n/catalogues/measured';
import { dotted, type Format, listed } from '../../i18n/format/format';

/** How the station list abbreviates the kinds of airport. */
const AIRPORT_WORDS = /(?: (?:Intl|Rgnl|Muni|Arpt|Airport))+$/;

function stationName({ name }: Measurement, { language }: Format): string {
  return AIRPORT_WORDS.test(name) ? measuredText[language].airport(name.replace(AIRPORT_WORDS, '')) : name;
}

function reportTime({ time }: Measurement, { forecast, now }: View, format: Format): string {
  return format.moment(placeTime(forecast, Date.parse(time)), now);
}

/** "Measured at Winnipeg airport", over "06:00 · 7 km away · air −22°". Opened, it adds the risk and the wind. */
export function stationRow(
  station: Measurement,
  view: View,
  { nearest, open, past }: Record<'nearest' | 'open' | 'past', boolean>,
  format: Format,
): RowWords {
  const text = measuredText[format.language];
  const { risk, conditions, notes, spoken } = describeReading(station, format);
  const name = stationName(station, format);
  const title = nearest ? text.measuredAt(name) : name;
  const origin = dotted(reportTime(station, view, format), text.away(format.distance(station.distanceKm)));
  const air = station.kind === 'windChill' && text.air(format.temp(station.tempC));
  const lines = open ? [dotted(origin, risk), conditions] : [dotted(origin, air)];
  return {
    title,
    detail: [...lines, ...notes].join('\n'),
    says: format.aloud(title, origin, spoken, past && text.pastLimit, open ? conditions : air),
  };
}

/** For the main card, where the station is in a worse category than the headline, or alone past the limit. */
export function stationNote(
  station: Measurement | undefined,
  view: View,
  limit: ShownLimit | null,
  format: Format,
): string | undefined {
  const headline = view.headline?.hour;
  if (!station || !headline) return undefined;
  const worse = severity(station.category) > severity(headline.category);
  const past = limit !== null && isPast(limit, station) && !isPast(limit, headline);
  if (!worse && !past) return undefined;

  const text = measuredText[format.language];
  const byAir = station.kind !== 'windChill' || (!worse && limit?.measure === 'air');
  return text.worse(
    stationName(station, format),
    byAir ? text.airOf(format.temp(station.tempC)) : format.temp(station.valueC),
    reportTime(station, view, format),
    listed(worse && describeReading(station, format).risk?.toLowerCase(), past && text.pastLimit),
  );
}
