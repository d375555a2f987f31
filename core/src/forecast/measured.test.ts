import { expect, test } from 'vitest';

import { measurementsOf } from './measured';
import { NOW_MS } from '../../../test/forecasts';
import { makeStation } from '../../../test/stations';

test.each([
  [{ distanceKm: 50 }, true],
  [{ distanceKm: 50.1 }, false],
  [{ elevationM: 530 }, true],
  [{ elevationM: 531 }, false],
  [{ elevationM: -71 }, false],
  [{ time: '2027-01-07T16:35:00-05:00' }, true],
  [{ time: '2027-01-07T16:34:00-05:00' }, false],
  [{ time: '2027-01-07T19:00:00-05:00' }, false],
])('at 230 m and 18:04, a station with %j counts: %s', (change, counts) => {
  expect(measurementsOf([makeStation(change)], 230, NOW_MS)).toHaveLength(Number(counts));
});

test('a calm station keeps its category, and counts where the height of the place is unknown', () => {
  const calm = makeStation({ tempC: -45, windKmh: 3.7, elevationM: 2000 });
  expect(measurementsOf([calm], undefined, NOW_MS)).toMatchObject([{ kind: 'tooCalm', category: 'severe' }]);
});
