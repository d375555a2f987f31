import type { Units } from '@windchill/core/exposure/units';
import type { Language } from '@windchill/core/languages';
import { type Coordinates, IN_TOWN_KM, type NearbyTown, type Place } from '@windchill/core/places/place';
import type { Settings } from '@windchill/core/user/settings';

import { createNumberFormat, type NumberFormat } from './number-format';
import { createTimeFormat, type TimeFormat } from './time-format';
import { formatWords } from '../catalogues/format-words';

/** Turns metric values and instants into words, in one person's units and language. Free of React, for widgets. */
export interface Format extends NumberFormat, TimeFormat, Units {
  language: Language;
  /** "Manitoba, Canada" */
  area(place: Place): string;
  /** The point keeps its own coordinates, and takes the town's name, "Near" it, or those coordinates. */
  namePoint(point: Coordinates, town: NearbyTown | null): Place;
}

export function createFormat(
  { tempUnit, windUnit, clock }: Units & Pick<Settings, 'clock'>,
  language: Language,
): Format {
  const numbers = createNumberFormat({ tempUnit, windUnit }, language);
  return {
    ...numbers,
    ...createTimeFormat(clock, language),
    tempUnit,
    windUnit,
    language,
    area: ({ region, country }) => [region, country].filter(Boolean).join(', '),
    namePoint({ lat, lon }, town) {
      if (!town) return { lat, lon, name: numbers.coordinates({ lat, lon }) };
      const name = town.distanceKm <= IN_TOWN_KM ? town.name : formatWords[language].near(town.name);
      return { lat, lon, name, region: town.region, country: town.country };
    },
  };
}

type Part = string | false | null | undefined;

/** Joins what is there with middle dots, for the eye. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins what is there with commas, for the ear. */
export function listed(...parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}

export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}
