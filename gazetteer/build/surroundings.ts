import { type Coordinates, distanceKm } from '@windchill/core/places/place';
import KDBush from 'kdbush';

import type { Entry } from './entry';
import { KM_PER_DEGREE, longitudeScale } from '../src/grid';

const SMALL_CIRCLE_KM = 12;

export interface Surroundings {
  /** Nearest first. It does not look across the antimeridian. */
  within(point: Coordinates, radiusKm: number, accepts?: (entry: Entry) => boolean): Entry[];
  nearest(point: Coordinates, radiusKm: number, accepts?: (entry: Entry) => boolean): Entry | undefined;
}

export function indexSurroundings(entries: Entry[]): Surroundings {
  const index = new KDBush(entries.length, 32);
  for (const { lon, lat } of entries) index.add(lon, lat);
  index.finish();
  const within: Surroundings['within'] = (point, radiusKm, accepts = Boolean) => {
    const { lat, lon } = point;
    const northDeg = radiusKm / KM_PER_DEGREE;
    const eastDeg = northDeg / longitudeScale(Math.min(90, Math.abs(lat) + northDeg));
    return index
      .range(lon - eastDeg, lat - northDeg, lon + eastDeg, lat + northDeg)
      .map((position) => entries[position] as Entry)
      .filter(accepts)
      .map((entry) => ({ entry, km: distanceKm(point, entry) }))
      .filter(({ km }) => km <= radiusKm)
      .sort((a, b) => a.km - b.km)
      .map(({ entry }) => entry);
  };
  // In widening circles, since the answer is usually close.
  const nearest: Surroundings['nearest'] = (point, radiusKm, accepts) =>
    (radiusKm > SMALL_CIRCLE_KM ? nearest(point, radiusKm / 3, accepts) : undefined) ??
    within(point, radiusKm, accepts)[0];
  return { within, nearest };
}
