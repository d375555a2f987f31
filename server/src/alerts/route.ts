import { activeAlerts, nextChangeMs } from '@windchill/core/forecast/alerts';
import { LANGUAGES } from '@windchill/core/languages';
import { coarsen, placeKey } from '@windchill/core/places/place';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import type { AlertAgency } from './agency';
import { createReportSource } from './report-source';
import { cachedHandler, type RelayParts } from '../http/cached-handler';
import { POINT_PARAMETERS } from '../http/query';
import type { Guarded } from '../upstream/guard';

export const AlertsQuerySchema = v.object({
  ...POINT_PARAMETERS,
  lang: v.optional(
    v.pipe(
      v.picklist(LANGUAGES, `must be ${LANGUAGES.join(' or ')}`),
      v.description('The language of Canadian alerts. Those of the United States are always in English.'),
    ),
    'en',
  ),
});

export function addAlertsRoute(
  app: FastifyInstance,
  agencies: readonly Guarded<AlertAgency>[],
  parts: RelayParts,
): void {
  const reportAt = createReportSource(agencies, parts);
  const handler = cachedHandler(parts, {
    querySchema: AlertsQuerySchema,
    maxBytes: 6_000_000,
    keyOf: (query) => `${placeKey(query)} ${query.lang}`,
    load: (query, client) => reportAt(coarsen(query), query.lang, client),
    present({ value: report, freshUntilMs }, _query, nowMs) {
      const alerts = activeAlerts(report.alerts, nowMs);
      return {
        document: { ...report, alerts },
        validUntilMs: Math.min(freshUntilMs, nextChangeMs(alerts, nowMs)),
      };
    },
  });
  app.get('/alerts', handler);
}
