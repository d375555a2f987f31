import type { Language } from '@windchill/core/languages';
import type { Coordinates } from '@windchill/core/places/place';

/** Runs one statement on the gazetteer's file, and gives each row as an array of values. */
export type Query = (sql: string, params: (string | number)[]) => Promise<unknown[][]>;

/** What stays the same through all the queries of one search. */
export interface SearchContext {
  query: Query;
  language: Language;
  near?: Coordinates;
}
