import { CATEGORIES } from '@windchill/core/exposure/exposure';
import { assessed } from '@windchill/core/forecast/hours';
import { addDays, HOUR_MS } from '@windchill/core/forecast/local-time';
import { viewOf } from '@windchill/core/forecast/view';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sampleForecast } from './sample-weather';

const JANUARY_MS = Date.parse('2027-01-14T12:20Z');
const WINNIPEG = { lat: 49.9, lon: -97.14 };

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

test('any point at any time gets a current reading, unbroken hours and ten days that agree with them', () => {
  const degrees = (limit: number) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
  const instant = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(degrees(90), degrees(180), instant, (lat, lon, nowMs) => {
      const forecast = sampleForecast({ lat, lon }, nowMs);
      const hours = assessed(forecast).hours;
      const date = addDays(forecast.asOf.slice(0, 10), 9);
      const lastTemps = hours.filter((hour) => hour.date === date).map(({ tempC }) => tempC);
      expect(viewOf(forecast, nowMs).headline?.kind).toBe('current');
      expect(hours.every(({ at }, row) => Math.floor((nowMs - at.ms) / HOUR_MS) + row === 0)).toBe(true);
      expect(forecast.daily.slice(9)).toMatchObject([{ date, tempMinC: Math.min(...lastTemps) }]);
      expect(lastTemps.length).toBeGreaterThanOrEqual(22);
    }),
  );
});

test('an hour has the same weather whenever it is asked for', () => {
  const later = sampleForecast(WINNIPEG, JANUARY_MS + 30 * HOUR_MS);
  expect(later.hourly.slice(0, 100)).toEqual(sampleForecast(WINNIPEG, JANUARY_MS).hourly.slice(30, 130));
});

test('hours begin on the clock of the place', () => {
  const { timezone, hourly } = sampleForecast({ lat: 27.71, lon: 85.32 }, JANUARY_MS);
  expect([timezone, hourly[0]?.time]).toEqual(['Asia/Kathmandu', '2027-01-14T18:00:00+05:45']);
});

test.each([
  ['Winnipeg is cold and mostly windy', WINNIPEG, [-27, -15], [0, 0.2]],
  ['Yakutsk is very cold and often calm', { lat: 62.03, lon: 129.73 }, [-45, -32], [0.25, 0.9]],
  ['Singapore is warm', { lat: 1.35, lon: 103.82 }, [24, 32], [0, 0.3]],
] as const)('%s, in July as in January', (_, point, [coldestC, warmestC], [leastCalm, mostCalm]) => {
  for (const nowMs of [JANUARY_MS, Date.parse('2027-07-14')]) {
    const hours = assessed(sampleForecast(point, nowMs)).hours;
    expect(mean(hours.map(({ tempC }) => tempC))).toSatisfy(
      (tempC: number) => tempC >= coldestC && tempC <= warmestC,
    );
    expect(mean(hours.map(({ windKmh }) => Number(windKmh < 4.8)))).toSatisfy(
      (share: number) => share >= leastCalm && share <= mostCalm,
    );
  }
});

test('afternoons are warmer than the small hours', () => {
  const { hourly } = sampleForecast(WINNIPEG, JANUARY_MS);
  const meanAt = (hour: string) =>
    mean(hourly.filter(({ time }) => time.includes(hour)).map(({ tempC }) => tempC));
  expect(meanAt('T16') - meanAt('T04')).toBeGreaterThan(3);
});

test('every exposure category occurs somewhere', () => {
  const latitudes = Array.from({ length: 37 }, (_, step) => step * 5 - 90);
  const hours = latitudes.flatMap((lat) => assessed(sampleForecast({ lat, lon: -97 }, JANUARY_MS)).hours);
  expect(new Set(hours.map(({ category }) => category))).toEqual(new Set([null, ...CATEGORIES]));
});

test('whenever Winnipeg is opened, it has snow and clear sky within two days', () => {
  for (let step = 0; step < 60; step++) {
    const { hourly } = sampleForecast(WINNIPEG, JANUARY_MS + step * 149 * HOUR_MS);
    expect(hourly.slice(0, 48).map(({ sky }) => sky)).toEqual(expect.arrayContaining(['snow', 'clear']));
  }
});

test('every sky occurs somewhere, with the amounts and the temperature that suit it', () => {
  const latitudes = Array.from({ length: 19 }, (_, step) => step * 5);
  const hours = latitudes.flatMap((lat) => sampleForecast({ lat, lon: 0 }, JANUARY_MS).hourly);
  const skiesOf = (some: typeof hours) => new Set(some.map(({ sky }) => sky));
  expect(skiesOf(hours.filter(({ precipMm }) => precipMm === 0))).toEqual(
    new Set(['clear', 'partlyCloudy', 'cloudy', 'fog']),
  );
  expect(skiesOf(hours.filter(({ snowCm }) => snowCm))).toEqual(new Set(['snow']));
  expect(skiesOf(hours.filter(({ precipMm, tempC }) => precipMm && tempC <= 0))).toEqual(
    new Set(['snow', 'freezingRain']),
  );
  expect(skiesOf(hours.filter(({ precipMm, tempC }) => precipMm && tempC > 0))).toEqual(
    new Set(['sleet', 'rain', 'thunder']),
  );
});

test('1,000 m above the ground it is 6.5 °C colder, in the same wind', () => {
  const ground = sampleForecast(WINNIPEG, JANUARY_MS);
  expect(ground.elevationM).toBe(232);
  expect(sampleForecast({ ...WINNIPEG, elevationM: 1232 }, JANUARY_MS)).toMatchObject({
    elevationM: 1232,
    current: { ...ground.current, tempC: expect.closeTo(ground.current.tempC - 6.5) },
  });
});
