import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { ROOT } from './expo';

const COMPRESSIBLE = /\.(?:m?js|css|html|json|webmanifest|svg|wasm|db)$/;
// The gazetteer takes most of a minute at the best quality, and seldom changes.
const CACHE = join(ROOT, 'node_modules/.cache/precompressed');

const encoders = {
  br: (bytes: Buffer) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length } }),
  gz: (bytes: Buffer) => promisify(gzip)(bytes, { level: 9 }),
};

async function writeTwins(file: string): Promise<void> {
  const bytes = await readFile(file);
  const hash = createHash('sha256').update(bytes).digest('hex');
  for (const [extension, encode] of Object.entries(encoders)) {
    const cached = join(CACHE, `${hash}.${extension}`);
    const twin = `${file}.${extension}`;
    if (!existsSync(cached)) {
      await writeFile(twin, await encode(bytes));
      await rename(twin, cached);
    }
    await copyFile(cached, twin);
  }
}

/** Puts a `.br` and a `.gz` beside each file that gains from it, for the server to send as they are. */
export async function precompress(folder: string): Promise<void> {
  await mkdir(CACHE, { recursive: true });
  const files = (await readdir(folder, { recursive: true })).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => writeTwins(join(folder, file))));
}
