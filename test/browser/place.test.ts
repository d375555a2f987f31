import { HOUR_MS } from '@windchill/core/forecast/local-time';

import { makeAlert, NOW_MS, WINNIPEG } from '../forecasts';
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

test('acceptance check 1, empty first launch: "Choose a place", with no location prompt', async ({
  page,
}) => {
  let asked = 0;
  await page.exposeFunction('asked', () => (asked += 1));
  await page.addInitScript(
    'navigator.geolocation.getCurrentPosition = navigator.geolocation.watchPosition = () => asked()',
  );
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Choose a place' })).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(asked).toBe(0);
  await button(page, 'Use my location').click();
  await expect.poll(() => asked).toBe(1);
});

test('acceptance check 6, coldest hour: the chip names the earliest minimum, in the place’s time', async ({
  page,
}) => {
  await stage(page, { offsetAt: () => -540, readingAt: (time) => /08T0[69]/.test(time) && { tempC: -27 } });
  await openPlace(page, WINNIPEG);
  await expect(shown(page, 'Coldest: Fri 06:00, −42°')).toBeVisible();
  await expect(shown(page, /^Thu 14:0\d \(UTC−9\)$/)).toBeVisible();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('the chart is scrubbed by keys, mouse and finger, and lets the page scroll', async ({
    page,
    context,
  }) => {
    await stage(page, { readingAt: (_, index) => index === 1 && { tempC: -10, windKmh: 0 } });
    await openPlace(page, WINNIPEG);
    const chart = page.getByRole('slider');
    const readout = page.getByTestId('chart-readout');
    const box = () => chart.evaluate((element) => element.getBoundingClientRect().toJSON());
    const { x, y, width } = await box();
    const hourX = (hour: number) => x + (width * hour) / 23;

    await chart.press('ArrowRight');
    await expect(readout).toContainText('19:00 · Air temperature −10°');
    await page.mouse.move(hourX(12), y + 50);
    await expect(readout).toContainText('Fri 06:00 · Wind chill −33°');

    const input = await context.newCDPSession(page);
    async function slide(pointAt: (step: number) => { x: number; y: number }) {
      for (let step = 0; step <= 10; step++) {
        await input.send('Input.dispatchTouchEvent', {
          type: step ? 'touchMove' : 'touchStart',
          touchPoints: [pointAt(step)],
        });
      }
    }
    await slide((step) => ({ x: hourX(8 + step), y: y + 50 }));
    await expect(readout).toContainText('Fri 12:00');
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await slide((step) => ({ x: hourX(8), y: y + 100 - step * 25 }));
    await expect.poll(async () => (await box()).y).toBeLessThan(y - 100);
  });
});

test('a routine’s cell opens its day with the worst hour marked and in sight', async ({ page }) => {
  await stage(page);
  await openPlace(page, WINNIPEG);
  await openTab(page, 'Plan');
  await button(page, 'Recess').click();
  await button(page, 'Save').click();
  await button(page, /^Recess, Friday 8 January/).click();
  await button(page, /^Friday 8 January, worst at 10:15/).click();
  const chosen = page.getByTestId('hour').and(page.locator('[aria-current]'));
  await expect(chosen).toContainText('10:00');
  await expect(chosen).toBeInViewport({ ratio: 1 });
});

test('a page left open through a night’s sleep moves on to this hour’s forecast', async ({
  page,
  context,
}) => {
  await stage(page, { readingAt: (time) => time.includes('T07') && { tempC: -28 } });
  await openPlace(page, WINNIPEG);
  await goOffline(page);
  await context.clock.setSystemTime(NOW_MS + 13 * HOUR_MS);
  await expect(headline(page)).toHaveText('−43°');
  await expect(shown(page, 'Offline – data from Thu 18:04')).toBeVisible();
});

test('a link’s name and an alert’s words stay text', async ({ page }) => {
  const name = '<img src=x> 50%25 & Été+';
  await stage(page, {}, [makeAlert()]);
  await openPlace(page, { ...WINNIPEG, name });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  await button(page, /Extreme Cold Warning/).click();
  await expect(shown(page, 'Cover <all> skin.')).toBeVisible();
});

test('a bad link ends on a screen with a way forward', async ({ page }) => {
  for (const link of ['/?lat=91&lon=0', `/?lat=1&lon=2&name=${'x'.repeat(10_000)}`, '/no/such/page']) {
    await page.goto(link);
    await button(page, 'Go to the start').click();
    await expect(page.getByRole('heading', { name: 'Choose a place' })).toBeVisible();
  }
});

test('the newest tab takes the stored data over, and the older one offers "Use here"', async ({
  page,
  context,
}) => {
  await withoutGazetteer(page);
  await openPlace(page, WINNIPEG);
  await button(page, 'Save place').click();
  const newer = await context.newPage();
  await newer.goto('/');
  await expect(button(newer, 'Remove from Saved')).toBeVisible();
  await expect(shown(page, /^Your places are still stored/)).toBeVisible();
  await button(page, 'Use here').click();
  await expect(button(page, 'Remove from Saved')).toBeVisible();
  await expect(button(newer, 'Use here')).toBeVisible();
});

test('by keyboard, focus moves into a screen and back, and Ctrl-Z undoes a removal', async ({ page }) => {
  await withoutGazetteer(page);
  await stage(page);
  await openPlace(page, WINNIPEG);
  await button(page, /^Friday 8 January/).press('Enter');
  await expect(page.getByRole('heading', { name: 'Friday 8 January' })).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(button(page, /^Friday 8 January/)).toBeFocused();

  await button(page, 'Save place').press('Enter');
  await expect(shown(page, 'Added to Saved')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.keyboard.press('Control+z');
  await expect(button(page, 'Remove from Saved')).toBeFocused();
});

test('a chosen theme colours the page before the app’s code has run', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await page.route('**/index-*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(10, 18, 28)');
});
