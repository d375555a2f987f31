import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { StoredForecast } from '@windchill/core/forecast/merge';
import type { Site } from '@windchill/core/places/place';

import { FORECAST } from './resources';
import { useMayFetch } from './use-resource';
import { useStore } from '../store-context';

export interface CachedForecast {
  forecast: StoredForecast | undefined;
  /** Its last fetch failed. */
  failed: boolean;
}

const combine = (results: UseQueryResult<StoredForecast>[]): CachedForecast[] =>
  results.map(({ data, isError }) => ({ forecast: data, failed: isError }));

/** Follows what the device has for each of these places. Only with `fetch` does it keep them fresh. */
export function useCachedForecasts(sites: readonly Site[], { fetch = false } = {}): CachedForecast[] {
  const { weather } = useStore();
  const enabled = useMayFetch(FORECAST, sites, fetch);
  return useQueries({
    queries: sites.map((site) => ({ ...weather.forecastQuery(site), enabled })),
    combine,
  });
}
