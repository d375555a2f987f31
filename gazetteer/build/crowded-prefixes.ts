import { MAX_RESULTS, type TermKind } from '../src/ranking';
import { groupBy } from './group-by';

export interface Term {
  key: string;
  kind: TermKind;
  placeId: number;
  placePoints: number;
}

/** The most terms that a search for one prefix has to rank. */
const CROWD = 200;

function bestOf(terms: Term[]): Term[] {
  const pointsOf = ({ placePoints, kind }: Term): number => placePoints + kind.start;
  const best = new Map<number, Term>();
  for (const term of terms.toSorted((a, b) => pointsOf(b) - pointsOf(a) || a.placeId - b.placeId)) {
    if (!best.has(term.placeId)) best.set(term.placeId, term);
    if (best.size === MAX_RESULTS) break;
  }
  return [...best.values()];
}

/** Each prefix that too many terms share, with the few of them that can reach the results. */
export function findCrowdedPrefixes(terms: Term[], length = 1): { prefix: string; best: Term[] }[] {
  const longEnough = terms.filter(({ key }) => key.length >= length);
  return [...groupBy(longEnough, ({ key }) => key.slice(0, length))]
    .filter(([prefix, crowd]) => crowd.length > CROWD && !/\p{Surrogate}/u.test(prefix))
    .flatMap(([prefix, crowd]) => [
      { prefix, best: bestOf(crowd) },
      ...findCrowdedPrefixes(crowd, length + 1),
    ]);
}
