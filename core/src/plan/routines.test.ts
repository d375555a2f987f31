import { expect, test } from 'vitest';

import type { ShownLimit } from './limit';
import { occurrencesOf, withRoutine } from './routines';
import { timelineOf } from './timeline';
import { AUTUMN, SPRING } from '../../../test/clock-changes';
import { makeForecast, NOW_MS, type Scene, WINNIPEG } from '../../../test/forecasts';
import { placeTime } from '../forecast/hours';
import { formatStamp } from '../forecast/local-time';
import { viewOf } from '../forecast/view';

const named = (id: string, startMin = 0, endMin = startMin, weekdays = [0, 1, 2, 3, 4, 5, 6]) => ({
  id,
  name: id,
  startMin,
  endMin,
  weekdays,
});
const SCHOOL = named('07:45–08:15', 465, 495, [1, 2, 3, 4, 5]);
const NIGHT = named('22:00–06:00', 1320, 1800);
const LIMIT: ShownLimit = { measure: 'windChill', valueC: -40, unit: 'C' };
const coldAt = (prefix: string): Scene => ({ readingAt: (time) => time.includes(prefix) && { tempC: -30 } });
const friday = (time: string) => Date.parse(`2027-01-08T${time}:00-05:00`);

function occurrences(routine: typeof SCHOOL, scene: Scene, nowMs = scene.asOfMs ?? NOW_MS, limit = LIMIT) {
  const forecast = makeForecast(scene);
  return occurrencesOf(
    routine,
    timelineOf(viewOf(forecast, nowMs), WINNIPEG),
    placeTime(forecast, nowMs),
    limit,
  );
}

test('a routine comes round on its weekdays, and today’s is gone once it is over', () => {
  expect(occurrences(SCHOOL, {}).map(({ date }) => date.slice(8))).toEqual([
    '08',
    '11',
    '12',
    '13',
    '14',
    '15',
  ]);
  expect(occurrences(SCHOOL, {}, friday('08:14'))[0]?.date).toBe('2027-01-08');
  expect(occurrences(SCHOOL, {}, friday('08:15'))[0]?.date).toBe('2027-01-11');
});

test('07:45–08:15 touches two hours, 08:00–09:00 and the moment 08:00 only one', () => {
  const touched = (routine: typeof SCHOOL) =>
    ['06', '07', '08', '09'].filter(
      (hour) => occurrences(routine, coldAt(`08T${hour}`))[0]?.verdict === 'past',
    );
  expect([SCHOOL, named('hour', 480, 540), named('moment', 480)].map(touched)).toEqual([
    ['07', '08'],
    ['08'],
    ['08'],
  ]);
});

test('a night shift belongs to the day it starts on, and while under way counts what is left of it', () => {
  expect(occurrences(NIGHT, coldAt('08T01'))[0]).toMatchObject({ date: '2027-01-07', verdict: 'past' });
  expect(occurrences(NIGHT, coldAt('08T01'), friday('02:00'))[0]).toMatchObject({
    date: '2027-01-07',
    verdict: 'notPast',
  });
});

test('a missing hour makes it unknown, unless a known one is already past the limit', () => {
  expect(occurrences(NIGHT, {}).at(-1)).toMatchObject({
    date: '2027-01-16',
    verdict: 'unknown',
    complete: false,
  });
  expect(occurrences(NIGHT, coldAt('16T23')).at(-1)).toMatchObject({ verdict: 'past', complete: false });
  expect(occurrences(SCHOOL, { readingAt: () => null })[0]).toMatchObject({
    verdict: 'unknown',
    worst: null,
  });
});

test('an air limit goes by the coldest air, which need not be the worst exposure', () => {
  const scene: Scene = { readingAt: (time) => time.includes('08T07') && { tempC: -25, windKmh: 5 } };
  const [first] = occurrences(SCHOOL, scene, NOW_MS, { measure: 'air', valueC: -25, unit: 'C' });
  expect(first).toMatchObject({ verdict: 'past', lowestAirC: -25, worst: { tempC: -20 } });
});

test('a time that the clocks repeat takes both hours, and one that they skip the hour after', () => {
  for (const offset of ['-05:00', '-06:00']) {
    expect(
      occurrences(named('01:30', 90), { ...AUTUMN, ...coldAt(`07T01:00:00${offset}`) })[0]?.verdict,
    ).toBe('past');
  }
  const [skipped] = occurrences(named('02:30', 150), SPRING);
  expect(skipped?.worst && formatStamp(skipped.worst.at)).toBe('2027-03-14T03:00:00-05:00');
});

test('saving twice keeps one routine, and an undone deletion returns to its position', () => {
  const [a, b, c] = [named('a'), named('b'), named('c')];
  expect(withRoutine(withRoutine([a], b), { ...b, name: 'B' })).toEqual([a, { ...b, name: 'B' }]);
  expect(withRoutine([a, c], b, 1)).toEqual([a, b, c]);
});
