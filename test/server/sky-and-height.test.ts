import { HOUR_MS } from '@windchill/core/forecast/local-time';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { startServer, WINNIPEG, WITH_MET_NORWAY } from './live-server';
import { json, text } from './loopback';
import { metNorwayBody, openMeteoBody } from './provider-bodies';
import { ReleasedForecastSchema } from './released-forecast-schema';

const SNOW_FROM_MS = Date.parse('2027-01-14T15:00Z');

test.each([
  ['America/Winnipeg', -18_000, WINNIPEG, '2027-01-14T10:00:00-05:00'],
  ['America/St_Johns', -12_600, 'lat=47.56&lon=-52.71', '2027-01-14T11:30:00-03:30'],
  ['Asia/Kathmandu', 20_700, 'lat=27.71&lon=85.32', '2027-01-14T20:45:00+05:45'],
])(
  'in %s, an hour of snow is the same hour from both providers, and the released app reads both',
  async (timezone, offsetS, query, time) => {
    const server = await startServer(WITH_MET_NORWAY);
    const readingAt = (ms: number) =>
      ms === SNOW_FROM_MS + HOUR_MS
        ? { code: 73, precipMm: 2, snowCm: 1.4, precipChance: 90 }
        : { code: 3, precipMm: 0, snowCm: 0, precipChance: 5 };
    const nextHourAt = (hour: number) => ({
      summary: { symbol_code: hour === 3 ? 'snow' : 'cloudy' },
      details: {
        precipitation_amount: hour === 3 ? 2 : 0,
        probability_of_precipitation: hour === 3 ? 90 : 5,
      },
    });
    server.openMeteo.respond = json(openMeteoBody({ timezone, offsetS, readingAt }));
    server.metNorway.respond = json(metNorwayBody(undefined, nextHourAt));
    const fromOpenMeteo = await server.forecast(query);
    server.clock.nowMs += HOUR_MS;
    server.openMeteo.respond = text('', 403);
    const fromMetNorway = await server.forecast(query);

    for (const [forecast, snowCm] of [
      [fromOpenMeteo, 1.4],
      [fromMetNorway, undefined],
    ] as const) {
      const wet = forecast.hourly
        .slice(0, 48)
        .filter(({ sky, precipMm }) => sky !== 'cloudy' || precipMm !== 0);
      expect(wet).toMatchObject([{ time, sky: 'snow', precipMm: 2, precipChance: 90 }]);
      expect([wet[0]?.snowCm, forecast.current.sky]).toEqual([snowCm, undefined]);
      expect(v.parse(ReleasedForecastSchema, forecast).hourly).toHaveLength(forecast.hourly.length);
    }
  },
);

test('a height goes to the provider rounded to 10 m, and has a forecast of its own', async () => {
  const server = await startServer();
  for (const height of [
    '',
    '&elevation=2184',
    '&elevation=2175.5',
    '&elevation=-3',
    '&elevation=-500',
    '&elevation=9000',
  ])
    await server.forecast(WINNIPEG + height);
  expect(server.openMeteo.calls.map(({ url }) => url.searchParams.get('elevation'))).toEqual([
    null,
    '2180',
    '0',
    '-500',
    '9000',
  ]);
});

test('MET Norway gets the height too, and its answer for one height is not reused for another', async () => {
  const server = await startServer(WITH_MET_NORWAY);
  server.openMeteo.respond = text('', 403);
  await server.forecast();
  await server.forecast(`${WINNIPEG}&elevation=2184`);
  expect(server.metNorway.calls.map(({ url }) => url.searchParams.get('altitude'))).toEqual([null, '2180']);
});

test.each(['-501', '9001'])('a height of %s m gets an error that gives the range', async (height) => {
  const response = await (await startServer()).get(`/weather?${WINNIPEG}&elevation=${height}`);
  expect([response.statusCode, response.json().error.message]).toEqual([
    400,
    'elevation must be a number from -500 to 9000.',
  ]);
});
