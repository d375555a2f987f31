import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Routine } from '@windchill/core/plan/choices';
import { DeviceEventEmitter, Platform } from 'react-native';

import { daily, RECESS, subscribe, titles } from './helpers';
import { IQALUIT, makeForecast, NOW_MS, WINNIPEG, YELLOWKNIFE } from '../../forecasts';
import { centre, deliverUntil, pending, presentation } from '../../stand-ins/native-notifications';
import { runSystemTask } from '../../stand-ins/native-tasks';
import { launch, settle } from '../phone';
import { removeWidgets } from '../widget-home';

const CREDIT = 'Weather data by Open-Meteo.com';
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
