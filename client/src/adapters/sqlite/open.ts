import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { eraseAsOnlyUser, openAsOnlyUser } from './only-user';
import type { DatabaseFile, Sql } from './storage';

const USER_FILE = 'wind-chill.db';

export function openFile(file: string, folder?: string): Promise<SQLiteDatabase> {
  // A connection shared with a finished headless task would be closed under the app on Android.
  return openDatabaseAsync(file, { useNewConnection: true }, folder);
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

let opened: SQLiteDatabase | undefined;

export const userDatabase: DatabaseFile = {
  async open(queue) {
    opened = await openAsOnlyUser(() => openFile(USER_FILE), queue);
    return sqlOf(opened);
  },
  erase: () => eraseAsOnlyUser(USER_FILE, opened).finally(() => (opened = undefined)),
};
