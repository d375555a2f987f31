import type { Page } from '@playwright/test';

import { WINNIPEG } from '../forecasts';
import { button, expect, headline, openPlace, openTab, shown, stage, test } from './app';
import { violations } from './inspect';
import { names, row, savePlaces } from './saved-places';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test.beforeEach(({ page }) => stage(page));

test('acceptance check 7, unit switch: −33 °C shows as −27 °F, and every setting survives a restart', async ({
  page,
}) => {
  await savePlaces(page, 'A');
  await button(page, 'Settings').click();
  for (const name of ['°F', 'mph', '12-hour', 'Dark']) await radio(page, name).click();
  await openTab(page, 'Place');
  await expect(headline(page)).toHaveText('−27°');
  for (const value of ['−4°', 'NW 19 mph', '29 mph', '23° colder than the air']) {
    await expect(shown(page, value)).toBeVisible();
  }
  await openTab(page, 'Saved');
  await expect(row(page, 'A')).toContainText(/19 mph.*−27°/);
  await button(page, 'One hour later').click();
  await expect(shown(page, /^7:00\sPM, A time$/)).toBeVisible();

  await button(page, 'Settings').click();
  await radio(page, 'Français').click();
  // Writes are stored in order, so this one's report covers the settings too.
  await button(page, 'Vider le cache').click();
  await button(page, 'Vider').click();
  await expect(shown(page, 'Cache vidé')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { checked: true })).toHaveText([
    '°F',
    'mi/h',
    '12 heures',
    'Sombre',
    'Français',
  ]);
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('acceptance check 11, delete all data: after the confirmation Saved is empty, also after a restart', async ({
  page,
}) => {
  await savePlaces(page, 'A', 'B', 'C');
  await button(page, 'Settings').click();
  await button(page, 'Delete all saved places').press('Enter');
  await expect(page.getByRole('dialog')).toContainText('the last viewed place, the cache and the widget');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Delete all saved places')).toBeFocused();
  await expect(names(page)).toHaveCount(3);

  await page.keyboard.press('Enter');
  await button(page, 'Delete all').click();
  await expect(shown(page, 'All saved places deleted')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(shown(page, 'No saved places yet')).toBeVisible();
  await page.goto('/saved');
  await expect(shown(page, 'No saved places yet')).toBeVisible();
  await openTab(page, 'Place');
  await expect(shown(page, 'Choose a place')).toBeVisible();
});

test('each page opens from Settings with its title, breaks no accessibility rule and leads back', async ({
  page,
}) => {
  await openPlace(page, WINNIPEG);
  await button(page, 'Settings').click();
  for (const [title, says] of Object.entries({
    Method: /derives the wind chill/,
    'Exposure guide': '−28 °C to −39 °C',
    'Data attribution': 'Weather data by Open-Meteo.com',
    Privacy: /the site receives the whole link/,
    'Official sources': 'US wind chill chart',
  })) {
    await button(page, title).click();
    await expect(page).toHaveTitle(`${title} · Wind Chill Weather`);
    await expect(shown(page, says)).toBeVisible();
    expect(await violations(page)).toEqual([]);
    await button(page, 'Back').click();
  }
  await page.goto('/settings/nowhere');
  await button(page, 'Settings').click();
  await expect(radio(page, '°C')).toBeChecked();
});

test.describe('in the dark at 320 points', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('Saved, Settings and their dialogs break no accessibility rule, and hold the longest name', async ({
    page,
  }) => {
    await savePlaces(page, 'W'.repeat(60));
    await button(page, 'Refresh all').click();
    await expect(shown(page, 'Forecasts reach until Sat 16 Jan 23:59.')).toBeVisible();
    for (const part of [
      names(page),
      page.getByTestId('saved-row').getByText('−33°'),
      button(page, /^Options/),
    ]) {
      await part.scrollIntoViewIfNeeded();
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
    expect(await violations(page)).toEqual([]);
    for (const name of [/^Options/, 'Rename']) {
      await button(page, name).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      expect(await violations(page)).toEqual([]);
    }
    await button(page, 'Cancel').click();
    await button(page, 'Settings').click();
    await expect(radio(page, '°C')).toBeVisible();
    expect(await violations(page)).toEqual([]);
    await button(page, 'Delete all saved places').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    expect(await violations(page)).toEqual([]);
  });
});
