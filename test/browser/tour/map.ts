import type { Leg } from './leg';
import { button, expect, openTab } from '../app';

export const map: Leg = async ({ page, text: { common, map, mapLayer, timeControl }, at }) => {
  await openTab(page, common.map);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 62.40123, longitude: -114.51234 });
  await expect(button(page, map.zoomIn)).toBeVisible();
  await at('Map');
  await button(page, map.myLocation).click();
  await expect(page.getByRole('dialog')).toContainText(/Yellowknife.*°/);
  // The sheet grows to hold the weather, and its buttons are the last to come into sight.
  await expect(button(page, map.open)).toBeInViewport({ ratio: 0.99 });
  await button(page, map.open).click({ trial: true });
  await at('Map, with its sheet');
  await button(page, common.close).click();
  const colours = page.getByRole('switch', { name: mapLayer.toggle });
  await button(page, timeControl.later).click();
  await colours.uncheck();
  await at('Map, an hour on, with the colours off', new RegExp(mapLayer.off));
  await colours.check();
};

export const mapOffline: Leg = async ({ text: { map, mapLayer }, at }) => {
  await at('Map, offline', new RegExp(map.old), new RegExp(`${map.offline}|${mapLayer.offline}`));
};
