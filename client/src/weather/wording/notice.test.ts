import type { Routine } from '@windchill/core/plan/choices';
import { noticesOf } from '@windchill/core/plan/notices';
import { defaultSettings } from '@windchill/core/user/settings';
import { emptyUserData } from '@windchill/core/user/user-data';
import { expect, test } from 'vitest';

import { noticeMessage } from './notice';
import { makeForecast, NOW_MS, type Scene, WINNIPEG } from '../../../../test/forecasts';
import { createFormat } from '../../i18n/format/format';

const settings = defaultSettings({ regionCode: 'CA', languageCodes: ['en'] });
const RUN: Routine = {
  id: 'run',
  name: 'Run',
  weekdays: [5],
  startMin: 420,
  endMin: 540,
  limit: { measure: 'windChill', valueC: -27 },
  notify: { when: 'always', ahead: 'evening' },
};

test.each<[string, Partial<Routine>, Scene['readingAt'], string, string]>([
  ['no limit', { limit: undefined }, undefined, 'Run', 'Wind chill −33° · High risk'],
  [
    'a hazard short of the limit',
    {},
    () => ({ tempC: -1, sky: 'freezingRain' }),
    'Run · Freezing rain',
    'Wind chill −8° · Low risk · Freezing rain · 19° short of its limit',
  ],
  [
    'a missing hour',
    {},
    (time) => (time.includes('08T08') ? null : { tempC: -1 }),
    'Run · Some hours unknown',
    'Wind chill −8° · Low risk',
  ],
  [
    'calm air',
    {},
    () => ({ tempC: -45, windKmh: 3, gustKmh: 3 }),
    'Run · Past its limit of −27°',
    'Air temperature −45° · light wind · Severe risk',
  ],
  [
    'own speed',
    { ownSpeedKmh: 10 },
    undefined,
    'Run · Past its limit of −27°',
    'Wind chill −34° · High risk · estimate at 10 km/h into the wind',
  ],
])('the title and first line with %s', (_, change, readingAt, title, line) => {
  const data = { ...emptyUserData(settings), lastViewed: WINNIPEG, routines: [{ ...RUN, ...change }] };
  const now = { ms: NOW_MS, offsetMin: -300 };
  const [notice] = noticesOf(data, { forecastOf: () => makeForecast({ readingAt }), now }).notices;
  const message = noticeMessage(notice, createFormat(settings, 'en'));
  expect([message.title, message.body.split('\n')[0]]).toEqual([title, line]);
});
