import { createStore } from '../../client/src/state/store';
import { NOW_MS } from '../forecasts';
import { createStandIns, type World } from '../stand-ins/ports';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS, advanceTimers: 1 }));
afterEach(() => jest.useRealTimers());

/** The store without screens, on real SQL. Handing in the same disk again is a restart. */
export async function startStore(world: World = {}) {
  const standIns = createStandIns(world);
  const store = createStore(standIns.ports);
  await store.clock.load();
  return { ...standIns, store, ...store.user.current() };
}

export const settle = () => jest.advanceTimersByTimeAsync(10);
