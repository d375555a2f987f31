import type { Language } from '@windchill/core/languages';
import type { Coordinates, NearbyTown, Town } from '@windchill/core/places/place';

import { nearestTown } from './nearest';
import type { Query } from './query';
import { searchTowns } from './search';

export type { Query };

/** The language is that of the country's name, and of Canada's provinces and territories. */
export interface Gazetteer {
  /** At most 20 towns, best first. */
  search(text: string, language: Language): Promise<Town[]>;
  /** Null where no town is within 50 km. */
  nearest(point: Coordinates, language: Language): Promise<NearbyTown | null>;
}

export function createGazetteer(query: Query): Gazetteer {
  return {
    search: (text, language) => searchTowns(query, text, language),
    nearest: (point, language) => nearestTown(query, point, language),
  };
}
