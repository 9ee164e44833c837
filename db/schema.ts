import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { components } from '@/api/openapi';

type Schemas = components['schemas'];
type Profile = Schemas['ProfileData'];
type Questionnaire = Schemas['QuestionnaireData'];

const BOOLEAN = { mode: 'boolean' } as const;
const JSON_TEXT = { mode: 'json' } as const;

const syncColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  writeId: text().notNull(),
  deleted: integer(BOOLEAN).notNull().default(false),
  /** True until the server acknowledges this `writeId`. */
  dirty: integer(BOOLEAN).notNull(),
  /** Fields of `data` from a newer release, written back unchanged. */
  unknownFields: text(JSON_TEXT).$type<Record<string, unknown>>(),
};

export const profiles = sqliteTable('profiles', {
  ...syncColumns,
  locale: text().$type<Profile['locale']>().notNull(),
  theme: text().$type<Profile['theme']>().notNull(),
  figureAppearance: text().$type<Profile['figureAppearance']>().notNull(),
  streakHidden: integer(BOOLEAN).notNull(),
  disclaimerAcceptedAt: text().notNull(),
  createdAt: text().notNull(),
});

export const questionnaires = sqliteTable('questionnaires', {
  ...syncColumns,
  conditions: text(JSON_TEXT).$type<Questionnaire['conditions']>().notNull(),
  otherCondition: text(),
  canUseFloor: integer(BOOLEAN).notNull(),
  painfulJoints: text(JSON_TEXT).$type<Questionnaire['painfulJoints']>().notNull(),
  hasMat: integer(BOOLEAN).notNull(),
  standing: text().$type<Questionnaire['standing']>().notNull(),
  weekdays: text(JSON_TEXT).$type<number[]>().notNull(),
  energy: integer().notNull(),
  delayedSymptoms: text().$type<Questionnaire['delayedSymptoms']>().notNull(),
  fixedDuration: integer(BOOLEAN).notNull(),
  excludedExerciseIds: text(JSON_TEXT).$type<string[]>().notNull(),
});

export const plans = sqliteTable('plans', {
  ...syncColumns,
  createdAt: text().notNull(),
  createdOn: text().notNull(),
  questionnaireSnapshot: text(JSON_TEXT).$type<Questionnaire>().notNull(),
  sessions: text(JSON_TEXT).$type<Schemas['PlannedSession'][]>().notNull(),
  pauseIntervals: text(JSON_TEXT).$type<Schemas['PauseInterval'][]>().notNull(),
  restDates: text(JSON_TEXT).$type<string[]>().notNull(),
  durationOverrides: text(JSON_TEXT).$type<Schemas['DurationOverride'][]>().notNull(),
});

/** Every data column is nullable, because a tombstone has no data. */
export const workouts = sqliteTable(
  'workouts',
  {
    ...syncColumns,
    plannedSessionId: text(),
    titleKey: text(),
    startedAt: text(),
    endedAt: text(),
    localDate: text(),
    activeSec: integer(),
    rounds: integer(),
    lowEnergy: integer(BOOLEAN),
    completedFully: integer(BOOLEAN),
    effort: integer(),
    note: text(),
    exerciseIds: text(JSON_TEXT).$type<string[]>(),
    checkIns: text(JSON_TEXT).$type<Schemas['CheckIn'][]>(),
  },
  (table) => [
    index('workouts_started_at_index').on(table.startedAt),
    index('workouts_local_date_index').on(table.localDate),
    index('workouts_planned_session_id_index').on(table.plannedSessionId),
    index('workouts_dirty_index')
      .on(table.dirty)
      .where(sql`dirty = 1`),
  ],
);

export const achievements = sqliteTable('achievements', {
  ...syncColumns,
  code: text().$type<Schemas['AchievementData']['code']>().notNull(),
  workoutId: text().notNull(),
  unlockedAt: text().notNull(),
});

export const reminderSettings = sqliteTable('reminder_settings', {
  ...syncColumns,
  enabled: integer(BOOLEAN).notNull(),
  weekdays: text(JSON_TEXT).$type<number[]>().notNull(),
  time: text().notNull(),
  planWeekdays: text(JSON_TEXT).$type<number[]>(),
});

export const healthSettings = sqliteTable('health_settings', {
  ...syncColumns,
  enabled: integer(BOOLEAN).notNull(),
});

/** Never synced: one row per workout that this device recorded for the health store. */
export const healthExports = sqliteTable('health_exports', {
  workoutId: text()
    .primaryKey()
    .references(() => workouts.id, { onDelete: 'cascade' }),
  exported: integer(BOOLEAN).notNull().default(false),
  attemptCount: integer().notNull().default(0),
});

/** Never synced: small facts about this device, as JSON. */
export const deviceValues = sqliteTable('device_values', {
  key: text().primaryKey(),
  value: text(JSON_TEXT).notNull(),
});
