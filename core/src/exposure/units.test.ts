import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromCelsius, fromKmh, round, shownTemp, toCelsius, toKmh, unitsOfRegion, WIND_UNITS } from './units';

const anyValue = fc.double({ min: -200, max: 200, noNaN: true });

test('conversions use the exact factors', () => {
  expect([-40, 0, 100].map((tempC) => fromCelsius(tempC, 'F'))).toEqual([-40, 32, 212]);
  expect(WIND_UNITS.map((unit) => toKmh(1, unit))).toEqual([1, 1.609344, 3.6, 1.852]);
});

test('converting there and back changes nothing', () => {
  fc.assert(
    fc.property(anyValue, fc.constantFrom(...WIND_UNITS), (value, unit) => {
      expect(toCelsius(fromCelsius(value, 'F'), 'F')).toBeCloseTo(value, 9);
      expect(toKmh(fromKmh(value, unit), unit)).toBeCloseTo(value, 9);
    }),
  );
});

test('a number is rounded once, in the displayed unit, halves away from zero', () => {
  expect([2.5, -2.5, -2.49].map((value) => round(value))).toEqual([3, -3, -2]);
  expect(shownTemp(-28.4, 'F')).toBe(-19);
  expect(round(1.005, 2)).toBe(1.01);
});

test('rounding never gives minus zero', () => {
  fc.assert(fc.property(anyValue, (value) => !Object.is(round(value), -0)));
  expect(round(-0.35)).toBe(0);
});

test.each([
  ['US', 'F', 'mph'],
  ['GB', 'C', 'mph'],
  ['CA', 'C', 'kmh'],
  [null, 'C', 'kmh'],
])('units start from the region: %s has °%s and %s', (region, tempUnit, windUnit) => {
  expect(unitsOfRegion(region)).toEqual({ tempUnit, windUnit });
});
