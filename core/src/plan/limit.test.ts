import { expect, test } from 'vitest';

import { isPast, limitOutlookOf, type ShownLimit } from './limit';
import { makeForecast, NOW_MS, type Scene } from '../../../test/forecasts';
import { assess } from '../exposure/exposure';
import { shownTemp, toCelsius } from '../exposure/units';
import { DAY_MS, parseStamp } from '../forecast/local-time';
import { viewOf } from '../forecast/view';

const limit: ShownLimit = { measure: 'windChill', valueC: -27, unit: 'C' };
const at = (time: string) => parseStamp(`2027-01-${time}:00:00-05:00`);
const COLD = { tempC: -20 };

/** Mild but for these hours, counted from Thursday 18:00. */
function outlook(
  hours: Record<number, ReturnType<NonNullable<Scene['readingAt']>>>,
  scene: Scene = {},
  nowMs = NOW_MS,
) {
  const forecast = makeForecast({
    ...scene,
    readingAt: (_, index) => (index in hours ? hours[index] : { tempC: -5 }),
  });
  return limitOutlookOf(viewOf(forecast, nowMs), limit);
}

test('an hour is past the limit when the displayed numbers say so', () => {
  const air = { ...limit, measure: 'air' } as const;
  expect([-26.4, -26.5, -27, -28].map((tempC) => isPast(air, assess(tempC, 30)))).toEqual([
    false,
    true,
    true,
    true,
  ]);
  // −26.5 °C shows as −16 °F, and the limit as −17 °F.
  expect(isPast({ ...air, unit: 'F' }, assess(-26.5, 30))).toBe(false);
  expect([-15.3, -15.5].map((tempC) => isPast(limit, assess(tempC, 30)))).toEqual([false, true]);
});

test('every whole limit typed in °F stays that number', () => {
  for (let typed = -94; typed <= 68; typed++) expect(shownTemp(toCelsius(typed, 'F'), 'F')).toBe(typed);
});

test('the next spell runs from its first hour to the end of its last', () => {
  const { next, again, firstUnknown, days } = outlook({ 9: COLD, 10: COLD, 60: COLD });
  expect(next).toEqual({ from: at('08T03'), to: at('08T05'), openEnded: false, byLightWind: false });
  expect([again, firstUnknown]).toEqual([at('10T06'), null]);
  expect([...days.values()].slice(0, 4)).toEqual(['notPast', 'past', 'notPast', 'past']);
  expect(days.size).toBe(10);
});

test('a calm hour counts by its exposure, and light wind is named only where that decides', () => {
  expect(outlook({ 2: { tempC: -24, windKmh: 4 } }).next?.byLightWind).toBe(true);
  expect(outlook({ 2: { tempC: -30, windKmh: 4 } }).next?.byLightWind).toBe(false);
  expect(outlook({ 2: { tempC: -24, windKmh: 0 } }).next).toBeNull();
});

test('a missing hour neither ends a spell for certain nor clears a day', () => {
  expect(outlook({ 2: null, 9: COLD, 10: null, 60: COLD })).toMatchObject({
    again: null,
    next: { openEnded: true },
    firstUnknown: at('07T20'),
  });
  const { next, firstUnknown, days } = outlook({ 9: null });
  expect([next, firstUnknown, days.get('2027-01-08')]).toEqual([null, at('08T03'), 'unknown']);
});

test('a current reading past the limit counts, though its hour’s forecast is milder', () => {
  expect(outlook({}, { current: COLD }).next).toMatchObject({ from: at('07T18'), to: at('07T19') });
});

test('a forecast that has run out says nothing about the limit', () => {
  expect(outlook({}, {}, NOW_MS + 11 * DAY_MS)).toMatchObject({
    next: null,
    firstUnknown: { ms: NOW_MS + 11 * DAY_MS },
    days: new Map(),
  });
});
