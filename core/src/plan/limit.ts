import type { Limit } from './choices';
import { mindingHeadline } from './hour-under-way';
import type { Exposure } from '../exposure/exposure';
import { shownTemp, type TempUnit } from '../exposure/units';
import { type Slot, slotsFrom } from '../forecast/hours';
import { HOUR_MS, localDate, type LocalTime } from '../forecast/local-time';
import { forecastEndMs, type Present } from '../forecast/present';
import type { Forecast } from '../forecast/schema';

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

/** A slot belongs to the date that it starts on. */
export function slotsByDate<T extends Slot>(slots: readonly T[]): Map<string, T[]> {
  const days = new Map<string, T[]>();
  for (const slot of slots) {
    const date = slot.hour?.date ?? localDate(slot.at);
    if (!days.get(date)?.push(slot)) days.set(date, [slot]);
  }
  return days;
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

export function limitOutlookOf(
  forecast: Forecast,
  { now, headline }: Present,
  limit: ShownLimit,
): LimitOutlook {
  const endMs = forecastEndMs(forecast);
  const enough = slotsFrom(forecast, now.ms, Math.ceil((endMs - now.ms) / HOUR_MS) + 1);
  const slots = mindingHeadline(enough, headline).filter(({ at }) => at.ms < endMs);
  const days = [...slotsByDate(slots)].map(([date, hours]) => [date, verdictOf(hours, limit)] as const);
  return { ...nextSpell(slots, now, limit), days: new Map(days) };
}
