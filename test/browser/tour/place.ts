import { DAY_MS } from '@windchill/core/forecast/local-time';

import { type Leg, LONGEST_NAME } from './leg';
import { IQALUIT, makeForecast, NOW_MS, WINNIPEG } from '../../forecasts';
import { THREE_STATIONS } from '../../stations';
import { button, closeDialog, expect, followLink, headline, linkTo, openPlace, openTab } from '../app';

export const placeFromSearch: Leg = async ({ page, text: { common, weather }, at }) => {
  await page.route(
    '**/weather?*',
    (route) => at('Place, loading').finally(() => route.fulfill({ status: 502 })),
    { times: 1 },
  );
  await button(page, /^Saint Paul/)
    .first()
    .click();
  await at('Place, failed', weather.unavailable);
  const warm = makeForecast({ readingAt: () => ({ tempC: 41 }) });
  await page.route('**/weather?*', (route) => route.fulfill({ json: warm }), { times: 1 });
  await button(page, common.retry).click();
  await at('Place, too warm', new RegExp(weather.tooWarm('')));
};

export const place: Leg = async ({ page, text: { common, guidance, height, measured, place }, at }) => {
  await page.route('**/observations?*', (route) => route.fulfill({ json: THREE_STATIONS }), { times: 1 });
  await openPlace(page, { ...WINNIPEG, name: LONGEST_NAME });
  await button(page, /Extreme Cold Warning/).click();
  await at('The list of alerts', 'Cover <all> skin.');
  await closeDialog(page, common.close);
  await button(page, new RegExp(guidance.whatToDo)).click();
  await button(page, new RegExp(measured.measuredAt('Winnipeg'))).click();
  await page.getByRole('slider').press('End');
  await at('Place, with an alert, the advice, stations and a readout');
  await button(page, new RegExp(height.setOne)).click();
  await page.getByLabel(height.height, { exact: true }).fill('99999');
  await at('Place, a height out of range', height.explanation);
  await closeDialog(page, common.cancel);
  await button(page, place.savePlace).click();
  await at('Place, with a toast', common.saveOutcome.saved);
};

export const placeOffline: Leg = async ({ page, text: { common, place, weather }, at }) => {
  await openTab(page, common.place);
  await at('Place, offline, stale and too calm', weather.tooCalm);
  await page.clock.setSystemTime(NOW_MS + 12 * DAY_MS);
  await expect(headline(page)).toBeHidden();
  await at('Place, run out', weather.runOut, place.runOutBody);
};

export const placeUnchecked: Leg = async ({ page, text: { alert }, at }) => {
  await page.route('**/alerts?*', (route) => route.fulfill({ status: 502 }));
  await followLink(page, linkTo(IQALUIT));
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(button(page, alert.retry)).toBeVisible();
  await at('Place, a failed alert check', alert.failed);
};
