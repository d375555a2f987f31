import fc from 'fast-check';
import { expect, test } from 'vitest';

import { type Limit, MEASURES, type Routine } from './choices';
import { scheduleOf } from './schedule';
import { judge, type Minute, minutesOf } from '../../../test/by-the-minute';
import { AUTUMN, SPRING } from '../../../test/clock-changes';
import { makeForecast, NOW_MS, type Scene } from '../../../test/forecasts';
import { randomWeather } from '../../../test/random-forecasts';
import { round } from '../exposure/units';
import { DAY_MS, formatStamp } from '../forecast/local-time';
import { viewOf } from '../forecast/view';

const daily = (startMin: number, endMin = startMin, own: Partial<Routine> = {}): Routine => ({
  id: 'a',
  name: 'Routine',
  startMin,
  endMin,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  ...own,
});
const SCHOOL = daily(465, 495, { weekdays: [1, 2, 3, 4, 5] });
const NIGHT = daily(1320, 1800);
const chill = (valueC: number): Limit => ({ measure: 'windChill', valueC });
const coldAt = (part: string): Scene => ({ readingAt: (time) => time.includes(part) && { tempC: -40 } });
const friday = (time: string) => Date.parse(`2027-01-08T${time}:00-05:00`);

function occurrences(routine: Routine, scene: Scene, nowMs = scene.asOfMs ?? NOW_MS) {
  return scheduleOf(routine, viewOf(makeForecast(scene), nowMs), { limit: chill(-40), tempUnit: 'C' })
    .occurrences;
}

function bruteForce(minutes: Minute[], { startMin, endMin, weekdays, ownSpeedKmh }: Routine, limit: Limit) {
  const today = Math.floor(minutes[0].wall / 1440);
  return Array.from({ length: 11 }, (_, index) => today - 1 + index).flatMap((day) => {
    // The minute after a jump stands for all that the clocks skipped.
    const inside = ({ wall }: Minute, index: number) =>
      wall >= day * 1440 + startMin &&
      Math.min(wall, (minutes[index - 1]?.wall ?? wall) + 1) <= day * 1440 + endMin;
    const last = minutes.findLastIndex(inside);
    const over = last < (endMin > startMin ? 1 : 0);
    if (over || !weekdays.includes(new Date(day * DAY_MS).getUTCDay())) return [];
    const first = minutes.findIndex(({ wall }) => wall >= day * 1440 + startMin);
    const { rankC, airC, complete, hazards } = judge(minutes.slice(first, last + 1), ownSpeedKmh);
    const past = round(limit.measure === 'air' ? airC : rankC) <= limit.valueC;
    const verdict = past ? 'past' : complete ? 'notPast' : 'unknown';
    return {
      date: new Date(day * DAY_MS).toISOString().slice(0, 10),
      toMs: minutes[last].ms,
      rankC,
      hazards,
      verdict,
    };
  });
}

const randomRoutine = fc
  .record({
    startMin: fc.oneof(
      fc.nat(1439),
      fc.nat(23).map((hour) => hour * 60),
    ),
    lengthMin: fc.oneof(fc.constantFrom(0, 15, 60, 480, 1440), fc.nat(1440)),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 4 }),
    ownSpeedKmh: fc.constantFrom(undefined, 10, 50),
    limit: fc.record({ measure: fc.constantFrom(...MEASURES), valueC: fc.integer({ min: -60, max: -20 }) }),
  })
  .map(({ startMin, lengthMin, ...own }) => ({ ...daily(startMin, startMin + lengthMin), ...own }));

test('routines equal a search by the minute, on forecasts with gaps, calm hours, hazards and both clock changes', () => {
  const met = new Set<unknown>();
  fc.assert(
    fc.property(
      randomWeather,
      fc.array(randomRoutine, { minLength: 4, maxLength: 4 }),
      ({ forecast, nowMs }, routines) => {
        const minutes = minutesOf(forecast, nowMs, 11 * 24 + 2);
        for (const routine of routines) {
          const found = scheduleOf(routine, viewOf(forecast, nowMs), {
            limit: null,
            tempUnit: 'C',
          }).occurrences;
          for (const { verdict, hazards, worst, from, to, underWay } of found)
            [verdict, ...hazards, worst?.kind, to.offsetMin - from.offsetMin, underWay].forEach((each) =>
              met.add(each),
            );
          expect(
            found.map(({ date, to, worst, hazards, verdict }) => ({
              date,
              toMs: to.ms,
              rankC: worst?.rankC ?? Infinity,
              hazards: [...hazards].sort(),
              verdict,
            })),
          ).toEqual(bruteForce(minutes, routine, routine.limit));
        }
      },
    ),
    { numRuns: 40 },
  );
  expect([...met]).toEqual(
    expect.arrayContaining([
      'past',
      'notPast',
      'unknown',
      'tooCalm',
      'wetCold',
      'blowingSnow',
      60,
      -60,
      true,
    ]),
  );
}, 60_000);

