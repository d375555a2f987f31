import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, formatStamp, HOUR_MS, MINUTE_MS } from './local-time';
import { forecastEndMs, presentOf } from './present';
import { makeForecast, NOW_MS } from '../../../test/forecasts';

const SIX_PM_MS = NOW_MS - 4 * MINUTE_MS;

test('"now" moves: the current reading leads for 60 minutes after its time, then this hour’s forecast', () => {
  const base = makeForecast();
  const forecast = { ...base, current: { time: '2027-01-07T18:45:00-05:00', tempC: -5, windKmh: 10 } };
  const headlineAfter = (minutes: number) => presentOf(forecast, SIX_PM_MS + minutes * MINUTE_MS).headline;
  expect(headlineAfter(104)).toMatchObject({ source: 'current', hour: { tempC: -5 } });
  expect(headlineAfter(105)).toMatchObject({
    source: 'forecast',
    hour: { tempC: -20, at: { ms: SIX_PM_MS + HOUR_MS } },
  });
});

test('the headline is never over an hour old: a missing hour or a spent forecast gives no number', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 1, max: 30 }), { minLength: 8 }),
      fc.nat(300 * 60),
      (gaps, minutes) => {
        const forecast = makeForecast({ readingAt: (_, index) => (gaps.includes(index) ? null : {}) });
        const index = Math.floor(minutes / 60);
        const known = index < 222 && !gaps.includes(index);
        const { headline } = presentOf(forecast, SIX_PM_MS + minutes * MINUTE_MS);
        expect(headline?.hour.at.ms).toBe(known ? SIX_PM_MS + index * HOUR_MS : undefined);
      },
    ),
  );
});

test('an hour covers the 60 minutes from its time, which need not be a whole UTC hour', () => {
  const { headline } = presentOf(makeForecast({ offsetAt: () => 345 }), Date.parse('2027-01-08T03:14:00Z'));
  expect(headline && formatStamp(headline.hour.at)).toBe('2027-01-08T08:00:00+05:45');
});

test('age comes from when the provider answered, and over 3 hours is stale', () => {
  expect(presentOf(makeForecast(), NOW_MS + 3 * HOUR_MS)).toMatchObject({ ageMs: 3 * HOUR_MS, stale: false });
  expect(presentOf(makeForecast(), NOW_MS + 3 * HOUR_MS + 1).stale).toBe(true);
});

test('data from the future is stale and never current, beyond ordinary clock drift', () => {
  expect(presentOf(makeForecast(), NOW_MS - MINUTE_MS)).toMatchObject({ stale: false, ageMs: 0 });
  expect(presentOf(makeForecast(), NOW_MS - DAY_MS)).toMatchObject({
    stale: true,
    fromFuture: true,
    headline: { source: 'forecast' },
  });
});

test('a forecast lasts until its last local day has passed', () => {
  expect(forecastEndMs(makeForecast())).toBe(Date.parse('2027-01-17T00:00:00-05:00'));
});
