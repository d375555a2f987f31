import { field, type Leg } from './leg';
import { button } from '../app';

export const search: Leg = async ({ page, text: { common, search }, at }) => {
  await button(page, common.search).click();
  await at('Search, empty', search.hint);
  await field(page, search.field).fill('https://maps.app.goo.gl/Xy12');
  await at('Search, a shortened link', search.shortened.title);
  await field(page, search.field).fill('katahdin, yukon');
  await at('Search, only guesses', search.notIn('Yukon'));
  await field(page, search.field).fill('saint paul');
  await at('Search, results', 'Saint Paul');
};
