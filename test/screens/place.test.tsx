import { fireEvent, screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@windchill/core/forecast/local-time';
import { defaultSettings } from '@windchill/core/user/settings';

import { IQALUIT, makeForecast, NOW_MS, type Scene, WINNIPEG, YELLOWKNIFE } from '../forecasts';
import { CLEAR, RAIN, startingWith } from '../scenes';
import { button, pass, press, savedPlaces, type Start, startApp, type } from './app';
import { createStandIns } from '../stand-ins/ports';

const headline = () => screen.queryByTestId('headline');
const hero = () => within(screen.getByTestId('hero'));
const openPlace = (scene: Scene = {}, start: Start = {}) =>
  startApp({ stored: { lastViewed: WINNIPEG }, scene, ...start });
const shows = (...texts: (string | RegExp)[]) =>
  texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeVisible());
const coldAtSix: Scene = { readingAt: (time) => /08T0[69]/.test(time) && { tempC: -27 } };

describe('finding a place', () => {
  test('acceptance check 1, empty first launch: "Choose a place", with no location prompt', async () => {
    const { ports } = await startApp();
    shows('Choose a place');
    for (const name of ['Search', 'Map', 'Use my location']) expect(button(name)).toBeVisible();
    expect(ports.locator.requestAccess).not.toHaveBeenCalled();
    expect(ports.weather.getForecast).not.toHaveBeenCalled();
  });

  test('units start from the region, and the first screen’s switch survives a restart', async () => {
    const locale = { regionCode: 'US', languageCodes: ['en'] };
    const { disk } = await startApp({ locale });
    expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
    await press('°C', 'radio');
    await openPlace({}, { disk, locale });
    shows('−33°', 'NW 19 mph');
  });

  test('search waits for 2 characters and 300 ms, and its choice is the last viewed place after a restart', async () => {
    const { ports, disk } = await startApp();
    await press('Search');
    await type('Search places', 'w');
    await pass(400);
    await type('Search places', 'wi');
    await pass(250);
    expect(ports.places.search).not.toHaveBeenCalled();
    await pass(50);
    shows('Manitoba, Canada');
    await press('Winnipeg');
    expect(headline()).toHaveTextContent('−33°');
    await startApp({ disk });
    expect(screen.getByRole('heading', { name: 'Winnipeg' })).toBeVisible();
  });

  test('a guess is marked and never opened by Enter, and a summit opens with its height', async () => {
    const { ports, pathname } = await openPlace({}, { url: '/search' });
    const summit = {
      ...YELLOWKNIFE,
      kind: 'summit' as const,
      elevationM: 1917,
      isGuess: true,
      isExact: false,
    };
    ports.places.search.mockResolvedValue({ rows: [summit], missedArea: 'Yukon' });
    await type('Search places', 'yellowknife, yukon');
    await pass(0, () => fireEvent(screen.getByLabelText('Search places'), 'submitEditing'));
    shows('Nothing by that name in Yukon', 'Similar names elsewhere:', 'Choose on the map');
    expect(pathname()).toBe('/search');
    expect(ports.places.search.mock.lastCall?.[2]).toMatchObject({ name: 'Winnipeg' });
    await press(/^Summit, 1,917\sm/);
    expect(ports.weather.getForecast.mock.lastCall?.[2]).toMatchObject({
      elevationM: expect.closeTo(1917, -1),
    });
  });

  test('while the list is on its way large towns answer, nothing is called missing, and Enter waits', async () => {
    const { places } = createStandIns().ports;
    places.prepare.mockImplementation((onProgress) => {
      onProgress?.(0.25);
      return new Promise((resolve) => setTimeout(resolve, 5_000));
    });
    await startApp({ url: '/search', ports: { places } });
    await type('Search places', 'winn');
    await pass(300);
    shows('Winnipeg', /^Only large towns so far/);
    await type('Search places', 'iqaluit');
    await pass(300, () => fireEvent(screen.getByLabelText('Search places'), 'submitEditing'));
    expect(screen.queryByText('No places found')).toBeNull();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
    await pass(5_000);
    expect(screen.getByRole('heading', { name: 'Iqaluit' })).toBeVisible();
  });

  test('an empty field offers each recent and saved place once, and the recent ones can be cleared', async () => {
    const saved = savedPlaces({ ...WINNIPEG, name: 'Home' }, IQALUIT);
    await startApp({ url: '/search', stored: { saved, recent: [YELLOWKNIFE, WINNIPEG] } });
    expect(
      screen.getAllByText(/^(Home|Iqaluit|Yellowknife|Winnipeg)$/).map(({ props }) => props.children),
    ).toEqual(['Yellowknife', 'Home', 'Iqaluit']);
    await press('Clear recent');
    expect(screen.queryByText('Yellowknife')).toBeNull();
    await press('Home');
    expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
  });

  test('search says when nothing is found, offline too', async () => {
    await startApp({ url: '/search', online: false });
    await type('Search places', 'zzz');
    await pass(300);
    shows('No places found');
    await type('Search places', '95.1, 200.5');
    shows('These coordinates are out of range');
  });

  test.each([
    ['50.06, -122.96', [50.06, -122.96], '50.06°N 122.96°W'],
    ['49.9°N 97.14°W', [49.9, -97.14], 'Winnipeg'],
    [`49°57'0"N 97°9'0"W`, [49.95, -97.15], 'Near Winnipeg'],
  ])('field case: the coordinates %s open exactly that point', async (typed, [lat, lon], name) => {
    const { ports } = await startApp({ url: '/search' });
    await type('Search places', typed);
    await press('Open this exact point');
    expect(screen.getByRole('heading', { name })).toBeVisible();
    expect(ports.weather.getForecast.mock.lastCall?.slice(0, 2)).toEqual([lat, lon]);
  });

  test('"Use my location" opens the fix under its town’s name, or says why it cannot', async () => {
    const { ports } = await startApp();
    ports.locator.requestAccess.mockResolvedValueOnce('denied').mockResolvedValueOnce('off');
    ports.locator.getPosition.mockReturnValueOnce(new Promise(jest.fn()));
    await press('Use my location');
    shows('Location off – enable in system settings');
    await press('Retry');
    shows(/switched off/);
    await press('Retry');
    await pass(9_900);
    expect(screen.queryByText('Retry')).toBeNull();
    await pass(100);
    await press('Retry');
    expect(screen.getByRole('heading', { name: 'Winnipeg' })).toBeVisible();
  });

  test('a late fix does not replace a place chosen meanwhile', async () => {
    const { ports } = await startApp();
    ports.locator.getPosition.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 8_000, WINNIPEG)),
    );
    await press('Use my location');
    await press('Search');
    await type('Search places', 'iqa');
    await pass(300);
    await press('Iqaluit');
    await pass(15_000);
    expect(screen.getByRole('heading', { name: 'Iqaluit' })).toBeVisible();
  });

  test.each([
    ['coordinates out of range', '/?lat=91&lon=0', /latitude from −90 to 90/],
    ['half the coordinates', '/?lat=50', /latitude from −90 to 90/],
    ['a 10,000-character name', `/?lat=1&lon=2&name=${'x'.repeat(10_000)}`, /longer than 60 characters/],
    ['an unknown route', '/nowhere', 'Page not found'],
  ])('a link with %s ends on a screen with a way forward', async (_, url, message) => {
    await openPlace({}, { url });
    shows(message);
    await press('Go to the start');
    expect(screen.getByRole('heading', { name: 'Winnipeg' })).toBeVisible();
  });
});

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
