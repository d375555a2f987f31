import type { PlanChoices, Routine } from './choices';
import { type LimitOutlook, limitOutlookOf, type ShownLimit, type Verdict, verdictOf } from './limit';
import { type Occurrence, occurrencesOf } from './routines';
import { type PlanSlot, timelineOf } from './timeline';
import { bestWindows, type Windows } from './windows';
import { slotsByDate } from '../forecast/days';
import { addDays, localDate, type LocalTime } from '../forecast/local-time';
import { FORECAST_DAYS } from '../forecast/schema';
import type { View } from '../forecast/view';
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

export interface Plan extends ShownChoices {
  now: LocalTime;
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

export function planOf(view: View, point: Coordinates, choices: ShownChoices): Plan {
  const { limit, routines, windowSearch } = choices;
  const { now } = view;
  const timeline = timelineOf(view, point);
  const limitOutlook = limit && limitOutlookOf(view, limit);
  return {
    now,
    ...choices,
    limitOutlook,
    days: daysOf(timeline, localDate(now)).map((day) => ({
      ...day,
      verdict: verdictOf(day.slots, limit),
    })),
    schedules: routines.map((routine) => ({
      routine,
      occurrences: occurrencesOf(routine, timeline, now, limit),
    })),
    windows: bestWindows(timeline, windowSearch),
  };
}
