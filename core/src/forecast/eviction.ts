import { coordinatesKey } from '../places/place';
import type { UserData } from '../user/user-data';

const MAX_OTHER_PLACES = 20;

export interface CacheEntry {
  /** Its `coordinatesKey`: all heights and languages of one place stay or go together. */
  placeKey: string;
  fetchedAtMs: number;
  /** When the last thing that it says has passed. */
  endsAtMs: number;
}

/** The entries to drop. Saved and last viewed places are outside the limit, so map taps cannot evict a trip. */
export function evictions<T extends CacheEntry>(entries: readonly T[], data: UserData, nowMs: number): T[] {
  const own = new Set([...data.saved, ...(data.lastViewed ? [data.lastViewed] : [])].map(coordinatesKey));
  const newestFirst = entries
    .filter((entry) => entry.endsAtMs > nowMs && !own.has(entry.placeKey))
    .sort((a, b) => b.fetchedAtMs - a.fetchedAtMs)
    .map((entry) => entry.placeKey);
  const kept = new Set([...own, ...[...new Set(newestFirst)].slice(0, MAX_OTHER_PLACES)]);
  return entries.filter((entry) => entry.endsAtMs <= nowMs || !kept.has(entry.placeKey));
}
