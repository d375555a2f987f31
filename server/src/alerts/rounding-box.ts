import { round } from '@windchill/core/exposure/units';
import type { Coordinates } from '@windchill/core/places/place';

const HALF_STEP_DEG = 0.005;

/** Where a place may really be, given coordinates that were rounded to two decimals. */
export function roundingBox({ lat, lon }: Coordinates): Record<'west' | 'south' | 'east' | 'north', number> {
  return {
    west: Math.max(-180, round(lon - HALF_STEP_DEG, 3)),
    south: Math.max(-90, round(lat - HALF_STEP_DEG, 3)),
    east: Math.min(180, round(lon + HALF_STEP_DEG, 3)),
    north: Math.min(90, round(lat + HALF_STEP_DEG, 3)),
  };
}
