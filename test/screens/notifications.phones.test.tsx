import { screen } from '@testing-library/react-native';
import { formatStamp, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Routine } from '@windchill/core/plan/choices';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { pass, press, savedPlaces, type Start, startApp } from './app';
import { createNotifier, launch, settle, startPhone } from './phone';
import { removeWidgets } from './widget-home';
import { IQALUIT, makeForecast, NOW_MS, WINNIPEG, YELLOWKNIFE } from '../forecasts';
import { centre, deliverUntil, pending, presentation, tap } from '../stand-ins/native-notifications';
import { runSystemTask } from '../stand-ins/native-tasks';

const CREDIT = 'Weather data by Open-Meteo.com';
const daily = { weekdays: [0, 1, 2, 3, 4, 5, 6] };
const RECESS: Routine = {
  ...daily,
  id: 'recess',
  name: 'Recess',
  startMin: 615,
  endMin: 630,
  placeId: 'Winnipeg',
  limit: { measure: 'windChill', valueC: -27 },
  notify: { when: 'always', ahead: 'evening' },
};
const BUS: Routine = {
  ...daily,
  id: 'bus',
  name: 'Bus',
  startMin: 450,
  endMin: 450,
  placeId: 'Yellowknife',
  limit: { measure: 'windChill', valueC: -45 },
  notify: { when: 'trouble', ahead: 60 },
};

const at = (dayAndTime: string) => Date.parse(`2027-01-${dayAndTime}:00-05:00`);
const parent = (...routines: Routine[]) => ({
  saved: savedPlaces(WINNIPEG, YELLOWKNIFE),
  lastViewed: IQALUIT,
  routines,
});
const titles = (requests = pending()) =>
  requests.map(
    ({ trigger, content }) =>
      `${formatStamp({ ms: trigger.timestamp, offsetMin: -300 }).slice(8, 16)} ${content.title}`,
  );

function subscribe(routines = [RECESS], world = {}) {
  centre.permission = 'granted';
  return launch({ stored: parent(...routines), ...world });
}

async function openApp(start: Start) {
  const notifier = createNotifier();
  const app = await startApp({ ...start, ports: { notifier } });
  await pass(0, () => startPhone(app.store, notifier));
  return app;
}

afterEach(() => jest.mocked(Date.prototype.getTimezoneOffset).mockRestore?.());

