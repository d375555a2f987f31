import type { UserData } from '@windchill/core/user/user-data';

import './widget-home';
import { createStore } from '../../client/src/state/store';
import { startWidgets } from '../../client/src/widgets/start';
import { NOW_MS, WINNIPEG } from '../forecasts';
import { createStandIns, type World } from '../stand-ins/ports';

export const settle = () => jest.advanceTimersByTimeAsync(0);

interface Launch extends World {
  nowMs?: number;
  stored?: Partial<UserData>;
  /** The system has started the process for a task, and nobody is looking. */
  inBackground?: boolean;
}

/** Starts the phone's process: the real store, SQL and widgets, with no screen. */
export async function launch({
  nowMs = NOW_MS,
  stored = { lastViewed: WINNIPEG },
  inBackground,
  ...world
}: Launch = {}) {
  jest.useFakeTimers({ now: nowMs });
  const standIns = createStandIns(world);
  if (!world.disk) await standIns.ports.storage.write(stored);
  standIns.foreground.set(!inBackground);
  const store = createStore(standIns.ports);
  startWidgets(store);
  await settle();
  return { ...standIns, store };
}
