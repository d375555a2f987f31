import { expect, test } from 'vitest';

import { MAX_ROUTINES } from './choices';
import { schedulesOf, upcoming, withRoutine } from './routines';
import { makeForecast, NOW_MS, YELLOWKNIFE } from '../../../test/forecasts';
import { formatStamp } from '../forecast/local-time';
import { viewOf } from '../forecast/view';
import { defaultSettings } from '../user/settings';

const named = (id: string, startMin = 0, placeId?: string) => ({
  id,
  name: id,
  startMin,
  endMin: startMin,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  placeId,
});

const viewed = viewOf(makeForecast(), NOW_MS);
const north = viewOf(makeForecast({ offsetAt: () => -420, readingAt: () => ({ tempC: -35 }) }), NOW_MS);
const data = {
  routines: [named('north', 420, 'north'), named('here', 480), named('orphan', 600, 'deleted')],
  saved: [{ ...YELLOWKNIFE, id: 'north', createdAt: '' }],
  limit: { measure: 'windChill', valueC: -45 } as const,
  settings: defaultSettings({ regionCode: 'CA', languageCodes: ['en'] }),
};
const coming = (view: typeof north | null) =>
  upcoming(schedulesOf(data, viewed, () => view)).map(
    ({ schedule, next }) => `${schedule.routine.id} ${formatStamp(next.from).slice(11)} ${next.verdict}`,
  );

test('a routine goes by the clock and weather of its place, and by the viewed one’s once that is deleted', () => {
  expect(coming(north)).toEqual([
    'here 08:00:00-05:00 notPast',
    'north 07:00:00-07:00 past',
    'orphan 10:00:00-05:00 notPast',
  ]);
});

test('one whose place has no forecast is unknown, and never borrows the viewed weather', () => {
  expect(coming(null)[0]).toBe('north 07:00:00-05:00 unknown');
});

test('saving twice keeps one routine, and an undone deletion returns to its position if there is room', () => {
  const [a, b, c] = [named('a'), named('b'), named('c')];
  const full = Array.from({ length: MAX_ROUTINES }, (_, index) => named(String(index)));
  expect(withRoutine([a, b], { ...b, name: 'B' })).toEqual([a, { ...b, name: 'B' }]);
  expect(withRoutine([a, c], b, 1)).toEqual([a, b, c]);
  expect(withRoutine(full, b, 1)).toBeNull();
  expect(withRoutine(full, full[3])).toEqual(full);
});
