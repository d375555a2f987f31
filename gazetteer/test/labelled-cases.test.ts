import { expect, test } from 'vitest';

import { gazetteer, rowsFor } from './open-gazetteer';
import { readCases } from './read-cases';

const KNOWN_MISSES: Record<string, string[]> = {
  prefix: ['rovan'],
  'later word': ['rouge', 'rupert'],
  'other language': ['Venise'],
  typo: ['Cincinatti', 'Whitehose', 'Bannf', 'souix falls'],
};

const sections = readCases('labelled-cases.txt');

test.each(sections)('every $kind case finds its town, but for the known misses', async ({ kind, cases }) => {
  const misses: string[] = [];
  for (const [text = '', name, area, rank = 1] of cases) {
    const [lat = NaN, lon = NaN] = text.split(',').map(Number);
    const towns =
      kind === 'nearest' ? [await gazetteer.nearest({ lat, lon }, 'en')] : await rowsFor(text, 'en');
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
