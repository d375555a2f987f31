import type { Entry } from './entry';

const CITY_POPULATION = 250_000;
const TOWN_POPULATION = 15_000;
const KNOWN_OUTDOOR_POPULATION = 500;
const COLD_LATITUDE = 60;
const NOT_LATIN = /(?!\p{Script=Latin})\p{L}/u;
/** Errors in GeoNames, each of which would open a town in place of what was typed. */
const WRONG_OTHER_NAMES = new Map([['Milwaukee', 'Winnipesaukee']]);

const locales = new Map<string, Intl.Locale>();

export function mainLocale(countryCode: string): Intl.Locale {
  const locale = locales.get(countryCode) ?? new Intl.Locale(`und-${countryCode}`).maximize();
  locales.set(countryCode, locale);
  return locale;
}

/** Without those in lower-case ASCII, which are machine transliterations such as "mskw". */
export function translationsOf({ name, translations }: Entry): string[] {
  const wrong = WRONG_OTHER_NAMES.get(name);
  return translations.split(',').filter((other) => other !== wrong && /[A-Z\u0080-\uffff]/.test(other));
}

/** The file has no room for every translation, so it keeps those most likely to be typed. */
export function keptTranslations(entry: Entry): string[] {
  const { kind, population, role, lat, countryCode } = entry;
  if (population >= CITY_POPULATION || role === 'capital') return translationsOf(entry);
  const isKnown = population >= (kind === 'town' ? TOWN_POPULATION : KNOWN_OUTDOOR_POPULATION);
  if (!isKnown && Math.abs(lat) < COLD_LATITUDE) return [];
  if (mainLocale(countryCode).script !== 'Latn') return translationsOf(entry);
  return translationsOf(entry).filter((name) => !NOT_LATIN.test(name));
}
