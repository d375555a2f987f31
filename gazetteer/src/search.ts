import type { Town } from '@windchill/core/place';
import type { Language } from '@windchill/core/settings';

import { foldWords } from './fold';
import { findMatches, type Match } from './matches';
import type { Query } from './query';
import { MAX_RESULTS, PENALTIES, populationPoints } from './ranking';
import { readAsMistypedName, readAsMistypedWithArea, readAsTyped } from './readings';

const MAX_CHARACTERS = 200;
const MAX_WORDS = 12;
/** A match as good as the start of a city this large is not suspected of a typo. */
const CONVINCING_POINTS = populationPoints(500_000);

/** A correction must beat every match as typed, and even then follows the towns of exactly that name. */
function withCorrections(asTyped: Match[], corrected: Match[]): Town[] {
  const pointsToBeat = (asTyped[0]?.points ?? -Infinity) + PENALTIES.typo;
  const better = corrected.filter(({ points }) => points > pointsToBeat);
  const exact = better.length > 0 ? asTyped.filter(({ isExact }) => isExact) : [];
  const towns = new Map([...exact, ...better, ...asTyped].map(({ town }) => [town.id, town]));
  return [...towns.values()].slice(0, MAX_RESULTS);
}

async function searchWords(query: Query, words: string[], language: Language): Promise<Town[]> {
  if (words.length === 0) return [];
  const asTyped = await findMatches(query, readAsTyped(words), language);
  const best = asTyped[0];
  // "paris t" is on its way to Texas, not a mistyped Paris.
  if (best && (best.points >= CONVINCING_POINTS || (best.isExact && words.length > 1)))
    return asTyped.map(({ town }) => town);
  const mistyped = [...readAsMistypedName(words), ...(best ? [] : readAsMistypedWithArea(words))];
  return withCorrections(asTyped, await findMatches(query, mistyped, language));
}

export async function searchTowns(query: Query, text: string, language: Language): Promise<Town[]> {
  const kept = text.trim().slice(0, MAX_CHARACTERS);
  // The file knows no postcodes or counties, so a search that finds nothing is tried without them.
  for (const attempt of new Set([kept, kept.replace(/\s\S*\d[^]*/, ''), kept.replace(/,[^]*/, '')])) {
    const towns = await searchWords(query, foldWords(attempt).slice(0, MAX_WORDS), language);
    if (towns.length > 0) return towns;
  }
  return [];
}
