import * as v from 'valibot';
import { expect, test } from 'vitest';

import { DAY_MS, formatStamp, MINUTE_MS, parseStamp } from './local-time';
import { mergeForecast, StoredForecastSchema } from './merge';
import { viewOf } from './view';
import { makeForecast, NOW_MS, type Scene } from '../../../test/forecasts';

const LATER_MS = NOW_MS + 16 * MINUTE_MS;
const MET = { text: 'Based on data from MET Norway', url: 'https://api.met.no/' };
const mild = { tempC: -12, windKmh: 20 };
const tenDays = makeForecast({ readingAt: (time) => (/T0[789]/.test(time) ? { tempC: -23 } : mild) });

function twoDays(scene: Scene = {}, hours = 55) {
  const base = makeForecast({ asOfMs: LATER_MS, readingAt: () => mild, ...scene });
  return { ...base, hourly: base.hourly.slice(0, hours), daily: base.daily.slice(0, 9), attribution: MET };
}

test('a failover keeps the stored later hours, with their own age and credit', () => {
  const merged = mergeForecast(tenDays, twoDays());
  const { days, sources } = viewOf(merged, LATER_MS);
  expect(days.map(({ category }) => category)).toEqual([
    ...Array(3).fill('moderate'),
    ...Array(7).fill('high'),
  ]);
  expect(sources.map(({ attribution }) => attribution)).toEqual([MET, tenDays.attribution]);
  expect(viewOf(merged, NOW_MS + 4 * DAY_MS)).toMatchObject({
    status: 'reading',
    ageMs: 4 * DAY_MS,
    source: { kept: true, attribution: tenDays.attribution },
  });
});

test('a day of kept hours takes the new estimate where that is worse', () => {
  const colder = twoDays({ readingAt: () => ({ tempC: -30 }) });
  expect(viewOf(mergeForecast(tenDays, colder), LATER_MS).days[5]).toMatchObject({
    complete: true,
    estimated: true,
    category: 'veryHigh',
  });
});

test('hours outlast several short forecasts, and go when a full one comes', () => {
  const merged = mergeForecast(mergeForecast(tenDays, twoDays()), twoDays({}, 51));
  expect(viewOf(merged, LATER_MS).timeline.filter(({ hour }) => hour)).toHaveLength(tenDays.hourly.length);
  expect(mergeForecast(merged, tenDays)).toEqual(tenDays);
});

test('kept hours that start on the half hour join new ones that start on the hour', () => {
  const hourly = tenDays.hourly.map((point) => {
    const at = parseStamp(point.time);
    return { ...point, time: formatStamp({ ...at, ms: at.ms - 30 * MINUTE_MS }) };
  });
  const { days } = viewOf(mergeForecast({ ...tenDays, hourly }, twoDays()), LATER_MS);
  expect(days.filter(({ complete }) => complete)).toHaveLength(10);
});

test('the stored schema keeps a plain forecast and a merged one whole', () => {
  for (const stored of [tenDays, mergeForecast(tenDays, twoDays())]) {
    expect(v.parse(StoredForecastSchema, stored)).toEqual(stored);
  }
});
