import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';

import type { Cap, Counter } from './ledger';

export const PERIODS = ['minute', 'hour', 'day'] as const;
export type Period = (typeof PERIODS)[number];

/** The weight of calls that a provider allows in each period. */
export type Quota = Record<Period, number> & { provider: string };

/** Why a call is wanted, the most pressing first. A revisit has a recent forecast to fall back on. */
export type Need = 'visit' | 'revisit' | 'overdueWidget' | 'widget';

export const PERIOD_MS: Record<Period, number> = { minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS };

/** Open-Meteo clears a count at some second within this time after the UTC boundary. */
export const CLEARED_WITHIN_MS = MINUTE_MS;

/** Our counters overlap, so that whichever second that is, one of them holds the provider's whole period. */
const COUNTERS: Record<Period, { everyMs: number; spanMs: number }> = {
  minute: { everyMs: 10_000, spanMs: MINUTE_MS + 10_000 },
  hour: { everyMs: HOUR_MS, spanMs: HOUR_MS + CLEARED_WITHIN_MS },
  day: { everyMs: DAY_MS, spanMs: DAY_MS + CLEARED_WITHIN_MS },
};

/** Of each period, for visits alone. The day's shrinks as the day passes, so that none is left unspent. */
const VISIT_RESERVE = 1 / 3;
/** Of a day, released evenly, so that a night of widgets cannot spend the morning's calls. */
const WIDGET_SHARE = 1 / 3;
const OVERDUE_WIDGET_SHARE = 1 / 2;

export function isBackground(need: Need): boolean {
  return need === 'widget' || need === 'overdueWidget';
}

/** The last counter to begin by this instant. */
export function counterFrom(account: string, period: Period, ms: number): Counter {
  const { everyMs, spanMs } = COUNTERS[period];
  const index = Math.floor(ms / everyMs);
  return { key: `spent:${account}:${period}:${index}`, endsAtMs: index * everyMs + spanMs };
}

/** Every counter that is running, oldest first. */
export function countersAt(account: string, period: Period, nowMs: number): Counter[] {
  const { everyMs, spanMs } = COUNTERS[period];
  return Array.from({ length: Math.ceil(spanMs / everyMs) }, (_, back) =>
    counterFrom(account, period, nowMs - back * everyMs),
  )
    .filter(({ endsAtMs }) => endsAtMs > nowMs)
    .reverse();
}

export function backgroundCounter({ provider }: Quota, nowMs: number): Counter {
  return counterFrom(`${provider}:background`, 'day', nowMs);
}

/** How far into the quota a call for this need may reach. */
export function quotaCaps(quota: Quota, need: Need, nowMs: number): Cap[] {
  const dayPassed = (nowMs % DAY_MS) / DAY_MS;
  const totals = PERIODS.flatMap((period) => {
    const reserve = need === 'visit' ? 0 : VISIT_RESERVE * (period === 'day' ? 1 - dayPassed : 1);
    const limit = quota[period] * (1 - reserve);
    return countersAt(quota.provider, period, nowMs).map((counter) => ({ ...counter, limit }));
  });
  if (!isBackground(need)) return totals;

  const released = Math.min(1, dayPassed + HOUR_MS / DAY_MS);
  const share = need === 'widget' ? WIDGET_SHARE * released : OVERDUE_WIDGET_SHARE;
  return [...totals, { ...backgroundCounter(quota, nowMs), limit: quota.day * share }];
}
