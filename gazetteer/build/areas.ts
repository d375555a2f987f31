import { COUNTRY_OTHER_NAMES, FRENCH_REGION_NAMES, REGION_SHORT_FORMS } from './area-names';
import type { Entry } from './entry';
import { groupBy } from './group-by';
import { readLongCountryCodes } from './sources';
import { mainLocale } from './translations';
import { foldKey, foldWords } from '../src/fold';

/** What the places of one region and time zone share. */
export interface Area {
  entries: Entry[];
  countryCode: string;
  countryEn: string;
  countryFr: string;
  regionEn?: string;
  regionFr?: string;
  timezone?: string;
  /** Every way to write the region, the country, or one after the other, each between spaces. */
  keys: string;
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
  const names = ['en', 'fr', mainLocale(countryCode).language]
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

function joinKeys(regions: string[], countries: string[]): string {
  const keys = [
    ...new Set(['', ...regions].flatMap((region) => ['', ...countries].map((country) => region + country))),
  ];
  const isImplied = (key: string): boolean =>
    key.endsWith('.') && keys.some((other) => other !== key && other.startsWith(key.slice(0, -1)));
  return `${keys.filter((key) => !isImplied(key)).join(' ')} `;
}

export function listAreas(all: Entry[], regionNames: Map<string, string>): Area[] {
  const longCodes = readLongCountryCodes();
  return [...groupBy(all, (entry) => entry.countryCode)].flatMap(([countryCode, inCountry]) => {
    const country = {
      countryCode,
      countryEn: countryName(countryCode, 'en'),
      countryFr: countryName(countryCode, 'fr'),
    };
    const countries = countryKeys(countryCode, longCodes.get(countryCode));
    return [...groupBy(inCountry, (entry) => `${entry.regionCode} ${entry.timezone}`).values()].map(
      (entries) => {
        const { regionCode = '', timezone } = entries[0];
        const regionEn = regionNames.get(regionCode);
        const regionFr = FRENCH_REGION_NAMES[regionCode];
        const regions = regionKeys(regionCode, [regionEn, regionFr, agreedAlias(entries)]);
        return { ...country, entries, regionEn, regionFr, timezone, keys: joinKeys(regions, countries) };
      },
    );
  });
}
