import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { viewOf } from '@windchill/core/forecast/view';
import { type Limit, MILDEST_HOUR, type Routine } from '@windchill/core/plan/choices';
import { planOf } from '@windchill/core/plan/plan';
import { schedulesOf } from '@windchill/core/plan/routines';
import { defaultSettings } from '@windchill/core/user/settings';
import { expect, test } from 'vitest';

import { planBody } from './plan-message';
import { COLD_WEEK } from '../../../../test/cold-week';
import { makeForecast, NOW_MS, type Scene, WINNIPEG, YELLOWKNIFE } from '../../../../test/forecasts';
import { createFormat } from '../../i18n/format/format';
import { sharedText } from '../../weather/wording/shared-text';

const chill = (valueC: number): Limit => ({ measure: 'windChill', valueC });
const north = viewOf(makeForecast({ asOfMs: NOW_MS - 9 * HOUR_MS, offsetAt: () => -360 }), NOW_MS);

function shared(own: Partial<Routine>, scene: Scene = COLD_WEEK, regionCode = 'CA') {
  const settings = { ...defaultSettings({ regionCode, languageCodes: ['en'] }), clock: '24h' } as const;
  const limit = { ...chill(-27), unit: settings.tempUnit };
  const view = viewOf(makeForecast(scene), NOW_MS);
  const routines = [{ id: 'a', name: 'Bus', weekdays: [1, 2, 3, 4, 5], startMin: 450, endMin: 450, ...own }];
  const saved = [{ ...YELLOWKNIFE, id: 'north', createdAt: '' }];
  const schedules = schedulesOf({ routines, saved, limit, settings }, view, () => north);
  const plan = planOf(view, WINNIPEG, { limit, windowSearch: MILDEST_HOUR });
  return sharedText(WINNIPEG, view, createFormat(settings, 'en'), planBody(plan, schedules, view));
}

test('the plan goes with dates and units, since it may be read on another day', () => {
  const message = shared({});
  expect(message.split('\n')).toEqual(
    expect.arrayContaining([
      'My limit: wind chill −27 °C',
      'Past your limit Fri 8 Jan 03:00–10:00 · Limit −27 °C · again from Tue 12 Jan 15:00',
      'Bus (07:30 · Mon–Fri)',
      'Friday 8 January, 07:30 · Past your limit of −27 °C · Wind chill −33 °C · High risk',
      'Monday 11 January, 07:30 · 14° short of your limit · Wind chill −13 °C · Moderate risk',
      '1. Fri 8 Jan 13:30–14:30 · Wind chill −11 °C · Moderate risk · As good from 13:15 to 14:45',
    ]),
  );
  expect(message).not.toMatch(/today|tomorrow|safe/i);
});

test.each<[string, Partial<Routine>, Scene, string]>([
  ['its own limit', { limit: chill(-45) }, {}, '07:30 · 12° short of its limit'],
  [
    'an air limit, with the air',
    { limit: { measure: 'air', valueC: -20 } },
    {},
    'Past its limit of −20 °C · Wind chill −33 °C · High risk · air down to −20 °C',
  ],
  [
    'its own speed, as an estimate',
    { ownSpeedKmh: 20 },
    {},
    'Wind chill −35 °C · High risk · estimate at 20 km/h into the wind',
  ],
  [
    'a shift’s worst time',
    { startMin: 1320, endMin: 1800 },
    COLD_WEEK,
    'Thursday 7 January, worst at Fri 03:00 · Past',
  ],
  [
    'a shift under way',
    { startMin: 900, endMin: 1380 },
    {},
    'Thursday 7 January, under way: what is left of it, worst at 18:04',
  ],
  [
    'calm air, with no margin',
    {},
    { readingAt: () => ({ windKmh: 4, gustKmh: 5 }) },
    '07:30 · Short of your limit · Air temperature −20 °C · light wind',
  ],
  [
    'a hazard outside its worst hour',
    { endMin: 720 },
    { readingAt: (time) => time.includes('08T11') && { tempC: -1, sky: 'freezingRain' } },
    'High risk · Freezing rain',
  ],
  [
    'a missing hour',
    { endMin: 720 },
    { readingAt: (time) => (time.includes('08T11') ? null : { tempC: -5 }) },
    'Friday 8 January, worst at 07:30 · Some hours unknown',
  ],
  ['a week with no way out', {}, {}, '\nPast your limit every day\n'],
  [
    'a window after snow',
    {},
    { readingAt: (time) => ({ sky: /T0[0-5]/.test(time) ? 'snow' : 'clear' }) },
    'After the snow',
  ],
])('it tells %s', (_, routine, scene, words) => expect(shared(routine, scene)).toContain(words));

test('a margin is the difference of the two displayed numbers', () => {
  expect(shared({ limit: chill(-45) }, {}, 'US')).toMatch(
    /limit −49 °F.*22° short of its limit · Wind chill −27 °F/s,
  );
});

test('a routine at another place brings that place’s offset and data time', () => {
  expect(shared({ placeId: 'north' })).toMatch(
    /Bus \(Yellowknife · 07:30.*\(UTC−6\)\nNot up to date – data from Thu 7 Jan 08:04/s,
  );
});
