import { getPosition, getTimes } from 'suncalc';

import { placeTime } from './hours';
import { DAY_MS, type LocalTime, MINUTE_MS } from './local-time';
import type { Forecast } from './schema';
import type { Coordinates } from '../places/place';

/** Sunrise's true altitude of −0.833°, with the refraction that suncalc adds to a position. */
const SUNRISE_ALTITUDE_DEG = -0.349;
/** The Earth's turn, with a margin. */
const FASTEST_DEG_PER_DAY = 380;

export type SunDay =
  | { kind: 'polarNight' | 'midnightSun' }
  /** Next to those seasons a date can lack one of the two, or have its sunset first. */
  | { kind: 'crossing'; events: { kind: 'sunrise' | 'sunset'; at: LocalTime }[] };

function heightDeg({ lat, lon }: Coordinates, ms: number): number {
  return getPosition(new Date(ms), lat, lon).altitude - SUNRISE_ALTITUDE_DEG;
}

export function isSunUp(point: Coordinates, ms: number): boolean {
  return heightDeg(point, ms) > 0;
}

/** `isSunUp` for many instants in order. It looks again only once the sun could have reached the horizon. */
export function followSun(point: Coordinates): (ms: number) => boolean {
  let height = 0;
  let sureUntilMs = -Infinity;
  return (ms) => {
    if (ms >= sureUntilMs) {
      height = heightDeg(point, ms);
      sureUntilMs = ms + (Math.abs(height) / FASTEST_DEG_PER_DAY) * DAY_MS;
    }
    return height > 0;
  };
}

/** Whether an hour's sky is drawn with the moon: the sun is down at its middle. */
export function isNightHour(point: Coordinates, { at }: { at: LocalTime }): boolean {
  return !isSunUp(point, at.ms + 30 * MINUTE_MS);
}

export function sunOn(date: string, { lat, lon }: Coordinates, forecast: Forecast): SunDay {
  const wallNoonMs = Date.parse(date) + DAY_MS / 2;
  const noon = placeTime(forecast, wallNoonMs - placeTime(forecast, wallNoonMs).offsetMin * MINUTE_MS);
  const times = getTimes(new Date(noon.ms), lat, lon, 0, noon.offsetMin);
  if (times.alwaysUp) return { kind: 'midnightSun' };
  if (times.alwaysDown) return { kind: 'polarNight' };
  const events = (['sunrise', 'sunset'] as const).flatMap((kind) => {
    const time = times[kind];
    return time ? { kind, at: placeTime(forecast, Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS) } : [];
  });
  return { kind: 'crossing', events: events.sort((a, b) => a.at.ms - b.at.ms) };
}
