import { expect, test } from 'vitest';

import { defaultSettings } from './settings';
import {
  emptyUserData,
  savedAt,
  saveRefusal,
  viewedPlace,
  withViewed,
  withElevation,
  withListedHeight,
} from './user-data';

const HOME = { id: 'home', name: 'Home', lat: 49.8951, lon: -97.1384, createdAt: '' };
const FIX = { name: 'Winnipeg', lat: 49.89513, lon: -97.13843 };
const empty = emptyUserData(defaultSettings({ regionCode: 'CA', languageCodes: [] }));
const data = { ...empty, saved: [HOME], lastViewed: FIX };

test('a fix 4 m from a saved place has its name and star, and is no new place', () => {
  expect([viewedPlace(data), savedAt(data.saved, FIX), saveRefusal(data.saved, FIX)]).toEqual([
    HOME,
    HOME,
    'duplicate',
  ]);
});

test('between two saved places, a point counts as the nearer', () => {
  const work = { ...HOME, id: 'work', lat: HOME.lat + 0.015 };
  expect(savedAt([HOME, work], { ...HOME, lat: HOME.lat + 0.009 })).toBe(work);
});

test('a summit beside a saved place keeps its own height', () => {
  const saved = [{ ...HOME, elevationM: 1_200 }];
  expect(viewedPlace({ ...data, saved })?.elevationM).toBe(1_200);
  expect(viewedPlace({ ...data, saved, lastViewed: { ...FIX, elevationM: 1_917 } })?.elevationM).toBe(1_917);
});

test('a saved place takes the height of a listed one only if it has that name, and no height of its own', () => {
  const summit = { ...FIX, name: HOME.name, elevationM: 1_917 };
  expect(withListedHeight(data, summit)).toEqual({ saved: [{ ...HOME, elevationM: 1_917 }] });
  expect(withListedHeight(data, { ...summit, name: 'Hut' })).toEqual({});
  expect(withListedHeight({ ...data, saved: [{ ...HOME, elevationM: 0 }] }, summit)).toEqual({});
});

test('a height is set and cleared on the viewed place and its saved copy alike', () => {
  const set = { ...data, ...withElevation(data, HOME, 0) };
  expect([viewedPlace(set)?.elevationM, set.saved[0].elevationM]).toEqual([0, 0]);
  expect(viewedPlace({ ...set, ...withElevation(set, HOME, undefined) })).toEqual(HOME);
});

test('the last eight places viewed are kept, each once', () => {
  const visits = [1, 2, 3, 4, 5, 6, 7, 8, 9, 5.001].map((lat) => ({ name: '', lat, lon: 0 }));
  const { recent } = visits.reduce((before, place) => ({ ...before, ...withViewed(before, place) }), empty);
  expect(recent.map(({ lat }) => lat)).toEqual([5.001, 9, 8, 7, 6, 4, 3, 2]);
});

test.each([
  ['US', 'C', { tempUnit: 'C', windUnit: 'mph', clock: '12h' }],
  ['US', undefined, { tempUnit: 'F', windUnit: 'mph', clock: '12h' }],
  ['CA', 'F', { tempUnit: 'F', windUnit: 'kmh', clock: '24h' }],
] as const)('field case: in %s, a phone set to %s starts with %o', (regionCode, tempUnit, settings) => {
  expect(defaultSettings({ regionCode, tempUnit, languageCodes: ['en'] })).toMatchObject(settings);
});
