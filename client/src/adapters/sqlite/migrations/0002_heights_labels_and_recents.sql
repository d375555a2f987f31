CREATE TABLE `device_state` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `recent_places` (
	`name` text NOT NULL,
	`region` text,
	`country` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`timezone` text,
	`elevation_m` real,
	`name_typed` integer,
	`label_language` text,
	`sort_index` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `last_viewed` ADD `elevation_m` real;--> statement-breakpoint
ALTER TABLE `last_viewed` ADD `name_typed` integer;--> statement-breakpoint
ALTER TABLE `last_viewed` ADD `label_language` text;--> statement-breakpoint
ALTER TABLE `saved_places` ADD `elevation_m` real;--> statement-breakpoint
ALTER TABLE `saved_places` ADD `name_typed` integer;--> statement-breakpoint
ALTER TABLE `saved_places` ADD `label_language` text;--> statement-breakpoint
ALTER TABLE `cached_answers` RENAME TO `cached_responses`;--> statement-breakpoint
UPDATE `cached_responses` SET `key` = replace(`key`, 'answer-["answer",', 'query-["backend",');