describe('what is scheduled', () => {
  test('after a fetch: each routine, place, number and verdict, with the forecast’s time and credit', async () => {
    await subscribe([RECESS, BUS]);
    expect(titles()).toEqual([
      '07T19:00 Recess · Past its limit of −27°',
      '08T19:00 Recess · Past its limit of −27°',
      '09T19:00 Recess · No recent forecast',
      '10T06:30 Bus · No recent forecast',
    ]);
    expect(pending()[0].content.body).toBe(
      `Wind chill −33° · High risk\nWinnipeg · Fri 10:15–10:30\nForecast from Thu 18:04 · ${CREDIT}`,
    );
    expect(centre.prompts).toBe(0);
  });

  test('the background task fetches each routine’s place with no widget, and replaces what has changed', async () => {
    removeWidgets();
    const { disk } = await subscribe([RECESS, BUS]);
    const scene = { readingAt: (time) => ({ tempC: time.includes('08T0') ? -35 : -10 }) };
    const { ports } = await launch({ disk, scene, nowMs: NOW_MS + 30 * MINUTE_MS, inBackground: true });
    await runSystemTask();
    const fetched = [...(Platform.OS === 'ios' ? [IQALUIT] : []), WINNIPEG, YELLOWKNIFE];
    expect(ports.weather.getForecast.mock.calls).toEqual(
      fetched.map(({ lat, lon }) => [lat, lon, { background: true }]),
    );
    expect(titles()).toEqual([
      '07T19:00 Recess · 7° short of its limit',
      '08T06:30 Bus · Past its limit of −45°',
      '08T19:00 Recess · 7° short of its limit',
      '09T19:00 Recess · No recent forecast',
      '10T06:30 Bus · No recent forecast',
    ]);
  });

  test('after a change of unit, language or routine, with no fetch', async () => {
    const { store, ports } = await subscribe([RECESS, BUS]);
    ports.weather.getForecast.mockClear();
    store.changeSettings({ tempUnit: 'F', language: 'fr' });
    await store.user.change({ routines: [{ ...RECESS, weekdays: [5] }] });
    await settle();
    expect(titles()).toEqual([
      '07T19:00 Recess · Atteint sa limite de −17°',
      '14T19:00 Recess · Aucune prévision récente',
    ]);
    expect(pending()[0].content.body).toMatch(/^Refroidissement éolien −27°/);
    expect(ports.weather.getForecast).not.toHaveBeenCalled();
  });

  test('after the phone changes zone: the same instants, with times that say whose they are', async () => {
    const { foreground } = await subscribe();
    const before = titles();
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);
    foreground.set(true);
    await settle();
    expect(titles()).toEqual(before);
    expect(pending()[0].content.body).toContain('Fri 10:15–10:30 (UTC−5)\nForecast from Thu 18:04 (UTC−5)');
  });

  test('on a phone whose clock is two hours fast, it still comes at the true 19:00', async () => {
    await subscribe([RECESS], { nowMs: NOW_MS + 2 * HOUR_MS, clockErrorMs: 2 * HOUR_MS });
    expect(titles()[0]).toBe('07T21:00 Recess · Past its limit of −27°');
  });

  test.each([
    ['never runs', 72],
    ['is started afresh every six hours', 6],
  ])('three days with no network, where the app %s, end in one word of it', async (_, everyHours) => {
    const { disk } = await subscribe([RECESS, BUS]);
    for (let hours = everyHours; hours <= 72; hours += everyHours) {
      deliverUntil(NOW_MS + hours * HOUR_MS);
      await launch({ disk, nowMs: Date.now(), online: false, inBackground: true });
      await runSystemTask();
    }
    expect(titles(centre.delivered)).toEqual([
      '07T19:00 Recess · Past its limit of −27°',
      '08T19:00 Recess · Past its limit of −27°',
      '09T19:00 Recess · No recent forecast',
      '10T06:30 Bus · No recent forecast',
    ]);
    expect(titles()).toEqual([]);
  });

  test('a forecast that turns worse after a silence is told at once, and once', async () => {
    const { ports } = await subscribe([{ ...BUS, weekdays: [5] }]);
    ports.weather.getForecast.mockImplementation(async () =>
      makeForecast({ asOfMs: Date.now(), readingAt: () => ({ tempC: -35 }) }),
    );
    for (const time of ['08T06:40', '08T07:00', '08T07:20']) {
      deliverUntil(at(time));
      await runSystemTask();
    }
    expect(titles(centre.delivered)).toEqual(['08T06:40 Bus, update · Past its limit of −45°']);
  });

  test('one that is turned on after its time still warns of the next day', async () => {
    await subscribe([RECESS], { nowMs: at('07T20:00') });
    expect(titles()[0]).toBe('07T20:10 Recess · Past its limit of −27°');
  });

  test('an update that waits for the morning goes with its routine', async () => {
    const { ports, store } = await subscribe([RECESS, { ...BUS, weekdays: [1] }]);
    ports.weather.getForecast.mockImplementation(async () =>
      makeForecast({ asOfMs: Date.now(), readingAt: () => ({ tempC: -35 }) }),
    );
    deliverUntil(at('07T23:00'));
    await runSystemTask();
    expect(titles()[0]).toBe('08T06:00 Recess, update · Past its limit of −27°');
    await store.user.change({ routines: [{ ...BUS, weekdays: [1] }] });
    await settle();
    expect(titles()).toEqual(['11T06:30 Bus · No recent forecast']);
  });

  test('one that the system is late with is not cancelled, nor is any where storage cannot be read', async () => {
    const { disk } = await subscribe();
    jest.setSystemTime(at('07T19:20'));
    await runSystemTask();
    const before = titles();
    expect(before[0]).toMatch(/^07T19:00/);

    disk.failing = /./;
    await launch({ disk, nowMs: Date.now(), inBackground: true });
    await runSystemTask();
    expect(titles()).toEqual(before);
  });

  test('"Delete all" cancels them and takes back those delivered, and the next place does not revive them', async () => {
    const { store } = await subscribe();
    deliverUntil(at('07T19:00'));
    await store.places.removeAll();
    await settle();
    expect([pending(), centre.delivered]).toEqual([[], []]);
    store.places.view(IQALUIT);
    await settle();
    expect(pending()).toEqual([]);
  });

  test('one that falls due while the app is open is shown', async () => {
    await subscribe();
    DeviceEventEmitter.emit('onHandleNotification', { id: 'due', notification: { request: pending()[0] } });
    await settle();
    expect(presentation).toHaveBeenLastCalledWith('due', expect.objectContaining({ shouldShowBanner: true }));
  });
});

