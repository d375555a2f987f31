import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@windchill/core/forecast/local-time';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { ARCTIC, IN_WINNIPEG, marker, openMap, sheet, title } from './helpers';
import { IQALUIT, makeForecast, WINNIPEG } from '../../forecasts';
import { pass, press, savedPlaces, startApp } from '../app';
import { dragTo, moves, startingPoint, tap } from '../map-surface';

describe('a tap', () => {
  test('acceptance check 5, map tap: the Arctic gives coordinates and a wind chill, and Open shows Place', async () => {
    const { pathname } = await openMap();
    await tap(ARCTIC);
    expect(screen.getByTestId('pin', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(title('80.50°N 100.25°W')).toBeOnTheScreen();
    expect(sheet().getByText('−33°')).toBeOnTheScreen();
    expect(sheet().getByText('High risk · Air −20°')).toBeOnTheScreen();
    expect(sheet().getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeOnTheScreen();
    await press('Open');
    expect(pathname()).toBe('/');
    expect(screen.getByRole('heading', { name: '80.50°N 100.25°W' })).toBeVisible();
    expect(screen.getByTestId('headline')).toHaveTextContent('−33°');
  });

  test('field case: focus moves to the sheet’s title, and its weather is one utterance', async () => {
    await openMap();
    await tap(IN_WINNIPEG);
    act(() => screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props.onChange(0));
    const [[focused, event]] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls as never;
    expect([focused, event]).toMatchObject([{ props: { role: 'heading' } }, 'focus']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'wind chill minus 33, high risk, Air minus 20',
    );
  });

  test('a longitude from beyond the date line is wrapped', async () => {
    const { ports } = await openMap();
    await tap({ lat: ARCTIC.lat, lon: ARCTIC.lon + 720 });
    expect(title('80.50°N 100.25°W')).toBeOnTheScreen();
    expect(ports.weather.getForecast).toHaveBeenCalledWith(ARCTIC.lat, ARCTIC.lon, {});
  });

  test('its button and Android’s back button close it, without leaving the map', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const { pathname } = await openMap();
    await tap(ARCTIC);
    await press('Close');
    expect(screen.queryByTestId('sheet')).toBeNull();
    await tap(ARCTIC);
    const onBack = listen.mock.lastCall?.[1] as () => boolean;
    act(() => expect(onBack()).toBe(true));
    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(pathname()).toBe('/map');
  });
});

describe('markers', () => {
  async function withCachedWinnipeg() {
    const stored = { saved: savedPlaces({ ...WINNIPEG, name: 'Home' }), lastViewed: WINNIPEG };
    const scene = { readingAt: (_: string, index: number) => index > 0 && { tempC: -28 } };
    const { disk } = await startApp({ stored, scene });
    return openMap({ disk, online: false });
  }

  test('offline, show cached numbers with their credit, fetch nothing, and open under the saved name', async () => {
    const { ports } = await withCachedWinnipeg();
    expect(marker('Home')).toHaveAccessibleName('Home, wind chill minus 33, high risk, Updated just now');
    expect(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible();
    expect(ports.weather.getForecast).not.toHaveBeenCalled();
    await press(/^Home,/);
    expect(title('Home')).toBeOnTheScreen();
  });

  test('are fetched, and where they overlap merge, show their worst, count the unknown, and part when pressed', async () => {
    const [gimli, selkirk] = [
      { name: 'Gimli', lat: 50.33, lon: -96.99 },
      { name: 'Selkirk', lat: 50.14, lon: -96.5 },
    ];
    const getForecast = async (lat: number) =>
      lat === selkirk.lat
        ? Promise.reject(new Error('502'))
        : makeForecast({ current: { tempC: lat === gimli.lat ? -28 : -20 } });
    await openMap({
      stored: { saved: savedPlaces(WINNIPEG, gimli, selkirk) },
      ports: { weather: { getForecast } },
    });
    await dragTo(WINNIPEG);
    expect(marker('Worst of 3 places')).toHaveTextContent('−43°1 unknown3');
    await press(/^Worst of 3 places, Gimli, wind chill minus 43/);
    expect(moves()).toMatchObject([{ lat: gimli.lat, lon: gimli.lon }]);
    expect(moves()[0]?.zoom).toBeGreaterThan(6.5);
  });

  test('a native press on one does not reach the ground beneath', async () => {
    await withCachedWinnipeg();
    const native = screen
      .getByTestId('map')
      .find(
        ({ type, props }: ReturnType<typeof marker>) =>
          typeof type === 'string' && (props.lngLat ?? props.coordinate),
      );
    const stopPropagation = jest.fn();
    fireEvent.press(native, { nativeEvent: {}, stopPropagation });
    await pass();
    expect(stopPropagation).toHaveBeenCalled();
    expect(title('Home')).toBeOnTheScreen();
  });

  test('an ageing number is labelled a forecast, then old, then goes, on the marker and in the sheet', async () => {
    await withCachedWinnipeg();
    async function skip(ms: number) {
      jest.setSystemTime(Date.now() + ms);
      await pass(5_000);
    }
    await press(/^Home,/);
    await skip(HOUR_MS);
    expect(marker('Home')).toHaveTextContent('−43°Forecast');
    expect(sheet().getByText('Wind chill · forecast for 19:00')).toBeOnTheScreen();
    await skip(4 * HOUR_MS);
    expect(marker('Home')).toHaveTextContent('−43°Old data');
    expect(marker('Home')).toHaveAccessibleName(/forecast for 23:00, Updated 5 h ago$/);
    expect(sheet().getByText('Updated 5 h ago')).toHaveStyle({ color: '#8A5200' });
    expect(sheet().getByText('Offline – data from 18:04')).toBeOnTheScreen();
    await skip(10 * DAY_MS);
    expect(marker('Home')).toHaveAccessibleName('Home, no current weather');
    expect(sheet().getByText('This forecast has run out')).toBeOnTheScreen();
    expect(sheet().queryByText(/−\d+°/)).toBeNull();
    expect(marker('Home')).not.toHaveTextContent(/°/);
  });
});

describe('the view', () => {
  test('starts at the last viewed place, and follows it only when that has changed', async () => {
    const { store } = await openMap({ stored: { lastViewed: WINNIPEG } });
    expect(WINNIPEG).toMatchObject({ ...startingPoint() });
    await dragTo(ARCTIC);
    await press('Calculator', 'tab');
    await press('Map', 'tab');
    expect(moves()).toEqual([]);
    await press('Calculator', 'tab');
    act(() => store.places.view(IQALUIT));
    await pass();
    await press('Map', 'tab');
    expect(moves()).toEqual([{ lat: IQALUIT.lat, lon: IQALUIT.lon, zoom: 5 }]);
  });

  test('buttons zoom it and pin its centre, with no gesture', async () => {
    await openMap();
    await dragTo(ARCTIC);
    await press('Zoom in');
    await press('Zoom out');
    expect(moves()).toEqual([6, 5].map((zoom) => ({ ...ARCTIC, zoom })));
    await press('Pin the centre of the map');
    expect(title('80.50°N 100.25°W')).toBeOnTheScreen();
  });
});
