import { createHmac, randomUUID } from 'node:crypto';

import { round } from '@windchill/core/exposure/units';
import { DAY_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import * as v from 'valibot';

import { type Cap, createLedger } from './ledger';
import {
  backgroundCounter,
  counterFrom,
  countersAt,
  isBackground,
  type Need,
  type Period,
  PERIOD_MS,
  type Quota,
  quotaCaps,
} from './quota';
import type { Refusals } from './refusals';
import type { StoreParts } from '../cache/store';
import { UpstreamFailure } from '../upstream/failure';

const BalanceSchema = v.object({ limit: v.number(), left: v.number() });

export const QuotaHealthSchema = v.object({
  provider: v.string(),
  minute: BalanceSchema,
  hour: BalanceSchema,
  day: BalanceSchema,
  spentInBackground: v.number(),
});

interface Spending {
  cost: number;
  address: string;
  /** An address has its daily share once for each endpoint. */
  endpoint: string;
  need?: Need;
  quota?: Quota;
}

interface AddressLimit {
  /** The weight of calls that one address may cause in a UTC day. 0 is no limit. */
  perAddress: number;
  /** Servers with the same one count an address together. It never goes to Redis. */
  secret?: string;
}

/** A provider's own count of the period that ends at `resetMs`. */
export interface ReportedUse {
  period: Period;
  resetMs: number;
  spent: number;
}

export interface Budget {
  /** Counts a call that is about to be made, or throws the `UpstreamFailure` that forbids it. */
  spend: (spending: Spending) => Promise<void>;
  /** Makes up for calls that we did not count: those before a restart, or of another program at our address. */
  correct: (quota: Quota, use: ReportedUse) => void;
  health: (quota: Quota) => Promise<v.InferOutput<typeof QuotaHealthSchema>>;
}

/** The caps of widgets rise as the day passes, so they need not wait for its end. */
const LONGEST_BACKGROUND_WAIT_MS = 30 * MINUTE_MS;

/** How far into its address's daily limit a call may reach, so that what can wait never locks out what cannot. */
const ADDRESS_SHARE: Record<Need, number> = { visit: 1, revisit: 1 / 4, overdueWidget: 1 / 2, widget: 1 / 4 };

/** New each day. It is keyed because a plain hash of an IPv4 address can be undone by trying them all. */
function pseudonym(address: string, secret: string, nowMs: number): string {
  return createHmac('sha256', secret)
    .update(`${Math.floor(nowMs / DAY_MS)} ${address}`)
    .digest()
    .toString('hex', 0, 8);
}

export function createBudget(
  parts: StoreParts,
  { perAddress, secret = randomUUID() }: AddressLimit,
  refusals: Refusals,
): Budget {
  const { now } = parts;
  const ledger = createLedger(parts);

  function addressCaps({ address, endpoint }: Spending, need: Need): Cap[] {
    if (perAddress === 0) return [];
    const limit = perAddress * ADDRESS_SHARE[need];
    return [{ ...counterFrom(`${endpoint}:${pseudonym(address, secret, now())}`, 'day', now()), limit }];
  }

  async function balance(quota: Quota, period: Period): Promise<v.InferOutput<typeof BalanceSchema>> {
    const counts = await Promise.all(countersAt(quota.provider, period, now()).map(ledger.spent));
    return { limit: quota[period], left: Math.max(0, round(quota[period] - Math.max(...counts), 1)) };
  }

  return {
    async spend(spending) {
      const { cost, quota, need = 'visit' } = spending;
      const background = isBackground(need);
      const own = addressCaps(spending, need);
      const exceeded = await ledger.spend(cost, [...own, ...(quota ? quotaCaps(quota, need, now()) : [])]);
      if (exceeded.length === 0) return;

      const waitMs = Math.max(...exceeded.map(({ endsAtMs }) => endsAtMs)) - now();
      if (own.some((cap) => exceeded.includes(cap))) {
        refusals.note('addressPerDay');
        throw new UpstreamFailure('over_share', undefined, waitMs);
      }
      refusals.note(background ? 'budgetBackground' : 'budgetForeground');
      throw new UpstreamFailure(
        'over_budget',
        undefined,
        background ? Math.min(waitMs, LONGEST_BACKGROUND_WAIT_MS) : waitMs,
      );
    },
    correct: ({ provider }, { period, resetMs, spent }) =>
      ledger.raise(counterFrom(provider, period, resetMs - PERIOD_MS[period]), spent),
    async health(quota) {
      const [minute, hour, day, spentInBackground] = await Promise.all([
        balance(quota, 'minute'),
        balance(quota, 'hour'),
        balance(quota, 'day'),
        ledger.spent(backgroundCounter(quota, now())),
      ]);
      return { provider: quota.provider, minute, hour, day, spentInBackground };
    },
  };
}
