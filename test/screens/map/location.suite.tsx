import { screen } from '@testing-library/react-native';
import type { Coordinates } from '@windchill/core/places/place';

import { ARCTIC, later, openMap, sheet, title } from './helpers';
import { WINNIPEG, YELLOWKNIFE } from '../../forecasts';
import { pass, press } from '../app';
import { moves, tap } from '../map-surface';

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
