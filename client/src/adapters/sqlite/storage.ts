import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { eq } from 'drizzle-orm/sql/expressions/conditions';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type { Storage } from '../../ports';
import migrations from './migrations/migrations';
import { cachedAnswers } from './schema';
import { readUserData, writeUserData } from './user-tables';

/** Runs one statement and gives its rows as arrays of values. */
export type Sql = (sql: string, params: (string | number | null)[]) => Promise<unknown[][]>;

/** Runs a job once the operations before it have finished. */
export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

export function createStorage(open: (queue: Queue) => Promise<Sql>): Storage {
  // On one connection, a write during another's transaction would join it and vanish in its rollback.
  const queue: Queue = pLimit(1);
  let sql: Sql | undefined;
  let database: SqliteRemoteDatabase | undefined;

  async function connect(): Promise<SqliteRemoteDatabase> {
    const run = (sql ??= await open(queue));
    const db = drizzle(async (text, params) => ({ rows: await run(text, params) }));
    // The migrator is typed for the synchronous driver, which fails in a browser. It needs only the dialect.
    await migrate(db as unknown as Parameters<typeof migrate>[0], migrations);
    return db;
  }

  function inTurn<T>(job: (db: SqliteRemoteDatabase) => Promise<T>): Promise<T> {
    return queue(async () => job((database ??= await connect())));
  }

  const { key, placeKey, fetchedAtMs, endsAtMs } = cachedAnswers;
  return {
    read: () => inTurn(readUserData),
    write: (change, { clearCache } = {}) =>
      inTurn((db) =>
        db.transaction(async (transaction) => {
          await writeUserData(transaction, change);
          if (clearCache) await transaction.delete(cachedAnswers);
        }),
      ),
    cache: {
      getItem: (wanted) =>
        inTurn(async (db) => (await db.select().from(cachedAnswers).where(eq(key, wanted)))[0]),
      setItem: (wanted, answer) =>
        inTurn(async (db) => {
          await db
            .insert(cachedAnswers)
            .values({ ...answer, key: wanted })
            .onConflictDoUpdate({ target: key, set: answer });
        }),
      removeItem: (wanted) =>
        inTurn(async (db) => {
          await db.delete(cachedAnswers).where(eq(key, wanted));
        }),
      list: () => inTurn((db) => db.select({ key, placeKey, fetchedAtMs, endsAtMs }).from(cachedAnswers)),
    },
  };
}
