import type { Page } from '@playwright/test';

import { button, expect, headline, openPlace, shown, test } from './app';

const PIECE = /\/[\da-f]{16}\.db$/;
const field = (page: Page) => page.getByLabel('Search places');

test('the list loads when first needed, answers for large towns meanwhile, resumes after a cut, and is kept', async ({
  page,
  context,
}) => {
  const pieces: string[] = [];
  await context.route(PIECE, (route) =>
    pieces.push(route.request().url()) === 4
      ? route.fulfill({ contentType: 'text/html', body: '<p>Sign in to use this network, please.</p>' })
      : route.continue(),
  );
  await openPlace(page, { lat: 60, lon: 10, name: 'Hut' });
  expect(pieces).toEqual([]);

  await button(page, 'Search').click();
  await expect(field(page)).toBeFocused();
  await page.keyboard.type('winnipeg');
  await expect(button(page, 'Winnipeg Manitoba, Canada')).toBeVisible();
  await expect(shown(page, /^Only large towns were searched/)).toBeVisible();
  await field(page).fill('katahdin');
  await expect(button(page, /^Winnipeg/)).toBeHidden();
  await expect(page.getByText('No places found')).toBeHidden();

  await page.reload();
  await field(page).fill('katahdin');
  const asked = page.waitForRequest(/\/weather\?.*elevation=1610/);
  await button(page, /^Mount Katahdin Summit, 1,606\sm · Maine, United States/).click();
  await asked;
  await expect(headline(page)).toHaveText('−33°');

  await page.goto('/search');
  await field(page).fill('tromso');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Tromsø' })).toBeVisible();
  expect(pieces.filter((url, index) => pieces.indexOf(url) !== index)).toEqual([pieces[3]]);
});

test('search outlasts a failure to load its code, and a release that changes the list', async ({ page }) => {
  // Until the very click, since the app may try again by itself before it.
  await page.addInitScript(() => addEventListener('click', () => (window.name = 'clicked'), true));
  await page.route('**/search-screen-*.js', async (route) =>
    (await page.evaluate(() => window.name)) ? route.continue() : route.abort(),
  );
  await page.route(
    '**/places/*/index.json',
    (route) => route.fulfill({ json: [{ file: 'gone.db', bytes: 1 }] }),
    {
      times: 1,
    },
  );
  await page.goto('/search');
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect(button(page, 'Back')).toBeVisible();
  await button(page, 'Retry').click();
  await field(page).fill('big white');
  await expect(button(page, /^Big White Ski area/)).toBeVisible();
});