describe('the routine’s screen', () => {
  async function turnOn() {
    const app = await openApp({ url: '/plan', stored: parent({ ...RECESS, notify: undefined }) });
    await press(/^Edit.*Recess/);
    await press(/^Notify me/);
    expect(centre.prompts).toBe(0);
    await press('Every time', 'radio');
    expect(centre.prompts).toBe(1);
    return app;
  }

  test('asks for permission as one is turned on, and previews exactly what is then scheduled', async () => {
    await turnOn();
    await press('30 min', 'radio');
    const preview = screen.getByLabelText(/^Next notification: Fri 09:45/);
    const shown = JSON.stringify(preview.findAllByType('Text').map(({ children }) => children));
    await press('Save');
    expect(titles()[0]).toBe('08T09:45 Recess · Past its limit of −27°');
    const { title, body } = pending()[0].content;
    expect(JSON.parse(shown).flat().slice(1)).toEqual([title, body]);
  });

  test('explains a refusal, there and on Plan, and schedules once the phone’s settings allow it', async () => {
    centre.answer = 'denied';
    const { foreground } = await turnOn();
    const refusal = () => screen.queryByText(/^Notifications are off in your phone’s settings/);
    expect(refusal()).toBeVisible();
    await press('Save');
    expect(pending()).toEqual([]);
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    centre.permission = 'granted';
    await pass(0, () => foreground.set(true));
    expect([refusal(), pending().length]).toEqual([null, 3]);

    if (Platform.OS === 'android') {
      const { channelId } = pending()[0].trigger;
      expect(centre.channels.get(channelId)?.name).toBe('My hours');
      const { NONE } = jest.requireActual('expo-notifications').AndroidImportance;
      centre.channels.set(channelId, { name: 'My hours', importance: NONE });
      await pass(0, () => foreground.set(true));
      expect(refusal()).toBeVisible();
    }
  });
});

describe('a tap opens that day at that place', () => {
  test('from a closed app, and only that once', async () => {
    const { disk } = await subscribe();
    tap(pending()[0]);
    const { pathname, store } = await openApp({ disk });
    expect(pathname()).toBe('/day/2027-01-08');
    expect(screen.getByText(/^Winnipeg/)).toBeVisible();
    expect([store.user.current().data.lastViewed?.name, centre.lastResponse]).toEqual(['Iqaluit', null]);
  });

  test('in a running app, also where the place is neither saved nor viewed any more', async () => {
    centre.permission = 'granted';
    const { pathname, store } = await openApp({
      url: '/calculator',
      stored: parent({ ...RECESS, placeId: undefined }),
    });
    const [, saturday] = pending();
    await pass(0, () => store.places.view(WINNIPEG));
    await pass(0, () => tap(saturday));
    expect(pathname()).toBe('/day/2027-01-09');
    expect(screen.getByText(/^Iqaluit/)).toBeVisible();
  });
});
