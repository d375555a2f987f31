import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MILDEST_HOUR } from './choices';
import { planOf } from './plan';
import { AUTUMN, SPRING } from '../../../test/clock-changes';
import { makeForecast, NOW_MS, WINNIPEG } from '../../../test/forecasts';
import { randomWeather } from '../../../test/random-forecasts';
import { DAY_MS, formatStamp, HOUR_MS } from '../forecast/local-time';
import type { Forecast } from '../forecast/schema';
import { viewOf } from '../forecast/view';

const choices = {
  limit: { measure: 'windChill', valueC: -60, unit: 'C' } as const,
  windowSearch: MILDEST_HOUR,
};
const plan = (forecast: Forecast, nowMs = Date.parse(forecast.asOf)) =>
  planOf(viewOf(forecast, nowMs), WINNIPEG, choices);

test('the days on which the clocks change have 23 and 25 hours', () => {
  const lengths = (forecast: Forecast) => plan(forecast).days.map(({ slots }) => slots.length);
  expect(lengths(makeForecast(SPRING))).toEqual([12, 23, ...Array(8).fill(24)]);
  expect(lengths(makeForecast(AUTUMN))).toEqual([12, 25, ...Array(8).fill(24)]);
});

test('the days hold every real hour from the one under way, each once', () => {
  fc.assert(
    fc.property(randomWeather, ({ forecast, nowMs }) => {
      const hoursAhead = plan(forecast, nowMs).days.flatMap(({ slots }) =>
        slots.map(({ at }) => Math.ceil((at.ms - nowMs) / HOUR_MS) + 0),
      );
      expect(hoursAhead).toEqual(hoursAhead.map((_, index) => index));
      expect(hoursAhead.length).toBeGreaterThan(9 * 24 - 2);
    }),
    { numRuns: 60 },
  );
});

test('days beyond an old forecast are unknown, never clear', () => {
  const verdicts = plan(makeForecast(), NOW_MS + 3 * DAY_MS).days.map(({ verdict }) => verdict);
  expect(verdicts).toEqual([...Array(7).fill('notPast'), ...Array(3).fill('unknown')]);
});

test('hours that start at a quarter to are planned by the minutes that they cover', () => {
  const whole = makeForecast({ offsetAt: () => 0 });
  const inNepal = (time: string) => formatStamp({ ms: Date.parse(time), offsetMin: 345 });
  const hourly = whole.hourly
    .map((hour) => ({ ...hour, time: inNepal(hour.time) }))
    .filter(({ time }) => time < '2027-01-17');
  const last = { time: '2027-01-16T23:45:00+05:45', tempC: -60, windKmh: 30 };
  const { windows, limitOutlook } = plan(
    { ...whole, asOf: inNepal(whole.asOf), hourly: hourly.with(-1, last) },
    NOW_MS + HOUR_MS / 2,
  );
  const times = [windows.best[0]?.from, limitOutlook?.next?.from];
  expect(times.map((at) => at && formatStamp(at).slice(8, 16))).toEqual(['08T06:00', '16T23:45']);
});

test('the hour under way is never milder than the headline, in the grid or as a window', () => {
  const forecast = makeForecast({
    readingAt: (_, index) => index === 0 && { tempC: -5 },
    current: { tempC: -24 },
  });
  const plan = planOf(viewOf(forecast, NOW_MS), WINNIPEG, {
    limit: null,
    windowSearch: MILDEST_HOUR,
  });
  expect(plan.days[0].slots[0].hour?.tempC).toBe(-24);
  expect(plan.windows.best[0].worst.tempC).toBe(-20);
});
