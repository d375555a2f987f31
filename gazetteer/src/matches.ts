import type { Town } from '@windchill/core/places/place';

import { KM_PER_DEGREE, longitudeScale, UNITS_PER_DEGREE } from './grid';
import type { Interpretation } from './interpretations';
import { kindId } from './kinds';
import type { SearchContext } from './query';
import { CUT_SHORT, MAX_RESULTS, NEARNESS, PENALTIES, TERM_KINDS, type TermKind } from './ranking';
import { readTown, townColumns } from './town-row';

export interface Match {
  town: Town;
  points: number;
  interpretation: Interpretation;
  term: TermKind;
  isWholeTerm: boolean;
  /** The interpretation's area is only the start of the place's, as "ma" is of Maine. */
  isAreaUnfinished: boolean;
}

function kindPoints(extent: 'whole' | 'start'): string {
  const cases = Object.values(TERM_KINDS).map((kind) => `WHEN ${kind.id} THEN ${kind[extent]}`);
  return `CASE terms.kind % ${CUT_SHORT} ${cases.join(' ')} END`;
}

const IS_WHOLE = `terms.kind < ${CUT_SHORT} AND length(term) = letter_count`;

const TERM_POINTS = `CASE WHEN ${IS_WHOLE} THEN ${kindPoints('whole')}
  ELSE ${kindPoints('start')} - (probe.area NOTNULL) * ${PENALTIES.startOfNameBeforeArea} END`;

/** Null for a place outside the interpretation's area. */
const AREA_PENALTY = `CASE WHEN probe.area ISNULL THEN 0 ELSE (
  SELECT CASE WHEN instr(keys, rtrim(probe.area) || ' ') THEN ${PENALTIES.wholeArea} ELSE ${PENALTIES.startOfArea} END
  FROM areas WHERE areas.id = places.area AND instr(keys, probe.area)) END`;

const HALVED_AT_UNITS = (NEARNESS.halvedAtKm / KM_PER_DEGREE) * UNITS_PER_DEGREE;
const NEARNESS_POINTS = `?2 / (1 + ((lat - ?3) * (lat - ?3) + (lon - ?4) * (lon - ?4) * ?5) / ${HALVED_AT_UNITS ** 2})`;

/** After a crowded prefix, a `?` becomes each letter that follows it. After any other, the scan is short. */
const NEXT_LETTERS = `coalesce(
  (SELECT next_letters FROM crowded WHERE pattern.value <> pattern.key AND prefix = pattern.value), '[null]')`;

/** A crowded prefix has its best rows filed under the prefix itself, so no scan goes beyond it. */
const LAST_TERM = `CASE WHEN is_open AND first_term NOT IN (SELECT prefix FROM crowded)
  THEN first_term || char(0x10FFFF) ELSE first_term END`;

// CROSS JOIN fixes the order of the loops, which SQLite cannot estimate for json_each.
const BEST_PLACES = `
  WITH interpretation AS MATERIALIZED (
    SELECT key AS interpretation, value -> 'patterns' AS patterns, value ->> 'ending' AS ending,
      value ->> 'area' AS area, value ->> 'kinds' AS kinds, value ->> 'penalty' AS penalty
    FROM json_each(?1)
  ), probe AS MATERIALIZED (
    SELECT coalesce(replace(pattern.key, '?', letter.value), pattern.value) AS first_term,
      ending = '*' OR (pattern.value <> pattern.key AND letter.value ISNULL) AS is_open,
      pattern.key || ending AS shape, length(pattern.key) AS letter_count, interpretation, area, kinds, penalty
    FROM interpretation CROSS JOIN json_each(patterns) AS pattern CROSS JOIN json_each(${NEXT_LETTERS}) AS letter
  ), found AS (
    SELECT place, max(points + ${NEARNESS_POINTS} + ${TERM_POINTS} - penalty - ${AREA_PENALTY}) AS total,
      interpretation, probe.area AS typed_area, terms.kind % ${CUT_SHORT} AS term_kind, ${IS_WHOLE} AS is_whole
    FROM probe
    CROSS JOIN term_places AS terms ON term BETWEEN first_term AND ${LAST_TERM} AND term GLOB shape
    CROSS JOIN places ON places.id = place AND kinds >> places.kind & 1
    GROUP BY place
  )
  SELECT * FROM found ORDER BY total DESC, place LIMIT ${MAX_RESULTS}`;

/** Each pattern goes with its letters before any `?`, by which the index finds it. Kinds go as bits. */
function encode({ patterns, isUnfinished, area, kinds, penalty = 0 }: Interpretation): object {
  return {
    patterns: Object.fromEntries(patterns.map((pattern) => [pattern, pattern.split('?')[0]])),
    ending: isUnfinished ? '*' : '',
    area,
    kinds: kinds?.reduce((bits, kind) => bits | (1 << kindId(kind)), 0) ?? ~0,
    penalty,
  };
}

/** The best places for any of the interpretations, best first, in one query. */
export async function findMatches(
  { query, language, near }: SearchContext,
  interpretations: Interpretation[],
): Promise<Match[]> {
  if (interpretations.every(({ patterns }) => patterns.length === 0)) return [];
  const { lat, lon } = near ?? { lat: 0, lon: 0 };
  const rows = await query(
    `SELECT total, interpretation, term_kind, is_whole,
      NOT (instr(keys, rtrim(typed_area) || ' ') OR instr(keys, typed_area || '.')) AS is_area_unfinished,
      ${townColumns(language)}
    FROM (${BEST_PLACES})
    CROSS JOIN places AS town ON town.id = place
    CROSS JOIN areas ON areas.id = town.area
    WHERE total NOTNULL ORDER BY total DESC, place`,
    [
      JSON.stringify(interpretations.map(encode)),
      near ? NEARNESS.points : 0,
      lat * UNITS_PER_DEGREE,
      lon * UNITS_PER_DEGREE,
      longitudeScale(lat) ** 2,
    ],
  );
  return rows.map(([points, interpretation, termId, isWholeTerm, isAreaUnfinished, ...town]) => ({
    town: readTown(town),
    points: Number(points),
    interpretation: interpretations[Number(interpretation)] as Interpretation,
    term: Object.values(TERM_KINDS).find(({ id }) => id === termId) as TermKind,
    isWholeTerm: isWholeTerm === 1,
    isAreaUnfinished: isAreaUnfinished === 1,
  }));
}
