import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@windchill/core/forecast/local-time';
import { MILDEST_HOUR } from '@windchill/core/plan/choices';
import { Share } from 'react-native';

import { hears, limit, open, school, sees, without } from './helpers';
import { AUTUMN, SPRING } from '../../clock-changes';
import { IQALUIT, makeForecast, NOW_MS } from '../../forecasts';
import { pass, press, savedPlaces, startApp, type } from '../app';

const grid = () => screen.getByTestId('plan-grid');
const drawn = (layer: string) =>
  screen.queryByTestId(`grid-${layer}`, { includeHiddenElements: true })?.props.d.match(/M/g).length ?? 0;

async function move(...actions: string[]) {
  for (const actionName of actions) fireEvent(grid(), 'accessibilityAction', { nativeEvent: { actionName } });
  await pass();
  return grid().props['aria-valuetext'];
}

async function shared(button: string) {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  await press(button);
  return sheet.mock.lastCall?.[0].message;
}

describe('best window', () => {
  test('its length must fit the allowed hours, and the search is kept across a restart', async () => {
    const { disk } = await open('/plan');
    await press('Change the window');
    await press('3 h', 'radio');
    await press('3 days', 'radio');
    await type('To', '8');
    await press('Save');
    hears('To. Allow at least 3 h');
    await press('Daylight only', 'radio');
    await press('Save');
    await open('/plan', { disk, online: false });
    sees('3 h · daylight only · within 3 days');
    hears(/^Best, Fri 10:00–13:00.*As good from 10:00 to 17:45$/);
    hears(/^Third best, Sun 09:30–12:30/);
  });

  test('daylight only says why it has nothing in the polar night', async () => {
    const lastViewed = { name: 'Alert', lat: 82.5, lon: -62.3 };
    await open('/plan', { stored: { lastViewed, windowSearch: { ...MILDEST_HOUR, allowed: 'daylight' } } });
    sees('No daylight in this time');
    await press(/Hour by hour$/);
    sees('Polar night: the sun does not rise');
  });
});

describe('ten days in one picture', () => {
  test('every coming hour is drawn once, a missing one as unknown, and each can be read out', async () => {
    await open('/plan', { scene: without('07T19'), stored: { limit } });
    expect(['low', 'moderate', 'high', 'unknown', 'none', 'past', 'now'].map(drawn)).toEqual([
      1, 211, 9, 1, 0, 9, 1,
    ]);
    hears(/^Ten days by the hour, Coldest: Fri 03:00, Wind chill minus 33.*Some hours unknown: Today$/);
    expect(await move('increment')).toBe('Today, 19:00, No forecast for this hour, Night');
    expect(await move(...Array(8).fill('increment'))).toBe(
      'Fri 8, 03:00, Wind chill minus 33, High risk, Past your limit, Night',
    );
    expect(await move('nextDay')).toMatch(/^Sat 9, 03:00/);
  });

  test.each([
    [23, SPRING, ['01:00 (UTC minus 6)', '03:00 (UTC minus 5)']],
    [25, AUTUMN, ['01:00 (UTC minus 5)', '01:00 (UTC minus 6)']],
  ])('a day of %i hours has that many, told apart by offset', async (count, scene, [first, second]) => {
    await open('/plan', { scene, nowMs: scene.asOfMs });
    expect(drawn('high')).toBe(12 + count + 8 * 24);
    expect(await move(...Array(13).fill('increment'))).toContain(first);
    expect(await move('increment')).toContain(second);
    await press(/Hour by hour$/);
    expect(screen.getAllByTestId('hour')).toHaveLength(count);
  });
});

