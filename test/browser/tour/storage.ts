import type { Leg } from './leg';
import { button } from '../app';
import { damageFiles } from '../stored-files';

export const secondTab: Leg = async ({ page, text: { shell }, at }) => {
  const newer = await page.context().newPage();
  await newer.goto('/nowhere');
  await at('Open in another tab', shell.elsewhere.title, shell.elsewhere.retry);
  await newer.close();
};

export const unreadableStorage: Leg = async ({ page, text: { shell }, at }) => {
  await damageFiles(page);
  await page.goto('/');
  await at('Unreadable storage', shell.unreadable.body, shell.startOver.name);
  await button(page, shell.startOver.name).click();
  await at('Unreadable storage, about to start over', shell.startOver.question);
};
