import type { Slot } from '../forecast/hours';
import { HOUR_MS, type LocalTime } from '../forecast/local-time';
import { FORECAST_DAYS } from '../forecast/schema';
import { followSun } from '../forecast/sun';
import { nextSlots, type View } from '../forecast/view';
import type { Coordinates } from '../places/place';

/** `day` and `night` last the whole hour. */
export type Light = 'day' | 'night' | 'sunrise' | 'sunset';

export interface PlanSlot extends Slot {
  /** On the next hour's clock, which may have changed. */
  end: LocalTime;
  light: Light;
}

/** Ten days, a shift that starts on the last of them, and a clock change. */
const TIMELINE_HOURS = (FORECAST_DAYS + 1) * 24 + 2;

function lightOf(upAtStart: boolean, upAtEnd: boolean): Light {
  if (upAtStart) return upAtEnd ? 'day' : 'sunset';
  return upAtEnd ? 'sunrise' : 'night';
}

/** Every real hour that a plan can touch, known or not, from the one under way. */
export function planSlotsOf(view: View, point: Coordinates): PlanSlot[] {
  const isSunUp = followSun(point);
  let upAtEnd: boolean | undefined;
  const slots = nextSlots(view, TIMELINE_HOURS);
  return slots.map(({ at, hour }, index) => {
    const end = slots[index + 1]?.at ?? { ...at, ms: at.ms + HOUR_MS };
    const upAtStart = upAtEnd ?? isSunUp(at.ms);
    upAtEnd = isSunUp(end.ms);
    return { at, hour, end, light: lightOf(upAtStart, upAtEnd) };
  });
}
