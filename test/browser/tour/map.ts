import type { Leg } from './leg';
import { button, comesToRest, expect, openTab } from '../app';

export const map: Leg = async ({ page, text: { common, map, mapLayer, timeControl }, at }) => {
  await openTab(page, common.map);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 62.40123, longitude: -114.51234 });
  await expect(button(page, map.zoomIn)).toBeVisible();
  await at('Map');
  await button(page, map.myLocation).click();
  await expect(page.getByRole('dialog')).toContainText(/Yellowknife.*°/);
  // The sheet grows to hold the weather.
  await comesToRest(page.getByRole('dialog'));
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
