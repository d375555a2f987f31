import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { writeBackup } from '@windchill/core/user/backup';

import { BusyError, UnreachableError } from '../../client/src/ports';
import { makeAlert, makeForecast, NOW_MS, WINNIPEG } from '../forecasts';
import { FULL_USER_DATA } from '../user-data';
import { pass, press, savedPlaces, type Start, startApp, type } from './app';

const headline = () => screen.queryByTestId('headline');
const visit = (start: Start = {}) => startApp({ stored: { lastViewed: WINNIPEG }, ...start });

test('a launch in the background asks for nothing until the app is in front', async () => {
  const { ports, foreground } = await visit({ inBackground: true });
  await pass(60_000);
  expect(ports.weather.getForecast).not.toHaveBeenCalled();
  expect(ports.alerts.getAlerts).not.toHaveBeenCalled();
  await pass(0, () => foreground.set(true));
  expect(headline()).toHaveTextContent('−33°');
});

test('a clock that is 12 hours fast hides neither the cold nor the warning, also offline', async () => {
  const scene = {
    readingAt: (_: string, index: number) => (index < 2 ? { tempC: -30, windKmh: 40 } : { tempC: -5 }),
  };
  const warning = makeAlert({ endsAt: '2027-01-07T20:00:00-05:00' });
  const alerts = {
    getAlerts: async () => ({ covered: true, checkedAt: makeForecast().asOf, alerts: [warning] }),
  };
  const fast = { nowMs: NOW_MS + 12 * HOUR_MS, clockErrorMs: 12 * HOUR_MS };
  const expectTheCold = () => {
    expect(headline()).toHaveTextContent('−48°');
    expect(screen.getByRole('button', { name: /Extreme Cold Warning/ })).toBeVisible();
  };
  const { disk } = await visit({ ...fast, scene, ports: { alerts } });
  expectTheCold();
  await startApp({ ...fast, disk, online: false });
  expectTheCold();
});

test('Refresh asks again where the backend’s last answer was five hours old', async () => {
  const { ports } = await visit({ scene: { asOfMs: NOW_MS - 5 * HOUR_MS } });
  ports.weather.getForecast.mockResolvedValue(makeForecast());
  await press(/^Refresh/);
  expect(screen.getByText('Updated just now')).toBeVisible();
});

test('a busy backend is asked again when it said, and a dropped connection is not called offline', async () => {
  const getForecast = jest
    .fn()
    .mockRejectedValue(new UnreachableError())
    .mockRejectedValueOnce(new BusyError(NOW_MS + 20_000));
  await visit({ ports: { weather: { getForecast } } });
  await pass(19_000);
  expect(getForecast).toHaveBeenCalledTimes(1);
  await pass(1_100);
  expect(getForecast).toHaveBeenCalledTimes(2);
  expect(screen.getByRole('progressbar')).toBeVisible();
  await pass(1_000);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText(/There is no connection/)).toBeNull();
});

test('an Undo lasts its time, whatever else is said meanwhile', async () => {
  await visit({ stored: { lastViewed: WINNIPEG, saved: savedPlaces(WINNIPEG) } });
  await press('Remove from Saved');
  await press(/^Refresh/);
  expect(screen.getByText(/^Already checked/)).toBeVisible();
  await pass(11_000);
  expect(screen.queryByText(/^Already checked/)).toBeNull();
  await press('Undo');
  expect(screen.getByRole('button', { name: 'Remove from Saved' })).toBeVisible();
});

test('a point saved while the list of places fails is named once that is back', async () => {
  const { ports, store, online } = await startApp({ online: false });
  const nearest = ports.places.nearest.getMockImplementation();
  ports.places.nearest.mockRejectedValue(new Error('The download failed'));
  await pass(0, () => store.places.save({ name: '50.00°N 97.15°W', lat: 50, lon: -97.15 }));
  ports.places.nearest.mockImplementation(nearest);
  await pass(0, () => online.set(true));
  expect(store.user.current().data.saved).toMatchObject([{ name: 'Near Winnipeg', region: 'Manitoba' }]);
});

