import { type Area, joinKeys, listAreas } from './areas';
import { findCrowdedPrefixes, type Term } from './crowded-prefixes';
import { type Entry, isSettlement } from './entry';
import { groupBy } from './group-by';
import { findLakeReaches } from './lakes';
import type { Merged } from './merge';
import { findSignposts } from './namesakes';
import { findCities } from './neighbourhoods';
import { listTownKeys, termsOf } from './terms';
import { cellOf, UNITS_PER_DEGREE, UNITS_PER_KM } from '../src/grid';
import { ALL_KIND_WORDS, kindId } from '../src/kinds';
import { postalCodeId } from '../src/postal-code-text';
import { CUT_SHORT } from '../src/ranking';

type Row = (string | number | undefined)[];

/** Rows by table, with values in the order of the columns in schema.sql. */
export type Tables = Record<string, Row[]>;

/** Some region bears each of these names, but a text that ends so is rarely about it. */
const COMMON_WORD = /^(?:(?:north|south|east|west)(?:ern)?|central|bay|coast|islands?|rivers?|valley)$/;
/** "Calgary, Alb" is not about Albania. */
const LONG_COUNTRY_CODE = /^\w{3}\.$/;

function units(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function termRow(term: string, placeId: number, kind: number): Row {
  return [term, (placeId << 4) | kind];
}

function termTables(entries: Entry[]): Tables {
  const townKeys = listTownKeys(entries);
  const terms: Term[] = [];
  entries.forEach((entry, placeId) => {
    termsOf(entry, townKeys).forEach((kind, key) =>
      terms.push({ key, kind, placeId, startPoints: entry.points + kind.start }),
    );
  });
  const crowded = findCrowdedPrefixes(terms);
  return {
    terms: terms
      .map(({ key, placeId, kind }) => termRow(key, placeId, kind.id))
      .concat(
        crowded.flatMap(({ prefix, best }) =>
          best.map(({ placeId, kind }) => termRow(prefix, placeId, kind.id + CUT_SHORT)),
        ),
      ),
    crowded: crowded.map(({ prefix, nextLetters }) => [prefix, JSON.stringify(nextLetters)]),
  };
}

/** A key means the first area that has it, and a country's code comes after every name: "CA" is California. */
function areaKeyRows(areas: Area[]): Row[] {
  const meanings = areas.flatMap(({ region, regionKeys, countryKeys }, id) => [
    ...(region ? regionKeys : []).map((key) => ({ key, id, isRegion: 1 })),
    ...countryKeys.map((key) => ({ key, id, isRegion: 0 })),
  ]);
  meanings.sort((a, b) => Number(a.key.endsWith('.')) - Number(b.key.endsWith('.')));
  const telling = meanings.filter(
    ({ key }) => !ALL_KIND_WORDS.has(key) && !COMMON_WORD.test(key) && !LONG_COUNTRY_CODE.test(key),
  );
  return [...groupBy(telling, ({ key }) => key.replace('.', ''))].map(([key, [{ id, isRegion }]]) => [
    key,
    id,
    isRegion,
  ]);
}

/** All that a search by name reads. A place's id is its position in the list. */
export function searchTables(entries: Entry[]): Tables {
  // The areas of most places get the ids that fit in a byte.
  const areas = listAreas(entries).sort((a, b) => b.entries.length - a.entries.length);
  const areaIds = new Map<Entry, number>();
  areas.forEach((area, id) => area.entries.forEach((entry) => areaIds.set(entry, id)));
  return {
    places: entries.map((entry, id) => [
      id,
      kindId(entry.kind),
      units(entry.lat),
      units(entry.lon),
      entry.points,
      areaIds.get(entry),
      entry.name,
    ]),
    areas: areas.map((area, id) => [
      id,
      joinKeys(area),
      area.countryCode,
      area.country,
      area.timezone,
      area.region,
    ]),
    area_keys: areaKeyRows(areas),
    ...termTables(entries),
  };
}

export function allTables({ entries: unordered, postalCodes, nearTowns, nearAll }: Merged): Tables {
  const cells = [...groupBy(unordered, cellOf)].sort(([a], [b]) => a - b);
  const entries = cells.flatMap(([, inCell]) => inCell);
  const ids = new Map<Entry, number>();
  entries.forEach((entry, id) => ids.set(entry, id));
  const idPairs = (pairs: Map<Entry, Entry>): Row[] =>
    [...pairs].map((pair) => pair.map((entry) => ids.get(entry)));
  return {
    ...searchTables(entries),
    cells: [
      ...cells.map(([cell, [first]]) => [cell, ids.get(first)]),
      [Number.MAX_SAFE_INTEGER, entries.length],
    ],
    heights: entries.flatMap(({ elevationM }, id) => (elevationM === undefined ? [] : [[id, elevationM]])),
    lakes: findLakeReaches(entries, nearAll).map(([lake, reachKm]) => [
      units(lake.lat),
      units(lake.lon),
      Math.round(reachKm * UNITS_PER_KM),
      ids.get(lake),
    ]),
    postal_codes: postalCodes.map(({ code, place, lat, lon }) => [
      postalCodeId(code),
      ids.get(place),
      units(lat) - units(place.lat),
      units(lon) - units(place.lon),
    ]),
    neighbourhoods: idPairs(findCities(entries.filter(isSettlement), nearAll)),
    namesakes: idPairs(findSignposts(entries, nearTowns)),
  };
}
