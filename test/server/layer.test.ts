import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { LayerSchema } from '@windchill/core/layer/schema';
import { type Tile, tileAddress } from '@windchill/core/layer/tile';
import * as v from 'valibot';
import { expect, test, vi } from 'vitest';

import { gfsFiles, steadyWeather } from './gfs-files';
import { PATIENTLY, startServer, times } from './live-server';
import { held, type Responder, text } from './loopback';
import { categoryAt } from '../layer-colors';

const RUN_MS = Date.parse('2027-01-14T06:00Z');
const RUN = '/layer/v1/2027011406';
const weather = steadyWeather(({ lat }) => ({ tempC: 30 - Math.abs(lat), windKmh: 30 }));

async function startWithGfs(respond = gfsFiles(weather)) {
  const server = await startServer({}, { nowMs: RUN_MS + 7 * HOUR_MS });
  server.gfs.respond = respond;
  return {
    ...server,
    layer: async () => v.parse(LayerSchema, (await server.get('/layer')).json()),
    status: async (path: string) => (await server.get(path)).statusCode,
    downloads: () => server.gfs.calls.filter(({ headers }) => headers.range).map(({ url }) => url.pathname),
  };
}

test('/layer lists three-hourly frames for ten days, and downloads none of them', async () => {
  const server = await startWithGfs();
  const [layer] = await times(5, server.layer);
  expect(layer).toMatchObject({ asOf: '2027-01-14T06:00:00+00:00', attribution: { text: 'NOAA GFS' } });
  expect(layer?.frames[0]).toEqual({ time: '2027-01-14T12:00:00+00:00', tiles: `${RUN}/6/{z}/{x}/{y}.png` });
  expect(layer?.frames.map(({ time }) => (Date.parse(time) - RUN_MS) / HOUR_MS)).toEqual(
    Array.from({ length: 81 }, (_, frame) => 6 + 3 * frame),
  );
  expect(server.gfs.calls.map(({ url }) => url.pathname)).toEqual([
    '/gfs.20270114/06/atmos/gfs.t06z.pgrb2.0p25.f264.idx',
  ]);
});

test('a step is downloaded once, by range, for all who ask, and its tiles may be kept for good', async () => {
  const server = await startWithGfs();
  const responses = await times(16, (index) => server.get(`${RUN}/9/3/${index % 8}/2.png`));
  for (const { statusCode, headers } of responses) {
    expect(statusCode).toBe(200);
    expect(headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=31536000, immutable',
      'access-control-allow-origin': '*',
    });
  }
  const png = async (tile: Tile) =>
    (await server.get(tileAddress(`${RUN}/9/{z}/{x}/{y}.png`, tile))).rawPayload;
  expect(await categoryAt({ lat: 50, lon: -97 }, 8, png)).toBe('high');
  expect(await categoryAt({ lat: 10, lon: -97 }, 0, png)).toBe(null);
  expect(server.downloads()).toEqual(Array(3).fill('/gfs.20270114/06/atmos/gfs.t06z.pgrb2.0p25.f009'));
  expect(server.openMeteo.calls).toEqual([]);
});

test('a late run leaves the one before in place, whose tiles outlast the change', async () => {
  let publishedHours = 120;
  const server = await startWithGfs(
    gfsFiles((step) => (step.runMs < RUN_MS || step.stepHours <= publishedHours ? weather(step) : null)),
  );
  const before = await server.layer();
  expect(before.asOf).toBe('2027-01-14T00:00:00+00:00');
  expect(before.frames).toHaveLength(81);

  publishedHours = 384;
  server.clock.nowMs += 10 * MINUTE_MS;
  expect((await server.layer()).asOf).toBe('2027-01-14T06:00:00+00:00');
  expect(await server.status(tileAddress(before.frames[0]?.tiles ?? '', { z: 0, x: 0, y: 0 }))).toBe(200);
});

test.each([403, 404, 500])('a run that answers %i is passed over', async (status) => {
  const server = await startWithGfs((response, call) =>
    (call.url.pathname.includes('20270114') ? text('', status) : gfsFiles(weather))(response, call),
  );
  expect((await server.layer()).asOf).toBe('2027-01-13T18:00:00+00:00');
});

test('with no newer run the last is listed with its true age, and after two days there is no layer', async () => {
  const server = await startWithGfs(gfsFiles((step) => (step.runMs <= RUN_MS ? weather(step) : null)));
  server.clock.nowMs += DAY_MS;
  expect(await server.layer()).toMatchObject({ asOf: '2027-01-14T06:00:00+00:00' });
  server.clock.nowMs += DAY_MS;
  expect((await server.get('/layer')).json()).toMatchObject({ error: { code: 'provider_failed' } });
  expect(await server.status(`${RUN}/10/0/0/0.png`)).toBe(404);
});

