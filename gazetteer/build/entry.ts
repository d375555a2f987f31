import type { Coordinates } from '@windchill/core/places/place';
import type { PlaceKind } from '@windchill/core/places/place-kind';

import { nameKey } from '../src/fold';

/** A place while the file is being built. */
export interface Entry extends Coordinates {
  name: string;
  /** The name's `nameKey`. */
  key: string;
  kind: PlaceKind;
  /** Names as good as its own: each village of a ski area, an airport without its city. */
  shortNames: string[];
  /** Former names and plain spellings, which are always searchable. */
  aliases: string[];
  /** Names in other languages and scripts, between commas. Only some places have room for them. */
  translations: string;
  countryCode: string;
  /** GeoNames' code with its country, such as `CA.03`. */
  regionCode?: string;
  /** Another name for the region, often in its own language. */
  regionAlias?: string;
  /** GeoNames' codes down to the municipality, where it has them. */
  municipality?: string;
  timezone?: string;
  /** Where nobody lives or no source counts them, that of a town about as well known. */
  population: number;
  /** How well known it is, on the scale of src/ranking.ts. */
  points: number;
  elevationM?: number;
  role: 'capital' | 'town' | 'neighbourhood' | 'unknown';
}

type Known = Pick<Entry, 'name' | 'lat' | 'lon' | 'countryCode' | 'population'> & Partial<Entry>;

/** Every entry gets every field in one order, since V8 is much faster on objects of one shape. */
export function createEntry(known: Known): Entry {
  return {
    name: known.name,
    key: nameKey(known.name),
    kind: known.kind ?? 'town',
    lat: known.lat,
    lon: known.lon,
    shortNames: known.shortNames ?? [],
    aliases: known.aliases ?? [],
    translations: known.translations ?? '',
    countryCode: known.countryCode,
    regionCode: known.regionCode,
    regionAlias: known.regionAlias,
    municipality: known.municipality,
    timezone: known.timezone,
    population: known.population,
    points: known.points ?? 0,
    elevationM: known.elevationM,
    role: known.role ?? 'unknown',
  };
}

export function isSettlement({ kind }: Entry): boolean {
  return kind === 'town' || kind === 'hamlet';
}
