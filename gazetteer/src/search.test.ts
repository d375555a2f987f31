import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { createGazetteer } from './gazetteer';
import { gazetteer, query, rowsFor } from '../test/open-gazetteer';

async function labels(text: string): Promise<string[]> {
  return (await rowsFor(text, 'en')).map(({ name, region }) => `${name}, ${region}`);
}

describe('a result', () => {
  test.each(['Brandon, Manitoba', 'brandon manitoba '])(
    'for %j has its region, country, position and zone',
    async (text) => {
      expect((await rowsFor(text, 'en'))[0]).toStrictEqual({
        id: expect.any(Number),
        name: 'Brandon',
        kind: 'town',
        isGuess: false,
        isExact: true,
        region: 'Manitoba',
        country: 'Canada',
        countryCode: 'CA',
        lat: expect.closeTo(49.85, 1),
        lon: expect.closeTo(-99.95, 1),
        timezone: 'America/Winnipeg',
      });
    },
  );

  test('in French has the French name of its country, and of a Canadian province', async () => {
    expect((await rowsFor('fargo', 'fr'))[0]).toMatchObject({
      region: 'North Dakota',
      country: 'États-Unis',
    });
    expect((await rowsFor('halifax', 'fr'))[0]).toMatchObject({ region: 'Nouvelle-Écosse' });
  });

  test('names a town nearby where its region has another of its name', async () => {
    const towns = (await rowsFor('newport england', 'en')).filter(({ name }) => name === 'Newport');
    expect(towns.length).toBeGreaterThan(2);
    expect(new Set(towns.flatMap(({ near }) => near ?? [])).size).toBe(towns.length);
  });
});

describe('ranking', () => {
  test('gives at most 20 towns, each once', async () => {
    const towns = await rowsFor('san', 'en');
    expect(towns).toHaveLength(20);
    expect(new Set(towns.map(({ id }) => id)).size).toBe(20);
  });

  test('puts a great city that starts with the text before a village of exactly that name', async () => {
    const found = await labels('mos');
    expect(found[0]).toBe('Moscow, Moscow');
    expect(found).toContain('Mos, Galicia');
  });

  test('puts a remote northern town before its larger namesakes', async () => {
    expect((await labels('churchill'))[0]).toBe('Churchill, Manitoba');
  });

  test('puts a town before a greater city that once had its name', async () => {
    const found = await labels('salisbury');
    expect(found[0]).toBe('Salisbury, England');
    expect(found).toContain('Harare, Harare');
  });

  test('offers a correction after the village of exactly the typed name, never before it', async () => {
    expect(await labels('milam')).toEqual(['Milam, Texas', 'Milan, Lombardy', 'Milam, West Virginia']);
  });

  test('offers no correction for a name that is likelier as typed', async () => {
    expect(await labels('fargo')).not.toContain('Largo, Florida');
  });

  test('keeps a town first while its region and country are typed', async () => {
    const text = 'paris, texas, united states';
    for (let length = 'paris, te'.length; length <= text.length; length++) {
      expect((await labels(text.slice(0, length)))[0]).toBe('Paris, Texas');
    }
  });

  test('from the stored best rows of a crowded prefix is what ranking all of its terms gives', async () => {
    const scanningAll = createGazetteer((sql, params) =>
      query(sql.replace('NOT IN (SELECT prefix FROM crowded)', 'NOTNULL'), params),
    );
    const prefixes = await query('SELECT prefix FROM crowded WHERE length(prefix) IN (2, 3)', []);
    expect(prefixes.length).toBeGreaterThan(500);
    for (const prefix of prefixes.map(String)) {
      expect(await gazetteer.search(prefix, 'en')).toEqual(await scanningAll.search(prefix, 'en'));
    }
  });
});

describe('odd text', () => {
  test.each([
    '',
    '  ',
    '%',
    '__',
    '*',
    '??',
    '"',
    '\\',
    '🥶🥶',
    '\0',
    '\ud83e',
    'zzqqxx',
    'no such place at all',
  ])('%j finds nothing', async (text) => {
    expect(await labels(text)).toEqual([]);
  });

  test.each([
    '"Winnipeg"',
    '🥶 winnipeg ❄️',
    'winnipeg%',
    '\u200eWinni\u00adpeg\n',
    'ＷＩＮＮＩＰＥＧ',
    'Winnipeg MB R3C 4T3',
  ])('%j finds Winnipeg', async (text) => {
    expect((await labels(text))[0]).toBe('Winnipeg, Manitoba');
  });

  test('never becomes part of a statement, and is cut short before it is bound', async () => {
    const spy = vi.fn(query);
    const { search } = createGazetteer(spy);
    const texts = [
      "'; DROP TABLE places; --",
      '58102 --',
      'x'.repeat(10_000),
      'san 1, '.repeat(1500),
      'ﷺ'.repeat(10_000),
    ];
    for (const text of [...texts, ...fc.sample(fc.string({ unit: 'binary' }))]) await search(text, 'en');
    // One statement each for names, areas and postal codes.
    expect(new Set(spy.mock.calls.map(([sql]) => sql)).size).toBe(3);
    expect(Math.max(...spy.mock.calls.map(([, params]) => String(params).length))).toBeLessThan(50_000);
  });
});

test.each([
  ['winnipeg', 1],
  ['brandon mb', 1],
  ['iqal', 2],
  ['winipeg', 2],
  ['58102', 1],
])('%j takes %i round trips to the database', async (text, count) => {
  const spy = vi.fn(query);
  await createGazetteer(spy).search(text, 'en');
  expect(spy).toHaveBeenCalledTimes(count);
});
