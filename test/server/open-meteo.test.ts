import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { createOpenMeteo } from '@windchill/server/weather/open-meteo';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { startServer } from './live-server';
import { json } from './loopback';
import { NOW_MS, openMeteoBody } from './provider-bodies';

async function forecastOf(scene: Parameters<typeof openMeteoBody>[0], change: object = {}) {
  const server = await startServer({}, { nowMs: scene?.nowMs });
  server.openMeteo.respond = json({ ...openMeteoBody(scene), ...change });
  return server.forecast();
}

describe('the request', () => {
  test('a forecast costs one call of twelve variables, which weighs 1.2, with coordinates rounded to two decimals', async () => {
    const server = await startServer();
    await server.forecast('lat=49.89512&lon=-97.13844');
    const variables = 'temperature_2m,wind_speed_10m,wind_gusts_10m,wind_direction_10m';
    expect(
      server.openMeteo.calls.map(({ url }) => [url.pathname, Object.fromEntries(url.searchParams)]),
    ).toEqual([
      [
        '/v1/forecast',
        {
          latitude: '49.9',
          longitude: '-97.14',
          current: variables,
          hourly: `${variables},weather_code,precipitation,snowfall,precipitation_probability`,
          timezone: 'auto',
          timeformat: 'unixtime',
          past_days: '1',
          forecast_days: '11',
        },
      ],
    ]);
  });

  test.each([
    [undefined, 'https://api.open-meteo.com'],
    ['paid-key', 'https://customer-api.open-meteo.com'],
  ])('with the key %s the default host is %s', async (apiKey, origin) => {
    const fetched = vi.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(openMeteoBody()));
    onTestFinished(() => fetched.mockRestore());
    const provider = createOpenMeteo({ apiKey, userAgent: 'test', now: () => NOW_MS });
    await provider.fetchSeries({ lat: 1, lon: 2 }, new AbortController().signal);
    const url = new URL(String(fetched.mock.calls[0]?.[0]));
    expect([url.origin, url.searchParams.get('apikey')]).toEqual([origin, apiKey ?? null]);
  });

  test('"Invalid timezone" is asked again without a zone, and the place still gets its own clock', async () => {
    const server = await startServer();
    const refusal = json({ error: true, reason: 'Invalid timezone' }, 400);
    const inGmt = json(openMeteoBody({ timezone: 'GMT', offsetS: 0 }));
    server.openMeteo.respond = (response, call) =>
      (call.url.searchParams.has('timezone') ? refusal : inGmt)(response, call);
    const { timezone, hourly, daily } = await server.forecast();
    expect(timezone).toBe('America/Winnipeg');
    expect([hourly[0]?.time, hourly.at(-1)?.time]).toEqual([
      '2027-01-14T07:00:00-05:00',
      '2027-01-23T23:00:00-05:00',
    ]);
    expect(daily).toHaveLength(10);
  });
});

