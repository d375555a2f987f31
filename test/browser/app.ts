import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { Alert } from '@windchill/core/forecast/alerts';
import type { Place } from '@windchill/core/places/place';

import { makeForecast, NOW_MS, type Scene } from '../forecasts';
import { makeLayer } from '../layer';
import { tileOf } from './layer-tiles';
import { startProduction } from './production';

export { expect };

/** Runs against the production build, and fails on any uncaught error or breach of its security policy. */
export const test = base.extend<object, { origin: string }>({
  origin: [
    async ({ browserName: _ }, provide) => {
      const { origin, stop } = await startProduction();
      await provide(origin);
      await stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, provide) => provide(origin),
  context: async ({ context }, provide) => {
    const faults: string[] = [];
    context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
    context.on('console', (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()));
    await provide(context);
    expect(faults).toEqual([]);
  },
});

/** Starts the page's clock at `NOW_MS`, and answers for the backend with this weather and these alerts. */
export async function stage(page: Page, scene: Scene = {}, alerts: Alert[] = []) {
  await page.clock.install({ time: NOW_MS });
  await answerForBackend(page, scene, alerts);
}

export async function answerForBackend(page: Page, scene: Scene, alerts: Alert[]) {
  const context = page.context();
  const forecast = makeForecast(scene);
  await context.route('**/weather?*', (route) => route.fulfill({ json: forecast }));
  await context.route('**/layer', (route) => route.fulfill({ json: makeLayer(NOW_MS) }));
  await context.route('**/layer/**/*.png', tileOf('transparent'));
  await context.route('**/alerts?*', (route) =>
    route.fulfill({ json: { covered: true, checkedAt: forecast.asOf, alerts } }),
  );
}

/** Saving a place or opening the map starts its download, which takes seconds. Points then go by their coordinates. */
export const withoutGazetteer = (page: Page) => page.context().route('**/*.db', (route) => route.abort());

/** Cuts the network, staged answers included. */
export async function goOffline(page: Page) {
  await page.context().unrouteAll();
  await page.context().setOffline(true);
}

export const headline = (page: Page) => page.getByTestId('headline').filter({ visible: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const linkTo = ({ lat, lon, name }: Place) =>
  `/?lat=${lat}&lon=${lon}&name=${encodeURIComponent(name)}`;

/** Opens an address in the running app, as the browser's Forward does. A page load costs seconds. */
export function followLink(page: Page, address: string) {
  return page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
}

export async function openPlace(page: Page, place: Place) {
  await page.goto(linkTo(place));
  await expect(headline(page)).toBeVisible();
  await expect(page.getByRole('slider')).toBeVisible();
}

/** Waits for focus to return too, since that can scroll the page under the next click. */
export async function closeDialog(page: Page, buttonName: string) {
  await button(page, buttonName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.locator('#root :focus')).toBeVisible();
}

/** Counts frames, not time, so that a busy machine cannot make a moving element seem still. */
export function comesToRest(target: Locator) {
  return target.evaluate(async (element) => {
    for (let still = 0, last = ''; still < 15;) {
      await new Promise(requestAnimationFrame);
      const box = JSON.stringify(element.getBoundingClientRect());
      still = box === last ? still + 1 : 0;
      last = box;
    }
  });
}
