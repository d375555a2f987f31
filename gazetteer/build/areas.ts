import { type Language, LANGUAGES } from '@windchill/core/languages';

import { COUNTRY_OTHER_NAMES, REGION_SHORT_FORMS, TRANSLATED_REGION_NAMES } from './area-names';
import type { Entry } from './entry';
import { groupBy } from './group-by';
import { REGION_NAMES } from './regions';
import { readLongCountryCodes } from './sources/towns';
import { mainLocale } from './translations';
import { foldKey, foldWords } from '../src/fold';

/** What the places of one region and time zone share. */
export interface Area {
  entries: Entry[];
  countryCode: string;
  /** JSON: a name for each language. */
  country: string;
  region?: string;
  timezone?: string;
  regionKeys: string[];
  countryKeys: string[];
}

const GENERIC_WORDS = new Set(
  'and autonomous canton city county department district governorate krai municipality oblast of okrug prefecture province region republic state the'.split(
    ' ',
  ),
);

function countryName(countryCode: string, language: string): string {
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) ?? countryCode;
}

function countryKeys(countryCode: string, longCode = countryCode): string[] {
  const names = [...LANGUAGES, mainLocale(countryCode).language]
    .filter(Boolean)
    .map((language) => countryName(countryCode, language));
  // The dot makes a code count as only a key's start, so that "CA" is California before it is Canada.
  const codes = [countryCode, longCode].map((code) => `${foldKey(code)}.`);
  return [...[...names, ...(COUNTRY_OTHER_NAMES[countryCode] ?? [])].map(foldKey), ...codes];
}

/** Single rows are wrong near borders, so an alias counts only where most of those that have one agree. */
function agreedAlias(entries: Entry[]): string | undefined {
  const aliases = entries.flatMap(({ regionAlias }) => regionAlias ?? []);
  return aliases.find((alias) => aliases.filter((other) => other === alias).length > aliases.length / 2);
}

function regionKeys(regionCode: string, names: (string | undefined)[]): string[] {
  const postalCode = regionCode.startsWith('US.') ? regionCode.slice(3) : undefined;
  return [...names, postalCode, ...(REGION_SHORT_FORMS[regionCode] ?? [])]
    .map((name = '') => foldWords(name))
    .flatMap((words) => [words.join(''), words.filter((word) => !GENERIC_WORDS.has(word)).join('')]);
}

/** Every way to write the region, the country, or one after the other, each between spaces. */
export function joinKeys({ regionKeys: regions, countryKeys: countries }: Area): string {
  const keys = ['', ...regions].flatMap((region) => ['', ...countries].map((country) => region + country));
  return `${[...new Set(keys)].join(' ')} `;
}

function inEachLanguage(nameIn: (language: Language) => string): Record<string, string> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, nameIn(language)]));
}

export function listAreas(all: Entry[]): Area[] {
  const longCodes = readLongCountryCodes();
  return [...groupBy(all, (entry) => entry.countryCode)].flatMap(([countryCode, inCountry]) => {
    const country = {
      countryCode,
      country: JSON.stringify(inEachLanguage((language) => countryName(countryCode, language))),
      countryKeys: countryKeys(countryCode, longCodes.get(countryCode)),
    };
    return [...groupBy(inCountry, (entry) => entry.regionCode ?? '')].flatMap(([regionCode, inRegion]) => {
      const english = REGION_NAMES.get(regionCode);
      const names = english
        ? inEachLanguage((language) => TRANSLATED_REGION_NAMES[language]?.[regionCode] ?? english)
        : undefined;
      const region = {
        region: names && JSON.stringify(names),
        regionKeys: regionKeys(regionCode, [...Object.values(names ?? {}), agreedAlias(inRegion)]),
      };
      const zones = [...groupBy(inRegion, (entry) => entry.timezone)];
      return zones.map(([timezone, entries]) => ({ ...country, ...region, timezone, entries }));
    });
  });
}
