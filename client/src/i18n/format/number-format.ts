import {
  fromKm,
  fromKmh,
  fromMetres,
  round,
  shownSpeed,
  shownTemp,
  toKmh,
  type Units,
} from '@windchill/core/exposure/units';
import { MIN_WIND_KMH } from '@windchill/core/exposure/wind-chill';
import type { Language } from '@windchill/core/languages';
import type { Coordinates } from '@windchill/core/places/place';

import { pointWords } from './point-words';
import { formatWords } from '../catalogues/format-words';

const INCH_MM = 25.4;

interface Wind {
  windKmh: number;
  windDirDeg?: number;
}

export interface NumberFormat {
  /** "−12.5", with a true minus sign and the language's decimal mark. */
  number(value: number, decimals?: number): string;
  /** "°C" */
  tempSymbol: string;
  /** "km/h" */
  windSymbol: string;
  /** "−33°" */
  temp(tempC: number): string;
  /** "−33 °C" */
  tempWithUnit(tempC: number): string;
  /** "4.8 km/h": the least wind of the standard, rounded up so that the stated figure is inside it. */
  leastWind: string;
  /** "46 km/h" */
  speed(speedKmh: number): string;
  /** "NW 30 km/h", or "under 5 km/h" where rounding would hide why the air counts as calm. */
  wind(wind: Wind): string;
  /** "6 mm", or with °F "0.24 in". */
  water(mm: number): string;
  /** "3 cm", or with °F "1.2 in". */
  snow(cm: number): string;
  /** "50.06°N 122.96°W" */
  coordinates(point: Coordinates): string;
  /** "m", or "ft" with °F. */
  heightSymbol: string;
  /** "1,917 m" */
  height(heightM: number): string;
  /** "7 km", or miles with °F. */
  distance(distanceKm: number): string;
}

export function createNumberFormat({ tempUnit, windUnit }: Units, language: Language): NumberFormat {
  const words = formatWords[language];
  const tempSymbol = `°${tempUnit}`;
  const windSymbol = words.windUnit[windUnit];
  const heightSymbol = tempUnit === 'F' ? words.feet : 'm';

  const number = (value: number, decimals = 0): string =>
    String(round(value, decimals)).replace('-', '\u2212').replace('.', words.decimalMark);
  const degrees = (tempC: number): string => number(shownTemp(tempC, tempUnit));
  const speed = (speedKmh: number): string => `${shownSpeed(speedKmh, windUnit)} ${windSymbol}`;

  function wind({ windKmh, windDirDeg }: Wind): string {
    const shownKmh = toKmh(shownSpeed(windKmh, windUnit), windUnit);
    const size =
      windKmh < MIN_WIND_KMH && shownKmh >= MIN_WIND_KMH ? words.under(speed(windKmh)) : speed(windKmh);
    return windDirDeg === undefined || shownKmh === 0
      ? size
      : `${words.compass[Math.round(windDirDeg / 45) % 8]} ${size}`;
  }

  /** Something that falls never rounds to nothing. */
  function amount(value: number, decimals: number, unit: string): string {
    const size =
      round(value, decimals) > 0 ? number(value, decimals) : `<${number(10 ** -decimals, decimals)}`;
    return `${size} ${unit}`;
  }
  const metricAmount = (value: number, unit: string): string => amount(value, value < 3 ? 1 : 0, unit);

  return {
    number,
    tempSymbol,
    windSymbol,
    temp: (tempC) => `${degrees(tempC)}°`,
    tempWithUnit: (tempC) => `${degrees(tempC)} ${tempSymbol}`,
    leastWind: `${number(Math.ceil(fromKmh(MIN_WIND_KMH, windUnit) * 10) / 10, 1)} ${windSymbol}`,
    speed,
    wind,
    water: (mm) => (tempUnit === 'F' ? amount(mm / INCH_MM, 2, words.inches) : metricAmount(mm, 'mm')),
    snow: (cm) => (tempUnit === 'F' ? amount((cm * 10) / INCH_MM, 1, words.inches) : metricAmount(cm, 'cm')),
    coordinates: pointWords(language).coordinates,
    heightSymbol,
    height: (heightM) =>
      `${number(fromMetres(heightM, tempUnit)).replace(/\B(?=\d{3}$)/, words.thousandsMark)}\u00a0${heightSymbol}`,
    distance(distanceKm) {
      const size = fromKm(distanceKm, tempUnit);
      return `${number(size, size < 1 ? 1 : 0)}\u00a0${tempUnit === 'F' ? 'mi' : 'km'}`;
    },
  };
}
