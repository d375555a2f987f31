import { screen } from '@testing-library/react-native';
import { windChillC } from '@windchill/core/exposure/wind-chill';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';

import { pass, press, savedPlaces, startApp } from './app';
import { palettes } from '../../client/src/ui/tokens';
import { IQALUIT, makeAlert, makeForecast, WINNIPEG, YELLOWKNIFE } from '../forecasts';
import { createDisk } from '../stand-ins/sqlite';

const stored = { saved: savedPlaces(WINNIPEG, YELLOWKNIFE, IQALUIT), lastViewed: WINNIPEG };

const link = (name: string) => screen.queryByRole('link', { name });

function expectShown(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeVisible();
}

function expectChosen(...names: string[]) {
  for (const name of names) expect(screen.getByRole('radio', { name })).toBeChecked();
}

async function choose(...names: string[]) {
  await press('Settings');
  for (const name of names) await press(name, 'radio');
}

describe('controls', () => {
  test('acceptance check 7, unit switch: all values convert, and −33 °C shows as −27 °F', async () => {
    const { ports } = await startApp({ stored });
    expect(screen.getByTestId('headline')).toHaveTextContent('−33°');
    await choose('°F', 'mph');
    await press('Place', 'tab');
    expect(screen.getByTestId('headline')).toHaveTextContent('−27°');
    expectShown('−4°', 'NW 19 mph', '29 mph', '23° colder than the air');
    expect(screen.queryByText(/km\/h|−33°/)).toBeNull();
    expect(ports.weather.getForecast).toHaveBeenCalledTimes(1);
  });

  test('every change applies at once to a tab that is already open, and survives a restart', async () => {
    const { disk } = await startApp({ url: '/saved', stored });
    await choose('°F', 'knots', '12-hour', 'Dark', 'Français');
    await press('Favoris', 'tab');
    expect(
      screen.getByRole('button', {
        name: /^Winnipeg, Manitoba, refroidissement éolien moins 27, risque élevé, nord-ouest 16\snœuds/,
      }),
    ).toBeVisible();
    await press('Une heure plus tard');
    expectShown(/^7\sh\s00\sp\.m\., heure locale/);
    expect(screen.getByRole('heading', { name: 'Favoris' })).toHaveStyle({ color: palettes.dark.text });
    await startApp({ url: '/settings', disk });
    expectChosen('°F', 'nœuds', '12 heures', 'Sombre', 'Français');
  });

  test.each([
    ['US', '°F', 'mph', '12-hour'],
    ['GB', '°C', 'mph', '24-hour'],
    ['NO', '°C', 'km/h', '24-hour'],
  ])('in region %s the units start as %s and %s, with a %s clock', async (regionCode, temp, wind, clock) => {
    await startApp({ url: '/settings', locale: { regionCode, languageCodes: ['en'] } });
    expectChosen(temp, wind, clock);
  });

  test('the language follows the device until one is chosen, the disclaimer included', async () => {
    await startApp({ url: '/settings', locale: { regionCode: 'CA', languageCodes: ['iu', 'fr'] } });
    expectShown('Unités', /ni un avis médical/);
    await press('English', 'radio');
    expectShown('Units', /Not medical advice/);
  });

  test('the Widget row names the source and leads to its page', async () => {
    const { pathname } = await startApp({ url: '/settings' });
    await press(/Last viewed place/);
    expect(pathname()).toBe('/settings/widget');
  });
});

describe('stored data', () => {
  test('acceptance check 11, delete all data: Saved is empty, with no last viewed place and no cache', async () => {
    const { disk, ports } = await startApp({ url: '/saved', stored });
    await choose('°F');
    await press('Delete all saved places');
    expectShown(/also clears the last viewed place, the cache and the widget, forgets recent places/);
    await press('Cancel');
    expect((await ports.storage.read()).saved).toHaveLength(3);

    await press('Delete all saved places');
    await press('Delete all');
    await press('Saved', 'tab');
    expectShown('No saved places yet');
    expect(await ports.storage.cache.list()).toEqual([]);
    await startApp({ disk });
    expectShown('Choose a place');
    expectChosen('°F');
  });

  test('clearing the cache asks first, takes every number away and keeps the places', async () => {
    const { ports, online } = await startApp({ url: '/saved', stored });
    await choose();
    await press('Clear cache');
    expect(await ports.storage.cache.list()).toHaveLength(3 * ['forecast', 'alerts'].length);
    await press('Clear');
    expectShown('Cache cleared');
    expect(await ports.storage.cache.list()).toEqual([]);
    await pass(0, () => online.set(false));
    await press('Saved', 'tab');
    expect(screen.getAllByText('No forecast on this device')).toHaveLength(3);
  });

  test('a deletion that cannot be stored says so, and the places stay', async () => {
    const { disk } = await startApp({ url: '/saved', stored });
    await choose();
    disk.failing = /delete/;
    await press('Delete all saved places');
    await press('Delete all');
    expectShown('That could not be stored on this device.');
    disk.failing = null;
    await pass(20 * MINUTE_MS);
    await press('Saved', 'tab');
    expect(screen.getAllByText('Updated just now')).toHaveLength(3);
  });

  test('data that cannot be read is not offered for deletion', async () => {
    await startApp({ url: '/settings', disk: Object.assign(createDisk(), { failing: /./ }) });
    await press('Continue without stored data');
    expectShown(/could not be read, so it cannot be changed or deleted/);
    expect(screen.queryByText('Delete all saved places')).toBeNull();
  });
});

