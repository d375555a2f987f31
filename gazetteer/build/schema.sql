-- Raise FORMAT in src/download-index.ts with any change that an app already in a browser could not read.

-- Numbered in the order of their grid cells, so that a run of cells is a range of ids.
CREATE TABLE places (
  id INTEGER PRIMARY KEY,
  kind INTEGER NOT NULL,
  lat INTEGER NOT NULL,
  lon INTEGER NOT NULL,
  points INTEGER NOT NULL,
  area INTEGER NOT NULL,
  name TEXT NOT NULL
);

CREATE TABLE heights (place INTEGER PRIMARY KEY, metres INTEGER NOT NULL);

-- The open water around the middle of a large lake.
CREATE TABLE lakes (lat INTEGER, lon INTEGER, reach INTEGER, lake INTEGER, PRIMARY KEY (lat, lake)) WITHOUT ROWID;

-- A code lies north and east of its place by this much.
CREATE TABLE postal_codes (
  code INTEGER PRIMARY KEY,
  place INTEGER NOT NULL,
  north INTEGER NOT NULL,
  east INTEGER NOT NULL
);

CREATE TABLE neighbourhoods (neighbourhood INTEGER PRIMARY KEY, city INTEGER NOT NULL);

CREATE TABLE namesakes (namesake INTEGER PRIMARY KEY, signpost INTEGER NOT NULL);

-- Only cells that hold a place, and one past the last.
CREATE TABLE cells (cell INTEGER PRIMARY KEY, first_place INTEGER NOT NULL);

-- country and region are JSON objects, with a name for each language.
CREATE TABLE areas (
  id INTEGER PRIMARY KEY,
  keys TEXT NOT NULL,
  country_code TEXT NOT NULL,
  country TEXT NOT NULL,
  timezone TEXT,
  region TEXT
);

-- The likeliest meaning of each way to write a region or a country.
CREATE TABLE area_keys (key TEXT PRIMARY KEY, area INTEGER NOT NULL, is_region INTEGER NOT NULL) WITHOUT ROWID;

-- target is the place's id, with the term's kind in its last four bits. Two columns would cost 0.8 MB more.
CREATE TABLE terms (term TEXT, target INTEGER, PRIMARY KEY (term, target)) WITHOUT ROWID;

CREATE VIEW term_places AS SELECT term, target >> 4 AS place, target & 15 AS kind FROM terms;

-- next_letters is a JSON array.
CREATE TABLE crowded (prefix TEXT PRIMARY KEY, next_letters TEXT NOT NULL) WITHOUT ROWID;
