import { INDEX_FILE, type Piece } from '@windchill/gazetteer/download-index';
import * as v from 'valibot';

import { download, GoneError, urlOf } from './download.web';
import { OutdatedError, type ProgressListener } from '../../ports';
import { takeNewRelease } from '../service-worker.web';

const CACHE = 'gazetteer';
const IndexSchema = v.pipe(v.array(v.object({ file: v.string(), bytes: v.number() })), v.nonEmpty());

async function readIndex(file: Blob): Promise<Piece[]> {
  return v.parse(IndexSchema, JSON.parse(await file.text()));
}

async function kept(file: string): Promise<Blob> {
  const response = await caches.match(urlOf(file), { cacheName: CACHE });
  if (!response) throw new Error(`${file} is not kept`);
  return response.blob();
}

/** With no room to keep the list, it still serves for this visit. */
async function changeKept(change: (cache: Cache) => Promise<unknown>): Promise<void> {
  try {
    await change(await caches.open(CACHE));
  } catch {}
}

async function downloadPiece({ file, bytes }: Piece): Promise<Blob> {
  const piece = await download(file);
  // A network's sign-in page answers any address.
  if (piece.size !== bytes) throw new Error(`${file} has the wrong size`);
  await changeKept((cache) => cache.put(urlOf(file), new Response(piece)));
  return piece;
}

/** The index is kept last, so the list before it serves until this one is whole. */
function finish(index: Blob, pieces: Piece[]): Promise<void> {
  const wanted = [INDEX_FILE, ...pieces.map(({ file }) => file)].map(urlOf);
  return changeKept(async (cache) => {
    await cache.put(urlOf(INDEX_FILE), new Response(index));
    const others = (await cache.keys()).filter(({ url }) => !wanted.includes(new URL(url).pathname));
    await Promise.all(others.map((request) => cache.delete(request)));
  });
}

/** Rejects unless all of it was kept. */
export async function cachedDatabase(): Promise<Blob> {
  const pieces = await readIndex(await kept(INDEX_FILE));
  return new Blob(await Promise.all(pieces.map(({ file }) => kept(file))));
}

/** Fetches the pieces of the server's list that are not yet kept. After a release midway, it starts on the new list. */
export async function downloadDatabase(onProgress?: ProgressListener, mayRestart = true): Promise<Blob> {
  const index = await download(INDEX_FILE).catch((error: unknown) => {
    throw error instanceof GoneError ? new OutdatedError(takeNewRelease) : error;
  });
  const pieces = await readIndex(index);
  const parts: Blob[] = [];
  try {
    for (const piece of pieces) {
      parts.push(await kept(piece.file).catch(() => downloadPiece(piece)));
      onProgress?.(parts.length / pieces.length);
    }
  } catch (error) {
    if (error instanceof GoneError && mayRestart) return downloadDatabase(onProgress, false);
    throw error;
  }
  await finish(index, pieces);
  return new Blob(parts);
}
