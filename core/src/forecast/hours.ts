import { HOUR_MS, type LocalTime, parseStamp } from './local-time';
import type { Forecast, HourPoint } from './schema';
import { assess, type Exposure } from '../exposure/exposure';

/** A reading with its exposure. It covers the 60 minutes from `at`, which need not be a whole UTC hour. */
export interface Hour extends Exposure {
  at: LocalTime;
  date: string;
  gustKmh?: number;
  windDirDeg?: number;
}

/** One real hour. `hour` is null where the forecast lacks it. */
export interface Slot {
  at: LocalTime;
  hour: Hour | null;
}

export function toHour({ time, tempC, windKmh, gustKmh, windDirDeg }: HourPoint): Hour {
  const { kind, valueC, rankC, category } = assess(tempC, windKmh);
  const at = parseStamp(time);
  return { kind, tempC, windKmh, valueC, rankC, category, at, date: time.slice(0, 10), gustKmh, windDirDeg };
}

const assessed = new WeakMap<Forecast, Hour[]>();

/** Every hour of the forecast in order, assessed once however many screens ask. */
export function hoursOf(forecast: Forecast): readonly Hour[] {
  const hours = assessed.get(forecast) ?? forecast.hourly.map(toHour).sort((a, b) => a.at.ms - b.at.ms);
  assessed.set(forecast, hours);
  return hours;
}

/** An instant on the place's clock, by the offset of the last hour begun. */
export function placeTime(forecast: Forecast, ms: number): LocalTime {
  let { offsetMin } = parseStamp(forecast.asOf);
  for (const { at } of hoursOf(forecast)) {
    if (at.ms > ms) break;
    offsetMin = at.offsetMin;
  }
  return { ms, offsetMin };
}

/** `count` consecutive real hours, starting with the one that holds `fromMs`. */
export function slotsFrom(forecast: Forecast, fromMs: number, count: number): Slot[] {
  const hours = hoursOf(forecast);
  const gridMs = hours[0]?.at.ms ?? 0;
  const startMs = gridMs + Math.floor((fromMs - gridMs) / HOUR_MS) * HOUR_MS;
  const byStart = new Map(hours.map((hour) => [hour.at.ms, hour]));
  return Array.from({ length: count }, (_, index) => {
    const ms = startMs + index * HOUR_MS;
    const hour = byStart.get(ms) ?? null;
    return { at: hour?.at ?? placeTime(forecast, ms), hour };
  });
}
