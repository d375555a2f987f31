import { distanceKm } from '@windchill/core/places/place';
import { expect, test } from 'vitest';

import { createSampleStations } from './sample-stations';
import { sampleForecast } from './sample-weather';

const NOW_MS = Date.parse('2027-01-14T12:20Z');

test.each([
  { lat: 49.9, lon: -97.14 },
  { lat: 51.18, lon: -115.57 },
  { lat: -90, lon: 180 },
])('the stations around %j say that they are samples, and agree with the sample weather', async (point) => {
  const network = createSampleStations(() => NOW_MS);
  const { value: reports } = await network.reportsAround(point);
  const { current, elevationM } = sampleForecast(point, NOW_MS);
  expect([reports.length, network.attribution.text]).toEqual([3, expect.stringMatching(/^Sample/)]);
  for (const report of reports) {
    expect(report.name).toMatch(/^Sample/);
    expect(distanceKm(point, report)).toBeLessThan(50);
    expect(Math.abs(report.elevationM - elevationM)).toBeLessThan(300);
    expect(Math.abs(report.tempC - current.tempC)).toBeLessThan(3);
  }
});
