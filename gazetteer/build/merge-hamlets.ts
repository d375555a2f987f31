import type { Entry } from './entry';
import { createNameIndex, type NameIndex } from './name-index';
import { shortKey } from './short-names';
import type { Surroundings } from './surroundings';
import { nameKey } from '../src/fold';

const NAMESAKE_KM = 15;
/** A remote place may be listed at its airstrip, or at the middle of its municipality. */
const NAMESAKE_IN_REGION_KM = 40;
const ANTARCTIC_NAMESAKE_KM = 150;
const SAME_SPOT_KM = 0.7;

/** Under their short, whole and former names. */
export function indexSettlements(towns: Entry[]): NameIndex {
  const index = createNameIndex();
  for (const town of towns) {
    const key = shortKey(town);
    const others = [town.key, ...town.aliases.map(nameKey)].filter((other) => other !== key);
    for (const each of [key, ...others]) index.add(each, town);
  }
  return index;
}

/** The hamlets that are not yet listed, which join the index. A town gains the name of one on its own spot. */
export function newHamlets(hamlets: Entry[], index: NameIndex, towns: Surroundings): Entry[] {
  return hamlets.filter((hamlet) => {
    const key = shortKey(hamlet);
    const same =
      index.find(key, hamlet, NAMESAKE_KM, ({ countryCode }) => countryCode === hamlet.countryCode) ??
      index.find(
        key,
        hamlet,
        hamlet.countryCode === 'AQ' ? ANTARCTIC_NAMESAKE_KM : NAMESAKE_IN_REGION_KM,
        ({ regionCode }) => regionCode === hamlet.regionCode,
      ) ??
      towns.nearest(hamlet, SAME_SPOT_KM);
    same?.aliases.push(hamlet.name, ...hamlet.shortNames);
    index.add(key, same ?? hamlet);
    return !same;
  });
}
