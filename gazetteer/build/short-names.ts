import { type Entry, isSettlement } from './entry';
import { foldWords, spellOut } from '../src/fold';
import { coreWords } from '../src/kinds';

/** People leave these off: "Salt Lake", "McMurdo", "Fort McKay". */
const OPTIONAL_ENDINGS = new Set(['city', 'station', 'nation', 'nations']);
const BEFORE_ENDING = new Set(['first', 'cree', 'dene', 'innu', 'research']);

/** The name as people shorten it. */
export function shortWords(words: string[], entry: Entry): string[] {
  if (!isSettlement(entry)) return coreWords(words, entry.kind);
  if (words.length > 1 && words[0] === 'greater') return words.slice(1);
  if (words.length === 1 || !OPTIONAL_ENDINGS.has(words.at(-1) ?? '')) return words;
  return words.slice(0, words.slice(0, -1).findLastIndex((word) => !BEFORE_ENDING.has(word)) + 1);
}

/** Equal for "Katahdin" and "Mount Katahdin". */
export function shortKey(entry: Entry, name = entry.name): string {
  if (name === entry.name && /^\p{L}+$/u.test(name)) return entry.key;
  return spellOut(shortWords(foldWords(name), entry));
}

/** Without the code that ends an airport's. */
export function ownName({ name, kind }: Entry): string {
  return kind === 'airport' ? name.slice(0, name.lastIndexOf(' (')) : name;
}
