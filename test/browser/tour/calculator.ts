import { choose, field, type Leg } from './leg';
import { button, openTab } from '../app';

export const calculator: Leg = async ({ page, text: { calculator, common }, at }) => {
  await openTab(page, common.calculator);
  await field(page, calculator.temperature).fill('-200');
  await at('Calculator, with an error', calculator.prompt);
  await field(page, calculator.temperature).fill('-94');
  await field(page, calculator.windSpeed).fill('200');
  await button(page, calculator.onTheMove).click();
  await choose(page, calculator.activity.snowmobile);
  await at('Calculator, on the move');
};
