import type { Town } from './place';

export interface SearchRow extends Town {
  /** Only like what was typed: spelled otherwise, or in another region. */
  isGuess: boolean;
  /** The text holds the whole of its name. */
  isExact: boolean;
  postalCode?: string;
}

export interface SearchAnswer {
  /** At most 20, best first. */
  rows: SearchRow[];
  /** The region or country that was typed, where it has nothing of that name. */
  missedArea?: string;
  /** Why a postal code has no row. */
  postalCode?: 'rural' | 'unknown';
}
