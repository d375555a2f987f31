import type { Page } from '@playwright/test';

import { COLD_WEEK } from '../cold-week';
import { WINNIPEG } from '../forecasts';
import { button, closeDialog, expect, goOffline, openPlace, openTab, shown, stage, test } from './app';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const openPlan = (page: Page) => button(page, /^Mildest hour/).click();

const save = (page: Page) => closeDialog(page, 'Save');

async function addHours(page: Page, name: string, from: string, to: string) {
  await button(page, 'Add hours').click();
  await field(page, 'Name').fill(name);
  await field(page, 'From').fill(from);
  await field(page, 'To (optional)').fill(to);
  await save(page);
}

/** Returns to Place, cuts the network, and gives the function that counts the taps from there. */
async function startAsking(page: Page) {
  await openTab(page, 'Place');
  await goOffline(page);
  await expect(shown(page, 'Offline – data from 18:04')).toBeVisible();
  const taps = await page.evaluateHandle(() => {
    const events: Event[] = [];
    addEventListener('pointerdown', (event) => events.push(event), true);
    return events;
  });
  return () => taps.evaluate((events) => events.length);
}

test.beforeEach(async ({ page }) => {
  await stage(page, COLD_WEEK);
  await openPlace(page, WINNIPEG);
  await openPlan(page);
});

test('a parent learns offline, in one tap, that 08:00 tomorrow is past their limit', async ({ page }) => {
  await button(page, 'Set my limit').click();
  await choose(page, 'Children');
  await save(page);
  await addHours(page, 'School run', '8', '');

  const taps = await startAsking(page);
  await expect(shown(page, 'Past your limit Fri 03:00–10:00')).toBeVisible();
  await openPlan(page);
  await expect(shown(page, 'Tomorrow: past your limit')).toBeInViewport();
  await expect(shown(page, 'Offline – data from 18:04')).toBeInViewport();
  expect(await taps()).toBe(1);
});

test('a runner learns offline, in one tap, which hour is least bad', async ({ page }) => {
  await button(page, 'Change the window').click();
  await choose(page, 'Daylight only');
  await save(page);

  const taps = await startAsking(page);
  await expect(shown(page, 'Mildest hour: Fri 14:00')).toBeVisible();
  await openPlan(page);
  await expect(page.getByTestId('window')).toContainText([
    'Fri 14:00–15:00',
    'Fri 10:00–11:00',
    'Fri 11:00–12:00',
  ]);
  expect(await taps()).toBe(1);
});

test('a site manager learns offline, in one tap, which days stay short of the limit, and copies that', async ({
  page,
  context,
}) => {
  await button(page, 'Set my limit').click();
  await choose(page, 'Work');
  await button(page, 'Change sign').click();
  await page.keyboard.type('30');
  await save(page);
  await addHours(page, 'Site', '7', '4 pm');

  const taps = await startAsking(page);
  await openPlan(page);
  await expect(shown(page, 'Not past your limit: Mon 11, Wed 13, Thu 14, Fri 15')).toBeInViewport();
  expect(await taps()).toBe(1);

  // Chromium has a share sheet on some systems only.
  await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share the plan').click();
  await expect(shown(page, 'Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Monday 11 January: not past your limit',
  );
});

test('at 320 points a tap, a drag or the arrow keys read out a cell of the grid, which leads to its day', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const grid = page.getByRole('slider', { name: /^Ten days by the hour/ });
  const readout = page.getByTestId('grid-readout');
  await expect(page.locator('svg[viewBox^="0 0 206 "]')).toBeVisible();
  const friday = (hour: number) => ({ position: { x: ((hour + 0.5) * 206) / 24, y: 55 } });

  await grid.click(friday(9));
  await expect(readout).toContainText(/Fri 8, 09:00.*Wind chill −33° · High risk · Sunrise/);
  await page.mouse.down();
  for (const hour of [11, 13, 14]) await grid.hover(friday(hour));
  await page.mouse.up();
  await expect(readout).toContainText(/Fri 8, 14:00.*Daylight/);
  for (const key of ['ArrowDown', 'End', 'ArrowRight']) await grid.press(key);
  await expect(grid).toHaveAttribute('aria-valuetext', /^Sun 10, 00:00, Wind chill minus 13/);
  await readout.click();
  await expect(page.getByRole('heading', { name: 'Sunday 10 January' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(24);
});

test('what was typed outlasts the browser’s back button, and Escape asks before dropping it', async ({
  page,
}) => {
  await button(page, 'Add hours').click();
  await field(page, 'Name').fill('Night shift');
  await page.goBack();
  await openPlan(page);
  await button(page, 'Add hours').click();
  await expect(field(page, 'Name')).toHaveValue('Night shift');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await expect(button(page, 'Add hours')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Name')).toHaveValue('');
});
