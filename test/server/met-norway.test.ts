import { gzipSync } from 'node:zlib';

import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { viewOf } from '@windchill/core/forecast/view';
import { expect, test } from 'vitest';

import { place, startServer, times, WINNIPEG, WITH_MET_NORWAY } from './live-server';
import { json, text } from './loopback';
import { metNorwayBody, NOW_MS, openMeteoBody } from './provider-bodies';

const VALIDATORS = {
  expires: 'Thu, 14 Jan 2027 13:05:00 GMT',
  'last-modified': 'Thu, 14 Jan 2027 12:11:07 GMT',
};

async function startWithoutOpenMeteo(env: Record<string, string> = WITH_MET_NORWAY) {
  const server = await startServer(env);
  server.openMeteo.respond = text('', 403);
  return server;
}

test('without CONTACT, MET Norway is never called and the start says so', async () => {
  const server = await startWithoutOpenMeteo({});
  expect(server.logLines.join()).toMatch(/MET Norway is off.*CONTACT/);
  expect(await server.weatherStatus()).toBe(502);
  expect(server.metNorway.calls).toEqual([]);
});

test('MET Norway is not called while Open-Meteo answers', async () => {
  const server = await startServer(WITH_MET_NORWAY);
  await server.forecast();
  expect(server.metNorway.calls).toEqual([]);
});

test('the request names the app and its contact, and has at most two decimals', async () => {
  const server = await startWithoutOpenMeteo();
  await server.forecast('lat=49.895123&lon=-97.138444');
  const [call] = server.metNorway.calls;
  expect(call?.url.href).toBe(
    `${server.metNorway.origin}/weatherapi/locationforecast/2.0/complete?${WINNIPEG}`,
  );
  expect(call?.headers['user-agent']).toBe('WindChillWeather/1.0 (ops@example.org)');
});

test("its answer comes in km/h, on the place's clock, with its own credit", async () => {
  const forecast = await (await startWithoutOpenMeteo()).forecast();
  expect(forecast).toMatchObject({
    timezone: 'America/Winnipeg',
    elevationM: 231,
    attribution: { text: 'Based on data from MET Norway' },
  });
  expect(forecast.current).toStrictEqual({
    time: '2027-01-14T07:00:00-05:00',
    tempC: -25,
    windKmh: 19.08,
    windDirDeg: 10,
  });
});

test('the six-hourly stretch feeds only the days, which the app then marks as estimates', async () => {
  const server = await startWithoutOpenMeteo();
  server.metNorway.respond = json(
    metNorwayBody((hour) => (hour === 96 ? { air_temperature: -38, wind_speed: 10 } : {})),
  );
  const forecast = await server.forecast();
  expect(forecast.hourly).toHaveLength(61);
  expect(forecast.daily[4]).toEqual({ date: '2027-01-18', tempMinC: -38, tempMaxC: -25, windMaxKmh: 36 });
  // The tenth day has two samples, and is left out.
  expect(
    viewOf(forecast, NOW_MS)
      .days.slice(3)
      .map(({ estimated }) => estimated),
  ).toEqual(Array(6).fill(true));
});

test('it is not asked again before Expires, even if Open-Meteo has answered in between', async () => {
  const server = await startWithoutOpenMeteo();
  server.metNorway.respond = json(metNorwayBody(), 200, VALIDATORS);
  await server.forecast();

  server.clock.nowMs += 11 * MINUTE_MS;
  server.openMeteo.respond = json(openMeteoBody());
  const newest = await server.forecast();
  expect(newest.attribution.text).toContain('Open-Meteo');

  server.clock.nowMs += 11 * MINUTE_MS;
  server.openMeteo.respond = text('', 403);
  expect(await server.forecast()).toEqual(newest);
  expect(server.metNorway.calls).toHaveLength(1);
});

test('after Expires it gets its Last-Modified back, and a 304 renews the forecast for the present hour', async () => {
  const server = await startWithoutOpenMeteo();
  server.metNorway.respond = json(
    metNorwayBody((hour) => ({ air_temperature: hour === 3 ? -29 : -25 })),
    200,
    VALIDATORS,
  );
  await server.forecast();
  server.clock.nowMs += 3 * HOUR_MS;
  server.metNorway.respond = text('', 304, { expires: 'Thu, 14 Jan 2027 19:00:00 GMT' });
  expect(await server.forecast()).toMatchObject({
    asOf: '2027-01-14T10:20:00-05:00',
    current: { time: '2027-01-14T10:00:00-05:00', tempC: -29 },
  });

  server.clock.nowMs += 3.5 * HOUR_MS;
  await server.forecast();
  expect(server.metNorway.calls.map(({ headers }) => headers['if-modified-since'])).toEqual([
    undefined,
    VALIDATORS['last-modified'],
  ]);
});

