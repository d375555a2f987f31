export const TEMP_UNITS = ['C', 'F'] as const;
export const WIND_UNITS = ['kmh', 'mph', 'ms', 'kn'] as const;

export type TempUnit = (typeof TEMP_UNITS)[number];
export type WindUnit = (typeof WIND_UNITS)[number];

export interface Units {
  tempUnit: TempUnit;
  windUnit: WindUnit;
}

const FOOT_M = 0.3048;
const MILE_KM = 1.609344;
const KMH_PER: Record<WindUnit, number> = { kmh: 1, mph: MILE_KM, ms: 3.6, kn: 1.852 };

export function fromCelsius(tempC: number, unit: TempUnit): number {
  return unit === 'F' ? (tempC * 9) / 5 + 32 : tempC;
}

export function toCelsius(value: number, unit: TempUnit): number {
  return unit === 'F' ? ((value - 32) * 5) / 9 : value;
}

export function fromKmh(speedKmh: number, unit: WindUnit): number {
  return speedKmh / KMH_PER[unit];
}

export function toKmh(value: number, unit: WindUnit): number {
  return value * KMH_PER[unit];
}

/** With °F, heights are in feet. */
export function fromMetres(heightM: number, unit: TempUnit): number {
  return unit === 'F' ? heightM / FOOT_M : heightM;
}

export function toMetres(value: number, unit: TempUnit): number {
  return unit === 'F' ? value * FOOT_M : value;
}

/** With °F, distances are in miles. */
export function fromKm(distanceKm: number, unit: TempUnit): number {
  return unit === 'F' ? distanceKm / MILE_KM : distanceKm;
}

/** Rounds halves away from zero, and never gives negative zero. */
export function round(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  // The nudge lifts a decimal half that binary stores just under it, such as 1.005.
  const size = Math.round(Math.abs(value) * scale + 1e-9) / scale;
  return value < 0 && size > 0 ? -size : size;
}

/** The whole degrees that people see. Rounding before converting would miss the US chart in 97 of 216 cells. */
export function shownTemp(tempC: number, unit: TempUnit): number {
  return round(fromCelsius(tempC, unit));
}

export function shownSpeed(speedKmh: number, unit: WindUnit): number {
  return round(fromKmh(speedKmh, unit));
}

export function unitsOfRegion(regionCode: string | null): Units {
  if (regionCode === 'US') return { tempUnit: 'F', windUnit: 'mph' };
  return { tempUnit: 'C', windUnit: regionCode === 'GB' ? 'mph' : 'kmh' };
}
