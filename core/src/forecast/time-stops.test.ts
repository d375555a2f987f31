import { expect, test } from 'vitest';

import { formatStamp } from './local-time';
import { nearestStop, timeStops } from './time-stops';

const changing = (at: string, before: number, after: number) => (ms: number) => ({
  ms,
  offsetMin: ms < Date.parse(at) ? before : after,
});

test('the stops are whole hours of the place’s clock, from the hour under way to the end of day ten', () => {
  const stops = timeStops(Date.parse('2027-01-07T18:04:00+05:45'), (ms) => ({ ms, offsetMin: 345 }));
  expect(formatStamp(stops[0].at)).toBe('2027-01-07T18:00:00+05:45');
  expect(formatStamp(stops.at(-1).at)).toBe('2027-01-16T23:00:00+05:45');
  expect(stops).toHaveLength(6 + 9 * 24);
});

test('an hour that the clocks repeat is two stops, and the tenth day is still whole', () => {
  const stops = timeStops(Date.parse('2025-11-01T00:10:00-05:00'), changing('2025-11-02T07:00Z', -300, -360));
  expect(stops.filter(({ date }) => date === '2025-11-02')).toHaveLength(25);
  expect(formatStamp(stops.at(-1).at)).toBe('2025-11-10T23:00:00-06:00');
});

test('an hour that has passed or is skipped gives the nearest of that day', () => {
  const stops = timeStops(Date.parse('2026-03-06T15:30:00-06:00'), changing('2026-03-08T08:00Z', -360, -300));
  expect(nearestStop(stops, '2026-03-06', 6)).toBe(0);
  expect(formatStamp(stops[nearestStop(stops, '2026-03-08', 2.2)].at)).toBe('2026-03-08T03:00:00-05:00');
  expect(formatStamp(stops[nearestStop(stops, '2026-03-09', 24)].at)).toBe('2026-03-09T23:00:00-05:00');
});
