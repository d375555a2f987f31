import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, formatStamp, MINUTE_MS } from './local-time';
import { followSun, isSunUp, sunOn } from './sun';
import { SPRING } from '../../../test/clock-changes';
import { makeForecast, type Scene } from '../../../test/forecasts';
import { randomWeather } from '../../../test/random-forecasts';
import type { Coordinates } from '../places/place';

const TROMSO = { lat: 69.65, lon: 18.96 };

function sun(date: string, point: Coordinates, offsetAt: Scene['offsetAt']) {
  const day = sunOn(date, point, makeForecast({ asOfMs: Date.parse(addDays(date, -2)), offsetAt }));
  return day.kind === 'crossing'
    ? day.events.map(({ kind, at }) => `${kind} ${formatStamp(at).slice(8, 16)}`).join()
    : day.kind;
}

test('sunrise and sunset are on the place’s clock, also on the day that it changes', () => {
  const chicago = { lat: 41.88, lon: -87.63 };
  expect(sun('2027-03-13', chicago, SPRING.offsetAt)).toMatch(/^sunrise 13T06:0\d,sunset 13T17:5\d$/);
  expect(sun('2027-03-14', chicago, SPRING.offsetAt)).toMatch(/^sunrise 14T07:0\d,sunset 14T18:5\d$/);
});

test('they fall on the right date in a fractional zone and across the date line', () => {
  expect(sun('2027-01-08', { lat: 27.72, lon: 85.32 }, () => 345)).toMatch(
    /^sunrise 08T06:5\d,sunset 08T17:2\d$/,
  );
  expect(sun('2027-01-08', { lat: 1.87, lon: -157.43 }, () => 840)).toMatch(
    /^sunrise 08T06:3\d,sunset 08T18:3\d$/,
  );
});

test('polar night and midnight sun have neither', () => {
  expect(sun('2027-01-08', TROMSO, () => 60)).toBe('polarNight');
  expect(sun('2027-06-21', TROMSO, () => 120)).toBe('midnightSun');
  expect(sun('2027-01-08', { lat: -90, lon: 0 }, () => 780)).toBe('midnightSun');
});

test('a sunset after midnight comes before that date’s sunrise', () => {
  expect(sun('2027-06-21', { lat: 64.84, lon: -147.72 }, () => -480)).toMatch(
    /^sunset 21T00:4\d,sunrise 21T02:5\d$/,
  );
});

test('daylight begins and ends at the sunrise and sunset that are shown', () => {
  fc.assert(
    fc.property(randomWeather, ({ forecast, point }) => {
      const day = sunOn(addDays(forecast.asOf.slice(0, 10), 1), point, forecast);
      for (const { kind, at } of day.kind === 'crossing' ? day.events : []) {
        const around = [-MINUTE_MS, MINUTE_MS].map((ms) => isSunUp(point, at.ms + ms));
        expect(around).toEqual([kind === 'sunset', kind === 'sunrise']);
      }
    }),
  );
});

test.each([0, 49.9, 69.65, -66])('following the sun at %d° misses no sunrise or sunset', (lat) => {
  const point = { lat, lon: 19 };
  const instants = Array.from(
    { length: 3000 },
    (_, index) => Date.parse('2027-01-10') + index * 5 * MINUTE_MS,
  );
  expect(instants.map(followSun(point))).toEqual(instants.map((ms) => isSunUp(point, ms)));
});
