import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { writeOutputs } from '../../gazetteer/build/outputs';

test('building the gazetteer again gives the same bytes', { timeout: 300_000 }, () => {
  const folder = mkdtempSync(join(tmpdir(), 'gazetteer-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeOutputs(folder);
  const isSame = (name: string) =>
    readFileSync(join(folder, name)).equals(readFileSync(join('gazetteer/generated', name)));
  expect(readdirSync(folder).filter(isSame)).toEqual(['large-towns.db', 'places.db', 'towns.json']);
});
