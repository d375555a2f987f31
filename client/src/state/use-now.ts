import { focusManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { useSyncExternalStore } from 'react';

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

function thisMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The present, to the minute. It moves while a screen stays open. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, thisMinuteMs);
}
