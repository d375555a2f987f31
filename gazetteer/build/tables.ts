import { listAreas } from './areas';
import { findCrowdedPrefixes, type Term } from './crowded-prefixes';
import type { Entry } from './entry';
import { groupBy } from './group-by';
import { findSignposts } from './namesakes';
import { findCities } from './neighbourhoods';
import { pointsOf } from './place-points';
import { readRegionNames } from './sources';
import { indexSurroundings } from './surroundings';
import { listTownKeys, termsOf } from './terms';
import { cellOf, UNITS_PER_DEGREE } from '../src/grid';
import { CUT_SHORT } from '../src/ranking';

type Row = (string | number | undefined)[];

/** Rows by table, with values in the order of the columns in schema.sql. */
export type Tables = Record<string, Row[]>;

function searchTables(terms: Term[]): Tables {
  const crowded = findCrowdedPrefixes(terms);
  return {
    terms: [
      ...terms.map(({ key, placeId, kind }) => [key, placeId, kind.id]),
      ...crowded.flatMap(({ prefix, best }) =>
        best.map(({ placeId, kind }) => [prefix, placeId, kind.id + CUT_SHORT]),
      ),
    ],
    crowded: crowded.map(({ prefix, nextLetters }) => [prefix, JSON.stringify(nextLetters)]),
  };
}

export function tabulate(unordered: Entry[]): Tables {
  const entries = unordered.toSorted((a, b) => cellOf(a) - cellOf(b));
  const ids = new Map(entries.map((entry, id) => [entry, id]));
  const idPairs = (pairs: Map<Entry, Entry>): Row[] =>
    [...pairs].map((pair) => pair.map((entry) => ids.get(entry)));
  const regionNames = readRegionNames();
  const townKeys = listTownKeys(entries);
  const surroundings = indexSurroundings(entries);
  // The areas of most places get the ids that fit in a byte.
  const areas = listAreas(entries, regionNames).sort((a, b) => b.entries.length - a.entries.length);
  const areaIds = new Map(areas.flatMap((area, id) => area.entries.map((entry) => [entry, id])));
  const places = entries.map((entry, placeId) => ({
    entry,
    placeId,
    placePoints: pointsOf(entry, surroundings),
  }));

  return {
    places: places.map(({ entry, placeId, placePoints }) => [
      placeId,
      Math.round(entry.lat * UNITS_PER_DEGREE),
      Math.round(entry.lon * UNITS_PER_DEGREE),
      placePoints,
      areaIds.get(entry),
      entry.name,
    ]),
    neighbourhoods: idPairs(findCities(entries, surroundings)),
    namesakes: idPairs(findSignposts(entries, surroundings, regionNames)),
    cells: [
      ...[...groupBy(entries, cellOf)].map(([cell, [first]]) => [cell, ids.get(first)]),
      [Number.MAX_SAFE_INTEGER, entries.length],
    ],
    areas: areas.map((area, id) => [
      id,
      area.countryCode,
      area.countryEn,
      area.countryFr,
      area.regionEn,
      area.regionFr,
      area.timezone,
      area.keys,
    ]),
    ...searchTables(
      places.flatMap(({ entry, placeId, placePoints }) =>
        [...termsOf(entry, townKeys)].map(([key, kind]) => ({ key, kind, placeId, placePoints })),
      ),
    ),
  };
}
