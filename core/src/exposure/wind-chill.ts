/** The standard covers air at or below this temperature… */
export const MAX_TEMP_C = 10;
/** …and wind of at least this speed, a walking pace. */
export const MIN_WIND_KMH = 4.8;

/** The 2001 North American wind chill index, unrounded. It takes sustained wind at 10 m. */
export function windChillC(tempC: number, windKmh: number): number {
  const wind = windKmh ** 0.16;
  return 13.12 + 0.6215 * tempC - 11.37 * wind + 0.3965 * tempC * wind;
}

/** Environment and Climate Change Canada's formula for freezing air and wind under 5 km/h. */
export function lightWindChillC(tempC: number, windKmh: number): number {
  return tempC + (windKmh * (-1.59 + 0.1345 * tempC)) / 5;
}
