import * as v from 'valibot';

import { MAX_ELEVATION_M, MIN_ELEVATION_M, type Place } from './place';
import { LANGUAGES } from '../languages';

/** All that is kept of a place. A new field of `Place` is a type error until it stands here too. */
export const PlaceSchema = v.object({
  name: v.string(),
  nameTyped: v.optional(v.boolean()),
  region: v.optional(v.string()),
  country: v.optional(v.string()),
  labelLanguage: v.optional(v.picklist(LANGUAGES)),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.finite()),
  elevationM: v.optional(v.pipe(v.number(), v.minValue(MIN_ELEVATION_M), v.maxValue(MAX_ELEVATION_M))),
  timezone: v.optional(v.string()),
} satisfies Record<keyof Place, unknown>);

export const SavedPlaceSchema = v.object({ id: v.string(), ...PlaceSchema.entries, createdAt: v.string() });

/** Without what a saved place or a row of the gazetteer has besides. */
export function plainPlace(place: Place): Place {
  return v.parse(PlaceSchema, place);
}
