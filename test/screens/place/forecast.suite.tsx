import { fireEvent, screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@windchill/core/forecast/local-time';
import { defaultSettings } from '@windchill/core/user/settings';

import { headline, openPlace, shows } from './helpers';
import { makeForecast, NOW_MS, type Scene, WINNIPEG } from '../../forecasts';
import { CLEAR, RAIN, startingWith } from '../../scenes';
import { pass, press, startApp } from '../app';

const hero = () => within(screen.getByTestId('hero'));
const coldAtSix: Scene = { readingAt: (time) => /08T0[69]/.test(time) && { tempC: -27 } };

describe('the forecast', () => {
  test('Place shows the wind chill, its risk, the air, the wind, the age, the credit and the disclaimer', async () => {
    await openPlace({ asOfMs: NOW_MS - 4 * 60_000 });
    expect(headline()).toHaveTextContent('−33°');
    shows('Manitoba · Thu 18:04', '13° colder than the air', 'High risk: skin can freeze in 10–\u206030 min');
    shows('−20°', 'NW 30 km/h', '46 km/h', 'Updated 4 min ago', /worked out by this app.*Not medical advice/);
    expect(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible();
    await press(/What to do/);
    shows(/Cover bare skin/, /^General guidance. It varies/);
  });

  test('acceptance check 6, coldest hour: the chip names the earliest minimum, in the place’s time', async () => {
    await openPlace({ offsetAt: () => -540, ...coldAtSix });
    shows('Coldest: Fri 06:00, −42°', 'Manitoba · Thu 14:04 (UTC−9)');
  });

  test('times can be 12-hour, and everything French', async () => {
    const locale = { regionCode: 'CA', languageCodes: ['iu', 'fr'] };
    await openPlace(coldAtSix, { locale });
    shows(
      'Risque élevé : la peau peut geler en 10–\u206030 min',
      'NO 30 km/h',
      'Plus froid : ven. 06 h 00, −42°',
    );
    await openPlace(coldAtSix, {
      stored: { lastViewed: WINNIPEG, settings: { ...defaultSettings(locale), clock: '12h' } },
    });
    shows('Coldest: Fri 6:00 AM, −42°', /Thu 6:04 PM$/);
  });

  test('field case: a day is one spoken statement with its value and risk', async () => {
    await openPlace();
    expect(screen.getByLabelText(/^Tuesday 12 January, wind chill minus 33, high risk/)).toBeVisible();
    expect(screen.getAllByLabelText(/, air from /)).toHaveLength(10);
  });

  test('too warm is a plain card with the air temperature and the reason', async () => {
    await openPlace({ readingAt: () => ({ tempC: 15, windKmh: 20 }) });
    expect(headline()).toHaveTextContent('15°');
    shows('Wind chill not applicable: above 10 °C', 'No wind chill expected');
    expect(hero().queryByText(/risk/)).toBeNull();
  });

  test('too calm keeps a category, labels the air, and warns of gusts', async () => {
    await openPlace({ readingAt: (_, index) => index === 0 && { tempC: -45, windKmh: 4.7, gustKmh: 20 } });
    expect(hero().getByText('Air temperature')).toBeVisible();
    shows(
      'Wind chill not applicable: too calm',
      'Severe risk: skin can freeze in 2–\u20605 min',
      'NW under 5 km/h',
      'It will feel colder in the gusts.',
    );
    shows('Coldest: 19:00, −33°', 'Light wind now: air −45° · Severe risk', 'In light wind: air −45°');
  });

  test('field case: a calm or missing hour is a gap in the line, and the chart reads each hour out', async () => {
    await openPlace({
      readingAt: (_, index) => (index === 10 ? null : index === 1 && { tempC: -10, windKmh: 0 }),
    });
    fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    const inked = screen
      .getAllByTestId(/^(air|windChill)-/, { includeHiddenElements: true })
      .map(({ props }) => props.testID);
    expect(new Set(inked)).toEqual(
      new Set(['air-0-9', 'air-11-23', 'windChill-0-0', 'windChill-2-9', 'windChill-11-23']),
    );
    for (const reason of ['calm', 'no data'])
      expect(screen.getByText(reason, { includeHiddenElements: true })).toBeTruthy();
    const chart = screen.getByLabelText(/^Hourly chart from 18:00 to Fri 17:00, Wind chill between minus 33/);
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(chart).toHaveAccessibilityValue({
      text: '19:00, air temperature minus 10, light wind, moderate risk, It will feel colder in the gusts.',
    });
  });

  test('days beyond the hours are marked "est.", and the forecast’s elevation is shown', async () => {
    const forecast = makeForecast();
    const getForecast = async () => ({ ...forecast, elevationM: 2182, hourly: forecast.hourly.slice(0, 54) });
    await openPlace({}, { ports: { weather: { getForecast } } });
    expect(screen.getAllByText('est.')).toHaveLength(7);
    shows('Forecast for a height of 2,182 m');
  });

  test('rain at 4 °C gets a sky, advice, bars and a day’s amount', async () => {
    await openPlace(startingWith([RAIN, RAIN, RAIN], { ...CLEAR, tempC: 4 }));
    shows('Rain', 'until 21:00, 6 mm', 'Low risk, but wet and cold', '6 mm', '90%', 'Wet cold 18:00–21:00');
    fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    expect(screen.getAllByTestId('precipitation-bar', { includeHiddenElements: true })).toHaveLength(3);
    expect(screen.getByLabelText(/^Hourly chart.*6 mm of rain$/)).toBeVisible();
    await press(/What to do/);
    shows(/hypothermia even above freezing/, /^Children need one more layer/);
  });

  test('after a failover the stored later days stay, with their own age and credit, and give a number offline', async () => {
    const { disk } = await openPlace();
    const laterMs = NOW_MS + 16 * 60_000;
    const mild = makeForecast({ asOfMs: laterMs, readingAt: () => ({ tempC: -12 }) });
    const attribution = { text: 'Based on data from MET Norway', url: 'https://api.met.no/' };
    const getForecast = async () => ({ ...mild, hourly: mild.hourly.slice(0, 54), attribution });
    await startApp({ disk, nowMs: laterMs, ports: { weather: { getForecast } } });
    expect(screen.getAllByLabelText(/minus 33, high risk.*From an earlier forecast/)).toHaveLength(7);
    shows(
      'MET Norway',
      attribution.text,
      'From Sun 00:00 · Updated 16 min ago',
      'Weather data by Open-Meteo.com',
    );
    await startApp({ disk, online: false, nowMs: NOW_MS + 4 * DAY_MS });
    expect(headline()).toHaveTextContent('−33°');
    shows('Updated 4 days ago');
  });

  test('a day that the forecast skips is not passed over in silence', async () => {
    await openPlace({ readingAt: (time) => (time.startsWith('2027-01-12') ? null : {}) });
    shows('Some days are missing from this forecast.');
  });

  test('"now" moves while the screen stays open', async () => {
    const lateMs = NOW_MS + 5 * HOUR_MS;
    const { online } = await openPlace(
      { readingAt: (_, index) => index === 1 && { tempC: -28 } },
      { nowMs: lateMs },
    );
    await pass(0, () => online.set(false));
    await pass(HOUR_MS);
    expect(headline()).toHaveTextContent('−43°');
    shows('Wind chill · forecast for 00:00', 'Updated 1 h ago');
    expect(screen.getAllByLabelText(/, air from /)).toHaveLength(9);
  });

  test('a forecast that has run out shows no number, and never "No wind chill expected"', async () => {
    const { disk } = await openPlace();
    await startApp({ disk, online: false, nowMs: NOW_MS + 11 * DAY_MS });
    shows('This forecast has run out', 'Offline – data from Thu 7 Jan 18:04');
    expect(screen.queryByText(/\d°|No wind chill/)).toBeNull();
  });
});
