import { expect, test } from 'vitest';

import { isNearUsShore } from './us-shore';

test.each([
  ['Chicago', 41.91, -87.62, true],
  ['Duluth', 46.78, -92.1, true],
  ['Buffalo', 42.89, -78.88, true],
  ['Marquette', 46.54, -87.4, true],
  ['Biloxi', 30.4, -88.89, true],
  ['Boston', 42.36, -71.05, true],
  ['Seattle', 47.61, -122.34, true],
  ['Metlakatla', 55.13, -131.57, true],
  ['Nome', 64.5, -165.41, true],
  ['Minneapolis', 44.98, -93.27, false],
  ['Fairbanks', 64.84, -147.72, false],
])('%s at %d, %d is near a shore: %s', (_, lat, lon, expected) => {
  expect(isNearUsShore({ lat, lon })).toBe(expected);
});
