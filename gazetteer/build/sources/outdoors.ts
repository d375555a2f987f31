import { MAX_NAME_LENGTH } from '@windchill/core/places/place';
import { PLACE_KINDS, type PlaceKind } from '@windchill/core/places/place-kind';

import { type DataRow, readDataFile } from './data-file';
import { foldWords } from '../../src/fold';
import { coreWords } from '../../src/kinds';
import { createEntry, type Entry } from '../entry';

/** A ski area's listed height is its lowest point, and a range's its highest. */
const KINDS_WITH_HEIGHT: PlaceKind[] = ['summit', 'pass', 'hut'];
const EVEREST_M = 8850;
const NATIONAL_PARK_POPULATION = 10_000;
const POLAR_STATION = / (?:Station|Camp)\b/;
const SKI_ENDING = /(?: (?:Alpine|Ski|Snow))? (?:Resort|Ski Area)$/i;

function withoutBrackets(name: string): string {
  return name.replace(/\s*\(.*\)/, '').trim() || name;
}

/** "Aoraki/Mount Cook" has two names, but "Matterhorn Peak (Colorado)" has one. */
function secondNames(name: string, kind: PlaceKind): string[] {
  const [, bracketed = ''] = /\((.*)\)/.exec(name) ?? [];
  const words = foldWords(bracketed);
  return [
    ...(name.includes('/') ? withoutBrackets(name).split('/') : []),
    ...(coreWords(words, kind) === words ? [] : [bracketed]),
  ];
}

function toEntry({ otherNames, elevationM = 0, ...row }: DataRow, population: number): Entry {
  const kind = PLACE_KINDS.find((known) => known === row.kind);
  if (!kind) throw new Error(`${row.name} is of an unknown kind: ${row.kind}`);
  const hasHeight = KINDS_WITH_HEIGHT.includes(kind) && elevationM > 0 && elevationM <= EVEREST_M;
  const isNationalPark = kind === 'park' && /na[tzc]ional ?park|par[a-z]+ na[tzc]ional/i.test(row.name);
  return createEntry({
    ...row,
    kind,
    name: withoutBrackets(row.name).slice(0, MAX_NAME_LENGTH).trim(),
    shortNames: secondNames(row.name, kind),
    translations: otherNames.join(','),
    elevationM: hasHeight ? Math.round(elevationM) : undefined,
    population: population + (isNationalPark ? NATIONAL_PARK_POPULATION : 0),
  });
}

function read(file: string, populationOf: (row: DataRow) => number): Entry[] {
  return readDataFile(file).map((row) => toEntry(row, populationOf(row)));
}

/** "St. Anton/St. Christoph/Stuben" goes by each of the three. */
function readSkiAreas(): Entry[] {
  return readDataFile('openskimap-odbl').map((row) => {
    const name = withoutBrackets(row.name).replace(/,.*/, '').replace(SKI_ENDING, '');
    const entry = toEntry({ ...row, name }, 300 + 300 * Math.min(row.weight, 150));
    entry.shortNames = row.name.split(/ [-–:] |[/(),]/);
    return entry;
  });
}

function readCommunities(file: string): Entry[] {
  return readDataFile(file).map((row) => {
    const entry = toEntry(row, 50 * 2 ** row.weight);
    entry.shortNames = row.otherNames;
    return entry;
  });
}

/** Natural Earth files stations on the ice caps as plateaus. */
function readNaturalEarth(): Entry[] {
  return readDataFile('natural-earth').map((row) => {
    if (row.kind === 'range' && POLAR_STATION.test(row.name))
      return toEntry(
        { ...row, kind: 'hamlet', otherNames: [row.name.replace(POLAR_STATION, ' Station')] },
        400,
      );
    return toEntry(row, (row.kind === 'summit' ? 15_000 : 500) + 500 * row.weight ** 2);
  });
}

/** Each list has the better positions first. The `rough` ones can be kilometres off. */
export function readOutdoors(): { exact: Entry[]; rough: Entry[] } {
  const naturalEarth = readNaturalEarth();
  return {
    exact: [
      ...read('geonames-europe', ({ kind, weight }) => (kind === 'hamlet' ? 100 : 150 + 25 * weight ** 2)),
      ...read('geonames-notable', ({ weight }) => 100 + 25 * 3.6 ** weight),
      ...read('usgs-gnis', ({ weight }) => 60 * 2 ** weight),
      // Those with a region took their position from GNIS.
      ...naturalEarth.filter(({ regionCode }) => regionCode),
      ...read('agency-parks', () => 3000),
      ...read('open-peaks', () => 200),
      ...read('nga-norway', ({ kind, weight }) => (kind === 'hut' ? 300 : 100) * weight),
      ...readCommunities('canada-communities'),
      ...readCommunities('high-arctic'),
      ...readSkiAreas(),
    ],
    rough: naturalEarth.filter(({ regionCode }) => !regionCode),
  };
}
