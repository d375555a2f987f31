import { assess, type Exposure } from './exposure';

export const ACTIVITIES = ['still', 'run', 'cycle', 'ski', 'snowmobile'] as const;

/** Round figures to start from. The field stays editable. */
export const ACTIVITY_SPEEDS_KMH: Record<(typeof ACTIVITIES)[number], number> = {
  still: 0,
  run: 10,
  cycle: 20,
  ski: 30,
  snowmobile: 50,
};

/** The worst case of moving: straight into the wind. An estimate, outside the standard. */
export function withHeadwind({ tempC, windKmh }: Exposure, ownSpeedKmh: number): Exposure {
  return assess(tempC, windKmh + ownSpeedKmh);
}
