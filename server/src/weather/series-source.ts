import { coordinatesKey, placeKey, type Site } from '@windchill/core/places/place';

import { bestOf, FRESH_MS, isSound, isUsable, KEEP_MS, needOf, reusableUntilMs } from './freshness';
import type { Meter, WeatherProvider } from './provider';
import { LAST_GOOD_MS, type Series, SeriesSchema } from './series';
import type { Budget } from '../budget/budget';
import { isBackground, type Need } from '../budget/quota';
import { singleFlight } from '../cache/single-flight';
import { createStore, type Kept, type StoreParts } from '../cache/store';
import { RateLimitError } from '../http/errors';
import type { Client } from '../http/rate-limit';
import { explainFailures, UpstreamFailure } from '../upstream/failure';
import { allResting, type Guarded } from '../upstream/guard';

type Providers = readonly Guarded<WeatherProvider>[];
type SeriesSource = (site: Site, background: boolean, client: Client) => Promise<Kept<Series>>;

/** In an outage, a place's providers are tried this often, and not for every request. */
const RECHECK_MS = 30_000;

/** The cache, else each provider in turn, else the last good answer. */
export function createSeriesSource(
  providers: Providers,
  parts: StoreParts & { budget: Budget },
): SeriesSource {
  const { now, budget } = parts;
  const store = createStore(parts, {
    name: 'weather',
    schema: SeriesSchema,
    keepMs: KEEP_MS,
    maxBytes: 40_000_000,
  });
  const share = singleFlight<Kept<Series>>();

  function meterFor({ quota }: WeatherProvider, need: Need, { address }: Client): Meter {
    return {
      spend: (cost) => budget.spend({ cost, address, endpoint: 'weather', need, quota: quota?.() }),
      correct(use) {
        const inForce = quota?.();
        if (inForce) budget.correct(inForce, use);
      },
    };
  }

  /** Asks until an answer is sound. */
  async function askInTurn(
    site: Site,
    need: Need,
    client: Client,
  ): Promise<{ answers: Series[]; failures: UpstreamFailure[] }> {
    const background = isBackground(need);
    const allowed = providers.filter(({ service }) => service.allowsBackground || !background);
    if (!allResting(allowed)) await client.charge();

    // One place is one subject at every height.
    const options = { subject: coordinatesKey(site), background };
    const answers: Series[] = [];
    const failures: UpstreamFailure[] = [];
    for (const { service, run } of allowed) {
      const outcome =
        (await service.unexpiredSeries?.(site)) ??
        (await run((signal) => service.fetchSeries(site, signal, meterFor(service, need, client)), options));
      if (outcome instanceof UpstreamFailure) {
        failures.push(outcome);
        if (outcome.kind === 'over_budget' && need === 'revisit') break;
      } else {
        answers.push(outcome);
        if (isSound(outcome, now())) break;
      }
    }
    return { answers, failures };
  }

  async function load(site: Site, background: boolean, client: Client): Promise<Kept<Series>> {
    const kept = await store.get(placeKey(site));
    const reusableForMs = kept ? reusableUntilMs(kept, background) - now() : 0;
    // A widget's answer is not kept for hours, so that it gains from a person's later fetch.
    if (kept && reusableForMs > 0)
      return { ...kept, freshUntilMs: now() + Math.min(reusableForMs, FRESH_MS) };

    const { answers, failures } = await askInTurn(site, needOf(kept?.value, background, now()), client);
    const kinds = failures.map(({ kind }) => kind);
    if (answers.length === 0 && kinds.includes('over_share')) throw explainFailures(failures);

    const maxAgeMs = background || kinds.includes('over_budget') ? KEEP_MS : LAST_GOOD_MS;
    const value = bestOf(kept ? [...answers, kept.value] : answers, maxAgeMs, now());
    if (!value) throw explainFailures(failures);
    const until = (forMs: number): number => Math.min(now() + forMs, value.asOfMs + maxAgeMs);
    return answers.length > 0
      ? store.set(placeKey(site), { value, freshUntilMs: until(FRESH_MS) })
      : { value, freshUntilMs: until(RECHECK_MS) };
  }

  return (site, background, client) =>
    // A person must not inherit the older forecast, or the failure, of a background load.
    share(`${placeKey(site)} ${background}`, client, () => load(site, background, client)).catch(
      async (error: unknown) => {
        const kept = error instanceof RateLimitError && (await store.get(placeKey(site)));
        if (!kept || !isUsable(kept.value, KEEP_MS, now())) throw error;
        // Valid for no time at all, or one limited client would hold everyone to the old forecast.
        return { ...kept, freshUntilMs: now() };
      },
    );
}
