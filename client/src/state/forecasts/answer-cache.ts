import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { type AlertReport, AlertReportSchema, reportEndMs } from '@windchill/core/forecast/alerts';
import { evictions } from '@windchill/core/forecast/eviction';
import { forecastEndMs } from '@windchill/core/forecast/present';
import { type Forecast, ForecastSchema } from '@windchill/core/forecast/schema';
import * as v from 'valibot';

import type { AnswerCache, CachedAnswer } from '../../ports';
import type { UserStore } from '../user/user-store';

export const ANSWERS = 'answer';

/** The key of a query whose data outlives the process. */
export type AnswerKey = readonly [typeof ANSWERS, 'forecast' | 'alerts', placeKey: string, ...string[]];

function serialize({ state: { data, dataUpdatedAt }, ...query }: PersistedQuery): CachedAnswer {
  const [, kind, placeKey] = query.queryKey as AnswerKey;
  return {
    placeKey,
    fetchedAtMs: dataUpdatedAt,
    endsAtMs: kind === 'forecast' ? forecastEndMs(data as Forecast) : reportEndMs(data as AlertReport),
    body: JSON.stringify({ ...query, state: { data, dataUpdatedAt } }),
  };
}

/** Throws on a damaged entry, which the persister then drops. */
function deserialize({ body }: CachedAnswer): PersistedQuery {
  const query = JSON.parse(body) as PersistedQuery;
  v.assert(query.queryKey[1] === 'forecast' ? ForecastSchema : AlertReportSchema, query.state.data);
  return query;
}

/**
 * Stores each answer as it arrives, one row a query, so that a start reads only the place on screen and a failed
 * refresh erases nothing. Gives the function that brings a stored answer back.
 */
export function persistAnswers(
  client: QueryClient,
  cache: AnswerCache,
  user: UserStore,
): (queryKey: QueryKey) => Promise<void> {
  const persister = experimental_createQueryPersister({
    storage: cache,
    prefix: ANSWERS,
    maxAge: Infinity,
    serialize,
    deserialize,
  });

  async function evict(): Promise<void> {
    for (const { key } of evictions(await cache.list(), user.current().data, Date.now())) {
      await cache.removeItem(key);
      client.removeQueries({
        predicate: (query) => key.endsWith(query.queryHash) && !query.getObserversCount(),
      });
    }
  }

  client.getQueryCache().subscribe((event) => {
    const fetched = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (fetched && event.query.queryKey[0] === ANSWERS) {
      void user
        .load()
        .then(({ status }) =>
          status === 'ready' ? persister.persistQuery(event.query).then(evict) : undefined,
        )
        .catch(user.reportWriteFailure);
    }
  });

  return async (queryKey) => {
    if (client.getQueryData(queryKey) || (await user.load()).status !== 'ready') return;
    // The persister hands over the time of the fetch only through its callback.
    const stored = await new Promise<PersistedQuery | null>((resolve) => {
      persister.retrieveQuery(hashKey(queryKey), resolve).then(
        (data) => data ?? resolve(null),
        () => resolve(null),
      );
    });
    if (stored && !client.getQueryData(queryKey)) {
      client.setQueryData(queryKey, stored.state.data, { updatedAt: stored.state.dataUpdatedAt });
    }
  };
}
