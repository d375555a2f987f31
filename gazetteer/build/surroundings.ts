import type { Coordinates } from '@windchill/core/places/place';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Entry } from './entry';

const SMALL_CIRCLE_KM = 5;

export interface Surroundings {
  /** Nearest first. */
  within(point: Coordinates, radiusKm: number): Entry[];
  nearest(point: Coordinates, radiusKm: number, accepts: (entry: Entry) => boolean): Entry | undefined;
}

export function indexSurroundings(entries: Entry[]): Surroundings {
  const index = new KDBush(entries.length, 16);
  for (const { lon, lat } of entries) index.add(lon, lat);
  index.finish();
  const within: Surroundings['within'] = ({ lon, lat }, radiusKm) =>
    around(index, lon, lat, Infinity, radiusKm).map((position) => entries[position] as Entry);
  // In widening circles: given a predicate that nothing meets, geokdbush searches the whole Earth.
  const nearest: Surroundings['nearest'] = (point, radiusKm, accepts) =>
    (radiusKm > SMALL_CIRCLE_KM ? nearest(point, radiusKm / 3, accepts) : undefined) ??
    within(point, radiusKm).find(accepts);
  return { within, nearest };
}
