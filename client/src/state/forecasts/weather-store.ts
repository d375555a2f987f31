import {
  hashKey,
  onlineManager,
  type QueryClient,
  type QueryState,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { StoredForecast } from '@windchill/core/forecast/merge';
import type { Site } from '@windchill/core/places/place';

import { type FetchOptions, FORECAST, type Resource } from './resources';
import { BACKEND, type ResourceKey, storeResponses } from './stored-responses';
import { OfflineError } from './trouble';
import { BusyError, type Ports, UnreachableError } from '../../ports';
import type { Clock } from '../clock';
import type { UserStore } from '../user/user-store';

const SOONEST_RETRY_MS = 1_000;

type ResourceQuery<Data> = UseQueryOptions<Data, Error, Data, ResourceKey>;

export interface WeatherStore {
  query<Data, Params>(
    resource: Resource<Data, Params>,
    params: Params,
    options?: FetchOptions,
  ): ResourceQuery<Data>;
  forecastQuery(site: Site): ResourceQuery<StoredForecast>;
  isFresh<Data, Params>(resource: Resource<Data, Params>, params: Params): boolean;
  /** What the device has, however old, with no request. Never rejects. */
  cached<Data, Params>(resource: Resource<Data, Params>, params: Params): Promise<Data | undefined>;
  cachedForecast(site: Site): Promise<StoredForecast | undefined>;
  allCached<Data>(resource: Resource<Data, never>): Promise<Data[]>;
  /** Reuses a response that is still fresh, and otherwise fetches. A failure rejects and loses nothing. */
  fresh<Data, Params>(
    resource: Resource<Data, Params>,
    params: Params,
    options?: FetchOptions,
  ): Promise<Data>;
  freshForecast(site: Site, options?: FetchOptions): Promise<StoredForecast>;
  /** Hears of every response that arrives, is restored or is dropped. */
  subscribe(listener: () => void): () => void;
  /** Waits for the writes of all that has been fetched. A background task may be ended right after. */
  whenStored(): Promise<void>;
  /** Empties the memory. With `refetch`, what is on screen is asked for again. */
  forget(options?: { refetch: boolean }): void;
}

/** Reuse goes by the device's clock, as TanStack Query does: an error in it cancels out. */
function nextFetchInMs({ error, dataUpdatedAt }: QueryState, freshMs: number): number {
  if (error instanceof BusyError && error.retryAtMs)
    return Math.max(SOONEST_RETRY_MS, error.retryAtMs - Date.now());
  return Math.min(freshMs, Math.max(MINUTE_MS, dataUpdatedAt + freshMs - Date.now()));
}

export function createWeatherStore(
  client: QueryClient,
  ports: Ports,
  user: UserStore,
  clock: Clock,
): WeatherStore {
  const responses = storeResponses(client, ports.storage.cache, user, clock);

  function freshForMs<Data>(
    resource: Resource<Data, never>,
    { data, dataUpdatedAt }: QueryState<Data>,
  ): number {
    const old = data !== undefined && clock.now() - (resource.asOfMs?.(data) ?? Infinity) > HOUR_MS;
    // The library adds this to the time of the fetch. After the clock is set back that time is still to come, so even
    // zero would keep the response fresh until then.
    if (dataUpdatedAt > Date.now()) return -Infinity;
    // The clock may have been put right while the app was closed, which only a response can show.
    const clockInDoubt = resource.asOfMs && clock.errorMs() !== 0 && !clock.isConfirmed();
    return old || clockInDoubt ? 0 : resource.freshMs;
  }

  const query: WeatherStore['query'] = (resource, params, options) => ({
    queryKey: [BACKEND, resource.name, ...resource.keyOf(params)],
    meta: { resource },
    async queryFn({ queryKey }) {
      const fresh = await resource.fetch(ports, params, options).catch((error: unknown) => {
        throw error instanceof UnreachableError && !onlineManager.isOnline() ? new OfflineError() : error;
      });
      return resource.merge?.(client.getQueryData(queryKey), fresh) ?? fresh;
    },
    staleTime: ({ state }) => freshForMs(resource, state),
    refetchInterval: ({ state }) => nextFetchInMs(state, resource.freshMs),
    refetchOnReconnect: true,
    // The backend has already retried its providers, so only a dropped connection is worth a second try.
    retry: (failures, error) => failures < 1 && error instanceof UnreachableError,
    structuralSharing: false,
  });

  async function cached<Data, Params>(
    resource: Resource<Data, Params>,
    params: Params,
  ): Promise<Data | undefined> {
    const { queryKey } = query(resource, params);
    await responses.restore(resource, queryKey);
    return client.getQueryData<Data>(queryKey);
  }

  const fetchUnlessFresh: WeatherStore['fresh'] = async (resource, params, options) => {
    await cached(resource, params);
    // A retry waits for the foreground, which a background task never reaches.
    return client.fetchQuery({ ...query(resource, params, options), retry: false });
  };

  return {
    query,
    forecastQuery: (site) => query(FORECAST, site),
    isFresh<Data, Params>(resource: Resource<Data, Params>, params: Params) {
      const held = client.getQueryCache().get<Data>(hashKey(query(resource, params).queryKey));
      return held !== undefined && !held.isStaleByTime(freshForMs(resource, held.state));
    },
    cached,
    cachedForecast: (site) => cached(FORECAST, site),
    async allCached<Data>(resource: Resource<Data, never>) {
      await responses.restoreAll(resource);
      return client
        .getQueriesData<Data>({ queryKey: [BACKEND, resource.name] })
        .flatMap(([, data]) => (data === undefined ? [] : [data]));
    },
    fresh: fetchUnlessFresh,
    freshForecast: (site, options) => fetchUnlessFresh(FORECAST, site, options),
    subscribe: (listener) =>
      client.getQueryCache().subscribe((event) => {
        const changed =
          event.type === 'updated'
            ? ['success', 'setState'].includes(event.action.type)
            : event.type === 'removed';
        if (changed && event.query.queryKey[0] === BACKEND) listener();
      }),
    whenStored: responses.whenStored,
    forget(options) {
      if (options?.refetch) void client.resetQueries({ queryKey: [BACKEND] });
      else client.removeQueries({ queryKey: [BACKEND] });
    },
  };
}
