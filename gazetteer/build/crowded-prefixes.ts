import { groupBy } from './group-by';
import { MAX_RESULTS, type TermKind } from '../src/ranking';

export interface Term {
  key: string;
  kind: TermKind;
  placeId: number;
  /** For a search that matches its start. */
  startPoints: number;
}

interface CrowdedPrefix {
  prefix: string;
  nextLetters: string[];
  /** The few terms that can reach the results of a search for this prefix. */
  best: Term[];
}

/** The most terms that a search for one prefix has to rank. */
const CROWD = 200;

function bestOf(terms: Term[]): Term[] {
  const order = (a: Term, b: Term): number => b.startPoints - a.startPoints || a.placeId - b.placeId;
  let best: Term[] = [];
  for (const term of terms) {
    const last = best[MAX_RESULTS - 1];
    if (last && order(last, term) <= 0) continue;
    const ranked = [...best, term].sort(order);
    const once = ranked.filter((each) => each === ranked.find(({ placeId }) => placeId === each.placeId));
    best = once.slice(0, MAX_RESULTS);
  }
  return best;
}

function letterAt(key: string, index: number): string {
  const codePoint = key.codePointAt(index);
  return codePoint === undefined ? '' : String.fromCodePoint(codePoint);
}

/** The given prefix of these terms and every longer one, as long as too many terms share it. */
export function findCrowdedPrefixes(terms: Term[], prefix = ''): CrowdedPrefix[] {
  if (terms.length <= CROWD) return [];
  const branches = [...groupBy(terms, ({ key }) => letterAt(key, prefix.length))]
    // Thousands of Chinese characters start a few terms each: too many to try for a mistyped first letter.
    .filter(([letter, branch]) => letter !== '' && (prefix !== '' || branch.length > CROWD));
  return [
    {
      prefix,
      nextLetters: branches.map(([letter]) => letter).sort(),
      best: prefix === '' ? [] : bestOf(terms),
    },
    ...branches.flatMap(([letter, branch]) => findCrowdedPrefixes(branch, prefix + letter)),
  ];
}
