import { distanceKm } from '@windchill/core/places/place';
import { describe, expect, test } from 'vitest';

import { gazetteer, rowsFor } from '../test/open-gazetteer';

const first = async (text: string, near?: { lat: number; lon: number }) =>
  (await rowsFor(text, 'en', near))[0];

describe('field case: a typed state is never ignored', () => {
  test.each([
    ['Killington, VT', 'Killington', 'Vermont'],
    ['mount rainier, wa', 'Mount Rainier', 'Washington'],
    ['manitoba winnipeg', 'Winnipeg', 'Manitoba'],
    ['katahdin mountain maine', 'Mount Katahdin', 'Maine'],
  ])('%j is %s, %s', async (text, name, region) => {
    expect(await first(text)).toMatchObject({ name, region, isGuess: false });
  });

  test.each([
    ['stanly, yukon', 'Yukon', 'Stanley'],
    ['stanley yukon canada', 'Yukon', 'Stanley'],
    ['Killington, NH', 'New Hampshire', 'Killington'],
    ['Paris, MA', 'Massachusetts', 'Paris'],
    ['Fair, MO', 'Missouri', expect.any(String)],
    ['winnipeg norway', 'Norway', 'Winnipeg'],
  ])('%j is not in %s, and has only guesses', async (text, area, name) => {
    const { rows, missedArea } = await gazetteer.search(text, 'en');
    expect([missedArea, rows[0]?.name]).toEqual([area, name]);
    expect(rows.filter(({ isGuess }) => !isGuess)).toEqual([]);
  });
});

describe('field case: a postal code', () => {
  test.each([
    ['R3C 4T3', 'Winnipeg', 49.89, -97.14],
    ['r3c-4', 'Winnipeg', 49.89, -97.14],
    ['12345 Main St, Winnipeg, MB R3C 4T3', 'Winnipeg', 49.89, -97.14],
    ['T2P', 'Calgary', 51.05, -114.07],
    ['S6V 1A1', 'Prince Albert', 53.2, -105.77],
    ['58102', 'Fargo', 46.92, -96.83],
    ['ND 58102-1234', 'Fargo', 46.92, -96.83],
    ['Springfield 05156', 'Springfield', 43.3, -72.48],
  ])('%j is in %s', async (text, name, lat, lon) => {
    const row = await first(text);
    expect(row).toMatchObject({ name, isGuess: false, postalCode: expect.any(String) });
    expect(row && distanceKm(row, { lat, lon })).toBeLessThan(3);
  });

  test.each([
    ['X0A 0H0', 'rural'],
    ['00000', 'unknown'],
    ['SW1A 1AA', 'unknown'],
  ])('%j is %s, and says so', async (text, postalCode) => {
    expect(await gazetteer.search(text, 'en')).toEqual({ rows: [], postalCode });
  });

  test.each([
    ['75001 Paris', 'FR'],
    ['Iqaluit NU X0A 0H0', 'CA'],
    ['Aviemore PH22 1RH', 'GB'],
  ])('in %j gives way to the town', async (text, countryCode) => {
    expect(await first(text)).toMatchObject({ countryCode, kind: 'town', isGuess: false });
  });
});

test.each([
  ['big white', { name: 'Big White', kind: 'ski' }],
  ['big white ski resort', { name: 'Big White', kind: 'ski' }],
  ['katahdin', { name: 'Mount Katahdin', kind: 'summit', elevationM: 1606 }],
  ['mount hood', { kind: 'summit', region: 'Oregon' }],
  ['mt mckinley alaska', { name: 'Denali', kind: 'summit' }],
  ['mount everest', { lon: expect.closeTo(86.925, 2) }],
  ['summit station', { countryCode: 'GL' }],
  ['lake mille lacs', { name: 'Mille Lacs Lake' }],
  ['IAD', { name: 'Washington Dulles (IAD)', kind: 'airport', region: 'Virginia' }],
  ['Denver (DEN)', { kind: 'airport' }],
  ['winnipeg airp', { kind: 'airport', region: 'Manitoba' }],
])('field case: %j, away from any village, is found', async (text, row) => {
  expect(await first(text)).toMatchObject({ ...row, isGuess: false });
});

