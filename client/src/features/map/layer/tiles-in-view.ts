import {
  columnOfLon,
  latOfRow,
  lonOfColumn,
  MAX_TILE_ZOOM,
  rowOfLat,
  type Tile,
} from '@windchill/core/layer/tile';
import type { Coordinates } from '@windchill/core/places/place';

import { type Camera, degreesAcross, type Size } from '../camera';

/** The whole numbers whose tiles reach within `half` of `centre`. */
function around(centre: number, half: number): number[] {
  const first = Math.floor(centre - half);
  return Array.from({ length: Math.ceil(centre + half) - first }, (_, index) => first + index);
}

/** The tiles that MapLibre draws for this view: those whose pixels are nearest to a point in size. */
export function tilesInView({ lat, lon, zoom }: Camera, { width, height }: Size): Tile[] {
  const z = Math.min(MAX_TILE_ZOOM, Math.max(0, Math.round(zoom + 1)));
  const across = 2 ** z;
  const half = (points: number): number => (degreesAcross(points / 2, zoom) / 360) * across;
  const columns = around(columnOfLon(lon, z), half(width)).slice(0, across);
  return around(rowOfLat(lat, z), half(height))
    .filter((y) => y >= 0 && y < across)
    .flatMap((y) => columns.map((x) => ({ z, x: ((x % across) + across) % across, y })));
}

/** A closed ring. */
export function cornersOf({ z, x, y }: Tile): Coordinates[] {
  const corner = (right: number, down: number): Coordinates => ({
    lat: latOfRow(y + down, z),
    lon: lonOfColumn(x + right, z),
  });
  return [corner(0, 0), corner(0, 1), corner(1, 1), corner(1, 0), corner(0, 0)];
}
