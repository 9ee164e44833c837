import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import type { Reader, Transaction } from '@/lib/database';
import type { QuestionnaireMode } from '@/lib/navigation';
import { createPlan, saveEditedAnswers } from '@/lib/plan/save-answers';
import type { Questionnaire } from '@/lib/records';

import { EMPTY_ANSWERS, type PartialAnswers } from './schema';
import type { Step } from './steps';

export type QuestionnaireDraft = { answers: PartialAnswers; step: Step };

/** The first questionnaire, until its plan is started. */
const QUESTIONNAIRE_DRAFT: DeviceValue<QuestionnaireDraft | null> = {
  key: 'questionnaireDraft',
  defaultValue: null,
};

export async function readDraft(reader: Reader): Promise<QuestionnaireDraft> {
  const draft = await readDeviceValue(reader, QUESTIONNAIRE_DRAFT);
  return draft ?? { answers: EMPTY_ANSWERS, step: 'conditions' };
}

export function saveDraft(transaction: Transaction, draft: QuestionnaireDraft): Promise<void> {
  return writeDeviceValue(transaction, QUESTIONNAIRE_DRAFT, draft);
}

export async function submitAnswers(
  transaction: Transaction,
  answers: Questionnaire,
  mode: QuestionnaireMode,
): Promise<void> {
  await (mode === 'edit' ? saveEditedAnswers : createPlan)(transaction, answers);
  await writeDeviceValue(transaction, QUESTIONNAIRE_DRAFT, null);
}
