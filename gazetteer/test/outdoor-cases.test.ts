import { distanceKm } from '@windchill/core/places/place';
import { expect, test } from 'vitest';

import { rowsFor } from './open-gazetteer';
import { readCases } from './read-cases';

// No source has these parks, huts and lakes.
const KNOWN_MISSES: Record<string, string[]> = {
  ski: ['a-basin'],
  summit: ['hornli hut', 'mont albert', 'refuge du gouter'],
  park: ['boundary waters'],
  lake: ['lake of the prairies'],
  town: ['happy valley'],
};

test.each(readCases('outdoor-cases.txt'))(
  'every $kind case has its place in the first three rows, but for the known misses',
  async ({ kind, cases }) => {
    const misses: string[] = [];
    for (const [text = '', where = ''] of cases) {
      const [lat = NaN, lon = NaN, withinKm = 12] = where.split(' ').map(Number);
      const rows = (await rowsFor(text, 'en')).slice(0, 3);
      if (!rows.some((row) => distanceKm(row, { lat, lon }) <= withinKm)) misses.push(text);
    }
    expect(misses).toEqual(KNOWN_MISSES[kind] ?? []);
  },
);
