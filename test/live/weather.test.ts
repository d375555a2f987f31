import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { createLog } from '@windchill/server/log';
import { cutForecast } from '@windchill/server/weather/cut-forecast';
import { createMetNorway } from '@windchill/server/weather/met-norway';
import { createOpenMeteo } from '@windchill/server/weather/open-meteo';
import type { WeatherProvider } from '@windchill/server/weather/provider';
import { describe, expect, test, vi } from 'vitest';

import { askOnce, config, userAgent } from './ask-once';

const ABOVE_WINNIPEG = { lat: 49.9, lon: -97.14, elevationM: 500 };

function askProvider(provider: WeatherProvider, fields: string[]) {
  const answer = askOnce(async (signal) => {
    const fetched = vi.spyOn(globalThis, 'fetch');
    const meter = { spend: vi.fn(), correct: vi.fn() };
    const series = await provider.fetchSeries(ABOVE_WINNIPEG, signal, meter);
    const response: Response = await fetched.mock.results.at(-1)?.value;
    return { series, forecast: cutForecast(series, Date.now(), 10), meter, response };
  });

  test('answers with a forecast that is up to date', () => {
    expect(Date.now() - answer().series.asOfMs).toBeLessThan(HOUR_MS);
  });

  test('takes the height that it is given', () => {
    expect(answer().forecast.elevationM).toBe(ABOVE_WINNIPEG.elevationM);
  });

  test.each(fields)('gives %s for each of the next 40 hours', (field) => {
    const hours = answer().forecast.hourly.filter(({ time }) => Date.parse(time) < Date.now() + 40 * HOUR_MS);
    expect(hours.filter((hour) => Reflect.get(hour, field) !== undefined).length).toBeGreaterThanOrEqual(40);
  });
  return answer;
}

describe('Open-Meteo', () => {
  const provider = createOpenMeteo({
    origin: config.OPEN_METEO_URL,
    apiKey: config.OPEN_METEO_API_KEY,
    userAgent,
    now: Date.now,
  });
  const answer = askProvider(provider, [
    'tempC',
    'gustKmh',
    'windDirDeg',
    'sky',
    'precipMm',
    'snowCm',
    'precipChance',
  ]);

  test('covers ten days, and has a current reading', () => {
    expect(answer().forecast.daily).toHaveLength(10);
    expect(answer().series.current).toBeDefined();
  });

  test('weighs a call as the budget does, and reports what is left', ({ skip }) => {
    skip(!provider.quota?.(), 'no free quota applies');
    const { meter, response } = answer();
    expect(meter.spend).toHaveBeenCalledWith(
      expect.closeTo(Number(response.headers.get('x-ratelimit-cost'))),
    );
    expect(meter.correct).toHaveBeenCalled();
  });
});

describe.skipIf(!config.CONTACT)('MET Norway (needs CONTACT)', () => {
  const settings = { origin: config.MET_NORWAY_URL, userAgent, now: Date.now, log: createLog() };
  const answer = askProvider(createMetNorway(settings), ['tempC', 'windDirDeg', 'sky', 'precipMm']);

  test('covers at least eight days', () => {
    expect(answer().forecast.daily.length).toBeGreaterThanOrEqual(8);
  });

  test('has not deprecated this version', () => {
    expect(answer().response.status).toBe(200);
  });

  test.each(['expires', 'last-modified'])('sends %s', (header) => {
    expect(Date.parse(answer().response.headers.get(header) ?? '')).not.toBeNaN();
  });
});
