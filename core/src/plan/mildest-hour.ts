import { MILDEST_HOUR } from './choices';
import { holdsHour } from './daily-span';
import type { Hour, Slot } from '../forecast/hours';

export interface Mildest {
  /** The earliest on a tie, and null where no waking hour is known. */
  hour: Hour | null;
  complete: boolean;
  nothingCold: boolean;
}

/** Some hours are known, and none of them has a category. */
export function isNothingCold(slots: readonly Slot[]): boolean {
  return slots.some(({ hour }) => hour) && !slots.some(({ hour }) => hour?.category);
}

export function mildestOf(next24: readonly Slot[]): Mildest {
  const waking = next24.filter(({ at }) => holdsHour(MILDEST_HOUR, at));
  let mildest: Hour | null = null;
  for (const { hour } of waking) if (hour && (!mildest || hour.rankC > mildest.rankC)) mildest = hour;
  return { hour: mildest, complete: waking.every(({ hour }) => hour), nothingCold: isNothingCold(waking) };
}
