import { round } from '@windchill/core/exposure/units';
import { type Coordinates, distanceKm } from '@windchill/core/places/place';

const LOWLAND_M = 230;

const HIGHLANDS = [
  { name: 'Canadian Rockies', lat: 51.3, lon: -117, radiusKm: 380, riseM: 1400 },
  { name: 'Colorado Rockies', lat: 40, lon: -108, radiusKm: 520, riseM: 2100 },
  { name: 'Alps', lat: 46.4, lon: 8.6, radiusKm: 150, riseM: 1500 },
  { name: 'Altiplano', lat: -19, lon: -67.5, radiusKm: 500, riseM: 3600 },
  { name: 'Tibetan plateau', lat: 33, lon: 88, radiusKm: 650, riseM: 4600 },
  { name: 'Greenland ice sheet', lat: 73, lon: -40, radiusKm: 500, riseM: 2900 },
  { name: 'Antarctic plateau', lat: -83, lon: 70, radiusKm: 1500, riseM: 3500 },
];

/** Made-up ground: the height at which `sampleClimate` holds. */
export function sampleElevationM(point: Coordinates): number {
  const rises = HIGHLANDS.map(
    (land) => land.riseM * Math.exp(-((distanceKm(point, land) / land.radiusKm) ** 2)),
  );
  return round(rises.reduce((sum, riseM) => sum + riseM, LOWLAND_M));
}
