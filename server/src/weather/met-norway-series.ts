import { round, toKmh } from '@windchill/core/exposure/units';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Coordinates } from '@windchill/core/places/place';
import * as v from 'valibot';

import { bodyOf, InstantSchema, type UpstreamResponse } from '../upstream/request';
import { zoneAt } from '../zones';
import { checkSeries, type Sample, sampleOf, type Series } from './series';

const ATTRIBUTION = { text: 'Based on data from MET Norway', url: 'https://www.met.no/en' };

// Tenths of a metre a second are exact in hundredths of a km/h.
const speedKmh = v.nullish(
  v.pipe(
    v.number(),
    v.transform((speed) => round(toKmh(speed, 'ms'), 2)),
  ),
);

const DetailsSchema = v.object({
  air_temperature: v.nullish(v.number()),
  wind_speed: speedKmh,
  wind_speed_of_gust: speedKmh,
  wind_from_direction: v.nullish(v.number()),
});

const UnitsSchema = v.object({
  air_temperature: v.optional(v.literal('celsius')),
  wind_speed: v.optional(v.literal('m/s')),
});

const BodySchema = v.object({
  geometry: v.optional(v.object({ coordinates: v.array(v.number()) })),
  properties: v.object({
    meta: v.optional(v.object({ units: v.optional(UnitsSchema) })),
    timeseries: v.array(
      v.object({ time: InstantSchema, data: v.object({ instant: v.object({ details: DetailsSchema }) }) }),
    ),
  }),
});

/** The series runs hourly for two to three days, then six-hourly. It names no zone and no current reading. */
export function readMetNorwaySeries(response: UpstreamResponse, point: Coordinates, asOfMs: number): Series {
  const { geometry, properties } = bodyOf(response, BodySchema);
  const { timeseries } = properties;
  const lastHourly = timeseries.findLastIndex(
    ({ time }, row) => timeseries[row - 1]?.time === time - HOUR_MS,
  );

  function samples(start: number, end?: number): Sample[] {
    return timeseries.slice(start, end).flatMap(({ time, data }) => {
      const { details } = data.instant;
      const sample = sampleOf(time, {
        tempC: details.air_temperature,
        windKmh: details.wind_speed,
        gustKmh: details.wind_speed_of_gust,
        windDirDeg: details.wind_from_direction,
      });
      return sample ?? [];
    });
  }

  return checkSeries({
    timezone: zoneAt(point),
    asOfMs,
    elevationM: geometry?.coordinates[2],
    hours: samples(0, lastHourly + 1),
    sparse: samples(lastHourly + 1),
    attribution: ATTRIBUTION,
  });
}
