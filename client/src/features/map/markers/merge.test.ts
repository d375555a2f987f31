import { assess, categoryOf } from '@windchill/core/exposure/exposure';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergeMarkers } from './merge';
import { positionOf } from '../camera';

const SIZE = { width: 72, height: 58 };
const at = (lon: number, valueC?: number) => ({
  place: { lat: 50, lon },
  exposure: valueC === undefined ? null : { valueC, category: categoryOf(valueC) },
});

test('markers that overlap merge under their worst, also across the date line, and part when zoomed in', () => {
  const markers = [at(179.7), at(179.9, -32), at(-179.9, -33), at(150, -5)];
  const ranks = (zoom: number) =>
    mergeMarkers(markers, zoom, SIZE).map((group) => group.map(({ exposure }) => exposure?.valueC));
  expect(ranks(3)).toEqual([[-33, -32, undefined], [-5]]);
  expect(ranks(9)).toEqual([[-33], [-32], [-5], [undefined]]);
});

test('calm air does not cover a lower wind chill of its own category', () => {
  const markers = [assess(-33, 4.5), assess(-31, 6)].map((exposure) => ({ ...at(0), exposure }));
  expect(mergeMarkers(markers, 3, SIZE)).toEqual([[markers[1], markers[0]]]);
});

test('no place is lost, and no marker covers another', () => {
  const place = fc.record({ lat: fc.integer({ min: 40, max: 60 }), lon: fc.integer({ min: -30, max: 30 }) });
  fc.assert(
    fc.property(
      fc.array(
        fc.record({ place, exposure: fc.integer({ min: -60, max: 20 }).map((tempC) => assess(tempC, 10)) }),
        { size: 'medium' },
      ),
      (markers) => {
        const groups = mergeMarkers(markers, 3, SIZE);
        const covering = groups.filter(([{ place: one }], index) =>
          groups.slice(0, index).some(([{ place: other }]) => {
            const { left, bottom } = positionOf(one, { ...other, zoom: 3 }, { width: 0, height: 0 });
            return Math.abs(left) < SIZE.width && Math.abs(bottom) < SIZE.height;
          }),
        );
        return covering.length === 0 && new Set(groups.flat()).size === markers.length;
      },
    ),
  );
});
