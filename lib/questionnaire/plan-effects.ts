import { CONDITION_RULES } from '@/lib/catalog/condition-rules';
import { formatJoints } from '@/lib/catalog/exclusion-text';
import { EXERCISES } from '@/lib/catalog/exercises';
import type { Condition } from '@/lib/catalog/types';
import { formatList } from '@/lib/format';
import { getTranslator } from '@/lib/i18n';
import {
  getEligibleExercises,
  getExclusionReason,
  getRuleConditions,
} from '@/lib/plan/eligibility';
import { getRampMinutes, hasHalvedRamp, SESSION_COUNT } from '@/lib/plan/ramp';
import type { Locale, Questionnaire } from '@/lib/records';

import { hasStandingExercises } from './advice';
import { formatEnergy } from './answer-summary';
import type { Step } from './steps';

/** What one answer changed in the plan. `source` is the step that asked it. */
export type PlanEffect = {
  source: Step | 'leftOut';
  cause: string;
  effect: string;
  details?: string[];
};

function describeRule(
  condition: Condition,
  answers: Questionnaire,
  locale: Locale,
): Pick<PlanEffect, 'effect' | 'details'> {
  const t = getTranslator(locale, 'preview');
  const rule = CONDITION_RULES[condition];
  const movements = [
    ...rule.excludeTags,
    ...answers.painfulJoints.flatMap((joint) => rule.excludeTagsIfPainful[joint] ?? []),
  ].map((tag) => t(`movements.${tag}`));
  // A preference for a category without an eligible exercise changes nothing.
  const eligibleCategories = getEligibleExercises(answers).map(({ category }) => category);
  const categories = rule.preferCategories
    .filter((category) => eligibleCategories.includes(category))
    .map((category) => getTranslator(locale, 'library')(`categories.${category}`).toLowerCase());

  const [effect = t('effects.unchanged'), ...details] = [
    movements.length > 0 &&
      t('effects.excludes', { movements: movements.join(t('movementSeparator')) }),
    rule.maxIntensity !== 3 && t(`effects.intensityCap.level${rule.maxIntensity}`),
    categories.length > 0 && t('effects.prefers', { categories: formatList(categories, locale) }),
  ].filter((sentence) => sentence !== false);
  return { effect, details };
}

function listConditionEffects(answers: Questionnaire, locale: Locale): PlanEffect[] {
  const t = getTranslator(locale, 'preview');
  const effects = getRuleConditions(answers).map((condition): PlanEffect => {
    const description = describeRule(condition, answers, locale);
    if (!answers.conditions.includes(condition)) {
      return { source: 'delayedSymptoms', cause: t('effects.delayedSymptoms'), ...description };
    }
    const cause = getTranslator(locale, 'common')(`conditions.${condition}`);
    return { source: 'conditions', cause, ...description };
  });
  if (answers.otherCondition) {
    effects.push({
      source: 'conditions',
      cause: answers.otherCondition,
      effect: t('effects.otherCondition'),
      details: [t('effects.otherConditionDetail')],
    });
  }
  return effects;
}

function listMovementEffects(answers: Questionnaire, locale: Locale): PlanEffect[] {
  const t = getTranslator(locale, 'preview');
  const effects: PlanEffect[] = [];
  const hasStanding = hasStandingExercises(answers);
  if (answers.painfulJoints.length > 0) {
    const excludesStanding =
      !hasStanding && hasStandingExercises({ ...answers, painfulJoints: [] });
    effects.push({
      source: 'painfulJoints',
      cause: t('effects.joints.cause', { joints: formatJoints(answers.painfulJoints, locale) }),
      effect: t('effects.joints.effect'),
      details: excludesStanding ? [t('effects.joints.noStanding')] : [],
    });
  }
  if (!answers.canUseFloor || !answers.hasMat) {
    effects.push({
      source: answers.canUseFloor ? 'hasMat' : 'canUseFloor',
      cause: t(answers.canUseFloor ? 'effects.noMat' : 'effects.noFloor'),
      effect: t('effects.noFloorEffect'),
    });
  }
  if (answers.standing === 'seated' || (answers.standing === 'short' && hasStanding)) {
    effects.push({
      source: 'standing',
      cause: t(`effects.${answers.standing}.cause`),
      effect: t(`effects.${answers.standing}.effect`),
    });
  }
  const leftOutNames = EXERCISES.filter(
    (exercise) => getExclusionReason(exercise, answers)?.kind === 'leftOut',
  ).map(({ id }) => getTranslator(locale, 'exercises')(`${id}.name`));
  if (leftOutNames.length > 0) {
    effects.push({
      source: 'leftOut',
      cause: t('effects.leftOut'),
      effect: leftOutNames.join(', '),
    });
  }
  return effects;
}

function getDurationEffect(answers: Questionnaire, locale: Locale): PlanEffect {
  const t = getTranslator(locale, 'preview');
  const count = getRampMinutes(answers, SESSION_COUNT);
  if (answers.fixedDuration) {
    return {
      source: 'energy',
      cause: t('effects.fixedDuration.cause'),
      effect: t('effects.fixedDuration.effect', { count }),
    };
  }
  return {
    source: 'energy',
    cause: t('effects.energy', { level: formatEnergy(answers.energy, locale).toLowerCase() }),
    effect: t(hasHalvedRamp(answers) ? 'effects.halvedRamp' : 'effects.standardRamp', { count }),
  };
}

export function listPlanEffects(answers: Questionnaire, locale: Locale): PlanEffect[] {
  return [
    ...listConditionEffects(answers, locale),
    ...listMovementEffects(answers, locale),
    getDurationEffect(answers, locale),
  ];
}
