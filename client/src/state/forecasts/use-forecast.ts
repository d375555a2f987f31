import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AlertReport } from '@windchill/core/forecast/alerts';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Language } from '@windchill/core/languages';
import type { Coordinates } from '@windchill/core/places/place';

import { UnreachableError } from '../../ports';
import { useStore } from '../store-context';
import { useOnline } from '../use-online';
import type { AnswerQuery } from './weather-store';

/** The stored answer comes first, so that a hanging backend cannot hide it and a fresh one is reused. */
function useAnswer<T>(query: AnswerQuery<T>, { fetch }: { fetch: boolean }): UseQueryResult<T> {
  const { weather } = useStore();
  const restored = useQuery({
    queryKey: ['restored', ...query.queryKey],
    queryFn: () => weather.restore(query.queryKey).then(() => true),
    staleTime: Infinity,
    gcTime: 0,
  });
  return useQuery({ ...query, enabled: fetch && restored.isSuccess });
}

export interface ForecastState {
  forecast: Forecast | undefined;
  fetching: boolean;
  /** Why what is shown may not be the latest. */
  trouble: 'offline' | 'failed' | null;
  /** Resolves to `reused` where the last fetch was under 15 minutes ago. */
  refresh(): Promise<'fetched' | 'reused' | 'failed'>;
}

/** A place's forecast, kept fresh for as long as it is on screen. */
export function useForecast(point: Coordinates): ForecastState {
  const query = useStore().weather.forecastQuery(point);
  const { data, error, isFetching, isStale, refetch } = useAnswer(query, { fetch: true });
  const online = useOnline();
  const offline = error instanceof UnreachableError || (!online && data !== undefined);
  return {
    forecast: data,
    fetching: isFetching,
    trouble: offline ? 'offline' : error && 'failed',
    async refresh() {
      if (data && !isStale) return 'reused';
      return (await refetch({ cancelRefetch: false })).isError ? 'failed' : 'fetched';
    },
  };
}

/** Follows what the device has for a place, and never fetches. */
export function useCachedForecast(point: Coordinates): Forecast | undefined {
  return useAnswer(useStore().weather.forecastQuery(point), { fetch: false }).data;
}

export interface AlertsState {
  report: AlertReport | undefined;
  fetching: boolean;
  failed: boolean;
  refresh(): void;
}

export function useAlerts(point: Coordinates, language: Language): AlertsState {
  const query = useStore().weather.alertsQuery(point, language);
  const { data, isError, isFetching, isStale, refetch } = useAnswer(query, { fetch: true });
  return {
    report: data,
    fetching: isFetching,
    failed: isError,
    refresh: () => void (isStale && refetch({ cancelRefetch: false })),
  };
}
