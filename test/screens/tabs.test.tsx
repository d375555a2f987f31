import { screen } from '@testing-library/react-native';

import { WINNIPEG } from '../forecasts';
import { press, startApp, tab } from './app';

test('each of the five tabs has a gear that opens Settings, and Back returns to it', async () => {
  const { pathname } = await startApp({ stored: { lastViewed: WINNIPEG } });
  const paths = { Plan: '/plan', Map: '/map', Saved: '/saved', Calculator: '/calculator', Place: '/' };
  for (const [name, path] of Object.entries(paths)) {
    await press(name, 'tab');
    await press('Settings');
    expect(pathname()).toBe('/settings');
    await press('Back');
    expect(pathname()).toBe(path);
    expect(tab(name)).toBeSelected();
  }
});

test('Settings can be opened before any place is chosen', async () => {
  await startApp();
  await press('Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
