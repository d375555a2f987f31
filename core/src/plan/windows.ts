import type { WindowSearch } from './choices';
import { holdsHour } from './daily-span';
import { isNothingCold } from './mildest-hour';
import type { PlanSlot } from './timeline';
import { worstOf } from '../exposure/exposure';
import type { Hour } from '../forecast/hours';
import type { LocalTime } from '../forecast/local-time';

export const WINDOW_LENGTHS_HOURS = [1, 2, 3, 4, 6, 8] as const;
export const HORIZONS_HOURS = [24, 48, 72, 168, 240] as const;
const OFFERED = 3;

export interface Window {
  from: LocalTime;
  to: LocalTime;
  hours: Hour[];
  worst: Hour;
}

export interface Windows {
  /** The best, then the best that shares no hour with it, and so on. */
  best: Window[];
  /** Every allowed hour is known. */
  complete: boolean;
  /** The best window is then merely the hottest. */
  nothingCold: boolean;
  /** No hour is allowed at all, as with daylight in the polar night. */
  noHours: boolean;
}

function isAllowed(search: WindowSearch, { at, light }: PlanSlot): boolean {
  if (search.allowed === 'daylight') return light === 'day';
  return search.allowed === 'any' || holdsHour(search, at);
}

function candidatesIn(slots: readonly PlanSlot[], search: WindowSearch): Window[] {
  const candidates: Window[] = [];
  let hours: Hour[] = [];
  for (const slot of slots) {
    hours = slot.hour && isAllowed(search, slot) ? [...hours, slot.hour].slice(-search.lengthMin / 60) : [];
    const worst = hours.length === search.lengthMin / 60 && worstOf(hours);
    if (worst && hours[0]) candidates.push({ from: hours[0].at, to: slot.end, hours, worst });
  }
  return candidates;
}

/** Ranks by the worst hour, the earliest on a tie. A window with a missing hour is not offered. */
export function bestWindows(timeline: readonly PlanSlot[], search: WindowSearch): Windows {
  const ahead = timeline.slice(0, search.aheadHours);
  const ranked = candidatesIn(ahead, search).sort(
    (a, b) => b.worst.rankC - a.worst.rankC || a.from.ms - b.from.ms,
  );
  const best: Window[] = [];
  for (const window of ranked) {
    if (best.every(({ from, to }) => window.to.ms <= from.ms || to.ms <= window.from.ms)) best.push(window);
    if (best.length === OFFERED) break;
  }
  const allowed = ahead.filter((slot) => isAllowed(search, slot));
  return {
    best,
    complete: allowed.every(({ hour }) => hour),
    nothingCold: isNothingCold(allowed),
    noHours: allowed.length === 0,
  };
}
