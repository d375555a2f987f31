import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { Platform } from 'react-native';

import { expectNotice, steady } from './helpers';
import { redirectSystemPath } from '../../../client/src/app/+native-intent';
import { IQALUIT, makeForecast, NOW_MS, WINNIPEG, YELLOWKNIFE } from '../../forecasts';
import { registerTask, runSystemTask } from '../../stand-ins/native-tasks';
import { savedPlaces, startApp } from '../app';
import { launch, settle } from '../phone';
import { leaveUntil, look, runBackgroundTask } from '../widget-home';

/** The widget follows Yellowknife, of three saved places, and Winnipeg was viewed last. */
async function launchFollowing() {
  const phone = await launch({
    stored: { saved: savedPlaces(YELLOWKNIFE, IQALUIT, WINNIPEG), lastViewed: WINNIPEG },
  });
  phone.ports.weather.getForecast.mockResolvedValueOnce(makeForecast(steady(-30, 20)));
  await phone.store.weather.freshForecast(YELLOWKNIFE);
  phone.store.changeSettings({ widgetSource: { type: 'saved', placeId: 'Yellowknife' } });
  await settle();
  expect(look('small').texts.slice(0, 2)).toEqual(['Yellowknife', '−43°']);
  return phone;
}

describe('a change in the app', () => {
  test('acceptance check 10, widget fallback: deleting the followed place shows the last viewed one', async () => {
    const { store } = await launchFollowing();
    const { undo } = store.places.remove('Yellowknife');
    await settle();
    expect(look('small').texts.slice(0, 2)).toEqual(['Winnipeg', '−33°']);
    expect(look('medium').link).toContain('name=Winnipeg');

    await undo();
    await settle();
    expect(look('small').texts.slice(0, 2)).toEqual(['Yellowknife', '−43°']);
  });

  test('acceptance check 11, delete all data: the widget asks for a place', async () => {
    await (await launchFollowing()).store.places.removeAll();
    await settle();
    expectNotice('Open the app to choose a place');
    expect(look('small').link).toBe('windchill:///');
  });

  test('on a phone whose clock is 12 hours fast, the widget shows the true hour', async () => {
    const scene = {
      readingAt: (_: string, index: number) => (index < 2 ? { tempC: -30, windKmh: 40 } : { tempC: -5 }),
    };
    await launch({ scene, nowMs: NOW_MS + 12 * HOUR_MS, clockErrorMs: 12 * HOUR_MS });
    expect(look('small').texts).toContain('−48°');
  });

  test('a new name, clock and language reach the widget', async () => {
    const { store } = await launchFollowing();
    await store.places.rename('Yellowknife', 'The cabin');
    store.changeSettings({ clock: '12h' });
    await settle();
    expect(look('medium').texts).toEqual(
      expect.arrayContaining(['The cabin', '7\u00a0PM', 'Updated Thu 6:04\u00a0PM']),
    );

    store.changeSettings({ clock: '24h', language: 'fr' });
    await settle();
    expect(look('medium').texts).toEqual(expect.arrayContaining(['Refr. éolien · Très élevé', '00h']));
    expect(look('small').spoken).toContain('Refroidissement éolien moins 43 degrés Celsius');
  });

  test('a newly viewed place never stands over the number of the one before', async () => {
    (await launch()).store.places.view(IQALUIT);
    await settle();
    expect(look('small').texts).toEqual(['Iqaluit', 'No forecast yet. Open the app to load it']);
  });

  test('clearing the cache clears the widget’s number', async () => {
    await (await launch()).store.clearCache();
    await settle();
    expectNotice('No forecast yet. Open the app to load it');
  });

  test('coming back to the app refreshes the widget’s place, though another is on screen', async () => {
    const { ports, foreground } = await launchFollowing();
    foreground.set(false);
    jest.setSystemTime(NOW_MS + HOUR_MS);
    foreground.set(true);
    await settle();
    expect(ports.weather.getForecast).toHaveBeenLastCalledWith(YELLOWKNIFE.lat, YELLOWKNIFE.lon, {
      background: false,
    });
    expect(look('small').texts).toContain('Updated Thu 19:04');
  });
});

