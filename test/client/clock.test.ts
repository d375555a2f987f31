import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';

import { settle, startStore } from './start-store';
import { IQALUIT, NOW_MS, WINNIPEG } from '../forecasts';
import type { World } from '../stand-ins/ports';

/** Fetches a forecast at `NOW_MS`, on a device whose clock is this far ahead. */
async function visit(clockErrorMs: number, world: World = {}, place = WINNIPEG) {
  jest.setSystemTime(NOW_MS + clockErrorMs);
  const started = await startStore({ clockErrorMs, ...world });
  await started.store.weather.freshForecast(place);
  await settle();
  return started;
}

const minutesPast = ({ store }: Awaited<ReturnType<typeof startStore>>) =>
  Math.round((store.clock.now() - NOW_MS) / MINUTE_MS);

test.each([6 * MINUTE_MS, 2.5 * HOUR_MS, -12 * HOUR_MS, 30 * DAY_MS])(
  'a clock that is %d ms ahead is corrected, also after a restart with no network',
  async (errorMs) => {
    const first = await visit(errorMs);
    expect(minutesPast(first)).toBe(0);
    expect(first.store.clock.toDeviceMs(NOW_MS)).toBe(NOW_MS + errorMs);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(minutesPast(await startStore({ disk: first.disk, online: false }))).toBe(60);
  },
);

test('a clock within five minutes is left alone', async () => {
  expect((await visit(4 * MINUTE_MS)).store.clock.errorMs()).toBe(0);
});

test('the next response ends the correction of a clock that was put right', async () => {
  const { disk } = await visit(-12 * HOUR_MS);
  expect(minutesPast(await visit(0, { disk }))).toBe(0);
  expect(minutesPast(await startStore({ disk, online: false }))).toBe(0);
});

test.each([20 * MINUTE_MS, 30 * DAY_MS])(
  'once a clock that was %d ms fast is put right, what it fetched is asked for again',
  async (errorMs) => {
    const { disk } = await visit(errorMs);
    const { ports, store } = await visit(0, { disk });
    await store.weather.freshForecast(WINNIPEG);
    expect(ports.weather.getForecast).toHaveBeenCalledTimes(1);
  },
);

test('offline, a fast clock that was put right is noticed at the next start', async () => {
  const { disk } = await visit(12 * HOUR_MS);
  jest.setSystemTime(NOW_MS + HOUR_MS);
  expect(minutesPast(await startStore({ disk, online: false }))).toBe(60);
});

test('offline, a slow clock that is put right while the app runs is noticed at once', async () => {
  const started = await visit(-12 * HOUR_MS);
  started.foreground.set(false);
  jest.setSystemTime(NOW_MS);
  started.foreground.set(true);
  await settle();
  expect(minutesPast(started)).toBe(0);
  expect(minutesPast(await startStore({ disk: started.disk, online: false }))).toBe(0);
});

test('a clock that is 30 days fast deletes nothing, even where no response tells the time', async () => {
  const { disk, ports } = await visit(0);
  const forecast = await ports.weather.getForecast(0, 0);
  jest.setSystemTime(NOW_MS + 30 * DAY_MS);
  const fast = await startStore({ disk });
  fast.ports.weather.getForecast.mockResolvedValue(forecast);
  await fast.store.weather.freshForecast(IQALUIT);
  await fast.store.weather.whenStored();
  expect(await disk.sql('select count(*) from cached_responses', [])).toEqual([[2]]);
});
