import type { Routine } from './choices';
import { DAY_MIN, wallMinutes } from './daily-span';
import { DAY_MS, localDate, type LocalTime, MINUTE_MS } from '../forecast/local-time';
import { FORECAST_DAYS } from '../forecast/schema';
import type { View } from '../forecast/view';

/** A place's clock: now, then each instant at which its offset changes. */
export type Clock = readonly [LocalTime, ...LocalTime[]];

export function clockOf({ now, timeline }: View): Clock {
  const changes = timeline.filter(
    ({ at }, index) => at.offsetMin !== (timeline[index - 1]?.at ?? at).offsetMin,
  );
  return [now, ...changes.map(({ at }) => at)];
}

/** When the clock reads this: twice where it repeats the time, and at the change where it skips it. */
function instantsOf(wallMin: number, clock: Clock): LocalTime[] {
  const instants: LocalTime[] = [];
  clock.forEach(({ ms: sinceMs, offsetMin }, index) => {
    const ms = (wallMin - offsetMin) * MINUTE_MS;
    if (ms >= (clock[index + 1]?.ms ?? Infinity)) return;
    if (index === 0 || ms >= sinceMs) instants.push({ ms, offsetMin });
    else if (instants.length === 0) instants.push({ ms: sinceMs, offsetMin });
  });
  return instants;
}

export interface Span {
  /** The date that it starts on: yesterday's, for a night shift under way. */
  date: string;
  from: LocalTime;
  to: LocalTime;
}

/** 1 January 1970 was a Thursday. */
const FIRST_WEEKDAY = 4;

/** Each time that a routine comes round in ten days, the one under way included. A moment lasts its minute. */
export function spansOf({ startMin, endMin, weekdays }: Routine, clock: Clock): Span[] {
  const [now] = clock;
  const today = Math.floor(wallMinutes(now) / DAY_MIN);
  const spans: Span[] = [];
  for (let day = today - 1; day < today + FORECAST_DAYS; day++) {
    if (!weekdays.includes((day + FIRST_WEEKDAY) % 7)) continue;
    const [from] = instantsOf(day * DAY_MIN + startMin, clock);
    const to = instantsOf(day * DAY_MIN + endMin, clock).at(-1);
    if (from && to && now.ms < to.ms + (endMin === startMin ? MINUTE_MS : 0))
      spans.push({ date: localDate({ ms: day * DAY_MS, offsetMin: 0 }), from, to });
  }
  return spans;
}
