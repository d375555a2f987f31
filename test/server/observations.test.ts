import { gzipSync } from 'node:zlib';

import { DAY_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { expect, test } from 'vitest';

import { bruteForce, SEARCH_POINTS } from './brute-force';
import { place, startServer, times, WINNIPEG } from './live-server';
import { text } from './loopback';
import { gzipped, metarCsv, metarFiles, worldOfStations } from './metar-bodies';

async function serverWith(...rows: object[]) {
  const server = await startServer();
  server.metar.respond = metarFiles(gzipped(metarCsv(...rows)));
  return server;
}

const idsOf = (stations) => stations.map(({ id }) => id);

test("a report is relayed with its name, distance and time on the place's clock", async () => {
  const server = await startServer();
  expect((await server.get(`/observations?${WINNIPEG}`)).json()).toEqual({
    stations: [
      {
        id: 'CYWG',
        name: 'Winnipeg Intl Arpt',
        distanceKm: 7.2,
        elevationM: 238,
        time: '2027-01-14T07:00:00-05:00',
        tempC: -22,
        windKmh: 27.8,
        gustKmh: 40.7,
        windDirDeg: 320,
      },
    ],
    attribution: { text: 'NOAA Aviation Weather Center', url: 'https://aviationweather.gov/' },
  });
});

test('a crowd costs one fetch in five minutes, and of the names one a day, with no coordinate', async () => {
  const server = await startServer();
  const asked = () =>
    server.metar.calls
      .splice(0)
      .map(({ url }) => url.pathname + url.search)
      .sort();
  const files = ['/data/cache/metars.cache.csv.gz', '/data/cache/stations.cache.json.gz'];
  await times(200, (index) => server.stations(place(index)));
  server.clock.nowMs += 5 * MINUTE_MS - 1;
  await server.stations();
  expect(server.metar.calls[0]?.headers['user-agent']).toMatch(/^WindChillWeather/);
  expect(asked()).toEqual(files);
  server.clock.nowMs += 1;
  await server.stations();
  expect(asked()).toEqual([files[0]]);
  server.clock.nowMs += DAY_MS;
  await server.get(`/observations?${WINNIPEG}`);
  expect(asked()).toEqual(files);
});

test('a bad row costs that row', async () => {
  const faults = [
    { temp_c: '' },
    { temp_c: 99 },
    { wind_speed_kt: '' },
    { wind_speed_kt: -1 },
    { latitude: -99.99, longitude: -99.99 },
    { longitude: '' },
    { elevation_m: 9999 },
    { elevation_m: 'null' },
    { observation_time: 'noon' },
    { observation_time: '2027-01-14T10:50:00.000Z' },
    { observation_time: '2027-01-14T18:00:00.000Z' },
    { raw_text: 'AN, UNQUOTED COMMA' },
  ];
  const server = await serverWith(...faults.map((fault, row) => ({ station_id: `BAD${row}`, ...fault })), {});
  expect(idsOf(await server.stations())).toEqual(['CYWG']);
});

test.each([
  [{ wind_dir_degrees: 0, wind_gust_kt: '' }, [undefined, undefined]],
  [{ wind_dir_degrees: 'VRB', wind_gust_kt: 999 }, [undefined, undefined]],
  [{ wind_dir_degrees: 360, raw_text: '"SNOW 3" DEEP"' }, [360, 40.7]],
])('a row with %j has the direction and gust %j', async (row, expected) => {
  const [{ windDirDeg, gustKmh }] = await (await serverWith(row)).stations();
  expect([windDirDeg, gustKmh]).toEqual(expected);
});

test('columns are found by name, in a file with a byte order mark and CRLF', async () => {
  const server = await startServer();
  const lines = [
    '\ufeffelevation_m,sky,sky,wind_speed_kt,temp_c,longitude,latitude,observation_time,station_id',
    '238,FEW,OVC,0,-30.5,-97.24,49.91,2027-01-14T12:00:00Z,CYWG',
    '',
  ];
  server.metar.respond = metarFiles(gzipped(lines.join('\r\n')));
  expect(await server.stations()).toMatchObject([{ id: 'CYWG', tempC: -30.5, windKmh: 0 }]);
});

test('lines of status above the header are passed over', async () => {
  const server = await startServer();
  server.metar.respond = metarFiles(gzipped(`No errors\nNo warnings\n1 results\n${metarCsv({})}`));
  expect(idsOf(await server.stations())).toEqual(['CYWG']);
});

test('a station that is listed twice gives its later report', async () => {
  const server = await serverWith({ observation_time: '2027-01-14T12:10:00.000Z', temp_c: -25 }, {});
  expect(await server.stations()).toMatchObject([{ tempC: -25 }]);
});

test('the nearest three are those of a brute-force search', async () => {
  const rows = worldOfStations();
  const server = await serverWith(...rows);
  const nearest = bruteForce(rows);
  for (const point of SEARCH_POINTS) {
    expect(idsOf(await server.stations(`lat=${point.lat}&lon=${point.lon}`))).toEqual(nearest(point));
  }
});

test('a height leaves out the stations over 300 m above or below it', async () => {
  const server = await serverWith({}, { station_id: 'HILL', latitude: 50.2, elevation_m: 900 });
  expect(idsOf(await server.stations())).toEqual(['CYWG', 'HILL']);
  expect(idsOf(await server.stations(`${WINNIPEG}&elevation=600`))).toEqual(['HILL']);
  expect((await server.get(`/observations?${WINNIPEG}&elevation=9001`)).json().error.message).toMatch(
    /^elevation must/,
  );
});

const NEWER = metarCsv({ temp_c: -5 }, { station_id: 'CXWN' });

test.each([
  ['a cut download', () => text(gzipSync(NEWER).subarray(0, -20))],
  ['a file cut within a row', () => gzipped(NEWER.slice(0, -20))],
  ['an empty answer', () => text('')],
  ['a file without rows', () => gzipped(metarCsv())],
  ['an oversized file', () => gzipped(NEWER + '\n'.repeat(9_000_000))],
  ['a web page', () => text('<html>')],
  ['a refusal', () => text('', 403)],
  ['a server error', () => text('', 503)],
  ['a dropped connection', () => (response) => response.destroy()],
])('%s keeps the last good file, and is not asked for again at once', async (_, fault) => {
  const server = await startServer();
  const before = await server.stations();
  server.clock.nowMs += 5 * MINUTE_MS;
  server.metar.respond = metarFiles(fault());
  expect(await server.stations()).toEqual(before);
  await server.stations(place(1));
  expect((await server.health()).providers).toContainEqual(
    expect.objectContaining({ name: 'metar', state: 'failing', calls: 2 }),
  );
});

test('a file cut between two rows loses no station', async () => {
  const server = await serverWith({}, { station_id: 'CYGM', latitude: 50.63 });
  await server.stations();
  server.clock.nowMs += 5 * MINUTE_MS;
  server.metar.respond = metarFiles(gzipped(metarCsv({ temp_c: -23 })));
  expect(await server.stations()).toMatchObject([{ id: 'CYWG', tempC: -23 }, { id: 'CYGM' }]);
});

test('a report is not served or cached past 90 minutes of age', async () => {
  const server = await serverWith(
    { observation_time: '2027-01-14T10:52:00.000Z' },
    { station_id: 'CYGM', latitude: 50.63 },
  );
  expect((await server.get(`/observations?${WINNIPEG}`)).headers['cache-control']).toBe(
    'public, max-age=120',
  );
  server.clock.nowMs += 2 * MINUTE_MS;
  expect(idsOf(await server.stations())).toEqual(['CYGM']);
});

test('without any current report there is an error, which costs no forecast', async () => {
  const server = await startServer();
  await server.stations();
  server.clock.nowMs += 70 * MINUTE_MS;
  server.metar.respond = text('', 404);
  expect([(await server.get(`/observations?${WINNIPEG}`)).statusCode, await server.weatherStatus()]).toEqual([
    502, 200,
  ]);
});

test('a missing list of names costs only the names, until the next fetch', async () => {
  const server = await startServer();
  const reports = gzipped(metarCsv({}, { station_id: 'CMIL', latitude: 50 }));
  const names = async () => (await server.stations()).map(({ name }) => name);
  server.metar.respond = metarFiles(reports, text('', 404));
  expect(await names()).toEqual(['CYWG', 'CMIL']);
  server.clock.nowMs += 5 * MINUTE_MS;
  server.metar.respond = metarFiles(reports);
  expect(await names()).toEqual(['Winnipeg Intl Arpt', 'CMIL']);
});
