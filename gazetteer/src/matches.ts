import type { Town } from '@windchill/core/place';
import type { Language } from '@windchill/core/settings';

import type { Query } from './query';
import { CUT_SHORT, MAX_RESULTS, PENALTIES, TERM_KINDS } from './ranking';
import type { Reading } from './readings';
import { readTown, townColumns } from './town-row';
import { ANY_LETTER } from './typos';

export interface Match {
  town: Town;
  points: number;
  /** The search spelt out all of the town's own name. */
  isExact: boolean;
}

function kindPoints(extent: 'whole' | 'start'): string {
  const cases = Object.values(TERM_KINDS).map((kind) => `WHEN ${kind.id} THEN ${kind[extent]}`);
  return `CASE kind % ${CUT_SHORT} ${cases.join(' ')} END`;
}

const IS_WHOLE = `kind < ${CUT_SHORT} AND length(term) = length(probe.key)`;

const TERM_POINTS = `CASE WHEN ${IS_WHOLE} THEN ${kindPoints('whole')}
  ELSE ${kindPoints('start')} - (reading.area NOTNULL) * ${PENALTIES.startOfNameBeforeArea} END`;

/** Null for a place outside the reading's area. */
const AREA_PENALTY = `CASE WHEN reading.area ISNULL THEN 0 ELSE (
  SELECT CASE WHEN instr(keys, reading.area || ' ') THEN ${PENALTIES.wholeArea} ELSE ${PENALTIES.startOfArea} END
  FROM areas WHERE areas.id = places.area AND instr(keys, reading.area)) END`;

/** A crowded prefix has its best rows filed under the prefix itself, so the scan ends there. */
const LAST_TERM = `CASE WHEN probe.key IN crowded THEN probe.value ELSE probe.value || char(0x10FFFF) END`;

// CROSS JOIN fixes the order of the loops, which SQLite cannot estimate for json_each.
const BEST_PLACES = `
  WITH reading AS MATERIALIZED (
    SELECT value -> 'probes' AS probes, value ->> 'area' AS area FROM json_each(?)
  )
  SELECT place, max(points + ${TERM_POINTS} - ${AREA_PENALTY}) AS total,
    kind = ${TERM_KINDS.name.id} AND ${IS_WHOLE} AS is_exact
  FROM reading
  CROSS JOIN json_each(probes) AS probe
  CROSS JOIN terms ON term BETWEEN probe.value AND ${LAST_TERM} AND term GLOB probe.key || '*'
  CROSS JOIN places ON places.id = place
  GROUP BY place HAVING total NOTNULL
  ORDER BY total DESC, place LIMIT ${MAX_RESULTS}`;

/** Each pattern, with the letters before its wildcard, by which the index finds it. */
function probesOf(patterns: string[]): Record<string, string | undefined> {
  return Object.fromEntries(patterns.map((pattern) => [pattern, pattern.split(ANY_LETTER)[0]]));
}

/** The best places for any of the readings, best first, in one query. */
export async function findMatches(query: Query, readings: Reading[], language: Language): Promise<Match[]> {
  if (readings.length === 0) return [];
  const rows = await query(
    `SELECT total, is_exact, ${townColumns(language)}
    FROM (${BEST_PLACES})
    CROSS JOIN places AS town ON town.id = place
    CROSS JOIN areas ON areas.id = town.area
    ORDER BY total DESC, place`,
    [JSON.stringify(readings.map(({ patterns, area }) => ({ probes: probesOf(patterns), area })))],
  );
  return rows.map(([points, isExact, ...town]) => ({
    town: readTown(town),
    points: Number(points),
    isExact: isExact === 1,
  }));
}
