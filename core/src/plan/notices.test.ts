import { describe, expect, test } from 'vitest';

import type { Routine } from './choices';
import { type Decision, type Notice, noticesOf } from './notices';
import { makeForecast, NOW_MS, type Scene, WINNIPEG, YELLOWKNIFE } from '../../../test/forecasts';
import { DAY_MS, formatStamp, HOUR_MS } from '../forecast/local-time';
import { mergeForecast, type StoredForecast } from '../forecast/merge';
import { defaultSettings } from '../user/settings';
import { emptyUserData, type UserData } from '../user/user-data';

const ALWAYS = { when: 'always', ahead: 'evening' } as const;
const IN_TROUBLE = { when: 'trouble', ahead: 'evening' } as const;
const MILD: Scene = { readingAt: () => ({ tempC: -5 }) };

const at = (dayAndTime: string) => Date.parse(`2027-01-${dayAndTime}:00-05:00`);
const recess = (change: Partial<Routine> = {}): Routine => ({
  id: 'recess',
  name: 'Recess',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  startMin: 615,
  endMin: 630,
  notify: ALWAYS,
  ...change,
});
const person = (...routines: Routine[]): UserData => ({
  ...emptyUserData(defaultSettings({ regionCode: 'CA', languageCodes: ['en'] })),
  lastViewed: WINNIPEG,
  limit: { measure: 'windChill', valueC: -27 },
  routines,
});
const brief = ({ at: time, outing, update }: Notice) =>
  [
    formatStamp(time).slice(8, 16),
    update && 'update',
    outing?.verdict ?? 'no forecast',
    ...(outing?.hazards ?? []),
  ]
    .filter(Boolean)
    .join(' ');

/** Each call plans again with the last one's decisions, as a phone does. */
function phone(...routines: Routine[]) {
  let earlier: Decision[] = [];
  return (forecast: StoredForecast | undefined, ms = NOW_MS, lastViewed = WINNIPEG) => {
    const plan = noticesOf(
      { ...person(...routines), lastViewed },
      {
        forecastOf: () => forecast,
        now: { ms, offsetMin: -300 },
        earlier,
      },
    );
    earlier = JSON.parse(JSON.stringify(plan.decisions));
    return plan.notices.map(brief);
  };
}

