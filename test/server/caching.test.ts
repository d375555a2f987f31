import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { createStore } from '@windchill/server/cache/store';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { startServer, times, WINNIPEG } from './live-server';
import { json } from './loopback';
import { openMeteoBody } from './provider-bodies';
import { stormyWeather } from './stormy-weather';

const PATH = `/weather?${WINNIPEG}`;

test('a forecast is fresh for ten minutes, and a CDN is told only the time that is left', async () => {
  const server = await startServer();
  expect((await server.get(PATH)).headers['cache-control']).toBe('public, max-age=600');
  server.clock.nowMs += 10 * MINUTE_MS - 1000;
  const late = await server.get(PATH);
  expect([late.headers['cache-control'], late.json().asOf]).toEqual([
    'public, max-age=1',
    '2027-01-14T07:20:00-05:00',
  ]);
  server.clock.nowMs += 1000;
  expect((await server.forecast()).asOf).toBe('2027-01-14T07:30:00-05:00');
  expect(server.openMeteo.calls).toHaveLength(2);
});

test('a phone that asks for no-store is told no-store, and still shares the call', async () => {
  const server = await startServer();
  await server.get(PATH);
  const { headers } = await server.get(PATH, { 'cache-control': 'no-store' });
  expect([headers['cache-control'], server.openMeteo.calls.length]).toEqual(['no-store', 1]);
});

test('a cached forecast moves on at midnight to the new hour and ten new days, with no call', async () => {
  const server = await startServer({}, { nowMs: Date.parse('2027-01-14T23:58-05:00') });
  expect((await server.get(PATH)).headers['cache-control']).toBe('public, max-age=120');
  server.clock.nowMs += 2 * MINUTE_MS;
  const { hourly, daily } = await server.forecast();
  expect([hourly[0]?.time, daily[0]?.date, daily.length]).toEqual([
    '2027-01-15T00:00:00-05:00',
    '2027-01-15',
    10,
  ]);
  expect(server.openMeteo.calls).toHaveLength(1);
});

test('nearby points and every number of days share one call', async () => {
  const server = await startServer();
  const { hourly, daily } = await server.forecast('lat=49.901&lon=-97.138&days=2');
  expect([hourly.at(-1)?.time, daily.length]).toEqual(['2027-01-15T23:00:00-05:00', 2]);
  expect((await server.forecast('lat=49.90&lon=-97.14')).daily).toHaveLength(10);
  expect(server.openMeteo.calls).toHaveLength(1);
});

test('1,000 simultaneous requests for one new place make one provider call', async () => {
  const server = await startServer();
  expect(new Set(await times(1000, () => server.weatherStatus()))).toEqual(new Set([200]));
  expect(server.openMeteo.calls).toHaveLength(1);
});

test('a client that holds the answer gets 304 with the caching headers, until the answer changes', async () => {
  const server = await startServer();
  const etag = String((await server.get(PATH)).headers.etag);
  for (const held of [etag, `"other", ${etag}`, etag.replace('W/', ''), '*']) {
    expect(await server.get(PATH, { 'if-none-match': held, 'accept-encoding': 'br' })).toMatchObject({
      statusCode: 304,
      body: '',
      headers: { etag, vary: 'Accept-Encoding', 'cache-control': 'public, max-age=600' },
    });
  }
  server.clock.nowMs += 10 * MINUTE_MS;
  expect((await server.get(PATH, { 'if-none-match': etag })).statusCode).toBe(200);
});

test.each([
  ['gzip, deflate, br, zstd', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
  ['br;q=0, gzip', 'gzip', gunzipSync],
])(
  'a client that accepts "%s" gets ten stormy days in at most 5 kB of %s',
  async (accepted, encoding, decode) => {
    const server = await startServer();
    server.openMeteo.respond = json(openMeteoBody({ readingAt: stormyWeather }));
    const plain = await server.get(PATH);
    const packed = await server.get(PATH, { 'accept-encoding': accepted });
    expect([plain.headers['content-encoding'], packed.headers['content-encoding']]).toEqual([
      undefined,
      encoding,
    ]);
    expect(decode(packed.rawPayload).toString()).toBe(plain.body);
    expect(packed.rawPayload.length + JSON.stringify(packed.headers).length).toBeLessThanOrEqual(5000);
  },
);

test('a full memory cache forgets the place that was asked for longest ago', async () => {
  const store = createStore(
    { now: () => 0 },
    { name: 'test', schema: v.number(), keepMs: 600_000, maxBytes: 5000 },
  );
  for (let index = 0; index < 100; index++) {
    store.set(`place ${index}`, { value: index, freshUntilMs: 1 });
    await store.get('place 0');
  }
  const kept = await Promise.all([0, 1, 99].map((index) => store.get(`place ${index}`)));
  expect(kept.map((entry) => entry?.value)).toEqual([0, undefined, 99]);
});
