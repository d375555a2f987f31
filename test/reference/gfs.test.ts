import { readFileSync } from 'node:fs';

import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { rangesOf } from '@windchill/server/layer/gfs';
import { decodeField } from '@windchill/server/layer/grib/message';
import { expect, test } from 'vitest';

import { readGfsRecording } from './gfs-recordings';
import { listRecordings, referencePath } from './recordings';

test.each(listRecordings('gfs').filter((name) => name.endsWith('.grib2')))(
  'the decoder equals ecCodes on every figure of %s',
  (name) => {
    expect.hasAssertions();
    for (const figures of readGfsRecording(name)) {
      const { values, ...field } = decodeField(figures.message);
      expect(field).toEqual({
        parameter: `${figures.discipline}.${figures.parameterCategory}.${figures.parameterNumber}`,
        heightM: figures.level,
        runMs: Date.parse(figures.validTime) - figures.stepRange * HOUR_MS,
        stepHours: figures.stepRange,
        columns: figures.Ni,
        rows: figures.Nj,
      });
      expect(values.reduce((a, b) => Math.min(a, b))).toBeCloseTo(figures.min, 6);
      expect(values.reduce((a, b) => Math.max(a, b))).toBeCloseTo(figures.max, 6);
      expect(values.reduce((a, b) => a + b) / values.length).toBeCloseTo(figures.average, 6);
      const cellDeg = 360 / field.columns;
      for (const { near, index, lat, lon, value } of figures.samples) {
        expect(((90 - lat) / cellDeg) * field.columns + lon / cellDeg, near).toBe(index);
        expect(values[index], near).toBeCloseTo(value, 6);
      }
    }
  },
);

test.each([
  ['f000', [418789296, 419663947], [423120030, 424082232], [424082233, 425024478]],
  ['f021', [422567101, 423452299], [428651621, 429621582], [429621583, 430565443]],
])('the recorded index of %s gives exactly the three ranges', (step, ...ranges) => {
  const path = referencePath('recordings', 'gfs', `2023-11-04-gfs.t00z.pgrb2.0p25.${step}.idx`);
  const [temp, eastward, northward] = ranges.map(([first, last]) => ({ first, last }));
  expect(rangesOf(readFileSync(path, 'utf8'))).toEqual({ temp, eastward, northward });
});
