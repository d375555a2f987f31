import { distanceKm } from '@windchill/core/places/place';

import type { Entry } from './entry';
import { groupBy } from './group-by';
import { REGION_NAMES } from './regions';
import type { Surroundings } from './surroundings';

const SAME_REGION_KM = 100;
const FAR_KM = 500;

/** Gives an entry with no region, or with the code of one since redrawn, that of its neighbours. */
export function fillRegions(entries: Entry[], surroundings: Surroundings): void {
  const unplaced = new Set(entries.filter(({ regionCode = '' }) => !REGION_NAMES.has(regionCode)));
  for (const entry of unplaced) {
    const isPlaced = (other: Entry): boolean =>
      other.countryCode === entry.countryCode && !unplaced.has(other);
    const nearest = surroundings.nearest(entry, FAR_KM, isPlaced);
    const km = nearest ? distanceKm(entry, nearest) : 0;
    // From far away one neighbour proves little, so all that are about as near must agree.
    const rivals = km > SAME_REGION_KM ? surroundings.within(entry, 1.5 * km, isPlaced) : [];
    const isAgreed = rivals.every(({ regionCode }) => regionCode === nearest?.regionCode);
    entry.regionCode = isAgreed ? nearest?.regionCode : undefined;
  }
}

/** Gives an entry with no time zone that of its region, or of the nearest town where the region has several. */
export function fillZones(entries: Entry[], towns: Surroundings): void {
  const unzoned = new Set(entries.filter(({ timezone }) => !timezone));
  for (const inRegion of groupBy(entries, (entry) => entry.regionCode ?? entry.countryCode).values()) {
    const zones = [...new Set(inRegion.map(({ timezone }) => timezone))].filter(Boolean);
    for (const entry of inRegion.filter((each) => unzoned.has(each))) {
      const zoneBy = (field: 'regionCode' | 'countryCode'): string | undefined =>
        entry[field] &&
        towns.nearest(entry, FAR_KM, (town) => town[field] === entry[field] && !unzoned.has(town))?.timezone;
      entry.timezone =
        entry.regionCode && zones.length === 1 ? zones[0] : (zoneBy('regionCode') ?? zoneBy('countryCode'));
    }
  }
}
