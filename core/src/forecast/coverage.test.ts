import { expect, test } from 'vitest';

import { coverageOf } from './coverage';
import { DAY_MS, formatStamp } from './local-time';
import type { Forecast } from './schema';
import { viewOf } from './view';
import { makeForecast, NOW_MS } from '../../../test/forecasts';

const coverage = (forecasts: (Forecast | undefined)[], nowMs: number) =>
  coverageOf(forecasts.map((forecast) => forecast && viewOf(forecast, nowMs)));

test('forecasts reach until the last minute of the one that ends first, on its own clock', () => {
  const { until, lacking } = coverage([makeForecast(), makeForecast({ offsetAt: () => -180 })], NOW_MS);
  expect(until && formatStamp(until)).toBe('2027-01-16T23:59:00-03:00');
  expect(lacking).toBe(0);
});

test('a forecast whose hours stop during a day reaches only as far as they do', () => {
  const { until } = coverage([makeForecast({ readingAt: (_, index) => (index < 3 ? {} : null) })], NOW_MS);
  expect(until && formatStamp(until)).toBe('2027-01-07T20:59:00-05:00');
});

test('a missing forecast and one that has run out are counted, and promise nothing', () => {
  const old = makeForecast({ asOfMs: NOW_MS - 11 * DAY_MS });
  expect(coverage([undefined, old], NOW_MS)).toEqual({ until: null, estimated: 0, lacking: 2 });
});

test('a place whose hours are over still has a forecast for as long as Place lists its days', () => {
  const base = makeForecast();
  const twoDays = { ...base, hourly: base.hourly.slice(0, 55) };
  expect(coverage([twoDays], NOW_MS + 4 * DAY_MS)).toEqual({ until: null, estimated: 1, lacking: 0 });
});
