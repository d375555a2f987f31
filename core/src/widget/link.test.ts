import fc from 'fast-check';
import { expect, test } from 'vitest';

import { widgetLink } from './link';
import { readPlaceLink } from '../places/place-link';

const read = (link: string) => readPlaceLink(Object.fromEntries(new URL(link).searchParams));

test('a widget’s link gives back the exact coordinates, however small', () => {
  const degrees = (max: number) => fc.double({ min: 1e-12, max, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, west) => {
      const point = { lat, lon: -west };
      expect(read(widgetLink({ ...point, name: 'Here' }))).toEqual({ kind: 'point', point, name: 'Here' });
    }),
  );
});

test('a widget’s link cuts a name to the 60 characters that a link may carry', () => {
  expect(read(widgetLink({ lat: 0, lon: 0, name: '🥶'.repeat(70) }))).toMatchObject({
    name: '🥶'.repeat(60),
  });
});

test('with no place, a widget’s link only opens the app', () => {
  expect(read(widgetLink(null))).toEqual({ kind: 'none' });
});

test.each([-500, 0, 1_916.6, 9_000])('a link carries a height of %d m', (elevationM) => {
  expect(read(widgetLink({ lat: 1, lon: 2, name: 'Top', elevationM }))).toMatchObject({
    point: { elevationM },
  });
});

test.each(['-501', '9001', 'high'])('a link with a height of %s is refused', (elevation) => {
  expect(readPlaceLink({ lat: '1', lon: '2', elevation })).toEqual({ kind: 'badElevation' });
});

test('a link’s height may have a thousands mark', () => {
  expect(readPlaceLink({ lat: '1', lon: '2', elevation: '1,917' })).toMatchObject({
    point: { elevationM: 1_917 },
  });
});
