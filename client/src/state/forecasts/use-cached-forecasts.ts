import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { StoredForecast } from '@windchill/core/forecast/merge';
import { placeKey, type Site } from '@windchill/core/places/place';
import { useEffect, useEffectEvent } from 'react';

import { useStore } from '../store-context';

export interface CachedForecast {
  forecast: StoredForecast | undefined;
  /** Its last fetch failed. */
  failed: boolean;
}

const combine = (results: UseQueryResult<StoredForecast>[]): CachedForecast[] =>
  results.map(({ data, isError }) => ({ forecast: data, failed: isError }));

/** Follows what the device has for each of these places, and never fetches. */
export function useCachedForecasts(sites: readonly Site[]): CachedForecast[] {
  const { weather } = useStore();
  const keys = sites.map(placeKey).join(' ');
  const restore = useEffectEvent(() => sites.forEach((site) => void weather.cachedForecast(site)));
  useEffect(() => restore(), [keys]);
  return useQueries({
    queries: sites.map((site) => ({ ...weather.forecastQuery(site), enabled: false })),
    combine,
  });
}
