import { DOWNLOAD_FOLDER } from '@windchill/gazetteer/download-index';

const STALL_MS = 20_000;
const TRIES = 3;

/** The server has no such file, which means that a release has replaced it. */
export class GoneError extends Error {}

export function urlOf(file: string): string {
  return `/${DOWNLOAD_FOLDER}/${file}`;
}

/** One of the gazetteer's files. A weak signal often cuts a body short, so that is tried again. */
export async function download(file: string, triesLeft = TRIES): Promise<Blob> {
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), STALL_MS);
  const chunks: BlobPart[] = [];
  try {
    const { ok, status, body } = await fetch(urlOf(file), { signal: stall.signal, cache: 'no-store' });
    if (status === 404) throw new GoneError(file);
    if (!ok || !body) throw new Error(`The download answered ${status}`);
    const reader = body.getReader();
    try {
      for (let next = await reader.read(); !next.done; next = await reader.read()) {
        clearTimeout(timer);
        timer = setTimeout(() => stall.abort(), STALL_MS);
        chunks.push(next.value);
      }
    } catch (error) {
      if (triesLeft === 1) throw error;
      return download(file, triesLeft - 1);
    }
    return new Blob(chunks);
  } finally {
    clearTimeout(timer);
  }
}
