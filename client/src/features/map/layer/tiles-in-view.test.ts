import { expect, test } from 'vitest';

import { tilesInView } from './tiles-in-view';

const names = (lat: number, lon: number, zoom: number, width = 390, height = 400) =>
  tilesInView({ lat, lon, zoom }, { width, height }).map(({ z, x, y }) => `${z}/${x}/${y}`);

test('a view across the date line has the tiles of both sides, however often it has gone around the world', () => {
  for (const lon of [180, -180, 900]) expect(names(0, lon, 2)).toEqual(['3/7/3', '3/0/3', '3/7/4', '3/0/4']);
});

test('a view larger than the world has each tile once', () => {
  expect(names(0, 0, 0, 2000, 1200).sort()).toEqual(['1/0/0', '1/0/1', '1/1/0', '1/1/1']);
});

test("a street is drawn from the server's closest tile", () => {
  expect(names(49.6, -97.6, 15)).toEqual(['8/58/87']);
});
