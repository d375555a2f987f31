import type { Limit, Routine } from './choices';
import type { ShownLimit } from './limit';
import { type Outing, outingOf } from './outing';
import { clockOf, type Span, spansOf } from './spans';
import type { TempUnit } from '../exposure/units';
import { type LocalTime, MINUTE_MS } from '../forecast/local-time';
import type { View } from '../forecast/view';

export interface Occurrence extends Span, Outing {
  /** Only what is left of it is judged. */
  underWay: boolean;
}

export interface Schedule {
  routine: Routine;
  /** Its own, or else the person's. */
  limit: ShownLimit | null;
  /** Unknown past the forecast's end. */
  occurrences: Occurrence[];
}

const UNKNOWN: Outing = {
  worst: null,
  deciding: null,
  complete: false,
  verdict: 'unknown',
  hours: [],
  hazards: [],
  sources: [],
};

/** The view tells the place's clock. Without one, `clockNow` must, or there are no occurrences. */
export function scheduleOf(
  routine: Routine,
  view: View | null,
  person: { limit: Limit | null; tempUnit: TempUnit },
  clockNow?: LocalTime,
): Schedule {
  const chosen = routine.limit ?? person.limit;
  const limit = chosen && { ...chosen, unit: person.tempUnit };
  const now = view?.now ?? clockNow;
  if (!now) return { routine, limit, occurrences: [] };
  const minuteMs = Math.floor(now.ms / MINUTE_MS) * MINUTE_MS;
  const occurrences = spansOf(routine, view ? clockOf(view) : [now]).map((span) => {
    const fromMs = Math.max(span.from.ms, minuteMs);
    const outing = view ? outingOf(view, fromMs, span.to.ms, limit, routine.ownSpeedKmh) : { ...UNKNOWN };
    return Object.assign(outing, span, { underWay: span.from.ms < minuteMs });
  });
  return { routine, limit, occurrences };
}
