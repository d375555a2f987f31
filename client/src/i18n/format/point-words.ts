import { round } from '@windchill/core/exposure/units';
import type { Language } from '@windchill/core/languages';
import type { PointWords } from '@windchill/core/places/labels';

import { formatWords } from '../catalogues/format-words';

export function pointWords(language: Language): PointWords {
  const { compass, decimalMark, near } = formatWords[language];

  function angle(value: number, positivePoint: number): string {
    const size = Math.abs(round(value, 2)).toFixed(2).replace('.', decimalMark);
    return `${size}°${compass[round(value, 2) < 0 ? positivePoint + 4 : positivePoint]}`;
  }

  return { near, coordinates: ({ lat, lon }) => `${angle(lat, 0)} ${angle(lon, 2)}` };
}
