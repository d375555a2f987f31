import type { HourPoint, Sky } from '../forecast/schema';

/** Our own flags, never official ones. Gravest first. */
export const HAZARDS = ['freezingRain', 'blowingSnow', 'wetCold'] as const;
export type Hazard = (typeof HAZARDS)[number];

export const WET_COLD_MM = 0.2;
export const WET_COLD_C = 10;
/** The wind in Canada's definition of a blizzard. That word also needs a visibility, which we lack. */
export const BLOWING_SNOW_KMH = 40;

export type PrecipType = Extract<Sky, 'rain' | 'freezingRain' | 'sleet' | 'snow'>;
type Conditions = Omit<HourPoint, 'time'>;

/** Null where nothing is known to fall. Thunder, or an amount under a dry sky, goes by the snowfall or the air. */
export function precipTypeOf({ sky, precipMm = 0, snowCm = 0, tempC }: Conditions): PrecipType | null {
  if (sky === 'rain' || sky === 'freezingRain' || sky === 'sleet' || sky === 'snow') return sky;
  if (snowCm > 0) return 'snow';
  if (precipMm > 0) return tempC > 0 ? 'rain' : 'snow';
  return null;
}

/** The rule. An hour of the view already has its `hazards`. */
export function hazardsOf(conditions: Conditions): Hazard[] {
  const { tempC, windKmh, precipMm = 0 } = conditions;
  const type = precipTypeOf(conditions);
  if (type === 'freezingRain') return ['freezingRain'];
  if (type === 'snow') return windKmh >= BLOWING_SNOW_KMH ? ['blowingSnow'] : [];
  return type && precipMm >= WET_COLD_MM && tempC <= WET_COLD_C ? ['wetCold'] : [];
}

export function soaksClothes({ hazards }: { hazards?: readonly Hazard[] }): boolean {
  return hazards?.some((hazard) => hazard !== 'blowingSnow') ?? false;
}
