import { expect, test } from 'vitest';

import { DAY_MS, formatStamp } from './local-time';
import { reachOf } from './reach';
import { makeForecast, NOW_MS } from '../../../test/forecasts';

test('forecasts reach until the last minute of the one that ends first, on its own clock', () => {
  const { until, lacking } = reachOf([makeForecast(), makeForecast({ offsetAt: () => -180 })], NOW_MS);
  expect(until && formatStamp(until)).toBe('2027-01-16T23:59:00-03:00');
  expect(lacking).toBe(0);
});

test('a forecast whose hours stop during a day reaches only as far as they do', () => {
  const { until } = reachOf([makeForecast({ readingAt: (_, index) => (index < 3 ? {} : null) })], NOW_MS);
  expect(until && formatStamp(until)).toBe('2027-01-07T20:59:00-05:00');
});

test('a missing forecast and one that has run out are counted, and promise nothing', () => {
  const old = makeForecast({ asOfMs: NOW_MS - 11 * DAY_MS });
  expect(reachOf([undefined, old], NOW_MS)).toEqual({ until: null, lacking: 2 });
});
