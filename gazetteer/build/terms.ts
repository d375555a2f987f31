import type { Entry } from './entry';
import { keptTranslations, TOWN_POPULATION } from './translations';
import { foldWords, nameKey, spellOut } from '../src/fold';
import { TERM_KINDS, type TermKind } from '../src/ranking';

const MIN_LATER_WORD_LETTERS = 3;
const LINKING_WORDS = new Set(
  'and bei das del della dem den der des dos las les los nad sous sur the'.split(' '),
);
/** People leave these off: "Salt Lake", "McMurdo". */
const OPTIONAL_ENDINGS = new Set(['city', 'station']);

function laterWords(words: string[]): string[][] {
  return words.flatMap((word, index) =>
    index > 0 && word.length >= MIN_LATER_WORD_LETTERS && !LINKING_WORDS.has(word)
      ? [words.slice(index)]
      : [],
  );
}

/** The keys of the larger towns' own names. */
export function listTownKeys(entries: Entry[]): Set<string> {
  return new Set(
    entries.filter(({ population }) => population >= TOWN_POPULATION).map(({ name }) => nameKey(name)),
  );
}

/** Every key under which an entry is found, with the best kind of match that the key gives. */
export function termsOf(entry: Entry, townKeys: Set<string>): Map<string, TermKind> {
  const terms = new Map<string, TermKind>();
  const add = (words: string[], kind: TermKind): void => {
    for (const key of [spellOut(words), words.join('')]) if (key && !terms.has(key)) terms.set(key, kind);
  };

  const name = foldWords(entry.name);
  const shortName = OPTIONAL_ENDINGS.has(name.at(-1) ?? '') ? name.slice(0, -1) : name;
  // Harare was once Salisbury, but the towns that bear the name today have the better claim.
  const kindOfOtherName = (key: string): TermKind =>
    townKeys.has(key) && !spellOut(name).includes(key) ? TERM_KINDS.loose : TERM_KINDS.otherName;

  add(name, TERM_KINDS.name);
  if (/['’]/.test(entry.name)) add(foldWords(entry.name.replace(/['’]/g, ' ')), TERM_KINDS.name);
  add(shortName, TERM_KINDS.otherName);
  for (const other of new Set([...entry.aliases, ...keptTranslations(entry)])) {
    if (other === entry.name) continue;
    const words = foldWords(other);
    add(words, /^[A-Z]{1,4}$/.test(other) ? TERM_KINDS.code : kindOfOtherName(spellOut(words)));
  }
  for (const words of [name, shortName].flatMap(laterWords)) add(words, TERM_KINDS.loose);
  return terms;
}
