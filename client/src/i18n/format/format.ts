import type { Units } from '@windchill/core/exposure/units';
import type { Language } from '@windchill/core/languages';
import { namePoint } from '@windchill/core/places/labels';
import type { Coordinates, NearbyTown, Place } from '@windchill/core/places/place';
import type { Settings } from '@windchill/core/user/settings';

import { createNumberFormat, type NumberFormat } from './number-format';
import { pointWords } from './point-words';
import { createSpeech } from './speech';
import { createTimeFormat, type TimeFormat } from './time-format';

/** Turns metric values and instants into words, in one person's units and language. Free of React, for widgets. */
export interface Format extends NumberFormat, TimeFormat, Units {
  language: Language;
  /** Lines written for the eye, as one statement for a screen reader: "wind chill minus 33, northwest 30 km/h". */
  aloud(...parts: Part[]): string;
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
  const speak = createSpeech(language);
  return {
    ...numbers,
    ...createTimeFormat(clock, language),
    tempUnit,
    windUnit,
    language,
    aloud: (...parts) => speak(listed(...parts)),
    area: ({ region, country }) => [region, country].filter(Boolean).join(', '),
    namePoint: (point, town) => namePoint(point, town, pointWords(language)),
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
