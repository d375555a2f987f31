import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { eq } from 'drizzle-orm/sql/expressions/conditions';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { Storage } from '../../ports';
import migrations from './migrations/migrations';
import { cachedResponses, deviceState } from './schema';
import type { Sql } from './storage';
import { readUserData, writeUserData } from './user-tables';

/** Its operations must not overlap. */
export type Database = Omit<Storage, 'erase'>;

export async function migratedDatabase(sql: Sql): Promise<Database> {
  const db = drizzle(async (text, params) => ({ rows: await sql(text, params) }));
  // The migrator is typed for the synchronous driver, which fails in a browser. It needs only the dialect.
  await migrate(db as unknown as Parameters<typeof migrate>[0], migrations);

  const { key, placeKey, fetchedAtMs, endsAtMs } = cachedResponses;
  return {
    read: () => readUserData(db),
    write: (change, { clearCache } = {}) =>
      db.transaction(async (transaction) => {
        await writeUserData(transaction, change);
        if (clearCache) await transaction.delete(cachedResponses);
      }),
    deviceState: {
      get: async (name) => (await db.select().from(deviceState).where(eq(deviceState.name, name)))[0]?.value,
      async set(name, value) {
        await db
          .insert(deviceState)
          .values({ name, value })
          .onConflictDoUpdate({ target: deviceState.name, set: { value } });
      },
    },
    cache: {
      getItem: async (wanted) => (await db.select().from(cachedResponses).where(eq(key, wanted)))[0],
      async setItem(wanted, response) {
        await db
          .insert(cachedResponses)
          .values({ ...response, key: wanted })
          .onConflictDoUpdate({ target: key, set: response });
      },
      async removeItem(wanted) {
        await db.delete(cachedResponses).where(eq(key, wanted));
      },
      list: () => db.select({ key, placeKey, fetchedAtMs, endsAtMs }).from(cachedResponses),
    },
  };
}
