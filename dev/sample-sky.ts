import { round } from '@windchill/core/exposure/units';
import type { Sky } from '@windchill/core/forecast/schema';
import type { Coordinates } from '@windchill/core/places/place';
import type { Sample } from '@windchill/server/weather/series';

import { drift, systemHours } from './sample-climate';

/** Under two days, so that whoever opens a place sees snow or rain coming. */
const WET_EVERY_HOURS = 41;
const SNOW_CM_PER_MM = 0.7;

function wetSky(tempC: number, precipMm: number): Sky {
  if (tempC <= -1.5) return 'snow';
  if (tempC <= 0) return 'freezingRain';
  if (tempC <= 2) return 'sleet';
  return tempC > 22 && precipMm > 3 ? 'thunder' : 'rain';
}

function drySky(moisture: number, windKmh: number): Sky {
  if (moisture > 0.2) return windKmh < 4 ? 'fog' : 'cloudy';
  return moisture > -0.45 ? 'partlyCloudy' : 'clear';
}

/** Adds the sky and precipitation of the hour that starts at the sample. They suit its temperature. */
export function withSampleSky(point: Coordinates, sample: Sample): Sample {
  const { ms, tempC, windKmh } = sample;
  const hours = systemHours(point, ms);
  const moisture = Math.cos((2 * Math.PI * hours) / WET_EVERY_HOURS) + 0.12 * drift(hours, 29);
  const precipChance = 5 * round(Math.min(19, Math.max(0, (moisture - 0.45) * 32)));
  if (moisture < 0.8) {
    return { ...sample, sky: drySky(moisture, windKmh), precipMm: 0, snowCm: 0, precipChance };
  }
  // Warm air holds more water.
  const precipMm = round(0.1 + (moisture - 0.8) * 7 * Math.exp(tempC / 30), 1);
  const sky = wetSky(tempC, precipMm);
  const snowCm = sky === 'snow' ? round(precipMm * SNOW_CM_PER_MM, 2) : 0;
  return { ...sample, sky, precipMm, snowCm, precipChance };
}
