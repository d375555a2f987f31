import type { UserData } from '@windchill/core/user/user-data';

import '../stand-ins/native-notifications';
import '../stand-ins/native-tasks';
import './widget-home';
import { createNotifier } from '../../client/src/adapters/notifier';
import { startBackground } from '../../client/src/background/start';
import type { Notifier } from '../../client/src/ports';
import { createStore, type Store } from '../../client/src/state/store';
import { createWidgetHost } from '../../client/src/widgets/host';
import { NOW_MS, WINNIPEG } from '../forecasts';
import { createStandIns, type World } from '../stand-ins/ports';

export { createNotifier };

export const settle = () => jest.advanceTimersByTimeAsync(0);

export function startPhone(store: Store, notifier: Notifier) {
  startBackground(store, createWidgetHost(store.ports.storage), notifier);
}

interface Launch extends World {
  nowMs?: number;
  stored?: Partial<UserData>;
}

/** Starts the phone's process: the real store, SQL, widgets and notifications, with no screen. */
export async function launch({ nowMs = NOW_MS, stored = { lastViewed: WINNIPEG }, ...world }: Launch = {}) {
  jest.useFakeTimers({ now: nowMs });
  const standIns = createStandIns(world);
  if (!world.disk) await standIns.ports.storage.write(stored);
  const store = createStore(standIns.ports);
  startPhone(store, createNotifier());
  await settle();
  return { ...standIns, store };
}
