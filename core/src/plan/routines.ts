import { MAX_ROUTINES, type Routine } from './choices';
import { ownPlace } from './routine-place';
import { type Occurrence, type Schedule, scheduleOf } from './schedule';
import type { LocalTime } from '../forecast/local-time';
import type { View } from '../forecast/view';
import type { SavedPlace } from '../places/place';
import type { UserData } from '../user/user-data';

export interface PlacedSchedule extends Schedule {
  /** Null where it follows the viewed place. */
  place: SavedPlace | null;
  view: View | null;
  /** On that place's clock. */
  now: LocalTime;
}

interface Choices extends Pick<UserData, 'routines' | 'saved' | 'limit'> {
  settings: Pick<UserData['settings'], 'tempUnit'>;
}

/** Each routine by the forecast of its own place, or else by the viewed one. With none, `viewed` is the time. */
export function schedulesOf(
  { routines, saved, limit, settings }: Choices,
  viewed: View | Pick<View, 'now'>,
  viewAt: (place: SavedPlace) => View | null,
): PlacedSchedule[] {
  return routines.map((routine) => {
    const place = ownPlace(routine, saved);
    const view = place ? viewAt(place) : 'forecast' in viewed ? viewed : null;
    const { now } = view ?? viewed;
    return { ...scheduleOf(routine, view, { limit, tempUnit: settings.tempUnit }, now), place, view, now };
  });
}

/** Each routine's next time, soonest first. */
export function upcoming(
  schedules: readonly PlacedSchedule[],
): { schedule: PlacedSchedule; next: Occurrence }[] {
  return schedules
    .flatMap((schedule) => schedule.occurrences.slice(0, 1).map((next) => ({ schedule, next })))
    .sort((a, b) => a.next.from.ms - b.next.from.ms);
}

/** Replaces the routine of that id, or else adds it at `index`. Null where there is no room for it. */
export function withRoutine(
  routines: readonly Routine[],
  routine: Routine,
  index = routines.length,
): Routine[] | null {
  if (routines.some(({ id }) => id === routine.id))
    return routines.map((each) => (each.id === routine.id ? routine : each));
  return routines.length < MAX_ROUTINES
    ? [...routines.slice(0, index), routine, ...routines.slice(index)]
    : null;
}
