import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import type { ReactNode } from 'react';

import type { Store } from './state/store';
import { StoreProvider } from './state/store-context';

/** Apart from the entry, so that Fast Refresh of a route does not build a second store. */
export function Root({ store }: { store: Store }): ReactNode {
  return (
    <StoreProvider store={store}>
      <ExpoRoot context={ctx} />
    </StoreProvider>
  );
}
