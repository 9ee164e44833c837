import { formatJoints } from '@/lib/catalog/exclusion-text';
import { sortWeekdays } from '@/lib/dates';
import { capitalize, formatWeekday } from '@/lib/format';
import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';

import { hasDelayedSymptomRisk } from './advice';
import type { ENERGY_LEVELS, QuestionnaireInput } from './schema';
import type { Step } from './steps';

/** `energy` has passed the schema, so it is one of `ENERGY_LEVELS`. */
export function formatEnergy(energy: number, locale: Locale): string {
  const level = energy as (typeof ENERGY_LEVELS)[number];
  return getTranslator(locale, 'questionnaire')(`energy.options.level${level}`);
}

/** Each step's answer in one line. */
export function summarizeAnswers(
  answers: QuestionnaireInput,
  locale: Locale,
): Record<Step, string> {
  const t = getTranslator(locale, 'questionnaire');
  const translateCommon = getTranslator(locale, 'common');
  const conditionNames = [
    ...answers.conditions.map((condition) => translateCommon(`conditions.${condition}`)),
    answers.otherCondition.trim(),
  ].filter(Boolean);
  const weekdayNames = sortWeekdays(answers.weekdays).map((weekday) =>
    formatWeekday(weekday, 'shortWeekday', locale),
  );
  const isFixedDuration = answers.fixedDuration ?? hasDelayedSymptomRisk(answers);

  return {
    conditions: conditionNames.join(', ') || t('conditions.none'),
    canUseFloor: t(answers.canUseFloor ? 'yes' : 'no'),
    painfulJoints:
      capitalize(formatJoints(answers.painfulJoints, locale)) || t('painfulJoints.none'),
    hasMat: t(answers.hasMat ? 'yes' : 'no'),
    standing: t(`standing.options.${answers.standing}.label`),
    weekdays: capitalize(weekdayNames.join(', ')),
    energy: formatEnergy(answers.energy, locale),
    delayedSymptoms: t(`delayedSymptoms.summary.${isFixedDuration ? 'fixed' : 'growing'}`, {
      answer: t(answers.delayedSymptoms),
    }),
  };
}
