import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { RefreshControl } from 'react-native';

import { createBackend } from '../../client/src/adapters/backend';
import { palettes } from '../../client/src/ui/tokens';
import { makeForecast, NOW_MS, WINNIPEG } from '../forecasts';
import { button, pass, press, savedPlaces, type Start, startApp } from './app';
import { marker, openMap } from './map/helpers';

const TOAST = 'Could not update the weather. Showing the last forecast.';
const BUSY_TOAST = 'The weather service is busy, try again. Showing the last forecast.';
const LATER_MS = NOW_MS + 20 * MINUTE_MS;

const headline = () => screen.queryByTestId('headline');
const visit = (start: Start = {}) => startApp({ stored: { lastViewed: WINNIPEG }, ...start });
const pullDown = () => pass(0, () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
const backend = (send: typeof fetch) => ({ weather: createBackend('', send) });
const hanging = backend(
  (_, init) =>
    new Promise((_resolve, reject) =>
      init?.signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
    ),
);

describe('offline', () => {
  test('acceptance check 8, offline with cache: the cached data, and the banner with its time', async () => {
    const { disk } = await visit();
    await startApp({ disk, online: false, nowMs: NOW_MS + 5 * MINUTE_MS });
    expect(headline()).toHaveTextContent('−33°');
    expect(screen.getByText('Offline – data from 18:04')).toBeVisible();
  });

  test('field case: the headline is this hour’s forecast, not the hour of the last download', async () => {
    const nightMs = Date.parse('2027-01-07T22:00:00-05:00');
    const readingAt = (time: string) =>
      time.includes('T07') ? { tempC: -28, windKmh: 30 } : { tempC: -15, windKmh: 10 };
    const { disk } = await visit({ nowMs: nightMs, scene: { asOfMs: nightMs, readingAt } });
    expect(headline()).toHaveTextContent('−21°');
    await startApp({ disk, online: false, nowMs: nightMs + 9 * HOUR_MS });
    expect(
      screen.getByLabelText(/^Wind chill minus 43 degrees Celsius, forecast for 07:00, Very high risk/),
    ).toBeVisible();
    expect(screen.getByText('Updated 9 h ago')).toBeVisible();
  });

  test('field case: 30 hours later with no signal, the rest of the forecast shows, and the day of its data', async () => {
    const { disk } = await visit();
    await startApp({ disk, online: false, nowMs: NOW_MS + 30 * HOUR_MS });
    expect(screen.getByText('Offline – data from Thu 18:04')).toBeVisible();
    expect(screen.getAllByLabelText(/, air from /)).toHaveLength(8);
    expect(screen.queryByText('Fri 8')).toBeNull();
  });

  test('with no cache it leads to Search and the Calculator, and fetches by itself on reconnecting', async () => {
    const { online } = await visit({ online: false });
    expect(screen.getByText(/^There is no connection/)).toBeVisible();
    expect(screen.getByText('Search')).toBeVisible();
    expect(button('Calculator')).toBeVisible();
    await pass(0, () => online.set(true));
    expect(headline()).toHaveTextContent('−33°');
  });

  test('a place can be saved before any forecast has told its zone', async () => {
    const { disk } = await visit({ online: false });
    await press('Save place');
    await startApp({ disk, online: false });
    expect(screen.getByRole('button', { name: 'Remove from Saved' })).toBeVisible();
  });
});

describe('refreshing', () => {
  test('a forecast is reused for 15 minutes, by a pull and by a restart', async () => {
    const { disk } = await visit();
    const { ports } = await startApp({ disk, nowMs: NOW_MS + 14 * MINUTE_MS });
    await pullDown();
    expect(screen.getByText('Already checked in the last 15 minutes')).toBeVisible();
    expect(ports.weather.getForecast).not.toHaveBeenCalled();
    await pass(2 * MINUTE_MS);
    expect(ports.weather.getForecast).toHaveBeenCalledTimes(1);
  });

  test('nothing is fetched in the background, and the app refreshes on coming to the foreground', async () => {
    const { ports, foreground } = await visit();
    await pass(HOUR_MS, () => foreground.set(false));
    expect(ports.weather.getForecast).toHaveBeenCalledTimes(1);
    await pass(0, () => foreground.set(true));
    expect(screen.getByText('Updated just now')).toBeVisible();
  });

  test('a freshly delivered five-hour-old answer is amber, and its number is a forecast', async () => {
    await visit({ scene: { asOfMs: NOW_MS - 5 * HOUR_MS } });
    expect(screen.getByText('Updated 5 h ago')).toHaveStyle({ color: palettes.light.stale });
    expect(screen.getByText('Wind chill · forecast for 18:00')).toBeVisible();
  });

  test('data from the future is amber, with a hint to check the clock', async () => {
    await visit({ scene: { asOfMs: NOW_MS + 5 * HOUR_MS } });
    expect(screen.getByText(/check this device’s clock/)).toHaveStyle({ color: palettes.light.stale });
  });

  test.each([
    ['429', '{}', 429, BUSY_TOAST],
    ['500', '{}', 500, TOAST],
    ['503', '{}', 503, BUSY_TOAST],
    ['a captive portal’s HTML', '<html>Sign in</html>', 200, TOAST],
  ])('after %s the forecast stays with a toast, and survives a restart', async (_, body, status, toast) => {
    const { disk } = await visit();
    await startApp({ disk, nowMs: LATER_MS, ports: backend(async () => new Response(body, { status })) });
    expect(screen.getByText(toast)).toBeVisible();
    expect(headline()).toHaveTextContent('−33°');
    await startApp({ disk, nowMs: LATER_MS, online: false });
    expect(headline()).toHaveTextContent('−33°');
  });

  test.each([
    [
      'drops the connection',
      () => Promise.reject(new TypeError('Reset')),
      'The weather service did not answer properly.',
    ],
    ['is busy', async () => new Response('{}', { status: 429 }), 'The weather service is busy, try again'],
  ])('online, a backend that %s is blamed, and Retry shows that it is trying', async (_, send, message) => {
    await visit({ ports: backend(send) });
    await pass(1_000);
    expect(screen.getByText(message)).toBeVisible();
    await press('Retry');
    await pass(300);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await pass(1_000);
    expect(screen.getByText(message)).toBeVisible();
  });

  test('a fast clock is named, and the headline is still the true present’s', async () => {
    const readingAt = (_: string, index: number) => (index < 2 ? { tempC: -30, windKmh: 40 } : { tempC: -5 });
    const { disk } = await visit({ clockErrorMs: 150 * MINUTE_MS, scene: { readingAt } });
    expect(headline()).toHaveTextContent('−48°');
    expect(screen.getByText(/^This device’s clock is 2 h 30 min fast/)).not.toHaveTextContent(/last online/);
    await startApp({ disk, clockErrorMs: 150 * MINUTE_MS, online: false });
    expect(screen.getByText(/^This device’s clock is 2 h 30 min fast.*last online/)).toBeVisible();
    await startApp({ disk, clockErrorMs: 150 * MINUTE_MS });
    expect(screen.getByText(/^This device’s clock/)).not.toHaveTextContent(/last online/);
  });

  test('a fallback’s far colder estimate for tomorrow stands beside the kept hours, and on the marker', async () => {
    const { disk } = await startApp({ stored: { saved: savedPlaces(WINNIPEG), lastViewed: WINNIPEG } });
    const short = makeForecast({ asOfMs: LATER_MS, readingAt: (_, index) => (index < 2 ? {} : null) });
    const daily = [...short.daily, { date: '2027-01-08', tempMinC: -30, tempMaxC: -30, windMaxKmh: 30 }];
    await startApp({
      disk,
      nowMs: LATER_MS,
      ports: { weather: { getForecast: async () => ({ ...short, daily }) } },
    });
    expect(screen.getByText(/^Newer estimate: .*, −46°$/)).toBeVisible();
    await openMap({ disk, nowMs: LATER_MS, online: false });
    await press('Fri', 'radio');
    expect(marker('Winnipeg')).toHaveTextContent('−46°Estimate');
  });

  test('a hanging backend never hides cached data, and times out after 10 s', async () => {
    const { disk } = await visit();
    await startApp({ disk, nowMs: LATER_MS, ports: hanging });
    await pass(9_900);
    expect(headline()).toHaveTextContent('−33°');
    expect(screen.queryByText(TOAST)).toBeNull();
    await pass(100);
    expect(screen.getByText(TOAST)).toBeVisible();
  });

  test('with no cache a skeleton shows, then "Weather unavailable, try again" with a retry', async () => {
    const getForecast = jest
      .fn(async (_lat: number, _lon: number) => makeForecast())
      .mockImplementationOnce(hanging.weather.getForecast);
    await visit({ ports: { weather: { getForecast } } });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await pass(10_000);
    expect(screen.getByText('Weather unavailable, try again')).toBeVisible();
    await press('Retry');
    expect(headline()).toHaveTextContent('−33°');
  });
});

describe('stored data', () => {
  test('a write that fails says so, and is not shown as done', async () => {
    const { disk } = await visit();
    disk.failing = /^insert/;
    await press('Save place');
    expect(screen.getByText('That could not be stored on this device.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save place' })).toBeVisible();
  });

  test('data that cannot be read is neither shown as empty nor overwritten', async () => {
    const { disk } = await startApp({ stored: { saved: savedPlaces(WINNIPEG) } });
    await disk.sql("update saved_places set lat = 'north'", []);
    const changes = () => disk.sql('select total_changes()', []);
    const before = await changes();
    await startApp({ disk, url: '/?lat=60&lon=10&name=Hut' });
    expect(screen.getByText('Your stored data could not be read')).toBeVisible();
    await press('Continue without stored data');
    expect(headline()).toHaveTextContent('−33°');
    await press('Save place');
    expect(screen.getByText('That could not be stored on this device.')).toBeVisible();
    expect(await changes()).toEqual(before);
  });
});

test('a render error ends on a screen with a way forward', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation();
  const broken = { ...makeForecast(), attribution: { url: 'https://example.org', text: { not: 'text' } } };
  const getForecast = jest.fn().mockResolvedValue(makeForecast()).mockResolvedValueOnce(broken);
  await visit({ ports: { weather: { getForecast } } });
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await press('Clear forecasts and retry');
  expect(headline()).toHaveTextContent('−33°');
  quiet.mockRestore();
});
