import type { WindowSearch } from './choices';
import { DAY_MIN, wallMinutes } from './daily-span';
import { isPast, type ShownLimit } from './limit';
import { type Outing, outingOf } from './outing';
import { type Quarter, QUARTER_MIN, quartersOf } from './quarters';
import { categoryOf, type Exposure } from '../exposure/exposure';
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

/** A window's worst exposure and lowest air, and what falls in it. */
interface Candidate extends Range, Pick<Exposure, 'rankC' | 'tempC'> {
  hazard: boolean;
  wet: boolean;
}

/** Judged by its start, its end and the hours between. */
function candidateOf(quarters: readonly Quarter[], start: number, end: number): Candidate | null {
  const first = quarters[start];
  const last = quarters[end];
  if (!first || !last?.exposure) return null;
  const { rankC, tempC } = last.exposure;
  const candidate = { from: first.at, to: last.at, rankC, tempC, hazard: false, wet: false };
  for (let index = start; index < end;) {
    const quarter = quarters[index];
    if (!quarter?.exposure) return null;
    candidate.rankC = Math.min(candidate.rankC, quarter.exposure.rankC);
    candidate.tempC = Math.min(candidate.tempC, quarter.exposure.tempC);
    candidate.hazard ||= quarter.hazard;
    candidate.wet ||= quarter.wet;
    index += quarter.leftInHour;
  }
  return candidate;
}

/** The window that ends with each quarter hour, or null unless all of it is allowed and known. */
function candidatesOf(quarters: readonly Quarter[], count: number): (Candidate | null)[] {
  let unbroken = 0;
  return quarters.map(({ allowed }, index) => {
    unbroken = allowed ? unbroken + 1 : 0;
    return unbroken >= count ? candidateOf(quarters, index + 1 - count, index + 1) : null;
  });
}

/** Warmer than the standard's range is no better, or the best time would be a heat wave's worst. */
function mildnessC({ rankC }: Candidate): number {
  return Math.min(rankC, MAX_TEMP_C);
}

function isBetter(a: Candidate, b: Candidate): boolean {
  if (a.hazard !== b.hazard) return b.hazard;
  return mildnessC(a) === mildnessC(b) ? b.wet && !a.wet : mildnessC(a) > mildnessC(b);
}

function dayOf({ from }: Range): number {
  return Math.floor(wallMinutes(from) / DAY_MIN);
}

function isAsGood(other: Candidate | null | undefined, best: Candidate, limit: ShownLimit | null): boolean {
  if (!other || dayOf(other) !== dayOf(best) || mildnessC(other) < mildnessC(best) - AS_GOOD_C) return false;
  if ((other.hazard && !best.hazard) || (other.wet && !best.wet)) return false;
  // Even one degree can cross the limit, or into the next category.
  return (
    categoryOf(other.rankC) === categoryOf(best.rankC) &&
    (!limit || isPast(limit, other) === isPast(limit, best))
  );
}

function precipBefore(view: View, ms: number): PrecipType | null {
  const hours = [1, 2, 3].map((ago) => hourAt(view, ms - ago * HOUR_MS));
  return hours.map((hour) => hour && precipTypeOf(hour)).find(Boolean) ?? null;
}

/** Without a hazard first, then by the worst exposure, then dry, then early. None holds a missing hour. */
export function bestWindows(
  view: View,
  point: Coordinates,
  search: WindowSearch,
  limit: ShownLimit | null,
): Windows {
  const quarters = quartersOf(view, point, search);
  let left = candidatesOf(quarters, search.lengthMin / QUARTER_MIN);
  // Two hours when a day is searched, and half a day from six days on.
  const apartMs = Math.min(search.aheadHours / 12, 12) * HOUR_MS;
  const best: Window[] = [];

  while (best.length < OFFERED) {
    const pick = left.reduce((a, b) => (b && (!a || isBetter(b, a)) ? b : a), null);
    if (!pick) break;
    const outing = outingOf(view, pick.from.ms, pick.to.ms, limit);
    let first = left.indexOf(pick);
    let last = first;
    while (isAsGood(left[first - 1], pick, limit)) first--;
    while (isAsGood(left[last + 1], pick, limit)) last++;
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

  return {
    best,
    complete: quarters.every(
      ({ allowed, exposure }, index) => !allowed || (exposure && quarters[index + 1]?.exposure),
    ),
    noHours: !quarters.some(({ allowed }) => allowed),
  };
}
