import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { createGfs } from '@windchill/server/layer/gfs';
import { readGrid } from '@windchill/server/layer/grid';
import { LAST_STEP_HOURS, RUN_EVERY_MS } from '@windchill/server/layer/runs';
import { describe, expect, test } from 'vitest';

import { askOnce, config, userAgent } from './ask-once';

describe('NOAA GFS', () => {
  // Old enough to be complete.
  const runMs = Math.floor((Date.now() - 7 * HOUR_MS) / RUN_EVERY_MS) * RUN_EVERY_MS;
  const step = { runMs, stepHours: LAST_STEP_HOURS };
  const messages = askOnce((signal) => createGfs(config.GFS_URL, userAgent).fetchStep(step, signal));

  test('gives the last step of a recent run by range, on a grid of a quarter degree', () => {
    expect(readGrid(messages(), step)).toMatchObject({ columns: 1440, rows: 721 });
  });

  test('has a warm equator, a frozen South Pole and a gale somewhere', () => {
    const { columns, rows, temps, winds } = readGrid(messages(), step);
    expect(temps[(columns * (rows - 1)) / 2]).toBeGreaterThan(180);
    expect(temps.at(-1)).toBeLessThan(-100);
    expect(winds.some((tenths) => tenths > 500)).toBe(true);
  });
});
