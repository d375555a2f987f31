import type { Page } from '@playwright/test';

import { WINNIPEG } from '../forecasts';
import { button, expect, headline, openPlace, shown, test } from './app';

const UNREADABLE = 'Your stored data could not be read';

/** Overwrites the later part of each of SQLite's files, from a page that does not hold them. */
async function damageFiles(page: Page) {
  await page.goto('/health');
  await expect(() =>
    page.evaluate(async () => {
      for await (const folder of (await navigator.storage.getDirectory()).values()) {
        for await (const file of folder.values()) {
          const { size } = await file.getFile();
          const writer = await file.createWritable({ keepExistingData: true });
          await writer.write({ type: 'write', position: 4_096, data: new Uint8Array(size - 4_096).fill(7) });
          await writer.close();
        }
      }
    }),
  ).toPass();
}

test('the first save asks the browser to keep the data, and a damaged database can be started over', async ({
  page,
}) => {
  await openPlace(page, WINNIPEG);
  const asked = await page.evaluateHandle(() => {
    const calls: unknown[] = [];
    navigator.storage.persist = async () => calls.push(1) > 0;
    return calls;
  });
  await button(page, 'Save place').click();
  await expect(shown(page, 'Added to Saved')).toBeVisible();
  expect(await asked.jsonValue()).toHaveLength(1);

  await damageFiles(page);
  await page.goto('/');
  await expect(shown(page, UNREADABLE)).toBeVisible();
  await button(page, 'Start over').click();
  await button(page, 'Erase and start over').click();
  await expect(shown(page, 'Choose a place')).toBeVisible();
});

test('a first visit that ran out of room recovers by itself once there is plenty', async ({
  origin,
  playwright,
  launchOptions,
}) => {
  // Only a profile on disk reserves a megabyte for each open file.
  const profile = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await profile.newPage();
  const browser = await profile.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 900_000 });
  await page.goto('/?lat=60&lon=10&name=Hut');
  await expect(shown(page, UNREADABLE)).toBeVisible();

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await button(page, 'Try again').click();
  await expect(headline(page)).toHaveText('−33°');
  await button(page, 'Save place').click();
  await expect(shown(page, 'Added to Saved')).toBeVisible();
  await profile.close();
});
