import { distanceKm, IN_TOWN_KM } from '@windchill/core/places/place';

import { type Entry, isSettlement } from './entry';
import type { Surroundings } from './surroundings';

const MIN_CITY_POPULATION = 20_000;
const LARGE_CITY_POPULATION = 500_000;
const MIN_TIMES_LARGER = 3;
// The sources have no boundaries, so a city is a disc that holds its people at one of these densities.
const CORE_PEOPLE_PER_KM2 = 15_000;
const SPRAWL_PEOPLE_PER_KM2 = 1500;

function radiusKm({ population }: Entry, peoplePerKm2: number): number {
  return Math.sqrt(population / peoplePerKm2 / Math.PI);
}

/** GeoNames files many inner districts, such as Westminster, as towns of their own. */
function isInCore(city: Entry, entry: Entry): boolean {
  const isDwarfed = city.population >= Math.max(LARGE_CITY_POPULATION, 10 * entry.population);
  return distanceKm(city, entry) <= Math.max(radiusKm(city, CORE_PEOPLE_PER_KM2), isDwarfed ? IN_TOWN_KM : 0);
}

function isPartOf(city: Entry, entry: Entry): boolean {
  if (entry.role === 'capital' || entry.population * MIN_TIMES_LARGER > city.population) return false;
  if (entry.countryCode !== city.countryCode || entry.regionCode !== city.regionCode) return false;
  if (entry.municipality !== undefined && entry.municipality === city.municipality) return true;
  return entry.role !== 'town' || isInCore(city, entry);
}

/** The city of each entry that is part of one. */
export function findCities(entries: Entry[], surroundings: Surroundings): Map<Entry, Entry> {
  const cityOf = new Map<Entry, Entry>();
  const remoteness = (entry: Entry, city: Entry): number =>
    distanceKm(entry, city) / radiusKm(city, SPRAWL_PEOPLE_PER_KM2);
  const cities = entries
    .filter(({ role, population }) => role !== 'neighbourhood' && population >= MIN_CITY_POPULATION)
    .sort((a, b) => b.population - a.population);
  for (const city of cities) {
    if (cityOf.has(city)) continue;
    for (const entry of surroundings.within(city, radiusKm(city, SPRAWL_PEOPLE_PER_KM2), isSettlement)) {
      if (!isPartOf(city, entry)) continue;
      const rival = cityOf.get(entry);
      if (!rival || remoteness(entry, city) < remoteness(entry, rival)) cityOf.set(entry, city);
    }
  }
  return cityOf;
}
