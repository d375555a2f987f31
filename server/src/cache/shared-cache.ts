import { Redis } from 'ioredis';
import type { Logger } from 'pino';

/** What servers share. Nothing here rejects: without Redis, each server goes on alone. */
export interface SharedCache {
  get: (key: string) => Promise<Buffer | null>;
  set: (key: string, bytes: Buffer, keepMs: number) => void;
  /** False if any server has claimed this key in the last `holdMs`. */
  claim: (key: string, holdMs: number) => Promise<boolean>;
  state: () => 'connected' | 'disconnected';
  close: () => void;
}

const COMMAND_TIMEOUT_MS = 250;
const SILENT_FOR_MS = 2000;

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
    state: () => (redis.status === 'ready' ? 'connected' : 'disconnected'),
    close: () => redis.disconnect(),
  };
}
