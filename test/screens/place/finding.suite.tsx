import { fireEvent, screen } from '@testing-library/react-native';

import { headline, openPlace, shows } from './helpers';
import { IQALUIT, WINNIPEG, YELLOWKNIFE } from '../../forecasts';
import { createStandIns } from '../../stand-ins/ports';
import { button, pass, press, savedPlaces, startApp, type } from '../app';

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
