import { chromium } from '@playwright/test';
import type { Layer } from '@windchill/core/layer/schema';
import { TILE_PIXELS, tileAddress } from '@windchill/core/layer/tile';
import { afterAll, expect, test } from 'vitest';

import { january2011 } from './gfs-recordings';
import { launchOptions, phone } from '../browser/chromium';
import { startProduction } from '../browser/production';
import { categoryOfColor, readPixels } from '../layer-colors';

const { origin, stop } = await startProduction({ gfs: january2011() });
const browser = await chromium.launch(launchOptions);
afterAll(() => Promise.all([browser.close(), stop()]));

const PATIENTLY = { timeout: 60_000, interval: 500 };
const range = (from: number, count: number) => Array.from({ length: count }, (_, index) => from + index);

/** Opens the map on a point, and gives a way to read the screen's pixels from there. */
async function openMapAt(lat: number, lon: number) {
  const page = await browser.newPage(phone);
  await page.goto(`${origin}/?lat=${lat}&lon=${lon}&name=Here`);
  await page.getByTestId('headline').waitFor();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('link', { name: 'NOAA GFS' }).waitFor();
  const { width = 0, height = 0 } = (await page.locator('canvas').boundingBox()) ?? {};
  return async () => {
    const pixelAt = await readPixels(await page.screenshot());
    return (right: number, down: number) => pixelAt(width / 2 + right, height / 2 + down);
  };
}

function commonest<Value>(values: Value[]) {
  const count = (value: Value) => values.filter((other) => other === value).length;
  return values.toSorted((a, b) => count(b) - count(a))[0];
}

test.each([
  ['Winnipeg', 'moderate', 49.9, -97.14],
  ['Yakutsk', 'veryHigh', 62.03, 129.73],
])('on the map of 15 January 2011, %s is %s', async (_, category, lat, lon) => {
  const look = await openMapAt(lat, lon);
  // A row of pixels just clear of the town's dot.
  const shown = async () => {
    const pixelAt = await look();
    return commonest(range(-5, 11).map((right) => categoryOfColor(pixelAt(right, -4))));
  };
  await expect.poll(shown, PATIENTLY).toBe(category);
});

test.each([0, 180, 45])('the map has no seam at %i°, where tiles meet', async (lon) => {
  const look = await openMapAt(83, lon);
  async function unbrokenRows() {
    const pixelAt = await look();
    return range(-200, 200).filter((down) => {
      const colors = range(-3, 6).map((right) => pixelAt(right, down));
      return (
        new Set(colors.map(String)).size === 1 && colors.every((color) => categoryOfColor(color) !== 'low')
      );
    }).length;
  }
  // A few rows have a real boundary there.
  await expect.poll(unbrokenRows, PATIENTLY).toBeGreaterThan(170);
});

test("colour changes no more often across the tiles' edges than just inside them, all around the world", async () => {
  const { frames } = (await (await fetch(`${origin}/layer`)).json()) as Layer;
  const tiles = await Promise.all(
    range(0, 64).map(async (index) => {
      const path = tileAddress(frames[0]?.tiles ?? '', { z: 3, x: index % 8, y: index >> 3 });
      return readPixels(new Uint8Array(await (await fetch(origin + path)).arrayBuffer()));
    }),
  );
  const size = 8 * TILE_PIXELS;
  const colorAt = (x: number, y: number) =>
    String(tiles[8 * (y >> 8) + ((x % size) >> 8)]?.(x % 256, y % 256));
  const changesWestOf = (x: number) =>
    range(0, size).filter((y) => colorAt(x - 1, y) !== colorAt(x, y)).length;
  const changesNorthOf = (y: number) =>
    range(0, size).filter((x) => colorAt(x, y - 1) !== colorAt(x, y)).length;
  for (const edge of range(1, 8).map((tile) => tile * TILE_PIXELS)) {
    for (const changes of edge < size ? [changesWestOf, changesNorthOf] : [changesWestOf]) {
      expect(changes(edge), `${changes.name} ${edge}`).toBeLessThanOrEqual(
        1.25 * Math.max(changes(edge - 1), changes(edge + 1)) + 5,
      );
    }
  }
});
