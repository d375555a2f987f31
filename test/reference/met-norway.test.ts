import { addDays, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { viewOf } from '@windchill/core/forecast/view';
import { describe, expect, test } from 'vitest';

import { listRecordings, readRecording } from './recordings';
import { startServer, WITH_MET_NORWAY } from '../server/live-server';
import { json, text } from '../server/loopback';

interface Details {
  air_temperature: number;
  wind_speed: number;
  wind_speed_of_gust?: number;
  wind_from_direction: number;
}

interface NextHour {
  summary: { symbol_code: string };
  details: { precipitation_amount: number; probability_of_precipitation?: number };
}

interface Body {
  geometry: { coordinates: number[] };
  properties: {
    timeseries: { time: string; data: { instant: { details: Details }; next_1_hours?: NextHour } }[];
  };
}

const LONDON = 'london-2020-07-complete-with-headers.json';
const ZONES = {
  'buskerud-2023-02-compact.json': 'Europe/Oslo',
  [LONDON]: 'Europe/London',
  'north-germany-2022-08-complete.json': 'Europe/Berlin',
  'oslo-2026-02-cold-compact.json': 'Europe/Oslo',
  'toronto-2026-07-compact.json': 'America/Toronto',
  'trondheim-2026-07-complete.json': 'Europe/Oslo',
};

async function replay(file: string) {
  const recording = readRecording<Body | { data: Body; headers: Record<string, string> }>('met-norway', file);
  const { data: body, headers } = 'data' in recording ? recording : { data: recording, headers: {} };
  const validators = Object.entries(headers).filter(([name]) => ['Expires', 'Last-Modified'].includes(name));
  const rows = body.properties.timeseries.map(({ time, data }) => ({
    ms: Date.parse(time),
    ...data.instant.details,
    ...data.next_1_hours?.summary,
    ...data.next_1_hours?.details,
  }));
  const firstMs = Math.min(...rows.map(({ ms }) => ms));
  const [lon, lat, elevationM] = body.geometry.coordinates;

  const server = await startServer(WITH_MET_NORWAY, { nowMs: firstMs + 45 * MINUTE_MS });
  server.openMeteo.respond = text('', 403);
  server.metNorway.respond = json(body, 200, Object.fromEntries(validators));
  return { server, rows, firstMs, elevationM, ask: () => server.forecast(`lat=${lat}&lon=${lon}`) };
}

function skyOf(symbol: string) {
  const word = symbol.replace(/^light|^heavy|showers|_.*/g, '');
  return { clearsky: 'clear', fair: 'clear', partlycloudy: 'partlyCloudy' }[word] ?? word;
}

function kmh(speed: number) {
  return expect.closeTo(speed * 3.6, 6);
}

test('every MET Norway recording is replayed', () => {
  expect(Object.keys(ZONES)).toEqual(listRecordings('met-norway'));
});

describe.each(Object.entries(ZONES))('%s', (file, timeZone) => {
  test('gives the hourly stretch as hours, and invents none after it', async () => {
    const { rows, firstMs, elevationM, ask } = await replay(file);
    const forecast = await ask();
    const stretch = rows.filter(({ ms }, row) => ms === firstMs + row * HOUR_MS);
    expect(forecast).toMatchObject({ timezone: timeZone, elevationM });
    expect(forecast.hourly[0]).toMatchObject(forecast.current);
    expect(forecast.hourly.map((hour) => ({ ...hour, time: Date.parse(hour.time) }))).toEqual(
      stretch.map((row) => ({
        time: row.ms,
        tempC: expect.closeTo(row.air_temperature, 6),
        windKmh: kmh(row.wind_speed),
        gustKmh: row.wind_speed_of_gust && kmh(row.wind_speed_of_gust),
        windDirDeg: row.wind_from_direction,
        sky: row.symbol_code && skyOf(row.symbol_code),
        precipMm: row.precipitation_amount,
        precipChance: row.probability_of_precipitation,
      })),
    );
  });

  test('gives each local day the extremes of its samples, the later days as estimates', async () => {
    const { server, rows, ask } = await replay(file);
    const forecast = await ask();
    const dateOf = (ms: number) => new Date(ms).toLocaleDateString('sv', { timeZone });
    const days = Array.from({ length: 10 }, (_, day) => addDays(dateOf(server.clock.nowMs), day))
      .map((date) => ({ date, samples: rows.filter(({ ms }) => dateOf(ms) === date) }))
      .filter(({ samples }, day) => day === 0 || samples.length >= 4);
    expect(days.length).toBeGreaterThanOrEqual(9);
    expect(forecast.daily).toEqual(
      days.map(({ date, samples }) => ({
        date,
        tempMinC: expect.closeTo(Math.min(...samples.map((row) => row.air_temperature)), 6),
        tempMaxC: expect.closeTo(Math.max(...samples.map((row) => row.air_temperature)), 6),
        windMaxKmh: kmh(Math.max(...samples.map((row) => row.wind_speed))),
      })),
    );
    expect(
      viewOf(forecast, server.clock.nowMs)
        .days.slice(4)
        .every(({ estimated }) => estimated),
    ).toBe(true);
  });
});

test('London is kept for three hours, past its recorded Expires, and then gets its Last-Modified back', async () => {
  const { server, ask } = await replay(LONDON);
  await ask();
  server.metNorway.respond = text('', 304);
  for (const time of ['12:16', '12:30', '14:30', '14:45']) {
    server.clock.nowMs = Date.parse(`2020-07-20T${time}Z`);
    await ask();
  }
  expect(server.metNorway.calls.map(({ headers }) => headers['if-modified-since'])).toEqual([
    undefined,
    'Mon, 20 Jul 2020 11:44:31 GMT',
  ]);
});
