import { expect, test } from 'vitest';

import { degreesAcross, positionOf, regionAround } from './camera';

const WINNIPEG = { lat: 49.9, lon: -97.14 };
const OSLO = { lat: 59.91, lon: 10.75 };
const PHONE = { width: 320, height: 500 };

test('the map opens on a region that holds the saved places nearby, and not one across the sea', () => {
  const near = [WINNIPEG, { lat: 50.63, lon: -96.99 }, { lat: 49.84, lon: -99.95 }];
  const camera = regionAround(WINNIPEG, [...near, OSLO]);
  expect(degreesAcross(PHONE.width, camera.zoom)).toBeLessThan(10);
  for (const place of near) expect(positionOf(place, camera, PHONE).left).toBeGreaterThan(40);
});

test.each([[[]], [[WINNIPEG, OSLO]], [[{ lat: 49.92, lon: -97.14 }]]])('nor on a street: %j', (saved) => {
  const degrees = degreesAcross(PHONE.width, regionAround(WINNIPEG, saved).zoom);
  expect(degrees).toBeGreaterThan(7);
  expect(degrees).toBeLessThan(10);
});
