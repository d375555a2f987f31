import { field, type Leg } from './leg';
import { button } from '../app';

export const search: Leg = async ({ page, text: { common, search }, at }) => {
  await button(page, common.search).click();
  await at('Search, empty', search.hint);
  await field(page, search.field).fill('qqqqqqqq');
  await at('Search, nothing found', search.none);
  await field(page, search.field).fill('saint paul');
  await at('Search, results', 'Saint Paul');
};
