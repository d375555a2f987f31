import { field, type Leg } from './leg';
import { button } from '../app';

export const search: Leg = async ({ page, text: { common, search }, at }) => {
  const firstPiece = new Promise<() => Promise<void>>((hold) => {
    void page.route(/\/[\da-f]{16}\.db$/, (route) => hold(() => route.continue()), { times: 1 });
  });
  await button(page, common.search).click();
  await at('Search, empty', search.hint);
  await field(page, search.field).fill('winnipeg');
  await at('Search, only large towns so far', search.restComing);
  const letItCome = await firstPiece;
  await letItCome();
  await field(page, search.field).fill('https://maps.app.goo.gl/Xy12');
  await at('Search, a shortened link', search.shortened.title);
  await field(page, search.field).fill('katahdin, yukon');
  await at('Search, only guesses', search.notIn('Yukon'));
  await field(page, search.field).fill('saint paul');
  await at('Search, results', 'Saint Paul');
};

export const searchAgain: Leg = async ({ page, text: { common, search }, at }) => {
  await button(page, common.search).click();
  await at('Search, with recent places', search.clearRecent);
  await button(page, common.back).click();
};
