import type { WindowSearch } from './choices';
import { holds } from './daily-span';
import { clockOf } from './spans';
import type { Exposure } from '../exposure/exposure';
import { precipTypeOf } from '../exposure/hazards';
import { HOUR_MS, type LocalTime, MINUTE_MS } from '../forecast/local-time';
import { followSun } from '../forecast/sun';
import { exposureAt, hourAt, type View } from '../forecast/view';
import type { Coordinates } from '../places/place';

export const QUARTER_MIN = 15;
const QUARTER_MS = QUARTER_MIN * MINUTE_MS;

/** The step that windows are made of. Every zone's offset, and so every forecast hour, is on a quarter hour. */
export interface Quarter {
  at: LocalTime;
  /** At its start, or a newer and far colder estimate of its day. */
  exposure: Exposure | null;
  hazard: boolean;
  wet: boolean;
  /** How many quarters lie between its start and the forecast's next hour. */
  leftInHour: number;
  /** All of it is. The last one never is, and only gives the end of the one before. */
  allowed: boolean;
}

/** Every quarter hour that starts in the time that is searched. */
export function quartersOf(view: View, point: Coordinates, search: WindowSearch): Quarter[] {
  const [now, ...changes] = clockOf(view);
  const isSunUp = followSun(point);
  const endMs = now.ms + search.aheadHours * HOUR_MS;
  const isAllowed = {
    any: (): boolean => true,
    span: (at: LocalTime): boolean => holds(search, at, QUARTER_MIN),
    daylight: ({ ms }: LocalTime): boolean => isSunUp(ms) && isSunUp(ms + QUARTER_MS),
  }[search.allowed];

  const quarters: Quarter[] = [];
  for (let ms = Math.ceil(now.ms / QUARTER_MS) * QUARTER_MS; ms <= endMs; ms += QUARTER_MS) {
    const at = { ms, offsetMin: now.offsetMin };
    for (const change of changes) if (change.ms <= ms) at.offsetMin = change.offsetMin;
    const allowed = ms + QUARTER_MS <= endMs && isAllowed(at);
    const hour = hourAt(view, ms);
    const exposure = exposureAt(view, ms);
    quarters.push({
      at,
      exposure: exposure && (hour?.colderEstimate ?? exposure),
      hazard: hour !== null && hour.hazards.length > 0,
      wet: hour !== null && precipTypeOf(hour) !== null,
      leftInHour: Math.ceil(((hour?.at.ms ?? ms) + HOUR_MS - ms) / QUARTER_MS),
      allowed,
    });
  }
  return quarters;
}
