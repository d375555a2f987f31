import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import fc from 'fast-check';

import { makeForecast, NOW_MS } from './forecasts';

// Few distinct values, so that ties are common.
const reading = fc.option(
  fc
    .record({
      tempC: fc.constantFrom(-40, -26, -20, -5, 3, 14),
      windKmh: fc.constantFrom(0, 3, 4.7, 10, 30, 45),
      sky: fc.constantFrom('clear', 'cloudy', 'snow', 'rain', 'freezingRain'),
    })
    .map((hour) => ({ ...hour, precipMm: hour.sky === 'clear' || hour.sky === 'cloudy' ? 0 : 1 })),
  { freq: 12 },
);

/** A forecast with gaps, calm hours, hazards and mostly a clock change, somewhere on Earth, up to two days old. */
export const randomWeather = fc
  .record({
    readings: fc.array(reading, { minLength: 241, maxLength: 241 }),
    dayOfYear: fc.nat(364),
    offsetMin: fc.constantFrom(-540, -210, 0, 345, 630),
    shiftMin: fc.constantFrom(-60, -30, 0, 30, 60),
    shiftAfterHours: fc.integer({ min: 1, max: 100 }),
    ageMin: fc.nat(48 * 60),
    lat: fc.integer({ min: -80, max: 80 }),
  })
  .map(({ readings, dayOfYear, offsetMin, shiftMin, shiftAfterHours, ageMin, lat }) => {
    const asOfMs = NOW_MS + dayOfYear * 24 * HOUR_MS;
    const forecast = makeForecast({
      asOfMs,
      offsetAt: (ms) => offsetMin + (ms > asOfMs + shiftAfterHours * HOUR_MS ? shiftMin : 0),
      readingAt: (_, index) => readings[index],
    });
    return { forecast, point: { lat, lon: offsetMin / 4 }, nowMs: asOfMs + ageMin * MINUTE_MS };
  });
