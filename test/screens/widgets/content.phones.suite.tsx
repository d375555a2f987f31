import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { Platform } from 'react-native';

import { expectNotice, steady } from './helpers';
import { makeForecast, NOW_MS, type Scene } from '../../forecasts';
import { launch, settle } from '../phone';
import { leaveUntil, look, runBackgroundTask } from '../widget-home';

const CREDIT = 'Weather data by Open-Meteo.com';
const AMBER = '#FFEFCB';
const cooling: Scene = { readingAt: (_, index) => index < 50 && { tempC: -20 - index } };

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
