import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { FORECAST_DAYS } from '@windchill/core/forecast/schema';
import { coarseElevation, coarsen, placeKey, type Site } from '@windchill/core/places/place';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { cutForecast } from './cut-forecast';
import type { WeatherProvider } from './provider';
import { hoursFrom } from './series';
import { createSeriesSource } from './series-source';
import { cachedHandler, type RelayParts } from '../http/cached-handler';
import { ElevationSchema, POINT_PARAMETERS } from '../http/query';
import type { Guarded } from '../upstream/guard';

const DAYS_MESSAGE = `must be a whole number from 1 to ${FORECAST_DAYS}`;
const SWITCH_MESSAGE = 'must be true or false';

export const WeatherQuerySchema = v.object({
  ...POINT_PARAMETERS,
  days: v.optional(
    v.pipe(
      v.string(DAYS_MESSAGE),
      v.digits(DAYS_MESSAGE),
      v.transform(Number),
      v.number(DAYS_MESSAGE),
      v.integer(DAYS_MESSAGE),
      v.minValue(1, DAYS_MESSAGE),
      v.maxValue(FORECAST_DAYS, DAYS_MESSAGE),
      v.description('Local days, starting today.'),
    ),
    String(FORECAST_DAYS),
  ),
  background: v.optional(
    v.pipe(
      v.picklist(['true', 'false', '1', '0'], SWITCH_MESSAGE),
      v.transform((text) => text === 'true' || text === '1'),
      v.boolean(),
      v.description(
        'True for a refresh while nobody is using the app. It takes an older forecast, and never reaches MET Norway.',
      ),
    ),
    'false',
  ),
  elevation: v.optional(
    v.pipe(
      ElevationSchema,
      v.description(
        'Metres above sea level, rounded to ten. It corrects the temperature, not the wind. By default the height of the terrain.',
      ),
    ),
  ),
});

function siteOf({ elevation, ...point }: v.InferOutput<typeof WeatherQuerySchema>): Site {
  return { ...coarsen(point), ...(elevation !== undefined && { elevationM: coarseElevation(elevation) }) };
}

export function addWeatherRoute(
  app: FastifyInstance,
  providers: readonly Guarded<WeatherProvider>[],
  parts: RelayParts,
): void {
  const seriesAt = createSeriesSource(providers, parts);
  const handler = cachedHandler(parts, {
    querySchema: WeatherQuerySchema,
    maxBytes: 24_000_000,
    keyOf: (query) => `${placeKey(siteOf(query))} ${query.days} ${query.background}`,
    load: (query, client) => seriesAt(siteOf(query), query.background, client),
    present({ value: series, freshUntilMs }, { days }, nowMs) {
      const [thisHour] = hoursFrom(series.hours, nowMs);
      const validUntilMs = Math.min(freshUntilMs, thisHour ? thisHour.ms + HOUR_MS : Infinity);
      return { document: cutForecast(series, nowMs, days), validUntilMs };
    },
  });
  app.get('/weather', handler);
}
