import { LARGE_TOWNS_FILE } from '@windchill/gazetteer/download-index';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { download } from './download.web';
import { afterUserDatabase, sqlOf } from './open';
import { downloadDatabase, cachedDatabase } from './pieces.web';
import type { Sql } from './storage';
import { type GazetteerFiles, sharedAttempt } from '../place-search';

/** In memory: importing it as a file would hold SQLite's one worker for seconds, and the person's writes with it. */
async function open(file: Blob): Promise<Sql> {
  await afterUserDatabase();
  return sqlOf(await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer())));
}

const downloadLargeTowns = sharedAttempt(async () => {
  const file = await download(LARGE_TOWNS_FILE);
  if ((await file.slice(0, 6).text()) !== 'SQLite') throw new Error('The download is not a database');
  return file;
});

export const gazetteerFiles: GazetteerFiles = {
  async openWhole(onProgress) {
    const kept = await cachedDatabase().catch(() => undefined);
    if (kept) {
      // Any newer list is fetched for the next visit.
      return open(kept).finally(() => void downloadDatabase().catch(() => undefined));
    }
    onProgress(0);
    // The large towns and SQLite get the link to themselves.
    await Promise.all([downloadLargeTowns().catch(() => undefined), afterUserDatabase()]);
    return open(await downloadDatabase(onProgress));
  },
  largeTowns: {
    prefetch: () => cachedDatabase().catch(downloadLargeTowns).then(afterUserDatabase),
    open: () => downloadLargeTowns().then(open),
  },
};
