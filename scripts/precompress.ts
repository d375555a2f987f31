import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(?:m?js|css|html|json|webmanifest|svg|wasm|db)$/;

async function writeTwins(file: string, quick: boolean): Promise<void> {
  const bytes = await readFile(file);
  // The best quality would take over a minute on the gazetteer's pieces.
  const best = /[\da-f]{16}\.db$/.test(file) ? 9 : 11;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quick ? 2 : best };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, quick ? { level: 1 } : {}));
}

/** Puts a `.br` and a `.gz` beside each file that gains from it, for the server to send as they are. */
export async function precompress(folder: string, { quick = false } = {}): Promise<void> {
  const files = (await readdir(folder, { recursive: true })).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => writeTwins(join(folder, file), quick)));
}
