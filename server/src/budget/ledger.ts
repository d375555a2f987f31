import { LRUCache } from 'lru-cache';

import type { StoreParts } from '../cache/store';

/** What is spent in one stretch of time. */
export interface Counter {
  key: string;
  endsAtMs: number;
}

export interface Cap extends Counter {
  limit: number;
}

export interface Ledger {
  /** Adds the cost to every counter. If that would exceed any caps, it adds nothing and returns those. */
  spend: (cost: number, caps: readonly Cap[]) => Promise<Cap[]>;
  spent: (counter: Counter) => Promise<number>;
  /** Takes over a higher count from elsewhere. Other servers learn it with this one's next spending. */
  raise: (counter: Counter, spent: number) => void;
}

/** Sums of 1.2 would drift, and Redis returns only whole numbers. */
function toTenths(amount: number): number {
  return Math.round(amount * 10);
}

/** Counts in Redis where there is one. Memory follows it, so that neither an outage nor a flush resets a count. */
export function createLedger({ now, shared }: StoreParts): Ledger {
  const memory = new LRUCache<string, number>({ max: 50_000 });

  function known({ key }: Counter): number {
    return memory.get(key) ?? 0;
  }

  function remember(counter: Counter, tenths: number): void {
    memory.set(counter.key, Math.max(known(counter), tenths));
  }

  async function spend(cost: number, caps: readonly Cap[]): Promise<Cap[]> {
    if (caps.length === 0) return [];
    const amount = toTenths(cost);
    const sharedCounts = await shared?.addWithin(
      amount,
      caps.map((cap) => ({
        key: cap.key,
        atLeast: known(cap),
        limit: toTenths(cap.limit),
        keepMs: Math.max(1, Math.ceil(cap.endsAtMs - now())),
      })),
    );
    const counts = caps.map((cap, index) => ({ cap, before: sharedCounts?.[index] ?? known(cap) }));
    const exceeded = counts.filter(({ cap, before }) => before + amount > toTenths(cap.limit));
    for (const { cap, before } of counts) remember(cap, exceeded.length > 0 ? before : before + amount);
    return exceeded.map(({ cap }) => cap);
  }

  return {
    spend,
    async spent(counter) {
      await spend(0, [{ ...counter, limit: 0 }]);
      return known(counter) / 10;
    },
    raise: (counter, spent) => remember(counter, toTenths(spent)),
  };
}
