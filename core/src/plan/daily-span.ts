import type { DailySpan } from './choices';
import { type LocalTime, MINUTE_MS } from '../forecast/local-time';

export const DAY_MIN = 24 * 60;

/** Minutes since 1970 on the place's clock, which skip or repeat an hour when that changes. */
export function wallMinutes({ ms, offsetMin }: LocalTime): number {
  return ms / MINUTE_MS + offsetMin;
}

/** Whether all of these minutes from `at` lie in the span. */
export function holds({ startMin, endMin }: DailySpan, at: LocalTime, minutes: number): boolean {
  const lengthMin = endMin - startMin;
  return lengthMin >= DAY_MIN || ((wallMinutes(at) - startMin) % DAY_MIN) + minutes <= lengthMin;
}
