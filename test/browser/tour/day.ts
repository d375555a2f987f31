import type { Leg } from './leg';
import { button, followLink } from '../app';

export const day: Leg = async ({ page, text: { chart, common, day }, at }) => {
  await followLink(page, '/day/2027-01-09');
  await at('a day', day.hourList, new RegExp(`^${chart.limit.windChill('')}`));
  await button(page, common.back).click();
};
