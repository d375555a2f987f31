import type { TempUnit } from '@windchill/core/exposure/units';
import type { Language } from '@windchill/core/languages';

import { formatWords } from '../catalogues/format-words';

/** Turns text for the eye into text for the ear. Screen readers skip a minus sign, and spell out "NW". */
export function createSpeech(language: Language): (text: string) => string {
  const words = formatWords[language];
  const speed = `(?:${words.under('')})?\\d+ (?:${Object.values(words.windUnit).join('|')})`;
  const direction = new RegExp(`\\b(?:${words.compass.join('|')})(?= ${speed})`, 'g');
  return (text) =>
    text
      .replace(/ ?\u2212/g, ` ${words.minus} `)
      .replace(/ ?°([CF])/g, (_, unit: TempUnit) => ` ${words.tempUnit[unit]}`)
      .replace(/°(?![A-Z])/g, '')
      .replace(direction, (point) => words.spokenCompass[words.compass.indexOf(point)] ?? point)
      .replaceAll(' · ', ', ')
      .trimStart();
}
