import { HOUR_MS, MINUTE_MS, parseStamp } from '@windchill/core/forecast/local-time';
import { type Forecast, FORECAST_DAYS } from '@windchill/core/forecast/schema';
import { coarsen, type Coordinates } from '@windchill/core/places/place';
import type { Clock } from '@windchill/server/clock';
import { cutForecast } from '@windchill/server/weather/cut-forecast';
import type { WeatherProvider } from '@windchill/server/weather/provider';
import { checkSeries, type Series } from '@windchill/server/weather/series';
import { stamperFor, zoneAt } from '@windchill/server/zones';

import { sampleClimate } from './sample-climate';

const ATTRIBUTION = { text: 'Sample weather, not a forecast', url: 'https://example.org/' };
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const PAST_HOURS = 25;

function sampleSeries(point: Coordinates, nowMs: number): Series {
  const timezone = zoneAt(point);
  const weatherAt = sampleClimate(point);
  const { offsetMin } = parseStamp(stamperFor(timezone)(nowMs));
  const thisHourMs = nowMs - ((nowMs + offsetMin * MINUTE_MS) % HOUR_MS);
  return checkSeries({
    timezone,
    asOfMs: nowMs,
    current: weatherAt(nowMs - (nowMs % QUARTER_HOUR_MS)),
    hours: Array.from({ length: (FORECAST_DAYS + 2) * 24 }, (_, row) =>
      weatherAt(thisHourMs + (row - PAST_HOURS) * HOUR_MS),
    ),
    sparse: [],
    attribution: ATTRIBUTION,
  });
}

/** What the dev server answers for this point at this instant. */
export function sampleForecast(point: Coordinates, nowMs: number): Forecast {
  return cutForecast(sampleSeries(coarsen(point), nowMs), nowMs, FORECAST_DAYS);
}

export function createSampleWeather(now: Clock): WeatherProvider {
  return {
    name: 'sample-weather',
    limits: { inFlight: 100, queued: 1000 },
    allowsBackground: true,
    fetchSeries: async (point) => sampleSeries(point, now()),
  };
}
