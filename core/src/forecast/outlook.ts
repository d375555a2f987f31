import { type Hour, hoursOf, type Slot, slotsFrom } from './hours';
import { HOUR_MS, localDate } from './local-time';
import { type Present, presentOf } from './present';
import { type DayPoint, type Forecast, FORECAST_DAYS } from './schema';
import {
  assess,
  CATEGORIES,
  type CategoryKey,
  type Coldest,
  coldestOf,
  type Exposure,
  severity,
} from '../exposure/exposure';

export interface Day {
  date: string;
  tempMinC: number;
  tempMaxC: number;
  windMaxKmh: number;
  coldest: Coldest<Exposure>;
  /** That of the worst hour, calm or not. */
  category: CategoryKey | null;
  /** The result pairs the day's lowest temperature with its highest wind, for lack of hours. */
  estimated: boolean;
}

export interface Outlook extends Present {
  next24: Slot[];
  /** Null where no hour is known: that is not the same as no wind chill expected. */
  coldest: Coldest<Hour> | null;
  /** From today on. Today covers only the hours still to come. */
  days: Day[];
}

/** The hours run unbroken from the day's start, or from now, to its end. */
function coverDay(hours: readonly Hour[], nowMs: number): boolean {
  const [first, last] = [hours[0], hours.at(-1)];
  if (!first || !last) return false;
  const dateAfter = ({ at }: Hour, ms: number): string => localDate({ ...at, ms: at.ms + ms });
  // Some zones skip the hour after midnight, so a day may begin at 01:00.
  const starts = first.at.ms <= nowMs || dateAfter(first, -2 * HOUR_MS) < first.date;
  const unbroken = last.at.ms - first.at.ms <= (hours.length - 1) * HOUR_MS;
  return starts && unbroken && dateAfter(last, HOUR_MS) > last.date;
}

function dayOf(date: string, hours: readonly Hour[], summary: DayPoint | undefined, nowMs: number): Day {
  const rest = coverDay(hours, nowMs) ? undefined : summary;
  const estimate = rest && assess(rest.tempMinC, rest.windMaxKmh);
  const exposures: readonly Exposure[] = estimate ? [...hours, estimate] : hours;
  const coldest = coldestOf(exposures);
  const temps = exposures.map(({ tempC }) => tempC);
  return {
    date,
    tempMinC: Math.min(...temps),
    tempMaxC: Math.max(...temps, rest?.tempMaxC ?? -Infinity),
    windMaxKmh: Math.max(...exposures.map(({ windKmh }) => windKmh)),
    coldest,
    category: CATEGORIES[Math.max(...exposures.map(({ category }) => severity(category))) - 1] ?? null,
    estimated: hours.length === 0 || coldest.windChill === estimate || coldest.calm === estimate,
  };
}

export function outlookOf(forecast: Forecast, nowMs: number): Outlook {
  const present = presentOf(forecast, nowMs);
  const next24 = slotsFrom(forecast, nowMs, 24);
  const known = next24.flatMap(({ hour }) => hour ?? []);

  const today = localDate(present.now);
  const coming = hoursOf(forecast).filter(({ at }) => at.ms + HOUR_MS > nowMs);
  const dates = [...new Set([...coming, ...forecast.daily].map(({ date }) => date))];
  const days = dates
    .filter((date) => date >= today)
    .sort()
    .slice(0, FORECAST_DAYS)
    .map((date) =>
      dayOf(
        date,
        coming.filter((hour) => hour.date === date),
        forecast.daily.find((day) => day.date === date),
        nowMs,
      ),
    );

  return { ...present, next24, coldest: known.length > 0 ? coldestOf(known) : null, days };
}
