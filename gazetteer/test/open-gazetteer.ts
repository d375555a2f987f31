import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { createGazetteer, type Gazetteer, type Query } from '../src/gazetteer';

export const fileBytes = readFileSync(new URL('../generated/places.db', import.meta.url));

// sql.js lacks the same extensions as the browser's SQLite.
const database = new (await initSqlJs()).Database(fileBytes);

export const query: Query = async (sql, params) => database.exec(sql, params)[0]?.values ?? [];

export const gazetteer = createGazetteer(query);

export const rowsFor = async (...asked: Parameters<Gazetteer['search']>) =>
  (await gazetteer.search(...asked)).rows;
