import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@windchill/core/forecast/local-time';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';

import { ARCTIC, later, marker, openMap, sheet } from './helpers';
import { NOW_MS, WINNIPEG } from '../../forecasts';
import { makeLayer } from '../../layer';
import { pass, press, savedPlaces } from '../app';
import { drawnFrames, drawnGaps, frameOpacities, tap } from '../map-surface';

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

  test('the colours of another day give way to grey after a second', async () => {
    const { ports } = await openMap();
    const tiles = later<undefined>();
    ports.layer.loadTile.mockReturnValue(tiles.promise);
    await press('Sat', 'radio');
    await pass(100);
    expect([drawnFrames().length, drawnGaps()]).toEqual([2, 0]);
    await pass(1_000);
    expect([drawnFrames(), notice()]).toEqual([[tilesOf('01-10T00')], null]);
    expect(drawnGaps()).toBeGreaterThan(0);
    await tiles.arrive(undefined);
    expect(drawnGaps()).toBe(0);
  });

  test('returning to the map asks again for tiles that failed', async () => {
    const { ports } = await openMap();
    ports.layer.loadTile.mockRejectedValueOnce(new Error('502'));
    await stepAhead(3);
    await pass(0, () => router.navigate('/calculator'));
    await pass(0, () => router.navigate('/map'));
    expect([notice(), drawnGaps()]).toEqual([null, 0]);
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
