CREATE TABLE `plan_choices` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text
);
