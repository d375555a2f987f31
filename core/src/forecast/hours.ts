import { DAY_MS, HOUR_MS, localDate, type LocalTime, MINUTE_MS, parseStamp } from './local-time';
import type { StoredForecast } from './merge';
import type { DayPoint, HourPoint } from './schema';
import type { Source } from './source';
import { assess, type Exposure, NOTABLY_COLDER_C, severity } from '../exposure/exposure';
import { type Hazard, hazardsOf } from '../exposure/hazards';

/** The weather at `at`, with its exposure. It covers the next 60 minutes, which need not be a whole UTC hour. */
export interface Hour extends Exposure, Omit<HourPoint, 'time'> {
  at: LocalTime;
  date: string;
  hazards: Hazard[];
  source: Source;
  /** For an hour of an earlier forecast: a later one's estimate of its day, where that is far colder. */
  colderEstimate?: Estimate;
}

/** One real hour. `hour` is null where the forecast lacks it. */
export interface Slot {
  at: LocalTime;
  hour: Hour | null;
}

/** A day's lowest temperature paired with its highest wind, for want of hours. */
export interface Estimate extends Exposure, DayPoint {
  source: Source;
}

/** All that a stored forecast says, whatever the time. */
export interface Assessed {
  current: Hour;
  /** In order. */
  hours: Hour[];
  byStart: Map<number, Hour>;
  estimates: Map<string, Estimate>;
  /** The end of its last local day, from which it has run out. */
  end: LocalTime;
}

// Not a spread: V8 is forty times slower at a literal that starts with one and goes on to add fields.
function toHour(point: HourPoint, source: Source): Hour {
  const { time, tempC, windKmh } = point;
  const derived = { at: parseStamp(time), date: time.slice(0, 10), hazards: hazardsOf(point), source };
  return Object.assign(assess(tempC, windKmh), derived, point);
}

/** Like with like: the day's earlier hours are paired as an estimate is. */
function markOutdated(hours: readonly Hour[], estimate: Estimate): void {
  const earlier = hours.filter(
    ({ date, source }) => date === estimate.date && source.kept && source !== estimate.source,
  );
  if (earlier.length === 0) return;
  const paired = assess(
    Math.min(...earlier.map(({ tempC }) => tempC)),
    Math.max(...earlier.map(({ windKmh }) => windKmh)),
  );
  if (Math.max(paired.rankC - estimate.rankC, paired.tempC - estimate.tempC) < NOTABLY_COLDER_C) return;
  for (const hour of earlier) hour.colderEstimate = estimate;
}

function assessAll(forecast: StoredForecast): Assessed {
  const latest = { asOf: parseStamp(forecast.asOf), attribution: forecast.attribution, kept: false };
  const parts = [
    { ...forecast, source: latest },
    ...(forecast.kept ?? []).map((part) => ({
      ...part,
      source: { asOf: parseStamp(part.asOf), attribution: part.attribution, kept: true },
    })),
  ];
  const current = toHour(forecast.current, latest);
  const hours = parts
    .flatMap(({ hourly, source }) => hourly.map((point) => toHour(point, source)))
    .sort((a, b) => a.at.ms - b.at.ms);
  const estimates = parts.flatMap(({ daily, source }) =>
    daily.map((day) => Object.assign(assess(day.tempMinC, day.windMaxKmh), { source }, day)),
  );
  if (forecast.kept) for (const estimate of estimates) markOutdated(hours, estimate);
  const last = (hours.at(-1) ?? current).at;
  const lastDayMs = Math.max(Date.parse(localDate(last)), ...estimates.map(({ date }) => Date.parse(date)));
  const midnightMs = lastDayMs + DAY_MS - last.offsetMin * MINUTE_MS;
  return {
    current,
    hours,
    byStart: new Map(hours.map((hour) => [hour.at.ms, hour])),
    estimates: new Map(estimates.map((estimate) => [estimate.date, estimate])),
    end: { ...last, ms: midnightMs },
  };
}

const cache = new WeakMap<StoredForecast, Assessed>();

/** Done once, however many screens ask. Screens read it through `viewOf`. */
export function assessed(forecast: StoredForecast): Assessed {
  const result = cache.get(forecast) ?? assessAll(forecast);
  cache.set(forecast, result);
  return result;
}

export function forecastEndMs(forecast: StoredForecast): number {
  return assessed(forecast).end.ms;
}

/** An instant on the place's clock, by the offset of the last hour begun. */
export function placeTime(forecast: StoredForecast, ms: number): LocalTime {
  const { hours, current } = assessed(forecast);
  const { offsetMin } = hours.findLast(({ at }) => at.ms <= ms)?.at ?? current.source.asOf;
  return { ms, offsetMin };
}

/** When the real hour that holds `ms` began. */
export function hourStartMs(forecast: StoredForecast, ms: number): number {
  const gridMs = assessed(forecast).hours[0]?.at.ms ?? 0;
  return gridMs + Math.floor((ms - gridMs) / HOUR_MS) * HOUR_MS;
}

/** `count` consecutive real hours as forecast, starting with the one that holds `fromMs`. */
export function slotsFrom(forecast: StoredForecast, fromMs: number, count: number): Slot[] {
  const { byStart } = assessed(forecast);
  const startMs = hourStartMs(forecast, fromMs);
  let at = placeTime(forecast, startMs);
  return Array.from({ length: count }, (_, index) => {
    const ms = startMs + index * HOUR_MS;
    const hour = byStart.get(ms) ?? null;
    at = hour?.at ?? { ms, offsetMin: at.offsetMin };
    return { at, hour };
  });
}

export function knownHours(slots: readonly Slot[]): Hour[] {
  return slots.map(({ hour }) => hour).filter((hour) => hour !== null);
}

export function clocksChangeIn(slots: readonly Slot[]): boolean {
  return slots[0]?.at.offsetMin !== slots.at(-1)?.at.offsetMin;
}

/** The worse exposure of the two and the lower air, each taken separately. Time and sky stay the hour's. */
export function withReading(hour: Hour, reading: Hour): Hour {
  const [worse, other] = reading.rankC < hour.rankC ? [reading, hour] : [hour, reading];
  const { rankC } = worse;
  const { category } = severity(reading.category) > severity(hour.category) ? reading : hour;
  const tempC = Math.min(hour.tempC, reading.tempC);
  // Calm air shows its temperature, which can read milder than a wind chill that ranks just behind it.
  const hidesChill = worse.kind !== 'windChill' && other.valueC < tempC;
  const { kind, windKmh, gustKmh, windDirDeg, valueC } = hidesChill ? other : worse;
  const shownC = kind === 'windChill' ? valueC : tempC;
  const hazards = [...new Set([...hour.hazards, ...reading.hazards])];
  return { ...hour, kind, tempC, windKmh, gustKmh, windDirDeg, valueC: shownC, rankC, category, hazards };
}

/** A current reading has only air and wind. All else is that of the hour under way. */
export function withSkyOf(hour: Hour, current: Hour): Hour {
  const merged = { ...hour, gustKmh: undefined, windDirDeg: undefined, ...current };
  return { ...merged, hazards: [...new Set([...hour.hazards, ...hazardsOf(merged)])] };
}
