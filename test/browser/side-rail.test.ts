import { WINNIPEG } from '../forecasts';
import { button, expect, openPlace, openTab, stage, test } from './app';

test.use({ viewport: { width: 1200, height: 800 } });

test('the side rail stays beside a day, a Settings page and Plan, and leads out of them', async ({
  page,
}) => {
  const selected = page.getByRole('tab', { selected: true });
  await stage(page);
  await openPlace(page, WINNIPEG);
  await button(page, /^Friday 8 January/).click();
  await expect(page).toHaveURL(/\/day\/2027-01-08/);
  await expect(page.getByRole('tab')).toHaveText(['Place', 'Plan', 'Map', 'Saved', 'Calculator', 'Settings']);
  await expect(selected).toHaveText('Place');
  await openTab(page, 'Settings');
  await button(page, /^Privacy/).click();
  await expect(page).toHaveURL('/settings/privacy');
  await expect(selected).toHaveText('Settings');
  await openTab(page, 'Plan');
  await expect(page.getByRole('heading', { name: 'Plan', level: 1 })).toBeVisible();
  await expect(selected).toHaveText('Plan');
});
