import { z } from 'zod';

import { CONDITIONS, JOINTS } from '@/lib/catalog/types';
import { countCodePoints } from '@/lib/format';
import { SESSIONS_PER_WEEK } from '@/lib/plan/ramp';
import type { Questionnaire } from '@/lib/records';

import { hasDelayedSymptomRisk } from './advice';

export const MAX_OTHER_CONDITION_LENGTH = 100;
export const STANDING_LEVELS = ['ok', 'short', 'seated'] as const;
export const ENERGY_LEVELS = [1, 2, 3, 4, 5] as const;
export const DELAYED_SYMPTOM_ANSWERS = ['yes', 'no', 'unsure'] as const;

export const questionnaireSchema = z
  .object({
    conditions: z.array(z.enum(CONDITIONS)),
    otherCondition: z
      .string()
      .trim()
      .refine((text) => countCodePoints(text) <= MAX_OTHER_CONDITION_LENGTH),
    canUseFloor: z.boolean(),
    painfulJoints: z.array(z.enum(JOINTS)),
    hasMat: z.boolean(),
    standing: z.enum(STANDING_LEVELS),
    weekdays: z
      .array(z.int().min(0).max(6))
      .length(SESSIONS_PER_WEEK)
      .refine((weekdays) => new Set(weekdays).size === weekdays.length),
    energy: z.int().min(1).max(ENERGY_LEVELS.length),
    delayedSymptoms: z.enum(DELAYED_SYMPTOM_ANSWERS),
    /** Undefined until the user chooses, and preselected from the other answers until then. */
    fixedDuration: z.boolean().optional(),
    excludedExerciseIds: z.array(z.string()),
  })
  .transform(({ otherCondition, fixedDuration, ...answers }): Questionnaire => ({
    ...answers,
    ...(otherCondition !== '' && { otherCondition }),
    fixedDuration: fixedDuration ?? hasDelayedSymptomRisk(answers),
  }));

export type QuestionnaireInput = z.input<typeof questionnaireSchema>;

type InitialField = 'conditions' | 'otherCondition' | 'weekdays' | 'excludedExerciseIds';

/** The form's values while questions are unanswered. */
export type PartialAnswers = Partial<QuestionnaireInput> & Pick<QuestionnaireInput, InitialField>;

export const EMPTY_ANSWERS: PartialAnswers = {
  conditions: [],
  otherCondition: '',
  weekdays: [],
  excludedExerciseIds: [],
};

export function toQuestionnaireInput(answers: Questionnaire): QuestionnaireInput {
  // Without a risk, false is not a choice against the preselection: a new risk still turns it on.
  const isChosen = answers.fixedDuration || hasDelayedSymptomRisk(answers);
  return {
    ...answers,
    otherCondition: answers.otherCondition ?? '',
    fixedDuration: isChosen ? answers.fixedDuration : undefined,
  };
}
