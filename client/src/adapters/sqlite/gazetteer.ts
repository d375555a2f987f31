import assetId from '@windchill/gazetteer/places.db';
import { Asset } from 'expo-asset';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';

import { openFile, sqlOf } from './open';
import type { Sql } from './storage';
import type { ProgressListener } from '../../ports';

const FILE = 'places.db';

/** Opens the phone's copy of the gazetteer, first making one if it is missing, cut short or of another release. */
export async function openGazetteer(_onProgress: ProgressListener): Promise<Sql> {
  const { hash, uri } = Asset.fromModule(assetId);
  const edition = hash ?? uri;

  const kept = await openFile(FILE);
  const mark = await sqlOf(kept)('SELECT 1 FROM copied WHERE edition = ?', [edition]).catch(() => []);
  if (mark.length > 0) return sqlOf(kept);

  await kept.closeAsync();
  await deleteDatabaseAsync(FILE);
  await importDatabaseFromAssetAsync(FILE, { assetId, forceOverwrite: true });
  const copy = sqlOf(await openFile(FILE));
  await copy('CREATE TABLE copied AS SELECT ? AS edition', [edition]);
  return copy;
}