describe('when it speaks', () => {
  test('every time: each evening until the forecast is 48 hours old, and then once to say so', () => {
    expect(phone(recess())(makeForecast(MILD))).toEqual([
      '07T19:00 notPast',
      '08T19:00 notPast',
      '09T19:00 no forecast',
    ]);
  });

  test('a chosen time ahead, and only on its weekdays', () => {
    const plan = phone(recess({ weekdays: [1, 5], notify: { when: 'always', ahead: 30 } }));
    expect(plan(makeForecast())).toEqual(['08T09:45 past', '11T09:45 no forecast']);
  });

  test.each([
    ['nothing', { tempC: -5 }, []],
    ['the limit', {}, ['07T19:00 past']],
    ['a hazard', { tempC: -1, sky: 'freezingRain' }, ['07T19:00 notPast freezingRain']],
    ['a missing hour', null, ['07T19:00 unknown']],
  ] as const)('only in trouble: %s', (_, atTen, expected) => {
    const forecast = makeForecast({ readingAt: (time) => (time.includes('08T10') ? atTen : { tempC: -5 }) });
    const plan = phone(recess({ startMin: 540, endMin: 720, notify: IN_TROUBLE }));
    expect(plan(forecast)).toEqual([...expected, '09T19:00 no forecast']);
  });

  test('each routine goes by its own limit and place, and one that is off or has no place is silent', () => {
    const bus = recess({ id: 'bus', placeId: 'north', limit: { measure: 'windChill', valueC: -45 } });
    const data = {
      ...person(recess(), bus, recess({ id: 'off', notify: undefined })),
      saved: [{ ...YELLOWKNIFE, id: 'north', createdAt: '' }],
    };
    const circumstances = {
      forecastOf: ({ name }) => makeForecast({ readingAt: () => name === 'Yellowknife' && { tempC: -28 } }),
      now: { ms: NOW_MS, offsetMin: -300 },
    };
    expect(
      noticesOf(data, circumstances).notices.filter((notice) => notice.at.ms === at('07T19:00')),
    ).toMatchObject([
      { place: { name: 'Winnipeg' }, outing: { verdict: 'past', worst: { tempC: -20 } } },
      { place: { name: 'Yellowknife' }, outing: { verdict: 'notPast', worst: { tempC: -28 } } },
    ]);
    expect(noticesOf({ ...data, saved: [], lastViewed: null }, circumstances)).toEqual({
      notices: [],
      decisions: [],
    });
  });

  test.each([
    [-300, -240],
    [780, 720],
  ])('the evening is the place’s own, also as its offset goes from %i to %i', (before, after) => {
    const changeMs = Date.parse('2027-01-09T02:00Z') - before * 60_000;
    const asOfMs = changeMs - 14 * HOUR_MS;
    const forecast = makeForecast({ asOfMs, offsetAt: (ms) => (ms < changeMs ? before : after) });
    expect(phone(recess())(forecast, asOfMs)).toEqual([
      '08T19:00 past',
      '09T19:00 past',
      '10T19:00 no forecast',
    ]);
  });

  test('a preview looks past 48 hours, but not on a forecast that is already that old', () => {
    const next = (ms: number) => {
      const circumstances = {
        forecastOf: () => makeForecast(),
        now: { ms, offsetMin: -300 },
        assumeFresh: true,
      };
      return brief(noticesOf(person(recess({ weekdays: [1] })), circumstances).notices[0]);
    };
    expect([NOW_MS, at('10T12:00')].map(next)).toEqual(['10T19:00 past', '10T19:00 no forecast']);
  });

  test('no more than the 64 that iOS keeps, and those the soonest', () => {
    const notices = phone(...Array.from({ length: 30 }, (_, id) => recess({ id: String(id) })))(
      makeForecast(),
    );
    expect(notices).toHaveLength(64);
    expect(notices.filter((notice) => notice.endsWith('past'))).toHaveLength(60);
  });
});

