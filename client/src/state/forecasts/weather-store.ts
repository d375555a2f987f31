import { focusManager, onlineManager, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import type { AlertReport } from '@windchill/core/forecast/alerts';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Language } from '@windchill/core/languages';
import { type Coordinates, placeKey } from '@windchill/core/places/place';

import { type AnswerKey, ANSWERS, persistAnswers } from './answer-cache';
import { type Ports, UnreachableError } from '../../ports';
import type { UserStore } from '../user/user-store';

const FORECAST_FRESH_MS = 15 * MINUTE_MS;
const ALERTS_FRESH_MS = 5 * MINUTE_MS;

export type AnswerQuery<T> = UseQueryOptions<T, Error, T, AnswerKey>;

export interface WeatherStore {
  forecastQuery(point: Coordinates): AnswerQuery<Forecast>;
  alertsQuery(point: Coordinates, language: Language): AnswerQuery<AlertReport>;
  /** Brings a stored answer into memory. Never rejects. */
  restore(key: AnswerKey): Promise<void>;
  /** What the device has, however old, with no request. */
  cachedForecast(point: Coordinates): Promise<Forecast | undefined>;
  /** Reuses a forecast fetched in the last 15 minutes, and otherwise fetches. A failure rejects and loses nothing. */
  freshForecast(point: Coordinates, options?: { background?: boolean }): Promise<Forecast>;
}

function answerQuery<T>(queryKey: AnswerKey, freshMs: number, queryFn: () => Promise<T>): AnswerQuery<T> {
  return {
    queryKey,
    queryFn,
    // After the clock is set back, a fetch "in the future" would otherwise stay fresh until then.
    staleTime: ({ state }) => (state.dataUpdatedAt > Date.now() ? 0 : freshMs),
    refetchInterval: ({ state }) =>
      Math.min(freshMs, Math.max(MINUTE_MS, state.dataUpdatedAt + freshMs - Date.now())),
    // One provider forbids requests from an app that is not in use.
    refetchOnReconnect: () => focusManager.isFocused(),
    // The backend has already retried its providers, so only a dropped connection is worth a second try.
    retry: (failures, error) => failures < 1 && error instanceof UnreachableError && onlineManager.isOnline(),
    structuralSharing: false,
  };
}

export function createWeatherStore(client: QueryClient, ports: Ports, user: UserStore): WeatherStore {
  const restore = persistAnswers(client, ports.storage.cache, user);

  function forecastQuery(point: Coordinates, options?: { background?: boolean }): AnswerQuery<Forecast> {
    return answerQuery([ANSWERS, 'forecast', placeKey(point)], FORECAST_FRESH_MS, () =>
      ports.weather.getForecast(point.lat, point.lon, options),
    );
  }

  return {
    restore,
    forecastQuery,
    alertsQuery: (point, language) =>
      answerQuery([ANSWERS, 'alerts', placeKey(point), language], ALERTS_FRESH_MS, () =>
        ports.alerts.getAlerts(point.lat, point.lon, language),
      ),
    async cachedForecast(point) {
      const { queryKey } = forecastQuery(point);
      await restore(queryKey);
      return client.getQueryData<Forecast>(queryKey);
    },
    async freshForecast(point, options) {
      const query = forecastQuery(point, options);
      await restore(query.queryKey);
      // A retry waits for the foreground, which a background task never reaches.
      return client.fetchQuery({ ...query, retry: false });
    },
  };
}
