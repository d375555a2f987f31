import { json, type Responder } from './loopback';

const PERIODS = [
  { word: 'Daily', lengthS: 86_400, limit: 10_000 },
  { word: 'Hourly', lengthS: 3600, limit: 5000 },
  { word: 'Minutely', lengthS: 60, limit: 600 },
];

/** Open-Meteo gives each address a second of its own at which its counts are cleared. */
const CLEARED_AT_S = 37;

/** Open-Meteo's free quota for one address, with the headers and refusals that its source has. */
export function freeQuota(clock: { nowMs: number }) {
  const tenths = new Map<string, number>();
  const totals = { calls: 0, weight: 0, refusals: 0 };

  function periods() {
    const nowS = Math.floor(clock.nowMs / 1000);
    return PERIODS.map((period) => {
      const resetS = nowS - ((nowS - CLEARED_AT_S) % period.lengthS) + period.lengthS;
      const key = `${period.word} ${resetS}`;
      const left = Math.max(0, period.limit * 10 - (tenths.get(key) ?? 0)) / 10;
      return { ...period, key, left, resetS, waitS: resetS - nowS };
    });
  }

  function take(weight: number): { headers: Record<string, string>; refusal?: string } {
    const refused = periods().some(({ left }) => left === 0);
    if (refused) totals.refusals += 1;
    else {
      for (const { key } of periods()) tenths.set(key, (tenths.get(key) ?? 0) + Math.round(weight * 10));
      totals.calls += 1;
      totals.weight += weight;
    }
    const tightest = periods().reduce((least, period) => (period.left < least.left ? period : least));
    const headers = {
      'x-ratelimit-limit': tightest.limit.toFixed(1),
      'x-ratelimit-remaining': tightest.left.toFixed(1),
      'x-ratelimit-reset': String(tightest.resetS),
      'x-ratelimit-window': String(tightest.lengthS),
    };
    if (!refused) return { headers: { ...headers, 'x-ratelimit-cost': String(weight) } };
    const refusal = `${tightest.word} API request limit exceeded.`;
    return { headers: { ...headers, 'retry-after': String(tightest.waitS) }, refusal };
  }

  /** Weighs each call by the variables that it asks for. */
  function enforce(respond: Responder): Responder {
    return (response, call) => {
      const variables = ['current', 'hourly', 'daily'].flatMap(
        (block) => call.url.searchParams.get(block)?.split(',') ?? [],
      );
      const { headers, refusal } = take(Math.max(1, variables.length / 10));
      response.setHeaders(new Headers(headers));
      (refusal ? json({ error: true, reason: refusal }, 429) : respond)(response, call);
    };
  }

  return { totals, take, enforce };
}
