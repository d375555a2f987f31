import type { PlaceKind } from '@windchill/core/places/place-kind';

import type { Entry } from './entry';
import { createNameIndex } from './name-index';
import { shortKey } from './short-names';
import { indexSurroundings } from './surroundings';
import { translationsOf } from './translations';

/** Rows of one name and kind this close together are one place. Sources put a wide one's middle far apart. */
const DUPLICATE_KM: Partial<Record<PlaceKind, { exact: number; rough: number }>> = {
  lake: { exact: 10, rough: 200 },
  park: { exact: 10, rough: 10 },
  range: { exact: 60, rough: 600 },
};
const SMALL_DUPLICATE_KM = { exact: 3, rough: 30 };
/** Two summits this close are one, whatever they are called. */
const SAME_SUMMIT_KM = 0.25;

/** The place keeps its position, and takes the better known of the two names. */
function absorb(kept: Entry, duplicate: Entry): void {
  kept.shortNames = [...kept.shortNames, kept.name, duplicate.name, ...duplicate.shortNames];
  if (duplicate.population > kept.population) kept.name = duplicate.name;
  kept.translations += `,${duplicate.translations}`;
  kept.population += duplicate.population;
  // Sources that differ are mostly too low, which would make a forecast too mild.
  if ((duplicate.elevationM ?? 0) > (kept.elevationM ?? 0)) kept.elevationM = duplicate.elevationM;
  if (kept.countryCode === duplicate.countryCode) kept.regionCode ??= duplicate.regionCode;
}

function withoutTwinSummits(entries: Entry[]): Entry[] {
  const summits = entries.filter(({ kind }) => kind === 'summit');
  const surroundings = indexSurroundings(summits);
  const absorbed = new Set<Entry>();
  for (const summit of summits) {
    if (absorbed.has(summit)) continue;
    for (const twin of surroundings.within(
      summit,
      SAME_SUMMIT_KM,
      (other) => other !== summit && !absorbed.has(other),
    )) {
      absorb(summit, twin);
      absorbed.add(twin);
    }
  }
  return entries.filter((entry) => !absorbed.has(entry));
}

/** Each summit, lake and so on once, at the position that the first of its sources gives. */
export function mergeOutdoors(lists: Record<'exact' | 'rough', Entry[]>): Entry[] {
  const index = createNameIndex();
  const places = (['exact', 'rough'] as const).flatMap((accuracy) =>
    lists[accuracy].filter((entry) => {
      const radiusKm = (DUPLICATE_KM[entry.kind] ?? SMALL_DUPLICATE_KM)[accuracy];
      // The ski areas of one valley share their other names.
      const otherNames = entry.kind === 'ski' ? [] : [...entry.shortNames, ...translationsOf(entry)];
      const keys = [entry.name, ...otherNames].map((name) => entry.kind + shortKey(entry, name));
      const same = keys.map((key) => index.find(key, entry, radiusKm)).find(Boolean);
      if (same) absorb(same, entry);
      for (const key of keys) index.add(key, same ?? entry);
      return !same;
    }),
  );
  return withoutTwinSummits(places);
}
