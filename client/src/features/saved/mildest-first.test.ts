import { expect, test } from 'vitest';

import { mildestFirst } from './mildest-first';
import { makeForecast, NOW_MS } from '../../../../test/forecasts';

test('a place in a lull ranks by this hour’s forecast, where that is far colder', () => {
  const lull = makeForecast({
    current: { tempC: -10, windKmh: 6 },
    readingAt: () => ({ tempC: -24, windKmh: 45 }),
  });
  expect(mildestFirst([undefined, lull, makeForecast()], NOW_MS, null)).toEqual([2, 1, 0]);
});
