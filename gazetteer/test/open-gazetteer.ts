import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { createGazetteer, type Query } from '../src/gazetteer';

export const fileBytes = readFileSync(new URL('../generated/places.db', import.meta.url));

// sql.js lacks the same extensions as the browser's SQLite.
const database = new (await initSqlJs()).Database(fileBytes);

export const query: Query = async (sql, params) => database.exec(sql, params)[0]?.values ?? [];

export const gazetteer = createGazetteer(query);
