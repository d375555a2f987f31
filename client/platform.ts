import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNotifier } from './src/adapters/notifier';
import { userDatabase } from './src/adapters/sqlite/open';
import { createStorage } from './src/adapters/sqlite/storage';
import { startBackground } from './src/background/start';
import type { Ports } from './src/ports';
import type { Store } from './src/state/store';
import { createWidgetHost } from './src/widgets/host';

const notifier = createNotifier();

export const platformPorts: Pick<Ports, 'storage' | 'notifier'> = {
  storage: createStorage(userDatabase),
  notifier,
};

/** The part of the composition root that only phones have. */
export function startPlatform(store: Store): void {
  void preventAutoHideAsync();
  void store.user.load();
  startBackground(store, createWidgetHost(store.ports.storage), notifier);
}
