import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';

export const MIDNIGHT_MS = Date.parse('2027-01-14T00:00Z');

const WIDGET_EVERY_MS = 30 * MINUTE_MS;

export interface SimulatedRequest {
  lat: number;
  lon: number;
  background: boolean;
  address: string;
}

interface Day {
  users: number;
  /** The UTC hours at which the two rushes begin. Each lasts two hours. */
  rushHours: number[];
  /** Which of the user's places the widget shows: 0 or 1, or 2 for one that no visit refreshes. */
  widgetPlace: number;
  clock: { nowMs: number };
  /** Resolves to the answer's `asOf`, or to nothing for a failure. */
  ask: (request: SimulatedRequest) => Promise<number | undefined>;
}

function requestsOf(user: number, { users, rushHours, widgetPlace }: Day) {
  const request = (afterMs: number, place: number, background: boolean) => ({
    atMs: MIDNIGHT_MS + Math.floor(afterMs),
    lat: (4500 + user) / 100,
    lon: -97 - place,
    background,
    address: `10.0.${user >> 8}.${user & 255}`,
  });
  const scattered = (user * 0.618034) % 1;
  return [
    ...Array.from({ length: DAY_MS / WIDGET_EVERY_MS }, (_, turn) =>
      request((turn + user / users) * WIDGET_EVERY_MS, widgetPlace, true),
    ),
    ...rushHours.flatMap((hour) =>
      [0, 1].map((place) => request((hour + 2 * scattered) * HOUR_MS, place, false)),
    ),
  ];
}

/** A UTC day from an empty cache. Each user has a widget and two places of their own, and opens both in each rush. */
export async function simulateDay(day: Day) {
  const requests = Array.from({ length: day.users }, (_, user) => requestsOf(user, day)).flat();
  const outcome = { visits: 0, failures: 0, oldestVisitMs: 0, oldestWidgetMs: 0 };
  for (const { atMs, ...request } of requests.sort((a, b) => a.atMs - b.atMs)) {
    day.clock.nowMs = atMs;
    const asOfMs = await day.ask(request);
    if (asOfMs === undefined) outcome.failures += 1;
    // A widget shows its answer until it asks again.
    else if (request.background)
      outcome.oldestWidgetMs = Math.max(outcome.oldestWidgetMs, atMs + WIDGET_EVERY_MS - asOfMs);
    else {
      outcome.visits += 1;
      outcome.oldestVisitMs = Math.max(outcome.oldestVisitMs, atMs - asOfMs);
    }
  }
  return outcome;
}
