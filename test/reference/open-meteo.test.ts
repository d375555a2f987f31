import { HOUR_MS } from '@windchill/core/forecast/local-time';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { listRecordings, openMeteoRecording, readRecording } from './recordings';
import { startServer } from '../server/live-server';
import { json } from '../server/loopback';
import { ReleasedForecastSchema } from '../server/released-forecast-schema';

const ERROR = 'error-400-latitude.json';
const FAHRENHEIT = 'toronto-2026-03-dst-spring-fahrenheit.json';

/** The file, its first and last hour, and its number of days. */
const FORECASTS = [
  ['andes-chile-2026-07-southern-winter.json', '2026-07-31T05:00:00-04:00', '2026-08-06T23:00:00-04:00', 7],
  ['bucharest-2026-01-no-daily.json', '2026-01-16T22:00:00+02:00', '2026-01-22T23:00:00+02:00', 7],
  ['kathmandu-2026-08-offset-0545.json', '2026-08-12T11:45:00+05:45', '2026-08-18T23:45:00+05:45', 7],
  ['lac-mann-quebec-2025-01-deep-cold.json', '2025-01-20T22:00:00-05:00', '2025-01-26T23:00:00-05:00', 7],
  ['munich-2026-02-unixtime-legacy-names.json', '2026-02-07T12:00:00+01:00', '2026-02-13T23:00:00+01:00', 7],
  ['new-york-2026-02-cold.json', '2026-02-06T16:00:00-05:00', '2026-02-12T23:00:00-05:00', 7],
  ['svalbard-2026-07-midnight-sun.json', '2026-07-31T11:00:00+02:00', '2026-08-03T23:00:00+02:00', 4],
  ['toronto-2025-11-dst-fall-archive.json', '2025-11-01T12:00:00-04:00', '2025-11-03T22:00:00-05:00', 3],
  [FAHRENHEIT, '2026-03-05T21:00:00-05:00', '2026-03-12T00:00:00-04:00', 7],
  ['toronto-2026-07-nulls-17d.json', '2026-07-31T05:00:00-04:00', '2026-08-09T23:00:00-04:00', 10],
] as const;

const SKY_OF_RECORDED_CODE: Record<number, string> = {
  ...{ 0: 'clear', 1: 'clear', 2: 'partlyCloudy', 3: 'cloudy', 45: 'fog', 48: 'fog' },
  ...Object.fromEntries([51, 53, 55, 61, 63, 65, 80, 81, 82].map((code) => [code, 'rain'])),
  ...Object.fromEntries([71, 73, 75, 77, 85, 86].map((code) => [code, 'snow'])),
  ...{ 56: 'freezingRain', 57: 'freezingRain', 95: 'thunder', 96: 'thunder' },
};

async function replay(file: string, atMs?: number) {
  const { body, point, nowMs, respond } = openMeteoRecording(file, atMs);
  const server = await startServer({}, { nowMs });
  server.openMeteo.respond = respond;
  return { body, forecast: await server.forecast(`lat=${point.lat}&lon=${point.lon}`) };
}

test('every Open-Meteo recording is replayed', () => {
  expect([ERROR, ...FORECASTS.map(([file]) => file)].sort()).toEqual(listRecordings('open-meteo'));
});

