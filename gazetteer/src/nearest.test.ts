import { type Coordinates, distanceKm, IN_TOWN_KM, NEAR_TOWN_KM } from '@windchill/core/places/place';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createGazetteer } from './gazetteer';
import { UNITS_PER_DEGREE } from './grid';
import { gazetteer, query } from '../test/open-gazetteer';

const places = (await query('SELECT lat, lon FROM places WHERE kind = 0', [])).map(([lat, lon]) => ({
  lat: Number(lat) / UNITS_PER_DEGREE,
  lon: Number(lon) / UNITS_PER_DEGREE,
}));

const townsOnly = createGazetteer(async (sql, params) =>
  sql.includes('FROM lakes') ? [] : query(sql.replace(' OR reaches <= 1', ''), params),
);

function scanForNearestKm(point: Coordinates): number {
  return places
    .filter(({ lat }) => Math.abs(lat - point.lat) < 0.5)
    .reduce((least, place) => Math.min(least, distanceKm(point, place)), Infinity);
}

test.each([
  { where: 'anywhere', around: places, lonSpreadDeg: 1 },
  { where: 'near the poles', around: places.filter(({ lat }) => Math.abs(lat) > 75), lonSpreadDeg: 3 },
  { where: 'on every side of the South Pole', around: [{ lat: -89.7, lon: 0 }], lonSpreadDeg: 180 },
  {
    where: 'across the antimeridian',
    around: places.filter(({ lon }) => Math.abs(lon) > 179),
    lonSpreadDeg: 1,
  },
])(
  'the nearest town within 50 km is the one that a scan of every place finds, $where',
  async ({ around, lonSpreadDeg }) => {
    const share = fc.noBias(fc.integer({ min: -1000, max: 1000 })).map((thousandths) => thousandths / 1000);
    const origin = fc.noBias(fc.nat(around.length - 1)).map((index) => around[index] as Coordinates);
    await fc.assert(
      fc.asyncProperty(origin, share, share, async ({ lat, lon }, north, east) => {
        const point = { lat: Math.max(-90, lat + north * 0.4), lon: lon + east * lonSpreadDeg };
        const km = scanForNearestKm(point);
        const town = await townsOnly.nearest(point, 'en');
        expect(town?.distanceKm).toEqual(km <= NEAR_TOWN_KM ? expect.closeTo(km, 6) : undefined);
      }),
    );
  },
);

test('a point in an outer neighbourhood is in its city, however far the centre is', async () => {
  const point = { lat: 43.78, lon: -79.42 };
  const town = await gazetteer.nearest(point, 'en');
  expect(town?.name).toBe('Toronto');
  expect(town?.distanceKm).toBeLessThan(IN_TOWN_KM);
  expect(town && distanceKm(town, point)).toBeGreaterThan(IN_TOWN_KM);
});

test.each([
  ['Mount Washington', 'summit', 44.272, -71.3],
  ['Ober Gabelhorn', 'summit', 46.039, 7.668],
  ['Anjavasshytta', 'hut', 68.684, 19.77],
  ['Lake Louise', 'lake', 51.411, -116.232],
  ['Mille Lacs Lake', 'lake', 46.28, -93.6],
  ['Lake Ontario', 'lake', 43.65, -77.9],
])('a point on %s takes the name of that %s', async (name, kind, lat, lon) => {
  const place = await gazetteer.nearest({ lat, lon }, 'en');
  expect(place).toMatchObject({ name, kind });
  expect(place?.distanceKm).toBeLessThan(IN_TOWN_KM);
});

test('a glacier above a village is near the village, not in it', async () => {
  const town = await gazetteer.nearest({ lat: 45.968, lon: 7.79 }, 'fr');
  expect(town).toMatchObject({ name: 'Zermatt', country: 'Suisse' });
  expect(town?.distanceKm).toBeGreaterThan(IN_TOWN_KM);
});

test.each([
  { lat: NaN, lon: 0 },
  { lat: 0, lon: Infinity },
  { lat: -90.1, lon: 0 },
])('$lat, $lon is not on Earth and has no town', async (point) => {
  expect(await gazetteer.nearest(point, 'en')).toBeNull();
});
