import { placeKey, type Site } from '@windchill/core/places/place';

import { askInTurn } from './ask-in-turn';
import { bestOf, FRESH_MS, isSound, isUsable, KEEP_MS, needOf, reusableUntilMs } from './freshness';
import type { WeatherProvider } from './provider';
import { LAST_GOOD_MS, type Series, SeriesSchema } from './series';
import type { Budget } from '../budget/budget';
import { singleFlight } from '../cache/single-flight';
import { createStore, type Kept, type StoreParts } from '../cache/store';
import { RateLimitError } from '../http/errors';
import type { Client } from '../http/rate-limit';
import { explainFailures } from '../upstream/failure';
import type { Guarded } from '../upstream/guard';

type SeriesSource = (site: Site, background: boolean, client: Client) => Promise<Kept<Series>>;

/** In an outage, a place's providers are tried this often, and not for every request. */
const RECHECK_MS = 30_000;

/** The cache, else each provider in turn, else the last good answer. */
export function createSeriesSource(
  providers: readonly Guarded<WeatherProvider>[],
  parts: StoreParts & { budget: Budget },
): SeriesSource {
  const { now } = parts;
  const store = createStore(parts, {
    name: 'weather',
    schema: SeriesSchema,
    keepMs: KEEP_MS,
    maxBytes: 40_000_000,
  });
  const share = singleFlight<Kept<Series>>();

  async function load(site: Site, background: boolean, client: Client): Promise<Kept<Series>> {
    const kept = await store.get(placeKey(site));
    const reusableForMs = kept ? reusableUntilMs(kept, background) - now() : 0;
    // A widget's answer is not kept for hours, so that it gains from a person's later fetch.
    if (kept && reusableForMs > 0)
      return { ...kept, freshUntilMs: now() + Math.min(reusableForMs, FRESH_MS) };

    const need = needOf(kept?.value, background, now());
    const { answers, failures } = await askInTurn(providers, { site, need, client }, parts);
    const kinds = failures.map(({ kind }) => kind);
    if (answers.length === 0 && kinds.includes('over_share')) throw explainFailures(failures);

    const maxAgeMs = background || kinds.includes('over_budget') ? KEEP_MS : LAST_GOOD_MS;
    const value = bestOf(kept ? [...answers, kept.value] : answers, maxAgeMs, now());
    if (!value) throw explainFailures(failures);
    const until = (forMs: number): number => Math.min(now() + forMs, value.asOfMs + maxAgeMs);
    // A poor answer to a widget settles nothing for people, who have more providers to try.
    return answers.some((answer) => !background || isSound(answer, now()))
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
