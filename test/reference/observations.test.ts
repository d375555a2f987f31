import { readFileSync } from 'node:fs';

import { assess } from '@windchill/core/exposure/exposure';
import { expect, test } from 'vitest';

import { referencePath } from './recordings';
import { bruteForce, SEARCH_POINTS } from '../server/brute-force';
import { startServer } from '../server/live-server';
import { text } from '../server/loopback';
import { gzipped, metarFiles } from '../server/metar-bodies';

const csv = readFileSync(referencePath('recordings/metar/metars.cache-2026-03-20.csv'), 'utf8');
const names = readFileSync(referencePath('recordings/metar/stations.cache-2026-11-18.json.gz'));

// Read without the server's library: only the first cell is ever quoted.
const [header, ...lines] = csv.split('\n').map((line) => line.replace(/^".*"/, '').split(','));
const usable = lines
  .map((cells) => Object.fromEntries(cells.map((cell, column) => [header[column], cell])))
  .filter((row) => row.temp_c && row.wind_speed_kt && row.longitude && row.latitude !== '-99.9900');

async function replay() {
  const server = await startServer({}, { nowMs: Date.parse('2026-03-20T15:21Z') });
  server.metar.respond = metarFiles(gzipped(csv), text(names));
  return server;
}

test('every usable row is served at its own position, with a name', async () => {
  const server = await replay();
  for (const row of usable) {
    const stations = await server.stations(`lat=${row.latitude}&lon=${row.longitude}`);
    const { time, name, ...station } = stations.find(({ id }) => id === row.station_id);
    expect({ ...station, time: new Date(time).toISOString() }).toEqual({
      id: row.station_id,
      time: row.observation_time,
      distanceKm: expect.closeTo(0.4, 0),
      elevationM: Number(row.elevation_m),
      tempC: expect.closeTo(Number(row.temp_c)),
      windKmh: Number((row.wind_speed_kt * 1.852).toFixed(1)),
      gustKmh: row.wind_gust_kt ? Number((row.wind_gust_kt * 1.852).toFixed(1)) : undefined,
      windDirDeg: Number(row.wind_dir_degrees) || undefined,
    });
    expect([row.station_id, 'MIL', 'UNK']).not.toContain(name);
  }
  expect([lines.length, usable.length]).toEqual([5172, 5034]);
});

test('the nearest three are those of a brute-force search', async () => {
  const server = await replay();
  const nearest = bruteForce(usable);
  for (const point of SEARCH_POINTS) {
    const stations = await server.stations(`lat=${point.lat}&lon=${point.lon}`);
    expect(stations.map(({ id }) => id)).toEqual(nearest(point));
  }
});

test("Winnipeg's nearest station is at The Forks, and Deadhorse's flagged report is Extreme", async () => {
  const server = await replay();
  expect((await server.stations())[0]).toMatchObject({ id: 'CXWN', name: 'Winnipeg/The Forks' });
  const [{ id, tempC, windKmh }] = await server.stations('lat=70.2&lon=-148.46');
  const { valueC, category } = assess(tempC, windKmh);
  expect([id, Math.round(valueC), category]).toEqual(['PASC', -56, 'extreme']);
});
