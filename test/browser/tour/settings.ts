import { choose, type Leg } from './leg';
import { button, closeDialog, expect, shown } from '../app';

export const settings: Leg = async ({ page, text: { common, settings }, at }) => {
  await button(page, common.settings).click();
  await choose(page, settings.clocks['12h']);
  await at('Settings');
  for (const name of [settings.widget, ...Object.values(settings.pages)]) {
    await shown(page, name).click();
    await expect(page).toHaveURL(/\/settings\/\w/);
    await at(`Settings, ${name}`);
    await button(page, common.back).click();
  }
  await button(page, settings.deleteAll.name).click();
  await at('Settings, a confirmation', settings.deleteAll.question);
  await closeDialog(page, common.cancel);
};
