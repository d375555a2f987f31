import { setImmediate as letOthersRun } from 'node:timers/promises';

import { HOUR_MS } from '@windchill/core/forecast/local-time';
import type { GridModel } from '@windchill/server/layer/model';

import { gridRows, writeStep } from './grib-writer';
import { sampleClimate } from './sample-climate';
import { ATTRIBUTION } from './sample-weather';

/** Three quarters of a degree: fine enough for the sample's fronts, and quick to make. */
const COLUMNS = 480;

/** The sample weather as a model's grid, so that a tap on the map agrees with its colour. */
export function createSampleLayer(): GridModel {
  return {
    name: 'sample-layer',
    limits: { inFlight: 2, queued: 100, deadlineMs: 60_000 },
    attribution: ATTRIBUTION,
    hasStep: async () => true,
    async fetchStep(step) {
      const ms = step.runMs + step.stepHours * HOUR_MS;
      const air = [];
      for (const row of gridRows(COLUMNS)) {
        air.push(row.map((point) => sampleClimate(point)(ms)));
        await letOthersRun();
      }
      return writeStep(step, air);
    },
  };
}
