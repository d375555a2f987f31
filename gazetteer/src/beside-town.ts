import { distanceKm, NEAR_TOWN_KM } from '@windchill/core/places/place';

import { spellOut } from './fold';
import { type Interpretation, splits } from './interpretations';
import { findMatches } from './matches';
import type { SearchContext } from './query';
import { matchAsTyped, type Ranked } from './rank';

/** For a name followed by the town that it lies in or by: "orleans ottawa", "sulphur mountain, banff". */
export async function matchBesideTown(context: SearchContext, words: string[]): Promise<Ranked[]> {
  const endings = splits(words).map(({ name }): Interpretation => ({
    patterns: [spellOut(words.slice(name.length))],
    kinds: ['town'],
  }));
  const [ending] = await findMatches(context, endings);
  if (!ending?.isWholeTerm) return [];
  const name = words.slice(0, endings.indexOf(ending.interpretation) + 1);
  const matches = await matchAsTyped({ ...context, near: ending.town }, { words: name, hasComma: false });
  return matches.filter(
    ({ town, isGuess, isWholeTerm }) =>
      isWholeTerm && !isGuess && distanceKm(town, ending.town) <= NEAR_TOWN_KM,
  );
}
