import { round } from '@windchill/core/exposure/units';
import { HOUR_MS, MINUTE_MS, parseStamp } from '@windchill/core/forecast/local-time';
import { type Forecast, FORECAST_DAYS } from '@windchill/core/forecast/schema';
import { coarsen, type Site } from '@windchill/core/places/place';
import type { Clock } from '@windchill/server/clock';
import { cutForecast } from '@windchill/server/weather/cut-forecast';
import type { WeatherProvider } from '@windchill/server/weather/provider';
import { checkSeries, type Sample, type Series } from '@windchill/server/weather/series';
import { stamperFor, zoneAt } from '@windchill/server/zones';

import { sampleClimate } from './sample-climate';
import { withSampleSky } from './sample-sky';
import { sampleElevationM } from './sample-terrain';

export const ATTRIBUTION = { text: 'Sample weather, not a forecast', url: 'https://example.org/' };
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const PAST_HOURS = 25;
const COOLING_C_PER_M = 0.0065;
const COLDEST_C = -89;

function sampleSeries(site: Site, nowMs: number): Series {
  const timezone = zoneAt(site);
  const climateAt = sampleClimate(site);
  const groundM = sampleElevationM(site);
  const { elevationM = groundM } = site;
  function weatherAt(ms: number): Sample {
    const sample = climateAt(ms);
    const tempC = round(sample.tempC - (elevationM - groundM) * COOLING_C_PER_M, 1);
    return { ...sample, tempC: Math.max(COLDEST_C, tempC) };
  }
  const { offsetMin } = parseStamp(stamperFor(timezone)(nowMs));
  const thisHourMs = nowMs - ((nowMs + offsetMin * MINUTE_MS) % HOUR_MS);
  return checkSeries(
    {
      timezone,
      asOfMs: nowMs,
      elevationM,
      current: weatherAt(nowMs - (nowMs % QUARTER_HOUR_MS)),
      hours: Array.from({ length: (FORECAST_DAYS + 2) * 24 }, (_, row) =>
        withSampleSky(site, weatherAt(thisHourMs + (row - PAST_HOURS) * HOUR_MS)),
      ),
      sparse: [],
      attribution: ATTRIBUTION,
    },
    nowMs,
  );
}

/** What the dev server answers for this site at this instant. */
export function sampleForecast(site: Site, nowMs: number): Forecast {
  return cutForecast(sampleSeries({ ...site, ...coarsen(site) }, nowMs), nowMs, FORECAST_DAYS);
}

export function createSampleWeather(now: Clock): WeatherProvider {
  return {
    name: 'sample-weather',
    limits: { inFlight: 100, queued: 1000 },
    allowsBackground: true,
    fetchSeries: async (site) => sampleSeries(site, now()),
  };
}
