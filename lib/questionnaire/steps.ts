import type { QuestionnaireInput } from './schema';

/** In the order asked. Each step is named after its main field. */
export const STEPS = [
  'conditions',
  'canUseFloor',
  'painfulJoints',
  'hasMat',
  'standing',
  'weekdays',
  'energy',
  'delayedSymptoms',
] as const;
export type Step = (typeof STEPS)[number];

export function listStepFields(step: Step): (keyof QuestionnaireInput)[] {
  return step === 'conditions' ? [step, 'otherCondition'] : [step];
}

/** Adds or removes `choice`. The result is in the order of `options`, whatever the order of taps. */
export function toggleChoice<Choice>(
  options: readonly Choice[],
  selected: readonly Choice[],
  choice: Choice,
): Choice[] {
  return options.filter((option) => selected.includes(option) !== (option === choice));
}
