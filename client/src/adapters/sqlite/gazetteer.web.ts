import asset from '@windchill/gazetteer/places.db';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { downloadDatabase } from './download.web';
import { sqlOf } from './open';
import type { Sql } from './storage';
import type { ProgressListener } from '../../ports';

const CACHE = 'gazetteer';

async function keep(url: string, file: Blob): Promise<void> {
  await caches.delete(CACHE);
  await (await caches.open(CACHE)).put(url, new Response(file));
}

async function obtain(url: string, onProgress: ProgressListener): Promise<Response | Blob> {
  const kept = await caches.match(url, { cacheName: CACHE });
  if (kept) return kept;
  const file = await downloadDatabase(url, onProgress);
  // With no room to keep it, it still serves for this visit.
  await keep(url, file).catch(() => undefined);
  return file;
}

/** In memory: importing it as a file would hold SQLite's one worker for seconds, and the person's writes with it. */
export async function openGazetteer(onProgress: ProgressListener): Promise<Sql> {
  const file = await obtain(Asset.fromModule(asset).uri, onProgress);
  return sqlOf(await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer())));
}
