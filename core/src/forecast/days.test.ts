import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, formatStamp, HOUR_MS } from './local-time';
import type { DayPoint } from './schema';
import { viewOf } from './view';
import { makeForecast, NOW_MS, type Scene } from '../../../test/forecasts';
import { windChillC } from '../exposure/wind-chill';

const outlook = (scene: Scene, nowMs = scene.asOfMs ?? NOW_MS) => viewOf(makeForecast(scene), nowMs);
const changingAt = (instant: string, before: number, after: number) => (ms: number) =>
  ms < Date.parse(instant) ? before : after;

/** Friday, which has all its hours, Saturday, where the hours stop at noon, and Sunday, which they do not reach. */
function weekend(summary: Partial<DayPoint>) {
  const base = makeForecast();
  const hourly = base.hourly.filter(({ time }) => time < '2027-01-09T12');
  return viewOf(
    { ...base, hourly, daily: base.daily.map((day) => ({ ...day, ...summary })) },
    NOW_MS,
  ).days.slice(1, 4);
}

test('the coldest period is the lowest wind chill of the next 24 hours, the earliest on a tie', () => {
  const reading = fc.record({ tempC: fc.constantFrom(-30, -10, 15), windKmh: fc.constantFrom(0, 3, 10, 40) });
  fc.assert(
    fc.property(fc.array(reading, { minLength: 40, maxLength: 40 }), fc.nat(10), (readings, elapsed) => {
      const chills = readings
        .slice(elapsed, elapsed + 24)
        .map(({ tempC, windKmh }) => (tempC <= 10 && windKmh >= 4.8 ? windChillC(tempC, windKmh) : Infinity));
      const lowest = Math.min(...chills);
      const { coldest, next24 } = outlook(
        { readingAt: (_, index) => readings[index] },
        NOW_MS + elapsed * HOUR_MS,
      );
      expect(coldest?.windChill).toBe(lowest === Infinity ? null : next24[chills.indexOf(lowest)].hour);
    }),
  );
});

test('a spent forecast has no days and no verdict, which differs from no wind chill', () => {
  expect(outlook({ readingAt: () => ({ tempC: 25 }) }).coldest).toEqual({ windChill: null, calm: null });
  expect(outlook({}, NOW_MS + 10 * DAY_MS)).toMatchObject({ headline: null, coldest: null, days: [] });
});

test('a day’s minimum is that of its hours, and today covers only the hours still to come', () => {
  const scene: Scene = { readingAt: (time) => time.includes('T19') && { tempC: -35 } };
  expect(outlook(scene).days[0]).toMatchObject({ tempMinC: -35, category: 'severe', estimated: false });
  expect(outlook(scene, NOW_MS + 2 * HOUR_MS).days[0]).toMatchObject({
    date: '2027-01-07',
    tempMinC: -20,
    category: 'high',
  });
});

test('a day takes the category of its worst hour, even a calm one', () => {
  const [, friday] = outlook({
    readingAt: (time) => time.includes('08T05') && { tempC: -45, windKmh: 3 },
  }).days;
  expect(friday).toMatchObject({
    category: 'severe',
    coldest: { windChill: { category: 'high' }, calm: { tempC: -45 } },
  });
});

test('a day without hours is estimated from its lowest temperature and highest wind', () => {
  const [friday, , sunday] = weekend({ tempMinC: -30, windMaxKmh: 40 });
  expect(friday).toMatchObject({ estimated: false, category: 'high' });
  expect(sunday).toMatchObject({ estimated: true, coldest: { windChill: { valueC: windChillC(-30, 40) } } });
});

test('a day that the hours do not finish takes the worse of its hours and the estimate', () => {
  expect(weekend({ tempMinC: -30, windMaxKmh: 40 })[1]).toMatchObject({
    estimated: true,
    category: 'severe',
  });
  expect(weekend({ tempMinC: -5, windMaxKmh: 10 })[1]).toMatchObject({ estimated: false, category: 'high' });
});

test.each([/09T[01]/, /09T1/])('so does a day that lacks its first hours, or some between: %s', (missing) => {
  const base = makeForecast({ readingAt: (time) => time.includes('09T12') && { tempC: -30 } });
  const hourly = base.hourly.filter(({ time }) => !missing.test(time));
  expect(viewOf({ ...base, hourly }, NOW_MS).days[2]).toMatchObject({
    estimated: true,
    category: 'veryHigh',
  });
});

test('an estimate in calm air keeps a category', () => {
  expect(weekend({ tempMinC: -45, windMaxKmh: 3 })[2]).toMatchObject({
    category: 'severe',
    coldest: { windChill: null },
  });
});

test('field case: when clocks go back there are two 01:00 hours, and still 24 real ones', () => {
  const { next24 } = outlook({
    asOfMs: Date.parse('2025-11-02T06:00Z'),
    offsetAt: changingAt('2025-11-02T07:00Z', -300, -360),
  });
  expect(next24.slice(0, 2).map(({ at }) => formatStamp(at))).toEqual([
    '2025-11-02T01:00:00-05:00',
    '2025-11-02T01:00:00-06:00',
  ]);
  expect(next24.map(({ at }) => (at.ms - next24[0].at.ms) / HOUR_MS)).toEqual([...Array(24).keys()]);
});

test('field case: after clocks go forward, days still begin at midnight', () => {
  const scene: Scene = {
    asOfMs: Date.parse('2026-03-06T18:00Z'),
    offsetAt: changingAt('2026-03-08T08:00Z', -360, -300),
    readingAt: (time) => Date.parse(time) === Date.parse('2026-03-09T05:00Z') && { tempC: -40 },
  };
  const { days } = outlook(scene);
  expect(days.filter(({ tempMinC }) => tempMinC === -40).map(({ date }) => date)).toEqual(['2026-03-09']);
  expect(new Set(days.map(({ date }) => date)).size).toBe(10);
  expect(days.find(({ date }) => date === '2026-03-08')?.slots).toHaveLength(23);
  expect(outlook(scene, Date.parse('2026-03-09T05:30Z')).days[0].date).toBe('2026-03-09');
});
