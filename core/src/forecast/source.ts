import { HOUR_MS, type LocalTime, MINUTE_MS } from './local-time';
import type { Attribution } from './schema';

export const STALE_AFTER_MS = 3 * HOUR_MS;
/** Healthy clocks differ by this much, so data only this far ahead is not "from the future". */
export const CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Who gave an hour or a day, and when. */
export interface Source {
  asOf: LocalTime;
  attribution: Attribution;
  /** It is an earlier forecast, kept for the time that the latest does not reach. */
  kept: boolean;
}

export interface Age {
  /** Measured from when the provider answered, never from when the device fetched. */
  ageMs: number;
  stale: boolean;
  fromFuture: boolean;
}

export function ageOf({ asOf }: Source, nowMs: number): Age {
  const ageMs = Math.max(0, nowMs - asOf.ms);
  const fromFuture = asOf.ms - nowMs > CLOCK_SKEW_MS;
  return { ageMs, stale: fromFuture || ageMs > STALE_AFTER_MS, fromFuture };
}

/** Each once, in order. */
export function sourcesOf(parts: readonly ({ source: Source } | null | undefined)[]): Source[] {
  const sources = new Set<Source>();
  for (const part of parts) if (part) sources.add(part.source);
  return [...sources];
}
