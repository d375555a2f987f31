import * as v from 'valibot';

import { TEMP_UNITS, type TempUnit, unitsOfRegion, WIND_UNITS } from '../exposure/units';
import { type Language, LANGUAGES } from '../languages';

export const SettingsSchema = v.object({
  tempUnit: v.picklist(TEMP_UNITS),
  windUnit: v.picklist(WIND_UNITS),
  appearance: v.picklist(['system', 'light', 'dark']),
  clock: v.picklist(['24h', '12h']),
  language: v.picklist(['system', ...LANGUAGES]),
  widgetSource: v.variant('type', [
    v.object({ type: v.literal('last') }),
    v.object({ type: v.literal('saved'), placeId: v.string() }),
  ]),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

/** The device's region, and its language codes in order of preference. */
export interface DeviceLocale {
  regionCode: string | null;
  languageCodes: string[];
  /** Where the person has chosen one in the system's settings. */
  tempUnit?: TempUnit;
}

export function regionalSettings({ regionCode }: DeviceLocale): Settings {
  return {
    ...unitsOfRegion(regionCode),
    appearance: 'system',
    clock: '24h',
    language: 'system',
    widgetSource: { type: 'last' },
  };
}

/** What a new user starts with. */
export function defaultSettings(locale: DeviceLocale): Settings {
  const regional = regionalSettings(locale);
  return {
    ...regional,
    tempUnit: locale.tempUnit ?? regional.tempUnit,
    clock: locale.regionCode === 'US' ? '12h' : '24h',
  };
}

export function languageOf(choice: Settings['language'], { languageCodes }: DeviceLocale): Language {
  if (choice !== 'system') return choice;
  return languageCodes.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'en';
}
