import type { Page } from '@playwright/test';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Language } from '@windchill/core/languages';

import { arrival } from './arrival';
import { calculator } from './calculator';
import { day } from './day';
import type { Leg, Text } from './leg';
import { map, mapOffline } from './map';
import { place, placeFromSearch, placeOffline, placeUnchecked } from './place';
import { plan, planOffline } from './plan';
import { savedEmpty, savedOffline } from './saved';
import { search, searchAgain } from './search';
import { settings } from './settings';
import { secondTab, unreadableStorage } from './storage';
import { makeAlert, NOW_MS, type Scene } from '../../forecasts';
import { CLEAR, SNOW } from '../../scenes';
import { answerForBackend, expect, goOffline, shown, stage, test } from '../app';
import { messagesIn } from '../catalogues';

const SKIES = [
  { ...SNOW, snowCm: 12.5 },
  { sky: 'freezingRain', precipMm: 14, precipChance: 100 },
  CLEAR,
  {},
] as const;

/** The longest numbers first, then every category, with calm, warm and missing hours. */
const EVERY_WEATHER: Scene = {
  readingAt(_, index) {
    if (index % 40 === 9) return null;
    return {
      tempC: Math.min(15, -76 + index / 2),
      windKmh: index % 7 === 3 ? 4.7 : 188 / (1 + index),
      gustKmh: 240,
      ...SKIES[Math.floor(index / 2) % SKIES.length],
    };
  },
};

const tenHoursOffline: Leg = async ({ page }) => {
  await goOffline(page);
  await page.clock.setSystemTime(NOW_MS + 10 * HOUR_MS);
};

const backOnline: Leg = async ({ page }) => {
  await answerForBackend(page, EVERY_WEATHER, []);
  await page.clock.setSystemTime(NOW_MS + HOUR_MS);
  await page.context().setOffline(false);
};

const LEGS = [
  arrival,
  search,
  placeFromSearch,
  savedEmpty,
  place,
  searchAgain,
  plan,
  day,
  calculator,
  settings,
  map,
  tenHoursOffline,
  mapOffline,
  savedOffline,
  planOffline,
  placeOffline,
  backOnline,
  placeUnchecked,
  secondTab,
  unreadableStorage,
];

/** Goes through every screen and state with the longest names and numbers, and has a look at each. */
export async function tour(page: Page, language: Language, look: (stop: string) => Promise<void>) {
  await stage(page, EVERY_WEATHER, [makeAlert()]);
  const text = messagesIn(language) as Text;
  const at = (stop: string, ...signs: (string | RegExp)[]) =>
    test.step(stop, async () => {
      for (const sign of signs) await expect(shown(page, sign)).toBeVisible();
      await look(stop);
    });
  for (const leg of LEGS) await leg({ page, text, at });
}
