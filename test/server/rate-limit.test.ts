import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { expect, test } from 'vitest';

import { place, startServer, WINNIPEG } from './live-server';

test('a client that has started its provider calls for the minute gets 429 with Retry-After; cache hits stay free', async () => {
  const server = await startServer({ RATE_LIMIT_PER_MINUTE: '12' });
  for (let index = 0; index < 12; index++) {
    expect([await server.weatherStatus(place(index)), await server.weatherStatus(place(0))]).toEqual([
      200, 200,
    ]);
  }
  const refused = await server.get(`/weather?${place(12)}`);
  expect([refused.statusCode, refused.json().error.code]).toEqual([429, 'rate_limited']);
  expect(Number(refused.headers['retry-after'])).toSatisfy(
    (seconds: number) => seconds >= 1 && seconds <= 60,
  );
  expect(await server.weatherStatus(`${place(5)}&days=3`)).toBe(200);
  expect(server.openMeteo.calls).toHaveLength(12);
  expect((await server.health()).refusals.addressPerMinute).toBe(1);
});

test('alerts count apart from forecasts, and not where no agency is called', async () => {
  const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  await server.alerts(place(0));
  expect((await server.get(`/alerts?${WINNIPEG}`)).statusCode).toBe(429);
  expect(await server.weatherStatus()).toBe(200);
  expect((await server.alerts('lat=59.91&lon=10.75')).covered).toBe(false);
});

test("one client's limit never refuses another who asks for the same place at the same moment", async () => {
  const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  await server.get(`/weather?${place(0)}`, {}, '192.0.2.1');
  const responses = await Promise.all(
    ['192.0.2.1', '192.0.2.2'].map((address) => server.get(`/weather?${place(1)}`, {}, address)),
  );
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([429, 200]);
});

test.each([
  ['count for nothing without TRUST_PROXY', '', ['192.0.2.1', '192.0.2.2'], 429],
  ['tell clients apart with TRUST_PROXY', 'true', ['192.0.2.1', '192.0.2.2'], 200],
  [
    "that a client wrote before the proxy's count for nothing",
    'true',
    ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'],
    429,
  ],
  [
    'are followed through the proxies listed',
    '127.0.0.1, 10.0.0.0/8',
    ['192.0.2.1, 10.1.1.1', '192.0.2.2, 10.1.1.1'],
    200,
  ],
  ['from a proxy that is not listed count for nothing', '10.0.0.0/8', ['192.0.2.1', '192.0.2.2'], 429],
  ['in one IPv6 /64 are one client', 'true', ['2001:db8::1', '2001:db8::2'], 429],
] as const)('forwarded addresses %s', async (_, TRUST_PROXY, [first, second], status) => {
  const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY });
  await server.get(`/weather?${place(0)}`, { 'x-forwarded-for': first });
  expect((await server.get(`/weather?${place(1)}`, { 'x-forwarded-for': second })).statusCode).toBe(status);
});

test('a forwarded port does not make a new client', async () => {
  const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: 'true' });
  const from = (port: number) =>
    server.get(`/weather?${place(port)}`, { 'x-forwarded-for': `203.0.113.9:${port}` });
  expect([(await from(1)).statusCode, (await from(2)).statusCode]).toEqual([200, 429]);
});

test('requests are free while every provider rests, since they start no call', async () => {
  const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  server.openMeteo.respond = (response) => response.writeHead(429).end('Daily');
  for (const index of [1, 2, 3]) expect(await server.weatherStatus(place(index))).toBe(503);
});

test.each([{ RATE_LIMIT_PER_MINUTE: '1' }, { RATE_LIMIT_PER_DAY: '2' }])(
  'a client past %j still gets what is cached, and holds nobody else to it',
  async (limit) => {
    const server = await startServer(limit as Record<string, string>);
    const { asOf } = await server.forecast();
    for (const laterMs of [11 * MINUTE_MS, 0, 8 * HOUR_MS]) {
      server.clock.nowMs += laterMs;
      expect((await server.forecast()).asOf).toBe(asOf);
    }
    const other = await server.get(`/weather?${WINNIPEG}`, {}, '192.0.2.2');
    expect(other.json().asOf).toBe('2027-01-14T15:31:00-05:00');
    // The two refusals within one hour share a line.
    expect(server.logLines.filter((line) => line.includes(Object.keys(limit).join()))).toHaveLength(2);
  },
);

test('alerts have a daily share of their own, ten times as large', async () => {
  const server = await startServer({ RATE_LIMIT_PER_DAY: '2' });
  for (let index = 0; index < 20; index++) await server.alerts(place(index));
  const refused = await server.get(`/alerts?${WINNIPEG}`);
  expect([refused.statusCode, await server.weatherStatus()]).toEqual([429, 200]);
});

test.each([
  ['', 1],
  ['true', 0],
])('with TRUST_PROXY "%s", forwarded requests give %i warning', async (TRUST_PROXY, count) => {
  const server = await startServer({ TRUST_PROXY });
  const warnings = () => server.logLines.filter((line) => line.includes('TRUST_PROXY'));
  await server.forecast();
  expect(warnings()).toEqual([]);
  for (const address of ['192.0.2.1', '192.0.2.2'])
    await server.get(`/weather?${WINNIPEG}`, { 'x-forwarded-for': address });
  expect(warnings()).toHaveLength(count);
  expect(server.logLines.join()).not.toContain('192.0.2');
});
