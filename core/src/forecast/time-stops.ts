import { addDays, HOUR_MS, localDate, type LocalTime, MINUTE_MS, wallClock } from './local-time';
import { FORECAST_DAYS } from './schema';

/** An hour that can be chosen. */
export interface TimeStop {
  at: LocalTime;
  date: string;
  hourOfDay: number;
}

/** Every real hour on one clock, from the one under way to the end of the tenth day. */
export function timeStops(nowMs: number, clockAt: (ms: number) => LocalTime): [TimeStop, ...TimeStop[]] {
  function stopAt(ms: number): TimeStop {
    const at = clockAt(ms);
    return { at, date: localDate(at), hourOfDay: wallClock(at).getUTCHours() };
  }
  const first = stopAt(nowMs - ((nowMs + clockAt(nowMs).offsetMin * MINUTE_MS) % HOUR_MS));
  const endDate = addDays(first.date, FORECAST_DAYS);
  const later = Array.from({ length: FORECAST_DAYS * 24 }, (_, index) =>
    stopAt(first.at.ms + (index + 1) * HOUR_MS),
  );
  return [first, ...later.filter(({ date }) => date < endDate)];
}

/** The position of that date's stop nearest to an hour of the day, which may have passed or be skipped. */
export function nearestStop(stops: readonly TimeStop[], date: string, hourOfDay: number): number {
  const hoursAway = stops.map((stop) =>
    stop.date === date ? Math.abs(stop.hourOfDay - hourOfDay) : Infinity,
  );
  return hoursAway.indexOf(Math.min(...hoursAway));
}
