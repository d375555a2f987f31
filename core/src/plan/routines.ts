import type { Routine } from './choices';
import { DAY_MIN, wallMinutes } from './daily-span';
import { type ShownLimit, type Verdict, verdictOf } from './limit';
import { worstOf } from '../exposure/exposure';
import type { Hour, Slot } from '../forecast/hours';
import { DAY_MS, localDate, type LocalTime, MINUTE_MS } from '../forecast/local-time';
import { FORECAST_DAYS } from '../forecast/schema';

export interface Occurrence {
  /** The date that it starts on: yesterday's, for a night shift under way. */
  date: string;
  /** Of its known hours still to come. */
  worst: Hour | null;
  /** What an air limit goes by. It need not be the worst hour's. */
  lowestAirC: number | null;
  complete: boolean;
  verdict: Verdict;
}

/** The hours that the wall clock's minutes touch, unless their part of the hour is over. */
function slotsTouching(timeline: readonly Slot[], fromMin: number, toMin: number, nowMs: number): Slot[] {
  return timeline.filter(({ at }, index) => {
    const startMin = wallMinutes(at);
    // A time that the clocks skip falls in the hour after the change.
    const skippedMin = Math.max(0, at.offsetMin - (timeline[index - 1]?.at ?? at).offsetMin);
    const touches = startMin - skippedMin < toMin && fromMin < startMin + 60;
    return touches && at.ms + (toMin - startMin + skippedMin) * MINUTE_MS > nowMs;
  });
}

/** Each time that the routine comes round in the ten days, the one under way included. */
export function occurrencesOf(
  { startMin, endMin, weekdays }: Routine,
  timeline: readonly Slot[],
  now: LocalTime,
  limit: ShownLimit | null,
): Occurrence[] {
  const yesterday = Math.floor(wallMinutes(now) / DAY_MIN) - 1;
  return Array.from({ length: FORECAST_DAYS + 1 }, (_, index) => yesterday + index).flatMap((day) => {
    if (!weekdays.includes(new Date(day * DAY_MS).getUTCDay())) return [];
    const toMin = day * DAY_MIN + Math.max(endMin, startMin + 1);
    const slots = slotsTouching(timeline, day * DAY_MIN + startMin, toMin, now.ms);
    if (slots.length === 0) return [];
    const known = slots.map(({ hour }) => hour).filter((hour) => hour !== null);
    return {
      date: localDate({ ms: day * DAY_MS, offsetMin: 0 }),
      worst: worstOf(known),
      lowestAirC: known.length > 0 ? Math.min(...known.map(({ tempC }) => tempC)) : null,
      complete: known.length === slots.length,
      verdict: verdictOf(slots, limit),
    };
  });
}

/** Replaces the routine of that id, or else adds it at `index`. */
export function withRoutine(
  routines: readonly Routine[],
  routine: Routine,
  index = routines.length,
): Routine[] {
  return routines.some(({ id }) => id === routine.id)
    ? routines.map((each) => (each.id === routine.id ? routine : each))
    : [...routines.slice(0, index), routine, ...routines.slice(index)];
}
