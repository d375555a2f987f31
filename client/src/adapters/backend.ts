import { AlertReportSchema } from '@windchill/core/forecast/alerts';
import { ObservationsSchema } from '@windchill/core/forecast/observations';
import { FORECAST_DAYS, ForecastSchema } from '@windchill/core/forecast/schema';
import { LayerSchema } from '@windchill/core/layer/schema';
import { coarseElevation, coarsen, type Coordinates } from '@windchill/core/places/place';
import * as v from 'valibot';

import { createJsonClient, withinDeadline } from './http';
import type { AlertSource, LayerSource, ObservationSource, ServerClock, WeatherSource } from '../ports';

type Backend = WeatherSource & ObservationSource & LayerSource & AlertSource & ServerClock;

function at(point: Coordinates): string {
  const { lat, lon } = coarsen(point);
  return `lat=${lat}&lon=${lon}`;
}

function atHeight(elevationM: number | undefined): string {
  return elevationM === undefined ? '' : `&elevation=${coarseElevation(elevationM)}`;
}

export function createBackend(baseUrl: string, send: typeof fetch = fetch): Backend {
  const origin = baseUrl.replace(/\/+$/, '');
  const getJson = createJsonClient(send);
  let tellTime: ((serverMs: number) => void) | undefined;

  async function get<T>(
    path: string,
    schema: v.GenericSchema<unknown, T>,
    { setsClock = false } = {},
  ): Promise<T> {
    const { body, serverMs } = await getJson(origin + path);
    const data = v.parse(schema, body);
    // Only after that, because a captive portal's page has a date too.
    if (setsClock && serverMs !== undefined) tellTime?.(serverMs);
    return data;
  }

  return {
    getForecast(lat, lon, { background, elevationM } = {}) {
      const query = `${at({ lat, lon })}&days=${FORECAST_DAYS}${atHeight(elevationM)}${background ? '&background=true' : ''}`;
      return get(`/weather?${query}`, ForecastSchema, { setsClock: true });
    },
    getObservations: (lat, lon, elevationM) =>
      get(`/observations?${at({ lat, lon })}${atHeight(elevationM)}`, ObservationsSchema),
    async getLayer() {
      const layer = await get('/layer', LayerSchema);
      return { ...layer, frames: layer.frames.map((frame) => ({ ...frame, tiles: origin + frame.tiles })) };
    },
    loadTile: (url) =>
      withinDeadline(async (signal) => {
        const response = await send(url, { signal });
        if (!response.ok || response.headers.get('content-type') !== 'image/png') throw new Error('No tile');
        await response.arrayBuffer();
      }),
    getAlerts: (lat, lon, language) =>
      get(`/alerts?${at({ lat, lon })}&lang=${language}`, AlertReportSchema, { setsClock: true }),
    watchTime(listener) {
      tellTime = listener;
    },
  };
}
