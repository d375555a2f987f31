import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { startServer } from './live-server';

const SCRIPT = '/_expo/static/js/web/entry-0a1b.js';
const WASM = '/assets/__node_modules/@scope/.cache/sqlite.0a1b.wasm';
const DATABASE = '/assets/places.0a1b.db';
const FOR_A_YEAR = 'public, max-age=31536000, immutable';
const AS_PAGE = { accept: 'text/html,*/*;q=0.8' };

const folder = mkdtempSync(join(tmpdir(), 'web-app-'));
const webRoot = join(folder, 'web');
const compressed = ['/index.html', SCRIPT, WASM].flatMap((path) => [path, `${path}.br`, `${path}.gz`]);
// Each file holds its own path.
for (const path of [...compressed, DATABASE, '/sw.js', '/manifest.webmanifest', '/../server.mjs']) {
  mkdirSync(dirname(join(webRoot, path)), { recursive: true });
  writeFileSync(join(webRoot, path), path);
}
afterAll(() => rmSync(folder, { recursive: true }));

async function get(url: string, headers?: Record<string, string>, tilesUrl?: string) {
  return (await startServer({}, { webRoot, tilesUrl })).get(url, headers);
}

test.each([
  [SCRIPT, 'javascript', FOR_A_YEAR],
  [WASM, 'application/wasm', FOR_A_YEAR],
  [WASM.replace('@', '%40'), 'application/wasm', FOR_A_YEAR],
  [DATABASE, 'application/octet-stream', FOR_A_YEAR],
  ['/', 'text/html', 'no-cache'],
  ['/sw.js', 'javascript', 'no-cache'],
  ['/manifest.webmanifest', 'application/manifest+json', 'no-cache'],
])('%s is served as %s with "%s"', async (url, type, caching) => {
  expect(await get(url, { 'accept-encoding': 'gzip, br' })).toMatchObject({
    statusCode: 200,
    headers: {
      'content-type': expect.stringContaining(type),
      'cache-control': caching,
      vary: 'accept-encoding',
    },
  });
});

test.each([
  ['gzip, br', 'br', `${SCRIPT}.br`],
  ['gzip', 'gzip', `${SCRIPT}.gz`],
  ['identity', undefined, SCRIPT],
])(
  'a client that accepts "%s" gets the twin that was compressed at build time',
  async (accepted, encoding, file) => {
    const { headers, body } = await get(SCRIPT, { 'accept-encoding': accepted });
    expect([headers['content-encoding'], body]).toEqual([encoding, file]);
  },
);

test('a file that the browser holds is answered with 304, under the same policy', async () => {
  const first = await get('/');
  const again = await get('/', { 'if-none-match': String(first.headers.etag) });
  expect(again.statusCode).toBe(304);
  expect(again.headers['content-security-policy']).toBe(first.headers['content-security-policy']);
});

test.each(['/?lat=49.9&lon=-97.14&name=St.John', '/settings/method', '/no/such/page/', '/weathervane'])(
  'the page %s gets the app',
  async (url) => {
    expect(await get(url, AS_PAGE)).toMatchObject({
      statusCode: 200,
      body: '/index.html',
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test.each([
  '/_expo/static/js/web/gone.js',
  '/assets/gone',
  '/assets/',
  '/gone.png',
  '/weather/today',
  '/health/',
])('the missing %s is a real 404, even for a browser that would take HTML', async (url) => {
  const response = await get(url, AS_PAGE);
  expect([response.statusCode, response.json().error.code, response.headers['cache-control']]).toEqual([
    404,
    'not_found',
    'no-store',
  ]);
});

test.each(['/..%2fserver.mjs', '/assets/..%2f..%2fserver.mjs', '/sw.js%00'])(
  '%s does not leave the web folder',
  async (url) => {
    const response = await get(url);
    expect(response.json().error.code).toBe('bad_request');
  },
);

test('without a web folder, pages are 404 and the API answers', async () => {
  const server = await startServer();
  expect([(await server.get('/', AS_PAGE)).statusCode, await server.weatherStatus()]).toEqual([404, 200]);
});

test.each([
  [undefined, "connect-src 'self' blob: https://tiles.openfreemap.org"],
  ['https://tiles.example.org/styles', "connect-src 'self' blob: https://tiles.example.org"],
  ['', "connect-src 'self' blob:"],
])(
  'with the tiles URL %j the policy has "%s", WebAssembly and no inline script',
  async (tilesUrl, connect) => {
    const directives = String((await get('/', {}, tilesUrl)).headers['content-security-policy']).split('; ');
    expect(directives).toEqual(
      expect.arrayContaining([connect, "script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'none'"]),
    );
  },
);
