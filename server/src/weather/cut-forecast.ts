import { addDays } from '@windchill/core/forecast/local-time';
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

/** The forecast from the hour that holds `nowMs` to the end of `days` days on the place's own calendar. */
export function cutForecast(series: Series, nowMs: number, days: number): Forecast {
  const { timezone, elevationM, attribution } = series;
  const stamp = stamperFor(timezone);
  function toPoint({ ms, ...values }: Sample): HourPoint {
    return { time: stamp(ms), ...values };
  }

  const today = dateOf(stamp(nowMs));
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
    current: toPoint(series.current),
    hourly: coming.filter(({ time }) => byDate.has(dateOf(time))),
    daily: [...byDate]
      .filter(([date, points]) => points.length >= (date === today ? 1 : MIN_SAMPLES_OF_FUTURE_DAY))
      .map(([date, points]) => summarise(date, points)),
    attribution,
  };
}
