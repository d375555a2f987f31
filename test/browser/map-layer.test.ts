import { once } from 'node:events';

import { CATEGORY_FILLS } from '@windchill/core/exposure/colors';

import { button, expect, shown, stage, test, withoutGazetteer } from './app';
import { tileOf } from './layer-tiles';
import { expectPainted, openMap, OUTLINE_LAND, serveTiles } from './map-canvas';

const GAP_COLOR = '#8C8C8C';

test.beforeEach(({ page }) => withoutGazetteer(page));

test("the built server's layer colours the map, over its tiles in both themes, until it is switched off", async ({
  page,
}) => {
  await openMap(page);
  await expectPainted(page, CATEGORY_FILLS.high);
  await expect(page.getByRole('link', { name: 'NOAA GFS' })).toBeVisible();
  const layer = page.getByRole('switch', { name: 'Wind chill colours' });
  await layer.uncheck();
  await expectPainted(page, OUTLINE_LAND);
  await layer.press(' ');
  await serveTiles(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('link', { name: 'Natural Earth' })).toBeHidden();
  await expectPainted(page, CATEGORY_FILLS.high);
});

test('a frame stays until the next has come, and a tile that is not found turns grey, not clear', async ({
  page,
}) => {
  await stage(page);
  await page.route('**/layer/01-08T00/**', tileOf(CATEGORY_FILLS.high));
  const gate = new EventTarget();
  const released = once(gate, 'release');
  await page.route('**/layer/01-08T03/**', (route) => released.then(() => route.fulfill({ status: 404 })));
  await openMap(page);
  await expectPainted(page, CATEGORY_FILLS.high);
  await expect(page.getByRole('link', { name: 'NOAA GFS' })).toBeVisible();

  await page.getByRole('radio', { name: 'Now' }).press('Tab');
  await expect(button(page, 'One hour earlier')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('slider', { name: 'Time' })).toBeFocused();
  for (let hour = 0; hour < 3; hour++) await button(page, 'One hour later').click();
  await expect(shown(page, 'Loading colours…')).toBeVisible();
  await expectPainted(page, CATEGORY_FILLS.high);
  gate.dispatchEvent(new Event('release'));
  await expectPainted(page, GAP_COLOR);
  await expect(shown(page, /^Some colours are missing/)).toBeVisible();

  await page.route('**/layer/01-08T03/**', tileOf(CATEGORY_FILLS.severe));
  await page.clock.fastForward(20_000);
  await expectPainted(page, CATEGORY_FILLS.severe);
});

test('a sheet that leaves the card no room does not hide that the colours failed', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await stage(page);
  await page.route('**/layer', (route) => route.fulfill({ status: 502 }));
  await openMap(page);
  await page.mouse.click(100, 150);
  await expect(page.getByTestId('sheet')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Time' })).toBeHidden();
  await expect(shown(page, /^The colours could not be loaded/)).toBeVisible();
});
