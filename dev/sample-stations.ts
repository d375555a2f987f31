import { round, toKmh, fromKmh } from '@windchill/core/exposure/units';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { type Coordinates, wrapLongitude } from '@windchill/core/places/place';
import type { Clock } from '@windchill/server/clock';
import type { StationNetwork, StationReport } from '@windchill/server/observations/network';

import { sampleClimate } from './sample-climate';
import { sampleElevationM } from './sample-terrain';

const REPORTS_EVERY_MS = 30 * MINUTE_MS;

/** Open ground is colder and windier than a town. */
const SITES = [
  { name: 'Sample Arpt', equatorwardDeg: 0.01, eastDeg: -0.09, warmerC: -1, windFactor: 1.15 },
  { name: 'Sample Park', equatorwardDeg: 0.11, eastDeg: 0.05, warmerC: 1, windFactor: 0.7 },
  { name: 'Sample Farm', equatorwardDeg: 0.26, eastDeg: 0.2, warmerC: -0.5, windFactor: 1.05 },
];

function sampleReports(point: Coordinates, ms: number): StationReport[] {
  return SITES.map(({ name, equatorwardDeg, eastDeg, warmerC, windFactor }, index) => {
    const site = {
      lat: point.lat + (point.lat > 0 ? -equatorwardDeg : equatorwardDeg),
      lon: wrapLongitude(point.lon + eastDeg),
    };
    const { tempC, windKmh, windDirDeg } = sampleClimate(point)(ms);
    return {
      ...site,
      id: `SAMPLE${index + 1}`,
      name,
      ms,
      elevationM: sampleElevationM(site),
      // Airports report whole degrees and whole knots.
      tempC: round(tempC + warmerC),
      windKmh: round(toKmh(round(fromKmh(windKmh * windFactor, 'kn')), 'kn'), 1),
      windDirDeg,
    };
  });
}

/** Three stations around any point, which measure the sample weather. */
export function createSampleStations(now: Clock): StationNetwork {
  return {
    attribution: { text: 'Sample stations, not measurements', url: 'https://example.org/' },
    upstreams: [],
    async reportsAround(point) {
      const reportMs = Math.floor(now() / REPORTS_EVERY_MS) * REPORTS_EVERY_MS;
      return { value: sampleReports(point, reportMs), freshUntilMs: reportMs + REPORTS_EVERY_MS };
    },
  };
}
