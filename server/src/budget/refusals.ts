import { HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Logger } from 'pino';
import * as v from 'valibot';

import type { Clock } from '../clock';

export const RefusalCountsSchema = v.object({
  addressPerMinute: v.number(),
  addressPerDay: v.number(),
  budgetForeground: v.number(),
  budgetBackground: v.number(),
});

type Counts = v.InferOutput<typeof RefusalCountsSchema>;

/** Provider calls that we would not make, whether or not the client then got a cached answer. */
export interface Refusals {
  counts: Readonly<Counts>;
  note: (reason: keyof Counts) => void;
}

const WARNINGS: Record<keyof Counts, string> = {
  addressPerMinute: 'An address has reached RATE_LIMIT_PER_MINUTE, and gets only what is cached.',
  addressPerDay: 'An address is running out of its RATE_LIMIT_PER_DAY, and gets what is cached.',
  budgetForeground: 'The free quota is too short for the people who are looking.',
  budgetBackground: 'The free quota is short, so widgets get older forecasts.',
};

/** Counts every refusal, and logs each kind at most once an hour. */
export function createRefusals(log: Logger, now: Clock): Refusals {
  const counts = { addressPerMinute: 0, addressPerDay: 0, budgetForeground: 0, budgetBackground: 0 };
  const loggedAtMs: Partial<Counts> = {};
  return {
    counts,
    note(reason) {
      counts[reason] += 1;
      if (now() - (loggedAtMs[reason] ?? -Infinity) < HOUR_MS) return;
      loggedAtMs[reason] = now();
      log.warn({ reason, refused: counts[reason] }, WARNINGS[reason]);
    },
  };
}
