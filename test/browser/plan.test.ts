import type { Page } from '@playwright/test';

import { COLD_WEEK } from '../cold-week';
import { makeForecast, WINNIPEG } from '../forecasts';
import {
  button,
  closeDialog,
  expect,
  goOffline,
  openPlace,
  openTab,
  shown,
  stage,
  test,
  withoutGazetteer,
} from './app';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const openPlan = (page: Page) => openTab(page, 'Plan');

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

async function planColdWeek(page: Page) {
  await stage(page, COLD_WEEK);
  await openPlace(page, WINNIPEG);
  await openPlan(page);
}

test('offline, a bus at −45 and a recess at −27, at two places, each show their own verdict on Place with no tap', async ({
  page,
}) => {
  await stage(page);
  const selkirk = makeForecast({ readingAt: (time) => ({ tempC: time.includes('01-11') ? -31 : -27 }) });
  await page.context().route('**/weather?*lat=50.14*', (route) => route.fulfill({ json: selkirk }));
  await withoutGazetteer(page);
  for (const place of [{ name: 'Selkirk', lat: 50.14, lon: -96.88 }, WINNIPEG]) {
    await openPlace(page, place);
    await button(page, 'Save place').click();
    await expect(shown(page, 'Added to Saved')).toBeVisible();
  }

  // Four taps, and no typing.
  await openPlan(page);
  await button(page, 'Add hours').click();
  await choose(page, 'Recess');
  await save(page);

  await button(page, 'Add hours').click();
  await field(page, 'Name').fill('Bus');
  await field(page, 'From').fill('7:30');
  await button(page, 'Place, Winnipeg').click();
  await choose(page, 'Selkirk');
  await button(page, 'Limit, No limit').click();
  await choose(page, 'Its own limit');
  await field(page, 'Limit').fill('-45');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();

  // A restart that cannot reach the backend, so that both forecasts come from storage.
  await page.route('**/weather?*', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('slider')).toBeVisible();
  const taps = await startAsking(page);
  const [bus, recess] = [button(page, /^Bus Fri 07:30/), button(page, /^Recess Fri 10:15/)];
  await expect(bus).toHaveText(/Selkirk · 3° short of its limit−42°$/);
  await expect(recess).toHaveText(/Past its limit of −27°−33°$/);
  await expect(recess).toBeInViewport({ ratio: 0.9 });
  expect(await taps()).toBe(0);

  await bus.click();
  await expect(button(page, /^(Bus|Recess), /).filter({ has: page.getByTestId('mark-past') })).toHaveText([
    ...Array(4).fill(/^Recess, .*−33°$/),
    /^Bus, Monday 11.*−47°$/,
  ]);
  await button(page, /^Bus, Monday 11/).click();
  await button(page, /^Monday 11 January, 07:30, Past its limit/).click();
  await expect(shown(page, /^Selkirk · Thu/)).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: /07:00.*−47°/ })).toBeInViewport();
});

test('a runner learns offline, in one tap, which hour is least bad', async ({ page }) => {
  await planColdWeek(page);
  await button(page, 'Change the window').click();
  await choose(page, 'Daylight only');
  await save(page);

  const taps = await startAsking(page);
  await expect(shown(page, 'Best time out: Fri 13:30–14:30')).toBeVisible();
  await openPlan(page);
  await expect(page.getByTestId('window')).toContainText([
    'Fri 13:30–14:30',
    'Fri 10:00–11:00',
    'Fri 16:45–17:45',
  ]);
  expect(await taps()).toBe(1);
});

test('a site manager learns offline, in one tap, which days stay short of the limit, and copies that', async ({
  page,
  context,
}) => {
  await planColdWeek(page);
  await button(page, 'Set my limit').click();
  await button(page, 'Change sign').click();
  await page.keyboard.type('30');
  await save(page);
  await addHours(page, 'Site', '7', '4 pm');

  const taps = await startAsking(page);
  await openPlan(page);
  const clear = button(page, /^Site, /).filter({ hasNot: page.getByTestId('mark-past') });
  await expect(clear).toHaveText([/Monday 11/, /Wednesday 13/]);
  await expect(clear.last()).toBeInViewport();
  expect(await taps()).toBe(1);

  // Chromium has a share sheet on some systems only.
  await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share the plan').click();
  await expect(shown(page, 'Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Monday 11 January, worst at 07:00 · 17° short of your limit',
  );
});

test('at 320 points a tap, a drag or the arrow keys read out a cell of the grid, which leads to its day', async ({
  page,
}) => {
  await planColdWeek(page);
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
  await planColdWeek(page);
  await button(page, 'Add hours').click();
  await field(page, 'Name').fill('Night shift');
  await page.goBack();
  await openPlan(page);
  await expect(field(page, 'Name')).toHaveValue('Night shift');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await button(page, 'Add hours').press('Enter');
  await expect(field(page, 'Name')).toHaveValue('');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add hours')).toBeFocused();
});
