import type { Leg } from './leg';
import { button } from '../app';

export const day: Leg = async ({ page, text: { common, day }, at }) => {
  await page.goto('/day/2027-01-09');
  await at('a day', day.hourList);
  await button(page, common.back).click();
};
