import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { openAsOnlyUser } from './only-user';
import type { Queue, Sql } from './storage';

const USER_FILE = 'wind-chill.db';

export function openFile(file: string): Promise<SQLiteDatabase> {
  // A connection shared with a finished headless task would be closed under the app on Android.
  return openDatabaseAsync(file, { useNewConnection: true });
}

export function sqlOf(database: SQLiteDatabase): Sql {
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
  return sqlOf(await openAsOnlyUser(() => openFile(USER_FILE), queue));
}
