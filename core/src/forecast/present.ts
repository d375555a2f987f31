import { assessed, type Hour, hoursOf, placeTime } from './hours';
import { HOUR_MS, type LocalTime, MINUTE_MS, parseStamp } from './local-time';
import type { Forecast } from './schema';

const STALE_AFTER_MS = 3 * HOUR_MS;
/** Healthy clocks differ by this much, so data only this far ahead is not "from the future". */
const CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface Headline {
  /** A forecast must be labelled as one: only a reading under an hour old counts as current. */
  source: 'current' | 'forecast';
  hour: Hour;
}

/** What a forecast says about one instant. */
export interface Present {
  now: LocalTime;
  /** Null where the forecast has run out, or lacks this hour. */
  headline: Headline | null;
  asOf: LocalTime;
  /** Measured from when the provider answered, never from when the device fetched. */
  ageMs: number;
  stale: boolean;
  fromFuture: boolean;
}

function headlineAt(forecast: Forecast, nowMs: number): Headline | null {
  const { current } = assessed(forecast);
  const sinceMs = nowMs - current.at.ms;
  if (sinceMs >= -CLOCK_SKEW_MS && sinceMs < HOUR_MS) return { source: 'current', hour: current };
  const covering = hoursOf(forecast).find(({ at }) => at.ms <= nowMs && nowMs < at.ms + HOUR_MS);
  const hour = covering ?? (sinceMs < 0 ? current : null);
  return hour && { source: 'forecast', hour };
}

export function presentOf(forecast: Forecast, nowMs: number): Present {
  const asOf = parseStamp(forecast.asOf);
  const ageMs = Math.max(0, nowMs - asOf.ms);
  const fromFuture = asOf.ms - nowMs > CLOCK_SKEW_MS;
  return {
    now: placeTime(forecast, nowMs),
    headline: headlineAt(forecast, nowMs),
    asOf,
    ageMs,
    stale: fromFuture || ageMs > STALE_AFTER_MS,
    fromFuture,
  };
}

export { forecastEndMs } from './hours';
