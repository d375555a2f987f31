import { execSync } from 'node:child_process';

import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';

import { launchOptions, phone } from '../browser/chromium';
import { startProduction } from '../browser/production';

// The browser tests run on a quicker build, with another minifier.
test('what `npm run build` makes finds a place, and shows its number and the map', async () => {
  execSync('npm run build', { env: { ...process.env, NODE_ENV: 'production' } });
  const server = await startProduction();
  const browser = await chromium.launch(launchOptions);
  onTestFinished(async () => void (await Promise.all([browser.close(), server.stop()])));

  const page = await browser.newPage(phone);
  await page.goto(`${server.origin}/search`);
  await page.getByLabel('Search places').fill('winnipeg');
  await page.keyboard.press('Enter');
  expect(await page.getByTestId('headline').innerText()).toBe('−33°');
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('link', { name: 'NOAA GFS' }).waitFor();
  expect(await page.pageErrors()).toEqual([]);
});
