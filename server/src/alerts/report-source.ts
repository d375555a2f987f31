import {
  activeAlerts,
  type AlertReport,
  AlertReportSchema,
  nextChangeMs,
} from '@windchill/core/forecast/alerts';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Language } from '@windchill/core/languages';
import { type Coordinates, placeKey } from '@windchill/core/places/place';
import * as v from 'valibot';

import type { Budget } from '../budget/budget';
import { singleFlight } from '../cache/single-flight';
import { createStore, type Kept, type StoreParts } from '../cache/store';
import type { Client } from '../http/rate-limit';
import { explainFailures, UpstreamFailure } from '../upstream/failure';
import { allResting, type Guarded } from '../upstream/guard';
import { stamperFor, zoneAt } from '../zones';
import type { AlertAgency, AlertRequest, Reach } from './agency';

type ReportSource = (point: Coordinates, lang: Language, client: Client) => Promise<Kept<AlertReport>>;
type Candidate = Guarded<AlertAgency> & { reach: Reach };
type Findings = Omit<AlertReport, 'checkedAt'>;

const FRESH_MS = 5 * MINUTE_MS;
/** Of an address's daily limit. No quota is at stake, and fifty saved places can take 14,400 checks in a day. */
const CALL_WEIGHT = 0.1;
/** As many as one app has under way. An address's further checks give way to everyone else's. */
const CHECKS_AT_ONCE = 4;

/**
 * Any alert that could be read is passed on. "None" needs a whole answer from every candidate, because the outline
 * puts some border towns on the wrong side.
 */
async function ask(
  candidates: readonly Candidate[],
  request: AlertRequest,
  { spend, background }: { spend: () => Promise<void>; background: boolean },
): Promise<Findings> {
  const failures: UpstreamFailure[] = [];
  const options = { subject: placeKey(request.point), background };
  const answers = await Promise.all(
    candidates.map(async ({ service, run, reach }) => {
      const outcome = await run(
        (signal) => spend().then(() => service.fetchAlerts(request, signal)),
        options,
      );
      if (outcome instanceof UpstreamFailure) {
        failures.push(outcome);
        return null;
      }
      if (outcome?.incomplete) failures.push(new UpstreamFailure('malformed'));
      return outcome && (reach === 'inside' || outcome.alerts.length > 0) ? outcome.alerts : null;
    }),
  );
  const alerts = answers.flatMap((answer) => answer ?? []);
  if (failures.length > 0 && activeAlerts(alerts, request.nowMs).length === 0)
    throw explainFailures(failures);
  return {
    covered: answers.some((answer) => answer !== null),
    alerts,
    incomplete: failures.length > 0 || undefined,
  };
}

/** There is no last good report: an old list would hide the alerts issued since. */
export function createReportSource(
  agencies: readonly Guarded<AlertAgency>[],
  parts: StoreParts & { budget: Budget },
): ReportSource {
  const { now, budget } = parts;
  const store = createStore(parts, {
    name: 'alerts',
    schema: AlertReportSchema,
    keepMs: FRESH_MS,
    maxBytes: 6_000_000,
  });
  const share = singleFlight<Kept<AlertReport>>();
  const checksByAddress = new Map<string, number>();

  function countCheck(address: string, change: 1 | -1): number {
    const count = (checksByAddress.get(address) ?? 0) + change;
    if (count === 0) checksByAddress.delete(address);
    else checksByAddress.set(address, count);
    return count;
  }

  function askFor({ address }: Client, candidates: Candidate[], request: AlertRequest): Promise<Findings> {
    return ask(candidates, request, {
      spend: () => budget.spend({ cost: CALL_WEIGHT, address, endpoint: 'alerts' }),
      background: countCheck(address, 1) > CHECKS_AT_ONCE,
    }).finally(() => countCheck(address, -1));
  }

  return async (point, lang, client) => {
    const stamp = stamperFor(zoneAt(point));
    const candidates = agencies
      .map((agency) => ({ ...agency, reach: agency.service.reach(point) }))
      .filter(({ reach }) => reach !== 'outside');

    async function check(): Promise<Kept<AlertReport>> {
      const found = await askFor(client, candidates, { point, lang, nowMs: now(), stamp });
      // Parsing fixes the order of the fields, so that every server derives the same ETag.
      const value = v.parse(AlertReportSchema, { ...found, checkedAt: stamp(now()) });
      // An incomplete list must not be served once it has emptied.
      const changesMs = value.incomplete ? nextChangeMs(value.alerts, now()) : Infinity;
      return { value, freshUntilMs: Math.min(now() + FRESH_MS, changesMs) };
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