describe('silence never means safe', () => {
  test('planned again every hour of twelve days offline, it says once that it has no forecast', () => {
    const [plan, forecast] = [phone(recess({ notify: IN_TROUBLE })), makeForecast(MILD)];
    const said = new Set();
    for (let ms = NOW_MS; ms < NOW_MS + 12 * DAY_MS; ms += HOUR_MS)
      for (const notice of plan(ms < NOW_MS + 10 * DAY_MS ? forecast : undefined, ms)) said.add(notice);
    expect([...said]).toEqual(['09T19:00 no forecast']);

    const backMs = at('20T12:00');
    expect(plan(makeForecast({ ...MILD, asOfMs: backMs }), backMs)).toEqual(['22T19:00 no forecast']);
  });

  test('with no forecast at all it says so once, by the device’s clock', () => {
    const plan = phone(recess({ notify: IN_TROUBLE }));
    expect(plan(undefined)).toEqual(['07T19:00 no forecast']);
    expect(plan(undefined, at('07T19:00'))).toEqual([]);
  });

  test('hours kept from an old forecast count as old, though the rest is new', () => {
    const asOfMs = at('10T12:00');
    const short = makeForecast({ asOfMs, readingAt: (_, index) => (index < 12 ? {} : null) });
    expect(phone(recess())(mergeForecast(makeForecast(), short), asOfMs)).toEqual(['10T19:00 no forecast']);
  });

  test('a forecast that turns worse after a silent evening is told at once, and once', () => {
    const plan = phone(recess({ weekdays: [5], notify: IN_TROUBLE }));
    const fetch = (time: string, scene: Scene = {}) =>
      plan(makeForecast({ ...scene, asOfMs: at(time) }), at(time)).slice(0, -1);
    expect(fetch('07T18:00', MILD)).toEqual([]);
    expect(fetch('08T07:00')).toEqual(['08T07:00 update past']);
    expect([fetch('08T07:30'), fetch('08T08:00', MILD), fetch('08T08:30')].flat()).toEqual([]);
    expect(fetch('08T09:00', { readingAt: () => ({ sky: 'freezingRain' }) })).toEqual([
      '08T09:00 update past freezingRain',
    ]);
  });

  test.each([
    [615, '08T06:00'],
    [330, '08T04:30'],
  ])('at night, an update for minute %i waits until %s', (startMin, time) => {
    const plan = phone(recess({ startMin }));
    plan(makeForecast(MILD));
    for (const ms of [at('07T23:00'), at('08T02:00')])
      expect(plan(makeForecast({ asOfMs: ms }), ms)[0]).toBe(`${time} update past`);
  });

  test.each([
    ['07T20:00', '07T20:10'],
    ['07T23:00', '08T06:00'],
    ['08T09:30', '08T09:30'],
  ])('one that is turned on at %s, after its time, comes at %s, and once', (turnedOn, comes) => {
    const plan = phone(recess({ weekdays: [5], notify: IN_TROUBLE }));
    const coming = (ms: number) => plan(makeForecast(), ms).slice(0, -1);
    expect(coming(at(turnedOn))).toEqual([`${comes} past`]);
    if (comes !== turnedOn) expect(coming(at(comes) - 1)).toEqual([`${comes} past`]);
    expect(coming(at(comes) + 1)).toEqual([]);
  });

  test('back online after days, it tells of tomorrow though the evening’s time has passed', () => {
    const plan = phone(recess({ notify: IN_TROUBLE }));
    plan(makeForecast(MILD));
    expect(plan(makeForecast({ asOfMs: at('11T20:00') }), at('11T20:00'))[0]).toBe('11T20:10 past');
  });

  test('a look at another place sends nothing, repeats nothing, and costs no later update', () => {
    const plan = phone(recess({ weekdays: [5] }));
    plan(makeForecast(MILD));
    expect(plan(undefined, at('07T20:00'), YELLOWKNIFE)).toEqual(['07T20:10 no forecast']);
    expect(plan(makeForecast(MILD), at('07T20:01'))).toEqual(['14T19:00 no forecast']);
    expect(plan(makeForecast(), at('08T07:00'))[0]).toBe('08T07:00 update past');
  });

  test('a worse category is told, though the verdict stays, and a milder word never follows it', () => {
    const plan = phone(recess({ weekdays: [5] }));
    const fetch = (time: string, reading: { tempC: number } | null) =>
      plan(makeForecast({ readingAt: (hour) => hour.includes('08T10') && reading }), at(time)).slice(0, -1);
    expect(fetch('07T18:30', { tempC: -20 })).toEqual(['07T19:00 past']);
    expect(fetch('08T06:30', { tempC: -23 })).toEqual([]);
    expect(fetch('08T07:00', { tempC: -32 })).toEqual(['08T07:00 update past']);
    expect([...fetch('08T07:30', { tempC: -20 }), ...fetch('08T08:00', null)]).toEqual([]);
  });

  test('a night shift that turns bad while under way is told, and once', () => {
    const plan = phone(recess({ weekdays: [5], startMin: 1320, endMin: 1800, notify: IN_TROUBLE }));
    const fetch = (time: string) => plan(makeForecast({ asOfMs: at(time) }), at(time)).slice(0, -1);
    plan(makeForecast(MILD));
    expect(fetch('08T23:00')).toEqual(['08T23:00 update past']);
    expect([...fetch('09T01:00'), ...fetch('09T02:00')]).toEqual([]);
  });
});
