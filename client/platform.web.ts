import { enableScreens } from 'react-native-screens';

import type { Store } from './src/state/store';

/** The part of the composition root that only browsers have. */
export function startPlatform(store: Store): void {
  // Without this, tabs that are out of sight stay in reach of the keyboard.
  enableScreens();
  void store.user.load();
}
