import {
  assess,
  CATEGORIES,
  type CategoryKey,
  type Coldest,
  coldestOf,
  type Exposure,
  severity,
} from './exposure';
import { type DayPoint, type Forecast, FORECAST_DAYS } from './forecast';
import { type Hour, hoursOf, type Slot, slotsFrom } from './hours';
import { HOUR_MS, localDate } from './local-time';
import { type Present, presentOf } from './present';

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

function dayOf(date: string, hours: readonly Hour[], summary: DayPoint | undefined): Day {
  const last = hours.at(-1);
  const finished = last !== undefined && localDate({ ...last.at, ms: last.at.ms + HOUR_MS }) > date;
  const rest = finished ? undefined : summary;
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
    estimated: !last || coldest.windChill === estimate || coldest.calm === estimate,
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
      ),
    );

  return { ...present, next24, coldest: known.length > 0 ? coldestOf(known) : null, days };
}
