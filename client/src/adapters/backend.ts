import { AlertReportSchema } from '@windchill/core/forecast/alerts';
import { FORECAST_DAYS, ForecastSchema } from '@windchill/core/forecast/schema';
import { coarsen, type Coordinates } from '@windchill/core/places/place';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { type AlertSource, UnreachableError, type WeatherSource } from '../ports';

const TIMEOUT_MS = 10_000;
// A browser's own copy would outlast "Clear cache". React Native's fetch takes this as a cue to change the address.
const CACHE = Platform.OS === 'web' ? 'no-store' : undefined;

export function createBackend(baseUrl: string, send: typeof fetch = fetch): WeatherSource & AlertSource {
  async function get<T>(
    path: string,
    point: Coordinates,
    query: string,
    schema: v.GenericSchema<T>,
  ): Promise<T> {
    const { lat, lon } = coarsen(point);
    const url = `${baseUrl.replace(/\/+$/, '')}${path}?lat=${lat}&lon=${lon}&${query}`;
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    try {
      const response = await send(url, { signal: deadline.signal, credentials: 'omit', cache: CACHE }).catch(
        (cause: unknown) => {
          throw deadline.signal.aborted
            ? cause
            : new UnreachableError('The backend is out of reach', { cause });
        },
      );
      if (!response.ok) throw new Error(`The backend answered ${response.status}`);
      return v.parse(schema, await response.json());
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    getForecast: (lat, lon, { background } = {}) =>
      get(
        '/weather',
        { lat, lon },
        `days=${FORECAST_DAYS}${background ? '&background=true' : ''}`,
        ForecastSchema,
      ),
    getAlerts: (lat, lon, language) => get('/alerts', { lat, lon }, `lang=${language}`, AlertReportSchema),
  };
}
