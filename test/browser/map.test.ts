import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';

import {
  button,
  expect,
  goOffline,
  headline,
  openPlace,
  openTab,
  shown,
  stage,
  test,
  withoutGazetteer,
} from './app';
import { violations } from './inspect';
import { expectPainted, openMap, OUTLINE_LAND, serveTiles, TILE_GROUND, TILE_SERVER } from './map-canvas';
import { WINNIPEG } from '../forecasts';

const sheet = (page: Page) => page.getByRole('dialog');
const title = (page: Page) => sheet(page).getByRole('heading');

/** The map takes in pointer events once a frame. */
const nextFrame = (page: Page) =>
  page.evaluate('new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))');

test.beforeEach(async ({ page }) => {
  await stage(page);
  await withoutGazetteer(page);
});

test('acceptance check 5, map tap: the Arctic gives coordinates and a wind chill, and Open shows Place', async ({
  page,
}) => {
  await openMap(page);
  await page.mouse.click(120, 60);
  await expect(title(page)).toHaveText(/^8\d\.\d\d°N \d+\.\d\d°W$/);
  await expect(sheet(page)).toContainText('High risk · Air −20°−33°');
  const name = await title(page).innerText();
  await button(page, 'Open').click();
  await expect(headline(page)).toHaveText('−33°');
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
});

test('acceptance check 9, location denied: the notice shows, and the map still works', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openMap(page);
  await button(page, 'My location').click();
  await expect(shown(page, 'Location off – enable in system settings')).toBeVisible();
  await page.mouse.click(120, 300);
  await expect(sheet(page)).toContainText('−33°');
});

test('the map loads only when opened, at the last viewed place, where a saved point becomes a marker', async ({
  page,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  const mapFiles = () => requests.filter((url) => /engine|maplibre|openfreemap/.test(url));
  await openPlace(page, WINNIPEG);
  expect(mapFiles()).toEqual([]);
  await openTab(page, 'Map');
  await button(page, 'Pin the centre of the map').click();
  expect(mapFiles()).not.toEqual([]);
  await button(page, 'Save').click();
  await button(page, 'Close').click();

  const marker = button(page, /^49.88°N 97.15°W, wind chill minus 33, high risk/);
  expect((await marker.boundingBox())?.height).toBeGreaterThanOrEqual(44);
  await marker.click({ position: { x: 4, y: 4 } });
  await expect(title(page)).toHaveText('49.88°N 97.15°W');
  await button(page, 'Already saved').click();
  expect(await violations(page)).toEqual([]);
});

test('field case: by keyboard, focus moves to the sheet’s title, one statement is spoken, and Escape returns', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark', reducedMotion: 'reduce' });
  await serveTiles(page);
  await openMap(page);
  const map = page.getByRole('region', { name: /^World map/ });
  await map.press('ArrowLeft');
  await map.press('Enter');
  await expect(title(page)).toBeFocused();
  await expect(title(page)).toHaveText('55.00°N 99.86°W');
  await expect(sheet(page).getByRole('status').first()).toHaveText(
    'wind chill minus 33, high risk, Air minus 20',
  );
  await expect(button(page, 'Open')).toBeInViewport({ ratio: 1 });
  expect(await violations(page)).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toBeHidden();
  await expect(map).toBeFocused();
});

test('of quick taps the last wins, and beyond the date line its longitude is wrapped', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.route(/\/weather\?.*lon=-/, () => undefined);
  await openMap(page);
  for (let drag = 0; drag < 2; drag++) {
    await page.mouse.move(20, 400);
    await page.mouse.down();
    await page.mouse.move(230, 400, { steps: 3 });
    await nextFrame(page);
    await page.mouse.up();
    await nextFrame(page);
  }
  await expect(sheet(page)).toBeHidden();
  await page.mouse.click(300, 300);
  await page.mouse.click(90, 300);
  await expect(title(page)).toHaveText(/ 15\d\.\d\d°E$/);
  await expect(sheet(page)).toContainText('−33°');
  await expect(page.getByTestId('pin')).toBeInViewport();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a double tap or a double click only zooms', async ({ page, context }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openMap(page);
    const touch = await context.newCDPSession(page);
    async function doubleTap() {
      const startS = Date.now() / 1000;
      for (const [index, type] of (['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const).entries()) {
        const touchPoints = type === 'touchStart' ? [{ x: 120, y: 300 }] : [];
        await touch.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: startS + index * 0.05 });
      }
    }
    for (const [index, zoom] of [doubleTap, () => page.mouse.dblclick(120, 300)].entries()) {
      await Promise.all([page.waitForRequest(`**/layer/*/${4 + index}/*/*.png`), zoom()]);
      await page.clock.fastForward(1000);
      await nextFrame(page);
      await expect(page.getByTestId('pin')).toHaveCount(0);
    }
  });

  test('a pin under the sheet is brought into view, and dragging the sheet down closes it', async ({
    page,
    context,
  }) => {
    await openMap(page);
    await page.touchscreen.tap(100, 490);
    await expect.poll(async () => (await page.getByTestId('pin').boundingBox())?.y).toBeLessThan(400);
    await button(page, 'Open').tap({ trial: true });
    const touch = await context.newCDPSession(page);
    // From its top, and far enough to close it with no speed, which a drag lacks on a busy machine.
    const top = Number((await sheet(page).boundingBox())?.y) - 5;
    for (const y of [top, top + 20, top + 40, 720, 830, 840]) {
      const type = y === top ? 'touchStart' : 'touchMove';
      await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 250, y }] });
      await nextFrame(page);
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(sheet(page)).toHaveCount(0);
  });
});

test('offline, the outline stays and a banner points to the Calculator; tiles come with the network', async ({
  page,
  context,
}) => {
  await openMap(page);
  await page.getByRole('switch', { name: 'Wind chill colours' }).uncheck();
  await expectPainted(page, OUTLINE_LAND);
  await goOffline(page);
  await expect(shown(page, /^Offline – .*Calculator/)).toBeVisible();
  await expect(button(page, 'Calculator')).toBeVisible();
  await serveTiles(page);
  await context.setOffline(false);
  await expectPainted(page, TILE_GROUND.positron);
  await expect(page.getByRole('link', { name: '© OpenStreetMap' })).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectPainted(page, TILE_GROUND.dark);
});

test('the outline returns when tiles fail, and when they hang', async ({ page }) => {
  await serveTiles(page);
  await openMap(page);
  for (const status of [503, null]) {
    await expectPainted(page, TILE_GROUND.positron);
    await expect(page.getByRole('link', { name: 'Natural Earth' })).toBeHidden();
    await page.route(`${TILE_SERVER}/**/*.pbf`, (route) => status && route.fulfill({ status }));
    await button(page, 'Zoom in').click();
    await expectPainted(page, OUTLINE_LAND);
    await serveTiles(page);
    await page.clock.fastForward(MINUTE_MS);
  }
});

test('a map that could not be loaded offers a retry, and without WebGL it says so and offers Search', async ({
  page,
}) => {
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await page.route('**/engine-*.js', (route) => route.abort(), { times: 1 });
  await page.goto('/map');
  await button(page, 'Retry').click();
  await expect(shown(page, 'This browser cannot draw the map')).toBeVisible();
  await button(page, 'Search').click();
  await expect(page.getByLabel('Search places')).toBeFocused();
});
