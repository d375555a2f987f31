import { round } from '@windchill/core/exposure/units';
import {
  isAtSimilarHeight,
  isCurrentReport,
  type Observations,
  REPORT_LASTS_MS,
} from '@windchill/core/forecast/observations';
import { coarsen, placeKey } from '@windchill/core/places/place';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { nearestTo } from './nearest';
import type { StationNetwork } from './network';
import { cachedHandler, type RelayParts } from '../http/cached-handler';
import { ElevationSchema, POINT_PARAMETERS } from '../http/query';
import { stamperFor, zoneAt } from '../zones';

const STATION_COUNT = 3;

export const ObservationsQuerySchema = v.object({
  ...POINT_PARAMETERS,
  elevation: v.optional(
    v.pipe(ElevationSchema, v.description('Metres. Only stations within 300 m of this height are given.')),
  ),
});

export function addObservationsRoute(app: FastifyInstance, network: StationNetwork, parts: RelayParts): void {
  const handler = cachedHandler(parts, {
    querySchema: ObservationsQuerySchema,
    maxBytes: 6_000_000,
    keyOf: (query) => `${placeKey(query)} ${query.elevation}`,
    load: (query) => network.reportsAround(coarsen(query)),
    present({ value: reports, freshUntilMs }, query, nowMs) {
      const point = coarsen(query);
      const stamp = stamperFor(zoneAt(point));
      const nearest = nearestTo(
        point,
        reports,
        STATION_COUNT,
        ({ ms, elevationM }) => isCurrentReport(ms, nowMs) && isAtSimilarHeight(elevationM, query.elevation),
      );
      const document: Observations = {
        stations: nearest.map(({ id, name = id, lat: _lat, lon: _lon, ms, distanceKm, ...measured }) => ({
          id,
          name,
          distanceKm: round(distanceKm, 1),
          time: stamp(ms),
          ...measured,
        })),
        attribution: network.attribution,
      };
      return {
        document,
        validUntilMs: Math.min(freshUntilMs, ...nearest.map(({ ms }) => ms + REPORT_LASTS_MS)),
      };
    },
  });
  app.get('/observations', handler);
}
