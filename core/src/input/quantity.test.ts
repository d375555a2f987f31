import { expect, test } from 'vitest';

import { HEIGHT, readQuantity, SPEED, TEMPERATURE } from './quantity';

const celsius = (text: string) => readQuantity(TEMPERATURE, { text, unit: 'C' });

test.each(['-12.5', '-12,5', '\u221212.5', '\u201312,5', ' - 12.5 ', '\u00a0-12.50', '－１２．５'])(
  'a number field reads %j as −12.5',
  (text) => {
    expect(celsius(text)).toEqual({ kind: 'value', metric: -12.5 });
  },
);

test.each(['+5', '5.', '5,', '05'])('a number field reads %j as 5', (text) => {
  expect(celsius(text)).toEqual({ kind: 'value', metric: 5 });
});

test.each(['', ' ', '-', '+', '\u2212', '-,'])('%j is unfinished, not an error', (text) => {
  expect(celsius(text).kind).toBe('unfinished');
});

test.each(['12abc', '1e1', '0x10', '1.2.3', '1,000.5', '1 2', '--5', 'Infinity'])(
  '%j is not a number',
  (text) => {
    expect(celsius(text).kind).toBe('invalid');
  },
);

test('the calculator takes −70 to 20 °C and 0 to 200 km/h, or what its fields state in other units', () => {
  const kinds = ['outOfRange', 'value', 'value', 'outOfRange'];
  expect(['-70.1', '-70', '20', '20.1'].map((text) => celsius(text).kind)).toEqual(kinds);
  expect(
    ['-95', '-94', '68', '69'].map((text) => readQuantity(TEMPERATURE, { text, unit: 'F' }).kind),
  ).toEqual(kinds);
  expect(['-1', '0', '200', '201'].map((text) => readQuantity(SPEED, { text, unit: 'kmh' }).kind)).toEqual(
    kinds,
  );
  expect(
    ['-1', '0', '124.3', '124.4'].map((text) => readQuantity(SPEED, { text, unit: 'mph' }).kind),
  ).toEqual(kinds);
});

test.each([
  ['1,917', 'C', 1_917],
  ['1.917', 'C', 1_917],
  ['1\u202f917,5', 'C', 1_917.5],
  ['12,5', 'C', 12.5],
  ['−430', 'C', -430],
  ['14,505', 'F', 4_421.1],
  ['29527.6', 'F', 9_000],
] as const)('a height typed as %s with °%s is %d m', (text, unit, metric) => {
  expect(readQuantity(HEIGHT, { text, unit })).toEqual({ kind: 'value', metric });
});
