import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Coordinates, NearbyTown } from '@windchill/core/places/place';
import { Asset } from 'expo-asset';
import type { StyleSpecification } from 'maplibre-gl';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { pass, press, savedPlaces, type Start, startApp } from './app';
import {
  dragTo,
  drawnFrames,
  drawnGaps,
  emit,
  frameOpacities,
  layOut,
  moves,
  startingPoint,
  tap,
} from './map-surface';
import { IQALUIT, makeForecast, NOW_MS, WINNIPEG, YELLOWKNIFE } from '../forecasts';
import { makeLayer } from '../layer';
import { nativeMaps } from '../stand-ins/native-maps';

const ARCTIC = { lat: 80.5, lon: -100.25 };
const IN_WINNIPEG = { lat: 49.91, lon: -97.147 };
const SUMMIT = { lat: 63.801, lon: -68.5173 };

const sheet = () => within(screen.getByTestId('sheet'));
const title = (name: string) => sheet().getByRole('heading', { name });
const marker = (name: string) => screen.getByRole('button', { name: new RegExp(`^${name},`) });

async function openMap(start: Start = {}) {
  const app = await startApp({ url: '/map', ...start });
  await layOut();
  return app;
}

function later<Value>() {
  let resolve: (value: Value) => void;
  const promise = new Promise<Value>((settle) => (resolve = settle));
  return {
    promise,
    async arrive(value: Value) {
      resolve(value);
      await pass();
    },
  };
}

beforeEach(() => jest.clearAllMocks());

