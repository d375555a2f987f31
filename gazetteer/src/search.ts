import type { Language } from '@windchill/core/languages';
import type { Town } from '@windchill/core/places/place';

import { foldWords, spellOutStart } from './fold';
import { findMatches, type Match } from './matches';
import type { Query } from './query';
import { MAX_RESULTS, PENALTIES, populationPoints } from './ranking';
import { readAsMistyped, readAsNearMiss, readAsTyped, type Reading } from './readings';

const MAX_CHARACTERS = 200;
const MAX_WORDS = 12;
/** A match as good as the start of a city this large is not suspected of a typo. */
const CONVINCING_POINTS = populationPoints(500_000);
/** How far behind the best match as typed a correction may be and still be worth a row. */
const CORRECTION_SLACK = 50;

function firstWord(words: string[]): string {
  return spellOutStart(words.slice(0, 1));
}

function mindingSpace(match: Match, words: string[]): Match {
  const isLoose = words.length > 1 && match.isOwnName && !match.isExact;
  const ignoresSpace = isLoose && firstWord(words) !== firstWord(foldWords(match.town.name));
  return ignoresSpace ? { ...match, points: match.points - PENALTIES.ignoredSpace } : match;
}

function asCorrection(match: Match): Match {
  return {
    ...match,
    points: match.points - PENALTIES.typo - (match.isOwnName ? 0 : PENALTIES.typoInOtherName),
  };
}

/** However large its town, a correction never comes before a town of exactly the typed name. */
function withCorrections(asTyped: Match[], corrected: Match[]): Town[] {
  const floor = (asTyped[0]?.points ?? -Infinity) - CORRECTION_SLACK;
  const ceiling = asTyped.find(({ isExact }) => isExact)?.points ?? Infinity;
  const corrections = corrected
    .map(asCorrection)
    .filter(({ points }) => points > floor)
    .map((match) => ({ ...match, points: Math.min(match.points, ceiling - 1) }));
  const ranked = [...asTyped, ...corrections].sort((a, b) => b.points - a.points);
  return [...new Map(ranked.map(({ town }) => [town.id, town])).values()].slice(0, MAX_RESULTS);
}

function suspectedTypos(words: string[], best: Match | undefined): Reading[] {
  if (!best) return readAsMistyped(words);
  // "paris t" is on its way to Texas, not a mistyped Paris.
  const isConvincing = best.points >= CONVINCING_POINTS || (best.isExact && words.length > 1);
  return isConvincing ? [] : readAsNearMiss(words);
}

async function searchWords(query: Query, words: string[], language: Language): Promise<Town[]> {
  if (words.length === 0) return [];
  const asTyped = await findMatches(query, readAsTyped(words), language);
  const corrected = await findMatches(query, suspectedTypos(words, asTyped[0]), language);
  return withCorrections(
    asTyped.map((match) => mindingSpace(match, words)),
    corrected,
  );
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
