CREATE TABLE `achievements` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`write_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unknown_fields` text,
	`code` text NOT NULL,
	`workout_id` text NOT NULL,
	`unlocked_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_exports` (
	`workout_id` text PRIMARY KEY NOT NULL,
	`exported` integer DEFAULT false NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `health_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`write_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unknown_fields` text,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`write_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unknown_fields` text,
	`created_at` text NOT NULL,
	`created_on` text NOT NULL,
	`questionnaire_snapshot` text NOT NULL,
	`sessions` text NOT NULL,
	`pause_intervals` text NOT NULL,
	`rest_dates` text NOT NULL,
	`duration_overrides` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`write_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unknown_fields` text,
	`locale` text NOT NULL,
	`theme` text NOT NULL,
	`figure_appearance` text NOT NULL,
	`streak_hidden` integer NOT NULL,
	`disclaimer_accepted_at` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `questionnaires` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`write_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unknown_fields` text,
	`conditions` text NOT NULL,
	`other_condition` text,
	`can_use_floor` integer NOT NULL,
	`painful_joints` text NOT NULL,
	`has_mat` integer NOT NULL,
	`standing` text NOT NULL,
	`weekdays` text NOT NULL,
	`energy` integer NOT NULL,
	`delayed_symptoms` text NOT NULL,
	`fixed_duration` integer NOT NULL,
	`excluded_exercise_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminder_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`write_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unknown_fields` text,
	`enabled` integer NOT NULL,
	`weekdays` text NOT NULL,
	`time` text NOT NULL,
	`plan_weekdays` text
);
--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`write_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unknown_fields` text,
	`planned_session_id` text,
	`title_key` text,
	`started_at` text,
	`ended_at` text,
	`local_date` text,
	`active_sec` integer,
	`rounds` integer,
	`low_energy` integer,
	`completed_fully` integer,
	`effort` integer,
	`note` text,
	`exercise_ids` text,
	`check_ins` text
);
--> statement-breakpoint
CREATE INDEX `workouts_started_at_index` ON `workouts` (`started_at`);--> statement-breakpoint
CREATE INDEX `workouts_local_date_index` ON `workouts` (`local_date`);--> statement-breakpoint
CREATE INDEX `workouts_planned_session_id_index` ON `workouts` (`planned_session_id`);--> statement-breakpoint
CREATE INDEX `workouts_dirty_index` ON `workouts` (`dirty`) WHERE dirty = 1;