describe('the sheet', () => {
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

  test('field case: a summit 6 km from a town is fetched itself, is "Near" it, and shows its elevation', async () => {
    const { ports } = await openMap();
    ports.weather.getForecast.mockResolvedValue({ ...makeForecast(), elevationM: 1917 });
    await tap(SUMMIT);
    expect(ports.weather.getForecast.mock.calls).toEqual([[SUMMIT.lat, SUMMIT.lon, {}]]);
    expect(title('Near Iqaluit')).toBeOnTheScreen();
    expect(sheet().getByText('Nunavut, Canada · 6 km away')).toBeOnTheScreen();
    await press('Open');
    expect(screen.getByText('Forecast for a height of 1,917 m')).toBeVisible();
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

  test('of quick taps the last wins, whichever answers first', async () => {
    const { ports } = await openMap();
    const [weather, town] = [later<Forecast>(), later<NearbyTown>()];
    ports.weather.getForecast.mockReturnValueOnce(weather.promise);
    ports.places.nearest.mockReturnValueOnce(town.promise);
    await tap(YELLOWKNIFE);
    await tap(IN_WINNIPEG);
    await weather.arrive(makeForecast({ current: { tempC: -40 } }));
    await town.arrive({ ...YELLOWKNIFE, distanceKm: 0 });
    expect(title('Winnipeg')).toBeOnTheScreen();
    expect(sheet().getByText('−33°')).toBeOnTheScreen();
  });

  test('a new point never shows the last one’s number while it loads', async () => {
    const { ports } = await openMap();
    await tap(IN_WINNIPEG);
    ports.weather.getForecast.mockReturnValueOnce(later<Forecast>().promise);
    await tap(ARCTIC);
    expect(sheet().getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(sheet().queryByText('−33°')).toBeNull();
  });

  test('a longitude from beyond the date line is wrapped', async () => {
    const { ports } = await openMap();
    await tap({ lat: ARCTIC.lat, lon: ARCTIC.lon + 720 });
    expect(title('80.50°N 100.25°W')).toBeOnTheScreen();
    expect(ports.weather.getForecast).toHaveBeenCalledWith(ARCTIC.lat, ARCTIC.lon, {});
  });

  test.each([
    ['Save', { saved: [{ ...SUMMIT, name: 'Near Iqaluit', region: 'Nunavut' }] }],
    ['Open', { lastViewed: { ...SUMMIT, name: 'Near Iqaluit', region: 'Nunavut' } }],
  ])('neither the weather nor %s waits for the gazetteer, and the name follows', async (action, stored) => {
    const { ports } = await openMap();
    const town = later<NearbyTown>();
    ports.places.nearest.mockReturnValue(town.promise);
    await tap(SUMMIT);
    expect(title('63.80°N 68.52°W')).toBeOnTheScreen();
    expect(sheet().getByText('−33°')).toBeOnTheScreen();
    await press(action);
    await town.arrive({ ...IQALUIT, distanceKm: 6 });
    expect(await ports.storage.read()).toMatchObject(stored);
  });

  test('a point within 0.01° of a saved place is "Already saved"', async () => {
    const { ports } = await openMap();
    await tap(IN_WINNIPEG);
    await press('Save');
    expect(sheet().getByRole('button', { name: 'Added to Saved' })).toBeOnTheScreen();
    await tap({ ...IN_WINNIPEG, lat: 49.915 });
    await press('Already saved');
    expect((await ports.storage.read()).saved).toMatchObject([{ ...IN_WINNIPEG, name: 'Winnipeg' }]);
  });

  test('the fifty-first place is refused, with the reason', async () => {
    const fifty = Array.from({ length: 50 }, (_, lat) => ({ name: `Camp ${lat}`, lat, lon: 0 }));
    await openMap({ stored: { saved: savedPlaces(...fifty) } });
    await tap(ARCTIC);
    await press('Save');
    expect(screen.getByText('You can save up to 50 places. Delete one first.')).toBeVisible();
  });

  test.each([
    [{ tempC: -45, windKmh: 3 }, /Air temperatureSevere riskWind chill not applicable: too calm.*Air−45°/],
    [{ tempC: 15, windKmh: 20 }, /Air temperatureWind chill not applicable: above 10 °CAir15°/],
    [{ tempC: 10.3, windKmh: 20 }, /above 10 °CAir10\.3°/],
  ])('a number that is the air temperature says so, and why: %j', async (reading, words) => {
    await openMap({ scene: { readingAt: () => reading } });
    await tap(ARCTIC);
    expect(screen.getByTestId('sheet')).toHaveTextContent(words);
  });

  test('a forecast’s hour is the place’s own, with its offset where that is not the device’s', async () => {
    await openMap({ scene: { asOfMs: NOW_MS - 2 * HOUR_MS, offsetAt: () => 540 } });
    await tap(ARCTIC);
    expect(sheet().getByText('Wind chill · forecast for 08:00 (UTC+9)')).toBeOnTheScreen();
  });

  test('a failed forecast offers a retry', async () => {
    const { ports } = await openMap();
    ports.weather.getForecast.mockRejectedValueOnce(new Error('502'));
    await tap(ARCTIC);
    expect(sheet().getByText('Weather unavailable, try again')).toBeOnTheScreen();
    await press('Retry');
    expect(sheet().getByText('−33°')).toBeOnTheScreen();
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

  test('it follows the language and the units', async () => {
    await openMap({ locale: { regionCode: 'US', languageCodes: ['fr'] } });
    await tap(SUMMIT);
    expect(title('Près d’Iqaluit')).toBeOnTheScreen();
    expect(sheet().getByText('Nunavut, Canada · à 4 mi')).toBeOnTheScreen();
    expect(sheet().getByText('Risque élevé · Air −4°')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('the banner points to the Calculator', async () => {
    const { pathname } = await openMap({ online: false });
    expect(screen.getByText(/^Offline – .*Calculator/)).toBeVisible();
    await press('Calculator');
    expect(pathname()).toBe('/calculator');
  });

  test('a point is still named and saved, and its weather comes with the network', async () => {
    const { online } = await openMap({ online: false });
    await tap(IN_WINNIPEG);
    expect(sheet().getByText(/^No connection/)).toBeOnTheScreen();
    await press('Save');
    expect(marker('Winnipeg')).toHaveAccessibleName('Winnipeg, no current weather');
    act(() => online.set(true));
    await pass();
    expect(marker('Winnipeg')).toHaveTextContent('−33°');
  });
});

describe('markers', () => {
  async function withCachedWinnipeg() {
    const stored = { saved: savedPlaces({ ...WINNIPEG, name: 'Home' }), lastViewed: WINNIPEG };
    const scene = { readingAt: (_: string, index: number) => index > 0 && { tempC: -28 } };
    const { disk } = await startApp({ stored, scene });
    return openMap({ disk, online: false });
  }

  test('show cached numbers with their credit, fetch nothing, and open under the saved name', async () => {
    const { ports } = await withCachedWinnipeg();
    expect(marker('Home')).toHaveAccessibleName('Home, wind chill minus 33, high risk, Updated just now');
    expect(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible();
    expect(ports.weather.getForecast).not.toHaveBeenCalled();
    await press(/^Home,/);
    expect(title('Home')).toBeOnTheScreen();
  });

  test('that overlap merge, show their worst, count the unknown, and part when pressed', async () => {
    const [gimli, selkirk] = [
      { name: 'Gimli', lat: 50.33, lon: -96.99 },
      { name: 'Selkirk', lat: 50.14, lon: -96.5 },
    ];
    const { ports, store } = await openMap({ stored: { saved: savedPlaces(WINNIPEG, gimli, selkirk) } });
    ports.weather.getForecast.mockResolvedValueOnce(makeForecast({ current: { tempC: -28 } }));
    for (const place of [gimli, WINNIPEG]) await pass(0, () => store.weather.freshForecast(place));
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

describe('the layer', () => {
  const tilesOf = (time: string) => `/layer/${time}/{z}/{x}/{y}.png`;
  const notice = () => screen.queryByText(/does not mean mild|may be cold/);
  async function stepAhead(hours: number) {
    for (let hour = 0; hour < hours; hour++) await press('One hour later');
    await pass(100);
  }

  test('has its source, age and a legend in the chosen unit, and stays off once switched off', async () => {
    const { disk } = await openMap({ locale: { regionCode: 'US', languageCodes: ['en'] } });
    expect(drawnFrames()).toEqual([tilesOf('01-08T00')]);
    expect(frameOpacities()).toEqual(Platform.OS === 'ios' ? [0.5] : []);
    expect(screen.getByRole('link', { name: 'NOAA GFS' })).toBeVisible();
    expect(screen.getByText('16 mi · 6 h old · colours for 7:00 PM')).toBeVisible();
    expect(screen.getByLabelText(/^Colours, Low risk from 32.*, High risk from minus 18/)).toHaveTextContent(
      '32°14°−18°−40°−54°−67°',
    );
    await press('Wind chill colours', 'switch');
    expect(drawnFrames()).toEqual([]);
    expect(screen.getByText('Colours are off')).toBeVisible();
    const { ports } = await openMap({ disk });
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(ports.layer.getLayer).not.toHaveBeenCalled();
  });

  test('layer, marker and sheet follow the chosen time, and a frame stays until the next has come', async () => {
    const { ports } = await openMap({
      stored: { saved: savedPlaces(WINNIPEG) },
      scene: { readingAt: (_, index) => index === 3 && { tempC: -28, sky: 'snow', snowCm: 2, precipMm: 2 } },
    });
    await press(/^Winnipeg,/);
    const tiles = later<undefined>();
    ports.layer.loadTile.mockReturnValue(tiles.promise);
    await stepAhead(3);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('21:00, Winnipeg time');
    expect(marker('Winnipeg')).toHaveTextContent('−43°');
    expect(screen.getByTestId('sheet')).toHaveTextContent(/forecast for 21:00.*2\scm of snow.*−43°/);
    await pass(5_000);
    expect(screen.getByText('Loading colours…')).toBeVisible();
    expect(drawnFrames()).toEqual(['01-08T00', '01-08T03'].map(tilesOf));
    await tiles.arrive(undefined);
    await pass(1_000);
    expect(drawnFrames()).toEqual([tilesOf('01-08T03')]);
    expect(screen.getByText(/colours for 22:00$/)).toBeVisible();
  });

  test('a single failed tile is greyed and said, the map still takes taps, and Retry mends it', async () => {
    const { ports } = await openMap();
    expect(notice()).toBeNull();
    ports.layer.loadTile.mockRejectedValueOnce(new Error('502'));
    await stepAhead(3);
    expect(notice()).toHaveTextContent(/^Some colours are missing/);
    expect(drawnGaps()).toBe(1);
    await tap(ARCTIC);
    expect(sheet().getByText('−33°')).toBeOnTheScreen();
    await press('Retry');
    expect([notice(), drawnGaps()]).toEqual([null, 0]);
  });

  test('offline, failed or past its last frame it says so, and shows no legend', async () => {
    const { online, ports } = await openMap({ online: false });
    expect(notice()).toHaveTextContent(/^Offline – colours are missing/);
    ports.layer.getLayer.mockRejectedValue(new Error('502'));
    await pass(0, () => online.set(true));
    expect(notice()).toHaveTextContent(/^The colours could not be loaded/);
    ports.layer.getLayer.mockResolvedValue(makeLayer(NOW_MS - 11 * DAY_MS));
    await press('Retry');
    expect(notice()).toHaveTextContent(/^The colours do not reach this time/);
    expect([drawnFrames(), screen.queryByLabelText(/^Colours, /)]).toEqual([[], null]);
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

describe('location', () => {
  test('is asked for only on a tap, and then pinned', async () => {
    const { ports } = await openMap();
    expect(ports.locator.requestAccess).not.toHaveBeenCalled();
    await press('My location');
    expect(title('Winnipeg')).toBeOnTheScreen();
    expect(moves()).toMatchObject([{ lat: 49.8951, lon: -97.1384 }]);
  });

  test.each([
    ['acceptance check 9, location denied', 'denied', 'Location off – enable in system settings'],
    ['switched off', 'off', 'Location is switched off or unavailable on this device'],
  ] as const)('%s: the notice shows, and the map still works', async (_, refusal, notice) => {
    const { ports } = await openMap();
    ports.locator.requestAccess.mockResolvedValue(refusal);
    await press('My location');
    expect(screen.getByText(notice)).toBeVisible();
    await tap(ARCTIC);
    expect(sheet().getByText('−33°')).toBeOnTheScreen();
  });

  test('field case: Retry appears at 10 s, and a fix at 15 s does not replace a point tapped meanwhile', async () => {
    const { ports } = await openMap();
    const fix = later<Coordinates>();
    ports.locator.getPosition.mockReturnValue(fix.promise);
    await press('My location');
    await pass(9_900);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    await pass(100);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    await tap(YELLOWKNIFE);
    await pass(5_000);
    await fix.arrive(WINNIPEG);
    expect(title('Yellowknife')).toBeOnTheScreen();
  });

  test('a tap cancels a fix that is still to come', async () => {
    const { ports } = await openMap();
    const fix = later<Coordinates>();
    ports.locator.getPosition.mockReturnValue(fix.promise);
    await press('My location');
    await tap(YELLOWKNIFE);
    expect(screen.queryByText('Finding your location…')).toBeNull();
    await fix.arrive(WINNIPEG);
    expect(title('Yellowknife')).toBeOnTheScreen();
    expect(moves()).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  describe('tiles', () => {
    const fetch = jest.spyOn(globalThis, 'fetch');
    const mapStyle = () => JSON.parse(screen.getByTestId('map').props.mapStyle);
    const sources = () => Object.keys(mapStyle().sources);
    const shownLayers = () =>
      (mapStyle() as StyleSpecification).layers
        .filter(({ layout }) => layout?.visibility !== 'none')
        .map(({ id }) => id);
    function outlineShown() {
      const drawn = shownLayers().includes('coasts');
      expect(screen.queryByRole('link', { name: 'Natural Earth' }) !== null).toBe(drawn);
      return drawn;
    }
    const files = ['land', 'borders', 'towns'].map((name) => ({ localUri: `file:///${name}` }) as Asset);
    jest.spyOn(Asset, 'loadAsync').mockResolvedValue(files);
    const style = { version: 8, sources: { planet: { type: 'vector' } }, layers: [] };

    beforeEach(() => fetch.mockResolvedValue({ json: async () => style } as Response));
    afterEach(() => (process.env.EXPO_PUBLIC_TILES_URL = ''));

    test('switched off, they are never asked for, and the outline is the map', async () => {
      await openMap();
      expect(sources()).toEqual(['land', 'borders', 'towns']);
      expect(fetch).not.toHaveBeenCalled();
    });

    test('the outline is read from files, and the layer lies over the ground and under lines and names', async () => {
      await openMap();
      expect(mapStyle().sources.land.data).toBe('file:///land');
      expect(shownLayers()).toEqual(['sea', 'land', 'coasts', 'borders', 'town-dots', 'town-names']);
      const ids = mapStyle().layers.map(({ id }: { id: string }) => id);
      const { beforeId } = screen.UNSAFE_getAllByProps({ type: 'raster' })[0].props;
      expect(ids.indexOf(beforeId)).toBeGreaterThan(ids.indexOf('land'));
      expect(ids.indexOf(beforeId)).toBeLessThan(ids.indexOf('coasts'));
    });

    test("a tile of the layer that only the map's own request lost is said too", async () => {
      await openMap();
      const { id } = screen.UNSAFE_getAllByProps({ type: 'raster' })[0].props;
      const log = nativeMaps.MLRNLogModule.onLog.mock.lastCall?.[0];
      act(() => log?.({ level: 'error', message: `Failed to load tile 4/3/5=>4 for source ${id}: 503` }));
      expect(screen.getByText(/^Some colours are missing/)).toBeVisible();
    });

    test('hide the outline only while they arrive, and are asked for again after a failure', async () => {
      process.env.EXPO_PUBLIC_TILES_URL = 'https://tiles.test';
      await openMap();
      expect(fetch).toHaveBeenCalledWith('https://tiles.test/styles/positron', expect.anything());
      expect(outlineShown()).toBe(true);
      await emit('didFinishRenderingFrameFully');
      expect(outlineShown()).toBe(false);
      await emit('didFinishRenderingFrame');
      await pass(3_000);
      expect(outlineShown()).toBe(true);

      const failed = sources().at(-1);
      const log = nativeMaps.MLRNLogModule.onLog.mock.lastCall?.[0];
      act(() => log?.({ level: 'error', message: `Failed to load tile 4/3/5=>4 for source ${failed}: 503` }));
      await emit('didFinishRenderingFrameFully');
      expect(outlineShown()).toBe(true);
      await pass(MINUTE_MS);
      expect(sources()).not.toContain(failed);
      await emit('didFinishRenderingFrameFully');
      expect(outlineShown()).toBe(false);
    });
  });
}
