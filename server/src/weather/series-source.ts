import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { type Coordinates, placeKey } from '@windchill/core/places/place';

import type { WeatherProvider } from './provider';
import { type Series, SeriesSchema } from './series';
import { singleFlight } from '../cache/single-flight';
import { createStore, type Kept, type StoreParts } from '../cache/store';
import type { Client } from '../http/rate-limit';
import { explainFailures, UpstreamFailure } from '../upstream/failure';
import { allResting, type Guarded } from '../upstream/guard';

type SeriesSource = (point: Coordinates, background: boolean, client: Client) => Promise<Kept<Series>>;

const FRESH_MS = 10 * MINUTE_MS;
const LAST_GOOD_MS = 6 * HOUR_MS;
/** In an outage, a place's providers are tried this often, and not for every request. */
const RECHECK_MS = 30_000;

/** The cache, else each provider in turn, else the last good answer. */
export function createSeriesSource(
  providers: readonly Guarded<WeatherProvider>[],
  parts: StoreParts,
): SeriesSource {
  const { now } = parts;
  const store = createStore(parts, {
    name: 'weather',
    schema: SeriesSchema,
    keepMs: LAST_GOOD_MS,
    maxBytes: 40_000_000,
  });
  const share = singleFlight<Kept<Series>>();
  const inBackground = providers.filter(({ service }) => service.allowsBackground);

  async function load(point: Coordinates, allowed: typeof providers, client: Client): Promise<Kept<Series>> {
    const kept = await store.get(placeKey(point));
    if (kept && kept.freshUntilMs > now()) return kept;
    if (!allResting(allowed)) await client.charge();

    const failures: UpstreamFailure[] = [];
    for (const { service, run } of allowed) {
      const outcome =
        (await service.unexpiredSeries?.(point)) ??
        (await run((signal) => service.fetchSeries(point, signal)));
      if (outcome instanceof UpstreamFailure) {
        failures.push(outcome);
        continue;
      }
      // Only the first provider names the zone. A later one's is a guess, which can be wrong near a border.
      const { timezone } = kept && failures.length > 0 ? kept.value : outcome;
      return store.set(placeKey(point), { value: { ...outcome, timezone }, freshUntilMs: now() + FRESH_MS });
    }

    const usableForMs = kept ? kept.value.asOfMs + LAST_GOOD_MS - now() : 0;
    if (!kept || usableForMs <= 0) throw explainFailures(failures);
    return { value: kept.value, freshUntilMs: now() + Math.min(RECHECK_MS, usableForMs) };
  }

  return (point, background, client) => {
    const allowed = background ? inBackground : providers;
    // A person must not inherit the failure of a background load that had fewer providers to try.
    return share(`${placeKey(point)} ${allowed.length}`, client, () => load(point, allowed, client));
  };
}
