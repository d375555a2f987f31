import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { createBudget } from '@windchill/server/budget/budget';
import { createRefusals } from '@windchill/server/budget/refusals';
import { dailyLimitOf, readConfig } from '@windchill/server/config';
import { ApiError } from '@windchill/server/http/errors';
import { createLog } from '@windchill/server/log';
import { guard } from '@windchill/server/upstream/guard';
import { createOpenMeteo } from '@windchill/server/weather/open-meteo';
import type { WeatherProvider } from '@windchill/server/weather/provider';
import { createSeriesSource } from '@windchill/server/weather/series-source';
import { expect, onTestFinished, test, vi } from 'vitest';

import { freeQuota } from './free-quota';
import { MIDNIGHT_MS, simulateDay, type SimulatedRequest } from './simulated-day';

/**
 * The cache and the budget with their default settings, over forecasts of one hour and without HTTP, so that
 * a day takes seconds. The benchmarks run the same day through the whole server.
 */
function startBudget(latencyMs = 0) {
  const clock = { nowMs: MIDNIGHT_MS };
  const now = () => clock.nowMs;
  const quota = freeQuota(clock);
  const log = createLog({ write() {} });
  const provider: WeatherProvider = {
    ...createOpenMeteo({ userAgent: 'test', now }),
    async fetchSeries(_site, _signal, meter) {
      await meter?.spend(1.2);
      quota.take(1.2);
      if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
      const hours = [{ ms: now() + DAY_MS, tempC: -20, windKmh: 30 }];
      const attribution = { text: '', url: 'https://example.org/' };
      return { timezone: 'UTC', asOfMs: now(), hours, sparse: [], attribution };
    },
  };
  const budget = createBudget(
    { now },
    { perAddress: dailyLimitOf(readConfig({})) },
    createRefusals(log, now),
  );
  const seriesAt = createSeriesSource([guard(provider, log)], { now, budget });

  function ask({ address, background, ...site }: SimulatedRequest) {
    return seriesAt(site, background, { address, async charge() {} }).then(
      ({ value }) => value.asOfMs,
      (error) => (error instanceof ApiError ? undefined : Promise.reject(error)),
    );
  }

  let places = 0;
  /** Asks for a new place every `everyMs`, and counts those served. Without an address, each has another. */
  async function stream(count: number, everyMs: number, change: Partial<SimulatedRequest> = {}) {
    let served = 0;
    for (const end = places + count; places < end; places++, clock.nowMs += everyMs) {
      const site = { lat: (places % 1000) / 100, lon: Math.floor(places / 1000) };
      if (await ask({ ...site, address: `client ${places}`, background: false, ...change })) served += 1;
    }
    return served;
  }

  return { clock, quota, ask, stream };
}

test('no two of 10,000 addresses share a daily limit', async () => {
  const now = () => MIDNIGHT_MS;
  const refusals = createRefusals(createLog({ write() {} }), now);
  const budget = createBudget({ now }, { perAddress: 1 }, refusals);
  await Promise.allSettled(
    Array.from({ length: 10_000 }, (_, index) =>
      budget.spend({ cost: 1, address: `2001:db8:${index}::`, endpoint: 'weather' }),
    ),
  );
  expect(refusals.counts.addressPerDay).toBe(0);
});

test('the free quota carries a day of 1,000 users, even where no visit refreshes a widget', async () => {
  const { clock, quota, ask } = startBudget();
  const day = await simulateDay({ users: 1000, rushHours: [12, 22], widgetPlace: 2, clock, ask });
  expect([day.visits, day.failures, quota.totals.refusals]).toEqual([4000, 0, 0]);
  expect(day.oldestVisitMs).toBeLessThanOrEqual(HOUR_MS);
  expect(day.oldestWidgetMs).toBeLessThanOrEqual(12 * HOUR_MS);
});

test('300 people who ask at the same instant are all served within 8 s, at 60 ms a call', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const { ask } = startBudget(60);
  const answered = vi.fn();
  for (let index = 0; index < 300; index++)
    void ask({ lat: index / 100, lon: 0, address: '192.0.2.1', background: false }).then(answered);
  await vi.advanceTimersByTimeAsync(8000);
  expect(answered.mock.calls).toEqual(Array(300).fill([MIDNIGHT_MS]));
});

test('one address gets a fifth of the quota, and others are served after it', async () => {
  const { quota, stream } = startBudget();
  expect(await stream(1800, 500, { address: '192.0.2.1' })).toBe(1666);
  expect(quota.totals.weight).toBeLessThanOrEqual(2000);
  expect(await stream(1, 0, { address: '192.0.2.2' })).toBe(1);
});

test('fifty saved places, left open all day, stay under an hour old and leave room for a new place', async () => {
  const { clock, ask, stream } = startBudget();
  const person = { lon: 90, address: '192.0.2.1', background: false };
  for (let minute = 5; minute < 24 * 60; minute += 20) {
    clock.nowMs = MIDNIGHT_MS + minute * MINUTE_MS;
    for (let lat = 0; lat < 50; lat++)
      expect(await ask({ ...person, lat })).toBeGreaterThan(clock.nowMs - HOUR_MS);
  }
  expect(await stream(100, 0, { address: person.address })).toBe(100);
});

test('the widgets behind an address leave half of its share to the people there', async () => {
  const { stream } = startBudget();
  expect(await stream(900, 500, { address: '192.0.2.1', background: true })).toBe(833);
  expect(await stream(1, 0, { address: '192.0.2.1' })).toBe(1);
});

test('a flood of widgets leaves people a third of the minute and half of the day', async () => {
  const { clock, stream } = startBudget();
  clock.nowMs += MINUTE_MS;
  expect([await stream(400, 0, { background: true }), await stream(200, 0)]).toEqual([333, 167]);
  expect(333 + (await stream(4000, 2000, { background: true }))).toBe(4032);
});

test('a demand beyond the quota, over midnight, is never refused by the provider', async () => {
  const { clock, quota, stream } = startBudget();
  clock.nowMs -= 15 * MINUTE_MS;
  // The hour's 5,000 run out first. The provider clears them at 00:00:37, and we wait until 00:01.
  expect([await stream(8000, 120), await stream(600, 100)]).toEqual([4166, 500]);
  expect(quota.totals.refusals).toBe(0);
});
