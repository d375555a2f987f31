import { type Entry, isSettlement } from './entry';
import { ownName, shortWords } from './short-names';
import { HUB_POPULATION } from './sources/airports';
import { keptTranslations } from './translations';
import { foldWords, spellOut } from '../src/fold';
import { ALL_KIND_WORDS, isLinkingWord } from '../src/kinds';
import { TERM_KINDS, type TermKind } from '../src/ranking';

const MIN_LATER_WORD_LETTERS = 3;
const MINOR_POPULATION = 400;
const SMALL_TOWN_POPULATION = 5000;
const CITY_POPULATION = 150_000;
const WARM_LATITUDE = 33;

/** "vegas" of Las Vegas, but not "lake" of Cold Lake. */
function laterWords(words: string[]): string[][] {
  return words.flatMap((word, index) => {
    if (index === 0 || word.length < MIN_LATER_WORD_LETTERS || isLinkingWord(word)) return [];
    const later = words.slice(index);
    return later.every((each) => ALL_KIND_WORDS.has(each)) ? [] : [later];
  });
}

/** The keys of the own names of all but the smallest towns. */
export function listTownKeys(entries: Entry[]): Set<string> {
  const towns = entries.filter(
    ({ kind, population }) => kind === 'town' && population >= SMALL_TOWN_POPULATION,
  );
  return new Set(towns.map(({ key }) => key));
}

function kindOfCode({ kind, population }: Entry): TermKind {
  if (kind !== 'airport') return TERM_KINDS.code;
  return population >= HUB_POPULATION ? TERM_KINDS.hubCode : TERM_KINDS.airportCode;
}

/** The file has no room for every way to type every hamlet and hill. */
function isMinor({ kind, population, lat }: Entry): boolean {
  if (kind === 'town') return population < SMALL_TOWN_POPULATION && Math.abs(lat) < WARM_LATITUDE;
  return kind !== 'ski' && kind !== 'hut' && population < MINOR_POPULATION;
}

/** Every key under which an entry is found, with the best kind of match that the key gives. */
export function termsOf(entry: Entry, townKeys: Set<string>): Map<string, TermKind> {
  const terms = new Map<string, TermKind>();
  const add = (words: string[], kind: TermKind): void => {
    for (const key of [spellOut(words), words.join('')]) if (key && !terms.has(key)) terms.set(key, kind);
  };

  const own = ownName(entry);
  const name = foldWords(own);
  const spellings = /['’]/.test(own) ? [name, foldWords(own.replace(/['’]/g, ' '))] : [name];
  for (const words of spellings) add(words, TERM_KINDS.name);
  for (const words of [...spellings, ...entry.shortNames.map(foldWords)]) {
    if (words !== name) add(words, TERM_KINDS.shortName);
    const short = shortWords(words, entry);
    // "Crotched" finds Crotched Mountain anyway, as the start of its name.
    if (short !== words && (short[0] !== words[0] || isSettlement(entry) || !isMinor(entry)))
      add(short, TERM_KINDS.shortName);
  }

  for (const other of [...entry.aliases, ...keptTranslations(entry)]) {
    const words = foldWords(other);
    const key = spellOut(words);
    // Harare was once Salisbury, but the towns that bear the name today have the better claim.
    const isTaken = townKeys.has(key) && !spellOut(name).includes(key);
    if (/^[A-Z]{1,4}$/.test(other)) add(words, kindOfCode(entry));
    // Minden is "Minn" in Low German, but so few letters are more likely the start of another name.
    else if (isTaken || (/^[a-z]{1,4}$/.test(key) && entry.population < CITY_POPULATION))
      add(words, TERM_KINDS.loose);
    else add(isSettlement(entry) ? words : shortWords(words, entry), TERM_KINDS.otherName);
  }

  if (name.length > 1 && !isMinor(entry)) {
    const names = isSettlement(entry) ? [name, shortWords(name, entry)] : [shortWords(name, entry)];
    for (const words of names.flatMap(laterWords)) add(words, TERM_KINDS.loose);
  }
  return terms;
}
