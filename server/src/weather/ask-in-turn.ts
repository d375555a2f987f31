import { coordinatesKey, type Site } from '@windchill/core/places/place';

import { isSound } from './freshness';
import type { Meter, WeatherProvider } from './provider';
import type { Series } from './series';
import type { Budget } from '../budget/budget';
import { isBackground, type Need } from '../budget/quota';
import type { Clock } from '../clock';
import type { Client } from '../http/rate-limit';
import { UpstreamFailure } from '../upstream/failure';
import { allResting, type Guarded } from '../upstream/guard';

interface Question {
  site: Site;
  need: Need;
  client: Client;
}

/** Sooner, the queue had no room. Later, another 3.5 s would pass the 8 s in which every request is answered. */
const REQUEUE_AFTER_MS = { least: 1000, most: 4000 };

function meterFor({ quota }: WeatherProvider, { need, client }: Question, budget: Budget): Meter {
  return {
    spend: (cost) =>
      budget.spend({ cost, address: client.address, endpoint: 'weather', need, quota: quota?.() }),
    correct(use) {
      const inForce = quota?.();
      if (inForce) budget.correct(inForce, use);
    },
  };
}

/** Asks one provider after another, until an answer is sound. */
export async function askInTurn(
  providers: readonly Guarded<WeatherProvider>[],
  question: Question,
  { now, budget }: { now: Clock; budget: Budget },
): Promise<{ answers: Series[]; failures: UpstreamFailure[] }> {
  const { site, need, client } = question;
  const background = isBackground(need);
  const answers: Series[] = [];
  const failures: UpstreamFailure[] = [];

  /** Resolves to whether that settles the question. */
  async function ask({ service, run }: Guarded<WeatherProvider>): Promise<boolean> {
    const meter = meterFor(service, question, budget);
    // One place is one subject at every height.
    const options = { subject: coordinatesKey(site), background };
    const outcome =
      (await service.unexpiredSeries?.(site)) ??
      (await run((signal) => service.fetchSeries(site, signal, meter), options));
    if (outcome instanceof UpstreamFailure) {
      failures.push(outcome);
      return outcome.kind === 'over_share' || (outcome.kind === 'over_budget' && need === 'revisit');
    }
    answers.push(outcome);
    return isSound(outcome, now());
  }

  const allowed = providers.filter(({ service }) => service.allowsBackground || !background);
  if (!allResting(allowed)) await client.charge();
  const startMs = performance.now();
  for (const provider of allowed) if (await ask(provider)) return { answers, failures };

  // In a crowd, a person whose turn did not come in time queues once more.
  const [first] = allowed;
  const waitedMs = performance.now() - startMs;
  const crowdedOut = need === 'visit' && failures[0]?.kind === 'queue_full' && answers.length === 0;
  if (first && crowdedOut && waitedMs > REQUEUE_AFTER_MS.least && waitedMs < REQUEUE_AFTER_MS.most)
    await ask(first);
  return { answers, failures };
}
