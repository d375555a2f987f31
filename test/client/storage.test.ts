import { DAY_MS } from '@windchill/core/forecast/local-time';

import { createStore } from '../../client/src/state/store';
import { IQALUIT, NOW_MS, WINNIPEG, YELLOWKNIFE } from '../forecasts';
import { createStandIns } from '../stand-ins/ports';
import { createDisk } from '../stand-ins/sqlite';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS, advanceTimers: 1 }));
afterEach(() => jest.useRealTimers());

async function start(disk = createDisk()) {
  const store = createStore(createStandIns({ disk }).ports);
  return { disk, store, ...(await store.user.load()) };
}

const settle = () => jest.advanceTimersByTimeAsync(10);

test('a write that stops halfway leaves the old state, and does not take the next write with it', async () => {
  const { disk, store } = await start();
  await store.places.save(WINNIPEG);
  disk.failing = /insert into "saved_places"/;
  const failing = store.places.save(YELLOWKNIFE);
  store.changeSettings({ tempUnit: 'F' });
  await expect(failing).resolves.toBe('notStored');
  await settle();
  for (const { data } of [store.user.current(), await start(disk)]) {
    expect(data).toMatchObject({ saved: [{ name: 'Winnipeg' }], settings: { tempUnit: 'F' } });
  }
});

test('the cache keeps 20 other places, oldest out first, and never evicts a saved or last viewed one', async () => {
  const { disk, store } = await start();
  await store.places.save(WINNIPEG);
  store.places.view(YELLOWKNIFE);
  const taps = Array.from({ length: 22 }, (_, lon) => ({ lat: 70, lon }));
  const points = [WINNIPEG, YELLOWKNIFE, ...taps];
  for (const point of points) {
    await store.weather.freshForecast(point);
    await settle();
  }
  for (const { weather } of [store, (await start(disk)).store]) {
    const cached = await Promise.all(points.map(weather.cachedForecast));
    expect(points.filter((_, index) => !cached[index])).toEqual(taps.slice(0, 2));
  }
});

test.each([
  [9, true],
  [10, false],
])('a cached forecast lives until its last day has passed: after %d days, %s', async (days, kept) => {
  const { disk, store } = await start();
  await store.places.save(WINNIPEG);
  await store.weather.freshForecast(WINNIPEG);
  await jest.advanceTimersByTimeAsync(days * DAY_MS);
  await store.weather.freshForecast(IQALUIT);
  await settle();
  expect((await (await start(disk)).store.weather.cachedForecast(WINNIPEG)) !== undefined).toBe(kept);
});

test.each(["'{'", `replace(body, '"tempC":-20', '"tempC":null')`])(
  'a cached forecast damaged to %s is simply dropped',
  async (damage) => {
    const { disk, store } = await start();
    await store.places.save(WINNIPEG);
    await store.weather.freshForecast(WINNIPEG);
    await settle();
    await disk.sql(`update cached_responses set body = ${damage}`, []);
    const restarted = await start(disk);
    await expect(restarted.store.weather.cachedForecast(WINNIPEG)).resolves.toBeUndefined();
    expect(await disk.sql('select key from cached_responses', [])).toEqual([]);
    expect(restarted.data.saved).toHaveLength(1);
  },
);
