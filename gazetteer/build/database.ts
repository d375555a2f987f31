import { chmodSync, readFileSync } from 'node:fs';

import sqlite from 'node-sqlite3-wasm';

import type { Tables } from './tables';

export function writeDatabase(file: string, tables: Tables): void {
  const database = new sqlite.Database();
  try {
    database.exec(readFileSync(new URL('schema.sql', import.meta.url), 'utf8'));
    for (const [table, rows] of Object.entries(tables)) {
      if (!rows[0]) continue;
      const columns = rows[0].map((_, column) => `value ->> '$[${column}]'`).join(', ');
      // Node encodes the text several times faster than the driver.
      const json = Buffer.from(JSON.stringify(rows));
      database.run(`INSERT INTO ${table} SELECT ${columns} FROM jsonb_each(cast(? AS TEXT))`, [json]);
    }
    // The copy has full pages, whatever order the rows arrived in.
    database.run('VACUUM INTO ?', file);
    // The driver makes files that only their owner can read, and copies would keep that.
    chmodSync(file, 0o644);
  } finally {
    database.close();
  }
}
