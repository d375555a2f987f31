import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { gazetteer } from './open-gazetteer';

const KNOWN_MISSES: Record<string, string[]> = {
  prefix: ['fairb', 'lake lo', 'rovan'],
  'later word': ['moritz', 'rouge', 'rupert'],
  abbreviation: ['st anton'],
  'other language': ['Venise'],
  typo: ['Cincinatti', 'Ottowa', 'Whitehose', 'Bannf', 'souix falls'],
  cold: ['Deadhorse'],
};

const sections = readFileSync(new URL('labelled-cases.txt', import.meta.url), 'utf8')
  .split(/^# /m)
  .slice(1)
  .map((section) => {
    const [kind = '', ...lines] = section.trim().split(/\r?\n/);
    return { kind, cases: lines.map((line) => line.split(' | ')) };
  });

test.each(sections)('every $kind case finds its town, but for the known misses', async ({ kind, cases }) => {
  const misses: string[] = [];
  for (const [text = '', name, area, rank = 1] of cases) {
    const [lat = NaN, lon = NaN] = text.split(',').map(Number);
    const towns =
      kind === 'nearest' ? [await gazetteer.nearest({ lat, lon }, 'en')] : await gazetteer.search(text, 'en');
    const isFound = towns
      .slice(0, Number(rank))
      .some((town) => town && town.name === name && [town.countryCode, town.region].includes(area));
    if (!isFound) misses.push(text);
  }
  expect(misses).toEqual(KNOWN_MISSES[kind] ?? []);
});

test('the known misses are under 3% of the cases', () => {
  const caseCount = sections.flatMap(({ cases }) => cases).length;
  expect(Object.values(KNOWN_MISSES).flat().length / caseCount).toBeLessThan(0.03);
});
