/** The gazetteer stores a kind as its position here. A hamlet is too small for the lists that give populations. */
export const PLACE_KINDS = [
  'town',
  'summit',
  'hamlet',
  'pass',
  'hut',
  'ski',
  'lake',
  'park',
  'range',
  'airport',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];
