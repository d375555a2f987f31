import type { StoredForecast } from '@windchill/core/forecast/merge';
import type { Site } from '@windchill/core/places/place';

import { FORECAST } from './resources';
import { type ResourceState, useResource } from './use-resource';

export interface ForecastState extends Omit<ResourceState<StoredForecast>, 'data'> {
  forecast: StoredForecast | undefined;
}

/** A place's forecast, kept fresh for as long as it is on screen. */
export function useForecast(site: Site): ForecastState {
  const { data, ...state } = useResource(FORECAST, site);
  return { ...state, forecast: data };
}

/** Follows what the device has for a place, and never fetches. */
export function useCachedForecast(site: Site): StoredForecast | undefined {
  return useResource(FORECAST, site, { fetch: false }).data;
}
