import { gzipSync } from 'node:zlib';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { viewOf } from '@windchill/core/forecast/view';
import { describe, expect, test } from 'vitest';

import { PATIENTLY, place, startServer, times, WINNIPEG, WITH_MET_NORWAY } from './live-server';
import { held, json, type Responder, text } from './loopback';
import { metNorwayBody, NOW_MS, openMeteoBody } from './provider-bodies';

const GOOD = openMeteoBody();
const THREE_DAYS_OLD = openMeteoBody({ nowMs: NOW_MS - 3 * DAY_MS });
const GOOD_TEXT = JSON.stringify(GOOD);
const HUGE_TEXT = GOOD_TEXT.padEnd(50_000_000);

const FAULTS: [string, Responder][] = [
  ['a reset connection', (response) => response.socket?.resetAndDestroy()],
  [
    'a connection that closes halfway',
    (response) => response.write(GOOD_TEXT.slice(0, 999), () => response.destroy()),
  ],
  ['500', json({ error: true, reason: 'Fault' }, 500)],
  ['HTML', text('<html>Maintenance</html>', 200, { 'content-type': 'text/html' })],
  ['cut-off JSON', text(`${GOOD_TEXT.slice(0, 4000)}Unexpected error while streaming data`)],
  ['other JSON', json({ hourly: null })],
  ['50 MB', text(HUGE_TEXT)],
  ['50 MB in gzip', text(gzipSync(HUGE_TEXT), 200, { 'content-encoding': 'gzip' })],
  ['−999 °C', json(openMeteoBody({ readingAt: () => ({ tempC: -999 }) }))],
  ['a negative wind', json(openMeteoBody({ readingAt: () => ({ windKmh: -1 }) }))],
  ['Fahrenheit', json({ ...GOOD, hourly_units: { temperature_2m: '°F' } })],
  [
    'columns of unequal length',
    json({ ...GOOD, hourly: { ...GOOD.hourly, time: GOOD.hourly.time.slice(1) } }),
  ],
  [
    'times that jump back an hour',
    json({
      ...GOOD,
      hourly: {
        ...GOOD.hourly,
        time: GOOD.hourly.time.map((timeS, row) => (row >= 99 ? timeS - 3600 : timeS)),
      },
    }),
  ],
  ["last month's forecast", json(openMeteoBody({ nowMs: NOW_MS - 30 * DAY_MS }))],
  ['a body three days old', json(THREE_DAYS_OLD)],
  ['the same without its current reading', json({ ...THREE_DAYS_OLD, current: undefined })],
  ['nothing for the present', json(openMeteoBody({ nowMs: NOW_MS + 3 * DAY_MS }))],
  ['only nulls', json(openMeteoBody({ readingAt: () => ({ tempC: null }) }))],
];

describe.each(FAULTS)('%s', (_, fault) => {
  test('from Open-Meteo is answered by MET Norway', async () => {
    const server = await startServer(WITH_MET_NORWAY);
    server.openMeteo.respond = fault;
    expect((await server.forecast()).attribution.text).toContain('MET Norway');
  });

  test('from both is a 502 that nobody caches', async () => {
    const server = await startServer(WITH_MET_NORWAY);
    server.openMeteo.respond = server.metNorway.respond = fault;
    const response = await server.get(`/weather?${WINNIPEG}`);
    expect([response.statusCode, response.json().error.code]).toEqual([502, 'provider_failed']);
    expect(response.headers).toMatchObject({
      'cache-control': 'no-store',
      'access-control-allow-origin': '*',
    });
  });
});

test('an impossible answer is not cached, whatever its Expires says', async () => {
  const server = await startServer(WITH_MET_NORWAY);
  server.openMeteo.respond = json(openMeteoBody({ readingAt: () => ({ tempC: 250 }) }));
  server.metNorway.respond = json(
    metNorwayBody(() => ({ wind_speed: 999 })),
    200,
    { expires: 'Fri, 15 Jan 2027 00:00:00 GMT' },
  );
  expect(await server.weatherStatus()).toBe(502);
  server.metNorway.respond = json(metNorwayBody());
  expect((await server.forecast()).current.windKmh).toBe(19.08);
});

test('two providers that hang, before and within their bodies, end in a 504 and are hung up on', async () => {
  const server = await startServer(WITH_MET_NORWAY);
  let hangUps = 0;
  server.openMeteo.respond = (response) => response.on('close', () => hangUps++);
  server.metNorway.respond = (response) => response.on('close', () => hangUps++).write('{"type":');
  const response = await server.get(`/weather?${WINNIPEG}`);
  expect([response.statusCode, response.json().error.code]).toEqual([504, 'provider_timeout']);
  await expect.poll(() => hangUps, PATIENTLY).toBe(2);
  const timedOut = { state: 'failing', calls: 1, inFlight: 0, lastFailure: 'timeout' };
  expect((await server.health()).providers.slice(0, 2)).toMatchObject([timedOut, timedOut]);
});

