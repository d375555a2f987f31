import { slotsFrom } from '../forecast/hours';
import { HOUR_MS } from '../forecast/local-time';
import { type Present, presentOf } from '../forecast/present';
import type { Forecast } from '../forecast/schema';

const HOURS_AHEAD = 48;

export interface WidgetMoments {
  /** Each holds from its `now` until the next one's. */
  moments: Present[];
  /** From here on a widget has no number to show. */
  endMs: number;
}

function stateAt(forecast: Forecast, ms: number): string {
  const { headline, stale, fromFuture } = presentOf(forecast, ms);
  return [headline?.source, headline?.hour.at.ms, stale, fromFuture].join();
}

/** Found by halving, so that `presentOf` alone knows when a reading expires or data turns stale. */
function changesBetween(forecast: Forecast, fromMs: number, toMs: number): number[] {
  if (stateAt(forecast, fromMs) === stateAt(forecast, toMs)) return [];
  if (toMs - fromMs <= 1) return [toMs];
  const middleMs = Math.floor((fromMs + toMs) / 2);
  return [...changesBetween(forecast, fromMs, middleMs), ...changesBetween(forecast, middleMs, toMs)];
}

/** Now, the start of each of the next 48 hours, and every instant between them at which the headline changes. */
export function widgetMoments(forecast: Forecast, nowMs: number): WidgetMoments {
  const startsMs = slotsFrom(forecast, nowMs, HOURS_AHEAD + 1).map(({ at }) => at.ms);
  const moments = startsMs
    .flatMap((startMs) => {
      const fromMs = Math.max(startMs, nowMs);
      return [fromMs, ...changesBetween(forecast, fromMs, startMs + HOUR_MS - 1)];
    })
    .map((ms) => presentOf(forecast, ms));
  const count = moments.findLastIndex(({ headline }) => headline) + 1;
  return {
    moments: moments.slice(0, count),
    endMs: moments[count]?.now.ms ?? Math.max(...startsMs) + HOUR_MS,
  };
}
