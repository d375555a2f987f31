import type { ProgressListener } from '../../ports';

const STALL_MS = 20_000;
const HEADER_BYTES = 32;

/** Content-Length counts compressed bytes, so the size comes from SQLite's header: page size times pages. */
async function declaredBytes(start: Blob): Promise<number> {
  if (!(await start.text()).startsWith('SQLite format 3')) throw new Error('The download is not a database');
  const header = new DataView(await start.arrayBuffer());
  return header.getUint16(16) * header.getUint32(28);
}

export async function downloadDatabase(url: string, onProgress: ProgressListener): Promise<Blob> {
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), STALL_MS);
  try {
    const { ok, status, body } = await fetch(url, { signal: stall.signal });
    if (!ok || !body) throw new Error(`The download answered ${status}`);
    const reader = body.getReader();
    const chunks: BlobPart[] = [];
    let bytes = 0;
    let totalBytes: number | undefined;
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      clearTimeout(timer);
      timer = setTimeout(() => stall.abort(), STALL_MS);
      chunks.push(next.value);
      bytes += next.value.length;
      if (bytes < HEADER_BYTES) continue;
      totalBytes ??= await declaredBytes(new Blob(chunks).slice(0, HEADER_BYTES));
      onProgress(bytes / totalBytes);
    }
    if (bytes !== totalBytes) throw new Error('The download was cut short');
    return new Blob(chunks);
  } finally {
    clearTimeout(timer);
  }
}
