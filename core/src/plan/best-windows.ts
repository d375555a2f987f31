import type { WindowSearch } from './choices';
import { DAY_MIN, wallMinutes } from './daily-span';
import type { ShownLimit } from './limit';
import { type Outing, outingOf } from './outing';
import { type Quarter, QUARTER_MIN, quartersOf } from './quarters';
import { type PrecipType, precipTypeOf } from '../exposure/hazards';
import { MAX_TEMP_C } from '../exposure/wind-chill';
import { HOUR_MS, type LocalTime } from '../forecast/local-time';
import { hourAt, type View } from '../forecast/view';
import type { Coordinates } from '../places/place';

export const WINDOW_LENGTHS_MIN = [30, 45, 60, 90, 120, 180, 240, 360, 480] as const;
export const HORIZONS_HOURS = [24, 48, 72, 168, 240] as const;
const OFFERED = 3;
/** A forecast cannot tell two windows this close apart. */
const AS_GOOD_C = 1;

interface Range {
  from: LocalTime;
  to: LocalTime;
}

export interface Window extends Range, Outing {
  /** Any window of that day within this range is as good. It may be just the window. */
  leeway: Range;
  /** Rain or snow falls in it. */
  wet: boolean;
  /** What fell last in the three hours before it. */
  after: PrecipType | null;
}

export interface Windows {
  /** The best, then the best that lies well apart from it and its leeway, and so on. */
  best: Window[];
  /** All the allowed time is known. */
  complete: boolean;
  /** No time is allowed at all, as with daylight in the polar night. */
  noHours: boolean;
}

interface Candidate extends Range {
  rankC: number;
  hazard: boolean;
  wet: boolean;
}

/** Null unless every quarter hour of it is allowed and known. */
function candidateAt(quarters: readonly Quarter[], start: number, count: number): Candidate | null {
  const first = quarters[start];
  if (!first) return null;
  // Warmer than the standard's range is no better, or the best time would be a heat wave's worst.
  const candidate = { from: first.from, to: first.to, rankC: MAX_TEMP_C, hazard: false, wet: false };
  for (let index = start; index < start + count; index++) {
    const quarter = quarters[index];
    if (!quarter?.allowed || !quarter.ends) return null;
    candidate.to = quarter.to;
    if (index === start || quarter.onTheHour) candidate.rankC = Math.min(candidate.rankC, quarter.ends.fromC);
    if (index === start + count - 1) candidate.rankC = Math.min(candidate.rankC, quarter.ends.toC);
    candidate.hazard ||= quarter.hazard;
    candidate.wet ||= quarter.wet;
  }
  return candidate;
}

function isBetter(a: Candidate, b: Candidate): boolean {
  if (a.hazard !== b.hazard) return b.hazard;
  return a.rankC === b.rankC ? b.wet && !a.wet : a.rankC > b.rankC;
}

function isAsGood(other: Candidate, best: Candidate): boolean {
  if ((other.hazard && !best.hazard) || (other.wet && !best.wet)) return false;
  const [day, bestDay] = [other, best].map(({ from }) => Math.floor(wallMinutes(from) / DAY_MIN));
  return day === bestDay && other.rankC >= best.rankC - AS_GOOD_C;
}

function precipBefore(view: View, ms: number): PrecipType | null {
  const hours = [1, 2, 3].map((ago) => hourAt(view, ms - ago * HOUR_MS));
  return hours.map((hour) => hour && precipTypeOf(hour)).find(Boolean) ?? null;
}

/** One degree can cross the limit, or into the next category. */
function isNoWorse(other: Outing, best: Outing): boolean {
  return other.verdict === best.verdict && other.worst?.category === best.worst?.category;
}

/** Without a hazard first, then by the worst exposure, then dry, then early. None holds a missing hour. */
export function bestWindows(
  view: View,
  point: Coordinates,
  search: WindowSearch,
  limit: ShownLimit | null,
): Windows {
  const quarters = quartersOf(view, point, search);
  let left = quarters.map((_, start) => candidateAt(quarters, start, search.lengthMin / QUARTER_MIN));
  // Two hours when a day is searched, and half a day from six days on.
  const apartMs = Math.min(search.aheadHours / 12, 12) * HOUR_MS;
  const best: Window[] = [];

  while (best.length < OFFERED) {
    const pick = left.reduce((a, b) => (b && (!a || isBetter(b, a)) ? b : a), null);
    if (!pick) break;
    const outing = outingOf(view, pick.from.ms, pick.to.ms, limit);
    const fits = (other: Candidate | null | undefined): boolean =>
      !!other &&
      isAsGood(other, pick) &&
      isNoWorse(outingOf(view, other.from.ms, other.to.ms, limit), outing);
    let first = left.indexOf(pick);
    let last = first;
    while (fits(left[first - 1])) first--;
    while (fits(left[last + 1])) last++;
    const leeway = { from: (left[first] ?? pick).from, to: (left[last] ?? pick).to };
    best.push({
      ...outing,
      from: pick.from,
      to: pick.to,
      leeway,
      wet: pick.wet,
      after: precipBefore(view, pick.from.ms),
    });
    left = left.map((other) =>
      other && (other.to.ms + apartMs <= leeway.from.ms || leeway.to.ms + apartMs <= other.from.ms)
        ? other
        : null,
    );
  }

  const allowed = quarters.filter((quarter) => quarter.allowed);
  return { best, complete: allowed.every(({ ends }) => ends), noHours: allowed.length === 0 };
}