describe('the answer', () => {
  test('hours run from this one to the end of the tenth local day, by current zone rules', async () => {
    const { hourly, daily, ...rest } = await forecastOf({});
    const reading = { tempC: -20, windKmh: 30, gustKmh: 45, windDirDeg: 315 };
    // Winnipeg stays at −05:00 from 2026 on, which Node's own zone data does not know.
    expect(rest).toEqual({
      timezone: 'America/Winnipeg',
      asOf: '2027-01-14T07:20:00-05:00',
      elevationM: 232,
      current: { time: '2027-01-14T07:15:00-05:00', ...reading },
      attribution: { text: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
    });
    expect(hourly[0]).toEqual({ time: '2027-01-14T07:00:00-05:00', ...reading });
    expect(hourly).toHaveLength(240 - 7);
    expect(daily.at(-1)).toEqual({ date: '2027-01-23', tempMinC: -20, tempMaxC: -20, windMaxKmh: 30 });
  });

  test('today covers the whole local day, and nothing of yesterday', async () => {
    const temps = { [Date.parse('2027-01-14T04:00Z')]: -40, [Date.parse('2027-01-14T05:00Z')]: -31 };
    const { daily } = await forecastOf({ readingAt: (ms) => ({ tempC: temps[ms] ?? -20 }) });
    expect(daily[0]).toMatchObject({ date: '2027-01-14', tempMinC: -31 });
  });

  test('when clocks go back, the two 01:00 hours are told apart by their offsets', async () => {
    const { hourly } = await forecastOf({ nowMs: Date.parse('2025-11-01T18:00Z') });
    const sunday = hourly.map(({ time }) => time).filter((time) => time.startsWith('2025-11-02'));
    expect(sunday.slice(1, 3)).toEqual(['2025-11-02T01:00:00-05:00', '2025-11-02T01:00:00-06:00']);
    expect(sunday).toHaveLength(25);
    expect(hourly.at(-1)?.time).toBe('2025-11-10T23:00:00-06:00');
  });

  test('when clocks go forward, Sunday has 23 hours and Monday begins at its true midnight', async () => {
    const { hourly, daily } = await forecastOf({
      nowMs: Date.parse('2026-03-06T18:00Z'),
      offsetS: -21_600,
      readingAt: (ms) => (ms === Date.parse('2026-03-09T05:00Z') ? { tempC: -35 } : {}),
    });
    expect(hourly.filter(({ time }) => time.startsWith('2026-03-08'))).toHaveLength(23);
    expect(hourly.find(({ tempC }) => tempC === -35)?.time).toBe('2026-03-09T00:00:00-05:00');
    expect(daily.filter(({ tempMinC }) => tempMinC === -35).map(({ date }) => date)).toEqual(['2026-03-09']);
    expect(new Set(daily.map(({ date }) => date)).size).toBe(10);
  });

  test.each([
    ['Asia/Kathmandu', 20_700, '2027-01-14T18:05:00+05:45', '14T17:45'],
    ['Asia/Kolkata', 19_800, '2027-01-14T00:10:00+05:30', '13T23:30'],
    ['America/St_Johns', -12_600, '2027-01-14T23:45:00-03:30', '14T23:30'],
    ['Etc/GMT+1', -3600, '2027-01-14T11:20:00-01:00', '14T11:00'],
    ['Pacific/Kiritimati', 50_400, '2027-01-14T02:20:00+14:00', '14T02:00'],
  ])(
    "in %s each stamp has its own instant's value, for ten whole days",
    async (timezone, offsetS, stamp, first) => {
      const readingAt = (ms: number) => ({ windDirDeg: (ms / 900_000) % 360 });
      const { asOf, hourly, daily } = await forecastOf({
        timezone,
        offsetS,
        nowMs: Date.parse(stamp),
        readingAt,
      });
      expect(hourly).toMatchObject(hourly.map(({ time }) => readingAt(Date.parse(time))));
      expect(asOf).toBe(stamp);
      expect(hourly[0]?.time).toBe(`2027-01-${first}:00${stamp.slice(19)}`);
      expect(hourly.at(-1)?.time).toBe(`2027-01-23T23:${first.slice(-2)}:00${stamp.slice(19)}`);
      expect([daily[0]?.date, daily.length]).toEqual(['2027-01-14', 10]);
    },
  );

  test('a zone that we do not know gives way to the zone of the coordinates', async () => {
    expect((await forecastOf({ timezone: 'America/Newly_Named' })).timezone).toBe('America/Winnipeg');
  });

  test('an hour without temperature or wind is left out, as is a missing gust or direction', async () => {
    const gaps = [
      { gustKmh: null, windDirDeg: null },
      { tempC: null },
      { windKmh: null },
      { tempC: 0, windKmh: 0 },
    ];
    const { hourly } = await forecastOf({
      readingAt: (ms) => gaps[(ms - Date.parse('2027-01-14T12:00Z')) / HOUR_MS] ?? {},
    });
    expect(hourly.slice(0, 2)).toStrictEqual([
      { time: '2027-01-14T07:00:00-05:00', tempC: -20, windKmh: 30 },
      { time: '2027-01-14T10:00:00-05:00', tempC: 0, windKmh: 0, gustKmh: 45, windDirDeg: 315 },
    ]);
  });

  test.each([
    [3, '2027-01-22'],
    [4, '2027-01-23'],
  ])('a future day needs four samples: with %i on the tenth, the last is %s', async (count, lastDate) => {
    const endMs = Date.parse('2027-01-23T00:00-05:00') + count * HOUR_MS;
    const { daily } = await forecastOf({ readingAt: (ms) => (ms < endMs ? {} : { tempC: null }) });
    expect(daily.at(-1)?.date).toBe(lastDate);
  });

  test.each([
    ['absent', undefined],
    ['null', { ...openMeteoBody().current, temperature_2m: null }],
    ['hours old', openMeteoBody({ nowMs: NOW_MS - 3 * HOUR_MS }).current],
  ])("where the current reading is %s, it is this hour's", async (_, current) => {
    const forecast = await forecastOf({}, { current });
    expect(forecast.current).toEqual(forecast.hourly[0]);
    expect(forecast.current.time).toBe('2027-01-14T07:00:00-05:00');
  });

  test("where this hour is missing too, the current reading is the next one's, with its own time", async () => {
    const { current } = await forecastOf({ readingAt: (ms) => (ms <= NOW_MS ? { windKmh: null } : {}) });
    expect(current.time).toBe('2027-01-14T08:00:00-05:00');
  });
});
