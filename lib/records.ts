import type { components } from '@/api/openapi';
import type { StoredRecord } from '@/db/records';

type Schemas = components['schemas'];

export type Profile = Schemas['ProfileData'];
export type Questionnaire = Schemas['QuestionnaireData'];
export type Plan = StoredRecord<'plan'>;
export type PlannedSession = Schemas['PlannedSession'];
export type SessionItem = Schemas['SessionItem'];
export type PauseInterval = Schemas['PauseInterval'];
export type DurationOverride = Schemas['DurationOverride'];
export type Workout = StoredRecord<'workout'>;
export type CheckIn = Schemas['CheckIn'];
export type Achievement = StoredRecord<'achievement'>;
export type ReminderSettings = Schemas['ReminderSettingsData'];

export type Locale = Profile['locale'];
export type ThemePreference = Profile['theme'];
export type FigureAppearance = Profile['figureAppearance'];
export type AchievementCode = Achievement['code'];
