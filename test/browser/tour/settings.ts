import { writeBackup } from '@windchill/core/user/backup';

import { choose, type Leg } from './leg';
import { FULL_USER_DATA } from '../../user-data';
import { button, closeDialog, expect, shown } from '../app';

export const settings: Leg = async ({ page, text: { backup, common, settings }, at }) => {
  await button(page, common.settings).click();
  await choose(page, settings.clocks['12h']);
  await at('Settings');
  for (const name of [settings.widget, ...Object.values(settings.pages)]) {
    await shown(page, name).click();
    await expect(page).toHaveURL(/\/settings\/\w/);
    await at(`Settings, ${name}`);
    await button(page, common.back).click();
  }
  async function importFile(content: string) {
    const chooser = page.waitForEvent('filechooser');
    await shown(page, backup.import).click();
    const buffer = Buffer.from(content);
    await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  }
  await importFile('{}');
  await at('Settings, a refused backup', backup.refused);
  await closeDialog(page, common.close);
  await importFile(writeBackup(FULL_USER_DATA));
  await at('Settings, a backup’s preview', backup.question);
  await closeDialog(page, common.cancel);
  await button(page, settings.deleteAll.name).click();
  await at('Settings, a confirmation', settings.deleteAll.question);
  await closeDialog(page, common.cancel);
};