test('a passing fault is retried once, and a refusal is not', async () => {
  const server = await startServer();
  server.openMeteo.respond = (...call) =>
    (server.openMeteo.calls.length === 1 ? text('', 503) : json(GOOD))(...call);
  expect(await server.weatherStatus()).toBe(200);
  server.openMeteo.respond = json({ error: true, reason: 'The supplied API key is invalid.' }, 400);
  expect(await server.weatherStatus(place(1))).toBe(502);
  expect(server.openMeteo.calls).toHaveLength(3);
});

test('a provider that is out of quota is not called again', async () => {
  const server = await startServer(WITH_MET_NORWAY);
  server.openMeteo.respond = json({ error: true, reason: 'Daily API request limit exceeded.' }, 429);
  await server.forecast(place(1));
  await server.forecast(place(2));
  expect((await server.health()).providers[0]).toMatchObject({ state: 'resting', calls: 1, turnedAway: 1 });
});

test('providers that are out of quota make the server busy until the first has rested', async () => {
  const server = await startServer(WITH_MET_NORWAY);
  server.openMeteo.respond = json({ error: true, reason: 'Daily API request limit exceeded.' }, 429);
  server.metNorway.respond = text('Slow down', 429, { 'retry-after': '300' });
  for (const index of [1, 2]) {
    const response = await server.get(`/weather?${place(index)}`);
    expect([response.statusCode, response.json().error.code]).toEqual([503, 'busy']);
    expect(Number(response.headers['retry-after'])).toSatisfy(
      (seconds: number) => seconds > 270 && seconds <= 300,
    );
  }
  expect([server.openMeteo.calls.length, server.metNorway.calls.length]).toEqual([1, 1]);
});

test("a fallback's passing fault is not waited out for as long as the other's quota", async () => {
  const server = await startServer(WITH_MET_NORWAY);
  server.openMeteo.respond = json({ error: true, reason: 'Daily API request limit exceeded.' }, 429);
  server.metNorway.respond = text('<html>');
  const response = await server.get(`/weather?${WINNIPEG}`);
  expect([response.statusCode, response.headers['retry-after']]).toEqual([503, '5']);
});

test('past the calls in flight and the queue, a request gets 503 with Retry-After while the rest still wait', async () => {
  const server = await startServer({ RATE_LIMIT_PER_MINUTE: '0' });
  await server.forecast();
  const { respond, release } = held(text('', 403));
  server.openMeteo.respond = respond;
  const waiting = times(504, (index) => server.weatherStatus(place(index)));

  const response = await server.get(`/weather?${place(504)}`);
  expect([response.statusCode, response.headers['retry-after'], response.json().error.code]).toEqual([
    503,
    '5',
    'busy',
  ]);
  expect((await server.health()).providers[0]).toMatchObject({ inFlight: 4, queued: 500, turnedAway: 1 });
  expect(await server.weatherStatus()).toBe(200);
  release();
  await waiting;
});

describe('when every provider fails', () => {
  async function startOutage(afterMs: number) {
    const server = await startServer();
    await server.forecast();
    server.openMeteo.respond = text('<html>');
    server.clock.nowMs += afterMs;
    return server;
  }

  test('the last good forecast keeps its true times, so the app shows it as old and not as current', async () => {
    const server = await startOutage(5 * HOUR_MS);
    const forecast = await server.forecast();
    expect(forecast).toMatchObject({
      asOf: '2027-01-14T07:20:00-05:00',
      current: { time: '2027-01-14T07:15:00-05:00' },
    });
    expect(forecast.hourly[0]?.time).toBe('2027-01-14T12:00:00-05:00');
    expect(viewOf(forecast, server.clock.nowMs)).toMatchObject({
      stale: true,
      headline: { kind: 'forecast' },
    });
  });

  test('it is served for six hours and no longer', async () => {
    const server = await startOutage(6 * HOUR_MS - 1000);
    expect(await server.weatherStatus()).toBe(200);
    server.clock.nowMs += 1000;
    expect(await server.weatherStatus()).toBe(502);
  });

  test('it gives way to a new one within 30 seconds of the provider returning', async () => {
    const server = await startOutage(20 * MINUTE_MS);
    expect((await server.get(`/weather?${WINNIPEG}`)).headers['cache-control']).toBe('public, max-age=30');
    server.openMeteo.respond = json(GOOD);
    server.clock.nowMs += 30_000;
    expect((await server.forecast()).asOf).toBe('2027-01-14T07:40:30-05:00');
  });
});
