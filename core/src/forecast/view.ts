import { type Day, daysOf, withUnderWay } from './days';
import {
  type Assessed,
  assessed,
  type Hour,
  hourStartMs,
  placeTime,
  type Slot,
  slotsFrom,
  withReading,
  withSkyOf,
} from './hours';
import { HOUR_MS, localDate, type LocalTime } from './local-time';
import type { StoredForecast } from './merge';
import { type Age, ageOf, CLOCK_SKEW_MS, type Source, STALE_AFTER_MS } from './source';
import { assess, type Coldest, coldestOf, type Exposure } from '../exposure/exposure';

export interface Headline {
  /** A forecast must be labelled as one: only a reading under an hour old counts as current. */
  kind: 'current' | 'forecast';
  hour: Hour;
  /** Beside a current reading, what was forecast for the hour under way. It may be colder. */
  asForecast?: Hour;
}

/** The part of a view that keeps its identity until the hour or the headline changes. */
interface Ahead {
  /** Every real hour to the forecast's end. The first is the one under way, with the headline merged in. */
  timeline: Slot[];
  next24: Slot[];
  /** Of the next 24 hours. Null where none is known: that is not the same as no wind chill expected. */
  coldest: Coldest<Hour> | null;
  /** From today on. Today covers only the hours still to come. */
  days: Day[];
}

/** What a stored forecast says at one instant. Every screen, widget and shared text reads this. */
export interface View extends Ahead, Age {
  forecast: StoredForecast;
  now: LocalTime;
  /** `gap`: there is no number for this hour, but the forecast's last day is not over. */
  status: 'reading' | 'gap' | 'runOut';
  /** Null unless the status is `reading`. */
  headline: Headline | null;
  /** The headline's, or else the latest. The view's age is that of this source. */
  source: Source;
  /** That one, then every other that a coming hour or day has. */
  sources: Source[];
  /** When it runs out: the midnight that ends its last day. */
  end: LocalTime;
}

function headlineAt({ current, byStart, end }: Assessed, nowMs: number, startMs: number): Headline | null {
  if (nowMs >= end.ms) return null;
  const sinceMs = nowMs - current.at.ms;
  const underWay = byStart.get(startMs);
  if (sinceMs >= -CLOCK_SKEW_MS && sinceMs < HOUR_MS) {
    return { kind: 'current', hour: underWay ? withSkyOf(underWay, current) : current, asForecast: underWay };
  }
  const hour = underWay ?? (sinceMs < 0 ? current : null);
  return hour && { kind: 'forecast', hour };
}

function aheadOf(forecast: StoredForecast, now: LocalTime, reading: Hour | undefined): Ahead {
  const { end, estimates } = assessed(forecast);
  const count = now.ms < end.ms ? Math.ceil((end.ms - hourStartMs(forecast, now.ms)) / HOUR_MS) : 0;
  const timeline = slotsFrom(forecast, now.ms, count);
  const [first] = timeline;
  // Summaries count both as well: a calm one that ranks worse must not hide the other's wind chill.
  let underWay: Hour[] = [];
  if (first && reading && reading !== first.hour) {
    const moved = { ...reading, at: first.at, date: localDate(first.at) };
    timeline[0] = { at: first.at, hour: first.hour ? withReading(first.hour, reading) : moved };
    if (first.hour) underWay = [first.hour, moved];
  }
  const next24 = nextSlots({ forecast, now, timeline }, 24);
  const known = withUnderWay(next24, underWay);
  return {
    timeline,
    next24,
    coldest: known.length > 0 ? coldestOf(known) : null,
    days: daysOf({ timeline, today: localDate(now), underWay, estimates }),
  };
}

const lastViews = new WeakMap<StoredForecast, View>();

/** Cheap enough to call in any render: the same forecast and instant give the same object. */
export function viewOf(forecast: StoredForecast, nowMs: number): View {
  const last = lastViews.get(forecast);
  if (last?.now.ms === nowMs) return last;

  const all = assessed(forecast);
  const now = placeTime(forecast, nowMs);
  const startMs = hourStartMs(forecast, nowMs);
  const headline = headlineAt(all, nowMs, startMs);
  const unchanged =
    last?.timeline[0]?.at.ms === startMs &&
    last.headline?.kind === headline?.kind &&
    localDate(last.now) === localDate(now);
  const ahead: Ahead = unchanged ? last : aheadOf(forecast, now, headline?.hour);
  const { source } = headline?.hour ?? all.current;
  const view: View = {
    ...ahead,
    ...ageOf(source, nowMs),
    forecast,
    now,
    status: headline ? 'reading' : nowMs < all.end.ms ? 'gap' : 'runOut',
    headline,
    source,
    sources: [...new Set([source, ...ahead.days.flatMap(({ sources }) => sources)])],
    end: all.end,
  };
  lastViews.set(forecast, view);
  return view;
}

/** Besides the start of each hour, the instants at which a view's headline or staleness can change. */
export function turningPointsMs({ forecast, sources, end }: View): number[] {
  const { at } = assessed(forecast).current;
  const ofAge = sources.flatMap(({ asOf }) => [asOf.ms - CLOCK_SKEW_MS, asOf.ms + STALE_AFTER_MS + 1]);
  return [at.ms - CLOCK_SKEW_MS, at.ms + HOUR_MS, end.ms, ...ofAge];
}

/** The first `count` hours of the timeline, with missing ones where that ends sooner. */
export function nextSlots(view: Pick<View, 'forecast' | 'now' | 'timeline'>, count: number): Slot[] {
  const { forecast, now, timeline } = view;
  const beyond = slotsFrom(forecast, now.ms + timeline.length * HOUR_MS, count - timeline.length);
  return [...timeline.slice(0, count), ...beyond.map(({ at }) => ({ at, hour: null }))];
}

/** The timeline's hour that covers an instant. Null where it is over, missing or past the end. */
export function hourAt({ timeline }: View, ms: number): Hour | null {
  return timeline[Math.floor((ms - (timeline[0]?.at.ms ?? 0)) / HOUR_MS)]?.hour ?? null;
}

function exposureBetween({ byStart }: Assessed, startMs: number, ms: number): Exposure | null {
  const before = byStart.get(startMs);
  const after = ms === startMs ? before : byStart.get(startMs + HOUR_MS);
  if (!before || !after) return null;
  const share = (ms - startMs) / HOUR_MS;
  return assess(
    before.tempC + (after.tempC - before.tempC) * share,
    before.windKmh + (after.windKmh - before.windKmh) * share,
  );
}

/**
 * Hourly values are instants: between two, air and wind are interpolated, and the sky is the earlier one's.
 * Null where either is missing. In the hour under way it is never milder than the headline.
 */
export function interpolatedAt({ forecast, headline, timeline }: View, ms: number): Hour | null {
  const all = assessed(forecast);
  const startMs = hourStartMs(forecast, ms);
  const before = all.byStart.get(startMs);
  const exposure = exposureBetween(all, startMs, ms);
  if (!before || !exposure) return null;
  const hour = Object.assign({ ...before }, exposure, { at: { ms, offsetMin: before.at.offsetMin } });
  return headline && startMs === timeline[0]?.at.ms ? withReading(hour, headline.hour) : hour;
}

/** Only the exposure of `interpolatedAt`, which is several times cheaper. */
export function exposureAt(view: View, ms: number): Exposure | null {
  const startMs = hourStartMs(view.forecast, ms);
  if (startMs === view.timeline[0]?.at.ms) return interpolatedAt(view, ms);
  return exposureBetween(assessed(view.forecast), startMs, ms);
}
