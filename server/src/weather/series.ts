import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { ForecastSchema } from '@windchill/core/forecast/schema';
import { MAX_ELEVATION_M, MIN_ELEVATION_M } from '@windchill/core/places/place';
import * as v from 'valibot';

import { UpstreamFailure } from '../upstream/failure';
import { ifReadable } from '../upstream/if-readable';
import { isKnownZone } from '../zones';

const { current: HourSchema, elevationM, attribution } = ForecastSchema.entries;

const EpochMsSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9999, 0)));
const SampleSchema = v.object({ ms: EpochMsSchema, ...v.omit(HourSchema, ['time']).entries });

/** All that a provider said about a point, in our units and by true instants. Forecasts are cut from it. */
export const SeriesSchema = v.object({
  timezone: v.pipe(v.string(), v.check(isKnownZone)),
  asOfMs: EpochMsSchema,
  elevationM,
  current: v.optional(SampleSchema),
  hours: v.array(SampleSchema),
  /** Samples more than an hour apart, after the last hour. They count for days, and are never shown as hours. */
  sparse: v.array(SampleSchema),
  /** Most of the hours were unusable, so that another provider should be asked. */
  partial: v.optional(v.boolean()),
  attribution,
});

/** The height that a provider says its forecast is for. */
export const ReportedElevationSchema = ifReadable(
  v.pipe(v.number(), v.minValue(MIN_ELEVATION_M), v.maxValue(MAX_ELEVATION_M)),
);

export type Sample = v.InferOutput<typeof SampleSchema>;
export type Series = v.InferOutput<typeof SeriesSchema>;

/** A provider's values for one instant, not yet checked. */
export type Row = { ms: number } & Partial<Record<Exclude<keyof Sample, 'ms'>, unknown>>;

interface Draft extends Omit<Series, 'current' | 'hours' | 'sparse' | 'partial'> {
  current?: Row;
  hours: Row[];
  sparse: Row[];
}

/** The age up to which a forecast is good enough for a person when there is no newer one. */
export const LAST_GOOD_MS = 6 * HOUR_MS;

/** A provider's quarter hour may begin just before ours does. */
const CURRENT_AHEAD_MS = 15 * MINUTE_MS;
/** How far a current reading may lie beyond the hours around it. A harsher one gets the benefit of the doubt. */
const CURRENT_LEEWAY = { milderC: 10, colderC: 30, calmerKmh: 35, windierKmh: 100 };

/** A bad value is dropped. A row without both temperature and wind is no sample: they must never become zero. */
function sampleOf(row: Row): Sample | undefined {
  const whole = v.safeParse(SampleSchema, row);
  if (whole.success) return whole.output;
  const dropped = Object.fromEntries(whole.issues.map((issue) => [v.getDotPath(issue), undefined]));
  const rest = v.safeParse(SampleSchema, { ...row, ...dropped });
  return rest.success ? rest.output : undefined;
}

export function hoursFrom<Hour extends Row>(hours: readonly Hour[], fromMs: number): Hour[] {
  return hours.filter(({ ms }) => ms + HOUR_MS > fromMs);
}

function isInOrder(samples: readonly Sample[]): boolean {
  return samples.every(({ ms }, index) => ms >= (samples[index - 1]?.ms ?? -Infinity) + HOUR_MS);
}

function isCredible({ ms, tempC, windKmh }: Sample, hours: readonly Sample[], nowMs: number): boolean {
  if (ms > nowMs + CURRENT_AHEAD_MS || ms <= nowMs - HOUR_MS) return false;
  const around = hours.filter((hour) => Math.abs(hour.ms - ms) <= HOUR_MS);
  const { milderC, colderC, calmerKmh, windierKmh } = CURRENT_LEEWAY;
  return (
    around.length === 0 ||
    (around.some((hour) => tempC <= hour.tempC + milderC && tempC >= hour.tempC - colderC) &&
      around.some((hour) => windKmh >= hour.windKmh - calmerKmh && windKmh <= hour.windKmh + windierKmh))
  );
}

/** Whether most of the next day's rows, or most of all those to come, gave no sample. */
function isPartial(rows: readonly Row[], hours: readonly Sample[], nowMs: number): boolean {
  return [nowMs + DAY_MS, Infinity].some((endMs) => {
    const count = (list: readonly Row[]): number =>
      hoursFrom(list, nowMs).filter(({ ms }) => ms < endMs).length;
    return count(hours) < count(rows) / 2;
  });
}

export function throwIfOutdated(asOfMs: number, nowMs: number): void {
  if (nowMs - asOfMs >= LAST_GOOD_MS) throw new UpstreamFailure('outdated');
}

/** Drops what is impossible, and refuses a series that is old, disordered or not about the present. */
export function checkSeries(draft: Draft, nowMs: number): Series {
  throwIfOutdated(draft.asOfMs, nowMs);
  const hours = draft.hours.flatMap((row) => sampleOf(row) ?? []);
  const sparse = draft.sparse.flatMap((row) => sampleOf(row) ?? []);
  if (!isInOrder([...hours, ...sparse])) throw new UpstreamFailure('malformed');

  const reading = draft.current && sampleOf(draft.current);
  const current = reading && isCredible(reading, hours, nowMs) ? reading : undefined;
  const [first] = hoursFrom(hours, nowMs);
  if (!first || (!current && first.ms > nowMs + HOUR_MS)) throw new UpstreamFailure('no_data');
  return { ...draft, current, hours, sparse, partial: isPartial(draft.hours, hours, nowMs) };
}
