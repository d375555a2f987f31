import type { ReportedUse } from '../budget/budget';
import { CLEARED_WITHIN_MS, type Period, PERIOD_MS, PERIODS, type Quota } from '../budget/quota';
import { UpstreamFailure } from '../upstream/failure';
import { retryAfterMs, type UpstreamResponse } from '../upstream/request';

/** A day may take 10,000, but 31 such days would pass the month's 300,000. */
export const FREE_QUOTA: Quota = {
  provider: 'open-meteo',
  minute: 600,
  hour: 5000,
  day: Math.floor(300_000 / 31),
};

const PERIOD_WORDS: Record<Period, string> = { minute: 'Minutely', hour: 'Hourly', day: 'Daily' };

function exhaustedPeriod(response: UpstreamResponse): Period | undefined {
  if (response.status !== 429) return undefined;
  return PERIODS.find((period) => response.text.includes(PERIOD_WORDS[period]));
}

/** Open-Meteo limits only its own hosts, so one's own installation shows neither sign. */
export function showsQuota(response: UpstreamResponse): boolean {
  return response.headers.has('x-ratelimit-remaining') || exhaustedPeriod(response) !== undefined;
}

/** The free host reports the one period that has least left (RateLimiter.swift). */
export function reportedUse({ headers }: UpstreamResponse): ReportedUse | undefined {
  const figure = (name: string): number => Number.parseFloat(headers.get(`x-ratelimit-${name}`) ?? '');
  const period = PERIODS.find((candidate) => PERIOD_MS[candidate] === figure('window') * 1000);
  const use = { resetMs: figure('reset') * 1000, spent: figure('limit') - figure('remaining') };
  return period && Number.isFinite(use.resetMs + use.spent) ? { period, ...use } : undefined;
}

/** Just after a boundary, the count that ran out is the old period's, which is about to be cleared. */
function untilClearedMs(period: Period, nowMs: number): number {
  const passedMs = nowMs % PERIOD_MS[period];
  return (passedMs < CLEARED_WITHIN_MS ? CLEARED_WITHIN_MS : PERIOD_MS[period]) - passedMs;
}

/** Other servers at our address hold its five places. That refusal costs no quota. */
export function isCrowded(response: UpstreamResponse): boolean {
  return response.status === 429 && response.text.includes('concurrent');
}

export function throwIfThrottled(response: UpstreamResponse, nowMs: number): void {
  const { status } = response;
  const period = exhaustedPeriod(response);
  if (period)
    throw new UpstreamFailure('throttled', status, retryAfterMs(response) ?? untilClearedMs(period, nowMs));
  if (isCrowded(response)) throw new UpstreamFailure('queue_full');
}
