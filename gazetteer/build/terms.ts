import { foldWords, spellOut } from '../src/fold';
import { TERM_KINDS, type TermKind } from '../src/ranking';
import type { Entry } from './entry';
import { keptTranslations } from './translations';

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

/** Every key under which an entry is found, with the best kind of match that the key gives. */
export function termsOf(entry: Entry): Map<string, TermKind> {
  const terms = new Map<string, TermKind>();
  const add = (words: string[], kind: TermKind): void => {
    for (const key of [spellOut(words), words.join('')]) if (key && !terms.has(key)) terms.set(key, kind);
  };

  const name = foldWords(entry.name);
  const shortName = OPTIONAL_ENDINGS.has(name.at(-1) ?? '') ? name.slice(0, -1) : name;
  add(name, TERM_KINDS.name);
  add(shortName, TERM_KINDS.otherName);
  for (const other of new Set([...entry.aliases, ...keptTranslations(entry)])) {
    if (other !== entry.name)
      add(foldWords(other), /^[A-Z]{1,4}$/.test(other) ? TERM_KINDS.code : TERM_KINDS.otherName);
  }
  for (const words of [name, shortName].flatMap(laterWords)) add(words, TERM_KINDS.laterWords);
  return terms;
}
