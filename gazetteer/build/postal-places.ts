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
const DISTRICT_KM = 20;
const FARTHEST_KM = 400;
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

/** Some prefixes are listed 25 km or more from where they are, so each leads to the town that its label names. */
export function placePrefixes(prefixes: PostalArea[], index: NameIndex, towns: Surroundings): PostalPlace[] {
  return prefixes.map((prefix) => {
    const { code, label } = prefix;
    const isInRegion = ({ regionCode }: Entry): boolean => regionCode === prefix.regionCode;
    const namedWithin = (radiusKm: number, accepts: (entry: Entry) => boolean): Entry | undefined =>
      runsOf(foldWords(label))
        .map((run) => index.find(spellOut(run), prefix, radiusKm, accepts))
        .find(Boolean);
    const [largest] = towns
      .within(prefix, DISTRICT_KM, isInRegion)
      .sort((a, b) => b.population - a.population);
    // H is Montréal and M is Toronto, whose districts have namesakes out of town.
    const named = /^[HM]/.test(code)
      ? namedWithin(DISTRICT_KM, isInRegion)
      : (namedWithin(NAMED_TOWN_KM, isInRegion) ??
        namedWithin(
          FARTHEST_KM,
          ({ countryCode, kind }) => !largest && countryCode === 'CA' && kind === 'town',
        ));
    const place = named ?? largest ?? towns.nearest(prefix, FARTHEST_KM, isInRegion);
    if (!place) throw new Error(`No town is near the postal prefix ${code}`);
    const { lat, lon } = named ?? prefix;
    return { code, lat, lon, place };
  });
}
