import type { Coordinates } from '@windchill/core/places/place';

/** A place while the file is being built. */
export interface Entry extends Coordinates {
  name: string;
  /** Former names and plain spellings, which are always searchable. */
  aliases: string[];
  /** Names in other languages and scripts, for which only some places have room. */
  translations: string[];
  countryCode: string;
  /** GeoNames' code with its country, such as `CA.03`. */
  regionCode?: string;
  /** Another name for the region, often in its own language. */
  regionAlias?: string;
  /** GeoNames' codes down to the municipality, where it has them. */
  municipality?: string;
  timezone?: string;
  population: number;
  role: 'capital' | 'town' | 'neighbourhood' | 'landmark' | 'unknown';
}
