import { expect, test } from 'vitest';

import { checkName, coarsen, distanceKm, isSamePlace, nameAmong, placeKey } from './place';

test('coordinates are rounded to two decimals, with longitudes wrapped', () => {
  expect(coarsen({ lat: 49.8951, lon: 262.8616 })).toEqual({ lat: 49.9, lon: -97.14 });
  expect(placeKey({ lat: -0.001, lon: 5 })).toBe('0.00,5.00');
});

test('a height is part of the forecast’s key, to ten metres', () => {
  const keys = [undefined, 0, -4, 1_915, 1_924].map((elevationM) => placeKey({ lat: 1, lon: 2, elevationM }));
  expect(keys).toEqual(['1.00,2.00', '1.00,2.00,0m', '1.00,2.00,0m', '1.00,2.00,1920m', '1.00,2.00,1920m']);
});

test('places within 0.01° are the same, also across the antimeridian', () => {
  expect(isSamePlace({ lat: 49.88, lon: -97.15 }, { lat: 49.89, lon: -97.14 })).toBe(true);
  expect(isSamePlace({ lat: 49.88, lon: -97.15 }, { lat: 49.891, lon: -97.15 })).toBe(false);
  expect(isSamePlace({ lat: 0, lon: 179.996 }, { lat: 0, lon: -179.996 })).toBe(true);
});

test('distance follows the globe over a pole', () => {
  expect(distanceKm({ lat: 89.5, lon: 0 }, { lat: 89.5, lon: 180 })).toBeCloseTo(111.2, 1);
});

test('a name is any line of text of up to 60 characters', () => {
  expect(checkName('  <b>The\ncabin</b> ')).toEqual({ kind: 'ok', name: '<b>The cabin</b>' });
  expect([' ', '🥶'.repeat(60), 'a'.repeat(61)].map((name) => checkName(name).kind)).toEqual([
    'empty',
    'ok',
    'tooLong',
  ]);
});

test('a name with nothing to see is no name, and a direction override is dropped', () => {
  for (const blank of ['\u200b', '\u202e ', '\u3164\ufe0f'])
    expect(checkName(blank)).toEqual({ kind: 'empty' });
  expect(checkName('\u202eHome')).toEqual({ kind: 'ok', name: 'Home' });
  for (const name of ['👩\u200d👧', 'می\u200cروم']) expect(checkName(name)).toEqual({ kind: 'ok', name });
});

test('only namesakes are named with their region, or else their country', () => {
  const places = [
    { name: 'Portland', region: 'Maine', country: 'United States' },
    { name: 'Portland', country: 'Jamaica' },
    { name: 'Portland' },
    { name: 'Bangor', region: 'Maine' },
  ].map((labels) => ({ ...labels, lat: 0, lon: 0 }));
  expect(places.map((place) => nameAmong(places, place))).toEqual([
    'Portland, Maine',
    'Portland, Jamaica',
    'Portland',
    'Bangor',
  ]);
});
