import { readFileSync } from 'node:fs';

import { fireEvent, screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@windchill/core/forecast/local-time';
import { MILDEST_HOUR } from '@windchill/core/plan/choices';
import { Share } from 'react-native';

import { AUTUMN, SPRING } from '../clock-changes';
import { COLD_WEEK } from '../cold-week';
import { IQALUIT, makeForecast, NOW_MS, type Scene, WINNIPEG, YELLOWKNIFE } from '../forecasts';
import { pass, press, savedPlaces, type Start, startApp, type } from './app';
import { createDisk } from '../stand-ins/sqlite';

const limit = { measure: 'windChill', valueC: -27 } as const;
const school = { id: 'school', name: 'School run', weekdays: [1, 2, 3, 4, 5], startMin: 465, endMin: 495 };

const open = (url: string, { stored, ...start }: Start = {}) =>
  startApp({ url, scene: COLD_WEEK, ...start, stored: { lastViewed: WINNIPEG, ...stored } });
const without = (part: string): Scene => ({
  readingAt: (time) => (time.includes(part) ? null : COLD_WEEK.readingAt(time)),
});
const sees = (text: string | RegExp) => expect(screen.getByText(text)).toBeVisible();
const hears = (statement: string | RegExp) => expect(screen.getByLabelText(statement)).toBeVisible();
const grid = () => screen.getByTestId('plan-grid');
const drawn = (layer: string) =>
  screen.queryByTestId(`grid-${layer}`, { includeHiddenElements: true })?.props.d.match(/M/g).length ?? 0;

async function move(...actions: string[]) {
  for (const actionName of actions) fireEvent(grid(), 'accessibilityAction', { nativeEvent: { actionName } });
  await pass();
  return grid().props['aria-valuetext'];
}

async function addHours(name: string, from: string, to: string) {
  await press('Add hours');
  await type('Name', name);
  await type('From', from);
  await type('To (optional)', to);
}

async function shared(button: string) {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  await press(button);
  return sheet.mock.lastCall?.[0].message;
}

describe('on Place', () => {
  test('the best time out leads to the plan, and the limit is marked on the chart and the days', async () => {
    const { pathname } = await open('/', { stored: { limit } });
    hears(/^Friday 8 January.*, past your limit$/);
    hears(/^Saturday 9 January.*, not past your limit$/);
    expect(within(screen.getByLabelText(/^Friday 8/)).getByTestId('mark-past')).toBeVisible();
    fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    await pass();
    expect(screen.getAllByText('Your limit −27°', { includeHiddenElements: true })).toHaveLength(1);
    await press(/^Best time out: Fri 13:30.14:30, Wind chill minus 11, Moderate risk/);
    expect(pathname()).toBe('/plan');
    sees('Past your limit Fri 03:00–10:00');
    sees('Limit −27° · again from Tue 15:00');
  });

  test('a limit is called unreached only as far as the hours are known', async () => {
    await open('/', { scene: without('09T06'), stored: { limit: { ...limit, valueC: -50 } } });
    hears(/^Saturday 9 January.*, some hours unknown$/);
    await press('Plan', 'tab');
    sees('Limit not reached before Sat 06:00');
  });

  test('light wind is named where it puts an hour past the limit', async () => {
    await open('/', { scene: { readingAt: () => ({ tempC: -24, windKmh: 4 }) }, stored: { limit } });
    sees('High risk · Past your limit · light wind · It will feel colder in the gusts.');
    await press('Plan', 'tab');
    sees('Limit −27° · light wind · may last longer');
  });

  test('the next two routines show, and one whose place is deleted stays, and says what changed', async () => {
    const routines = [
      { ...school, id: 'late', name: 'Late', startMin: 900, endMin: 900 },
      school,
      { ...school, id: 'bus', name: 'Bus', startMin: 450, placeId: 'Yellowknife' },
    ];
    await open('/', {
      stored: { limit, routines, lastViewed: YELLOWKNIFE, saved: savedPlaces(YELLOWKNIFE) },
    });
    expect(screen.getAllByText(/^(Bus|School run|Late) /).map(({ children }) => children[0])).toEqual([
      'Bus Fri 07:30',
      'School run Fri 07:45',
    ]);
    await press(/^Remove/);
    sees('Removed Yellowknife. Bus now follows the place you view.');
    await press('Plan', 'tab');
    hears(/^Edit Bus, 07:30.08:15, its place was deleted/);
    await press('Undo');
    hears(/^Edit Bus, Yellowknife, 07:30/);
  });
});

describe('my limit and my hours', () => {
  test('what release 1.0.0 stored shows, then keeps a limit in °F and more hours across a restart', async () => {
    const disk = createDisk(readFileSync('test/client/released-1.0.0.sql', 'utf8'));
    const before = (await startApp({ url: '/plan', disk, online: false })).store.user.current().data;
    sees(/^Air limit −17°/);
    sees('3 h · daylight only · within 3 days');
    await press('Change my limit');
    await type('Limit', '-4');
    await press('Save');
    await addHours('Late shift', '5.30 pm', '0600');
    await press('Save');

    const { store } = await startApp({ url: '/plan', disk, online: false });
    hears('Edit Late shift, 5:30 PM–6:00 AM, Mon–Fri');
    hears(/^Late shift, Today, under way.*Past your limit of minus 4, Wind chill minus 27, High risk/);
    expect(store.user.current().data).toEqual({
      ...before,
      limit: { measure: 'air', valueC: -20 },
      routines: [...before.routines, expect.anything()],
    });
  });

  test('a preset names its source until it is edited, and an empty limit is refused', async () => {
    await open('/plan');
    await press('Set my limit');
    await press('Children', 'radio');
    sees(/^Canadian Paediatric Society.* −27 °C/);
    await type('Limit', '-30');
    expect(screen.queryByText(/Paediatric/)).toBeNull();
    await type('Limit', '');
    await press('Save');
    sees(/^Enter a number/);
    await press('Ski racing', 'radio');
    await press('Save');
    sees(/^Air limit −20°/);
  });

  test('removing the limit and deleting hours can both be undone', async () => {
    const routines = [school, { ...school, id: 'walk', name: 'Walk' }];
    const { ports } = await open('/plan', { stored: { limit, routines } });
    await press('Change my limit');
    await press('Remove limit');
    expect(await ports.storage.read()).toMatchObject({ limit: null });
    await press('Undo');
    await press(/^Edit School run/);
    await press('Delete');
    expect(screen.queryByText(/^School run/)).toBeNull();
    await press('Undo');
    expect(await ports.storage.read()).toMatchObject({ limit, routines });
  });

  test('each coming day has its worst exposure, and one with a missing hour is unknown', async () => {
    await open('/plan', { scene: without('11T08'), stored: { limit, routines: [school] } });
    hears(
      'School run, Friday 8 January, worst at 07:45, Past your limit of minus 27, Wind chill minus 33, High risk',
    );
    await press('Later days');
    expect(
      screen.getByLabelText('School run, Monday 11 January, No forecast for this time'),
    ).toHaveTextContent('?');
    hears(/^School run, Tuesday 12 January.*, 14 short of your limit/);
  });

  test('errors stand beside their fields, and neither leaving nor a failed write loses what was typed', async () => {
    const { disk, ports } = await open('/plan');
    await addHours(' ', '25', '8h15');
    await press('Save');
    hears('Name. Enter a name');
    hears(/^From\. Enter a time/);
    await type('Name', 'School run');
    await type('From', '745');
    await press('Friday', 'checkbox');
    await press('Cancel');
    await press('Keep editing');
    disk.failing = /insert/i;
    await press('Save');
    hears('That could not be stored on this device.');
    disk.failing = null;
    await press('Save');
    expect((await ports.storage.read()).routines).toEqual([
      { ...school, id: expect.any(String), weekdays: [1, 2, 3, 4] },
    ]);
  });

  test('under an air limit each cell shows the air, which decides', async () => {
    await open('/plan', { stored: { limit: { measure: 'air', valueC: -20 }, routines: [school] } });
    expect(screen.getByLabelText(/^School run, Friday 8/)).toHaveTextContent('Air−20°');
    await press('Later days');
    expect(screen.getByLabelText(/^School run, Monday 11/)).toHaveTextContent('Air−5°');
  });

  test('under an air limit the worst time is that of the coldest air, not of the strongest wind', async () => {
    const readingAt = (time: string) =>
      time.includes('08T08') ? { windKmh: 70 } : time.includes('08T10') && { tempC: -22, windKmh: 6 };
    const routines = [{ ...school, endMin: 660, limit: { measure: 'air', valueC: -21 } as const }];
    await open('/plan', { scene: { readingAt }, stored: { routines } });
    hears(/^School run, Friday 8 January, worst at 10:00, Past its limit/);
  });

  test('one at a saved place stays, with its age and credit, while the viewed place has no forecast', async () => {
    const routines = [
      { ...school, placeId: 'Yellowknife' },
      { ...school, id: 'walk', name: 'Walk' },
    ];
    const { disk } = await open('/plan', { stored: { limit, routines, saved: savedPlaces(YELLOWKNIFE) } });
    const offline = { disk, online: false, nowMs: NOW_MS + 3 * HOUR_MS };
    await open('/plan', { ...offline, stored: { lastViewed: IQALUIT } });
    await pass(5_000);
    hears(/^School run, Friday 8 January.*Past your limit/);
    hears(/^Walk, Friday 8 January, No forecast/);
    sees(/^Updated 3 h/);
    sees('Weather data by Open-Meteo.com');
    sees('Retry');
  });

  test('a thirteenth routine is refused with the reason, also from Undo', async () => {
    const routines = [...'abcdefghijkl'].map((id) => ({ ...school, id, name: id, weekdays: [1] }));
    const { ports } = await open('/plan', { stored: { routines } });
    await press('Add hours');
    sees('You can keep up to 12. Delete one first.');
    await press(/^Edit a,/);
    await press('Delete');
    await press('Add hours');
    await press('Run', 'radio');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await pass();
    await press('Undo');
    sees('You can keep up to 12. Delete one first.');
    expect((await ports.storage.read()).routines?.map(({ name }) => name)).toEqual([...'bcdefghijkl', 'Run']);
  });
});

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
