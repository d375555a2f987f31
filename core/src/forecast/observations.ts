import * as v from 'valibot';

import { MINUTE_MS } from './local-time';
import { AttributionSchema, ForecastSchema } from './schema';

export const StationSchema = v.object({
  id: v.string(),
  /** The id again, where no name is known. */
  name: v.string(),
  distanceKm: v.number(),
  elevationM: v.number(),
  ...v.pick(ForecastSchema.entries.current, ['time', 'tempC', 'windKmh', 'gustKmh', 'windDirDeg']).entries,
});

/** The answer of `GET /observations`, nearest first. */
export const ObservationsSchema = v.object({
  stations: v.array(StationSchema),
  attribution: AttributionSchema,
});

export type Station = v.InferOutput<typeof StationSchema>;
export type Observations = v.InferOutput<typeof ObservationsSchema>;

export const STATION_WITHIN_KM = 50;
export const STATION_WITHIN_HEIGHT_M = 300;
export const REPORT_LASTS_MS = 90 * MINUTE_MS;
/** Some airports send a report a little ahead of the time that it bears. */
const REPORT_EARLY_MS = 15 * MINUTE_MS;

export function isCurrentReport(reportMs: number, nowMs: number): boolean {
  return nowMs - reportMs < REPORT_LASTS_MS && reportMs - nowMs <= REPORT_EARLY_MS;
}

/** Any station will do for a place whose height is unknown. */
export function isAtSimilarHeight(stationM: number, placeM: number | undefined): boolean {
  return placeM === undefined || Math.abs(stationM - placeM) <= STATION_WITHIN_HEIGHT_M;
}
