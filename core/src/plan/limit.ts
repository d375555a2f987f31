import type { Limit } from './choices';
import type { Exposure } from '../exposure/exposure';
import { shownTemp, type TempUnit } from '../exposure/units';
import type { Day } from '../forecast/days';
import type { Slot } from '../forecast/hours';
import { HOUR_MS, type LocalTime } from '../forecast/local-time';
import type { View } from '../forecast/view';

/** A limit with the unit that it is displayed in, since it is compared as displayed. */
export interface ShownLimit extends Limit {
  unit: TempUnit;
}

/** At or past it. Calm air has no wind chill, and counts by its exposure. */
export function isPast({ measure, valueC, unit }: ShownLimit, { tempC, rankC }: Exposure): boolean {
  return shownTemp(measure === 'air' ? tempC : rankC, unit) <= shownTemp(valueC, unit);
}

export type Verdict = 'past' | 'unknown' | 'notPast';

/** One known hour is enough to be past the limit. Not to be, every hour must be known. */
export function verdictOf(slots: readonly Slot[], limit: ShownLimit | null): Verdict {
  if (limit && slots.some(({ hour }) => hour && isPast(limit, hour))) return 'past';
  return slots.length > 0 && slots.every(({ hour }) => hour) ? 'notPast' : 'unknown';
}

/** Unbroken hours past the limit. */
export interface Spell {
  from: LocalTime;
  to: LocalTime;
  /** The hour after it is unknown, so it may last longer. */
  openEnded: boolean;
  /** It holds a calm hour that the air temperature alone would not put past the limit. */
  byLightWind: boolean;
}

export interface LimitOutlook {
  next: Spell | null;
  /** The first missing hour before that spell, or without one, in the whole forecast. */
  firstUnknown: LocalTime | null;
  /** Each coming date of the forecast. */
  days: Map<string, Verdict>;
}

function nextSpell(slots: readonly Slot[], now: LocalTime, limit: ShownLimit): Omit<LimitOutlook, 'days'> {
  let next: Spell | null = null;
  let firstUnknown = slots.length > 0 ? null : now;
  for (const { at, hour } of slots) {
    if (hour && isPast(limit, hour)) {
      next ??= { from: at, to: at, openEnded: true, byLightWind: false };
      next.to = { ...at, ms: at.ms + HOUR_MS };
      next.byLightWind ||= !isPast(limit, { ...hour, rankC: hour.valueC });
    } else if (next) return { next: { ...next, to: at, openEnded: !hour }, firstUnknown };
    else if (!hour) firstUnknown ??= at;
  }
  return { next, firstUnknown };
}

/** A day's estimate cannot put it past the limit, having no hour. It can only keep the day from being cleared. */
function dayVerdict({ slots, estimate }: Day, limit: ShownLimit): Verdict {
  const verdict = verdictOf(slots, limit);
  return verdict === 'notPast' && estimate && isPast(limit, estimate) ? 'unknown' : verdict;
}

export function limitOutlookOf({ timeline, days, now }: View, limit: ShownLimit): LimitOutlook {
  return {
    ...nextSpell(timeline, now, limit),
    days: new Map(days.map((day) => [day.date, dayVerdict(day, limit)])),
  };
}
