import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  assess,
  categoryOf,
  coldestOf,
  degreesColderThanAir,
  freezesSooner,
  gustsFeelColder,
  severity,
} from './exposure';
import { shownTemp, toCelsius, toKmh } from './units';
import { readTable } from '../../../test/tables/read-table';

const tenths = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);

test('all 192 cells of Environment and Climate Change Canada’s table', () => {
  const cells = readTable('test/tables/eccc-table.csv');
  expect(cells).toHaveLength(192);
  expect(
    cells.map(([tempC, windKmh]) => [tempC, windKmh, shownTemp(assess(tempC, windKmh).valueC, 'C')]),
  ).toEqual(cells);
});

test('the US National Weather Service’s chart: 203 of 216 cells exact, the rest within 1 °F', () => {
  const misses = readTable('test/tables/nws-chart.csv').map(([tempF, windMph, chillF]) =>
    Math.abs(shownTemp(assess(toCelsius(tempF, 'F'), toKmh(windMph, 'mph')).valueC, 'F') - chillF),
  );
  expect(misses).toHaveLength(216);
  expect(misses.filter((miss) => miss === 0)).toHaveLength(203);
  expect(Math.max(...misses)).toBe(1);
});

test.each([
  [10, 4.8, 'windChill'],
  [10.1, 20, 'tooWarm'],
  [15, 0, 'tooWarm'],
  [-10, 4.79, 'tooCalm'],
])(
  'the standard holds at or below 10 °C and from 4.8 km/h: %d °C at %d km/h is %s',
  (tempC, windKmh, kind) => {
    expect(assess(tempC, windKmh).kind).toBe(kind);
  },
);

test.each([
  [null, 10, 0.5],
  ['low', 0.3, -9.4],
  ['moderate', -9.5, -27.4],
  ['high', -27.5, -39.4],
  ['veryHigh', -39.5, -47.4],
  ['severe', -47.5, -54.4],
  ['extreme', -54.5, -100],
])('the category comes from the whole °C value: %s from %d to %d', (category, mildest, coldest) => {
  expect([categoryOf(mildest), categoryOf(coldest)]).toEqual([category, category]);
});

test('calm air is not safe air: it shows the air temperature, and takes the light-wind formula’s category', () => {
  expect(assess(-45, 3)).toMatchObject({ kind: 'tooCalm', valueC: -45, category: 'severe' });
  expect(assess(-45, 0).category).toBe('veryHigh');
  expect(assess(0, 2).category).toBe('low');
  expect(assess(0.2, 2).category).toBeNull();
});

test('field case: still air has no wind chill, never one warmer than the air', () => {
  expect(assess(-10, 0)).toMatchObject({ kind: 'tooCalm', valueC: -10 });
  fc.assert(
    fc.property(tenths(-90, 40), tenths(0, 200), (tempC, windKmh) => assess(tempC, windKmh).valueC <= tempC),
  );
});

test('colder air never lowers the category, and more wind never raises a wind chill', () => {
  fc.assert(
    fc.property(tenths(-70, 10), tenths(0, 150), tenths(0, 20), (tempC, windKmh, step) => {
      expect(severity(assess(tempC - step, windKmh).category)).toBeGreaterThanOrEqual(
        severity(assess(tempC, windKmh).category),
      );
      expect(assess(tempC, windKmh + step).valueC).toBeLessThanOrEqual(assess(tempC, windKmh).valueC);
    }),
  );
});

test('"colder than the air" is the difference of the two displayed numbers', () => {
  // −20.4 and −33.6 show as −20 and −34, though they are 13.2 apart.
  expect(degreesColderThanAir(assess(-20.4, 33), 'C')).toBe(14);
  expect(degreesColderThanAir(assess(-20, 30), 'F')).toBe(23);
});

test('gusts of 20 km/h matter in calm air, and winds over 50 km/h from High onward', () => {
  expect([19, 20].map((gustKmh) => gustsFeelColder({ ...assess(-10, 3), gustKmh }))).toEqual([false, true]);
  expect(gustsFeelColder({ ...assess(-10, 10), gustKmh: 40 })).toBe(false);
  expect([assess(-20, 50), assess(-20, 51), assess(-5, 70)].map(freezesSooner)).toEqual([false, true, false]);
});

test.each([
  ['is colder', assess(-20, 3), assess(-10, 10), true],
  ['has a worse category', assess(-45, 3), assess(-38, 7), true],
  ['is milder', assess(-12, 3), assess(-10, 30), false],
  ['has a category and there is no wind chill', assess(-5, 3), assess(15, 30), true],
  ['has no category and there is no wind chill', assess(5, 3), assess(15, 30), false],
])('a calm hour beside the coldest wind chill, where it %s', (_, calm, other, told) => {
  expect(coldestOf([other, calm]).calm).toBe(told ? calm : null);
});

test('the coldest calm air has the lowest temperature, and the worst category of any', () => {
  const { calm } = coldestOf([assess(-38, 0), assess(-36, 4.5)]);
  expect(calm).toMatchObject({ valueC: -38, category: 'veryHigh' });
});
