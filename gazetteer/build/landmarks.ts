import type { Entry } from './entry';

type Landmark = [name: string, lat: number, lon: number, regionCode: string, timezone?: string];

const ROWS: Landmark[] = [
  ['Mount Washington', 44.27, -71.303, 'US.NH', 'America/New_York'],
  ['Denali', 63.069, -151.007, 'US.AK', 'America/Anchorage'],
  ['Eureka', 79.989, -85.941, 'CA.14'],
  ['Old Crow', 67.571, -139.839, 'CA.12', 'America/Dawson'],
  ['Barentsburg', 78.064, 14.211, 'SJ.21', 'Arctic/Longyearbyen'],
  ['Ny-Ålesund', 78.925, 11.922, 'SJ.21', 'Arctic/Longyearbyen'],
  ['Summit Station', 72.58, -38.459, 'GL'],
  ['Mount Everest', 27.988, 86.925, 'NP', 'Asia/Kathmandu'],
];

/** Places known for their cold that no source lists. */
export const LANDMARKS: Entry[] = ROWS.map(([name, lat, lon, regionCode, timezone]) => ({
  name,
  aliases: [],
  translations: [],
  lat,
  lon,
  role: 'landmark',
  countryCode: regionCode.slice(0, 2),
  regionCode,
  population: 0,
  timezone,
}));
