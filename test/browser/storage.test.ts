import { readFile } from 'node:fs/promises';

import { writeBackup } from '@windchill/core/user/backup';

import { WINNIPEG } from '../forecasts';
import { FULL_USER_DATA } from '../user-data';
import { button, expect, headline, openPlace, openTab, shown, test, withoutGazetteer } from './app';
import { violations } from './inspect';
import { damageFiles } from './stored-files';

const UNREADABLE = 'Your stored data could not be read';

test.beforeEach(({ page }) => withoutGazetteer(page));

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
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect.poll(() => violations(page)).toEqual([]);
  await button(page, 'Erase and start over').click();
  await expect(shown(page, 'Choose a place')).toBeVisible();
});

test('when the code that reads the data fails to download, erasing is not offered', async ({
  page,
  context,
}) => {
  await openPlace(page, WINNIPEG);
  await button(page, 'Save place').click();
  await expect(shown(page, 'Added to Saved')).toBeVisible();
  for (const code of ['**/*.wasm', '**/database-*.js', '**/worker-*.js']) {
    await context.route(code, (route) => route.abort());
    await page.goto('/');
    await expect(shown(page, /could not be loaded\. Check your connection/)).toBeVisible();
    await expect(button(page, 'Start over')).toBeHidden();
    await context.unroute(code);
    await button(page, 'Try again').click();
    await expect(button(page, 'Remove from Saved')).toBeVisible();
  }
});

test('without SQLite’s worker a search fails rather than hangs, and Retry mends it', async ({
  page,
  context,
}) => {
  await context.route('**/worker-*.js', (route) => route.abort());
  await page.goto('/');
  await button(page, 'Continue without stored data').click();
  await button(page, 'Search').click();
  await expect(shown(page, /^The list of places could not be loaded/)).toBeVisible();
  await context.unrouteAll();
  await Promise.all([page.waitForEvent('load'), button(page, 'Retry').click()]);
  await page.getByLabel('Search places').fill('toronto');
  await expect(button(page, /^Toronto.*Ontario/).first()).toBeVisible();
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

test('a backup saved again by Notepad is imported, stored, and exported the same', async ({ page }) => {
  async function pick(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, /^Import a backup/).click();
    await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  }
  const original = writeBackup(FULL_USER_DATA);

  await page.goto('/settings');
  await pick(Buffer.from(original.padEnd(1_000_001)));
  await expect(shown(page, /^It is over 1 MB/)).toBeVisible();
  await button(page, 'Close').click();
  await pick(Buffer.from(`\ufeff${original.replaceAll('\n', '\r\n')}`, 'utf16le'));
  await button(page, 'Import').click();
  await expect(shown(page, 'Backup imported')).toBeVisible();

  await page.reload();
  const download = page.waitForEvent('download');
  await button(page, /^Export a backup/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(original);
});

test('a first visit shows its number without SQLite, and a reload loses nothing that was changed meanwhile', async ({
  page,
  context,
}) => {
  await context.route('**/*.wasm', () => undefined);
  await openPlace(page, WINNIPEG);
  await expect(headline(page)).toHaveText('−33°');
  await button(page, 'Save place').click();
  await openTab(page, 'Calculator');
  await page.getByRole('radio', { name: '°F' }).click();
  await page.goto('/health');
  await context.unroute('**/*.wasm');

  await page.goto('/');
  await expect(headline(page)).toHaveText('−27°');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['appearance']);

  // The database alone proves that this is no first visit.
  await page.evaluate(() => localStorage.clear());
  await page.goto('/?lat=60&lon=10&name=Hut');
  expect(await headline(page).innerText()).toBe('−27°');
  await openTab(page, 'Saved');
  await expect(page.getByTestId('saved-name')).toHaveText(['Winnipeg']);
});
