import type { Language } from '@windchill/core/languages';
import type { Town } from '@windchill/core/places/place';

import type { Query } from './query';
import { CUT_SHORT, MAX_RESULTS, PENALTIES, TERM_KINDS } from './ranking';
import type { Reading } from './readings';
import { readTown, townColumns } from './town-row';

export interface Match {
  town: Town;
  points: number;
  /** By the town's own name, not by a translation or a later word. */
  isOwnName: boolean;
  /** By the whole of its own name. */
  isExact: boolean;
}

function kindPoints(extent: 'whole' | 'start'): string {
  const cases = Object.values(TERM_KINDS).map((kind) => `WHEN ${kind.id} THEN ${kind[extent]}`);
  return `CASE kind % ${CUT_SHORT} ${cases.join(' ')} END`;
}

const IS_WHOLE = `kind < ${CUT_SHORT} AND length(term) = letter_count`;

const TERM_POINTS = `CASE WHEN ${IS_WHOLE} THEN ${kindPoints('whole')}
  ELSE ${kindPoints('start')} - (probe.area NOTNULL) * ${PENALTIES.startOfNameBeforeArea} END`;

/** Null for a place outside the reading's area. */
const AREA_PENALTY = `CASE WHEN probe.area ISNULL THEN 0 ELSE (
  SELECT CASE WHEN instr(keys, probe.area || ' ') THEN ${PENALTIES.wholeArea} ELSE ${PENALTIES.startOfArea} END
  FROM areas WHERE areas.id = places.area AND instr(keys, probe.area)) END`;

/** After a crowded prefix, a `?` becomes each letter that follows it. After any other, the scan is short. */
const NEXT_LETTERS = `coalesce(
  (SELECT next_letters FROM crowded WHERE pattern.value <> pattern.key AND prefix = pattern.value), '[null]')`;

/** A crowded prefix has its best rows filed under the prefix itself, so no scan goes beyond it. */
const LAST_TERM = `CASE WHEN is_open AND first_term NOT IN (SELECT prefix FROM crowded)
  THEN first_term || char(0x10FFFF) ELSE first_term END`;

// CROSS JOIN fixes the order of the loops, which SQLite cannot estimate for json_each.
const BEST_PLACES = `
  WITH reading AS MATERIALIZED (
    SELECT value -> 'patterns' AS patterns, value ->> 'ending' AS ending, value ->> 'area' AS area
    FROM json_each(?)
  ), probe AS MATERIALIZED (
    SELECT coalesce(replace(pattern.key, '?', letter.value), pattern.value) AS first_term,
      ending = '*' OR (pattern.value <> pattern.key AND letter.value ISNULL) AS is_open,
      pattern.key || ending AS shape, length(pattern.key) AS letter_count, area
    FROM reading CROSS JOIN json_each(patterns) AS pattern CROSS JOIN json_each(${NEXT_LETTERS}) AS letter
  ), found AS (
    SELECT place, max(points + ${TERM_POINTS} - ${AREA_PENALTY}) AS total,
      kind % ${CUT_SHORT} = ${TERM_KINDS.name.id} AS is_own_name, ${IS_WHOLE} AS is_whole
    FROM probe
    CROSS JOIN terms ON term BETWEEN first_term AND ${LAST_TERM} AND term GLOB shape
    CROSS JOIN places ON places.id = place
    GROUP BY place
  )
  SELECT * FROM found ORDER BY total DESC, place LIMIT ${MAX_RESULTS}`;

/** Each pattern goes with its letters before any `?`, by which the index finds it. */
function encode({ patterns, isUnfinished, area }: Reading): object {
  const heads = Object.fromEntries(patterns.map((pattern) => [pattern, pattern.split('?')[0]]));
  return { patterns: heads, ending: isUnfinished ? '*' : '', area };
}

/** The best places for any of the readings, best first, in one query. */
export async function findMatches(query: Query, readings: Reading[], language: Language): Promise<Match[]> {
  if (readings.every(({ patterns }) => patterns.length === 0)) return [];
  const rows = await query(
    `SELECT total, is_own_name, is_whole, ${townColumns(language)}
    FROM (${BEST_PLACES})
    CROSS JOIN places AS town ON town.id = place
    CROSS JOIN areas ON areas.id = town.area
    WHERE total NOTNULL ORDER BY total DESC, place`,
    [JSON.stringify(readings.map(encode))],
  );
  return rows.map(([points, isOwnName, isWhole, ...town]) => ({
    town: readTown(town),
    points: Number(points),
    isOwnName: isOwnName === 1,
    isExact: isOwnName === 1 && isWhole === 1,
  }));
}