test('unreadable data is erased only after a confirmation', async () => {
  const { disk } = await startApp({ stored: { saved: savedPlaces({ ...WINNIPEG, lat: 999 }) } });
  await press('Start over');
  await press('Cancel');
  expect(await disk.sql('select name from saved_places', [])).toEqual([['Winnipeg']]);
  await press('Start over');
  await press('Erase and start over');
  expect(screen.getByText('Choose a place')).toBeVisible();
});

describe('a place’s height', () => {
  test('it is typed in feet with °F, checked, asked for, kept with the saved place, and cleared offline', async () => {
    const locale = { regionCode: 'US', languageCodes: ['en'] };
    const { disk, ports } = await visit({
      locale,
      stored: { lastViewed: WINNIPEG, saved: savedPlaces(WINNIPEG) },
    });
    await press(/^Set a height/);
    await type('Height', '30,000');
    await press('Save');
    expect(screen.getByText('Enter a value from −1640.4 to 29527.6 ft')).toBeVisible();
    await type('Height', '6,288');
    await press('Save');
    expect(ports.weather.getForecast).toHaveBeenLastCalledWith(WINNIPEG.lat, WINNIPEG.lon, {
      elevationM: 1_916.6,
    });

    await disk.sql("delete from cached_responses where key like '%1920%'", []);
    const { store } = await startApp({ disk, locale, online: false });
    expect(store.user.current().data.saved).toMatchObject([{ elevationM: 1_916.6 }]);
    expect(headline()).toBeNull();
    await press(/^Forecast for a height of 6,288.ft, Ridges are windier/);
    await press('Clear the height');
    expect(headline()).toHaveTextContent('−27°');
  });

  test('a forecast for another height does not pass for the one that was set', async () => {
    await visit({ scene: { elevationM: 232 }, stored: { lastViewed: { ...WINNIPEG, elevationM: 1_917 } } });
    expect(
      screen.getByRole('button', { name: /height of 232.m, The service gave none for 1,917.m/ }),
    ).toBeVisible();
  });

  test('a link brings it, and says what is wrong with an impossible one', async () => {
    const { ports } = await startApp({ url: '/?lat=44.27&lon=-71.3&name=Top&elevation=1917' });
    expect(ports.weather.getForecast.mock.calls).toEqual([[44.27, -71.3, { elevationM: 1_917 }]]);
    await startApp({ url: '/?lat=44.27&lon=-71.3&elevation=9001' });
    expect(screen.getByText(/from −500 to 9,000/)).toBeVisible();
  });
});

describe('importing a backup', () => {
  async function pick(text: string) {
    const app = await startApp({
      url: '/settings',
      stored: { saved: savedPlaces({ ...WINNIPEG, lat: 49.9, lon: -97.14 }) },
    });
    app.ports.files.pickText.mockResolvedValue({ kind: 'text', text });
    const before = app.store.user.current().data;
    await press(/^Import a backup/);
    return { ...app, before };
  }

  test('it shows what it will add, is all or nothing on a full disk, and keeps the settings of an app in use', async () => {
    const { disk, store, before } = await pick(writeBackup(FULL_USER_DATA));
    for (const line of [
      'Adds 1 place',
      'Mount Washington',
      'Bus · Night shift',
      'Wind chill −27 °C',
      /^Already here/,
    ])
      expect(screen.getByText(line)).toBeVisible();
    disk.failing = /insert into "plan_choices"/;
    await press('Import');
    expect(store.user.current().data).toEqual(before);
    expect(await disk.sql('select name from saved_places', [])).toEqual([['Winnipeg']]);
    disk.failing = null;
    await press('Import');
    expect(store.user.current().data).toMatchObject({
      saved: [{ name: 'Winnipeg' }, { name: 'Mount Washington' }],
      routines: FULL_USER_DATA.routines,
      settings: before.settings,
    });
  });

  test('a damaged file is named as such, and changes nothing', async () => {
    const { store, before } = await pick(writeBackup(FULL_USER_DATA).replace('44.2705', '"north"'));
    expect(screen.getByText('It is damaged: “places.1.lat” is missing or not valid.')).toBeVisible();
    expect(store.user.current().data).toBe(before);
  });
});
