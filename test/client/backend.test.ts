import { createBackend } from '../../client/src/adapters/backend';
import { UnreachableError } from '../../client/src/ports';
import { makeForecast } from '../forecasts';

const answering = (body: unknown, status = 200) =>
  jest.fn(
    async (_url: unknown) => new Response(typeof body === 'string' ? body : JSON.stringify(body), { status }),
  );

test('coordinates leave the device rounded to two decimals', async () => {
  const send = answering({ ...makeForecast(), covered: false, checkedAt: makeForecast().asOf, alerts: [] });
  const backend = createBackend('https://api.example.org/', send);
  await expect(backend.getForecast(49.89514, -97.13841)).resolves.toEqual(makeForecast());
  await backend.getForecast(1, 2, { background: true });
  await backend.getAlerts(49.89514, -97.13841, 'fr');
  expect(send.mock.calls.map(([url]) => url)).toEqual([
    'https://api.example.org/weather?lat=49.9&lon=-97.14&days=10',
    'https://api.example.org/weather?lat=1&lon=2&days=10&background=true',
    'https://api.example.org/alerts?lat=49.9&lon=-97.14&lang=fr',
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
