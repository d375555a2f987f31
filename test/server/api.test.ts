import { expect, test } from 'vitest';

import { startServer, WINNIPEG, WITH_MET_NORWAY } from './live-server';
import { json } from './loopback';
import { ecccBody } from './provider-bodies';

test.each([
  ['/weather?lon=1', 'lat'],
  ['/weather?lat=1', 'lon'],
  ['/weather?lat=&lon=1', 'lat'],
  ['/weather?lat=90.01&lon=1', 'lat'],
  ['/weather?lat=1&lon=-180.5', 'lon'],
  ['/weather?lat=NaN&lon=1', 'lat'],
  ['/weather?lat=0x10&lon=1', 'lat'],
  ['/weather?lat=1&lon=1e999', 'lon'],
  ['/weather?lat=1&lat=2&lon=1', 'lat'],
  ['/weather?lat=1&lon=1&days=0', 'days'],
  ['/weather?lat=1&lon=1&days=11', 'days'],
  ['/weather?lat=1&lon=1&days=2.5', 'days'],
  ['/weather?lat=1&lon=1&background=maybe', 'background'],
  ['/weather?lat=1&lon=1&elevation=', 'elevation'],
  ['/weather?lat=1&lon=1&elevation=2000m', 'elevation'],
  ['/alerts?lat=1&lon=east', 'lon'],
  ['/alerts?lat=1&lon=1&lang=xx', 'lang'],
])('%s is a 400 that names %s', async (url, parameter) => {
  const server = await startServer();
  const response = await server.get(url);
  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({
    error: { code: 'bad_request', message: expect.stringMatching(`^${parameter} `) },
  });
  expect(server.openMeteo.calls).toEqual([]);
});

test.each(['lat=90&lon=180', 'lat=-90&lon=-180', 'lat=-0.001&lon=1e-7'])('%s is a place', async (query) => {
  expect(await (await startServer()).weatherStatus(query)).toBe(200);
});

test.each([
  [`/weather?${WINNIPEG}`, 200],
  ['/health', 200],
  ['/openapi.json', 200],
  ['/weather', 400],
  ['/%E0%A4%A', 400],
  ['/nothing', 404],
])('%s answers %i to any origin, in JSON, with security headers and no cookie', async (url, status) => {
  const { statusCode, headers } = await (await startServer()).get(url);
  expect(statusCode).toBe(status);
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Date, Age, Retry-After',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'content-type': 'application/json; charset=utf-8',
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('set-cookie');
});

test('the OpenAPI description has every endpoint, its parameters and the fields that are really sent', async () => {
  const server = await startServer();
  const { paths } = (await server.get('/openapi.json')).json();
  expect(Object.keys(paths)).toEqual([
    '/weather',
    '/alerts',
    '/observations',
    '/layer',
    '/layer/v1/{run}/{step}/{z}/{x}/{y}.png',
    '/health',
    '/openapi.json',
  ]);
  expect(paths['/weather'].get.parameters).toMatchObject([
    { name: 'lat', required: true, schema: { type: 'number', minimum: -90, maximum: 90 } },
    { name: 'lon', required: true },
    { name: 'days', required: false, schema: { type: 'integer', minimum: 1, maximum: 10, default: 10 } },
    { name: 'background', required: false, schema: { type: 'boolean', default: false } },
    { name: 'elevation', required: false, schema: { type: 'number', minimum: -500, maximum: 9000 } },
  ]);
  server.eccc.respond = json(ecccBody({}, { alert_name_en: null }));
  for (const path of ['/weather', '/alerts', '/observations', '/health']) {
    const { properties } = paths[path].get.responses[200].content['application/json'].schema;
    expect(Object.keys(properties)).toEqual(Object.keys((await server.get(`${path}?${WINNIPEG}`)).json()));
  }
});

test('faults are logged and counted without any coordinate, client address or key', async () => {
  const server = await startServer({ ...WITH_MET_NORWAY, OPEN_METEO_API_KEY: 'secret-key' });
  server.app.get('/broken', ({ url, ip }) => {
    throw new TypeError(`Cannot serve ${url} to ${ip}`);
  });
  server.openMeteo.respond = server.eccc.respond = (response, call) =>
    json({ error: true, reason: `Cannot serve ${call.url}` }, 500)(response, call);

  const responses = [];
  for (const path of ['/weather', '/alerts', '/observations', '/broken', '/health'])
    responses.push(await server.get(`${path}?${WINNIPEG}`, {}, '192.0.2.77'));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 502, 200, 500, 200]);
  expect([...server.logLines, ...responses.map(({ body }) => body)].join()).not.toMatch(
    /49\.9|97\.14|192\.0\.2|secret-key/,
  );
  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    ...['open-meteo', 'open-meteo', 'eccc', 'eccc'].map((provider) => ({
      provider,
      kind: 'server_error',
      httpStatus: 500,
    })),
    { route: '/broken', fault: { name: 'TypeError' } },
  ]);
  expect((await server.health()).providers).toMatchObject([
    { name: 'open-meteo', state: 'failing', calls: 2, failures: 2, lastFailure: 'server_error' },
    { name: 'met-norway', state: 'ready', calls: 1, failures: 0 },
    { name: 'nws', state: 'ready', calls: 0 },
    { name: 'eccc', state: 'failing' },
    { name: 'metar', state: 'ready', calls: 1 },
    { name: 'metar-names', state: 'ready', calls: 1 },
    { name: 'gfs', state: 'ready', calls: 0 },
  ]);
});
