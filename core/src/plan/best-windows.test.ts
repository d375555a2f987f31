import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bestWindows, HORIZONS_HOURS, WINDOW_LENGTHS_MIN } from './best-windows';
import { ALLOWED_HOURS, MILDEST_HOUR, type WindowSearch } from './choices';
import { judge, type Minute, minutesOf } from '../../../test/by-the-minute';
import { AUTUMN } from '../../../test/clock-changes';
import { makeForecast, NOW_MS, type Scene, WINNIPEG } from '../../../test/forecasts';
import { randomWeather } from '../../../test/random-forecasts';
import { formatStamp, HOUR_MS, type LocalTime } from '../forecast/local-time';
import { isSunUp } from '../forecast/sun';
import { viewOf } from '../forecast/view';
import type { Coordinates } from '../places/place';

/** Every window that could be offered, best first. */
function bruteForce(minutes: Minute[], point: Coordinates, search: WindowSearch) {
  const ofDay = new Set<number>();
  for (let minute = search.startMin; minute < search.endMin; minute++) ofDay.add(minute % 1440);
  const dark = new Set(minutes.filter(({ ms, wall }) => wall % 15 === 0 && !isSunUp(point, ms)));
  const allowed = {
    any: () => true,
    daylight: (held: Minute[]) => !held.some((minute) => dark.has(minute)),
    span: (held: Minute[]) => held.slice(0, -1).every(({ wall }) => ofDay.has(wall % 1440)),
  }[search.allowed];
  return minutes
    .flatMap(({ ms, wall }, start) => {
      const held = wall % 15 === 0 ? minutes.slice(start, start + search.lengthMin + 1) : [];
      if (held.length <= search.lengthMin || !held.every(({ known }) => known) || !allowed(held)) return [];
      const { rankC, hazards, wet } = judge(held);
      return { fromMs: ms, toMs: held.at(-1).ms, rankC, hazard: hazards.length > 0, wet };
    })
    .sort(
      (a, b) =>
        +a.hazard - +b.hazard ||
        Math.min(b.rankC, 10) - Math.min(a.rankC, 10) ||
        +a.wet - +b.wet ||
        a.fromMs - b.fromMs,
    );
}

const randomSearch = fc
  .record({
    lengthMin: fc.constantFrom(...WINDOW_LENGTHS_MIN),
    aheadHours: fc.constantFrom(...HORIZONS_HOURS),
    allowed: fc.constantFrom(...ALLOWED_HOURS),
    startMin: fc.nat(1439),
    spanMin: fc.integer({ min: 60, max: 1440 }),
  })
  .map(({ spanMin, ...search }) => ({ ...search, endMin: search.startMin + spanMin }));

const range = ({ from, to }: { from: LocalTime; to: LocalTime }) =>
  `${formatStamp(from).slice(8, 16)}–${formatStamp(to).slice(11, 16)}`;

function find(scene: Scene, search: Partial<WindowSearch>, point: Coordinates = WINNIPEG) {
  const view = viewOf(makeForecast(scene), scene.asOfMs ?? NOW_MS);
  const found = bestWindows(view, point, { ...MILDEST_HOUR, ...search }, null);
  return { ...found, times: found.best.map(range) };
}

/** Mildest at 15:00, and a degree colder each day. */
const AFTERNOONS: Scene = {
  readingAt: (time) => ({
    tempC: -Math.abs(Number(time.slice(11, 13)) - 15) / 2 - Number(time.slice(8, 10)),
  }),
};

