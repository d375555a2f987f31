import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { refresh } from './refresh';

async function madeOnce() {
  const root = mkdtempSync(join(tmpdir(), 'refresh-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const input = join(root, 'input');
  const folder = join(root, 'generated');
  const make = async (draft: string): Promise<void> => copyFileSync(input, join(draft, 'output'));
  const recipe = { inputFiles: [input], folder, outputNames: ['output'], make };
  writeFileSync(input, 'first');
  await refresh(recipe);
  return { recipe, input, output: join(folder, 'output') };
}

test('an input with a new date and the same content makes nothing', async () => {
  const { recipe, input } = await madeOnce();
  utimesSync(input, new Date(2040, 0), new Date(2040, 0));
  expect(await refresh(recipe)).toBe('current');
});

test('an input with new content makes the output again', async () => {
  const { recipe, input, output } = await madeOnce();
  writeFileSync(input, 'second');
  await refresh(recipe);
  expect(readFileSync(output, 'utf8')).toBe('second');
});

test.each([
  ['missing', (file: string) => rmSync(file)],
  ['damaged', (file: string) => writeFileSync(file, 'fir')],
])('a %s output is made again', async (_, spoil) => {
  const { recipe, output } = await madeOnce();
  spoil(output);
  await refresh(recipe);
  expect(readFileSync(output, 'utf8')).toBe('first');
});

test('a build that fails halfway leaves the last output, and no draft', async () => {
  const { recipe, input, output } = await madeOnce();
  writeFileSync(input, 'second');
  const make = async (draft: string): Promise<void> => {
    writeFileSync(join(draft, 'output'), 'sec');
    throw new Error('Disk full');
  };
  await expect(refresh({ ...recipe, make })).rejects.toThrow('Disk full');
  expect(readFileSync(output, 'utf8')).toBe('first');
  expect(readdirSync(recipe.folder).sort()).toEqual(['output', 'stamp']);
});
