// A short pass of each screen under both presets. What is the same on both is tested in depth under one.
import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { pass, press, savedPlaces, startApp, tab, type } from './app';
import { locator } from '../../client/src/adapters/locator';
import { WINNIPEG, YELLOWKNIFE } from '../forecasts';

const onApple = Platform.OS === 'ios';
const stored = { saved: savedPlaces(WINNIPEG, YELLOWKNIFE), lastViewed: WINNIPEG };

const link = (name: string) => screen.queryByRole('link', { name });

function expectShown(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeVisible();
}

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_TILES_URL;
});

test('a first launch leads through Search to Place, whose star puts it in Saved', async () => {
  await startApp();
  await press('Search');
  await type('Search places', 'win');
  await pass(300);
  await press(/^Winnipeg/);
  expect(screen.getByTestId('headline')).toHaveTextContent('−33°');
  await press('Save place');
  await press('Saved', 'tab');
  expectShown('Winnipeg', '−33°');
});

test('a routine from a template fills its row of Plan, whose cell leads to its hour', async () => {
  const { pathname } = await startApp({ url: '/plan', stored });
  await press('Recess');
  await press('Save');
  await press(/^Recess, Friday 8 January.*Past its limit/);
  await press(/^Friday 8 January, worst at 10:15/);
  expect(pathname()).toBe('/day/2027-01-08');
});

test('a height that is set on Place goes through a backup into an empty app', async () => {
  const first = await startApp({ stored });
  await press(/^Set a height/);
  await type('Height', '1917');
  await press('Save');
  await press('Settings');
  await press(/^Export a backup/);
  const [[name, text]] = first.ports.files.exportJson.mock.calls;
  expect(name).toBe('wind-chill-backup-2027-01-07.json');

  const { ports } = await startApp({ url: '/settings' });
  ports.files.pickText.mockResolvedValue({ kind: 'text', text });
  await press(/^Import a backup/);
  await press('Import');
  await press('Back');
  expectShown('Winnipeg', 'Forecast for a height of 1,917 m');
});

test('a location that is on and allowed, and still fails, says what failed', async () => {
  await startApp({ ports: { locator } });
  for (const [code, message] of [
    ['ERR_LOCATION_REQUEST_REJECTED', /needs Google Play services/],
    ['ERR_CURRENT_LOCATION_IS_UNAVAILABLE', /could not work out its location/],
    ['ERR_LOCATION_SETTINGS_UNSATISFIED', /with Location Accuracy on/],
    ['ERR_LOCATION_UNAUTHORIZED', /enable in system settings/],
  ] as const) {
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValueOnce({ code });
    await press('Use my location');
    expectShown(message);
  }
});

test('the Calculator answers', async () => {
  await startApp({ url: '/calculator' });
  await type('Temperature', '-20');
  await type('Wind speed', '30');
  expect(screen.getByTestId('headline')).toHaveTextContent('−33°');
});

test.each([
  ['/day/2027-01-08', '−33°'],
  ['/settings', 'Official sources'],
  ['/settings/method', /13\.12/],
  ['/settings/exposure', /^Very high/],
  ['/settings/sources', 'US forecasts and alerts'],
  ['/settings/widget', onApple ? /Tap Edit, then Add Widget/ : /Tap Widgets and find Wind Chill/],
])('%s shows %s', async (url, text) => {
  await startApp({ url, stored });
  expectShown(text);
});

test('Attribution credits the place data and this platform’s map', async () => {
  await startApp({ url: '/settings/attribution' });
  expectShown('GeoNames', 'city-timezones', 'CC BY 4.0');
  // The places credit it on both platforms.
  expect(screen.getAllByRole('link', { name: '© OpenStreetMap' })).toHaveLength(onApple ? 1 : 2);
  const open = ['OpenFreeMap', '© OpenMapTiles', 'Natural Earth'];
  expect(['Apple Maps', ...open].filter(link)).toEqual(onApple ? ['Apple Maps'] : open);
});

test('Privacy names every party that receives a request', async () => {
  await startApp({ url: '/settings/privacy' });
  expectShown(/backend receives the coordinates rounded to two decimals/, /Open-Meteo, or to MET Norway/);
  expectShown(/National Weather Service.*Environment and Climate Change Canada/, /location service/);
  expectShown(
    /about every 30 minutes/,
    /with no push service/,
    onApple ? /Apple Maps receives/ : /from tiles\.openfreemap\.org/,
  );
  expect(screen.queryAllByText(/other apps on the phone can read/)).toHaveLength(onApple ? 0 : 1);
});

test.each([
  ['https://maps.example.org/v1', /tiles come from maps\.example\.org,/],
  ['', /No map tiles are requested/],
])('Privacy follows the tile setting “%s”', async (url, says) => {
  process.env.EXPO_PUBLIC_TILES_URL = url;
  await startApp({ url: '/settings/privacy' });
  expectShown(onApple ? /Apple Maps receives/ : says);
  expect(screen.queryByText(/openfreemap/)).toBeNull();
});

test('each of the five tabs has a gear that opens Settings, and Back returns to it', async () => {
  const { pathname } = await startApp({ stored: { lastViewed: WINNIPEG } });
  const paths = { Plan: '/plan', Map: '/map', Saved: '/saved', Calculator: '/calculator', Place: '/' };
  for (const [name, path] of Object.entries(paths)) {
    await press(name, 'tab');
    await press('Settings');
    expect(pathname()).toBe('/settings');
    await press('Back');
    expect(pathname()).toBe(path);
    expect(tab(name)).toBeSelected();
  }
});

test('Settings can be opened before any place is chosen', async () => {
  await startApp();
  await press('Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
