import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, formatStamp, HOUR_MS, MINUTE_MS } from './local-time';
import { hourAt, interpolatedAt, viewOf } from './view';
import { makeForecast, NOW_MS } from '../../../test/forecasts';
import { windChillC } from '../exposure/wind-chill';

const SIX_PM_MS = NOW_MS - 4 * MINUTE_MS;

test('"now" moves: the current reading leads for 60 minutes after its time, then this hour’s forecast', () => {
  const base = makeForecast();
  const forecast = { ...base, current: { time: '2027-01-07T18:45:00-05:00', tempC: -5, windKmh: 10 } };
  const headlineAfter = (minutes: number) => viewOf(forecast, SIX_PM_MS + minutes * MINUTE_MS).headline;
  expect(headlineAfter(104)).toMatchObject({ kind: 'current', hour: { tempC: -5 } });
  expect(headlineAfter(105)).toMatchObject({
    kind: 'forecast',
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
        const { headline } = viewOf(forecast, SIX_PM_MS + minutes * MINUTE_MS);
        expect(headline?.hour.at.ms).toBe(known ? SIX_PM_MS + index * HOUR_MS : undefined);
      },
    ),
  );
});

test('an hour covers the 60 minutes from its time, which need not be a whole UTC hour', () => {
  const { headline } = viewOf(makeForecast({ offsetAt: () => 345 }), Date.parse('2027-01-08T03:14:00Z'));
  expect(headline && formatStamp(headline.hour.at)).toBe('2027-01-08T08:00:00+05:45');
});

test('age comes from when the provider answered, and over 3 hours is stale', () => {
  expect(viewOf(makeForecast(), NOW_MS + 3 * HOUR_MS)).toMatchObject({ ageMs: 3 * HOUR_MS, stale: false });
  expect(viewOf(makeForecast(), NOW_MS + 3 * HOUR_MS + 1).stale).toBe(true);
});

test('data from the future is stale and never current, beyond ordinary clock drift', () => {
  expect(viewOf(makeForecast(), NOW_MS - MINUTE_MS)).toMatchObject({ stale: false, ageMs: 0 });
  expect(viewOf(makeForecast(), NOW_MS - DAY_MS)).toMatchObject({
    stale: true,
    fromFuture: true,
    headline: { kind: 'forecast' },
  });
});

test('a forecast lasts until its last local day has passed', () => {
  expect(viewOf(makeForecast(), NOW_MS).end.ms).toBe(Date.parse('2027-01-17T00:00:00-05:00'));
});

test('the hour under way takes the worse exposure and the lower air, each separately', () => {
  const view = viewOf(makeForecast({ current: { tempC: -20.5, windKmh: 6 } }), NOW_MS);
  expect(view.timeline[0].hour).toMatchObject({ valueC: windChillC(-20, 30), windKmh: 30, tempC: -20.5 });
  expect(view.headline?.hour.valueC).toBe(windChillC(-20.5, 6));
});

test('"Coldest", Today and the chart are never milder than the current reading', () => {
  const readingAt = () => ({ tempC: -17, windKmh: 15 });
  const view = viewOf(makeForecast({ readingAt, current: { tempC: -20, windKmh: 30 } }), NOW_MS);
  const shown = [view.coldest?.windChill, view.days[0].coldest.windChill, view.next24[0].hour];
  expect(shown.map((each) => each?.valueC)).toEqual(Array(3).fill(windChillC(-20, 30)));
});

test('a forecast whose hours are over has a gap, and runs out only with its last day', () => {
  const base = makeForecast();
  const forecast = { ...base, hourly: base.hourly.slice(0, 55) };
  const after = (days: number) => viewOf(forecast, NOW_MS + days * DAY_MS);
  expect([0, 4, 10].map((days) => [after(days).status, after(days).days.length])).toEqual([
    ['reading', 10],
    ['gap', 6],
    ['runOut', 0],
  ]);
});

test('an instant between two hours is interpolated, but never across a missing one', () => {
  const readings = [{}, { tempC: -10, windKmh: 10 }, { tempC: -30, windKmh: 50 }, null];
  const view = viewOf(makeForecast({ readingAt: (_, index) => readings[index] }), NOW_MS);
  const after = (hours: number) => interpolatedAt(view, SIX_PM_MS + hours * HOUR_MS);
  expect(after(1.75)).toMatchObject({ tempC: -25, windKmh: 40, valueC: windChillC(-25, 40) });
  expect([after(2)?.tempC, after(2.25), after(3.5)]).toEqual([-30, null, null]);
  expect([-1, 2.25, 3].map((hours) => hourAt(view, SIX_PM_MS + hours * HOUR_MS)?.tempC)).toEqual([
    undefined,
    -30,
    undefined,
  ]);
});

test('the hours and days keep their identity while only the minutes pass', () => {
  const forecast = makeForecast();
  const { days } = viewOf(forecast, NOW_MS);
  expect(viewOf(forecast, NOW_MS + MINUTE_MS).days).toBe(days);
  expect(viewOf(forecast, NOW_MS + HOUR_MS).days).not.toBe(days);
});
