-- A device's database in the first format. Never edit it: every later version must open it whole.
CREATE TABLE "__drizzle_migrations" (id SERIAL PRIMARY KEY, hash text NOT NULL, created_at numeric);
INSERT INTO "__drizzle_migrations" VALUES (NULL, '', 1799347953485);
CREATE TABLE `cached_answers` (
	`key` text PRIMARY KEY NOT NULL,
	`place_key` text NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	`ends_at_ms` integer NOT NULL,
	`body` text NOT NULL
);
CREATE TABLE `last_viewed` (
	`name` text NOT NULL,
	`region` text,
	`country` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`timezone` text,
	`viewed_at` text NOT NULL
);
CREATE TABLE `saved_places` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`region` text,
	`country` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`timezone` text,
	`sort_index` integer NOT NULL,
	`created_at` text NOT NULL
);
CREATE TABLE `settings` (
	`temp_unit` text NOT NULL,
	`wind_unit` text NOT NULL,
	`appearance` text NOT NULL,
	`clock` text NOT NULL,
	`language` text NOT NULL,
	`widget_source` text NOT NULL
);

INSERT INTO saved_places VALUES
  ('7d0c7a52-3c1e-4c55-9d53-0f6f4b1f6a03', 'Tromsø', 'Troms', 'Norway', 69.6489, 18.9551, NULL, 2, '2027-01-05T09:00:00.000Z'),
  ('1b9f2f0e-8a44-4b0b-a1f7-5a1f0c2d9e01', 'Winnipeg', 'Manitoba', 'Canada', 49.8844, -97.147, 'America/Winnipeg', 0, '2027-01-06T09:00:00.000Z'),
  ('4e6a1c9d-52b7-4f3a-8c20-9b7d3e8f7c02', 'The cabin', NULL, NULL, 50.06, -122.96, 'America/Vancouver', 1, '2027-01-07T09:00:00.000Z');
INSERT INTO last_viewed VALUES ('Iqaluit', 'Nunavut', 'Canada', 63.747, -68.5173, 'America/Iqaluit', '2027-01-07T22:00:00.000Z');
INSERT INTO settings VALUES ('F', 'mph', 'dark', '12h', 'system', '{"type":"saved","placeId":"4e6a1c9d-52b7-4f3a-8c20-9b7d3e8f7c02"}');
INSERT INTO cached_answers VALUES ('answer-["answer","forecast","63.75,-68.52"]', '63.75,-68.52', 1799362800000, 1799384400000, '{"queryKey":["answer","forecast","63.75,-68.52"],"queryHash":"[\"answer\",\"forecast\",\"63.75,-68.52\"]","buster":"","state":{"data":{"timezone":"America/Iqaluit","asOf":"2027-01-07T18:00:00-05:00","current":{"time":"2027-01-07T18:00:00-05:00","tempC":-20,"windKmh":30},"hourly":[{"time":"2027-01-07T18:00:00-05:00","tempC":-20,"windKmh":30}],"daily":[{"date":"2027-01-07","tempMinC":-20,"tempMaxC":-17,"windMaxKmh":30}],"attribution":{"text":"Weather data by Open-Meteo.com","url":"https://open-meteo.com/"}},"dataUpdatedAt":1799362800000}}');
