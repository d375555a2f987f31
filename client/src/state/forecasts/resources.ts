import { type AlertReport, AlertReportSchema, reportEndMs } from '@windchill/core/forecast/alerts';
import { forecastEndMs } from '@windchill/core/forecast/hours';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { mergeForecast, type StoredForecast, StoredForecastSchema } from '@windchill/core/forecast/merge';
import type { Observations } from '@windchill/core/forecast/observations';
import type { Language } from '@windchill/core/languages';
import { coarseElevation, type Coordinates, coordinatesKey, type Site } from '@windchill/core/places/place';
import type * as v from 'valibot';

import type { Ports } from '../../ports';

export interface FetchOptions {
  /** Nobody is using the app. */
  background?: boolean;
}

/** One kind of thing that the backend sends. */
export interface Resource<Data, Params> {
  name: string;
  /** Requests with one key share one response. A stored resource's key starts with its `coordinatesKey`. */
  keyOf(params: Params): (string | number)[];
  fetch(ports: Ports, params: Params, options?: FetchOptions): Promise<Data>;
  /** How long a response is reused, unless its data is over an hour old. */
  freshMs: number;
  asOfMs?(data: Data): number;
  merge?(stored: Data | undefined, fresh: Data): Data;
  /** Without this it is kept in memory only. `endMs` is when the last thing that it says has passed. */
  stored?: { schema: v.GenericSchema<unknown, Data>; endMs(data: Data): number };
}

export const FORECAST: Resource<StoredForecast, Site> = {
  name: 'forecast',
  keyOf: (site) => [
    coordinatesKey(site),
    ...(site.elevationM === undefined ? [] : [coarseElevation(site.elevationM)]),
  ],
  fetch: (ports, { lat, lon, elevationM }, options) =>
    ports.weather.getForecast(lat, lon, { ...options, elevationM }),
  freshMs: 15 * MINUTE_MS,
  asOfMs: ({ asOf }) => Date.parse(asOf),
  merge: mergeForecast,
  stored: { schema: StoredForecastSchema, endMs: forecastEndMs },
};

export const ALERTS: Resource<AlertReport, Coordinates & { language: Language }> = {
  name: 'alerts',
  keyOf: (params) => [coordinatesKey(params), params.language],
  fetch: (ports, { lat, lon, language }) => ports.alerts.getAlerts(lat, lon, language),
  freshMs: 5 * MINUTE_MS,
  asOfMs: ({ checkedAt }) => Date.parse(checkedAt),
  stored: { schema: AlertReportSchema, endMs: reportEndMs },
};

export const OBSERVATIONS: Resource<Observations, Site> = {
  name: 'observations',
  keyOf: FORECAST.keyOf,
  fetch: (ports, { lat, lon, elevationM }) => ports.observations.getObservations(lat, lon, elevationM),
  freshMs: 5 * MINUTE_MS,
};
