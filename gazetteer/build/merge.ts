import { distanceKm } from '@windchill/core/places/place';

import type { Entry } from './entry';
import { groupBy } from './group-by';
import { LANDMARKS } from './landmarks';
import { readDetailed, readOutposts, readRecent, readRegionNames } from './sources';
import { indexSurroundings } from './surroundings';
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
const SAME_REGION_KM = 100;
const SAME_ZONE_KM = 500;

function isKnownAs(entry: Entry, key: string): boolean {
  return [entry.name, ...entry.aliases, ...entry.translations].some((name) => nameKey(name) === key);
}

/** Finds the nearest of the entries that has another's name and country. */
function indexNamesakes(entries: Entry[]): (entry: Entry, radiusKm: number) => Entry | undefined {
  const keyOf = ({ countryCode, name }: Entry): string => countryCode + nameKey(name);
  const groups = groupBy(entries, keyOf);
  return (entry, radiusKm) =>
    groups
      .get(keyOf(entry))
      ?.filter((other) => distanceKm(entry, other) <= radiusKm)
      .sort((a, b) => distanceKm(entry, a) - distanceKm(entry, b))[0];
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
      .find((old) => distanceKm(old, row) === 0 || isKnownAs(old, nameKey(row.name)));

  const added: Entry[][] = [];
  for (const [old, claims] of groupBy(pairs, ({ row, namesake }) => namesake ?? formerSelfOf(row))) {
    const rows = claims.map(({ row }) => row);
    const same = old && rows.sort((a, b) => distanceKm(old, a) - distanceKm(old, b)).shift();
    if (same)
      Object.assign(old, {
        name: same.name,
        regionCode: same.regionCode,
        aliases: [...old.aliases, old.name],
      });
    added.push(rows);
  }
  const zoneOf = (row: Entry): string | undefined =>
    (
      surroundings.nearest(row, SAME_ZONE_KM, (old) => old.regionCode === row.regionCode) ??
      surroundings.nearest(row, SAME_ZONE_KM, (old) => old.countryCode === row.countryCode)
    )?.timezone;
  return [...entries, ...added.flat().map((row) => ({ ...row, timezone: zoneOf(row) }))];
}

function withOutposts(entries: Entry[], outposts: Entry[]): Entry[] {
  const namesakeOf = indexNamesakes(entries);
  const surroundings = indexSurroundings(entries);
  const added: Entry[] = [];
  for (const outpost of outposts) {
    const key = nameKey(outpost.name);
    const known =
      namesakeOf(outpost, OUTPOST_NAMESAKE_KM) ??
      surroundings.within(outpost, 3 * OUTPOST_ALONE_KM).find((entry) => isKnownAs(entry, key));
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

/** An outpost has only a region's name, and an old row may have the code of a region since redrawn. */
function withRegions(entries: Entry[]): Entry[] {
  const names = readRegionNames();
  const hasRegion = ({ regionCode = '' }: Entry): boolean => names.has(regionCode);
  const placed = entries.filter(hasRegion);
  const aliasOf = ({ countryCode, regionAlias }: Entry): string => `${countryCode} ${regionAlias}`;
  const byAlias = groupBy(
    placed.filter(({ regionAlias }) => regionAlias),
    aliasOf,
  );
  const surroundings = indexSurroundings(placed);
  return entries.map((entry) => {
    if (hasRegion(entry)) return entry;
    const neighbour =
      byAlias.get(aliasOf(entry))?.toSorted((a, b) => distanceKm(entry, a) - distanceKm(entry, b))[0] ??
      surroundings.nearest(entry, SAME_REGION_KM, ({ countryCode }) => countryCode === entry.countryCode);
    return { ...entry, regionCode: neighbour?.regionCode };
  });
}

function withoutDuplicates(entries: Entry[]): Entry[] {
  const groups = groupBy(entries, ({ name, regionCode }) => `${regionCode} ${name}`);
  const isApart = (entry: Entry, larger: Entry): boolean =>
    distanceKm(entry, larger) > (entry.role === 'unknown' ? RECENT_DUPLICATE_KM : DUPLICATE_KM);
  return [...groups.values()].flatMap((group) =>
    group
      .sort((a, b) => b.population - a.population)
      .filter((entry, rank) => group.slice(0, rank).every((larger) => isApart(entry, larger))),
  );
}

/** Every place of every source, once, under its newest name. */
export function mergeSources(): Entry[] {
  const geoNames = withRecent(readDetailed(), readRecent());
  return withoutDuplicates(withRegions([...withOutposts(geoNames, readOutposts()), ...LANDMARKS]));
}
