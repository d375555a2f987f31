import { type Entry, isSettlement } from './entry';
import type { NameIndex } from './name-index';
import { ownName, shortKey } from './short-names';
import type { Surroundings } from './surroundings';
import { nameKey } from '../src/fold';
import { populationPoints } from '../src/ranking';

const REMOTE_LATITUDE = 50;
const REMOTE_KM = 100;
const REMOTE_POPULATION = 10_000;
/** People look up wind chill where there is some: from 30° to 45° of latitude a place comes to count double. */
const COLD = { fromLat: 30, toLat: 45, points: 30 };
const METRES_PER_POINT = 200;
const SAME_NAME_KM = 25;

/** The largest place for far around in a cold region, such as Churchill, is better known than its size says. */
function isRemote(entry: Entry, surroundings: Surroundings): boolean {
  const isLarger = (other: Entry): boolean => other.kind === 'town' && other.population > entry.population;
  return (
    entry.kind === 'town' &&
    Math.abs(entry.lat) >= REMOTE_LATITUDE &&
    entry.population < REMOTE_POPULATION &&
    !surroundings.nearest(entry, REMOTE_KM, isLarger)
  );
}

function pointsOf(entry: Entry, surroundings: Surroundings): number {
  const coldness = Math.min(
    1,
    Math.max(0, (Math.abs(entry.lat) - COLD.fromLat) / (COLD.toLat - COLD.fromLat)),
  );
  const extra = Math.round(coldness * COLD.points + (entry.elevationM ?? 0) / METRES_PER_POINT);
  return populationPoints(isRemote(entry, surroundings) ? REMOTE_POPULATION : entry.population) + extra;
}

/** A village is as well known as the ski area, park, lake or airport that bears its name, and so comes before it. */
export function assignPoints(entries: Entry[], surroundings: Surroundings, settlements: NameIndex): void {
  for (const entry of entries) entry.points = pointsOf(entry, surroundings);
  for (const entry of entries.filter((each) => !isSettlement(each))) {
    const village =
      settlements.find(nameKey(ownName(entry)), entry, SAME_NAME_KM) ??
      (['ski', 'park'].includes(entry.kind)
        ? settlements.find(shortKey(entry), entry, SAME_NAME_KM)
        : undefined);
    // Whoever types "Mount Hood" does not mean the few houses at its foot, where it is far milder.
    if (village && !(village.kind === 'hamlet' && entry.kind === 'summit'))
      village.points = Math.max(village.points, entry.points + 1);
  }
}
