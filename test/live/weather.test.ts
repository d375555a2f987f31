import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { cutForecast } from '@windchill/server/weather/cut-forecast';
import { createOpenMeteo } from '@windchill/server/weather/open-meteo';
import { describe, expect, test } from 'vitest';

import { askOnce, config, userAgent } from './ask-once';

describe('Open-Meteo', () => {
  const settings = {
    origin: config.OPEN_METEO_URL,
    apiKey: config.OPEN_METEO_API_KEY,
    userAgent,
    now: Date.now,
  };
  const series = askOnce((signal) =>
    createOpenMeteo(settings).fetchSeries({ lat: 49.9, lon: -97.14 }, signal),
  );

  test('answers with a forecast of this hour', () => {
    expect(Date.now() - series().asOfMs).toBeLessThan(HOUR_MS);
  });

  test('covers ten days', () => {
    expect(cutForecast(series(), Date.now(), 10).daily).toHaveLength(10);
  });
});
