import type { Entry } from './entry';

const CITY_POPULATION = 250_000;
const TOWN_POPULATION = 15_000;
const KNOWN_OUTDOOR_POPULATION = 500;
const COLD_LATITUDE = 60;
const NOT_LATIN = /(?!\p{Script=Latin})\p{L}/u;

const locales = new Map<string, Intl.Locale>();

export function mainLocale(countryCode: string): Intl.Locale {
  const locale = locales.get(countryCode) ?? new Intl.Locale(`und-${countryCode}`).maximize();
  locales.set(countryCode, locale);
  return locale;
}

/** Without those in lower-case ASCII, which are machine transliterations such as "mskw". */
export function translationsOf({ translations }: Entry): string[] {
  return translations.split(',').filter((name) => /[A-Z\u0080-\uffff]/.test(name));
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
