import type { Routine } from './choices';
import type { Place, SavedPlace } from '../places/place';
import { type UserData, viewedPlace } from '../user/user-data';

/** A routine keeps the id of a deleted place, so that Undo gives it back, and the plan can say what happened. */
export function ownPlace({ placeId }: Routine, saved: readonly SavedPlace[]): SavedPlace | null {
  return saved.find(({ id }) => id === placeId) ?? null;
}

/** The place whose forecast judges the routine. */
export function routinePlace(routine: Routine, data: UserData): Place | null {
  return ownPlace(routine, data.saved) ?? viewedPlace(data);
}
