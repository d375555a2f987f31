import { activeAlerts, type AlertReport, AlertReportSchema } from '@windchill/core/forecast/alerts';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { type Coordinates, placeKey } from '@windchill/core/places/place';
import * as v from 'valibot';

import { singleFlight } from '../cache/single-flight';
import { createStore, type Kept, type StoreParts } from '../cache/store';
import type { Client } from '../http/rate-limit';
import { explainFailures, UpstreamFailure } from '../upstream/failure';
import { allResting, type Guarded } from '../upstream/guard';
import { stamperFor, zoneAt } from '../zones';
import type { AlertAgency, AlertRequest, Language, Reach } from './agency';

type ReportSource = (point: Coordinates, lang: Language, client: Client) => Promise<Kept<AlertReport>>;
type Candidate = Guarded<AlertAgency> & { reach: Reach };

const FRESH_MS = 5 * MINUTE_MS;

/**
 * The point's own agency must answer. A neighbour can add alerts, and must answer before "none" is said,
 * because the outline puts some border towns on the wrong side.
 */
async function ask(
  candidates: readonly Candidate[],
  request: AlertRequest,
  nowMs: number,
): Promise<Omit<AlertReport, 'checkedAt'>> {
  const failures: UpstreamFailure[] = [];
  const answers = await Promise.all(
    candidates.map(async ({ service, run, reach }) => {
      const outcome = await run((signal) => service.fetchAlerts(request, signal));
      if (outcome instanceof UpstreamFailure && reach === 'inside') throw explainFailures([outcome]);
      if (outcome instanceof UpstreamFailure) failures.push(outcome);
      return Array.isArray(outcome) && (reach === 'inside' || outcome.length > 0) ? outcome : null;
    }),
  );
  const alerts = answers.flatMap((answer) => answer ?? []);
  if (failures.length > 0 && activeAlerts(alerts, nowMs).length === 0) throw explainFailures(failures);
  return { covered: answers.some((answer) => answer !== null), alerts };
}

/** There is no last good report: an old list would hide the alerts issued since. */
export function createReportSource(
  agencies: readonly Guarded<AlertAgency>[],
  parts: StoreParts,
): ReportSource {
  const { now } = parts;
  const store = createStore(parts, {
    name: 'alerts',
    schema: AlertReportSchema,
    keepMs: FRESH_MS,
    maxBytes: 6_000_000,
  });
  const share = singleFlight<Kept<AlertReport>>();

  return async (point, lang, client) => {
    const stamp = stamperFor(zoneAt(point));
    const candidates = agencies
      .map((agency) => ({ ...agency, reach: agency.service.reach(point) }))
      .filter(({ reach }) => reach !== 'outside');

    async function check(): Promise<Kept<AlertReport>> {
      const { covered, alerts } = await ask(candidates, { point, lang, stamp }, now());
      // Parsing fixes the order of the fields, so that every server derives the same ETag.
      const value = v.parse(AlertReportSchema, { covered, checkedAt: stamp(now()), alerts });
      return { value, freshUntilMs: now() + FRESH_MS };
    }
    if (candidates.length === 0) return check();

    const key = `${placeKey(point)}:${lang}`;
    return share(key, client, async () => {
      const kept = await store.get(key);
      if (kept && kept.freshUntilMs > now()) return kept;
      if (!allResting(candidates)) await client.charge();
      return store.set(key, await check());
    });
  };
}
