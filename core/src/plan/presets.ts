import type { Limit, Routine } from './choices';
import { CHILD_LIMITS_C } from '../exposure/children';
import { ACTIVITY_SPEEDS_KMH } from '../exposure/own-speed';

export const PRESETS = ['children', 'racing'] as const;
export type Preset = (typeof PRESETS)[number];

export const PRESET_LIMITS: Record<Preset, Limit> = {
  children: { measure: 'windChill', valueC: CHILD_LIMITS_C.indoors },
  // International Ski Federation: cross-country races are delayed or cancelled below this air temperature.
  racing: { measure: 'air', valueC: -20 },
};

export const TEMPLATES = ['schoolRun', 'recess', 'commute', 'shift', 'run'] as const;
export type Template = (typeof TEMPLATES)[number];

export const WORKDAYS = [1, 2, 3, 4, 5];

export const TEMPLATE_ROUTINES: Record<Template, Omit<Routine, 'id' | 'name'>> = {
  schoolRun: { weekdays: WORKDAYS, startMin: 8 * 60, endMin: 8 * 60 + 30 },
  recess: { weekdays: WORKDAYS, startMin: 10 * 60 + 15, endMin: 10 * 60 + 30, limit: PRESET_LIMITS.children },
  commute: { weekdays: WORKDAYS, startMin: 7 * 60 + 30, endMin: 8 * 60 + 15 },
  shift: { weekdays: WORKDAYS, startMin: 7 * 60, endMin: 15 * 60 },
  run: { weekdays: [2, 4, 6], startMin: 18 * 60, endMin: 18 * 60 + 45, ownSpeedKmh: ACTIVITY_SPEEDS_KMH.run },
};
