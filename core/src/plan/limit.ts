import type { Limit } from './choices';
import type { Exposure } from '../exposure/exposure';
import { shownTemp, type TempUnit } from '../exposure/units';
import type { Day } from '../forecast/days';
import type { Hour, Slot } from '../forecast/hours';
import type { LocalTime } from '../forecast/local-time';
import { spellsOf } from '../forecast/spells';
import type { View } from '../forecast/view';

/** A limit with the unit that it is displayed in, since it is compared as displayed. */
export interface ShownLimit extends Limit {
  unit: TempUnit;
}

/** At or past it. Calm air has no wind chill, and counts by its exposure. */
export function isPast(
  { measure, valueC, unit }: ShownLimit,
  { tempC, rankC }: Pick<Exposure, 'tempC' | 'rankC'>,
): boolean {
  return shownTemp(measure === 'air' ? tempC : rankC, unit) <= shownTemp(valueC, unit);
}

export type Verdict = 'past' | 'unknown' | 'notPast';

/** One known hour is enough to be past the limit. Not to be, every hour must be known. */
export function verdictOf(slots: readonly Slot[], limit: ShownLimit | null): Verdict {
  if (limit && slots.some(({ hour }) => hour && isPast(limit, hour))) return 'past';
  return slots.length > 0 && slots.every(({ hour }) => hour) ? 'notPast' : 'unknown';
}

/** Unbroken hours past the limit. */
interface LimitSpell {
  from: LocalTime;
  to: LocalTime;
  /** The hour after it is unknown, so it may last longer. */
  openEnded: boolean;
  /** It holds a calm hour that the air temperature alone would not put past the limit. */
  byLightWind: boolean;
}

export interface LimitOutlook {
  next: LimitSpell | null;
  /** When the spell after it starts, where every hour between is known. */
  again: LocalTime | null;
  /** The first missing hour before that spell, or without one, in the whole forecast. */
  firstUnknown: LocalTime | null;
  /** Each coming date of the forecast. */
  days: Map<string, Verdict>;
}

function nextSpell(slots: readonly Slot[], now: LocalTime, limit: ShownLimit): Omit<LimitOutlook, 'days'> {
  const [first, second] = spellsOf(slots, (hour) => isPast(limit, hour));
  const unknown = slots.length > 0 ? (slots.find(({ hour }) => !hour)?.at ?? null) : now;
  if (!first) return { next: null, again: null, firstUnknown: unknown };
  const { from, to, after, hours } = first;
  const byLightWind = hours.some((hour) => !isPast(limit, { ...hour, rankC: hour.valueC }));
  const knownBetween =
    second && slots.every(({ at, hour }) => hour || at.ms < to.ms || at.ms > second.from.ms);
  return {
    next: { from, to, openEnded: !after, byLightWind },
    again: knownBetween ? second.from : null,
    firstUnknown: unknown && unknown.ms < from.ms ? unknown : null,
  };
}

/** As its number is, a day's verdict is the worse of its hours and any estimate that counts beside them. */
function dayVerdict({ slots, estimate }: Day, limit: ShownLimit): Verdict {
  return estimate && isPast(limit, estimate) ? 'past' : verdictOf(slots, limit);
}

/** An hour of an earlier forecast gives no all-clear where its day's estimate is past the limit, and none of those hours is. */
export function isDoubted({ days }: View, hour: Hour | null, limit: ShownLimit): boolean {
  const day = hour?.source.kept && !isPast(limit, hour) && days.find(({ date }) => date === hour.date);
  if (!day || !day.estimate || !isPast(limit, day.estimate)) return false;
  const agrees = day.readings.some((each) => each.source.kept && isPast(limit, each));
  return hour.colderEstimate !== undefined || !agrees;
}

export function limitOutlookOf(view: View, limit: ShownLimit): LimitOutlook {
  const { timeline, days, now } = view;
  const slots = timeline.map((slot) => (isDoubted(view, slot.hour, limit) ? { ...slot, hour: null } : slot));
  return {
    ...nextSpell(slots, now, limit),
    days: new Map(days.map((day) => [day.date, dayVerdict(day, limit)])),
  };
}
