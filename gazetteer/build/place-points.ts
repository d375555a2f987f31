import type { Entry } from './entry';
import type { Surroundings } from './surroundings';
import { populationPoints } from '../src/ranking';

const REMOTE_LATITUDE = 50;
const REMOTE_KM = 100;
const REMOTE_POPULATION = 10_000;
const LANDMARK_POPULATION = 20_000;

/** The largest place for far around in a cold region, such as Churchill, is better known than its size says. */
export function pointsOf(entry: Entry, surroundings: Surroundings): number {
  if (entry.role === 'landmark') return populationPoints(LANDMARK_POPULATION);
  const isRemote =
    Math.abs(entry.lat) >= REMOTE_LATITUDE &&
    entry.population < REMOTE_POPULATION &&
    !surroundings.nearest(entry, REMOTE_KM, ({ population }) => population > entry.population);
  return populationPoints(isRemote ? REMOTE_POPULATION : entry.population);
}
