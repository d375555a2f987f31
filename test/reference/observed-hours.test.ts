import { assess, categoryOf } from '@windchill/core/exposure/exposure';
import { shownTemp } from '@windchill/core/exposure/units';
import { expect, test } from 'vitest';

import { referencePath } from './recordings';
import { readTable } from '../tables/read-table';

const hours = readTable(referencePath('wind-chill', 'eccc-observed-hours.csv'))
  .map(([, , tempC, windKmh, publishedC]) => ({ ...assess(tempC, windKmh), publishedC }))
  .filter(({ publishedC }) => !Number.isNaN(publishedC));

test('all 6,564 observed hours at or above 4.8 km/h show the wind chill that ECCC published', () => {
  const windy = hours.filter(({ kind }) => kind === 'windChill');
  expect(windy).toHaveLength(6564);
  expect(windy.filter(({ valueC, publishedC }) => shownTemp(valueC, 'C') !== publishedC)).toEqual([]);
});

test('all 721 observed light-wind hours have the category of the value that ECCC published', () => {
  const calm = hours.filter(({ kind }) => kind === 'tooCalm');
  expect(calm).toHaveLength(721);
  expect(calm.filter(({ category, publishedC }) => category !== categoryOf(publishedC))).toEqual([]);
});