describe('the background task', () => {
  const wake = async () =>
    launch({ disk: (await launchFollowing()).disk, nowMs: NOW_MS + HOUR_MS, inBackground: true });

  test('fetches only the widget’s place, marked as background, and never asks for a location', async () => {
    const { ports } = await wake();
    await runBackgroundTask();
    expect(ports.weather.getForecast.mock.calls).toEqual([
      [YELLOWKNIFE.lat, YELLOWKNIFE.lon, { background: true }],
    ]);
    for (const port of [ports.alerts.getAlerts, ...Object.values(ports.locator)])
      expect(port).not.toHaveBeenCalled();
    expect(look('small').texts).toContain('Updated Thu 19:04');
  });

  test('asks for every 30 minutes, and tells the system whether it worked', async () => {
    const { online } = await launch();
    const { Success, Failed } = jest.requireActual('expo-background-task').BackgroundTaskResult;
    expect(registerTask).toHaveBeenLastCalledWith(expect.any(String), { minimumInterval: 30 });
    expect(await runSystemTask()).toBe(Success);
    online.set(false);
    await leaveUntil(NOW_MS + HOUR_MS);
    expect(await runSystemTask()).toBe(Failed);
  });

  test('draws from the cache before the backend answers, and keeps that when it fails', async () => {
    const { ports } = await wake();
    let fail = (_: Error) => {};
    ports.weather.getForecast.mockReturnValue(new Promise((_, reject) => (fail = reject)));
    jest.setSystemTime(NOW_MS + 60 * HOUR_MS);
    const task = runBackgroundTask();
    await settle();
    const { texts } = look('small');
    expect(texts).toEqual(expect.arrayContaining(['−43°', 'Forecast for Sun 06:00']));

    fail(new Error('The backend answered 503'));
    await task;
    expect(look('small').texts).toEqual(texts);
  });

  test('does not end before the forecast is on disk', async () => {
    const { disk } = await launchFollowing();
    let finishWrite = () => {};
    const written = new Promise<void>((resolve) => (finishWrite = resolve));
    const sql: typeof disk.sql = async (text, params) => {
      if (/^insert into "cached/.test(text)) await written;
      return disk.sql(text, params);
    };
    await launch({ disk: { ...disk, sql }, nowMs: NOW_MS + HOUR_MS, inBackground: true });
    const ended = jest.fn();
    void runBackgroundTask().then(ended);
    await settle();
    expect(look('small').texts).toContain('Updated Thu 19:04');
    expect(ended).not.toHaveBeenCalled();

    finishWrite();
    await settle();
    expect(ended).toHaveBeenCalled();
  });

  test('never takes unreadable data for "no place", and reads again on its next run', async () => {
    const { disk } = await launch();
    disk.failing = /./;
    await launch({ disk, nowMs: NOW_MS + HOUR_MS, inBackground: true });
    await runBackgroundTask();
    expect(look('small').texts).toContain(
      // The iOS timeline plays on. Android's picture would stand still, so it is taken down.
      Platform.OS === 'ios' ? 'Forecast for Thu 19:00' : 'Your places could not be read. Open the app',
    );

    disk.failing = null;
    await runBackgroundTask();
    expect(look('small').texts).toContain('Updated Thu 19:04');
  });
});

test.each(['Tromsø', 'B&B #2', '100% + wind', 'a%20b=c?'])(
  'a tap on the widget of “%s” opens exactly that place',
  async (name) => {
    const place = { name, lat: 69.649208123, lon: -0.0000004 };
    await launch({ stored: { lastViewed: place } });
    const link = await redirectSystemPath({ path: look('small').link, initial: true });
    const { store } = await startApp({
      url: `/${extractExpoPathFromURL([], link)}`,
      stored: { lastViewed: WINNIPEG },
    });
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(store.user.current().data.lastViewed).toMatchObject(place);
  },
);
