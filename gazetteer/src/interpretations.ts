import { PLACE_KINDS, type PlaceKind } from '@windchill/core/places/place-kind';

import { spellOut, spellOutStart } from './fold';
import { ALL_KIND_WORDS, coreWords } from './kinds';
import { PENALTIES } from './ranking';
import { typoPatterns } from './typos';

export interface Phrase {
  words: string[];
  /** A comma ends the name: "Alta, MO" is not the start of Altamont. */
  hasComma: boolean;
}

/** One way to understand a search: a name, and perhaps its kind, and its region or country. */
export interface Interpretation {
  /** Keys that a term may match. Each may hold one `?`, for any letter. */
  patterns: string[];
  /** Whether a term need only start with a pattern. */
  isUnfinished?: boolean;
  /** Text that the area's keys must hold. Each of those keys has a space on both sides. */
  area?: string;
  kinds?: PlaceKind[];
  /** A word that was typed to its end, so that a longer one is another name. */
  finishedWord?: string;
  penalty?: number;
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
const MIN_KIND_WORD_LETTERS = 3;

/** Every way to read the words as a name and then an area, the longest area first. */
export function splits(words: string[]): Split[] {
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

/** "winnipeg airp" is on its way to "winnipeg airport". */
function withKindWordFinished(words: string[]): string[] {
  const last = words.slice(-1).join('');
  if (words.length < 2 || last.length < MIN_KIND_WORD_LETTERS || ALL_KIND_WORDS.has(last)) return words;
  return [...words.slice(0, -1), [...ALL_KIND_WORDS].find((word) => word.startsWith(last)) ?? last];
}

/** "katahdin mountain" is a summit, ski area or range called Katahdin. */
function cores(words: string[]): { core: string[]; kinds: PlaceKind[] }[] {
  const found = new Map<string, { core: string[]; kinds: PlaceKind[] }>();
  for (const kind of PLACE_KINDS) {
    const core = coreWords(words, kind);
    const key = core.join(' ');
    if (core.length < words.length) found.set(key, { core, kinds: [...(found.get(key)?.kinds ?? []), kind] });
  }
  return [...found.values()];
}

function byKind(typed: string[]): Interpretation[] {
  const words = withKindWordFinished(typed);
  return cores(words).map(({ core, kinds }) => ({
    patterns: [spellOut(core)],
    isUnfinished: true,
    kinds,
    penalty: PENALTIES.ignoredKindWord * (words.length - core.length),
    finishedWord: core.at(-1) === words.at(-1) ? undefined : core.at(-1),
  }));
}

/** "manitoba winnipeg" */
function areaFirst(words: string[], isUnfinished: boolean): Interpretation[] {
  return splits(words).map(({ name: area }) => ({
    patterns: [spellOut(words.slice(area.length))],
    isUnfinished,
    area: ` ${area.join('')} `,
    penalty: PENALTIES.areaBeforeName,
  }));
}

function mistypedName(words: string[]): string[] {
  const key = spellOut(words);
  return key.length >= MIN_TYPO_LETTERS && key.length <= MAX_TYPO_LETTERS ? typoPatterns(key) : [];
}

/** One typo leaves the start or the end of an area's name as it was. */
function mistypedArea({ name, area }: Split): Interpretation[] {
  if (area.length < MIN_AREA_TYPO_LETTERS) return [];
  const half = Math.floor((area.length - 1) / 2);
  return [
    { patterns: [spellOut(name)], area: ` ${area.slice(0, half)}` },
    { patterns: [spellOut(name)], area: `${area.slice(-half)} `, penalty: PENALTIES.mistypedArea },
  ];
}

export function readAsTyped({ words, hasComma }: Phrase): Interpretation[] {
  return [
    { patterns: unfinishedKeys(words), isUnfinished: !hasComma },
    ...byKind(words),
    ...splits(words).flatMap(({ name, area }) => [
      { patterns: [spellOut(name)], isUnfinished: true, area: ` ${area}` },
      ...cores(name).map(({ core, kinds }) => ({ patterns: [spellOut(core)], kinds, area: ` ${area}` })),
    ]),
    ...areaFirst(words, false),
  ];
}

/** For a search that found something. Only a short typo is likely to spell another name by chance. */
export function readAsNearMiss({ words, hasComma }: Phrase): Interpretation[] {
  return hasComma || words.join('').length > MAX_NEAR_MISS_LETTERS ? [] : [{ patterns: mistypedName(words) }];
}

/** For a search that found nothing. */
export function readAsMistyped({ words, hasComma }: Phrase): Interpretation[] {
  return [
    { patterns: hasComma ? [] : mistypedName(words), isUnfinished: words.join('').length > MIN_TYPO_LETTERS },
    ...cores(words).map(({ core, kinds }) => ({ patterns: mistypedName(core), kinds })),
    ...splits(words)
      .slice(0, MAX_MISTYPED_WORDS_BEFORE_AREA)
      .flatMap((split) => [
        { patterns: mistypedName(split.name), area: ` ${split.area}` },
        ...mistypedArea(split),
      ]),
    ...areaFirst(words, true),
  ];
}
