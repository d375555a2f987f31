import { round } from '@windchill/core/exposure/units';
import { HOUR_MS } from '@windchill/core/forecast/local-time';

import { drift, sampleClimate } from '../../dev/sample-climate';

const climateAt = sampleClimate({ lat: 49.9, lon: -97.14 });

/** Rows for `openMeteoBody` that compress badly: it snows half of the time, and every figure keeps changing. */
export function stormyWeather(ms: number) {
  const moisture = drift(ms / HOUR_MS, 9);
  const precipMm = Math.max(0, round(moisture * 3, 1));
  return {
    ...climateAt(ms),
    code: [0, 1, 2, 3, 71, 73, 75, 85][Math.floor((moisture + 1) * 4)],
    precipMm,
    snowCm: round(precipMm * 0.7, 2),
    precipChance: round(50 + 50 * moisture),
  };
}
