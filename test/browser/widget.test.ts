import type { Page } from '@playwright/test';
import { HOUR_MS } from '@windchill/core/forecast/local-time';

import { button, expect, openPlace, openTab, shown, stage, test } from './app';
import { violations } from './inspect';
import { starPlaces } from './saved-places';
import { IQALUIT, makeForecast, NOW_MS, WINNIPEG, YELLOWKNIFE } from '../forecasts';

const tiles = (page: Page) => page.getByTestId(/^(small|medium)-widget$/);
const onBoth = (text: RegExp) => [text, text];

async function openSetUp(page: Page) {
  await button(page, 'Settings').click();
  await shown(page, 'Widget').click();
}

/** Three places are saved, Winnipeg was viewed last, and the widget follows Yellowknife. */
async function followYellowknife(page: Page) {
  await stage(page);
  const colder = makeForecast({ current: { tempC: -30, windKmh: 20 } });
  await page.context().route('**/weather?lat=62.45*', (route) => route.fulfill({ json: colder }));
  await starPlaces(page, [YELLOWKNIFE, IQALUIT, WINNIPEG]);
  await openSetUp(page);
  await page.getByRole('radio', { name: 'Yellowknife' }).click();
  await expect(tiles(page)).toHaveText(onBoth(/Yellowknife−43°C/));
  await button(page, 'Back').click();
}

test('acceptance check 10, widget fallback: deleting the followed place previews the last viewed one', async ({
  page,
}) => {
  await followYellowknife(page);
  await openTab(page, 'Saved');
  await button(page, 'Options for Yellowknife').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await openSetUp(page);
  await expect(tiles(page)).toHaveText(onBoth(/Winnipeg−33°C/));
  await expect(page.getByRole('radio', { name: 'Last viewed place' })).toBeChecked();
});

test('acceptance check 11, delete all data: Saved is empty and the preview asks for a place', async ({
  page,
}) => {
  await followYellowknife(page);
  await button(page, /^Delete all saved places/).click();
  await button(page, 'Delete all').click();
  await openTab(page, 'Saved');
  await expect(shown(page, 'No saved places yet')).toBeVisible();
  await openSetUp(page);
  await expect(tiles(page)).toHaveText(onBoth(/^\D*Open the app to choose a place$/));
  await expect(shown(page, /^Widgets come with the phone app/)).toBeVisible();
});

test('the preview moves on with the clock while it stays open', async ({ page }) => {
  await stage(page, { readingAt: (_, index) => index === 4 && { tempC: -28 } });
  await openPlace(page, WINNIPEG);
  await openSetUp(page);
  await expect(tiles(page)).toHaveText(onBoth(/−33°CWind chill · High.*Updated Thu 18:04/));
  await page.clock.fastForward(4 * HOUR_MS);
  await expect(tiles(page)).toHaveText(onBoth(/−43°C.*Forecast for Thu 22:004\+ h old/));
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`at 320 points, in French and the ${colorScheme} theme`, () => {
    test.use({
      colorScheme,
      locale: 'fr-US',
      timezoneId: 'Asia/Tokyo',
      viewport: { width: 320, height: 800 },
    });

    test('the fullest preview spills no text and has no axe violation', async ({ page }) => {
      await stage(page, {
        asOfMs: NOW_MS - 10 * HOUR_MS,
        readingAt: (_, index) => ({ tempC: -58, windKmh: index % 2 ? 60 : 3 }),
      });
      await openPlace(page, WINNIPEG);
      await button(page, 'Réglages').click();
      await shown(page, 'Widget').click();
      await expect(tiles(page)).toHaveText(onBoth(/−72°F.*Il y a 10\+ h/));

      const spilt = await tiles(page).evaluateAll((all) =>
        all.flatMap((tile) =>
          [...tile.querySelectorAll('[aria-hidden] [dir]')]
            .filter((line) => {
              const [inner, outer] = [line.getBoundingClientRect(), tile.getBoundingClientRect()];
              return (
                line.scrollWidth > line.clientWidth ||
                inner.right > outer.right ||
                inner.bottom > outer.bottom
              );
            })
            .map((line) => line.textContent),
        ),
      );
      expect(spilt).toEqual([]);

      expect(await violations(page)).toEqual([]);
    });
  });
}
