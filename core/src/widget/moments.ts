import { HOUR_MS } from '../forecast/local-time';
import type { StoredForecast } from '../forecast/merge';
import { nextSlots, turningPointsMs, type View, viewOf } from '../forecast/view';

const HOURS_AHEAD = 48;

export interface WidgetMoments {
  /** Each holds from its `now` until the next one's. */
  moments: View[];
  /** From here on a widget has no number to show. */
  endMs: number;
}

/** Now, the start of each of the next 48 hours, and every instant between them at which the headline changes. */
export function widgetMoments(forecast: StoredForecast, nowMs: number): WidgetMoments {
  const view = viewOf(forecast, nowMs);
  const startsMs = nextSlots(view, HOURS_AHEAD + 1).map(({ at }) => at.ms);
  const horizonMs = Math.max(...startsMs) + HOUR_MS;
  const moments = [...new Set([nowMs, ...startsMs, ...turningPointsMs(view)])]
    .filter((ms) => ms >= nowMs && ms < horizonMs)
    .sort((a, b) => a - b)
    .map((ms) => viewOf(forecast, ms));
  const count = moments.findLastIndex(({ headline }) => headline) + 1;
  return { moments: moments.slice(0, count), endMs: moments[count]?.now.ms ?? horizonMs };
}