test('a routine comes round on its weekdays, and today’s is gone once it is over', () => {
  expect(occurrences(SCHOOL, {}).map(({ date }) => Number(date.slice(8)))).toEqual([8, 11, 12, 13, 14, 15]);
  expect(occurrences(SCHOOL, {}, friday('08:14'))[0]).toMatchObject({ date: '2027-01-08', underWay: true });
  expect(occurrences(SCHOOL, {}, friday('08:15'))[0]).toMatchObject({ date: '2027-01-11', underWay: false });
});

test('08:55, between −23 at 08:00 and −36 at 09:00, is −35 and past a limit of −27', () => {
  const scene: Scene = { readingAt: (time) => ({ tempC: time.includes('T09') ? -22.6 : -12.6 }) };
  const [{ worst, verdict }] = occurrences(daily(535, 535, { limit: chill(-27) }), scene);
  expect([round(worst.valueC), formatStamp(worst.at), verdict]).toEqual([
    -35,
    '2027-01-08T08:55:00-05:00',
    'past',
  ]);
});

test('a routine’s own limit stands in place of the person’s, colder or milder', () => {
  const verdicts = (scene: Scene) =>
    [undefined, chill(-27), chill(-65)].map((limit) => occurrences({ ...SCHOOL, limit }, scene)[0].verdict);
  expect(verdicts({})).toEqual(['notPast', 'past', 'notPast']);
  expect(verdicts(coldAt('08T'))).toEqual(['past', 'past', 'notPast']);
});

test('own speed is a headwind: it gives calm air a wind chill, but blows no snow', () => {
  const scene: Scene = { readingAt: () => ({ windKmh: 0, sky: 'snow' }) };
  const [{ worst, hazards }] = occurrences({ ...SCHOOL, ownSpeedKmh: 50 }, scene);
  expect([worst.kind, round(worst.valueC), hazards]).toEqual(['windChill', -35, []]);
});

test('a night shift belongs to the day it starts on, and while under way counts what is left of it', () => {
  const [whole] = occurrences(NIGHT, coldAt('08T04'));
  expect([whole.date, whole.verdict, formatStamp(whole.worst.at)]).toEqual([
    '2027-01-07',
    'past',
    '2027-01-08T04:00:00-05:00',
  ]);
  expect(occurrences(NIGHT, coldAt('08T01'), friday('02:00'))[0]).toMatchObject({
    date: '2027-01-07',
    verdict: 'notPast',
  });
});

test('nothing is interpolated across a missing hour: it is unknown, unless a known one is past the limit', () => {
  const gap: Scene = { readingAt: (time) => (time.includes('08T09') ? null : {}) };
  expect(occurrences(daily(510), gap)[0]).toMatchObject({ verdict: 'unknown', worst: null });
  expect(occurrences(daily(480), gap)[0].verdict).toBe('notPast');
  expect(occurrences(NIGHT, {}).at(-1)).toMatchObject({ date: '2027-01-16', verdict: 'unknown' });
  expect(occurrences(NIGHT, coldAt('16T23')).at(-1)).toMatchObject({ verdict: 'past', complete: false });
});

test('in the hour under way the headline counts, even where the next hour is missing', () => {
  const scene: Scene = { current: { tempC: -40 }, readingAt: (_, index) => (index === 1 ? null : {}) };
  expect(occurrences(daily(18 * 60 + 30), scene)[0]).toMatchObject({ verdict: 'past', complete: false });
});

test('an air limit goes by the coldest air, which need not be the worst exposure', () => {
  const scene: Scene = { readingAt: (time) => time.includes('08T07') && { tempC: -25, windKmh: 5 } };
  const [first] = occurrences(daily(420, 480, { limit: { measure: 'air', valueC: -25 } }), scene);
  expect(first).toMatchObject({ verdict: 'past', deciding: { tempC: -25 }, worst: { tempC: -20 } });
});

test('a time that the clocks repeat counts both times, and one that they skip the moment after', () => {
  for (const cold of ['07T01:00:00-05:00', '07T02:00:00-06:00'])
    expect(occurrences(daily(90), { ...AUTUMN, ...coldAt(cold) })[0].verdict).toBe('past');
  expect(formatStamp(occurrences(daily(150), SPRING)[0].worst.at)).toBe('2027-03-14T03:00:00-05:00');
});
