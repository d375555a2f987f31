import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { Platform } from 'react-native';

import { savedPlaces, startApp } from './app';
import { launch, settle } from './phone';
import { leaveUntil, look, runBackgroundTask } from './widget-home';
import { redirectSystemPath } from '../../client/src/app/+native-intent';
import { IQALUIT, makeForecast, NOW_MS, type Scene, WINNIPEG, YELLOWKNIFE } from '../forecasts';
import { registerTask, runSystemTask } from '../stand-ins/native-tasks';

const CREDIT = 'Weather data by Open-Meteo.com';
const AMBER = '#FFEFCB';
const steady = (tempC: number, windKmh: number, gustKmh = windKmh): Scene => ({
  readingAt: () => ({ tempC, windKmh, gustKmh }),
});
const cooling: Scene = { readingAt: (_, index) => index < 50 && { tempC: -20 - index } };

function expectNotice(message: string) {
  for (const { texts, spoken } of [look('small'), look('medium')]) {
    expect(texts).toContain(message);
    expect(spoken).toContain(message);
    expect(`${texts.join()} ${spoken}`).not.toMatch(/\d/);
  }
}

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

describe('what a widget shows', () => {
  test('the small one has the place, the number and what it is, the air, the wind, the time and the credit', async () => {
    await launch();
    expect(look('small')).toMatchObject({
      texts: [
        'Winnipeg',
        '−33°',
        'C',
        'Wind chill · High',
        'Air −20° · 30 km/h',
        'Updated Thu 18:04',
        CREDIT,
      ],
      fill: '#2563D0',
      spoken: `Winnipeg, Wind chill minus 33 degrees Celsius, High risk, Air minus 20, northwest 30 km/h, Gusts 46 km/h, Updated Thu 18:04, ${CREDIT}`,
    });
  });

  test('the medium one adds the next six hours, and says them', async () => {
    await launch({ scene: cooling });
    const { texts, spoken } = look('medium');
    expect(texts).toEqual(expect.arrayContaining(look('small').texts));
    expect(texts.join(' ')).toContain('High 19 −34° 20 −35° 21 −36° 22 −38° 23 −39° 00 −40° Air');
    expect(spoken).toMatch(
      /19:00, wind chill minus 34, high risk\..*00:00, wind chill minus 40, very high risk$/,
    );
  });

  test('among the hours, an air temperature is labelled and a missing hour has no number', async () => {
    await launch({
      scene: { readingAt: (_, index) => (index === 2 ? null : index === 1 && { windKmh: 2 }) },
    });
    expect(look('medium').texts.join(' ')).toContain('19 −20° air 20 – 21 −33° 22');
  });

  test('calm air keeps its category, is labelled as the air, and warns of gusts', async () => {
    await launch({ scene: steady(-45, 3, 25) });
    const { texts, fill, spoken } = look('small');
    expect(texts.slice(1, 6)).toEqual([
      '−45°',
      'C',
      'Air temp. · Severe',
      'Too calm for wind chill',
      '3 km/h · Gusts 25 km/h',
    ]);
    expect(fill).toBe('#8F1680');
    expect(spoken).toContain('Wind chill not applicable: too calm');
  });

  test('the sky is drawn for now and for each hour that has one, with a moon at night', async () => {
    const skies = ['snow', 'clear', undefined, 'partlyCloudy'] as const;
    await launch({ scene: { readingAt: (_, index) => skies[index] && { sky: skies[index] } } });
    const drawn = (size) =>
      look(size).nodes.flatMap(({ props }) => props.systemName ?? props.svgString ?? []);
    const svgOf = (name: string) => {
      const [[, { d }]] = jest.requireActual(`lucide-react-native/icons/${name}`).__iconData.node;
      return expect.stringMatching(new RegExp(`^<svg .*stroke="#FFFFFF".*<path d="${d}"/>.*</svg>$`));
    };
    const icons = ['cloud-snow', 'moon', 'cloud-moon'].map((name) =>
      Platform.OS === 'ios' ? name.replace('-', '.') : svgOf(name),
    );
    expect([drawn('small'), drawn('medium')]).toEqual([icons.slice(0, 1), icons]);
  });

  test('in the dark theme a plain widget is dark, and the worst risks are outlined', async () => {
    await launch({ scene: steady(15, 20) });
    expect([look('small').fill, look('small', 'dark').fill]).toEqual(['#FFFFFF', '#152231']);
    await launch({ scene: steady(-45, 40) });
    expect(JSON.stringify(look('small', 'dark').nodes[0])).toContain('#FFC2D2');
  });

  test('with no forecast yet it names the place and says what to do', async () => {
    await launch({ online: false });
    expectNotice('No forecast yet. Open the app to load it');
    expect(look('small').texts).toContain('Winnipeg');
  });

  test('times are the place’s own, with its offset where the device’s differs', async () => {
    await launch({ scene: { offsetAt: () => 345 } });
    expect(look('medium').texts).toEqual(
      expect.arrayContaining(['Updated Fri 04:49 (UTC+5:45)', '05', '10']),
    );
  });

  test('field case: above 10 °C the widget gives the reason, and no old value is left', async () => {
    const { ports } = await launch({ scene: steady(4, 40) });
    expect(look('small').texts.slice(1, 4)).toEqual(['−2°', 'C', 'Wind chill · Low']);

    jest.setSystemTime(NOW_MS + HOUR_MS);
    ports.weather.getForecast.mockResolvedValue(makeForecast({ asOfMs: Date.now(), ...steady(15, 20) }));
    await runBackgroundTask();
    expect(look('small').texts.slice(1, 6)).toEqual([
      '15°',
      'C',
      'Air temperature',
      'No wind chill above 10 °C',
      'Wind 20 km/h',
    ]);
    expect(look('small').spoken).toContain('Wind chill not applicable: above 10 degrees Celsius');
    expect(look('medium').texts.join()).not.toMatch(/−2°|Low/);
  });
});

