import { distanceKm } from '@windchill/core/places/place';

import type { Entry } from './entry';
import { groupBy } from './group-by';
import type { Surroundings } from './surroundings';

const NEARBY_KM = 30;
const FARTHEST_KM = 2000;

function findSignpost(
  entry: Entry,
  namesakes: Entry[],
  taken: Set<string>,
  surroundings: Surroundings,
): Entry | undefined {
  const isFree = ({ name }: Entry): boolean => !taken.has(name);
  const pointsHere = (town: Entry): boolean =>
    isFree(town) && namesakes.every((other) => distanceKm(town, entry) <= distanceKm(town, other));
  const nearby = surroundings.within(entry, NEARBY_KM);
  return (
    nearby.find((town) => town.population > entry.population && pointsHere(town)) ??
    nearby.sort((a, b) => b.population - a.population).find(pointsHere) ??
    surroundings.nearest(entry, FARTHEST_KM, isFree)
  );
}

/** For entries that share name, kind, region and country: a town nearby, of a different name for each of them. */
export function findSignposts(entries: Entry[], surroundings: Surroundings): Map<Entry, Entry> {
  const signposts = new Map<Entry, Entry>();
  const groups = [...groupBy(entries, ({ name }) => name).values()]
    .filter((named) => named.length > 1)
    .flatMap((named) => [
      ...groupBy(named, (entry) => entry.kind + (entry.regionCode ?? entry.countryCode)).values(),
    ]);
  for (const namesakes of groups) {
    if (namesakes.length === 1) continue;
    const taken = new Set([namesakes[0].name]);
    for (const entry of namesakes) {
      const signpost = findSignpost(entry, namesakes, taken, surroundings);
      if (!signpost) throw new Error(`No town tells ${entry.name} from its namesakes`);
      signposts.set(entry, signpost);
      taken.add(signpost.name);
    }
  }
  return signposts;
}
