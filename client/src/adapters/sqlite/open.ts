import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { eraseAsOnlyUser, openAsOnlyUser } from './only-user';
import type { DatabaseFile, Sql } from './storage';
import { NotLoadedError } from '../../ports';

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

let opening: Promise<SQLiteDatabase> | undefined;
let opened: SQLiteDatabase | undefined;

/** In a browser, of two databases that are the first to open at once, one fails and the other looks empty. */
export async function afterUserDatabase(): Promise<void> {
  await opening?.catch((error: unknown) => {
    // Without SQLite's code, no other database would ever open either.
    if (error instanceof NotLoadedError) throw error;
  });
}

export const userDatabase: DatabaseFile = {
  async open(queue) {
    opening = openAsOnlyUser(() => openFile(USER_FILE), queue);
    opened = await opening;
    return sqlOf(opened);
  },
  erase: () => eraseAsOnlyUser(USER_FILE, opened).finally(() => (opened = undefined)),
};
