CREATE TABLE `cached_answers` (
	`key` text PRIMARY KEY NOT NULL,
	`place_key` text NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	`ends_at_ms` integer NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `last_viewed` (
	`name` text NOT NULL,
	`region` text,
	`country` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`timezone` text,
	`viewed_at` text NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE `settings` (
	`temp_unit` text NOT NULL,
	`wind_unit` text NOT NULL,
	`appearance` text NOT NULL,
	`clock` text NOT NULL,
	`language` text NOT NULL,
	`widget_source` text NOT NULL
);
