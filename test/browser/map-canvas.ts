import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect } from './app';

export const TILE_SERVER = 'https://tiles.openfreemap.org';
export const OUTLINE_LAND = '#F9FBFD';
export const TILE_GROUND = { positron: '#F2F3F0', dark: '#0C0C0C' };

/** A vector tile whose layer "water" holds a strip along its top. */
const TILE = Buffer.from('1a2078020a05776174657212121803220e0900001a804000008004ff3f000f288020', 'hex');

/** Stands in for the tile server, with styles in the shape of its own. */
export async function serveTiles(page: Page) {
  for (const [name, ground] of Object.entries(TILE_GROUND)) {
    const style = {
      version: 8,
      glyphs: `${TILE_SERVER}/fonts/{fontstack}/{range}.pbf`,
      sources: { openmaptiles: { type: 'vector', url: `${TILE_SERVER}/planet` } },
      layers: [
        { id: 'background', type: 'background', paint: { 'background-color': ground } },
        { id: 'water', type: 'fill', source: 'openmaptiles', 'source-layer': 'water' },
      ],
    };
    await page.route(`${TILE_SERVER}/styles/${name}`, (route) => route.fulfill({ json: style }));
  }
  const tiles = [`${TILE_SERVER}/planet/{z}/{x}/{y}.pbf`];
  await page.route(`${TILE_SERVER}/planet`, (route) => route.fulfill({ json: { tiles } }));
  await page.route(`${TILE_SERVER}/**/*.pbf`, (route) => route.fulfill({ body: TILE }));
}

/** How much of the window has this colour, from 0 to 1. */
async function shareOf(page: Page, colour: string) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const rgb = parseInt(colour.slice(1), 16);
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3) if (pixels.readUIntBE(at, 3) === rgb) count++;
  return count / (pixels.length / 3);
}

export function expectPainted(page: Page, colour: string) {
  return expect.poll(() => shareOf(page, colour), { intervals: [250] }).toBeGreaterThan(0.1);
}

export async function openMap(page: Page) {
  await page.goto('/map');
  // The buttons come before the map, whose first move to its target would cut a drag short. Its name comes after.
  await expect(page.getByRole('region', { name: /^World map/ })).toBeVisible();
}
