import fc from 'fast-check';

import { CONDITIONS, EXERCISE_IDS, JOINTS } from '@/lib/catalog/types';
import type { Questionnaire } from '@/lib/records';

export const PROPERTY_SEED = 20270111;

/** Short lists are as likely as long ones, so that large and small pools are both covered. */
function createSubsetArbitrary<Item>(items: readonly Item[]): fc.Arbitrary<Item[]> {
  return fc.oneof(
    fc.constant<Item[]>([]),
    fc.shuffledSubarray([...items], { maxLength: 2 }),
    fc.shuffledSubarray([...items]),
  );
}

const jointsArbitrary = createSubsetArbitrary(JOINTS);

export const questionnaireArbitrary: fc.Arbitrary<Questionnaire> = fc.record({
  conditions: createSubsetArbitrary(CONDITIONS),
  canUseFloor: fc.constantFrom(true, true, false),
  painfulJoints: jointsArbitrary,
  hasMat: fc.constantFrom(true, true, false),
  standing: fc.constantFrom('ok', 'short', 'seated'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 4, maxLength: 4 }),
  energy: fc.integer({ min: 1, max: 5 }),
  delayedSymptoms: fc.constantFrom('no', 'no', 'unsure', 'yes'),
  fixedDuration: fc.constantFrom(false, false, true),
  excludedExerciseIds: createSubsetArbitrary<string>(EXERCISE_IDS),
});
