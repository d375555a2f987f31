-- Numbered in the order of their grid cells, so that a run of cells is a range of ids.
CREATE TABLE places (
  id INTEGER PRIMARY KEY,
  lat INTEGER NOT NULL,
  lon INTEGER NOT NULL,
  points INTEGER NOT NULL,
  area INTEGER NOT NULL,
  name TEXT NOT NULL
);

CREATE TABLE neighbourhoods (neighbourhood INTEGER PRIMARY KEY, city INTEGER NOT NULL);

CREATE TABLE namesakes (namesake INTEGER PRIMARY KEY, signpost INTEGER NOT NULL);

-- Only cells that hold a place, and one past the last.
CREATE TABLE cells (cell INTEGER PRIMARY KEY, first_place INTEGER NOT NULL);

CREATE TABLE areas (
  id INTEGER PRIMARY KEY,
  country_code TEXT NOT NULL,
  country_en TEXT NOT NULL,
  country_fr TEXT NOT NULL,
  region_en TEXT,
  region_fr TEXT,
  timezone TEXT,
  keys TEXT NOT NULL
);

CREATE TABLE terms (
  term TEXT,
  place INTEGER,
  kind INTEGER,
  PRIMARY KEY (term, place, kind)
) WITHOUT ROWID;

-- next_letters is a JSON array.
CREATE TABLE crowded (prefix TEXT PRIMARY KEY, next_letters TEXT NOT NULL) WITHOUT ROWID;
