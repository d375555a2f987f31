import { createEntry, type Entry } from './entry';
import { searchTables, type Tables } from './tables';

const COLD_LATITUDE = 42;
const LARGE_POPULATION = { northAmerica: 60_000, cold: 100_000, warm: 700_000 };

/** A town is large sooner where people look up wind chill. */
function isLarge({ role, lat, population, countryCode }: Entry): boolean {
  const climate = Math.abs(lat) >= COLD_LATITUDE ? 'cold' : 'warm';
  const isInNorthAmerica = countryCode === 'CA' || countryCode === 'US';
  return role === 'capital' || population >= LARGE_POPULATION[isInNorthAmerica ? 'northAmerica' : climate];
}

/** A file small enough to answer in a browser's first seconds, while the whole one is on its way. */
export function largeTownTables(all: Entry[]): Tables {
  const towns = all.filter(isLarge).map((town) => createEntry({ ...town, translations: '' }));
  // Only the whole file can say that an area has no such place.
  return { ...searchTables(towns), area_keys: [] };
}
