import type { ExerciseId } from '@/lib/catalog/types';
import type { AchievementCode, Questionnaire, Workout } from '@/lib/records';

export type SessionRequest =
  { kind: 'planned'; lowEnergy: boolean } | { kind: 'routine' } | { kind: 'resume' };

/** A stored session. */
export type SessionResult = { workout: Workout; unlockedCodes: AchievementCode[] };

/** `create` builds a new plan; `edit` rebuilds the remaining sessions of the current one. */
export type QuestionnaireMode = 'create' | 'edit';

export type TabParams = {
  Today: undefined;
  Exercises: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Authentication: undefined;
  FirstSync: undefined;
  Questionnaire: { mode: QuestionnaireMode };
  /** With `draft`, previews answers that are not stored yet; without it, shows the current plan. */
  PlanPreview: { draft: Questionnaire; mode: QuestionnaireMode } | undefined;
  Tabs: { screen: keyof TabParams } | undefined;
  /** Without a request, the player is preloaded and opens no session. */
  Player: SessionRequest | undefined;
  Summary: SessionResult;
  /** With `draft`, eligibility follows answers that are not stored yet. */
  Exercise: { exerciseId: ExerciseId; draft?: Questionnaire };
  Workout: { workoutId: string };
  ShareSummary: undefined;
  Reminders: undefined;
  DeleteAccount: undefined;
  About: undefined;
  WarningSigns: undefined;
  Licences: undefined;
  Privacy: undefined;
};