describe('as time passes with no network', () => {
  test('field case: closed overnight, the widget shows the morning’s forecast with its age, and converts with no fetch', async () => {
    const { store, ports, online } = await launch({
      nowMs: Date.parse('2027-01-07T22:00:00-05:00'),
      scene: {
        readingAt: (time) =>
          time.includes('T07') ? { tempC: -28, windKmh: 30 } : { tempC: -15, windKmh: 10 },
      },
    });
    expect(look('small').texts[1]).toBe('−21°');

    online.set(false);
    await leaveUntil(Date.parse('2027-01-08T07:00:00-05:00'));
    expect(look('small').texts.slice(1, 8)).toEqual([
      '−43°',
      'C',
      'Wind chill · Very high',
      'Air −28° · 30 km/h',
      'Forecast for Fri 07:00',
      '9+ h old',
      'Thu 22:00',
    ]);
    expect(look('small').spoken).toContain('at least 9 h old');
    expect(look('medium').texts.filter((text) => /^\d\d$/.test(text))).toEqual([
      '08',
      '09',
      '10',
      '11',
      '12',
      '13',
    ]);

    ports.weather.getForecast.mockClear();
    store.changeSettings({ tempUnit: 'F' });
    await settle();
    expect(look('small').texts.slice(1, 3)).toEqual(['−45°', 'F']);
    expect(ports.weather.getForecast).not.toHaveBeenCalled();
  });

  test('the time turns amber as soon as the data is over three hours old', async () => {
    (await launch()).online.set(false);
    await leaveUntil(NOW_MS + 3 * HOUR_MS);
    expect(JSON.stringify(look('small').nodes[0])).not.toContain(AMBER);
    await leaveUntil(NOW_MS + 3 * HOUR_MS + 1);
    expect(JSON.stringify(look('small').nodes[0])).toContain(AMBER);
  });

  test('48 hours on, the number is still that hour’s', async () => {
    (await launch({ scene: cooling, nowMs: NOW_MS - 4 * MINUTE_MS })).online.set(false);
    await leaveUntil(NOW_MS + 48 * HOUR_MS);
    expect(look('small').texts.slice(4, 8)).toEqual([
      'Air −68° · 30 km/h',
      'Forecast for Sat 18:00',
      '2+ days old',
      'Thu 18:00',
    ]);
  });

  test('an hour that the forecast lacks shows no number, and the next one does again', async () => {
    (await launch({ scene: { readingAt: (_, index) => (index === 2 ? null : {}) } })).online.set(false);
    await leaveUntil(NOW_MS + 2 * HOUR_MS);
    expectNotice('No forecast for this hour. Open the app');
    await leaveUntil(NOW_MS + 3 * HOUR_MS);
    expect(look('small').texts[1]).toBe('−33°');
  });

  test('once the forecast has run out, it says to open the app and shows no number', async () => {
    (await launch()).online.set(false);
    await leaveUntil(NOW_MS + 240 * HOUR_MS);
    expectNotice('Out of date. Open the app to update');
  });

  test('data from the future is not shown as current', async () => {
    await launch({ scene: { asOfMs: NOW_MS + 5 * HOUR_MS } });
    expect(look('small').texts.slice(5, 8)).toEqual(['Forecast for Thu 23:00', 'Check clock', 'Thu 23:04']);
  });
});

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
