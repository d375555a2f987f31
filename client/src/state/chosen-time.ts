import { focusManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from './clock';

/** After this long away, nobody remembers having chosen Saturday. */
const LONG_ABSENCE_MS = 15 * MINUTE_MS;

/** The instant that Map and Saved show, or null for now. It is never stored, so a restart returns to now. */
export type ChosenTime = StoreApi<number | null>;

export function createChosenTime(clock: Clock): ChosenTime {
  const chosen = createStore<number | null>(() => null);
  let leftMs: number | null = null;
  focusManager.subscribe((inFront) => {
    if (leftMs !== null && Math.abs(clock.now() - leftMs) >= LONG_ABSENCE_MS) chosen.setState(null);
    leftMs = inFront ? null : clock.now();
  });
  return chosen;
}