test.each([
  ['north york', 'North York', 'Ontario', false],
  ['scarborough', 'Scarborough', 'Ontario', false],
  ['sudbury', 'Greater Sudbury', 'Ontario', false],
  ['ottowa', 'Ottawa', 'Ontario', true],
  ['minn', 'Minneapolis', 'Minnesota', false],
  ['orleans, ottawa', 'Orléans', 'Ontario', false],
  ['Fort McKay', 'Fort McKay First Nation', 'Alberta', false],
  ['fort chip', 'Fort Chipewyan', 'Alberta', false],
  ['parc national banff', 'Banff National Park', 'Alberta', false],
  ['gatineau park', 'Gatineau', 'Quebec', true],
  ['Winnipeg, Nowhere', 'Winnipeg', 'Manitoba', true],
])('%j leads with %s, %s (a guess: %s)', async (text, name, region, isGuess) => {
  expect(await first(text)).toMatchObject({ name, region, isGuess });
});

test.each(['rainier', 'vail', 'park city', 'lake louise', 'denver', 'Ord'])(
  '%j is a town first',
  async (text) => {
    expect(await first(text)).toMatchObject({ kind: 'town', isExact: true });
  },
);

test('many towns of one name do not bury the summit and the lake', async () => {
  const kinds = (await rowsFor('washington', 'en')).slice(0, 7).map(({ kind }) => kind);
  expect(kinds).toEqual(expect.arrayContaining(['town', 'summit', 'lake']));
});

test('among equals the one near the last viewed place leads, but no village leads a great city', async () => {
  const [boston, toronto] = [
    { lat: 42.36, lon: -71.06 },
    { lat: 43.65, lon: -79.38 },
  ];
  expect((await first('portland'))?.region).toBe('Oregon');
  expect((await first('portland', boston))?.region).toBe('Maine');
  expect((await first('kingston', toronto))?.region).toBe('Ontario');
  expect((await first('paris', toronto))?.country).toBe('France');
});

test.each([
  ['rouyn', 'Rouyn-Noranda'],
  ['winnipesaukee', 'Lake Winnipesaukee'],
  ['algonquin provincial park', 'Algonquin Park'],
  ['parc de la gaspesie', 'Parc national de la Gaspésie'],
  ['yoho np', 'Yoho National Park'],
])('%j is %s for sure, before any larger place that sounds like it', async (text, name) => {
  expect(await first(text)).toMatchObject({ name, isGuess: false });
});

test('"np" is Nepal only after a place that lies there', async () => {
  expect((await gazetteer.search('jasper np', 'en')).missedArea).toBeUndefined();
  expect(await first('pokhara np')).toMatchObject({ country: 'Nepal', isGuess: false });
});

test.each([
  ['mt marcy', 1629],
  ['grossglockner', 3798],
])('%j has its true height, though one source lists it lower', async (text, elevationM) => {
  expect(await first(text)).toMatchObject({ kind: 'summit', elevationM });
});

test('a town comes first for its name, unless it is far away and an outdoor namesake is a day trip', async () => {
  const stJohns = { lat: 47.56, lon: -52.71 };
  expect(await first('gros morne')).toMatchObject({ kind: 'town', country: 'Haiti' });
  expect((await rowsFor('gros morne', 'en', stJohns)).slice(0, 2)).toMatchObject([
    { country: 'Canada' },
    { kind: 'town', country: 'Haiti' },
  ]);
});

test.each(['saskatoon weather', 'weather in Saskatoon', 'météo saskatoon'])(
  '%j is Saskatoon',
  async (text) => {
    expect(await first(text)).toMatchObject({ name: 'Saskatoon', isGuess: false });
  },
);
