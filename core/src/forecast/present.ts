import { type Hour, hoursOf, placeTime, toHour } from './hours';
import { HOUR_MS, localDate, type LocalTime, MINUTE_MS, parseStamp } from './local-time';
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
  const current = toHour(forecast.current);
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

/** The end of the forecast's last local day, after which it is of no use. */
export function forecastEndMs(forecast: Forecast): number {
  const last = hoursOf(forecast).at(-1)?.at ?? parseStamp(forecast.current.time);
  const lastDayMs = Math.max(
    Date.parse(localDate(last)),
    ...forecast.daily.map(({ date }) => Date.parse(date)),
  );
  return lastDayMs + 24 * HOUR_MS - last.offsetMin * MINUTE_MS;
}
