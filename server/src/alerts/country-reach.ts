import { iso1A2Code } from '@rapideditor/country-coder';
import { type Coordinates, wrapLongitude } from '@windchill/core/places/place';

import { zoneAt } from '../zones';
import type { Reach } from './agency';

/** About 5 km each way: more than the error of the borders and of rounded coordinates. */
const STEPS_DEG = [-0.05, 0, 0.05];

/** Territories count with their country, so Puerto Rico and Guam are `US`. */
export function countryReach(countryCode: string, point: Coordinates): Reach {
  function holds(northDeg: number, eastDeg: number): boolean {
    return iso1A2Code([wrapLongitude(point.lon + eastDeg), point.lat + northDeg]) === countryCode;
  }
  // The outlines take in wide seas, where an agency's silence says nothing. Only open sea has Etc zones.
  if (holds(0, 0) && !zoneAt(point).startsWith('Etc/')) return 'inside';
  return STEPS_DEG.some((north) => STEPS_DEG.some((east) => holds(north, east))) ? 'near' : 'outside';
}
