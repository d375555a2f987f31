import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const place = {
  name: text('name').notNull(),
  region: text('region'),
  country: text('country'),
  lat: real('lat').notNull(),
  lon: real('lon').notNull(),
  timezone: text('timezone'),
  elevationM: real('elevation_m'),
  nameTyped: integer('name_typed', { mode: 'boolean' }),
  labelLanguage: text('label_language'),
};

export const savedPlaces = sqliteTable('saved_places', {
  id: text('id').primaryKey(),
  ...place,
  sortIndex: integer('sort_index').notNull(),
  createdAt: text('created_at').notNull(),
});

/** At most one row. */
export const lastViewed = sqliteTable('last_viewed', {
  ...place,
  viewedAt: text('viewed_at').notNull(),
});

export const recentPlaces = sqliteTable('recent_places', {
  ...place,
  sortIndex: integer('sort_index').notNull(),
});

/** At most one row. */
export const settings = sqliteTable('settings', {
  tempUnit: text('temp_unit').notNull(),
  windUnit: text('wind_unit').notNull(),
  appearance: text('appearance').notNull(),
  clock: text('clock').notNull(),
  language: text('language').notNull(),
  widgetSource: text('widget_source', { mode: 'json' }).notNull(),
});

/** The limit, the routines and the window search, each whole in one row. */
export const planChoices = sqliteTable('plan_choices', {
  name: text('name').primaryKey(),
  value: text('value', { mode: 'json' }),
});

export const deviceState = sqliteTable('device_state', {
  name: text('name').primaryKey(),
  value: text('value', { mode: 'json' }),
});

/** Forecasts and alert reports. */
export const cachedResponses = sqliteTable('cached_responses', {
  key: text('key').primaryKey(),
  placeKey: text('place_key').notNull(),
  fetchedAtMs: integer('fetched_at_ms').notNull(),
  endsAtMs: integer('ends_at_ms').notNull(),
  body: text('body').notNull(),
});
