import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { refresh } from './refresh';

const DATABASE = 'places.db';
const LABELS = 'towns.json';

const workspace = join(import.meta.dirname, '..');
const inputs = [
  // Pins the exact version of each source.
  'package.json',
  ...readdirSync(import.meta.dirname)
    .filter((name) => !name.endsWith('.test.ts'))
    .sort()
    .map((name) => `build/${name}`),
  'src/fold.ts',
  'src/grid.ts',
  'src/ranking.ts',
  '../core/src/places/place.ts',
  '../core/src/exposure/units.ts',
];

const outcome = await refresh({
  inputFiles: inputs.map((path) => join(workspace, path)),
  folder: join(workspace, 'generated'),
  outputNames: [DATABASE, LABELS],
  async make(folder) {
    console.log('Building the gazetteer, which takes about half a minute…');
    // Loaded late, so that finding the files up to date stays quick.
    const { writeOutputs } = await import('./outputs');
    writeOutputs(join(folder, DATABASE), join(folder, LABELS));
  },
});
if (outcome === 'current') console.log('The gazetteer is up to date.');
