import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False also while a phone has launched the app, screens and all, only to run a background task. */
export function useInFront(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
