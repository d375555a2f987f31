import type { Limit, Routine } from './choices';
import type { ShownLimit } from './limit';
import { type Outing, outingOf } from './outing';
import { clockOf, type Span, spansOf } from './spans';
import type { TempUnit } from '../exposure/units';
import { MINUTE_MS } from '../forecast/local-time';
import type { View } from '../forecast/view';

export interface Occurrence extends Span, Outing {
  /** Only what is left of it is judged. */
  underWay: boolean;
}

export interface Schedule {
  routine: Routine;
  /** Its own, or else the person's. */
  limit: ShownLimit | null;
  /** Unknown past the forecast's end. None without a forecast, since that tells the place's clock. */
  occurrences: Occurrence[];
}

export function scheduleOf(
  routine: Routine,
  view: View | null,
  person: { limit: Limit | null; tempUnit: TempUnit },
): Schedule {
  const chosen = routine.limit ?? person.limit;
  const limit = chosen && { ...chosen, unit: person.tempUnit };
  if (!view) return { routine, limit, occurrences: [] };
  const minuteMs = Math.floor(view.now.ms / MINUTE_MS) * MINUTE_MS;
  const occurrences = spansOf(routine, clockOf(view)).map((span) => {
    const outing = outingOf(view, Math.max(span.from.ms, minuteMs), span.to.ms, limit, routine.ownSpeedKmh);
    return Object.assign(outing, span, { underWay: span.from.ms < minuteMs });
  });
  return { routine, limit, occurrences };
}
