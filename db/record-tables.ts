import { getTableColumns } from 'drizzle-orm';

import type { components } from '@/api/openapi';

import * as schema from './schema';

type Schemas = components['schemas'];

export type RecordData = {
  profile: Schemas['ProfileData'];
  questionnaire: Schemas['QuestionnaireData'];
  plan: Schemas['PlanData'];
  workout: Schemas['WorkoutData'];
  achievement: Schemas['AchievementData'];
  reminderSettings: Schemas['ReminderSettingsData'];
  healthSettings: Schemas['HealthSettingsData'];
};
export type RecordType = keyof RecordData;

export const RECORD_TABLES = {
  profile: schema.profiles,
  questionnaire: schema.questionnaires,
  plan: schema.plans,
  workout: schema.workouts,
  achievement: schema.achievements,
  reminderSettings: schema.reminderSettings,
  healthSettings: schema.healthSettings,
} satisfies Record<RecordType, unknown>;

export type RecordTable = (typeof RECORD_TABLES)[RecordType];
export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

const SYNC_COLUMN_NAMES = ['id', 'updatedAt', 'writeId', 'deleted', 'dirty', 'unknownFields'];

const DATA_FIELD_NAMES = Object.fromEntries(
  RECORD_TYPES.map((type) => [
    type,
    Object.keys(getTableColumns(RECORD_TABLES[type])).filter(
      (name) => !SYNC_COLUMN_NAMES.includes(name),
    ),
  ]),
) as Record<RecordType, string[]>;

/** The record's data fields in `row`. A NULL column becomes an absent field. */
export function convertRowToData<Type extends RecordType>(
  type: Type,
  row: Record<string, unknown>,
): RecordData[Type] {
  const data: Record<string, unknown> = {};
  for (const name of DATA_FIELD_NAMES[type]) {
    if (row[name] !== null) data[name] = row[name];
  }
  return data as RecordData[Type];
}

/** A value for every data column of `type`. An absent field becomes NULL. */
export function convertDataToColumns(
  type: RecordType,
  data: Record<string, unknown>,
): Record<string, unknown> {
  return Object.fromEntries(DATA_FIELD_NAMES[type].map((name) => [name, data[name] ?? null]));
}
