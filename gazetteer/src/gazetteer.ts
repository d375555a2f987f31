import type { Language } from '@windchill/core/languages';
import type { Coordinates, NearbyTown } from '@windchill/core/places/place';
import type { SearchAnswer } from '@windchill/core/places/search-answer';

import { nearestPlace } from './nearest';
import type { Query } from './query';
import { searchPlaces } from './search';

export type { Query };

/** The language is that of the country's name, and of Canada's provinces and territories. */
export interface Gazetteer {
  /** Among equals, what lies close to `near` comes first. */
  search(text: string, language: Language, near?: Coordinates): Promise<SearchAnswer>;
  /** The summit, hut or lake that the point is on, or else the nearest town. Null where none is within 50 km. */
  nearest(point: Coordinates, language: Language): Promise<NearbyTown | null>;
}

export function createGazetteer(query: Query): Gazetteer {
  return {
    search: (text, language, near) => searchPlaces({ query, language, near }, text),
    nearest: (point, language) => nearestPlace(query, point, language),
  };
}
