import { cellOf, UNITS_PER_DEGREE } from '../src/grid';
import { CUT_SHORT, populationPoints } from '../src/ranking';
import { listAreas } from './areas';
import { findCrowdedPrefixes } from './crowded-prefixes';
import type { Entry } from './entry';
import { groupBy } from './group-by';
import { findSignposts } from './namesakes';
import { findCities } from './neighbourhoods';
import { readRegionNames } from './sources';
import { indexSurroundings } from './surroundings';
import { termsOf } from './terms';

/** Rows by table, with values in the order of the columns in schema.sql. */
export type Tables = Record<string, (string | number | undefined)[][]>;

function searchTables(entries: Entry[]): Tables {
  const terms = entries.flatMap((entry, placeId) => {
    const placePoints = populationPoints(entry.population);
    return [...termsOf(entry)].map(([key, kind]) => ({ key, kind, placeId, placePoints }));
  });
  const crowded = findCrowdedPrefixes(terms);
  return {
    terms: [
      ...terms.map(({ key, placeId, kind }) => [key, placeId, kind.id]),
      ...crowded.flatMap(({ prefix, best }) =>
        best.map(({ placeId, kind }) => [prefix, placeId, kind.id + CUT_SHORT]),
      ),
    ],
    crowded: crowded.map(({ prefix }) => [prefix]),
  };
}

function placeTables(entries: Entry[]): Tables {
  const regionNames = readRegionNames();
  const surroundings = indexSurroundings(entries);
  const cities = findCities(entries, surroundings);
  const signposts = findSignposts(entries, surroundings, regionNames);
  const areas = listAreas(entries, regionNames);
  const areaIds = new Map(areas.flatMap((area, id) => area.entries.map((entry) => [entry, id])));
  const ids = new Map<Entry | undefined, number>(entries.map((entry, id) => [entry, id]));
  return {
    places: entries.map((entry, id) => [
      id,
      Math.round(entry.lat * UNITS_PER_DEGREE),
      Math.round(entry.lon * UNITS_PER_DEGREE),
      populationPoints(entry.population),
      areaIds.get(entry),
      entry.name,
      ids.get(cities.get(entry)),
      ids.get(signposts.get(entry)),
    ]),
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
  };
}

export function tabulate(entries: Entry[]): Tables {
  const inGridOrder = entries.toSorted((a, b) => cellOf(a) - cellOf(b));
  return { ...placeTables(inGridOrder), ...searchTables(inGridOrder) };
}
