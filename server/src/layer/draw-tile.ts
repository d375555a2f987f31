import { latOfRow, lonOfColumn, type Tile, TILE_PIXELS } from '@windchill/core/layer/tile';
import { encode } from 'fast-png';

import type { Grid } from './grid';
import { PALETTE, shadeOf } from './shades';

/** Where a line of pixels falls between two lines of the grid. */
interface Between {
  before: number;
  after: number;
  share: number;
}

function linesOfPixels(between: (offset: number) => Between): Between[] {
  return Array.from({ length: TILE_PIXELS }, (_, pixel) => between((pixel + 0.5) / TILE_PIXELS));
}

function mix(from = 0, to = 0, share: number): number {
  return from + (to - from) * share;
}

function interpolate(tenths: Int16Array, row: Between, { before, after, share }: Between): number {
  const north = mix(tenths[row.before + before], tenths[row.before + after], share);
  const south = mix(tenths[row.after + before], tenths[row.after + after], share);
  return mix(north, south, row.share) / 10;
}

/** A PNG. Air and wind are interpolated at each pixel's centre, and only then judged. */
export function drawTile({ columns, temps, winds }: Grid, { z, x, y }: Tile): Uint8Array {
  const cellDeg = 360 / columns;
  const across = linesOfPixels((offset) => {
    const column = ((lonOfColumn(x + offset, z) + 360) % 360) / cellDeg;
    const before = Math.floor(column);
    return { before, after: (before + 1) % columns, share: column - before };
  });
  const down = linesOfPixels((offset) => {
    const row = (90 - latOfRow(y + offset, z)) / cellDeg;
    const before = Math.floor(row);
    return { before: before * columns, after: (before + 1) * columns, share: row - before };
  });

  const data = new Uint8Array(TILE_PIXELS ** 2);
  let pixel = 0;
  for (const row of down) {
    for (const column of across) {
      data[pixel++] = shadeOf(interpolate(temps, row, column), interpolate(winds, row, column));
    }
  }
  return encode({ width: TILE_PIXELS, height: TILE_PIXELS, channels: 1, data, palette: PALETTE });
}
