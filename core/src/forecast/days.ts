import { type Estimate, type Hour, knownHours, type Slot } from './hours';
import { localDate } from './local-time';
import { FORECAST_DAYS } from './schema';
import { type Source, sourcesOf } from './source';
import { type CategoryKey, type Coldest, coldestOf, type Exposure, worstOf } from '../exposure/exposure';

export interface Day {
  date: string;
  /** Its real hours still to come, known or not: 23 or 25 where the clocks change. */
  slots: Slot[];
  /** Its known hours, and today the forecast and the reading that the first was merged from. */
  readings: Hour[];
  /** It lacks no hour. */
  complete: boolean;
  /** Counted beside the hours where some are missing, or are kept from an earlier forecast. */
  estimate: Estimate | null;
  tempMinC: number;
  tempMaxC: number;
  windMaxKmh: number;
  coldest: Coldest<Exposure>;
  /** Its worst hour, calm or not, or else the estimate. */
  worst: Hour | Estimate;
  category: CategoryKey | null;
  /** What is shown for it comes from the estimate. */
  estimated: boolean;
  sources: Source[];
}

/** A slot belongs to the date that it starts on, or to `firstDate` if that is later. */
export function slotsByDate<T extends Slot>(slots: readonly T[], firstDate = ''): Map<string, T[]> {
  const days = new Map<string, T[]>();
  for (const slot of slots) {
    const startDate = slot.hour?.date ?? localDate(slot.at);
    const date = startDate < firstDate ? firstDate : startDate;
    if (!days.get(date)?.push(slot)) days.set(date, [slot]);
  }
  return days;
}

function dayOf(date: string, slots: Slot[], hours: Hour[], summary: Estimate | undefined): Day | null {
  const complete = slots.every(({ hour }) => hour);
  const estimate = summary && (!complete || hours.some(({ source }) => source.kept)) ? summary : null;
  const parts = estimate ? [...hours, estimate] : hours;
  const worst = worstOf(parts);
  if (!worst) return null;
  const coldest = coldestOf(parts);
  const temps = parts.map(({ tempC }) => tempC);
  return {
    date,
    slots,
    readings: hours,
    complete,
    estimate,
    tempMinC: Math.min(...temps),
    tempMaxC: Math.max(...temps, estimate?.tempMaxC ?? -Infinity),
    windMaxKmh: Math.max(...parts.map(({ windKmh }) => windKmh)),
    coldest,
    worst,
    category: worstOf(parts.filter(({ category }) => category))?.category ?? null,
    estimated: estimate !== null && [worst, coldest.windChill, coldest.calm].includes(estimate),
    sources: sourcesOf(parts),
  };
}

/** The known hours in order, with what the first was merged from. */
export function withUnderWay(slots: readonly Slot[], underWay: readonly Hour[]): Hour[] {
  const known = knownHours(slots);
  return [...known.slice(0, 1), ...underWay, ...known.slice(1)];
}

interface DayParts {
  timeline: Slot[];
  today: string;
  /** What the hour under way was merged from. */
  underWay: Hour[];
  estimates: Map<string, Estimate>;
}

/** From today on. A date about which nothing is known is left out. */
export function daysOf({ timeline, today, underWay, estimates }: DayParts): Day[] {
  return [...slotsByDate(timeline, today)]
    .flatMap(([date, slots]) => {
      const hours = date === today ? withUnderWay(slots, underWay) : knownHours(slots);
      return dayOf(date, slots, hours, estimates.get(date)) ?? [];
    })
    .slice(0, FORECAST_DAYS);
}
