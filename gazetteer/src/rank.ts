import { distanceKm } from '@windchill/core/places/place';

import { foldWords, nameKey, spellOut, spellOutStart } from './fold';
import {
  type Phrase,
  readAsMistyped,
  readAsNearMiss,
  readAsTyped,
  type Interpretation,
} from './interpretations';
import { ALL_KIND_WORDS } from './kinds';
import { findMatches, type Match } from './matches';
import type { SearchContext } from './query';
import { MAX_RESULTS, PENALTIES, populationPoints, TERM_KINDS } from './ranking';

export interface Ranked extends Match {
  isGuess: boolean;
}

/** A match as good as the start of a city this large is not suspected of a typo. */
const CONVINCING_POINTS = populationPoints(1_000_000);
/** How far behind the best match as typed a correction may be and still be worth a row. */
const CORRECTION_SLACK = 30;

const OTHER_KIND_SLACK = 120;
const SAME_VALLEY_KM = 40;
const DAY_TRIP_KM = 500;
const FAR_AWAY_KM = 2000;
/** A hamlet has to be this far ahead, by fame or nearness, to lead a town of its name. */
const HAMLET_LEAD = 50;

function eachOnce(ranked: Ranked[]): Ranked[] {
  return ranked.filter((match) => match === ranked.find(({ town }) => town.id === match.town.id));
}

export function isExact({ term, isWholeTerm }: Match): boolean {
  return term === TERM_KINDS.name && isWholeTerm;
}

export function isByAirportCode({ term }: Match): boolean {
  return term === TERM_KINDS.airportCode || term === TERM_KINDS.hubCode;
}

function isByOtherName(match: Match): boolean {
  return match.term === TERM_KINDS.otherName || match.term === TERM_KINDS.code || isByAirportCode(match);
}

function ignoresSpace(match: Match, { words }: Phrase): boolean {
  const firstWord = (all: string[]): string => spellOutStart(all.slice(0, 1));
  const isLoose = words.length > 1 && match.term === TERM_KINDS.name && !match.isWholeTerm;
  return isLoose && !match.interpretation.kinds && firstWord(words) !== firstWord(foldWords(match.town.name));
}

/** The start of something may be the same letters by chance. */
function isFarFetched(match: Match): boolean {
  const { finishedWord } = match.interpretation;
  const lacksWord = finishedWord !== undefined && !foldWords(match.town.name).includes(finishedWord);
  return !match.isWholeTerm && (isByOtherName(match) || match.isAreaUnfinished || lacksWord);
}

function asTyped(match: Match, phrase: Phrase): Ranked {
  const crossesComma =
    phrase.hasComma && !match.interpretation.area && !match.interpretation.kinds && isExact(match);
  if (ignoresSpace(match, phrase) || (crossesComma && foldWords(match.town.name).length === 1))
    return { ...match, isGuess: true, points: match.points - PENALTIES.ignoredSpace };
  return { ...match, isGuess: isFarFetched(match) };
}

/** A double-barrelled town also goes by its first half: Rouyn-Noranda. */
function bearsName(match: Match, { words }: Phrase): boolean {
  const { kind, name } = match.town;
  const isFirstHalf = kind === 'town' && nameKey(name.replace(/-.*/, '')) === spellOut(words);
  return isFirstHalf || (match.isWholeTerm && !isByOtherName(match));
}

/** However large its town, a correction never comes before a place of the typed name. */
function asCorrections(corrected: Match[], typed: Ranked[], phrase: Phrase): Ranked[] {
  const floor = (typed[0]?.points ?? -Infinity) - CORRECTION_SLACK;
  const ceiling = typed.find((match) => bearsName(match, phrase))?.points ?? Infinity;
  return corrected.flatMap((match) => {
    const points = match.points - PENALTIES.typo - (isByOtherName(match) ? PENALTIES.typoInOtherName : 0);
    const isNew = !typed.some(({ town, isGuess }) => town.id === match.town.id && !isGuess);
    return points > floor ? [{ ...match, isGuess: isNew, points: Math.min(points, ceiling - 1) }] : [];
  });
}

function suspectedTypos(phrase: Phrase, typed: Ranked[]): Interpretation[] {
  const sure = typed.filter(({ isGuess }) => !isGuess);
  const [best] = sure;
  if (!best) return readAsMistyped(phrase);
  // A typo seldom spells the start of twenty names, or two words of one.
  const isConvincing =
    best.points >= CONVINCING_POINTS ||
    sure.length === MAX_RESULTS ||
    (phrase.words.length > 1 && (isExact(best) || !best.interpretation.area));
  return isConvincing ? [] : readAsNearMiss(phrase);
}

/** "rainier" is the town before it is Mount Rainier, and "bos" is Boston before it is Boston's airport. */
function leads(town: Ranked, first: Ranked): boolean {
  const { kind, name } = first.town;
  const isNamedAfterTown = kind === 'ski' || kind === 'airport' || nameKey(name) === nameKey(town.town.name);
  if (isNamedAfterTown && !first.interpretation.kinds && distanceKm(town.town, first.town) <= SAME_VALLEY_KM)
    return true;
  if (kind === 'hamlet' && isExact(first)) return isExact(town) && first.points - town.points < HAMLET_LEAD;
  // "Mount Washington" says what is meant, although a town in Kentucky bears that name too.
  const saysItsKind = isExact(first) && foldWords(name).some((word) => ALL_KIND_WORDS.has(word));
  return isExact(town) && !saysItsKind;
}

function withTownFirst(ranked: Ranked[], { near }: SearchContext): Ranked[] {
  const [first] = ranked;
  if (!first || first.town.kind === 'town') return ranked;
  const town = ranked
    .filter(
      (match) =>
        match.town.kind === 'town' && !match.isGuess && !match.isAreaUnfinished && !isByOtherName(match),
    )
    .find((match) => leads(match, first));
  if (!town) return ranked;
  // In Newfoundland, "gros morne" is the park and not the town in Haiti.
  const isLocal = near && first.isWholeTerm && !first.isGuess && distanceKm(near, first.town) <= DAY_TRIP_KM;
  return isLocal && distanceKm(near, town.town) >= FAR_AWAY_KM ? [first, town, ...ranked] : [town, ...ranked];
}

/** After three rows comes the best of each other kind, or twenty Washingtons would bury the mountain and the lake. */
function withEachKind(ranked: Ranked[]): Ranked[] {
  const floor = (ranked[2]?.points ?? 0) - OTHER_KIND_SLACK;
  const whole = ranked.filter(
    ({ isGuess, isWholeTerm, points }) => isWholeTerm && !isGuess && points > floor,
  );
  const bestOfKinds = whole.filter(
    (match) => match === whole.find(({ town }) => town.kind === match.town.kind),
  );
  return [...ranked.slice(0, 3), ...bestOfKinds.filter(({ town }) => town.kind !== 'hamlet'), ...ranked];
}

export async function matchAsTyped(context: SearchContext, phrase: Phrase): Promise<Ranked[]> {
  return (await findMatches(context, readAsTyped(phrase))).map((match) => asTyped(match, phrase));
}

/** The places that the phrase names, and those one typo away, best first. One place may come twice. */
export async function rank(context: SearchContext, phrase: Phrase): Promise<Ranked[]> {
  if (phrase.words.length === 0) return [];
  const typed = await matchAsTyped(context, phrase);
  const corrected = await findMatches(context, suspectedTypos(phrase, typed));
  const ranked = [...typed, ...asCorrections(corrected, typed, phrase)].sort((a, b) => b.points - a.points);
  return withTownFirst(withEachKind(eachOnce(ranked)), context);
}
