import pLimit from 'p-limit';

import type { Database } from './database';
import { NotLoadedError, type Storage } from '../../ports';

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
  let database: Database | undefined;

  async function openAndMigrate(): Promise<Database> {
    // In a browser Drizzle is a chunk of its own, which loads while SQLite's worker starts.
    const code = import('./database').catch(() => Promise.reject(new NotLoadedError()));
    const [opened, { migratedDatabase }] = await Promise.all([sql ?? file.open(queue), code]);
    return migratedDatabase((sql = opened));
  }

  function erase(): Promise<void> {
    sql = database = undefined;
    return file.erase();
  }

  async function connect(): Promise<Database> {
    try {
      return await openAndMigrate();
    } catch (error) {
      // A first start that ran out of room leaves files that can never be written, and nothing in them to lose.
      if (!sql || !(await holdsNothing(sql))) throw error;
      await erase();
      return openAndMigrate();
    }
  }

  function inTurn<T>(job: (db: Database) => Promise<T>): Promise<T> {
    return queue(async () => job((database ??= await connect())));
  }

  return {
    read: () => inTurn((db) => db.read()),
    write: (change, options) => inTurn((db) => db.write(change, options)),
    erase: () => queue(erase),
    deviceState: {
      get: (name) => inTurn((db) => db.deviceState.get(name)),
      set: (name, value) => inTurn((db) => db.deviceState.set(name, value)),
    },
    cache: {
      getItem: (key) => inTurn((db) => db.cache.getItem(key)),
      setItem: (key, response) => inTurn((db) => db.cache.setItem(key, response)),
      removeItem: (key) => inTurn((db) => db.cache.removeItem(key)),
      list: () => inTurn((db) => db.cache.list()),
    },
  };
}
