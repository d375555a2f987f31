import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { viewOf } from '@windchill/core/forecast/view';

import { settle, startStore } from './start-store';
import { IQALUIT, NOW_MS, WINNIPEG, YELLOWKNIFE } from '../forecasts';

test('a write that stops halfway leaves the old state, and does not take the next write with it', async () => {
  const { disk, store } = await startStore();
  await store.places.save(WINNIPEG);
  disk.failing = /insert into "saved_places"/;
  const failing = store.places.save(YELLOWKNIFE);
  store.changeSettings({ tempUnit: 'F' });
  await expect(failing).resolves.toBe('notStored');
  await settle();
  for (const { data } of [store.user.current(), await startStore({ disk })]) {
    expect(data).toMatchObject({ saved: [{ name: 'Winnipeg' }], settings: { tempUnit: 'F' } });
  }
});

test('the cache keeps 20 other places, oldest out first, and never evicts a saved or last viewed one', async () => {
  const { disk, store } = await startStore();
  await store.places.save(WINNIPEG);
  store.places.view(YELLOWKNIFE);
  const taps = Array.from({ length: 22 }, (_, lon) => ({ lat: 70, lon }));
  const points = [WINNIPEG, YELLOWKNIFE, ...taps];
  for (const point of points) {
    await store.weather.freshForecast(point);
    await settle();
  }
  for (const { weather } of [store, (await startStore({ disk })).store]) {
    const cached = await Promise.all(points.map(weather.cachedForecast));
    expect(points.filter((_, index) => !cached[index])).toEqual(taps.slice(0, 2));
  }
});

test.each([
  [9, true],
  [10, false],
])('a cached forecast lives until its last day has passed: after %d days, %s', async (days, kept) => {
  const { disk, store } = await startStore();
  await store.places.save(WINNIPEG);
  await store.weather.freshForecast(WINNIPEG);
  await jest.advanceTimersByTimeAsync(days * DAY_MS);
  await store.weather.freshForecast(IQALUIT);
  await settle();
  expect((await (await startStore({ disk })).store.weather.cachedForecast(WINNIPEG)) !== undefined).toBe(
    kept,
  );
});

test.each(["'{'", `replace(body, '"tempC":-20', '"tempC":null')`])(
  'a cached forecast damaged to %s is simply dropped',
  async (damage) => {
    const { disk, store } = await startStore();
    await store.places.save(WINNIPEG);
    await store.weather.freshForecast(WINNIPEG);
    await settle();
    await disk.sql(`update cached_responses set body = ${damage}`, []);
    const restarted = await startStore({ disk });
    await expect(restarted.store.weather.cachedForecast(WINNIPEG)).resolves.toBeUndefined();
    expect(await disk.sql('select key from cached_responses', [])).toEqual([]);
    expect(restarted.data.saved).toHaveLength(1);
  },
);

test('a failover that brings two days of hours leaves the later stored ones, for use offline on day four', async () => {
  const { disk, store } = await startStore({
    scene: { readingAt: (time) => time.includes('T07') && { tempC: -23 } },
  });
  await store.weather.freshForecast(WINNIPEG);
  await jest.advanceTimersByTimeAsync(16 * MINUTE_MS);
  const later = await startStore({ disk, scene: { readingAt: (_, index) => (index < 48 ? {} : null) } });
  expect((await later.store.weather.freshForecast(WINNIPEG)).hourly).toHaveLength(48);
  await later.store.weather.whenStored();

  const offline = await startStore({ disk, online: false });
  const forecast = await offline.store.weather.cachedForecast(WINNIPEG);
  const view = forecast && viewOf(forecast, Date.parse('2027-01-11T07:30:00-05:00'));
  expect(view?.headline?.hour.tempC).toBe(-23);
});

test.each([
  [50 * MINUTE_MS, 1],
  [HOUR_MS + MINUTE_MS, 2],
])('a response just fetched is reused only if its data is under an hour old: %d ms', async (ageMs, calls) => {
  const { store, ports } = await startStore({ scene: { asOfMs: NOW_MS - ageMs } });
  await store.weather.freshForecast(WINNIPEG);
  await store.weather.freshForecast(WINNIPEG);
  expect(ports.weather.getForecast).toHaveBeenCalledTimes(calls);
});

test('each height has a forecast of its own', async () => {
  const { store } = await startStore();
  await store.weather.freshForecast({ ...WINNIPEG, elevationM: 1_917 });
  const held = await Promise.all(
    [undefined, 1_921, 1_000].map((elevationM) => store.weather.cachedForecast({ ...WINNIPEG, elevationM })),
  );
  expect(held.map(Boolean)).toEqual([false, true, false]);
});

test('"Delete all" leaves no coordinate in any table', async () => {
  const { disk, store } = await startStore();
  store.places.view(WINNIPEG);
  await store.places.save(WINNIPEG);
  await store.weather.freshForecast(WINNIPEG);
  await store.places.removeAll();
  await store.weather.whenStored();
  const tables = await disk.sql("select name from sqlite_master where type = 'table'", []);
  const rows = await Promise.all(tables.map(([name]) => disk.sql(`select * from ${name}`, [])));
  expect(tables.filter((_, index) => String(rows[index]).includes('49.88'))).toEqual([]);
});
