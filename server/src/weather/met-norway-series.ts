import { round, toKmh } from '@windchill/core/exposure/units';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Site } from '@windchill/core/places/place';
import * as v from 'valibot';

import { checkSeries, ReportedElevationSchema, type Row, type Series } from './series';
import { skyOfSymbol } from './sky-codes';
import { ifReadable } from '../upstream/if-readable';
import { bodyOf, InstantSchema, type UpstreamResponse } from '../upstream/request';
import { zoneAt } from '../zones';

const ATTRIBUTION = { text: 'Based on data from MET Norway', url: 'https://www.met.no/en' };

const DetailsSchema = v.record(v.string(), v.unknown());

const EntrySchema = v.object({
  time: InstantSchema,
  data: v.object({
    instant: v.object({ details: DetailsSchema }),
    next_1_hours: ifReadable(
      v.object({
        summary: ifReadable(v.object({ symbol_code: v.string() })),
        details: ifReadable(DetailsSchema),
      }),
    ),
  }),
});

const UnitsSchema = v.object({
  air_temperature: v.optional(v.literal('celsius')),
  wind_speed: v.optional(v.literal('m/s')),
  precipitation_amount: v.optional(v.unknown()),
});

const BodySchema = v.object({
  geometry: ifReadable(v.object({ coordinates: v.tuple([v.number(), v.number(), ReportedElevationSchema]) })),
  properties: v.object({
    meta: v.optional(v.object({ updated_at: ifReadable(InstantSchema), units: v.optional(UnitsSchema) })),
    timeseries: v.array(ifReadable(EntrySchema)),
  }),
});

/** Tenths of a metre a second are exact in hundredths of a km/h. */
function speedKmh(speed: unknown): number | undefined {
  return typeof speed === 'number' ? round(toKmh(speed, 'ms'), 2) : undefined;
}

function toRow({ time, data }: v.InferOutput<typeof EntrySchema>, inMillimetres: boolean): Row {
  const { details } = data.instant;
  const hour = data.next_1_hours;
  return {
    ms: time,
    tempC: details.air_temperature,
    windKmh: speedKmh(details.wind_speed),
    gustKmh: speedKmh(details.wind_speed_of_gust),
    windDirDeg: details.wind_from_direction,
    sky: skyOfSymbol(hour?.summary?.symbol_code),
    precipMm: inMillimetres ? hour?.details?.precipitation_amount : undefined,
    precipChance: hour?.details?.probability_of_precipitation,
  };
}

/** The series runs hourly for two to three days, then six-hourly. It has no zone, current reading or snow depth. */
export function readMetNorwaySeries(
  response: UpstreamResponse,
  site: Site,
  nowMs: number,
): { series: Series; issuedMs?: number } {
  const { geometry, properties } = bodyOf(response, BodySchema);
  const { meta, timeseries } = properties;
  const inMillimetres = (meta?.units?.precipitation_amount ?? 'mm') === 'mm';
  const rows = timeseries.flatMap((entry) => (entry ? toRow(entry, inMillimetres) : []));
  const hourCount = rows.findLastIndex(({ ms }, row) => rows[row - 1]?.ms === ms - HOUR_MS) + 1;

  const draft = {
    timezone: zoneAt(site),
    asOfMs: nowMs,
    elevationM: geometry?.coordinates[2] ?? site.elevationM,
    hours: rows.slice(0, hourCount),
    sparse: rows.slice(hourCount),
    attribution: ATTRIBUTION,
  };
  return { series: checkSeries(draft, nowMs), issuedMs: meta?.updated_at };
}
