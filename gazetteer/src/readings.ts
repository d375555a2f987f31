import { spellOut, spellOutStart } from './fold';
import { typoPatterns } from './typos';

/** One way to understand a search: a name, and perhaps the region or country that follows it. */
export interface Reading {
  /** Keys that a term may match. Each may hold one `?`, for any letter. */
  patterns: string[];
  /** Whether a term need only start with a pattern. */
  isUnfinished?: boolean;
  /** Text that the area's keys must hold. Each of those keys has a space on both sides. */
  area?: string;
}

interface Split {
  name: string[];
  area: string;
}

const MIN_TYPO_LETTERS = 4;
const MAX_TYPO_LETTERS = 40;
const MAX_NEAR_MISS_LETTERS = 9;
const MIN_AREA_TYPO_LETTERS = 5;
const MAX_MISTYPED_WORDS_BEFORE_AREA = 4;

function splits(words: string[]): Split[] {
  return words.slice(1).map((_, index) => ({
    name: words.slice(0, index + 1),
    area: words.slice(index + 1).join(''),
  }));
}

/** The last word may be unfinished: "fort st" is on its way to Fort St. John or to Fort Stockton. */
function unfinishedKeys(words: string[]): string[] {
  const last = words.slice(-1).join('');
  // Alone, "ste" and "mont" are far more often the start of a longer word.
  if (words.length === 1 && last.length > 2) return [last];
  return [spellOut(words), spellOutStart(words.slice(0, -1)) + last];
}

function mistypedName(words: string[]): string[] {
  const key = spellOut(words);
  return key.length >= MIN_TYPO_LETTERS && key.length <= MAX_TYPO_LETTERS ? typoPatterns(key) : [];
}

/** One typo leaves the start or the end of an area's name as it was. */
function mistypedArea({ name, area }: Split): Reading[] {
  if (area.length < MIN_AREA_TYPO_LETTERS) return [];
  const half = Math.floor((area.length - 1) / 2);
  return [` ${area.slice(0, half)}`, `${area.slice(-half)} `].map((part) => ({
    patterns: [spellOut(name)],
    area: part,
  }));
}

export function readAsTyped(words: string[]): Reading[] {
  return [
    { patterns: unfinishedKeys(words), isUnfinished: true },
    ...splits(words).map(({ name, area }) => ({
      patterns: [spellOut(name)],
      isUnfinished: true,
      area: ` ${area}`,
    })),
  ];
}

/** For a search that found something. Only a short typo is likely to spell another name by chance. */
export function readAsNearMiss(words: string[]): Reading[] {
  return [{ patterns: words.join('').length <= MAX_NEAR_MISS_LETTERS ? mistypedName(words) : [] }];
}

/** For a search that found nothing. */
export function readAsMistyped(words: string[]): Reading[] {
  return [
    { patterns: mistypedName(words), isUnfinished: words.join('').length > MIN_TYPO_LETTERS },
    ...splits(words)
      .slice(0, MAX_MISTYPED_WORDS_BEFORE_AREA)
      .flatMap((split) => [
        { patterns: mistypedName(split.name), area: ` ${split.area}` },
        ...mistypedArea(split),
      ]),
  ];
}