test('a background refresh never reaches MET Norway, but may read what a person fetched', async () => {
  const server = await startWithoutOpenMeteo();
  const background = `${WINNIPEG}&background=true`;
  expect(await server.weatherStatus(background)).toBe(502);
  expect(server.metNorway.calls).toEqual([]);

  expect(await Promise.all([server.weatherStatus(background), server.weatherStatus()])).toEqual([502, 200]);
  expect(await server.weatherStatus(background)).toBe(200);
  expect(server.metNorway.calls).toHaveLength(1);
});

test('a redirect, gzip and the 203 of a deprecated version are all accepted, the last with one warning', async () => {
  const server = await startWithoutOpenMeteo();
  const moved = text(gzipSync(JSON.stringify(metNorwayBody())), 203, { 'content-encoding': 'gzip' });
  server.metNorway.respond = (response, call) =>
    (call.url.pathname === '/moved' ? moved : text('', 301, { location: '/moved' }))(response, call);
  expect((await server.forecast()).current.tempC).toBe(-25);
  await server.forecast(place(1));
  expect(
    server.logLines.filter((line) => line.includes('deprecated')).map((line) => JSON.parse(line)),
  ).toMatchObject([{ level: 40, httpStatus: 203 }]);
});

test('calls stay under 20 a second', async () => {
  const server = await startWithoutOpenMeteo();
  const startMs = performance.now();
  await times(20, (index) => server.forecast(place(index)));
  expect(performance.now() - startMs).toBeGreaterThan(1000);
});

test("a failover keeps the place's zone", async () => {
  const server = await startServer(WITH_MET_NORWAY);
  const swanRiver = 'lat=52.11&lon=-101.27';
  await server.forecast(swanRiver);
  server.clock.nowMs += 11 * 60_000;
  server.openMeteo.respond = (response) => response.writeHead(500).end();
  expect(await server.forecast(swanRiver)).toMatchObject({
    timezone: 'America/Winnipeg',
    attribution: { text: expect.stringContaining('MET Norway') },
  });
});

test.each([
  ['Williston, North Dakota', 'lat=48.15&lon=-103.62', '2027-01-14T06:20:00-06:00'],
  ['Gambell, Alaska', 'lat=63.78&lon=-171.74', '2027-01-14T03:20:00-09:00'],
])("%s has its own clock, not the neighbour's", async (_, query, asOf) => {
  expect(await (await startWithoutOpenMeteo()).forecast(query)).toMatchObject({ asOf });
});

test.each([
  ['Toronto', 1, 'lat=43.65&lon=-79.38'],
  ['Nuuk', 1, 'lat=64.18&lon=-51.72'],
  ['Oslo', 6, 'lat=59.91&lon=10.75'],
  ['Kiruna', 6, 'lat=67.86&lon=20.23'],
  ['Rovaniemi', 6, 'lat=66.5&lon=25.73'],
  ['Aarhus', 6, 'lat=56.16&lon=10.2'],
])(
  '%s, asked for during three hours, costs %i calls and moves on with the hours',
  async (_, calls, query) => {
    const server = await startWithoutOpenMeteo();
    for (; server.clock.nowMs < NOW_MS + 3 * HOUR_MS; server.clock.nowMs += 15 * MINUTE_MS) {
      const { current } = await server.forecast(query);
      expect(server.clock.nowMs - Date.parse(current.time)).toBeLessThan(HOUR_MS);
    }
    expect(server.metNorway.calls).toHaveLength(calls);
  },
);

test('a forecast issued two days ago is a failure, also when a 304 confirms it', async () => {
  const server = await startWithoutOpenMeteo();
  server.metNorway.respond = json(metNorwayBody(), 200, VALIDATORS);
  await server.forecast();
  server.clock.nowMs += 48 * HOUR_MS;
  expect([await server.weatherStatus(place(1)), await server.weatherStatus(place(1))]).toEqual([502, 502]);
  server.metNorway.respond = text('', 304);
  expect(await server.weatherStatus()).toBe(502);
  expect((await server.health()).providers[1]).toMatchObject({ calls: 3, lastFailure: 'outdated' });
});
