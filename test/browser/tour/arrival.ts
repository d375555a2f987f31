import { choose, type Leg } from './leg';
import { button, followLink } from '../app';

export const arrival: Leg = async ({ page, text: { common, place, shell }, at }) => {
  await page.goto('/nowhere');
  await at('an unknown route', shell.notFound.title);
  await followLink(page, '/?lat=99&lon=0');
  await at('a bad link', place.badLink);
  await button(page, common.goToStart).click();
  await page.context().grantPermissions([]);
  await choose(page, '°F');
  await button(page, common.useMyLocation).click();
  await at('first launch, location denied', common.location.denied);
};
