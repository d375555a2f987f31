import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';

import { startChild } from './child-process';
import { PATIENTLY, place, startServer, times, WINNIPEG, WITH_MET_NORWAY } from './live-server';
import { json, text } from './loopback';
import { ecccBody, metNorwayBody } from './provider-bodies';

const WINNIPEG_KEY = 'windchill:1:weather:49.90,-97.14';

/** A Redis of this test's own, not yet started. */
async function prepareRedis() {
  const port = String(await getPort({ host: '127.0.0.1' }));
  const command = (...words: string[]) =>
    execFileSync('redis-cli', ['-p', port, ...words], { encoding: 'utf8' }).trim();
  return {
    env: { REDIS_URL: `redis://127.0.0.1:${port}` },
    command,
    holds: (key: string) => expect.poll(() => command('exists', key), PATIENTLY).toBe('1'),
    async start() {
      const child = startChild('redis-server', ['--port', port, '--bind', '127.0.0.1', '--save', '']);
      onTestFinished(child.kill);
      await child.prints(/Ready to accept connections/);
      return child;
    },
  };
}

async function connected(server: Awaited<ReturnType<typeof startServer>>) {
  await expect.poll(async () => (await server.health()).redis, PATIENTLY).toBe('connected');
  return server;
}

async function startTwoServers(settings: Record<string, string> = {}) {
  const redis = await prepareRedis();
  const child = await redis.start();
  const env = { ...redis.env, ...settings };
  return {
    redis,
    child,
    first: await connected(await startServer(env)),
    second: await connected(await startServer(env)),
  };
}

test('1,000 simultaneous requests make one provider call, and a second server then makes none', async () => {
  const { redis, first, second } = await startTwoServers();
  const responses = await times(1000, () => first.get(`/weather?${WINNIPEG}`));
  await redis.holds(WINNIPEG_KEY);
  responses.push(await second.get(`/weather?${WINNIPEG}`));
  expect([...new Set(responses.map(({ statusCode, headers }) => `${statusCode} ${headers.etag}`))]).toEqual([
    expect.stringMatching(/^200 W/),
  ]);
  expect([first.openMeteo.calls.length, second.openMeteo.calls.length]).toEqual([1, 0]);
});

test('alerts are shared too, every entry expires, and none tells an address', async () => {
  const { redis, first, second } = await startTwoServers();
  const alertsKey = 'windchill:1:alerts:49.90,-97.14:en';
  first.eccc.respond = json(ecccBody({}));
  await first.forecast();
  const report = await first.alerts(WINNIPEG);
  await redis.holds(alertsKey);
  expect(await second.alerts(WINNIPEG)).toEqual(report);
  const keys = redis.command('keys', '*').split('\n').sort();
  const share = expect.stringMatching(/^windchill:1:spent:(alerts|weather):[\da-f]{16}:day:\d+$/);
  expect(keys).toEqual([alertsKey, share, share, WINNIPEG_KEY]);
  for (const key of keys) expect(Number(redis.command('ttl', key))).toBeGreaterThan(0);
});

test("one server's forecast is another's last good one, and sharing never makes it younger", async () => {
  const { redis, first, second } = await startTwoServers();
  const { asOf } = await first.forecast();
  await redis.holds(WINNIPEG_KEY);
  second.clock.nowMs += 2 * HOUR_MS;
  second.openMeteo.respond = text('', 403);
  expect([(await second.forecast()).asOf, second.openMeteo.calls.length]).toEqual([asOf, 1]);
});

test("MET Norway's rate and Expires bind all servers together", async () => {
  const { first, second } = await startTwoServers(WITH_MET_NORWAY);
  first.openMeteo.respond = second.openMeteo.respond = text('', 403);
  first.metNorway.respond = json(metNorwayBody(), 200, { expires: 'Thu, 14 Jan 2027 13:05:00 GMT' });
  const startMs = performance.now();
  await times(20, (index) => (index % 2 === 0 ? first : second).forecast(place(index)));
  expect(performance.now() - startMs).toBeGreaterThan(1000);

  second.clock.nowMs += 15 * MINUTE_MS;
  await second.forecast(place(0));
  expect(second.metNorway.calls).toHaveLength(10);
});

test("servers spend one quota, and an address's share holds across them even in a race", async () => {
  const { first, second } = await startTwoServers({
    OPEN_METEO_FREE_QUOTA: 'true',
    RATE_LIMIT_PER_DAY: '12',
    RATE_LIMIT_SECRET: randomUUID(),
  });
  const statuses = await times(20, (index) => (index % 2 === 0 ? first : second).weatherStatus(place(index)));
  expect(statuses.sort()).toEqual([...Array(10).fill(200), ...Array(10).fill(429)]);
  for (const server of [first, second])
    expect((await server.health()).budget).toMatchObject([{ minute: { left: 588 }, day: { left: 9665 } }]);
});

test("without a common secret, an address's key cannot be worked out by another server, and each warns", async () => {
  const { redis, first, second } = await startTwoServers();
  await first.forecast(place(0));
  await second.forecast(place(1));
  expect(redis.command('keys', '*:spent:weather:*').split('\n')).toHaveLength(2);
  expect(first.logLines.join()).toContain('RATE_LIMIT_SECRET');
});

test('what was spent is remembered when Redis is flushed or goes away', async () => {
  const { redis, child, first, second } = await startTwoServers({ OPEN_METEO_FREE_QUOTA: 'true' });
  await first.forecast(place(0));
  redis.command('flushall');
  await first.forecast(place(1));
  await second.forecast(place(2));
  await child.kill();
  await second.forecast(place(3));
  expect((await second.health()).budget).toMatchObject([{ hour: { left: 4995.2 } }]);
});

test('a damaged entry is a miss', async () => {
  const { redis, first } = await startTwoServers();
  redis.command('set', WINNIPEG_KEY, 'not a forecast');
  expect([await first.weatherStatus(), first.openMeteo.calls.length]).toEqual([200, 1]);
});

test('servers keep answering when Redis goes away, and share again when it returns', async () => {
  const { redis, child, first, second } = await startTwoServers();
  await child.kill();
  expect(await first.weatherStatus(place(0))).toBe(200);
  expect((await first.health()).redis).toBe('disconnected');

  await redis.start();
  await (await connected(first)).forecast();
  await redis.holds(WINNIPEG_KEY);
  await (await connected(second)).forecast();
  expect(second.openMeteo.calls).toEqual([]);
  expect(first.logLines.join()).toMatch(/Redis is failing.*Redis is back/s);
});

test('a Redis that hangs holds up neither a request nor a start', async () => {
  const { redis, child, first } = await startTwoServers();
  child.process.kill('SIGSTOP');
  expect(await first.weatherStatus()).toBe(200);
  const late = await startServer(redis.env);
  expect(await late.weatherStatus()).toBe(200);
  child.process.kill('SIGCONT');
  await connected(late);
});

test('a server starts before its Redis does, and joins it later', async () => {
  const redis = await prepareRedis();
  const server = await startServer(redis.env);
  expect(await server.weatherStatus(place(0))).toBe(200);
  await redis.start();
  await (await connected(server)).forecast();
  await redis.holds(WINNIPEG_KEY);
});
