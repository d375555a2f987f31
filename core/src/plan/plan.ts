import type { PlanChoices, Routine } from './choices';
import {
  type LimitOutlook,
  limitOutlookOf,
  type ShownLimit,
  slotsByDate,
  type Verdict,
  verdictOf,
} from './limit';
import { type Occurrence, occurrencesOf } from './routines';
import { type PlanSlot, timelineOf } from './timeline';
import { bestWindows, type Windows } from './windows';
import { addDays, localDate } from '../forecast/local-time';
import { type Present, presentOf } from '../forecast/present';
import { type Forecast, FORECAST_DAYS } from '../forecast/schema';
import type { Coordinates } from '../places/place';

export interface PlanDay {
  date: string;
  /** Its real hours still to come: 23 or 25 where the clocks change. */
  slots: PlanSlot[];
  verdict: Verdict;
}

export interface Schedule {
  routine: Routine;
  occurrences: Occurrence[];
}

interface ShownChoices extends PlanChoices {
  limit: ShownLimit | null;
}

export interface Plan extends Present, ShownChoices {
  days: PlanDay[];
  limitOutlook: LimitOutlook | null;
  schedules: Schedule[];
  windows: Windows;
}

/** From the date of the hour under way to the tenth day, whether or not the forecast reaches that far. */
export function daysOf(timeline: readonly PlanSlot[], today: string): Omit<PlanDay, 'verdict'>[] {
  const lastDate = addDays(today, FORECAST_DAYS - 1);
  return [...slotsByDate(timeline)].flatMap(([date, slots]) => (date <= lastDate ? { date, slots } : []));
}

export function planOf(forecast: Forecast, point: Coordinates, nowMs: number, choices: ShownChoices): Plan {
  const { limit, routines, windowSearch } = choices;
  const present = presentOf(forecast, nowMs);
  const timeline = timelineOf(forecast, point, nowMs);
  const limitOutlook = limit && limitOutlookOf(forecast, present, limit);
  return {
    ...present,
    ...choices,
    limitOutlook,
    days: daysOf(timeline, localDate(present.now)).map((day) => ({
      ...day,
      verdict: verdictOf(day.slots, limit),
    })),
    schedules: routines.map((routine) => ({
      routine,
      occurrences: occurrencesOf(routine, timeline, present.now, limit),
    })),
    windows: bestWindows(timeline, windowSearch),
  };
}