test('a bad address gets a 400 or a 404, and starts no download', async () => {
  const server = await startWithGfs();
  const unreadable = ['9/1/0/-1', '9/1/0.5/0', '9/z/0/0', '09/0/0/0', '9/1e1/0/0', `9/1/${'9'.repeat(40)}/0`];
  const absent = ['9/9/0/0', '9/99/0/0', '9/1/2/0', '9/1/0/2', '10/0/0/0', '267/0/0/0', '9/0/0'];
  for (const path of unreadable) expect(await server.status(`${RUN}/${path}.png`), path).toBe(400);
  for (const path of absent) expect(await server.status(`${RUN}/${path}.png`), path).toBe(404);
  for (const run of ['2027011407', '2027011318', '2027011418', '2027019906'])
    expect(await server.status(`/layer/v1/${run}/9/0/0/0.png`), run).toBe(404);
  expect(server.downloads()).toEqual([]);
});

test('a damaged or unexpected step is refused and never kept, and is asked for again a little later', async () => {
  const good = gfsFiles(weather);
  const faults: Record<string, Responder> = {
    cut: gfsFiles((step) => ({ ...weather(step), temp: weather(step).temp.subarray(0, 300) })),
    yesterday: gfsFiles((step) => weather({ ...step, runMs: step.runMs - DAY_MS })),
    swapped: gfsFiles((step) => ({ ...weather(step), eastward: weather(step).temp })),
    'no index': text('<html>Sign in to this network</html>'),
    'range ignored': (response, call) => (call.headers.range ? text('GRIB') : good)(response, call),
    missing: text('', 404),
  };
  const server = await startWithGfs();
  await server.layer();
  for (const [frame, [name, fault]] of Object.entries(faults).entries()) {
    const tile = `${RUN}/${3 * frame}/0/0/0.png`;
    server.gfs.respond = fault;
    const { statusCode, headers } = await server.get(tile);
    expect([statusCode, headers['cache-control']], name).toEqual([502, 'no-store']);
    server.gfs.respond = good;
    expect(await server.status(tile), name).toBe(502);
    server.clock.nowMs += 10_000;
    expect(await server.status(tile), name).toBe(200);
  }
  expect(server.logLines.join()).toContain('Expected the time that was asked for');
});

const withCutStep = (runsFromMs: number) =>
  gfsFiles((step) => {
    if (step.runMs < runsFromMs) return null;
    const messages = weather(step);
    return step.stepHours === 9 ? { ...messages, temp: messages.temp.subarray(0, 300) } : messages;
  });

test('a run with a damaged step gives way for an hour to the one before, and to no older one', async () => {
  const server = await startWithGfs(withCutStep(0));
  for (const run of [RUN, '/layer/v1/2027011400']) {
    expect(await server.status(`${run}/9/0/0/0.png`)).toBe(502);
    expect((await server.layer()).asOf).toBe('2027-01-14T00:00:00+00:00');
  }
  expect(await server.status('/layer/v1/2027011400/15/0/0/0.png')).toBe(200);
  server.clock.nowMs += HOUR_MS;
  expect((await server.layer()).asOf).toBe('2027-01-14T06:00:00+00:00');
});

test('with no run before it, a damaged step costs only its own frame, however often it is asked for', async () => {
  const server = await startWithGfs(withCutStep(RUN_MS));
  for (let attempt = 0; attempt < 6; attempt++, server.clock.nowMs += 20_000)
    expect(await server.status(`${RUN}/9/0/0/0.png`)).toBe(502);
  expect((await server.layer()).asOf).toBe('2027-01-14T06:00:00+00:00');
  expect(await server.status(`${RUN}/12/0/0/0.png`)).toBe(200);
});

test('only so many tiles may wait, and /weather answers meanwhile', async () => {
  const server = await startWithGfs();
  await server.layer();
  const download = held(text('', 404));
  server.gfs.respond = download.respond;
  const statuses: number[] = [];
  const all = times(520, async (index) =>
    statuses.push(await server.status(`${RUN}/9/8/${index % 256}/${index >> 8}.png`)),
  );
  await vi.waitFor(() => expect(statuses).toEqual(Array(8).fill(503)), PATIENTLY);
  expect(await server.weatherStatus()).toBe(200);
  download.release();
  await all;
  expect(server.gfs.calls.map(({ url }) => url.pathname.split('/').at(-1))).toEqual([
    'gfs.t06z.pgrb2.0p25.f264.idx',
    'gfs.t06z.pgrb2.0p25.f009.idx',
    'gfs.t00z.pgrb2.0p25.f264.idx',
  ]);
});
