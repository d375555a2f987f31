import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

export type LoadState<Value> = { status: 'idle' | 'loading' | 'failed' } | { status: 'loaded'; value: Value };

/** Code or a file that is fetched once. Unlike `React.lazy`, it can try again, and adds no 300 ms of waiting. */
export interface Loader<Value> {
  state: StoreApi<LoadState<Value>>;
  /** Does nothing while it is loading or loaded. */
  load(): void;
}

export function createLoader<Value>(fetchValue: () => Promise<Value>): Loader<Value> {
  const state = createStore<LoadState<Value>>(() => ({ status: 'idle' }));
  return {
    state,
    load() {
      const { status } = state.getState();
      if (status === 'loading' || status === 'loaded') return;
      state.setState({ status: 'loading' });
      fetchValue().then(
        (value) => state.setState({ status: 'loaded', value }),
        () => state.setState({ status: 'failed' }),
      );
    },
  };
}

/** Loads on mounting, and after a failure again on reconnecting. */
export function useLoader<Value>({ state, load }: Loader<Value>): LoadState<Value> {
  useEffect(() => {
    load();
    return onlineManager.subscribe((online) => online && load());
  }, [load]);
  return useStore(state);
}
