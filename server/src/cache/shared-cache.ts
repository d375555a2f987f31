import { Redis } from 'ioredis';
import type { Logger } from 'pino';

interface SharedCounter {
  key: string;
  /** What the caller knows the count to have reached. */
  atLeast: number;
  limit: number;
  keepMs: number;
}

/** What servers share. Nothing here rejects: without Redis, each server goes on alone. */
export interface SharedCache {
  get: (key: string) => Promise<Buffer | null>;
  set: (key: string, bytes: Buffer, keepMs: number) => void;
  /** False if any server has claimed this key in the last `holdMs`. */
  claim: (key: string, holdMs: number) => Promise<boolean>;
  /** Adds to all counters or, if one would pass its limit, to none. Gives the counts before, or null on a fault. */
  addWithin: (amount: number, counters: readonly SharedCounter[]) => Promise<number[] | null>;
  state: () => 'connected' | 'disconnected';
  close: () => void;
}

const COMMAND_TIMEOUT_MS = 250;
const SILENT_FOR_MS = 2000;

/** A script, so that two servers cannot both spend the last of a quota. */
const ADD_WITHIN = `
  local amount, counts, fits = tonumber(ARGV[1]), {}, true
  for i, key in ipairs(KEYS) do
    counts[i] = math.max(tonumber(redis.call('GET', key) or 0) or 0, tonumber(ARGV[3 * i - 1]))
    fits = fits and counts[i] + amount <= tonumber(ARGV[3 * i])
  end
  if fits and amount > 0 then
    for i, key in ipairs(KEYS) do redis.call('SET', key, counts[i] + amount, 'PX', ARGV[3 * i + 1]) end
  end
  return counts`;

export async function connectSharedCache(url: string, log: Logger): Promise<SharedCache> {
  const redis = new Redis(url, {
    keyPrefix: 'windchill:1:',
    lazyConnect: true,
    commandTimeout: COMMAND_TIMEOUT_MS,
    connectTimeout: SILENT_FOR_MS,
    // Commands that timed out stay queued until their connection closes.
    socketTimeout: SILENT_FOR_MS,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    retryStrategy: (attempt) => Math.min(attempt * 100, 1000),
  });

  let failing = false;
  function noteFailure(fault: unknown): null {
    if (!failing) log.warn({ fault }, 'Redis is failing. This server answers from its own memory meanwhile.');
    failing = true;
    return null;
  }
  function noteSuccess(): void {
    if (failing) log.info('Redis is back');
    failing = false;
  }
  redis.on('error', noteFailure).on('ready', noteSuccess);
  await redis.connect().catch(noteFailure);

  return {
    get: (key) => redis.getBuffer(key).catch(noteFailure),
    set: (key, bytes, keepMs) => void redis.set(key, bytes, 'PX', keepMs).then(noteSuccess, noteFailure),
    claim: (key, holdMs) =>
      redis.set(key, '', 'PX', holdMs, 'NX').then(
        (result) => result === 'OK',
        () => true,
      ),
    addWithin(amount, counters) {
      const keys = counters.map(({ key }) => key);
      const terms = counters.flatMap(({ atLeast, limit, keepMs }) => [atLeast, limit, keepMs]);
      return (redis.eval(ADD_WITHIN, keys.length, ...keys, amount, ...terms) as Promise<number[]>).catch(
        noteFailure,
      );
    },
    state: () => (redis.status === 'ready' ? 'connected' : 'disconnected'),
    close: () => redis.disconnect(),
  };
}
