import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { refresh } from './refresh';

const workspace = join(import.meta.dirname, '..');
const filesIn = (folder: string, pattern: RegExp): string[] =>
  readdirSync(join(workspace, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => pattern.test(name))
    .sort()
    .map((name) => join(folder, name));

const inputs = [
  // Pins the exact version of each source.
  'package.json',
  ...filesIn('build', /(?<!\.test)\.(?:ts|sql)$/),
  ...filesIn('data', /\.gz$/),
  ...['fold', 'grid', 'kinds', 'postal-code-text', 'ranking'].map((name) => `src/${name}.ts`),
  ...['languages', 'places/place', 'places/place-kind'].map((name) => `../core/src/${name}.ts`),
];

const outcome = await refresh({
  inputFiles: inputs.map((path) => join(workspace, path)),
  folder: join(workspace, 'generated'),
  outputNames: ['places.db', 'large-towns.db', 'towns.json'],
  async make(folder) {
    console.log('Building the gazetteer, which takes about 20 seconds…');
    // Loaded late, so that finding the files up to date stays quick.
    const { writeOutputs } = await import('./outputs');
    writeOutputs(folder);
  },
});
if (outcome === 'current') console.log('The gazetteer is up to date.');
