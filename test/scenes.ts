import { viewOf } from '@windchill/core/forecast/view';

import { makeForecast, NOW_MS, type Scene } from './forecasts';

type Weather = ReturnType<NonNullable<Scene['readingAt']>>;

export const CLEAR = { sky: 'clear', precipMm: 0, snowCm: 0, precipChance: 0 } as const;
export const SNOW = { sky: 'snow', precipMm: 1, snowCm: 1, precipChance: 80 } as const;
export const RAIN = { sky: 'rain', precipMm: 2, snowCm: 0, precipChance: 90, tempC: 4, windKmh: 24 } as const;

/** These hours from 18:00, and then that weather for good. */
export function startingWith(hours: Weather[], rest: Weather = CLEAR): Scene {
  return { readingAt: (_, index) => (index < hours.length ? hours[index] : rest) };
}

export const viewOfScene = (scene: Scene) => viewOf(makeForecast(scene), NOW_MS);
