import { type Coordinates, distanceKm } from '@windchill/core/places/place';

import type { Entry } from './entry';

export interface NameIndex {
  add(key: string, entry: Entry): void;
  /** The nearest entry filed under the key. */
  find(
    key: string,
    point: Coordinates,
    radiusKm: number,
    accepts?: (entry: Entry) => boolean,
  ): Entry | undefined;
}

export function createNameIndex(): NameIndex {
  const groups = new Map<string, Entry[]>();
  return {
    add(key, entry) {
      if (!groups.get(key)?.push(entry)) groups.set(key, [entry]);
    },
    find(key, point, radiusKm, accepts) {
      let nearest: Entry | undefined;
      let leastKm = Infinity;
      for (const entry of groups.get(key) ?? []) {
        const km = distanceKm(point, entry);
        if (km <= radiusKm && km < leastKm && (accepts?.(entry) ?? true)) [nearest, leastKm] = [entry, km];
      }
      return nearest;
    },
  };
}
