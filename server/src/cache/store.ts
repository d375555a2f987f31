import { gunzipSync, gzipSync } from 'node:zlib';

import { LRUCache } from 'lru-cache';
import * as v from 'valibot';

import type { Clock } from '../clock';
import { ownCopy } from './encoding';
import type { SharedCache } from './shared-cache';

export interface Kept<Value> {
  value: Value;
  freshUntilMs: number;
}

export interface StoreParts {
  now: Clock;
  shared?: SharedCache;
}

interface StoreShape<Value> {
  name: string;
  schema: v.GenericSchema<unknown, Value>;
  keepMs: number;
  maxBytes: number;
}

interface Store<Value> {
  /** The newest entry of this server or any other, fresh or not. */
  get: (key: string) => Promise<Kept<Value> | undefined>;
  set: (key: string, kept: Kept<Value>) => Kept<Value>;
}

const ENTRY_OVERHEAD_BYTES = 400;

/** Providers' answers, compressed, in bounded memory and, where there is one, in the shared cache. */
export function createStore<Value>({ now, shared }: StoreParts, shape: StoreShape<Value>): Store<Value> {
  const keptSchema = v.object({ value: shape.schema, freshUntilMs: v.number() });
  const memory = new LRUCache<string, Buffer>({
    maxSize: shape.maxBytes,
    sizeCalculation: (bytes) => bytes.length + ENTRY_OVERHEAD_BYTES,
    ttl: shape.keepMs,
  });

  function unpack(bytes: Buffer | null | undefined): Kept<Value> | undefined {
    if (!bytes) return undefined;
    try {
      return v.parse(keptSchema, JSON.parse(gunzipSync(bytes).toString())) as Kept<Value>;
    } catch {
      // A damaged entry, or one of another version, is a miss.
      return undefined;
    }
  }

  return {
    async get(key) {
      const own = unpack(memory.get(key));
      if (own && own.freshUntilMs > now()) return own;
      const bytes = await shared?.get(`${shape.name}:${key}`);
      const theirs = unpack(bytes);
      if (!bytes || !theirs || (own && own.freshUntilMs >= theirs.freshUntilMs)) return own;
      memory.set(key, ownCopy(bytes));
      return theirs;
    },
    set(key, kept) {
      const bytes = ownCopy(gzipSync(JSON.stringify(kept)));
      memory.set(key, bytes);
      shared?.set(`${shape.name}:${key}`, bytes, shape.keepMs);
      return kept;
    },
  };
}
