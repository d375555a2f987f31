import { CATEGORY_FILLS } from '@windchill/core/exposure/colors';
import { CATEGORIES, type CategoryKey } from '@windchill/core/exposure/exposure';
import { columnOfLon, rowOfLat, type Tile, TILE_PIXELS } from '@windchill/core/layer/tile';
import type { Coordinates } from '@windchill/core/places/place';
import sharp from 'sharp';

/** The category of the legend that a person would match this pixel with. Null where it is clear. */
export function categoryOfColor([red = 0, green = 0, blue = 0, alpha]: Iterable<number>): CategoryKey | null {
  const distances = CATEGORIES.map((category) => {
    const [r = 0, g = 0, b = 0] = Buffer.from(CATEGORY_FILLS[category].slice(1), 'hex');
    return Math.hypot(red - r, green - g, blue - b);
  });
  return alpha === 0 ? null : (CATEGORIES[distances.indexOf(Math.min(...distances))] ?? null);
}

/** Reads a PNG, with another library than the one that wrote it, and gives each pixel as RGBA. */
export async function readPixels(png: Uint8Array) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return (x: number, y: number) => {
    const at = 4 * (Math.floor(y) * info.width + Math.floor(x));
    return data.subarray(at, at + 4);
  };
}

/** The category that the tiles show at a point. */
export async function categoryAt(
  { lat, lon }: Coordinates,
  z: number,
  pngOf: (tile: Tile) => Uint8Array | Promise<Uint8Array>,
) {
  const [x, y] = [columnOfLon(lon, z), rowOfLat(lat, z)];
  const pixelAt = await readPixels(await pngOf({ z, x: Math.floor(x), y: Math.floor(y) }));
  return categoryOfColor(pixelAt((x % 1) * TILE_PIXELS, (y % 1) * TILE_PIXELS));
}
