import type { SearchAnswer, SearchRow } from '@windchill/core/places/search-answer';

import { matchBesideTown } from './beside-town';
import { foldWords, nameKey } from './fold';
import { coreWords } from './kinds';
import { takePostalCode } from './postal-code-text';
import { findPostalCode } from './postal-codes';
import type { SearchContext } from './query';
import { isByAirportCode, isExact, matchAsTyped, rank, type Ranked } from './rank';
import { MAX_RESULTS, PENALTIES } from './ranking';
import { findTypedArea } from './typed-area';

const MAX_CHARACTERS = 200;
const MAX_WORDS = 12;
const MAX_GUESSES = 5;
/** Britain's, and those of four or six digits. */
const FOREIGN_POSTAL_CODE = /^(?:[a-z]{1,2}\d\w? ?\d[a-z]{2}|\d{4}|\d{6})$/i;
/** As typed into a search engine. */
const WEATHER_WORDS = /\b(?:weather|forecast|wind ?chill|m[ée]t[ée]o)\b(?: (?:in|for|à) )?/gi;

function toRow(match: Ranked): SearchRow {
  return {
    ...match.town,
    isGuess: match.isGuess,
    isExact: !match.isGuess && !match.isAreaUnfinished && isExact(match),
  };
}

function asGuess(row: SearchRow): SearchRow {
  return { ...row, isGuess: true, isExact: false };
}

function isSure({ rows }: SearchAnswer): boolean {
  return rows.some(({ isGuess }) => !isGuess);
}

/** Three capitals are an airport before they are a town: "ORD", but "Ord". */
function withAirportFirst(ranked: Ranked[], text: string): Ranked[] {
  const isTyped = (match: Ranked): boolean => isByAirportCode(match) && match.isWholeTerm;
  return /^[A-Z]{3}$/.test(text) ? [...ranked.filter(isTyped), ...ranked] : ranked;
}

/** An airport as its row shows it: "Washington Dulles (IAD)". Its terms leave the code out. */
async function searchShownAirport(context: SearchContext, text: string): Promise<SearchAnswer | undefined> {
  const words = foldWords(/^(.+)\(\w{1,4}\)?$/.exec(text)?.[1] ?? '').slice(0, MAX_WORDS);
  const matches = words.length > 0 ? await matchAsTyped(context, { words, hasComma: false }) : [];
  const shown = matches.filter(
    ({ town }) => town.kind === 'airport' && nameKey(town.name).startsWith(nameKey(text)),
  );
  return shown.length > 0 ? { rows: shown.map(toRow) } : undefined;
}

async function searchName(context: SearchContext, text: string): Promise<SearchAnswer> {
  const words = foldWords(text).slice(0, MAX_WORDS);
  const ranked = withAirportFirst(
    await rank(context, { words, hasComma: /\S\s*,\s*[^\s,]/.test(text) }),
    text,
  );
  const rows = ranked.map(toRow);
  if (ranked.some(({ isGuess, isAreaUnfinished }) => !isGuess && !isAreaUnfinished)) return { rows };

  // "Paris, MA" asks for Massachusetts, although Maine starts the same way.
  const area = await findTypedArea(context, words);
  const besideTown = area ? [] : await matchBesideTown(context, words);
  if (besideTown.length > 0) return { rows: besideTown.map(toRow) };

  const name = area?.name ?? words;
  const elsewhere = area ? await rank(context, { words: name, hasComma: false }) : [];
  // A park that no source lists often has a town of its name.
  const core = coreWords(name);
  const otherKinds =
    core.length < name.length ? await matchAsTyped(context, { words: core, hasComma: false }) : [];
  const looser = [...elsewhere, ...otherKinds.filter(({ isGuess }) => !isGuess)];
  if (!area) return { rows: [...rows, ...looser.map(toRow).map(asGuess)] };
  const guesses = [
    ...ranked,
    ...looser.map((match) => ({ ...match, points: match.points - PENALTIES.otherArea })),
  ];
  return {
    rows: guesses
      .sort((a, b) => b.points - a.points)
      .map(toRow)
      .map(asGuess),
    missedArea: area.areaName,
  };
}

/** The file knows no streets, counties or foreign postcodes, so an address is also tried without them. */
async function searchAddress(context: SearchContext, text: string): Promise<SearchAnswer> {
  const parts = text
    .replace(/[^\s,]*\d[^\s,]*/g, '')
    .split(/[,(]/)
    .filter((part) => part.trim() !== '');
  const ends = parts.length > 2 ? [parts[0], parts.at(-1)] : parts;
  const answers: SearchAnswer[] = [];
  for (const attempt of new Set([text, parts.join(',').replace(WEATHER_WORDS, '')])) {
    const answer = await searchName(context, attempt);
    if (isSure(answer)) return answer;
    answers.push(answer);
  }
  const guessed = answers.find(({ rows }) => rows.length > 0);
  if (guessed) return guessed;
  for (const attempt of parts.length > 2 ? [ends, parts.slice(1)] : []) {
    const answer = await searchName(context, attempt.join(','));
    if (isSure(answer)) return { rows: answer.rows.map(asGuess) };
  }
  const byFirstPart = parts.length > 1 ? await searchName(context, parts[0] ?? '') : { rows: [] };
  return { ...answers[0], rows: byFirstPart.rows.map(asGuess) };
}

/** Beside a name, five digits may be a house or another country's code, so the two must agree. */
async function searchText(context: SearchContext, text: string): Promise<SearchAnswer> {
  const postal = takePostalCode(text);
  if (FOREIGN_POSTAL_CODE.test(text)) return { rows: [], postalCode: 'unknown' };
  if (!postal) return searchAddress(context, text);
  const byCode = await findPostalCode(context, postal.code);
  const rest = nameKey(postal.rest);
  if (rest === '' || byCode.rows.some(({ name }) => rest.includes(nameKey(name)))) return byCode;
  const area = await findTypedArea(context, [postal.code, ...foldWords(postal.rest).slice(0, MAX_WORDS)]);
  const isInArea = ({ region, country }: SearchRow): boolean => [region, country].includes(area?.areaName);
  if (area?.name.length === 1 && byCode.rows.some(isInArea)) return byCode;
  const byName = await searchAddress(context, postal.rest);
  return isSure(byName) ? byName : { ...byName, rows: [...byCode.rows.map(asGuess), ...byName.rows] };
}

export async function searchPlaces(context: SearchContext, text: string): Promise<SearchAnswer> {
  const kept = text.trim().slice(0, MAX_CHARACTERS).normalize('NFKC').slice(0, MAX_CHARACTERS);
  const answer = (await searchShownAirport(context, kept)) ?? (await searchText(context, kept));
  const rows = answer.rows.filter(({ id }, index, all) => all.findIndex((row) => row.id === id) === index);
  return { ...answer, rows: rows.slice(0, isSure(answer) ? MAX_RESULTS : MAX_GUESSES) };
}
