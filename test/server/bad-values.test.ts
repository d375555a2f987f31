import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { describe, expect, test } from 'vitest';

import { place, startServer, WINNIPEG, WITH_MET_NORWAY } from './live-server';
import { json, text } from './loopback';
import { metNorwayBody, NOW_MS, openMeteoBody } from './provider-bodies';

const SNOW = { code: 73, precipMm: 1, snowCm: 0.7, precipChance: 80 };
const SNOWY = openMeteoBody({ readingAt: () => SNOW });

async function forecastFrom(body: object, env: Record<string, string> = WITH_MET_NORWAY) {
  const server = await startServer(env);
  server.openMeteo.respond = json(body);
  return server.forecast();
}

test.each([
  ['wind_gusts_10m', -0.1, 'gustKmh'],
  ['wind_direction_10m', 'north', 'windDirDeg'],
  ['weather_code', 42, 'sky'],
  ['precipitation', -1, 'precipMm'],
  ['snowfall', 9999, 'snowCm'],
  ['precipitation_probability', 101, 'precipChance'],
] as const)('one %s of %s costs one %s', async (variable, value, field) => {
  const column = SNOWY.hourly[variable].map((good, row) => (row === 100 ? value : good));
  const { hourly } = await forecastFrom({ ...SNOWY, hourly: { ...SNOWY.hourly, [variable]: column } });
  const fields = Object.keys(hourly[0] ?? {});
  expect([hourly.length, fields.length]).toEqual([233, 9]);
  expect(hourly.flatMap((hour) => fields.filter((name) => !(name in hour)))).toEqual([field]);
});

test('an impossible temperature costs its hour', async () => {
  const badMs = Date.parse('2027-01-16T12:00Z');
  const { hourly, daily } = await forecastFrom(
    openMeteoBody({ readingAt: (ms) => (ms === badMs ? { tempC: -999 } : {}) }),
  );
  expect([hourly.length, daily[2]?.tempMinC]).toEqual([232, -20]);
});

test.each([-3600, 1800, 1e12])('a time that is %i s out costs its hour', async (errorS) => {
  const time = SNOWY.hourly.time.map((timeS, row) => (row === 99 ? timeS + errorS : timeS));
  const { hourly } = await forecastFrom({ ...SNOWY, hourly: { ...SNOWY.hourly, time } });
  expect(hourly).toHaveLength(232);
});

test('a column that is short or in other units costs that column, and a bad height the height', async () => {
  const { hourly, elevationM } = await forecastFrom({
    ...SNOWY,
    elevation: -9999,
    hourly_units: { precipitation: 'inch' },
    hourly: { ...SNOWY.hourly, snowfall: SNOWY.hourly.snowfall.slice(1), wind_gusts_10m: null },
  });
  expect(Object.keys(hourly[0] ?? {})).toEqual([
    'time',
    'tempC',
    'windKmh',
    'windDirDeg',
    'sky',
    'precipChance',
  ]);
  expect(elevationM).toBeUndefined();
});

test("MET Norway's bad values cost as little", async () => {
  const server = await startServer(WITH_MET_NORWAY);
  const faults = [{ wind_speed_of_gust: -0.1, wind_from_direction: 'north' }, { air_temperature: -999 }];
  server.openMeteo.respond = text('', 403);
  server.metNorway.respond = json(
    metNorwayBody(
      (hour) => faults[hour] ?? {},
      () => ({ summary: 7 }),
    ),
  );
  const { hourly } = await server.forecast();
  expect(hourly[0]).toStrictEqual({ time: '2027-01-14T07:00:00-05:00', tempC: -25, windKmh: 19.08 });
  expect(hourly).toHaveLength(60);
});

test('a place that always fails, at any height, rests the provider for nobody else', async () => {
  const server = await startServer();
  const healthy = server.openMeteo.respond;
  server.openMeteo.respond = text('<html>');
  for (let height = 0; height < 800; height += 100)
    expect(await server.weatherStatus(`${WINNIPEG}&elevation=${height}`)).toBe(502);
  server.openMeteo.respond = healthy;
  expect(await server.weatherStatus(place(1))).toBe(200);
});

test.each([
  [0, 0, 'dropped'],
  [0, 40, 'dropped'],
  [-30, 0, 'dropped'],
  [-80, 40, 'dropped'],
  [-24, 12, 'kept'],
  [-45, 80, 'kept'],
])(
  'in hours of −30 °C and 40 km/h, a current reading of %i °C and %i km/h is %s',
  async (tempC, windKmh, fate) => {
    const hour = { tempC: -30, windKmh: 40 };
    const { current } = await forecastFrom(
      openMeteoBody({ readingAt: (ms) => (ms % HOUR_MS === 0 ? hour : { tempC, windKmh }) }),
    );
    expect(current).toMatchObject(fate === 'kept' ? { tempC, windKmh } : hour);
  },
);

test('a body made four hours ago has its true age, and serves only where there is none better', async () => {
  const old = openMeteoBody({ nowMs: NOW_MS - 4 * HOUR_MS });
  expect((await forecastFrom(old, {})).asOf).toBe('2027-01-14T03:15:00-05:00');
  expect((await forecastFrom(old)).attribution.text).toContain('MET Norway');
});

describe.each([
  ['wind is null after two hours', (ms: number) => (ms > NOW_MS + 2 * HOUR_MS ? { windKmh: null } : {}), 3],
  ['it is −999 °C after a day', (ms: number) => (ms > NOW_MS + DAY_MS ? { tempC: -999 } : {}), 25],
  [
    'the next day has no wind',
    (ms: number) => (ms > NOW_MS && ms < NOW_MS + DAY_MS ? { windKmh: null } : {}),
    209,
  ],
])('where %s', (_, readingAt, hours) => {
  const partial = openMeteoBody({ readingAt });

  test('the other provider answers', async () => {
    expect((await forecastFrom(partial)).attribution.text).toContain('MET Norway');
  });

  test('a person does not inherit it from a widget', async () => {
    const server = await startServer(WITH_MET_NORWAY);
    server.openMeteo.respond = json(partial);
    expect((await server.forecast(`${WINNIPEG}&background=true`)).hourly).toHaveLength(hours);
    expect((await server.forecast()).attribution.text).toContain('MET Norway');
  });

  test('a recent whole forecast stays, and the good hours serve only once it is stale', async () => {
    const server = await startServer();
    server.clock.nowMs -= 170 * MINUTE_MS;
    await server.forecast();
    server.clock.nowMs = NOW_MS;
    server.openMeteo.respond = json(partial);
    expect((await server.forecast()).hourly).toHaveLength(233);
    server.clock.nowMs += 11 * MINUTE_MS;
    expect((await server.forecast()).hourly).toHaveLength(hours);
  });
});
