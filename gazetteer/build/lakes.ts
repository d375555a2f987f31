import { distanceKm } from '@windchill/core/places/place';

import type { Entry } from './entry';
import type { Surroundings } from './surroundings';
import { MAX_LAKE_REACH_KM } from '../src/grid';

const LARGE_LAKE_POPULATION = 2000;
const POPULATION_PER_KM = 700;

/** The sources have no shores. A lake reaches to the nearest place on land, and no farther than its fame suggests. */
export function findLakeReaches(
  entries: Entry[],
  surroundings: Surroundings,
): [lake: Entry, reachKm: number][] {
  return entries
    .filter(({ kind, population }) => kind === 'lake' && population >= LARGE_LAKE_POPULATION)
    .map((lake) => {
      const limitKm = Math.min(MAX_LAKE_REACH_KM, lake.population / POPULATION_PER_KM);
      const land = surroundings.nearest(lake, limitKm, ({ kind }) => kind !== 'lake' && kind !== 'park');
      return [lake, land ? distanceKm(lake, land) : limitKm];
    });
}
