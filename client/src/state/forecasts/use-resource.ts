import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Resource } from './resources';
import { type Trouble, troubleOf } from './trouble';
import { useStore } from '../store-context';
import { useInFront } from '../use-in-front';
import { useOnline } from '../use-online';

export interface ResourceState<Data> {
  data: Data | undefined;
  fetching: boolean;
  trouble: Trouble | null;
  /** Whether the last request failed. Offline, none may have been made. */
  failed: boolean;
  /** Resolves to `reused` where the last response is still fresh. */
  refresh(options?: { reuse: boolean }): Promise<'fetched' | 'reused' | 'failed'>;
}

/** Restores what is stored first, so that a hanging backend cannot hide it and a fresh response is reused. */
export function useMayFetch<Data, Params>(
  resource: Resource<Data, Params>,
  all: readonly Params[],
  fetch: boolean,
): boolean {
  const { weather } = useStore();
  // One provider forbids requests from an app that is not in use.
  const inFront = useInFront();
  const key = hashKey([resource.name, ...all.map(resource.keyOf)]);
  const [restoredKey, setRestoredKey] = useState<string>();
  const restore = useEffectEvent(() => Promise.all(all.map((params) => weather.cached(resource, params))));
  const needed = fetch && all.length > 0;
  useEffect(() => {
    let wanted = needed;
    void restore().then(() => wanted && setRestoredKey(key));
    return () => {
      wanted = false;
    };
  }, [key, needed]);
  return fetch && inFront && (restoredKey === key || !resource.stored);
}

/** Keeps a resource fresh while it is on screen. With `fetch: false` it only follows what the device has. */
export function useResource<Data, Params>(
  resource: Resource<Data, Params>,
  params: Params,
  { fetch = true } = {},
): ResourceState<Data> {
  const { weather } = useStore();
  const online = useOnline();
  const query = weather.query(resource, params);
  const enabled = useMayFetch(resource, [params], fetch);
  const { data, error, isFetching, refetch } = useQuery({ ...query, enabled });
  return {
    data,
    fetching: isFetching,
    trouble: troubleOf({ data, error }, online),
    failed: error !== null,
    async refresh(options) {
      if (options?.reuse !== false && weather.isFresh(resource, params)) return 'reused';
      return (await refetch({ cancelRefetch: false })).isError ? 'failed' : 'fetched';
    },
  };
}