test('windows equal a search by the minute, on forecasts with gaps, calm hours, hazards and both clock changes', () => {
  const met = new Set<unknown>();
  fc.assert(
    fc.property(randomWeather, randomSearch, ({ forecast, point, nowMs }, search) => {
      const view = viewOf(forecast, nowMs);
      const { best } = bestWindows(view, point, search, null);
      const apartMs = Math.min(search.aheadHours / 12, 12) * HOUR_MS;
      let left = bruteForce(minutesOf(forecast, nowMs, search.aheadHours), point, search);
      for (const { from, to, worst, hazards, leeway } of best) {
        [best.length, worst.kind, hazards.length > 0, to.offsetMin - view.now.offsetMin].forEach((each) =>
          met.add(each),
        );
        expect(left[0]).toMatchObject({
          fromMs: from.ms,
          toMs: to.ms,
          rankC: worst.rankC,
          hazard: hazards.length > 0,
        });
        const asGood = left.filter(
          ({ fromMs, toMs, rankC, hazard }) =>
            fromMs >= leeway.from.ms &&
            toMs <= leeway.to.ms &&
            rankC >= Math.min(worst.rankC, 10) - 1 &&
            hazard === left[0].hazard,
        );
        expect(asGood).toHaveLength(((leeway.to.ms - to.ms + from.ms - leeway.from.ms) * 4) / HOUR_MS + 1);
        left = left.filter(
          ({ fromMs, toMs }) => toMs + apartMs <= leeway.from.ms || fromMs >= leeway.to.ms + apartMs,
        );
      }
      expect(best.length === 3 || left.length === 0).toBe(true);
    }),
    { numRuns: 100 },
  );
  expect([...met]).toEqual(expect.arrayContaining([0, 3, 'tooCalm', true, false, 60, -60]));
}, 60_000);

test('the three lie on different days, not side by side, and each says how far it can slide', () => {
  const { times, best } = find(AFTERNOONS, { lengthMin: 90, aheadHours: 72, allowed: 'daylight' });
  expect(times).toEqual(['08T14:15–15:45', '09T14:15–15:45', '10T14:15–15:45']);
  expect(range(best[0].leeway)).toBe('08T12:45–17:15');
});

test('an hour fits within 12:30–13:30, and at 15:57 no window has begun', () => {
  expect(find({}, { startMin: 750, endMin: 810 }).times).toEqual(['08T12:30–13:30']);
  expect(
    find({ ...AFTERNOONS, asOfMs: Date.parse('2027-01-07T15:57:00-05:00') }, { lengthMin: 45 }).times[0],
  ).toBe('07T16:00–16:45');
});

test('a window ranks by its worst moment, not its average', () => {
  const tempsC = [-30, -1, -19, -1, -30, -15, -15, -15];
  const scene: Scene = { readingAt: (_, index) => ({ tempC: tempsC[index] ?? -30 }) };
  expect(find(scene, { lengthMin: 120, allowed: 'any' }).times[0]).toBe('07T23:00–01:00');
});

test('a mild window with a hazard ranks after every cold one without', () => {
  const scene: Scene = { readingAt: (time) => time.includes('07T') && { tempC: 0, sky: 'freezingRain' } };
  expect(find(scene, {}).best.map(({ hazards }) => hazards)).toEqual([[], ['freezingRain']]);
});

test('a calm hour ranks by its exposure, not by the air temperature that it shows', () => {
  // Air −30° in light wind is worse than the other hours' wind chill of −33°.
  expect(find({ readingAt: (time) => time.includes('07T') && { tempC: -30, windKmh: 4 } }, {}).times[0]).toBe(
    '08T06:00–07:00',
  );
});

test('a day with nothing cold has a best window too, and in summer that is a dry one, not the hottest', () => {
  expect(find({ readingAt: (time) => ({ tempC: /T1[45]/.test(time) ? 9 : 5 }) }, {}).times[0]).toBe(
    '08T14:00–15:00',
  );
  const summer: Scene = {
    readingAt: (time) =>
      time.includes('07T') ? { tempC: 20, sky: 'rain' } : { tempC: /T1/.test(time) ? 35 : 18 },
  };
  expect(find(summer, {}).times[0]).toBe('08T06:00–07:00');
});

test('a window with a missing hour is not offered', () => {
  expect(find({ readingAt: (_, index) => (index % 2 === 1 ? null : {}) }, {})).toMatchObject({
    best: [],
    complete: false,
  });
});

test('a window lasts real hours across a clock change', () => {
  const scene = { ...AUTUMN, readingAt: (time: string) => /11-07T0[12]/.test(time) && { tempC: -5 } };
  expect(find(scene, { lengthMin: 120, allowed: 'any' }).times[0]).toBe('07T01:00–02:00');
});

test('daylight only keeps between sunrise and sunset, and allows nothing in the polar night', () => {
  expect(find({}, { lengthMin: 360, allowed: 'daylight' }).best.map(({ leeway }) => range(leeway))).toEqual([
    '08T09:30–17:45',
  ]);
  expect(find({}, { allowed: 'daylight' }, { lat: 82.5, lon: -62.3 })).toMatchObject({
    best: [],
    noHours: true,
  });
});
