import { assess } from '@windchill/core/exposure/exposure';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { drawTile } from '@windchill/server/layer/draw-tile';
import { readGrid } from '@windchill/server/layer/grid';
import { expect, test } from 'vitest';

import { createSampleLayer } from './sample-layer';
import { sampleForecast } from './sample-weather';
import { categoryAt } from '../test/layer-colors';

test("the sample layer has the colour of each point's own forecast, to within a degree", async () => {
  const step = { runMs: Date.parse('2027-01-14T06:00Z'), stepHours: 6 };
  const grid = readGrid(await createSampleLayer().fetchStep(step, new AbortController().signal), step);
  const shown = new Set();
  for (let index = 0; index < 30; index++) {
    const point = { lat: 20.13 + 2.07 * index, lon: ((index * 97.31) % 360) - 179 };
    const { tempC, windKmh } = sampleForecast(point, step.runMs + step.stepHours * HOUR_MS).current;
    const category = await categoryAt(point, 7, (tile) => drawTile(grid, tile));
    expect([-1, 1].map((error) => assess(tempC + error, windKmh).category)).toContain(category);
    shown.add(category);
  }
  expect(shown.size).toBeGreaterThan(4);
});