describe('pages', () => {
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_TILES_URL;
  });

  test('Method prints the formula that the app uses', async () => {
    await startApp({ url: '/settings/method' });
    const printed: string = screen.getByText(/·V\^/).props.children;
    const [a = 0, b = 0, c = 0, p = 0, d = 0, q = 0] = (printed.match(/[\d.]+/g) ?? []).map(Number);
    expect(a + b * -20 - c * 30 ** p + d * -20 * 30 ** q).toBeCloseTo(windChillC(-20, 30), 9);
    expectShown(/10 °C or colder and a wind of at least 4.8 km\/h/, /This app derives the wind chill/);
  });

  test('Method states the limits, the calm-air rule and its examples in the chosen units', async () => {
    await startApp();
    await choose('°F', 'mph');
    await press('Method');
    expectShown(/50 °F or colder and a wind of at least 3 mph/, /At 32 °F or colder, an hour too calm/);
    expect(screen.getByLabelText('Air minus 4, wind 19 mph, wind chill minus 27, high risk')).toBeVisible();
    expectShown('Air temperature · Severe risk');
  });

  test('the exposure guide is our summary of six bands, with the strong wind warning from High on', async () => {
    await startApp({ url: '/settings/exposure' });
    expectShown(/our summary of Environment and Climate Change Canada/, /^General guidance/);
    expectShown(
      '0 °C to −9 °C',
      '−10 °C to −27 °C',
      '−28 °C to −39 °C',
      '−40 °C to −47 °C',
      '−48 °C to −54 °C',
    );
    expectShown('−55 °C or colder', 'Skin can freeze in under 2 min', 'Do not go out');
    expect(screen.getAllByText('In a wind over 50 km/h, skin can freeze sooner.')).toHaveLength(4);
  });

  test('in °F the exposure guide’s ranges leave no gap', async () => {
    await startApp({ url: '/settings/exposure', locale: { regionCode: 'US', languageCodes: ['en'] } });
    expectShown(
      '32 °F to 15 °F',
      '14 °F to −17 °F',
      '−18 °F to −39 °F',
      '−40 °F to −53 °F',
      '−54 °F to −66 °F',
    );
    expectShown('−67 °F or colder', /wind over 31 mph/, /set in °C/);
  });

  test('Attribution shows what the backend sent with forecasts and alerts, also after a restart', async () => {
    const { disk } = await startApp({ url: '/settings/attribution' });
    expectShown(/There is no forecast on this device/);
    const attribution = { text: 'Based on data from MET Norway', url: 'https://api.met.no/' };
    const getAlerts = async () => ({ covered: true, checkedAt: makeForecast().asOf, alerts: [makeAlert()] });
    await startApp({
      disk,
      stored,
      ports: {
        alerts: { getAlerts },
        weather: { getForecast: async () => ({ ...makeForecast(), attribution }) },
      },
    });
    await startApp({ url: '/settings/attribution', disk, online: false });
    expect(link(attribution.text)).toHaveProp('href', attribution.url);
    expect(link(makeAlert().attribution.text)).toBeVisible();
    expect(link('Weather data by Open-Meteo.com')).toBeNull();
  });

  test('Official sources links to both agencies, and leads back to Settings', async () => {
    const { pathname } = await startApp({ url: '/settings' });
    await press('Official sources');
    expect(link('Canadian forecasts and alerts')).toHaveProp('href', 'https://weather.gc.ca/');
    expect(link('US forecasts and alerts')).toHaveProp('href', 'https://www.weather.gov/');
    await press('Back');
    expect(pathname()).toBe('/settings');
  });

  test('an unknown page leads to Settings', async () => {
    const { pathname } = await startApp({ url: '/settings/constructor' });
    expectShown('Page not found');
    await press('Settings');
    expect(pathname()).toBe('/settings');
  });
});
