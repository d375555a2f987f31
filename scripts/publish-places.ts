import { createHash } from 'node:crypto';
import { copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  DOWNLOAD_FOLDER,
  INDEX_FILE,
  LARGE_TOWNS_FILE,
  type Piece,
} from '@windchill/gazetteer/download-index';

import { ROOT } from './expo';

const GENERATED = join(ROOT, 'gazetteer/generated');
/** Compressed, about two seconds on a weak signal: all that a cut download loses. */
const PIECE_BYTES = 2 ** 20;

/** Puts the gazetteer among a web app's files. A browser cannot resume a compressed download, so it goes in pieces. */
export async function publishPlaces(web: string): Promise<void> {
  const folder = join(web, DOWNLOAD_FOLDER);
  await rm(dirname(folder), { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const whole = await readFile(join(GENERATED, 'places.db'));
  const pieces: Piece[] = [];
  for (let start = 0; start < whole.length; start += PIECE_BYTES) {
    const content = whole.subarray(start, start + PIECE_BYTES);
    const file = `${createHash('sha256').update(content).digest('hex').slice(0, 16)}.db`;
    await writeFile(join(folder, file), content);
    pieces.push({ file, bytes: content.length });
  }
  await writeFile(join(folder, INDEX_FILE), JSON.stringify(pieces));
  await copyFile(join(GENERATED, LARGE_TOWNS_FILE), join(folder, LARGE_TOWNS_FILE));
}