describe.each(FORECASTS)('%s', (file, firstHour, lastHour, days) => {
  test('runs unbroken from the hour of its recording to its end', async () => {
    const { forecast, body } = await replay(file);
    const { timezone, hourly, daily } = forecast;
    expect([timezone, hourly[0]?.time, hourly.at(-1)?.time]).toEqual([body.timezone, firstHour, lastHour]);
    expect(hourly).toHaveLength((Date.parse(lastHour) - Date.parse(firstHour)) / HOUR_MS + 1);
    expect([daily[0]?.date, daily.length]).toEqual([firstHour.slice(0, 10), days]);
  });

  test('is accepted by the released app', async () => {
    expect(v.safeParse(ReleasedForecastSchema, (await replay(file)).forecast).issues).toBeUndefined();
  });

  test('gives each hour and each true local day the recorded values', async () => {
    const { forecast, body } = await replay(file);
    // Converted values were rounded to tenths, so they may be off by just over 0.05.
    const near = (value: number) => expect.closeTo(value, file === FAHRENHEIT ? 0.99 : 6);
    const celsius = (value: unknown) => (file === FAHRENHEIT ? (Number(value) - 32) / 1.8 : Number(value));
    const kmh = (value: unknown) => Number(value) * (file === FAHRENHEIT ? 1.609344 : 1);
    const rows = body.hourly.time.map((label, row) => {
      // Open-Meteo reads its values with the offset cut to whole hours.
      const offsetMs = Math.trunc(body.utc_offset_seconds / 3600) * HOUR_MS;
      const ms = typeof label === 'number' ? label * 1000 : Date.parse(`${label}Z`) - offsetMs;
      const atEnd = (name: string) => body.hourly[name]?.[row + 1] ?? undefined;
      const water = atEnd('precipitation');
      const [startCode, endCode] = [body.hourly.weather_code?.[row], atEnd('weather_code')].map(Number) as [
        number,
        number,
      ];
      return {
        ms,
        // Node's own zone rules are right for these places and dates, and independent of the server's.
        date: new Date(ms).toLocaleDateString('sv', { timeZone: body.timezone }),
        tempC: celsius(body.hourly.temperature_2m?.[row]),
        windKmh: kmh((body.hourly.wind_speed_10m ?? body.hourly.windspeed_10m)?.[row]),
        gustKmh: body.hourly.wind_gusts_10m && near(kmh(body.hourly.wind_gusts_10m[row])),
        windDirDeg: (body.hourly.wind_direction_10m ?? body.hourly.winddirection_10m)?.[row],
        sky: SKY_OF_RECORDED_CODE[startCode < 50 && endCode < 50 ? startCode : endCode],
        precipMm: water && near(water * (file === FAHRENHEIT ? 25.4 : 1)),
        snowCm: atEnd('snowfall'),
        precipChance: atEnd('precipitation_probability'),
      };
    });

    expect(
      forecast.hourly.map(({ time, ...reading }) => ({
        ms: Date.parse(time),
        date: time.slice(0, 10),
        ...reading,
      })),
    ).toEqual(
      rows
        .filter(({ ms }) => ms >= Date.parse(firstHour) && ms <= Date.parse(lastHour))
        .map((row) => ({ ...row, tempC: near(row.tempC), windKmh: near(row.windKmh) })),
    );
    for (const day of forecast.daily) {
      const hours = rows.filter(({ date }) => date === day.date);
      expect(day).toMatchObject({
        tempMinC: near(Math.min(...hours.map(({ tempC }) => tempC))),
        tempMaxC: near(Math.max(...hours.map(({ tempC }) => tempC))),
        windMaxKmh: near(Math.max(...hours.map(({ windKmh }) => windKmh))),
      });
    }
    const { current } = body;
    expect(forecast.current).toMatchObject(
      current
        ? {
            time: expect.stringContaining(current.time),
            tempC: near(celsius(current.temperature_2m)),
            windKmh: near(kmh(current.wind_speed_10m)),
          }
        : { time: firstHour, tempC: forecast.hourly[0]?.tempC, windKmh: forecast.hourly[0]?.windKmh },
    );
  });
});

test("Lac Mann's days equal Open-Meteo's own daily figures", async () => {
  const file = 'lac-mann-quebec-2025-01-deep-cold.json';
  const { daily } = readRecording<{ daily: Record<string, unknown[]> }>('open-meteo', file);
  const theirs = daily.time?.map((date, row) => ({
    date,
    tempMinC: daily.temperature_2m_min?.[row],
    tempMaxC: daily.temperature_2m_max?.[row],
    windMaxKmh: daily.wind_speed_10m_max?.[row],
  }));
  expect((await replay(file)).forecast.daily).toEqual(theirs?.slice(5));
});

test('the null hours at the end of a long forecast are left out', async () => {
  const { body, forecast } = await replay(
    'toronto-2026-07-nulls-17d.json',
    Date.parse('2026-08-12T12:00-04:00'),
  );
  const lastKnown = body.hourly.time.findLast(
    (_, row) => body.hourly.temperature_2m?.[row] !== null && body.hourly.wind_speed_10m?.[row] !== null,
  );
  expect(lastKnown).not.toBe(body.hourly.time.at(-1));
  expect(forecast.hourly.at(-1)?.time).toBe(`${lastKnown}:00-04:00`);
});

test.each(['br', 'gzip'])(
  'ten recorded days with every field take under 4.4 kB of %s, which leaves room for headers',
  async (encoding) => {
    const { point, nowMs, respond } = openMeteoRecording('toronto-2026-07-nulls-17d.json');
    const server = await startServer({}, { nowMs });
    server.openMeteo.respond = respond;
    const response = await server.get(`/weather?lat=${point.lat}&lon=${point.lon}`, {
      'accept-encoding': encoding,
    });
    expect(response.statusCode).toBe(200);
    expect(response.rawPayload.length).toBeLessThan(4400);
  },
);

test('a recorded refusal is a 502 that does not repeat its reason', async () => {
  const server = await startServer();
  server.openMeteo.respond = json(readRecording('open-meteo', ERROR), 400);
  const { statusCode, body } = await server.get('/weather?lat=1&lon=1');
  expect([statusCode, body.includes('Latitude')]).toEqual([502, false]);
});
