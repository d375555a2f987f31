import { labelsIn } from '@windchill/core/places/labels';
import type { Place } from '@windchill/core/places/place';
import { expect, test } from 'vitest';

import { pointWords } from './point-words';
import { gazetteer } from '../../../../gazetteer/test/open-gazetteer';

const sources = { ...gazetteer, words: pointWords };
const lost = () => Promise.reject(new Error('The download failed'));
const withoutList = { words: pointWords, nearest: lost, search: lost };

const WHISTLER = {
  name: 'Whistler',
  region: 'British Columbia',
  country: 'Canada',
  lat: 50.1182,
  lon: -122.954,
};
const ROBLIN = { name: 'Near Roblin', region: 'Manitoba', country: 'Canada', lat: 51.3, lon: -101.5 };

test.each<[Place, Partial<Place>]>([
  [WHISTLER, { region: 'Colombie-Britannique' }],
  [{ ...WHISTLER, name: 'The cabin' }, { region: 'Colombie-Britannique' }],
  [ROBLIN, { name: 'Près de Roblin' }],
  [
    { name: 'Near Iqaluit', region: 'Nunavut', country: 'Canada', lat: 63.9, lon: -68.5 },
    { name: 'Près d’Iqaluit' },
  ],
  [{ name: '75.12°N 40.50°W', lat: 75.123456, lon: -40.5 }, { name: '75,12°N 40,50°O' }],
])('the labels of $0.name follow the language, and come back', async (place, changed) => {
  const french = { ...place, ...(await labelsIn(place, 'fr', sources)) };
  expect(french).toEqual({ ...place, ...changed, labelLanguage: 'fr' });
  expect({ ...french, ...(await labelsIn(french, 'en', sources)) }).toEqual({
    ...place,
    labelLanguage: 'en',
  });
});

test.each([
  { name: 'Near the lake' },
  { name: 'Near Paris' },
  { name: '10.00°N 10.00°E' },
  { name: 'Near Roblin', nameTyped: true },
  { name: '51.30°N 101.50°W', nameTyped: true },
])('the typed name $name is final, also from a release that did not mark it', async (typed) => {
  await expect(labelsIn({ ...ROBLIN, ...typed }, 'fr', sources)).resolves.toMatchObject({ name: typed.name });
});

test('a place over a border does not take the region of the nearest town', async () => {
  await expect(labelsIn({ ...WHISTLER, region: 'Alberta' }, 'fr', sources)).resolves.toMatchObject({
    region: 'Alberta',
  });
});

test('a point saved without the list of places is named once the list is there', async () => {
  const point = { name: '63.75°N 68.52°W', lat: 63.747, lon: -68.5173 };
  const waiting = await labelsIn(point, 'fr', withoutList);
  expect(waiting).toEqual({ name: '63,75°N 68,52°O' });
  await expect(labelsIn({ ...point, ...waiting }, 'fr', sources)).resolves.toMatchObject({
    name: 'Iqaluit',
    region: 'Nunavut',
  });
});
