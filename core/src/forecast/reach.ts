import { hoursOf } from './hours';
import { HOUR_MS, type LocalTime, MINUTE_MS, parseStamp } from './local-time';
import type { Forecast } from './schema';

export interface Reach {
  /** The last minute of the forecast that ends first, on its place's clock. Midnight would name a day too many. */
  until: LocalTime | null;
  /** How many places have no forecast, or one that has run out. `until` says nothing about them. */
  lacking: number;
}

function lastMinute(forecast: Forecast): LocalTime {
  const { ms, offsetMin } = hoursOf(forecast).at(-1)?.at ?? parseStamp(forecast.current.time);
  return { ms: ms + HOUR_MS - MINUTE_MS, offsetMin };
}

/** How long the forecasts of several places will all last without a connection. */
export function reachOf(forecasts: readonly (Forecast | undefined)[], nowMs: number): Reach {
  const ends = forecasts
    .flatMap((forecast) => (forecast ? lastMinute(forecast) : []))
    .filter(({ ms }) => ms >= nowMs)
    .sort((a, b) => a.ms - b.ms);
  return { until: ends[0] ?? null, lacking: forecasts.length - ends.length };
}
