import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNotifier } from './src/adapters/notifier';
import { startBackground } from './src/background/start';
import type { Ports } from './src/ports';
import type { Store } from './src/state/store';
import { createWidgetHost } from './src/widgets/host';

const notifier = createNotifier();

export const platformPorts: Pick<Ports, 'notifier'> = { notifier };

/** The part of the composition root that only phones have. */
export function startPlatform(store: Store): void {
  void preventAutoHideAsync();
  void store.user.load();
  startBackground(store, createWidgetHost(store.ports.storage), notifier);
}
