import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { viewOf } from '@windchill/core/forecast/view';
import { createOpenMeteo } from '@windchill/server/weather/open-meteo';
import { expect, test } from 'vitest';

import { freeQuota } from './free-quota';
import { place, startServer, times, WINNIPEG, WITH_MET_NORWAY } from './live-server';
import { NOW_MS } from './provider-bodies';

const WIDGET = `${WINNIPEG}&background=true`;

async function startOnFreeQuota(env: Record<string, string> = {}) {
  const server = await startServer(env);
  const quota = freeQuota(server.clock);
  server.openMeteo.respond = quota.enforce(server.openMeteo.respond);

  /** As another program at our address would, some hours ago. The next answer's headers tell of it. */
  function spendElsewhere(weight: number) {
    server.clock.nowMs -= 3 * HOUR_MS;
    quota.take(weight);
    server.clock.nowMs += 3 * HOUR_MS;
  }
  return { ...server, quota, spendElsewhere };
}

test('with quota to spare, a lone widget costs ten calls a day and never shows as stale', async () => {
  const server = await startOnFreeQuota();
  while (server.clock.nowMs < NOW_MS + DAY_MS) {
    const forecast = await server.forecast(WIDGET);
    server.clock.nowMs += 30 * MINUTE_MS;
    expect(viewOf(forecast, server.clock.nowMs)).toMatchObject({ status: 'reading', stale: false });
  }
  expect(server.quota.totals.calls).toBe(10);
});

test("a widget's forecast keeps its true age, a person gets a new one, and the widget then has that", async () => {
  const server = await startOnFreeQuota();
  await server.forecast(WIDGET);
  server.clock.nowMs += 2 * HOUR_MS;
  const [widget, person] = await Promise.all([server.forecast(WIDGET), server.forecast()]);
  expect([widget.asOf, person.asOf]).toEqual(['2027-01-14T07:20:00-05:00', '2027-01-14T09:20:00-05:00']);
  server.clock.nowMs += 10 * MINUTE_MS;
  expect((await server.forecast(WIDGET)).asOf).toBe(person.asOf);
});

test('300 people behind one address each get the forecast and the alerts of another place', async () => {
  const server = await startOnFreeQuota();
  for (let first = 0; first < 300; first += 4)
    await times(4, (index) =>
      Promise.all([server.forecast(place(first + index)), server.alerts(place(first + index))]),
    );
  expect(await server.health()).toMatchObject({
    budget: [{ provider: 'open-meteo', minute: { limit: 600, left: 240 } }],
    refusals: { addressPerMinute: 0, addressPerDay: 0, budgetForeground: 0, budgetBackground: 0 },
  });
});

test('when the budget is short, widgets and revisits take what is cached, and visits get the rest', async () => {
  const server = await startOnFreeQuota(WITH_MET_NORWAY);
  server.spendElsewhere(9500);
  const { asOf } = await server.forecast();
  server.clock.nowMs += 30 * MINUTE_MS;
  expect((await server.forecast()).asOf).toBe(asOf);
  server.clock.nowMs += 7 * HOUR_MS;
  expect((await server.forecast(WIDGET)).asOf).toBe(asOf);
  expect(await server.get(`/weather?${place(1)}&background=true`)).toMatchObject({
    statusCode: 503,
    headers: { 'retry-after': '1800' },
  });

  expect((await server.forecast()).asOf).toBe('2027-01-14T14:50:00-05:00');
  expect([server.openMeteo.calls.length, server.metNorway.calls.length]).toEqual([2, 0]);
  expect(await server.health()).toMatchObject({
    budget: [{ day: { limit: 9677, left: 174.6 } }],
    refusals: { budgetForeground: 1, budgetBackground: 2 },
  });
});

test('when it is spent, a new place is "busy" until the quota clears, and the provider is not called', async () => {
  const server = await startOnFreeQuota();
  server.spendElsewhere(9675);
  await server.forecast();
  const response = await server.get(`/weather?${place(1)}`);
  expect([response.statusCode, response.json().error.code]).toEqual([503, 'busy']);
  expect((await server.health()).providers[0]).toMatchObject({ state: 'ready', calls: 1, failures: 0 });

  server.clock.nowMs += Number(response.headers['retry-after']) * 1000;
  expect((await server.forecast(place(1))).asOf).toBe('2027-01-14T19:01:00-05:00');
  expect(server.quota.totals.refusals).toBe(0);
});

test('when it is spent, MET Norway serves the people who are looking', async () => {
  const server = await startOnFreeQuota(WITH_MET_NORWAY);
  server.spendElsewhere(9675);
  await server.forecast();
  expect((await server.forecast(place(1))).attribution.text).toContain('MET Norway');
});

test.each([
  [{}, true],
  [{ origin: 'https://api.open-meteo.com/' }, true],
  [{ apiKey: 'paid-key' }, false],
  [{ origin: 'https://weather.example.org' }, false],
  [{ origin: 'https://weather.example.org', freeQuota: true }, true],
  [{ freeQuota: false }, false],
])('with %j, keeping to the free quota is %s', (settings, kept) => {
  expect(Boolean(createOpenMeteo({ ...settings, userAgent: 'test', now: Date.now }).quota?.())).toBe(kept);
});

test("without the free quota, the free host's four calls at once do not bind either", () => {
  expect(createOpenMeteo({ freeQuota: false, userAgent: 'test', now: Date.now }).limits.inFlight).toBe(32);
});

test("neither a paid key's headers nor one's own Open-Meteo bring on a budget", async () => {
  for (const server of [await startOnFreeQuota({ OPEN_METEO_API_KEY: 'paid-key' }), await startServer()]) {
    await server.forecast();
    expect((await server.health()).budget).toEqual([]);
  }
});
