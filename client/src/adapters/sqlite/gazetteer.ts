import assetId from '@windchill/gazetteer/places.db';
import { Asset } from 'expo-asset';
import { Paths } from 'expo-file-system';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';

import { openFile, sqlOf } from './open';
import type { Sql } from './storage';
import type { GazetteerFiles } from '../place-search';

const FILE = 'places.db';

/** Opens the phone's copy of the gazetteer, first making one if it is missing, cut short or of another release. */
async function openWhole(): Promise<Sql> {
  const { hash, uri } = Asset.fromModule(assetId);
  const edition = hash ?? uri;
  // Backups leave the cache out, and the app holds the original.
  const folder = Paths.cache.uri;

  const kept = await openFile(FILE, folder);
  const mark = await sqlOf(kept)('SELECT 1 FROM copied WHERE edition = ?', [edition]).catch(() => []);
  if (mark.length > 0) return sqlOf(kept);

  await kept.closeAsync();
  await deleteDatabaseAsync(FILE, folder);
  // Release 1.0.0 kept its copy beside the person's data. Most phones have none.
  await deleteDatabaseAsync(FILE).catch(() => undefined);
  await importDatabaseFromAssetAsync(FILE, { assetId, forceOverwrite: true }, folder);
  const copy = sqlOf(await openFile(FILE, folder));
  await copy('CREATE TABLE copied AS SELECT ? AS edition', [edition]);
  return copy;
}

export const gazetteerFiles: GazetteerFiles = { openWhole };