describe('a day, hour by hour', () => {
  test('each hour has its wind chill, category, air, wind and gusts, and the day its sun', async () => {
    await open('/', { scene: without('08T12'), stored: { limit } });
    await press(/^Friday 8 January/);
    hears(
      '03:00, wind chill minus 33, high risk, Past your limit, Air minus 20, northwest 30 km/h, Gusts 46 km/h',
    );
    hears('12:00, No forecast for this hour');
    sees('Sunrise 09:25');
    sees('Sunset 17:46');
    await press('Previous day, Today');
    expect(screen.getAllByTestId('hour')).toHaveLength(6);
    jest.setSystemTime(NOW_MS + HOUR_MS);
    await pass(5_000);
    expect(screen.getAllByTestId('hour')).toHaveLength(5);
  });

  test('today’s screen becomes the new day’s at midnight', async () => {
    await open('/day/2027-01-07');
    jest.setSystemTime(NOW_MS + 6 * HOUR_MS);
    await pass(5_000);
    sees('Rest of today');
    expect(screen.getAllByTestId('hour')).toHaveLength(24);
  });

  test('a link can name a saved place, and leaves the viewed one as it was', async () => {
    await open('/day/2027-01-08?place=Iqaluit', { stored: { saved: savedPlaces(IQALUIT) } });
    sees('Iqaluit · Thu 18:04');
    await press('Back');
    expect(screen.getByRole('heading', { name: 'Winnipeg' })).toBeVisible();
  });

  test('a day without hours says so, and gives its estimate as one', async () => {
    const getForecast = async () => ({ ...makeForecast(without('01-09')), daily: makeForecast().daily });
    await open('/day/2027-01-09', { ports: { weather: { getForecast } } });
    sees('No hourly forecast for this day');
    sees('Wind chill −33° · High risk (est.)');
  });

  test.each(['2027-01-06', '2027-02-31', 'soon'])('the date %s leads to today', async (date) => {
    await open(`/day/${date}`);
    await press('See today');
    sees('Rest of today');
  });
});

describe.each(['/plan', '/day/2027-01-08'])('%s opened directly', (url) => {
  test('without a place leads to the start', async () => {
    const { pathname } = await startApp({ url });
    await press('Go to the start');
    expect(pathname()).toBe('/');
  });

  test('offers a retry without a forecast, is plain about old data, and shows no number once it has run out', async () => {
    const { disk, ports } = await open(url, { online: false });
    await pass(10_000);
    ports.weather.getForecast.mockResolvedValue(makeForecast());
    await press('Retry');
    sees('Weather data by Open-Meteo.com');
    await open(url, { disk, online: false, nowMs: NOW_MS + 9 * HOUR_MS });
    sees('Offline – data from Thu 18:04');
    sees('Updated 9 h ago');
    jest.setSystemTime(NOW_MS + 10 * DAY_MS);
    await pass(5_000);
    sees('This forecast has run out');
    expect(screen.queryByText(/\d°/)).toBeNull();
    await (url === '/plan' ? press('Place', 'tab') : press('Back'));
    expect(screen.getByRole('heading', { name: 'Winnipeg' })).toBeVisible();
    sees('This forecast has run out');
  });
});

describe('sharing', () => {
  const FOOT = [
    'Time zone: America/Winnipeg (UTC−5)',
    'Data from Thu 7 Jan 18:04',
    'Weather data by Open-Meteo.com https://open-meteo.com/',
    'General guidance, not an official alert.',
  ].join('\n');

  test('the reading goes with its place, zone, data time and credit, and an old one as a forecast', async () => {
    const { disk } = await open('/', { scene: {} });
    expect(await shared('Share this reading')).toBe(
      `Winnipeg, Manitoba, Canada\n\nWind chill −33 °C · High risk (Thu 7 Jan 18:00)\nAir −20 °C · NW 30 km/h · Gusts 46 km/h\n\n${FOOT}`,
    );
    await open('/', { disk, online: false, nowMs: NOW_MS + 9 * HOUR_MS });
    expect(await shared('Share this reading')).toMatch(
      /forecast for Fri 8 Jan 03:00.*Not up to date – data from Thu 7 Jan 18:04/s,
    );
  });

  test('the plan goes with its routines and the credit', async () => {
    await open('/plan', { stored: { limit, routines: [school] } });
    const message = await shared('Share the plan');
    expect(message).toContain('Friday 8 January, worst at 07:45 · Past your limit of −27 °C');
    expect(message).toContain(FOOT);
  });

  test('a share sheet that fails is reported', async () => {
    await open('/plan');
    jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('no sheet'));
    await press('Share the plan');
    sees('Could not share or copy this');
  });
});

test('the plan speaks French, and reads back the times that it wrote', async () => {
  const locale = { regionCode: 'CA', languageCodes: ['fr'] };
  await open('/plan', { locale, stored: { limit, routines: [school] } });
  hears(
    /^School run, Vendredi 8 janvier.*Atteint votre limite de moins 27, Refroidissement éolien moins 33, Risque élevé$/,
  );
  await press(/^Modifier School run/);
  await press('samedi', 'checkbox');
  await press('Enregistrer');
  hears('Modifier School run, 07 h 45–08 h 15, lun.–sam.');
});
