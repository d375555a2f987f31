import placesAsset from '@windchill/gazetteer/places.db';
import { Asset } from 'expo-asset';
import {
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import pLimit from 'p-limit';

import { withLocalAsset } from './local-asset';
import { openAsOnlyUser } from './only-user';
import type { Queue, Sql } from './storage';
import type { ProgressListener } from '../../ports';

const USER_FILE = 'wind-chill.db';
const PLACES_FILE = 'places.db';

// Of two concurrent first opens in a browser, one throws and the other looks empty.
const oneAtATime = pLimit(1);

function open(file: string): Promise<SQLiteDatabase> {
  // A connection shared with a finished headless task would be closed under the app on Android.
  return oneAtATime(() => openDatabaseAsync(file, { useNewConnection: true }));
}

function sqlOf(database: SQLiteDatabase): Sql {
  return async (sql, params) => {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}

export async function openUserDatabase(queue: Queue): Promise<Sql> {
  return sqlOf(await openAsOnlyUser(() => open(USER_FILE), queue));
}

/** Opens the device's copy of the gazetteer, first making one if it is missing, cut short or of another release. */
export async function openGazetteer(onProgress: ProgressListener): Promise<Sql> {
  const { hash, uri } = Asset.fromModule(placesAsset);
  const edition = hash ?? uri;

  const kept = await open(PLACES_FILE);
  const mark = await sqlOf(kept)('SELECT 1 FROM copied WHERE edition = ?', [edition]).catch(() => []);
  if (mark.length > 0) return sqlOf(kept);

  await kept.closeAsync();
  await withLocalAsset(placesAsset, onProgress, async (assetId) => {
    await deleteDatabaseAsync(PLACES_FILE);
    await importDatabaseFromAssetAsync(PLACES_FILE, { assetId, forceOverwrite: true });
  });
  const copy = sqlOf(await open(PLACES_FILE));
  await copy('CREATE TABLE copied AS SELECT ? AS edition', [edition]);
  return copy;
}
