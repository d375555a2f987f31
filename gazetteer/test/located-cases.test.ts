import { distanceKm } from '@windchill/core/places/place';
import { expect, test } from 'vitest';

import cases from './located-cases.json';
import { gazetteer, rowsFor } from './open-gazetteer';

test.each(cases.search)('$kind: $query finds $name, in its place, by rank $withinRank', async (wanted) => {
  const towns = (await rowsFor(wanted.query, 'en')).slice(0, wanted.withinRank);
  expect(towns.filter((town) => distanceKm(town, wanted) <= cases.toleranceKm)).toContainEqual(
    expect.objectContaining({ name: wanted.name, countryCode: wanted.country }),
  );
});

test.each(cases.nearest)('$kind: the town nearest to $lat, $lon is $name', async (wanted) => {
  const town = await gazetteer.nearest(wanted, 'en');
  expect(town).toEqual(
    wanted.name &&
      expect.objectContaining({
        name: wanted.name,
        countryCode: wanted.country,
        distanceKm: expect.closeTo(wanted.km ?? 0, 0),
      }),
  );
});
