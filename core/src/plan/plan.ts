import { bestWindows, type Windows } from './best-windows';
import type { WindowSearch } from './choices';
import { type LimitOutlook, limitOutlookOf, type ShownLimit, type Verdict, verdictOf } from './limit';
import { type PlanSlot, planSlotsOf } from './plan-slots';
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

/** What one place's forecast means for the person. Their routines, which can lie elsewhere, are `schedulesOf`. */
export interface Plan {
  now: LocalTime;
  limit: ShownLimit | null;
  windowSearch: WindowSearch;
  /** From the date of the hour under way to the tenth day, whether or not the forecast reaches that far. */
  days: PlanDay[];
  limitOutlook: LimitOutlook | null;
  windows: Windows;
}

export function planOf(
  view: View,
  point: Coordinates,
  { limit, windowSearch }: Pick<Plan, 'limit' | 'windowSearch'>,
): Plan {
  const lastDate = addDays(localDate(view.now), FORECAST_DAYS - 1);
  const limitOutlook = limit && limitOutlookOf(view, limit);
  return {
    now: view.now,
    limit,
    windowSearch,
    limitOutlook,
    days: [...slotsByDate(planSlotsOf(view, point))]
      .filter(([date]) => date <= lastDate)
      .map(([date, slots]) => ({
        date,
        slots,
        verdict: limitOutlook?.days.get(date) ?? verdictOf(slots, limit),
      })),
    windows: bestWindows(view, point, windowSearch, limit),
  };
}
