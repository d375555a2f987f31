import { distanceKm } from '@windchill/core/places/place';

import type { Entry } from './entry';
import { groupBy } from './group-by';
import { createNameIndex } from './name-index';
import { fillRegions } from './region-fill';
import { readDetailed, readOutposts, readRecent } from './sources/towns';
import { indexSurroundings } from './surroundings';
import { translationsOf } from './translations';
import { nameKey } from '../src/fold';

/** Rows of one name and region this close together are one place. */
const DUPLICATE_KM = 2;
/** The later extract often repeats a town at the middle of its municipality. */
const RECENT_DUPLICATE_KM = 30;
/** How far GeoNames may have moved a place between its two extracts. */
const MOVED_KM = 10;
const MOVED_AND_RENAMED_KM = 3;
/** The outposts' positions are rough, and their spellings often differ from GeoNames'. */
const OUTPOST_NAMESAKE_KM = 150;
const OUTPOST_ALONE_KM = 15;

function isKnownAs(entry: Entry, key: string): boolean {
  return [entry.name, ...entry.aliases, ...translationsOf(entry)].some((name) => nameKey(name) === key);
}

/** Finds the nearest of the entries that has another's name and country. */
function indexNamesakes(entries: Entry[]): (entry: Entry, radiusKm: number) => Entry | undefined {
  const index = createNameIndex();
  for (const entry of entries) index.add(entry.key, entry);
  return (entry, radiusKm) =>
    index.find(entry.key, entry, radiusKm, ({ countryCode }) => countryCode === entry.countryCode);
}

function withRecent(entries: Entry[], recent: Entry[]): Entry[] {
  const namesakeOf = indexNamesakes(entries);
  const surroundings = indexSurroundings(entries);
  const pairs = recent.map((row) => ({ row, namesake: namesakeOf(row, MOVED_KM) }));
  const claimed = new Set(pairs.map(({ namesake }) => namesake));
  const formerSelfOf = (row: Entry): Entry | undefined =>
    surroundings
      .within(row, MOVED_AND_RENAMED_KM)
      .filter((old) => !claimed.has(old) && old.countryCode === row.countryCode)
      .find((old) => distanceKm(old, row) === 0 || isKnownAs(old, row.key));

  const added: Entry[][] = [];
  for (const [old, claims] of groupBy(pairs, ({ row, namesake }) => namesake ?? formerSelfOf(row))) {
    const rows = claims.map(({ row }) => row);
    const same = old && rows.sort((a, b) => distanceKm(old, a) - distanceKm(old, b)).shift();
    if (same) {
      if (same.name !== old.name) old.aliases.push(old.name);
      old.name = same.name;
      old.key = same.key;
      old.regionCode = same.regionCode;
    }
    added.push(rows);
  }
  return [...entries, ...added.flat()];
}

function withOutposts(entries: Entry[], outposts: Entry[]): Entry[] {
  const keys = new Set(outposts.map(({ key }) => key));
  const namesakeOf = indexNamesakes(entries.filter(({ key }) => keys.has(key)));
  const surroundings = indexSurroundings(entries);
  const added: Entry[] = [];
  for (const outpost of outposts) {
    const known =
      namesakeOf(outpost, OUTPOST_NAMESAKE_KM) ??
      surroundings.within(outpost, 3 * OUTPOST_ALONE_KM).find((entry) => isKnownAs(entry, outpost.key));
    if (known) {
      known.regionAlias = outpost.regionAlias;
      known.aliases.push(outpost.name);
      known.population ||= outpost.population;
    } else if (outpost.countryCode === 'AQ' || surroundings.within(outpost, OUTPOST_ALONE_KM).length === 0) {
      added.push(outpost);
    }
  }
  return [...entries, ...added];
}

function withoutDuplicates(entries: Entry[]): Entry[] {
  const groups = groupBy(entries, ({ name }) => name);
  const isApart = (entry: Entry, larger: Entry): boolean =>
    entry.regionCode !== larger.regionCode ||
    distanceKm(entry, larger) > (entry.role === 'unknown' ? RECENT_DUPLICATE_KM : DUPLICATE_KM);
  return [...groups.values()].flatMap((group) =>
    group
      .sort((a, b) => b.population - a.population)
      .filter((entry, rank) => group.slice(0, rank).every((larger) => isApart(entry, larger))),
  );
}

/** Every town of the three lists, once, under its newest name. */
export function mergeTowns(): Entry[] {
  const towns = withOutposts(withRecent(readDetailed(), readRecent()), readOutposts());
  fillRegions(towns, indexSurroundings(towns));
  return withoutDuplicates(towns);
}
