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
  refresh(): Promise<'fetched' | 'reused' | 'failed'>;
}

/** Keeps a resource fresh while it is on screen. With `fetch: false` it only follows what the device has. */
export function useResource<Data, Params>(
  resource: Resource<Data, Params>,
  params: Params,
  { fetch = true } = {},
): ResourceState<Data> {
  const { weather } = useStore();
  const online = useOnline();
  // One provider forbids requests from an app that is not in use.
  const inFront = useInFront();
  const query = weather.query(resource, params);

  // What is stored comes first, so that a hanging backend cannot hide it and a fresh response is reused.
  const key = hashKey(query.queryKey);
  const [restoredKey, setRestoredKey] = useState<string>();
  const restore = useEffectEvent(() => weather.cached(resource, params));
  useEffect(() => {
    let wanted = fetch;
    void restore().then(() => wanted && setRestoredKey(key));
    return () => {
      wanted = false;
    };
  }, [key, fetch]);

  const enabled = fetch && inFront && (restoredKey === key || !resource.stored);
  const { data, error, isFetching, refetch } = useQuery({ ...query, enabled });
  return {
    data,
    fetching: isFetching,
    trouble: troubleOf({ data, error }, online),
    failed: error !== null,
    async refresh() {
      if (weather.isFresh(resource, params)) return 'reused';
      return (await refetch({ cancelRefetch: false })).isError ? 'failed' : 'fetched';
    },
  };
}
