import { HOUR_MS, type LocalTime, MINUTE_MS } from './local-time';
import type { View } from './view';

export interface Coverage {
  /** The last minute of the hours that end first, on their place's clock. Midnight would name a day too many. */
  until: LocalTime | null;
  /** How many places have only their days' estimates left. `until` says nothing about them. */
  estimated: number;
  /** Nor about these, which have no forecast, or one that has run out. */
  lacking: number;
}

/** How long the forecasts of several places will all last without a connection. */
export function coverageOf(views: readonly (View | undefined)[]): Coverage {
  const lasting = views.flatMap((view) => (view && view.status !== 'runOut' ? view : []));
  const ends = lasting
    .flatMap(({ timeline }) => timeline.findLast(({ hour }) => hour)?.at ?? [])
    .map((at) => ({ ...at, ms: at.ms + HOUR_MS - MINUTE_MS }))
    .sort((a, b) => a.ms - b.ms);
  return {
    until: ends[0] ?? null,
    estimated: lasting.length - ends.length,
    lacking: views.length - lasting.length,
  };
}
