import type { Limit } from './choices';

export const PRESETS = ['children', 'racing', 'work'] as const;
export type Preset = (typeof PRESETS)[number];

export const PRESET_LIMITS: Record<Preset, Limit | null> = {
  // Canadian Paediatric Society: children stay indoors from this wind chill.
  children: { measure: 'windChill', valueC: -27 },
  // International Ski Federation: cross-country races are delayed or cancelled below this air temperature.
  racing: { measure: 'air', valueC: -20 },
  // Each employer sets their own.
  work: null,
};
