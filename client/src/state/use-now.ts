import { focusManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { useCallback, useSyncExternalStore } from 'react';

import type { Clock } from './clock';
import { useStore } from './store-context';

// Short, because timers stand still while a device sleeps. Only a new minute draws anything.
const CHECK_EVERY_MS = 1_000;

const listeners = new Set<() => void>();
const check = (): void => listeners.forEach((listener) => listener());
let stop: (() => void) | undefined;

function start(): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const unsubscribe = focusManager.subscribe(check);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stop = start();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stop?.();
  };
}

function useClock<Value>(read: (clock: Clock) => Value): Value {
  const { clock } = useStore();
  const watch = useCallback(
    (listener: () => void) => {
      const stops = [subscribe(listener), clock.subscribe(listener)];
      return () => stops.forEach((each) => each());
    },
    [clock],
  );
  return useSyncExternalStore(watch, () => read(clock));
}

/** The true present, to the minute. It moves while a screen stays open. */
export function useNow(): number {
  return useClock(({ now }) => Math.floor(now() / MINUTE_MS) * MINUTE_MS);
}

/** How far the device's clock is ahead of the backend's. Zero unless that is over five minutes, either way. */
export function useClockErrorMs(): number {
  return useClock(({ errorMs }) => errorMs());
}

export function useIsClockConfirmed(): boolean {
  return useClock(({ isConfirmed }) => isConfirmed());
}
