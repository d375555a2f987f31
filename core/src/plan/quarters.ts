import type { WindowSearch } from './choices';
import { holds } from './daily-span';
import { clockOf } from './spans';
import { precipTypeOf } from '../exposure/hazards';
import { HOUR_MS, type LocalTime, MINUTE_MS } from '../forecast/local-time';
import { isSunUp } from '../forecast/sun';
import { hourAt, interpolatedAt, type View } from '../forecast/view';
import type { Coordinates } from '../places/place';

export const QUARTER_MIN = 15;
const QUARTER_MS = QUARTER_MIN * MINUTE_MS;

/** The step that windows are made of. Every zone's offset, and so every forecast hour, is on a quarter hour. */
export interface Quarter {
  from: LocalTime;
  to: LocalTime;
  allowed: boolean;
  /** The exposure at its two ends. Null where one is unknown. */
  ends: { fromC: number; toC: number } | null;
  /** It starts at one of the forecast's instants. */
  onTheHour: boolean;
  hazard: boolean;
  wet: boolean;
}

/** Every whole quarter hour still to come in the time that is searched. */
export function quartersOf(view: View, point: Coordinates, search: WindowSearch): Quarter[] {
  const clock = clockOf(view);
  const edgeAt = (ms: number): { at: LocalTime; rankC: number | undefined; lit: boolean } => ({
    at: { ms, offsetMin: (clock.findLast((change) => change.ms <= ms) ?? view.now).offsetMin },
    rankC: interpolatedAt(view, ms)?.rankC,
    lit: search.allowed !== 'daylight' || isSunUp(point, ms),
  });

  const quarters: Quarter[] = [];
  let start = edgeAt(Math.ceil(view.now.ms / QUARTER_MS) * QUARTER_MS);
  while (start.at.ms + QUARTER_MS <= view.now.ms + search.aheadHours * HOUR_MS) {
    const end = edgeAt(start.at.ms + QUARTER_MS);
    const hour = hourAt(view, start.at.ms);
    quarters.push({
      from: start.at,
      to: end.at,
      allowed: search.allowed === 'span' ? holds(search, start.at, QUARTER_MIN) : start.lit && end.lit,
      ends:
        start.rankC === undefined || end.rankC === undefined ? null : { fromC: start.rankC, toC: end.rankC },
      onTheHour: hour?.at.ms === start.at.ms,
      hazard: hour !== null && hour.hazards.length > 0,
      wet: hour !== null && precipTypeOf(hour) !== null,
    });
    start = end;
  }
  return quarters;
}
