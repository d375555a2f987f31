import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import { evictions } from '@windchill/core/forecast/eviction';
import pLimit from 'p-limit';
import * as v from 'valibot';

import type { Resource } from './resources';
import type { CachedResponse, ResponseCache } from '../../ports';
import type { Clock } from '../clock';
import type { UserStore } from '../user/user-store';

const PREFIX = 'query';
export const BACKEND = 'backend';

export type ResourceKey = readonly [typeof BACKEND, name: string, ...(string | number)[]];
type AnyResource = Resource<unknown, never>;

export interface StoredResponses {
  /** Brings a stored response into memory. Never rejects. */
  restore(resource: AnyResource, queryKey: ResourceKey): Promise<void>;
  restoreAll(resource: AnyResource): Promise<void>;
  whenStored(): Promise<void>;
}

function persisterOf(
  { schema, endMs }: NonNullable<AnyResource['stored']>,
  storage: ResponseCache,
): ReturnType<typeof experimental_createQueryPersister<CachedResponse>> {
  return experimental_createQueryPersister<CachedResponse>({
    storage,
    prefix: PREFIX,
    maxAge: Infinity,
    serialize: ({ state: { data, dataUpdatedAt }, ...query }) => ({
      placeKey: String(query.queryKey[2]),
      fetchedAtMs: dataUpdatedAt,
      endsAtMs: endMs(data),
      body: JSON.stringify({ ...query, state: { data, dataUpdatedAt } }),
    }),
    // Throws on a damaged row, which the persister then drops.
    deserialize({ body }) {
      const query = JSON.parse(body) as PersistedQuery;
      return { ...query, state: { ...query.state, data: v.parse(schema, query.state.data) } };
    },
  });
}

/**
 * Stores each response as it arrives, one row a query, so that a start reads only the place on screen and a failed
 * refresh erases nothing.
 */
export function storeResponses(
  client: QueryClient,
  cache: ResponseCache,
  user: UserStore,
  clock: Clock,
): StoredResponses {
  const inTurn = pLimit(1);
  const isOpen = async (): Promise<boolean> => (await user.load()).status === 'ready';

  async function store(query: Query, resource: AnyResource): Promise<void> {
    if (!resource.stored || !(await isOpen())) return;
    const { data } = query.state;
    if (data === undefined) return;
    // Checked at the last moment, so that a write on its way cannot bring back what "Delete all" removed.
    const setItem: ResponseCache['setItem'] = async (key, row) =>
      client.getQueryData(query.queryKey) ? cache.setItem(key, row) : undefined;
    await persisterOf(resource.stored, { ...cache, setItem }).persistQuery(query);

    // The device's clock alone deletes nothing: only a time that the backend has stamped is sure to have passed.
    const passedMs = Math.min(clock.now(), resource.asOfMs?.(data) ?? 0);
    for (const { key } of evictions(await cache.list(), user.current().data, passedMs)) {
      await cache.removeItem(key);
      client.removeQueries({
        predicate: (each) => key.endsWith(each.queryHash) && !each.getObserversCount(),
      });
    }
  }

  client.getQueryCache().subscribe((event) => {
    const fetched = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    const resource = fetched && (event.query.meta?.resource as AnyResource | undefined);
    if (resource) inTurn(store, event.query, resource).catch(user.reportWriteFailure);
  });

  async function restore({ stored }: AnyResource, queryKey: ResourceKey): Promise<void> {
    if (!stored || client.getQueryData(queryKey) || !(await isOpen())) return;
    // What is stored must never be read by an uncorrected clock.
    await clock.load();
    // The persister hands over the time of the fetch only through its callback.
    const row = await new Promise<PersistedQuery | null>((resolve) => {
      persisterOf(stored, cache)
        .retrieveQuery(hashKey(queryKey), resolve)
        .then(
          (data) => data ?? resolve(null),
          () => resolve(null),
        );
    });
    if (row && !client.getQueryData(queryKey)) {
      client.setQueryData(queryKey, row.state.data, { updatedAt: row.state.dataUpdatedAt });
    }
  }

  return {
    restore,
    async restoreAll(resource) {
      const start = `${PREFIX}-${hashKey([BACKEND, resource.name]).slice(0, -1)},`;
      for (const { key } of (await isOpen()) ? await cache.list().catch(() => []) : []) {
        if (key.startsWith(start)) await restore(resource, JSON.parse(key.slice(PREFIX.length + 1)));
      }
    },
    whenStored: () => inTurn(() => undefined),
  };
}
