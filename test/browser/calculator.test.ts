import type { Page } from '@playwright/test';

import { button, expect, goOffline, headline, openTab, shown, test } from './app';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });

test('acceptance check 2, calculator, basic result: offline, −20 and 30 give −33 and High', async ({
  page,
}) => {
  const chunk = page.waitForEvent('requestfinished', (request) => request.url().includes('deferred'));
  await page.goto('/');
  await chunk;
  await goOffline(page);
  await openTab(page, 'Calculator');
  await button(page, 'Change sign').click();
  await page.keyboard.type('20');
  await field(page, 'Wind speed').fill('30');
  await expect(headline(page)).toHaveText('−33°');
  await expect(shown(page, 'High risk: skin can freeze in 10–30 min')).toBeVisible();
});

test('acceptance check 3, calculator, out of range: 15 °C gives the reason and no category', async ({
  page,
}) => {
  await page.goto('/calculator');
  await field(page, 'Temperature').fill('15');
  await field(page, 'Wind speed').fill('20');
  await expect(shown(page, 'Not applicable: above 10 °C')).toBeVisible();
  await expect(page.getByTestId('hero')).not.toContainText('risk');
});

test('a tapped activity’s result is in sight, with its note on strong wind', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/calculator');
  await field(page, 'Temperature').fill('-20');
  await field(page, 'Wind speed').fill('30');
  await button(page, 'On the move').click();
  const snowmobile = page.getByRole('radio', { name: 'Snowmobile' });
  await snowmobile.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await snowmobile.click();
  await expect(shown(page, /^High risk · .*skin can freeze sooner/)).toBeInViewport({ ratio: 1 });
});
