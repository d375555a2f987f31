import { expect, test } from 'vitest';

import { hazardsOf } from './hazards';

test.each([
  [{ sky: 'rain', precipMm: 0.2, tempC: 10 }, ['wetCold']],
  [{ sky: 'sleet', precipMm: 1 }, ['wetCold']],
  [{ sky: 'thunder', precipMm: 4 }, ['wetCold']],
  [{ sky: 'rain', precipMm: 0.1 }, []],
  [{ sky: 'rain', precipMm: 5, tempC: 10.1 }, []],
  [{ sky: 'freezingRain', tempC: -1 }, ['freezingRain']],
  [{ sky: 'rain', precipMm: 1, tempC: -1 }, ['wetCold']],
  [{ sky: 'snow', windKmh: 40 }, ['blowingSnow']],
  [{ sky: 'cloudy', snowCm: 0.3, windKmh: 60 }, ['blowingSnow']],
  [{ sky: 'snow', precipMm: 3, windKmh: 39.9, gustKmh: 80 }, []],
  [{ tempC: -20, windKmh: 70 }, []],
] as const)('%o is %o', (conditions, hazards) => {
  expect(hazardsOf({ tempC: 2, windKmh: 20, ...conditions })).toEqual(hazards);
});
