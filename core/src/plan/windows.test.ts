import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ALLOWED_HOURS, MILDEST_HOUR, type WindowSearch } from './choices';
import { mildestOf } from './mildest-hour';
import { timelineOf } from './timeline';
import { bestWindows, HORIZONS_HOURS, WINDOW_LENGTHS_HOURS } from './windows';
import { AUTUMN } from '../../../test/clock-changes';
import { makeForecast, NOW_MS, type Scene, WINNIPEG } from '../../../test/forecasts';
import { randomWeather } from '../../../test/random-forecasts';
import { assess } from '../exposure/exposure';
import { formatStamp, HOUR_MS } from '../forecast/local-time';
import type { Forecast } from '../forecast/schema';
import { isSunUp } from '../forecast/sun';
import { viewOf } from '../forecast/view';
import type { Coordinates } from '../places/place';

/** Works from the forecast's own text, minute by minute, and rescans every start for each pick. */
function bruteForce({ hourly }: Forecast, point: Coordinates, nowMs: number, search: WindowSearch) {
  const allowedMinutes = new Set<number>();
  for (let minute = search.startMin; minute < search.endMin; minute++) allowedMinutes.add(minute % 1440);
  const free = new Map<number, number>();
  for (const { time, tempC, windKmh } of hourly) {
    const ms = Date.parse(time);
    const clockMin = Number(time.slice(11, 13)) * 60 + Number(time.slice(14, 16));
    const allowed = {
      any: true,
      daylight: isSunUp(point, ms) && isSunUp(point, ms + HOUR_MS),
      span: Array.from({ length: 60 }).every((_, minute) => allowedMinutes.has((clockMin + minute) % 1440)),
    }[search.allowed];
    const ahead = ms + HOUR_MS > nowMs && ms + HOUR_MS <= nowMs + search.aheadHours * HOUR_MS;
    if (allowed && ahead) free.set(ms, assess(tempC, windKmh).rankC);
  }
  const hoursFrom = (ms: number) =>
    Array.from({ length: search.lengthMin / 60 }, (_, index) => ms + index * HOUR_MS);
  return [1, 2, 3].flatMap(() => {
    let best = { fromMs: 0, toMs: 0, worstC: -Infinity };
    for (const fromMs of free.keys()) {
      const worstC = Math.min(...hoursFrom(fromMs).map((ms) => free.get(ms) ?? -Infinity));
      if (worstC > best.worstC) best = { fromMs, toMs: fromMs + (search.lengthMin / 60) * HOUR_MS, worstC };
    }
    hoursFrom(best.fromMs).forEach((ms) => free.delete(ms));
    return best.fromMs ? best : [];
  });
}

const randomSearch = fc
  .record({
    lengthMin: fc.constantFrom(...WINDOW_LENGTHS_HOURS).map((hours) => hours * 60),
    aheadHours: fc.constantFrom(...HORIZONS_HOURS),
    allowed: fc.constantFrom(...ALLOWED_HOURS),
    startMin: fc.nat(95).map((quarters) => quarters * 15),
    spanMin: fc.integer({ min: 4, max: 96 }).map((quarters) => quarters * 15),
  })
  .map(({ spanMin, ...search }) => ({ ...search, endMin: search.startMin + spanMin }));

function find(scene: Scene, search: Partial<WindowSearch>, point: Coordinates = WINNIPEG) {
  const found = bestWindows(timelineOf(viewOf(makeForecast(scene), scene.asOfMs ?? NOW_MS), point), {
    ...MILDEST_HOUR,
    ...search,
  });
  const times = found.best.map(
    ({ from, to }) => `${formatStamp(from).slice(8, 16)}–${formatStamp(to).slice(11, 16)}`,
  );
  return { ...found, times };
}

test('best windows equal a brute-force search on random forecasts with gaps, calm hours and clock changes', () => {
  let offered = 0;
  fc.assert(
    fc.property(randomWeather, randomSearch, ({ forecast, point, nowMs }, search) => {
      const { best } = bestWindows(timelineOf(viewOf(forecast, nowMs), point), search);
      offered += best.length;
      expect(
        best.map(({ from, to, worst }) => ({ fromMs: from.ms, toMs: to.ms, worstC: worst.rankC })),
      ).toEqual(bruteForce(forecast, point, nowMs, search));
    }),
  );
  expect(offered).toBeGreaterThan(500);
});

test('Place’s mildest hour is the first window of the plan’s first search', () => {
  fc.assert(
    fc.property(randomWeather, ({ forecast, point, nowMs }) => {
      const { best, complete, nothingCold } = bestWindows(
        timelineOf(viewOf(forecast, nowMs), point),
        MILDEST_HOUR,
      );
      expect(mildestOf(viewOf(forecast, nowMs).next24)).toEqual({
        hour: best[0]?.worst ?? null,
        complete,
        nothingCold,
      });
    }),
  );
});

test('ties go to the earliest window, and windows share no hour', () => {
  expect(find({}, { lengthMin: 120 }).times).toEqual(['07T18:00–20:00', '08T06:00–08:00', '08T08:00–10:00']);
});

test('a window ranks by its worst hour, not its average', () => {
  const tempsC = [-1, -19, -1, -30, -15, -15, -15];
  const { times } = find(
    { readingAt: (_, index) => ({ tempC: tempsC[index] ?? -30 }) },
    { lengthMin: 180, allowed: 'any' },
  );
  expect(times.slice(0, 2)).toEqual(['07T22:00–01:00', '07T18:00–21:00']);
});

test('a calm hour ranks by its exposure, not by the air temperature that it shows', () => {
  // Air −30° in light wind is worse than the other hours' wind chill of −33°.
  expect(find({ readingAt: (_, index) => index === 0 && { tempC: -30, windKmh: 4 } }, {}).times[0]).toBe(
    '07T19:00–20:00',
  );
});

test('a window with a missing hour is not offered', () => {
  const found = find({ readingAt: (_, index) => (index % 2 === 1 ? null : {}) }, { lengthMin: 120 });
  expect(found).toMatchObject({ best: [], complete: false, nothingCold: false });
});

test('a window lasts real hours across a clock change', () => {
  const scene = { ...AUTUMN, readingAt: (time: string) => time.startsWith('2027-11-07T01') && { tempC: -5 } };
  expect(find(scene, { lengthMin: 120, allowed: 'any' }).times[0]).toBe('07T01:00–02:00');
});

test('daylight only keeps between sunrise and sunset, and allows nothing in the polar night', () => {
  expect(find({}, { lengthMin: 360, allowed: 'daylight' }).times).toEqual(['08T10:00–16:00']);
  expect(find({}, { allowed: 'daylight' }, { lat: 82.5, lon: -62.3 })).toMatchObject({
    best: [],
    noHours: true,
  });
});

test('nothing is cold only where hours are known and none has a category', () => {
  expect(find({ readingAt: () => ({ tempC: 18 }) }, {})).toMatchObject({ nothingCold: true, complete: true });
  expect(find({ readingAt: () => null }, {}).nothingCold).toBe(false);
  expect(find({ readingAt: () => ({ tempC: -3, windKmh: 0 }) }, {}).nothingCold).toBe(false);
});
