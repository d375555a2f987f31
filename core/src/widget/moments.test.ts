import fc from 'fast-check';
import { expect, test } from 'vitest';

import { widgetMoments } from './moments';
import { makeForecast, NOW_MS } from '../../../test/forecasts';
import { HOUR_MS, MINUTE_MS } from '../forecast/local-time';
import { type View, viewOf } from '../forecast/view';

const HOUR_START_MS = NOW_MS - 4 * MINUTE_MS;
const verdict = ({ headline, stale, fromFuture }: View) => ({ headline, stale, fromFuture });

test('a widget has a moment for now and for each of the next 48 hours', () => {
  const { moments, endMs } = widgetMoments(makeForecast(), NOW_MS);
  const hours = Array.from({ length: 48 }, (_, index) => HOUR_START_MS + (index + 1) * HOUR_MS);
  const turnsStaleMs = NOW_MS + 3 * HOUR_MS + 1;
  expect(moments.map(({ now }) => now.ms)).toEqual([NOW_MS, turnsStaleMs, ...hours].sort((a, b) => a - b));
  expect(endMs).toBe(HOUR_START_MS + 49 * HOUR_MS);
});

test('a current reading from 17:45 gives way to the forecast at 18:45, not at 19:00', () => {
  const forecast = makeForecast({ current: { time: '2027-01-07T17:45:00-05:00' } });
  expect(widgetMoments(forecast, NOW_MS).moments.slice(0, 2)).toMatchObject([
    { headline: { kind: 'current' } },
    { headline: { kind: 'forecast' }, now: { ms: Date.parse('2027-01-07T18:45:00-05:00') } },
  ]);
});

test('a short forecast ends with its last hour, and one that has run out has no moment', () => {
  const forecast = makeForecast({ readingAt: (_, index) => (index < 5 ? {} : null) });
  const endMs = HOUR_START_MS + 5 * HOUR_MS;
  expect(widgetMoments(forecast, NOW_MS).endMs).toBe(endMs);
  expect(widgetMoments(forecast, endMs + 1)).toEqual({ moments: [], endMs: endMs + 1 });
});

test('at any instant a widget says what the app would, through gaps, odd zones and a wrong clock', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(-300, -210, 345),
      fc.array(fc.nat(60), { maxLength: 30 }),
      fc.integer({ min: -3 * HOUR_MS, max: 6 * HOUR_MS }),
      (offsetMin, gaps, laterMs) => {
        const forecast = makeForecast({
          offsetAt: () => offsetMin,
          readingAt: (_, index) => (gaps.includes(index) || index > 61 ? null : { tempC: -index / 4 }),
          current: { time: '2027-01-07T17:50:00-05:00' },
        });
        const { moments, endMs } = widgetMoments(forecast, NOW_MS + laterMs);
        moments.forEach((moment, index) => {
          const lastMs = (moments[index + 1]?.now.ms ?? endMs) - 1;
          expect(lastMs).toBeGreaterThanOrEqual(moment.now.ms);
          expect(verdict(viewOf(forecast, lastMs))).toEqual(verdict(moment));
        });
        expect(moments[0]?.now.ms).toBe(NOW_MS + laterMs);
      },
    ),
  );
});
