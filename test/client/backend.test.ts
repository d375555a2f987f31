import { createBackend } from '../../client/src/adapters/backend';
import { BusyError, UnreachableError } from '../../client/src/ports';
import { makeForecast, NOW_MS } from '../forecasts';
import { makeLayer } from '../layer';

beforeEach(() =>
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

const httpDate = (fromNowMs: number) => new Date(NOW_MS + fromNowMs).toUTCString();
const answering = (body: unknown, status = 200, headers = {}) =>
  jest.fn(
    async (_url: unknown, _init?: RequestInit) =>
      new Response(typeof body === 'string' ? body : JSON.stringify(body), { status, headers }),
  );

test('coordinates leave the device rounded to two decimals, and heights to ten metres', async () => {
  const send = answering({
    ...makeForecast(),
    covered: false,
    checkedAt: makeForecast().asOf,
    alerts: [],
    stations: [],
  });
  const backend = createBackend('https://api.example.org/', send);
  await expect(backend.getForecast(49.89514, -97.13841)).resolves.toEqual(makeForecast());
  await backend.getForecast(1, 2, { background: true, elevationM: 1_916.6 });
  await backend.getAlerts(49.89514, -97.13841, 'fr');
  await backend.getObservations(49.89514, -97.13841, 232);
  expect(send.mock.calls.map(([url]) => url)).toEqual([
    'https://api.example.org/weather?lat=49.9&lon=-97.14&days=10',
    'https://api.example.org/weather?lat=1&lon=2&days=10&elevation=1920&background=true',
    'https://api.example.org/alerts?lat=49.9&lon=-97.14&lang=fr',
    'https://api.example.org/observations?lat=49.9&lon=-97.14&elevation=230',
  ]);
});

test.each([
  ['a timestamp without its offset', { ...makeForecast(), asOf: '2027-01-07T18:00' }],
  ['an impossible temperature', makeForecast({ current: { tempC: -273 } })],
  [
    'a credit that is not a web link',
    { ...makeForecast(), attribution: { text: 'x', url: 'javascript:void 0' } },
  ],
])('an answer with %s is refused', async (_, body) => {
  await expect(createBackend('', answering(body)).getForecast(0, 0)).rejects.toThrow(/Invalid/);
});

test('only a connection that could not be made counts as offline', async () => {
  const refused = () => Promise.reject(new TypeError('Network request failed'));
  await expect(createBackend('', refused).getForecast(0, 0)).rejects.toBeInstanceOf(UnreachableError);
  await expect(createBackend('', answering('', 502)).getForecast(0, 0)).rejects.not.toBeInstanceOf(
    UnreachableError,
  );
});

test('a body that never settles, even after an abort, fails at the deadline', async () => {
  const stuck = Object.assign(new Response(''), { json: () => new Promise(() => undefined) });
  const outcome = createBackend('', async () => stuck)
    .getForecast(0, 0)
    .catch(String);
  await jest.advanceTimersByTimeAsync(10_000);
  await expect(outcome).resolves.toMatch(/too long/);
});

test('a phone keeps its requests out of the system’s HTTP cache', async () => {
  const send = answering(makeForecast());
  await createBackend('', send).getForecast(0, 0);
  expect(send.mock.lastCall?.[1]?.headers).toEqual({ 'Cache-Control': 'no-store' });
});

test.each([
  [429, { 'retry-after': '30' }, 30_000],
  [503, { 'retry-after': httpDate(-3_570_000), date: httpDate(-3_600_000) }, 30_000],
  [503, { 'retry-after': '86400' }, 3_600_000],
])('after a %d with %o, that request alone is held back for %d ms', async (status, headers, waitMs) => {
  const send = answering('', status, headers);
  const { getForecast } = createBackend('', send);
  await expect(getForecast(0, 0)).rejects.toBeInstanceOf(BusyError);
  jest.advanceTimersByTime(waitMs - 1);
  await expect(getForecast(0, 0)).rejects.toMatchObject({ retryAtMs: NOW_MS + waitMs });
  expect(send).toHaveBeenCalledTimes(1);
  await getForecast(1, 1).catch(String);
  jest.advanceTimersByTime(1);
  await getForecast(0, 0).catch(String);
  expect(send).toHaveBeenCalledTimes(3);
});

test.each([
  ['a date', makeForecast(), { date: httpDate(-7_200_000) }, [NOW_MS - 7_200_000]],
  ['a date and a CDN’s age', makeForecast(), { date: httpDate(-600_000), age: '600' }, [NOW_MS]],
  ['no date', makeForecast(), {}, []],
  ['a captive portal’s date', '<html>', { date: httpDate(-7_200_000) }, []],
  [
    'what may be the device’s own copy',
    makeForecast(),
    { date: httpDate(-480_000), 'cache-control': 'public, max-age=600' },
    [],
  ],
])('the backend’s time, from %s', async (_, body, headers, times) => {
  const backend = createBackend('', answering(body, 200, headers));
  const heard: number[] = [];
  backend.watchTime((serverMs) => heard.push(serverMs));
  await backend.getForecast(0, 0).catch(String);
  expect(heard).toEqual(times);
});

test("the layer's tiles are on the backend and nowhere else, and only a PNG counts as one", async () => {
  const backendOf = (...answer: Parameters<typeof answering>) =>
    createBackend('https://api.test', answering(...answer));
  const layer = makeLayer(NOW_MS);
  const { frames } = await backendOf(layer).getLayer();
  expect(frames[0]?.tiles).toBe('https://api.test/layer/01-07T18/{z}/{x}/{y}.png');
  const elsewhere = { ...layer, frames: [{ time: layer.asOf, tiles: '.other.test/{z}/{x}/{y}.png' }] };
  await expect(backendOf(elsewhere).getLayer()).rejects.toThrow();

  await backendOf('', 200, { 'content-type': 'image/png' }).loadTile('tile');
  await expect(backendOf('', 404, { 'content-type': 'image/png' }).loadTile('tile')).rejects.toThrow();
  await expect(backendOf('<html>Sign in</html>').loadTile('tile')).rejects.toThrow();
});
