import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { eq } from 'drizzle-orm/sql/expressions/conditions';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type { Storage } from '../../ports';
import migrations from './migrations/migrations';
import { cachedResponses, deviceState } from './schema';
import { readUserData, writeUserData } from './user-tables';

/** Runs one statement and gives its rows as arrays of values. */
export type Sql = (sql: string, params: (string | number | null)[]) => Promise<unknown[][]>;

/** Runs a job once the operations before it have finished. */
export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

export interface DatabaseFile {
  open(queue: Queue): Promise<Sql>;
  /** The next `open` gives an empty database. */
  erase(): Promise<void>;
}

async function holdsNothing(sql: Sql): Promise<boolean> {
  return (await sql("SELECT 1 FROM sqlite_master WHERE tbl_name <> '__drizzle_migrations'", [])).length === 0;
}

export function createStorage(file: DatabaseFile): Storage {
  // On one connection, a write during another's transaction would join it and vanish in its rollback.
  const queue: Queue = pLimit(1);
  let sql: Sql | undefined;
  let database: SqliteRemoteDatabase | undefined;

  async function openAndMigrate(): Promise<SqliteRemoteDatabase> {
    const run = (sql ??= await file.open(queue));
    const db = drizzle(async (text, params) => ({ rows: await run(text, params) }));
    // The migrator is typed for the synchronous driver, which fails in a browser. It needs only the dialect.
    await migrate(db as unknown as Parameters<typeof migrate>[0], migrations);
    return db;
  }

  function erase(): Promise<void> {
    sql = database = undefined;
    return file.erase();
  }

  async function connect(): Promise<SqliteRemoteDatabase> {
    try {
      return await openAndMigrate();
    } catch (error) {
      // A first start that ran out of room leaves files that can never be written, and nothing in them to lose.
      if (!sql || !(await holdsNothing(sql))) throw error;
      await erase();
      return openAndMigrate();
    }
  }

  function inTurn<T>(job: (db: SqliteRemoteDatabase) => Promise<T>): Promise<T> {
    return queue(async () => job((database ??= await connect())));
  }

  const { key, placeKey, fetchedAtMs, endsAtMs } = cachedResponses;
  return {
    read: () => inTurn(readUserData),
    write: (change, { clearCache } = {}) =>
      inTurn((db) =>
        db.transaction(async (transaction) => {
          await writeUserData(transaction, change);
          if (clearCache) await transaction.delete(cachedResponses);
        }),
      ),
    erase: () => queue(erase),
    deviceState: {
      get: (name) =>
        inTurn(
          async (db) => (await db.select().from(deviceState).where(eq(deviceState.name, name)))[0]?.value,
        ),
      set: (name, value) =>
        inTurn(async (db) => {
          await db
            .insert(deviceState)
            .values({ name, value })
            .onConflictDoUpdate({ target: deviceState.name, set: { value } });
        }),
    },
    cache: {
      getItem: (wanted) =>
        inTurn(async (db) => (await db.select().from(cachedResponses).where(eq(key, wanted)))[0]),
      setItem: (wanted, response) =>
        inTurn(async (db) => {
          await db
            .insert(cachedResponses)
            .values({ ...response, key: wanted })
            .onConflictDoUpdate({ target: key, set: response });
        }),
      removeItem: (wanted) =>
        inTurn(async (db) => {
          await db.delete(cachedResponses).where(eq(key, wanted));
        }),
      list: () => inTurn((db) => db.select({ key, placeKey, fetchedAtMs, endsAtMs }).from(cachedResponses)),
    },
  };
}
