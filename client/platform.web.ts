import { readPlaceLink } from '@windchill/core/places/place-link';
import { languageOf } from '@windchill/core/user/settings';
import { ownItemCount } from '@windchill/core/user/user-data';
import { router } from 'expo-router';

import { installServiceWorker, takeWaitingRelease } from './src/adapters/service-worker.web';
import { withHeadStart } from './src/adapters/sqlite/head-start.web';
import { userDatabase } from './src/adapters/sqlite/open';
import { createStorage } from './src/adapters/sqlite/storage';
import { whenChunkLoaded } from './src/lazy';
import { ALERTS } from './src/state/forecasts/resources';
import type { Store } from './src/state/store';
import { isFirstVisit } from './src/ui/system-look.web';

/** Someone who saves a place or installs the app will expect search to work offline. */
function keepSearchReady({ user, ports }: Store): void {
  let installed = matchMedia('(display-mode: standalone)').matches;
  function prepare(): void {
    // A failure needs no message here: Search reports it, and offers a retry.
    if (installed || user.current().data.saved.length > 0) ports.places.prepare().catch(() => undefined);
  }
  addEventListener('appinstalled', () => {
    installed = true;
    prepare();
  });
  addEventListener('online', prepare);
  user.subscribe(prepare);
  prepare();
}

/** Otherwise a browser that is short of room may delete it all. Firefox asks the person, so not before a first save. */
function persistOnFirstSave({ user }: Store): void {
  const stop = user.subscribe(({ data }, last) => {
    if (last.status !== 'ready' || ownItemCount(data) <= ownItemCount(last.data)) return;
    stop();
    void navigator.storage.persist();
  });
}

/** One at a time, so that no pause is long. Not the map, which would fetch tiles that nobody asked for. */
async function drawTabsAhead(): Promise<void> {
  for (const tab of ['/calculator', '/settings', '/saved']) {
    await new Promise((resolve) => setTimeout(resolve, 1_000));
    if (!router.canDismiss() && location.pathname !== tab) router.prefetch(tab);
  }
}

export const platformPorts = { storage: withHeadStart(createStorage(userDatabase), isFirstVisit()) };

/** The part of the composition root that only browsers have. */
export function startPlatform(store: Store): void {
  // With nothing cached yet, a link's forecast and alerts need not wait for the first drawing.
  const link = readPlaceLink(Object.fromEntries(new URLSearchParams(location.search)));
  if (link.kind === 'point' && isFirstVisit()) {
    const language = languageOf('system', store.ports.device.locale());
    void store.client.prefetchQuery(store.weather.forecastQuery(link.point));
    void store.client.prefetchQuery(store.weather.query(ALERTS, { ...link.point, language }));
  }

  persistOnFirstSave(store);
  void store.user.load().then(({ status }) => (status === 'elsewhere' ? undefined : takeWaitingRelease()));
  // The rest waits until the first screen has all that it needs.
  void whenChunkLoaded().then(() => {
    installServiceWorker();
    keepSearchReady(store);
    void drawTabsAhead();
  });
}
