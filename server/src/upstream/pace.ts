import { setTimeout as sleep } from 'node:timers/promises';

import { bulkhead } from 'cockatiel';

import { UpstreamFailure } from './failure';
import type { SharedCache } from '../cache/shared-cache';

/** Lets this server's own claim lapse before it tries again. */
const CLAIM_LAPSE_MS = 2;

/** Returns a wait for the next turn. Turns are at least `gapMs` apart on all servers that share the cache. */
export function createPace(
  name: string,
  gapMs: number,
  shared?: SharedCache,
): (signal: AbortSignal) => Promise<void> {
  const line = bulkhead(1, Infinity);
  let gap = Promise.resolve();

  return (signal) =>
    line.execute(async () => {
      for (let claimed = false; !claimed; gap = sleep(gapMs + CLAIM_LAPSE_MS)) {
        if (signal.aborted) throw new UpstreamFailure('queue_full');
        await gap;
        claimed = (await shared?.claim(`turn:${name}`, gapMs)) ?? true;
      }
    });
}
