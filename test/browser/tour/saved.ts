import { type Leg, LONGEST_NAME } from './leg';
import { button, closeDialog, openTab } from '../app';

export const savedEmpty: Leg = async ({ page, text: { common, saved }, at }) => {
  await openTab(page, common.saved);
  await at('Saved, empty', saved.empty);
};

export const savedOffline: Leg = async ({ page, text: { common, saved }, at }) => {
  await openTab(page, common.saved);
  await at('Saved, offline and stale', LONGEST_NAME);
  await button(page, saved.mildestFirst).click();
  await page.getByRole('radio').nth(2).click();
  await at('Saved, mildest first at a chosen time', new RegExp(saved.mildestFirst, 'i'));
  await button(page, saved.options(LONGEST_NAME)).click();
  await at('Saved, a row’s menu', saved.rename);
  await button(page, saved.rename).click();
  await at('Saved, renaming');
  await closeDialog(page, common.cancel);
};
