import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { ForecastSchema } from '@windchill/core/forecast/schema';
import * as v from 'valibot';

import { UpstreamFailure } from '../upstream/failure';
import { isKnownZone } from '../zones';

const { current, elevationM, attribution } = ForecastSchema.entries;

const EpochMsSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9999, 0)));
const SampleSchema = v.object({ ms: EpochMsSchema, ...v.omit(current, ['time']).entries });

/** All that a provider said about a point, in our units and by true instants. Forecasts are cut from it. */
export const SeriesSchema = v.object({
  timezone: v.pipe(v.string(), v.check(isKnownZone)),
  asOfMs: EpochMsSchema,
  elevationM,
  current: SampleSchema,
  hours: v.array(SampleSchema),
  /** Samples more than an hour apart, after the last hour. They count for days, and are never shown as hours. */
  sparse: v.array(SampleSchema),
  attribution,
});

export type Sample = v.InferOutput<typeof SampleSchema>;
export type Series = v.InferOutput<typeof SeriesSchema>;

type Reading = { [Field in keyof Omit<Sample, 'ms'>]?: number | null };

/** A provider's quarter hour may begin just before ours does. */
const CURRENT_AHEAD_MS = 15 * MINUTE_MS;

/** A reading without both temperature and wind is no sample: a missing value must never become zero. */
export function sampleOf(ms: number, { tempC, windKmh, gustKmh, windDirDeg }: Reading): Sample | undefined {
  if (typeof tempC !== 'number' || typeof windKmh !== 'number') return undefined;
  return { ms, tempC, windKmh, gustKmh: gustKmh ?? undefined, windDirDeg: windDirDeg ?? undefined };
}

export function hoursFrom(hours: readonly Sample[], fromMs: number): Sample[] {
  return hours.filter(({ ms }) => ms + HOUR_MS > fromMs);
}

function isInOrder(samples: readonly Sample[]): boolean {
  return samples.every(({ ms }, index) => ms >= (samples[index - 1]?.ms ?? -Infinity) + HOUR_MS);
}

/** Settles the current reading, and refuses a series that is impossible, disordered or not about the present. */
export function checkSeries(draft: Omit<Series, 'current'> & { current?: Sample }): Series {
  const { asOfMs, hours, sparse } = draft;
  if (hours.length === 0) throw new UpstreamFailure('no_data');

  const [first] = hoursFrom(hours, asOfMs);
  const ageMs = asOfMs - (draft.current?.ms ?? -Infinity);
  const thisHourOrNext = first && first.ms <= asOfMs + HOUR_MS ? first : undefined;
  const reading = ageMs >= -CURRENT_AHEAD_MS && ageMs < HOUR_MS ? draft.current : thisHourOrNext;

  const result = v.safeParse(SeriesSchema, { ...draft, current: reading }, { abortEarly: true });
  if (!first || !result.success || !isInOrder([...hours, ...sparse])) throw new UpstreamFailure('malformed');
  return result.output;
}
