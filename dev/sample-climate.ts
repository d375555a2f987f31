import { round } from '@windchill/core/exposure/units';
import { DAY_MS, HOUR_MS } from '@windchill/core/forecast/local-time';
import { type Coordinates, distanceKm } from '@windchill/core/places/place';
import type { Sample } from '@windchill/server/weather/series';

/** Winter's air masses: how much each adds, at its centre, to the temperature and wind of its latitude. */
const AIR_MASSES = [
  { name: 'Siberian high', lat: 63, lon: 125, radiusKm: 2300, tempC: -25, windKmh: -13.8 },
  { name: 'Canadian Arctic air', lat: 54, lon: -96, radiusKm: 1700, tempC: -20, windKmh: 5 },
  { name: 'Greenland ice sheet', lat: 73, lon: -40, radiusKm: 700, tempC: -18, windKmh: 8 },
  { name: 'Tibetan plateau', lat: 33, lon: 88, radiusKm: 650, tempC: -22, windKmh: 6 },
  { name: 'Antarctic plateau', lat: -83, lon: 70, radiusKm: 1800, tempC: -28, windKmh: 3 },
  { name: 'North Atlantic drift', lat: 60, lon: -8, radiusKm: 1900, tempC: 16, windKmh: 9 },
  { name: 'North Pacific current', lat: 51, lon: -142, radiusKm: 1700, tempC: 15, windKmh: 8 },
];

/** A repeatable number from −1 to 1 for each whole step. */
function scatter(step: number): number {
  const mixed = Math.imul(step ^ (step >>> 15), 0x2c1b3c6d);
  return Math.imul(mixed ^ (mixed >>> 13), 0x297a2d39) / 2 ** 31;
}

/** Smooth noise from −1 to 1 that turns about once a period. */
export function drift(hours: number, periodHours: number): number {
  const position = hours / periodHours + periodHours * 1000;
  const step = Math.floor(position);
  const blend = (1 - Math.cos((position - step) * Math.PI)) / 2;
  return scatter(step) * (1 - blend) + scatter(step + 1) * blend;
}

/** Systems travel east, so that neighbouring places get the same front a little apart. */
export function systemHours({ lat, lon }: Coordinates, ms: number): number {
  return ms / HOUR_MS - lon * 2 + lat;
}

/** Made-up weather at a point, as a pure function of time. It is always winter, in both hemispheres. */
export function sampleClimate(point: Coordinates): (ms: number) => Sample {
  const latitudeDeg = Math.abs(point.lat);
  // Oceans keep the southern middle latitudes mild.
  const polar = Math.sin((latitudeDeg * Math.PI) / 180) ** (point.lat < 0 ? 3.4 : 2.3);
  const changeable = Math.min(1, 0.15 + (latitudeDeg / 50) ** 2);
  let meanTempC = 28 - 55 * polar;
  let meanWindKmh = 12 + 6 * changeable;
  for (const mass of AIR_MASSES) {
    const weight = Math.exp(-((distanceKm(point, mass) / mass.radiusKm) ** 2));
    meanTempC += mass.tempC * weight;
    meanWindKmh += mass.windKmh * weight;
  }

  return (ms) => {
    const hours = systemHours(point, ms);
    const solarDays = ms / DAY_MS + point.lon / 360;
    const afternoon = Math.cos(2 * Math.PI * (solarDays - 15 / 24));
    const airMass = drift(hours, 53);
    const front = Math.abs(drift(hours + 6, 53) - drift(hours - 6, 53));
    const lull = Math.min(1, Math.max(0.08, (drift(hours, 19) + 0.93) * 4));
    const breeze = 1 + 0.35 * drift(hours, 11) + 0.12 * drift(hours, 2) + 0.15 * afternoon + front;
    const windKmh = meanWindKmh * breeze * lull;
    return {
      ms,
      tempC: round(meanTempC + 3 * afternoon + changeable * (6 * airMass + 1.2 * drift(hours, 7)), 1),
      windKmh: round(windKmh, 1),
      gustKmh: round(windKmh * (1.5 + 0.2 * drift(hours, 3)) + 2, 1),
      // Cold air comes from the pole.
      windDirDeg: round(270 - Math.sign(point.lat) * (75 * airMass - 30) + 25 * drift(hours, 13)) % 360,
    };
  };
}
