import { act, screen } from '@testing-library/react-native';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { NearbyTown } from '@windchill/core/places/place';

import { ARCTIC, IN_WINNIPEG, later, marker, openMap, sheet, title } from './helpers';
import { IQALUIT, makeForecast, NOW_MS, YELLOWKNIFE } from '../../forecasts';
import { pass, press, savedPlaces } from '../app';
import { tap } from '../map-surface';

const SUMMIT = { lat: 63.801, lon: -68.5173 };

describe('the sheet', () => {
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
