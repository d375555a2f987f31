import type { Page } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Language } from '@windchill/core/languages';

import {
  button,
  closeDialog,
  expect,
  goOffline,
  headline,
  openPlace,
  openTab,
  shown,
  stage,
  test,
} from './app';
import { catalogues } from './catalogues';
import { makeAlert, makeForecast, NOW_MS, type Scene, WINNIPEG } from '../forecasts';

const {
  calculatorText,
  commonText,
  guidanceText,
  mapText,
  placeText,
  planText,
  formText,
  savedText,
  searchText,
  settingsText,
  shellText,
  weatherText,
} = catalogues;

const LONGEST_NAME = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch W';

/** The longest numbers first, then every category, with calm, warm and missing hours. */
const EVERY_WEATHER: Scene = {
  readingAt(_, index) {
    if (index % 40 === 9) return null;
    return {
      tempC: Math.min(15, -76 + index / 2),
      windKmh: index % 7 === 3 ? 4.7 : 188 / (1 + index),
      gustKmh: 240,
    };
  },
};

type Look = (stop: string) => Promise<void>;
type Leg = (
  page: Page,
  language: Language,
  at: (stop: string, sign?: string) => Promise<void>,
) => Promise<void>;

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

const arriving: Leg = async (page, language, at) => {
  const [common, search] = [commonText[language], searchText[language]];
  await page.goto('/nowhere');
  await at('an unknown route', shellText[language].notFound.title);
  await page.goto('/?lat=99&lon=0');
  await at('a bad link', placeText[language].badLink);
  await button(page, common.goToStart).click();
  await page.context().grantPermissions([]);
  await choose(page, '°F');
  await button(page, common.useMyLocation).click();
  await at('first launch, location denied', common.location.denied);

  await button(page, common.search).click();
  await at('Search, empty', search.hint);
  await field(page, search.field).fill('qqqqqqqq');
  await at('Search, nothing found', search.none);
  await field(page, search.field).fill('saint paul');
  await at('Search, results', 'Saint Paul');

  await page.route(
    '**/weather?*',
    (route) => at('Place, loading').finally(() => route.fulfill({ status: 502 })),
    { times: 1 },
  );
  await button(page, /^Saint Paul/)
    .first()
    .click();
  await at('Place, failed', weatherText[language].unavailable);
  const warm = makeForecast({ readingAt: () => ({ tempC: 41 }) });
  await page.route('**/weather?*', (route) => route.fulfill({ json: warm }), { times: 1 });
  await button(page, common.retry).click();
  await at('Place, too warm', weatherText[language].tooWarm);
  await openTab(page, common.saved);
  await at('Saved, empty', savedText[language].empty);
};

const place: Leg = async (page, language, at) => {
  await openPlace(page, { ...WINNIPEG, name: LONGEST_NAME });
  await button(page, /Extreme Cold Warning/).click();
  await button(page, new RegExp(guidanceText[language].whatToDo)).click();
  await page.getByRole('slider').press('End');
  await at('Place, with an alert, the advice and a readout');
  await button(page, placeText[language].savePlace).click();
  await at('Place, with a toast', commonText[language].saveOutcome.saved);
};

const planning: Leg = async (page, language, at) => {
  const [common, plan, form] = [commonText[language], planText[language], formText[language]];
  await page.goto('/plan');
  await at('Plan, not set up', plan.noLimit);
  await button(page, plan.setLimit).click();
  await choose(page, form.preset.children);
  await at('Plan, the limit’s form');
  await closeDialog(page, common.save);
  await button(page, plan.addHours).click();
  await button(page, common.save).click();
  await at('Plan, the hours’ form with errors', form.badTime);
  await field(page, form.name).fill(LONGEST_NAME);
  await field(page, form.from).fill('22');
  await field(page, form.toOptional).fill('6');
  await closeDialog(page, common.save);
  await button(page, plan.changeWindow).click();
  await at('Plan, the window’s form', form.ahead);
  await closeDialog(page, common.cancel);
  await at('Plan, set up');
  await page.goto('/day/2027-01-09');
  await at('a day', plan.hourList);
  await button(page, common.back).click();
};

const tabs: Leg = async (page, language, at) => {
  const [common, calculator, settings] = [
    commonText[language],
    calculatorText[language],
    settingsText[language],
  ];
  await openTab(page, common.calculator);
  await field(page, calculator.temperature).fill('-200');
  await at('Calculator, with an error', calculator.prompt);
  await field(page, calculator.temperature).fill('-94');
  await field(page, calculator.windSpeed).fill('200');
  await button(page, calculator.onTheMove).click();
  await choose(page, calculator.activity.snowmobile);
  await at('Calculator, on the move');

  await openTab(page, common.settings);
  await choose(page, settings.clocks['12h']);
  await at('Settings');
  for (const name of [settings.widget, ...Object.values(settings.pages)]) {
    await shown(page, name).click();
    await expect(button(page, common.back)).toBeVisible();
    await at(`Settings, ${name}`);
    await button(page, common.back).click();
  }
  await button(page, settings.deleteAll.name).click();
  await at('Settings, a confirmation', settings.deleteAll.question);
  await closeDialog(page, common.cancel);

  await openTab(page, common.map);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 62.40123, longitude: -114.51234 });
  await expect(button(page, mapText[language].zoomIn)).toBeVisible();
  await at('Map');
  await button(page, mapText[language].myLocation).click();
  await expect(page.getByRole('dialog')).toContainText(/Yellowknife.*°/);
  await at('Map, with its sheet');
  await button(page, common.close).click();
};

const offline: Leg = async (page, language, at) => {
  const [common, saved] = [commonText[language], savedText[language]];
  await goOffline(page);
  await page.clock.setSystemTime(NOW_MS + 10 * HOUR_MS);
  await expect(shown(page, new RegExp(mapText[language].old))).toBeVisible();
  await at('Map, offline', mapText[language].offline);
  await openTab(page, common.saved);
  await at('Saved, offline and stale', LONGEST_NAME);
  await button(page, saved.options(LONGEST_NAME)).click();
  await at('Saved, a row’s menu', saved.rename);
  await button(page, saved.rename).click();
  await at('Saved, renaming');
  await closeDialog(page, common.cancel);

  await openTab(page, common.place);
  await at('Place, offline, stale and too calm', weatherText[language].tooCalm);
  await page.clock.setSystemTime(NOW_MS + 12 * DAY_MS);
  await expect(headline(page)).toBeHidden();
  await at('Place, run out', weatherText[language].runOut);
};

/** Goes through every screen and state with the longest names and numbers, and has a look at each. */
export async function tour(page: Page, language: Language, look: Look) {
  await stage(page, EVERY_WEATHER, [makeAlert()]);
  for (const leg of [arriving, place, planning, tabs, offline]) {
    await leg(page, language, (stop, sign) =>
      test.step(stop, async () => {
        if (sign) await expect(shown(page, sign)).toBeVisible();
        await look(stop);
      }),
    );
  }
}
