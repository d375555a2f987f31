import type { Store } from '../state/store';

/** Keeps this platform's widgets up to date. Call it as the bundle loads: a background task mounts no screen. */
export function startWidgets(store: Store): void;
