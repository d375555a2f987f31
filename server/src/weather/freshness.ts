import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { STALE_AFTER_MS } from '@windchill/core/forecast/source';

import { hoursFrom, type Series } from './series';
import type { Need } from '../budget/quota';
import type { Kept } from '../cache/store';

export const FRESH_MS = 10 * MINUTE_MS;
/** The oldest forecast that goes to a widget, or to a client for whom we will make no call. */
export const KEEP_MS = DAY_MS;

/** A widget asks every half hour, and its data should not turn stale in between. */
const WIDGET_FRESH_MS = STALE_AFTER_MS - 30 * MINUTE_MS;
/** Leaves a widget four tries before its data is twelve hours old. */
const WIDGET_OVERDUE_MS = 10 * HOUR_MS;
/** The app reuses an answer for 15 minutes, and should not show one of over an hour. */
const RECENT_MS = 45 * MINUTE_MS;

export function isUsable(series: Series, maxAgeMs: number, nowMs: number): boolean {
  return nowMs - series.asOfMs < maxAgeMs && hoursFrom(series.hours, nowMs).length > 0;
}

/** Whether there is no cause to look for a better one. */
export function isSound(series: Series, nowMs: number): boolean {
  return !series.partial && isUsable(series, STALE_AFTER_MS, nowMs);
}

/** Until when a cached series is served without asking for a call. */
export function reusableUntilMs({ value, freshUntilMs }: Kept<Series>, background: boolean): number {
  return background && !value.partial ? Math.max(freshUntilMs, value.asOfMs + WIDGET_FRESH_MS) : freshUntilMs;
}

export function needOf(cached: Series | undefined, background: boolean, nowMs: number): Need {
  const canWait =
    cached && !cached.partial && isUsable(cached, background ? WIDGET_OVERDUE_MS : RECENT_MS, nowMs);
  if (background) return canWait ? 'widget' : 'overdueWidget';
  return canWait ? 'revisit' : 'visit';
}

/** A sound one before any other, then the newest. */
export function bestOf(candidates: readonly Series[], maxAgeMs: number, nowMs: number): Series | undefined {
  const usable = candidates.filter((series) => isUsable(series, maxAgeMs, nowMs));
  const newestFirst = usable.sort((a, b) => b.asOfMs - a.asOfMs);
  return newestFirst.find((series) => isSound(series, nowMs)) ?? newestFirst[0];
}
