import { FIVE_ALERTS } from '../alerts';
import { WINNIPEG } from '../forecasts';
import { button, closeDialog, expect, headline, openPlace, shown, stage, test } from './app';

test.use({ viewport: { width: 375, height: 667 } });

test('five alerts take one row, which leaves the number and its risk in sight and opens them all', async ({
  page,
}) => {
  await stage(page, {}, FIVE_ALERTS);
  await openPlace(page, WINNIPEG);
  const row = button(page, 'Blizzard Warning, until Fri 12:00, 4 more alerts');
  expect((await row.boundingBox()).height).toBeLessThanOrEqual(48);
  const tabs = await page.getByRole('tablist').boundingBox();
  for (const answer of [
    headline(page),
    page
      .getByTestId('hero')
      .getByText(/^High risk/)
      .last(),
  ]) {
    await expect(answer).toBeInViewport({ ratio: 1 });
    const { y, height } = await answer.boundingBox();
    expect(y + height).toBeLessThan(tabs.y);
  }

  await row.click();
  const entries = page.getByRole('dialog').locator('[aria-expanded]');
  await expect(entries).toHaveText([
    /^Blizzard/,
    /^Cold Weather/,
    /^Winter Weather/,
    /^Special/,
    /^Extreme Cold Watch/,
  ]);
  await entries.first().click();
  expect(await shown(page, /^\* WHAT/).innerText()).toBe(
    '* WHAT...Blizzard conditions, with winds gusting as high as 55 mph and wind chills as low as 45 below zero.',
  );
  await closeDialog(page, 'Close');
});

test('a first visit by a link asks for alerts without waiting for the database', async ({
  page,
  context,
}) => {
  await stage(page);
  await context.route('**/*.wasm', () => undefined);
  const asked = page.waitForRequest('**/alerts?*');
  await page.goto('/?lat=49.8844&lon=-97.147');
  expect(new URL((await asked).url()).search).toBe('?lat=49.88&lon=-97.15&lang=en');
});
