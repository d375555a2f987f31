import { useQueries, useQuery } from '@tanstack/react-query';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Site } from '@windchill/core/places/place';

import { useStore } from '../store-context';
import { useUserData } from '../user/use-user-data';

export interface SavedForecasts {
  /** One for each saved place, as far as it has been read from storage or fetched. */
  forecasts: (Forecast | undefined)[];
  /** How many places' last fetch failed. */
  failed: number;
}

/** Follows the saved places' forecasts, and never fetches. */
export function useSavedForecasts(): SavedForecasts {
  const { weather } = useStore();
  const saved = useUserData((data) => data.saved);
  const results = useQueries({
    queries: saved.map((place) => ({ ...weather.forecastQuery(place), enabled: false })),
  });
  return {
    forecasts: results.map(({ data }) => data),
    failed: results.filter(({ error }) => error).length,
  };
}

export function useFetchFailed(point: Site): boolean {
  return useQuery({ ...useStore().weather.forecastQuery(point), enabled: false }).isError;
}
