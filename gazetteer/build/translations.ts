import type { Entry } from './entry';

const CITY_POPULATION = 250_000;
export const TOWN_POPULATION = 15_000;
const COLD_LATITUDE = 60;
const NOT_LATIN = /(?!\p{Script=Latin})\p{L}/u;

export function mainLocale(countryCode: string): Intl.Locale {
  return new Intl.Locale(`und-${countryCode}`).maximize();
}

/** The file has no room for every translation, so it keeps those most likely to be typed. */
export function keptTranslations({ translations, population, role, lat, countryCode }: Entry): string[] {
  if (population >= CITY_POPULATION || role === 'capital') return translations;
  if (population < TOWN_POPULATION && Math.abs(lat) < COLD_LATITUDE) return [];
  if (mainLocale(countryCode).script !== 'Latn') return translations;
  return translations.filter((name) => !NOT_LATIN.test(name));
}
