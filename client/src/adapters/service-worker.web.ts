// Missing outside a secure context. The development server has no worker to offer.
const workers = __DEV__ ? undefined : (navigator.serviceWorker as ServiceWorkerContainer | undefined);

/** Keeps this release for offline use, and fetches any newer one. If that fails, the next visit tries again. */
export function installServiceWorker(): void {
  workers
    ?.register('/sw.js')
    .then((registration) => registration.active && registration.update())
    .catch(() => undefined);
}

/** A new release takes over only at a start, so that an open page never loses its chunks or what was typed. */
export async function takeWaitingRelease(): Promise<void> {
  const waiting = (await workers?.getRegistration().catch(() => undefined))?.waiting;
  if (!waiting) return;
  workers?.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** Fetches the server's release and starts it now, for a person who asked for that. */
export async function takeNewRelease(): Promise<void> {
  const registration = await workers?.getRegistration();
  await registration?.update();
  const installing = registration?.installing;
  if (installing) await new Promise((resolve) => installing.addEventListener('statechange', resolve));
  if (registration?.waiting) await takeWaitingRelease();
  else location.reload();
}
