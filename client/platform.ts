import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Store } from './src/state/store';
import { startWidgets } from './src/widgets/start';

/** The part of the composition root that only phones have. */
export function startPlatform(store: Store): void {
  void preventAutoHideAsync();
  void store.user.load();
  startWidgets(store);
}
