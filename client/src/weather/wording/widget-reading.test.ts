import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { mergeForecast, type StoredForecast } from '@windchill/core/forecast/merge';
import type { WidgetReading } from '@windchill/core/widget/snapshot';
import { expect, test } from 'vitest';

import { widgetTimeline } from './widget-timeline';
import { makeForecast, NOW_MS, WINNIPEG } from '../../../../test/forecasts';
import { METRIC } from '../../../../test/formats';
import { createFormat } from '../../i18n/format/format';

const faceOf = (forecast: StoredForecast) =>
  widgetTimeline({ place: WINNIPEG, forecast }, METRIC, NOW_MS)[0].snapshot as WidgetReading;

test('a forecast that is colder than the current reading takes its place, and says that it is a forecast', () => {
  expect(faceOf(makeForecast({ current: { tempC: -20.5, windKmh: 6 } }))).toMatchObject({
    number: '−33°',
    category: 'high',
    details: { small: ['Air −21° · 30 km/h', 'Forecast for Thu 18:00'] },
  });
  expect(faceOf(makeForecast({ current: { windKmh: 29.9 } })).details.small).toEqual(['Air −20° · 30 km/h']);
});

test('hours kept from another provider give their age, and both credits fit the room of one', () => {
  const earlier = makeForecast({ asOfMs: NOW_MS - 5 * HOUR_MS });
  const short = makeForecast({ readingAt: (_, index) => (index < 3 ? {} : null) });
  const attribution = { text: 'Based on data from MET Norway', url: 'https://www.met.no/en' };
  const face = faceOf(mergeForecast(earlier, { ...short, attribution }));
  expect(face).toMatchObject({ credit: 'Data: met.no, open-meteo.com', age: '5+ h old' });
  expect(face.spoken.small).toContain('Based on data from MET Norway, Weather data by Open-Meteo.com');
  expect(faceOf(mergeForecast(earlier, short)).credit).toBe('Weather data by Open-Meteo.com');
});

test.each([
  ['en', '24h', '00', '19|20|21|22|23|00'],
  ['fr', '24h', '00', '19h|20h|21h|22h|23h|00h'],
  ['en', '12h', '00', '7 PM|8 PM|9 PM|10 PM|11 PM|12 AM'],
  ['fr', '12h', '00', '7 pm|8 pm|9 pm|10 pm|11 pm|12 am'],
  ['en', '12h', '30', '7:30|8:30|9:30|10:30|11:30|12:30'],
  ['fr', '24h', '30', '19h30|20h30|21h30|22h30|23h30|00h30'],
] as const)(
  'in %s with the %s clock, hours at :%s fit the widget’s columns',
  (language, clock, minutes, times) => {
    const forecast = JSON.parse(JSON.stringify(makeForecast()).replaceAll(':00:00-', `:${minutes}:00-`));
    const format = createFormat({ tempUnit: 'C', windUnit: 'kmh', clock }, language);
    const [{ snapshot }] = widgetTimeline({ place: WINNIPEG, forecast }, format, NOW_MS + 30 * 60_000);
    const shown = (snapshot as WidgetReading).hours.map(({ time }) => time);
    expect(shown).toEqual(times.replaceAll(' ', '\u00a0').split('|'));
  },
);
