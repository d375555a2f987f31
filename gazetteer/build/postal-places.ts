import type { Coordinates } from '@windchill/core/places/place';

import { createEntry, type Entry } from './entry';
import type { NameIndex } from './name-index';
import { shortKey } from './short-names';
import type { PostalArea } from './sources/postal-codes';
import type { Surroundings } from './surroundings';
import { foldWords, spellOut } from '../src/fold';

export interface PostalPlace extends Coordinates {
  code: string;
  place: Entry;
}

const NAMED_TOWN_KM = 60;
const NEAREST_TOWN_KM = 30;
const VILLAGE_POPULATION = 150;

/** A ZIP code keeps its own position. Where no list has its town, that becomes a new village. */
export function placeZipCodes(
  zips: PostalArea[],
  index: NameIndex,
  towns: Surroundings,
): { codes: PostalPlace[]; villages: Entry[] } {
  const villages: Entry[] = [];
  const codes = zips.flatMap(({ code, label, lat, lon, regionCode }) => {
    const population = VILLAGE_POPULATION;
    const village = createEntry({
      name: label,
      kind: 'hamlet',
      lat,
      lon,
      countryCode: 'US',
      regionCode,
      population,
    });
    const key = shortKey(village);
    // Puerto Rico and the other territories are countries to GeoNames, so their codes have no region.
    const listed = regionCode
      ? index.find(key, village, NAMED_TOWN_KM, (town) => town.regionCode === regionCode)
      : (index.find(key, village, NAMED_TOWN_KM) ?? towns.nearest(village, NEAREST_TOWN_KM));
    if (listed) return { code, lat, lon, place: listed };
    if (!regionCode) return [];
    villages.push(village);
    index.add(key, village);
    return { code, lat, lon, place: village };
  });
  return { codes, villages };
}

/** Every run of words, the longest first. */
function runsOf(words: string[]): string[][] {
  return words
    .flatMap((_, start) => words.slice(start).map((__, more) => words.slice(start, start + more + 1)))
    .sort((a, b) => b.length - a.length);
}

/** Some prefixes are listed 25 km from where they are, so each leads to the town that its label names. */
export function placePrefixes(prefixes: PostalArea[], index: NameIndex, towns: Surroundings): PostalPlace[] {
  return prefixes.flatMap((prefix) => {
    const isInRegion = ({ regionCode }: Entry): boolean => regionCode === prefix.regionCode;
    const named = runsOf(foldWords(prefix.label))
      .map((run) => index.find(spellOut(run), prefix, NAMED_TOWN_KM, isInRegion))
      .find(Boolean);
    const place = named ?? towns.nearest(prefix, NAMED_TOWN_KM, isInRegion);
    const { lat, lon } = named ?? prefix;
    return place ? { code: prefix.code, lat, lon, place } : [];
  });
}
