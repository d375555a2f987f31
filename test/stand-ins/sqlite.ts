import initSqlJs from 'sql.js';

import type { Sql } from '../../client/src/adapters/sqlite/storage';

let engine: Awaited<ReturnType<typeof initSqlJs>>;
beforeAll(async () => {
  engine = await initSqlJs();
});

export interface Disk {
  sql: Sql;
  /** Statements that match fail, as on a full disk. */
  failing: RegExp | null;
  erase(): Promise<void>;
}

/** Real SQLite in memory. Hand the same disk to a second start to stand for a restart. */
export function createDisk(script = ''): Disk {
  let database = new engine.Database();
  database.exec(script);
  const disk: Disk = {
    failing: null,
    async erase() {
      database = new engine.Database();
    },
    async sql(text, params) {
      if (disk.failing?.test(text)) throw new Error('database or disk is full');
      return database.exec(text, params)[0]?.values ?? [];
    },
  };
  return disk;
}
