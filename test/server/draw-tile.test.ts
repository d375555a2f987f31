import { CATEGORY_FILLS } from '@windchill/core/exposure/colors';
import { assess } from '@windchill/core/exposure/exposure';
import { latOfRow, lonOfColumn, TILE_PIXELS } from '@windchill/core/layer/tile';
import type { Coordinates } from '@windchill/core/places/place';
import { drawTile } from '@windchill/server/layer/draw-tile';
import { packGrid, readGrid, unpackGrid } from '@windchill/server/layer/grid';
import { PALETTE, shadeOf } from '@windchill/server/layer/shades';
import { expect, test } from 'vitest';

import { steadyWeather } from './gfs-files';
import type { Air } from '../../dev/grib-writer';
import { categoryOfColor, readPixels } from '../layer-colors';

const STEP = { runMs: 0, stepHours: 0 };
const gridOf = (airAt: (point: Coordinates) => Air) => readGrid(steadyWeather(airAt)(STEP), STEP);

function luminance(color: number[]): number {
  const [r = 0, g = 0, b = 0] = color.map((channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

test('all air and wind, calm included, take a shade of the category that the app gives them', () => {
  const categories = PALETTE.map(categoryOfColor);
  const wrong = [];
  for (let tempC = -90; tempC < 30; tempC += 0.173) {
    for (let windKmh = 0; windKmh < 200; windKmh += 0.11 + windKmh / 20) {
      if (categories[shadeOf(tempC, windKmh)] !== assess(tempC, windKmh).category)
        wrong.push([tempC, windKmh]);
    }
  }
  expect(wrong).toEqual([]);
  expect(categories[shadeOf(-45, 3)]).toBe('severe');
});

test('colder never looks lighter, on any ground, and each category has its own colour among its shades', () => {
  const shades = PALETTE.slice(1);
  const seen = Array.from({ length: 900 }, (_, tenths) => PALETTE[shadeOf(-tenths / 10, 0)] ?? []);
  expect(new Set(seen)).toEqual(new Set(shades));
  expect(seen.map(luminance)).toEqual(seen.map(luminance).sort((a, b) => b - a));
  expect(shades.every(([, , , alpha]) => alpha === 255)).toBe(true);
  expect(shades.map((color) => `#${Buffer.from(color).toString('hex', 0, 3).toUpperCase()}`)).toEqual(
    expect.arrayContaining(Object.values(CATEGORY_FILLS)),
  );
});

test.each([0, 1, 2, 3])('each pixel of tile 2/%i/1 is judged where it lies, up to 0° and 180°', async (x) => {
  // Straight between the points of the grid, so that interpolation gives it exactly.
  const airAt = ({ lat, lon }: Coordinates) => ({
    tempC: 30 - Math.abs(lat) - Math.abs(lon) / 10,
    windKmh: Math.abs(lon) / 5,
  });
  const pixelAt = await readPixels(drawTile(gridOf(airAt), { z: 2, x, y: 1 }));
  const wrong = [];
  for (let top = 0.5; top < TILE_PIXELS; top += 1) {
    for (let left = 0.5; left < TILE_PIXELS; left += 15) {
      const { tempC, windKmh } = airAt({
        lat: latOfRow(1 + top / TILE_PIXELS, 2),
        lon: lonOfColumn(x + left / TILE_PIXELS, 2),
      });
      if (categoryOfColor(pixelAt(left, top)) !== assess(tempC, windKmh).category) wrong.push([left, top]);
    }
  }
  expect(wrong).toEqual([]);
});

test('a packed grid draws the same tiles, though it forgets what is warm all around', () => {
  const grid = gridOf(({ lat, lon }) => ({
    tempC: Math.sin(lat * 7 + lon * 13) > 0.9 ? -60 : 30 + 15 * Math.sin(lon),
    windKmh: 60 + 59 * Math.sin(lat * lon),
  }));
  const unpacked = unpackGrid(packGrid(grid));
  const world = { z: 0, x: 0, y: 0 };
  expect(Buffer.compare(drawTile(unpacked, world), drawTile(grid, world))).toBe(0);
  expect(unpacked.temps.join()).not.toBe(grid.temps.join());
});
