export const MAX_RESULTS = 20;

/** All points share this scale: 100 are worth ten times the population. Most places' fit in a byte. */
export function populationPoints(population: number): number {
  return Math.round(100 * Math.log10(Math.max(population, 60) / 1000));
}

/** Points for matching the whole of a term, or only its start. The file stores the `id`. */
export const TERM_KINDS = {
  name: { id: 0, whole: 200, start: 0 },
  otherName: { id: 1, whole: 100, start: -150 },
  /** A name's later words, or another name that is also a town's own. */
  loose: { id: 2, whole: 50, start: -100 },
  /** "NYC", which must not beat the names that start with the same letters. */
  code: { id: 3, whole: -50, start: -300 },
  /** A name without the words for its kind: "Rainier", "Salt Lake". */
  shortName: { id: 4, whole: 140, start: -60 },
  airportCode: { id: 5, whole: 180, start: -400 },
  hubCode: { id: 6, whole: 280, start: -400 },
} as const;

export type TermKind = (typeof TERM_KINDS)[keyof typeof TERM_KINDS];

/** Added to a kind's id where a row holds only a term's start, as one of the best for a crowded prefix. */
export const CUT_SHORT = 8;

/** For a place beside the last viewed one. At `halvedAtKm` it gets half of them. */
export const NEARNESS = { points: 120, halvedAtKm: 500 } as const;

export const PENALTIES = {
  wholeArea: 50,
  startOfArea: 250,
  /** "lake lo" is Lake Louise before it is Lake Charles, Louisiana. */
  startOfNameBeforeArea: 150,
  areaBeforeName: 100,
  otherArea: 300,
  /** Killarney Provincial Park is not Killarney National Park. */
  ignoredKindWord: 60,
  mistypedArea: 200,
  /** Keys have no spaces, but "red d" is Red Deer before it is Redding. */
  ignoredSpace: 100,
  typo: 250,
  /** Among so many translations, one is often a letter away by chance. */
  typoInOtherName: 100,
} as const;
