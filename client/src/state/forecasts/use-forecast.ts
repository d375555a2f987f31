import type { AlertReport } from '@windchill/core/forecast/alerts';
import type { StoredForecast } from '@windchill/core/forecast/merge';
import type { Language } from '@windchill/core/languages';
import type { Coordinates, Site } from '@windchill/core/places/place';

import { ALERTS, FORECAST } from './resources';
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

export interface AlertsState {
  report: AlertReport | undefined;
  fetching: boolean;
  failed: boolean;
  refresh(): void;
}

export function useAlerts({ lat, lon }: Coordinates, language: Language): AlertsState {
  const { data, ...state } = useResource(ALERTS, { lat, lon, language });
  return { ...state, report: data };
}
