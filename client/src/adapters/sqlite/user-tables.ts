import { PlaceSchema, SavedPlaceSchema } from '@windchill/core/places/place-schema';
import { PlanChoicesSchema } from '@windchill/core/plan/choices';
import { SettingsSchema } from '@windchill/core/user/settings';
import type { UserData } from '@windchill/core/user/user-data';
import type { BaseSQLiteDatabase, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';

import * as tables from './schema';

type Database = BaseSQLiteDatabase<'async', unknown>;

function withoutNulls(row: object): object {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
}

function numbered<Row>(rows: Row[]): (Row & { sortIndex: number })[] {
  return rows.map((row, sortIndex) => ({ ...row, sortIndex }));
}

export async function readUserData(db: Database): Promise<Partial<UserData>> {
  const [saved, recent, [lastViewed], [settings], choices] = await Promise.all([
    db.select().from(tables.savedPlaces).orderBy(tables.savedPlaces.sortIndex),
    db.select().from(tables.recentPlaces).orderBy(tables.recentPlaces.sortIndex),
    db.select().from(tables.lastViewed),
    db.select().from(tables.settings),
    db.select().from(tables.planChoices),
  ]);
  return {
    saved: saved.map((row) => v.parse(SavedPlaceSchema, withoutNulls(row))),
    recent: recent.map((row) => v.parse(PlaceSchema, withoutNulls(row))),
    ...(lastViewed && { lastViewed: v.parse(PlaceSchema, withoutNulls(lastViewed)) }),
    ...(settings && { settings: v.parse(SettingsSchema, settings) }),
    ...v.parse(
      v.partial(PlanChoicesSchema),
      Object.fromEntries(choices.map(({ name, value }) => [name, value])),
    ),
  };
}

/** Replaces each part that the change names. The caller holds the transaction. */
export async function writeUserData(db: Database, change: Partial<UserData>): Promise<void> {
  async function replace<T extends SQLiteTable>(table: T, rows: SQLiteInsertValue<T>[]): Promise<void> {
    await db.delete(table);
    if (rows.length > 0) await db.insert(table).values(rows);
  }

  const { saved, recent, lastViewed, settings, ...choices } = change;
  if (saved) await replace(tables.savedPlaces, numbered(saved));
  if (recent) await replace(tables.recentPlaces, numbered(recent));
  if (lastViewed !== undefined) {
    await replace(
      tables.lastViewed,
      lastViewed ? [{ ...lastViewed, viewedAt: new Date().toISOString() }] : [],
    );
  }
  if (settings) await replace(tables.settings, [settings]);
  for (const [name, value] of Object.entries(choices)) {
    await db
      .insert(tables.planChoices)
      .values({ name, value })
      .onConflictDoUpdate({ target: tables.planChoices.name, set: { value } });
  }
}
