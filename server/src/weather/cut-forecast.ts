import { addDays, HOUR_MS } from '@windchill/core/forecast/local-time';
import { type DayPoint, type Forecast, type HourPoint } from '@windchill/core/forecast/schema';

import { stamperFor } from '../zones';
import { hoursFrom, type Sample, type Series } from './series';

/** Fewer would let an afternoon pass for a whole day, night included. */
const MIN_SAMPLES_OF_FUTURE_DAY = 4;

function summarise(date: string, points: readonly HourPoint[]): DayPoint {
  const temps = points.map(({ tempC }) => tempC);
  const winds = points.map(({ windKmh }) => windKmh);
  return { date, tempMinC: Math.min(...temps), tempMaxC: Math.max(...temps), windMaxKmh: Math.max(...winds) };
}

function dateOf(stamp: string): string {
  return stamp.slice(0, 10);
}

/** This hour's reading, else the next one's, else the last before. It is an instant, so it has no sky. */
function currentFromHours(hours: readonly Sample[], nowMs: number): Sample {
  const begun = hours.filter(({ ms }) => ms <= nowMs + HOUR_MS);
  const hour = hoursFrom(begun, nowMs)[0] ?? begun.at(-1) ?? hours[0];
  if (!hour) throw new RangeError('A series has no hours');
  return { ...hour, sky: undefined, precipMm: undefined, snowCm: undefined, precipChance: undefined };
}

/** The forecast from the hour that holds `nowMs` to the end of `days` days on the place's own calendar. */
export function cutForecast(series: Series, nowMs: number, days: number): Forecast {
  const { timezone, elevationM, attribution } = series;
  const stamp = stamperFor(timezone);
  function toPoint({ ms, ...values }: Sample): HourPoint {
    return { time: stamp(ms), ...values };
  }

  const today = dateOf(stamp(nowMs));
  const endDate = addDays(today, days);
  const byDate = new Map<string, HourPoint[]>(
    Array.from({ length: days }, (_, day) => [addDays(today, day), []]),
  );
  const hours = series.hours.map(toPoint);
  for (const point of [...hours, ...series.sparse.map(toPoint)]) byDate.get(dateOf(point.time))?.push(point);
  const coming = hours.slice(hours.length - hoursFrom(series.hours, nowMs).length);

  return {
    timezone,
    asOf: stamp(series.asOfMs),
    elevationM,
    current: toPoint(series.current ?? currentFromHours(series.hours, nowMs)),
    // Where hours begin at half past, the one under way can be yesterday's last.
    hourly: coming.filter(({ time }) => dateOf(time) < endDate),
    daily: [...byDate]
      .filter(([date, points]) => points.length >= (date === today ? 1 : MIN_SAMPLES_OF_FUTURE_DAY))
      .map(([date, points]) => summarise(date, points)),
    attribution,
  };
}
