import type { Station } from '@windchill/core/forecast/observations';
import type { Attribution } from '@windchill/core/forecast/schema';
import type { Coordinates } from '@windchill/core/places/place';

import type { Kept } from '../cache/store';
import type { Guarded, Upstream } from '../upstream/guard';

/** What one station measured. */
export interface StationReport extends Coordinates, Omit<Station, 'name' | 'distanceKm' | 'time'> {
  name?: string;
  ms: number;
}

export interface StationNetwork {
  attribution: Attribution;
  /** The outside services behind it, for `/health`. */
  upstreams: Guarded<Upstream>[];
  /** At least the reports nearest to the point, in any order and of any age. */
  reportsAround: (point: Coordinates) => Promise<Kept<readonly StationReport[]>>;
}
