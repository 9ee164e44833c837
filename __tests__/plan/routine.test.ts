import fc from 'fast-check';

import { getDurationSec, isSeatedSession } from '@/lib/plan/duration';
import { createTwoMinuteRoutine } from '@/lib/plan/routine';
import type { Questionnaire } from '@/lib/records';
import { createQuestionnaire } from '@/test/fixtures';
import { PROPERTY_SEED, questionnaireArbitrary } from '@/test/plan-arbitraries';
import { listExercises, listViolations } from '@/test/plan-assertions';

describe('createTwoMinuteRoutine', () => {
  it.each<[Partial<Questionnaire>, string[]]>([
    [{}, ['finger-fans', 'belly-breathing']],
    [{ conditions: ['arthritis'], painfulJoints: ['wrists'] }, ['toe-lifts', 'belly-breathing']],
    [
      { excludedExerciseIds: ['belly-breathing', 'rib-breathing', 'pursed-lip-breathing'] },
      ['finger-fans', 'toe-lifts'],
    ],
  ])('with %j, holds %j', (changes, expectedIds) => {
    const { items } = createTwoMinuteRoutine(createQuestionnaire(changes));
    expect(items.map((item) => item.exerciseId)).toEqual(expectedIds);
  });

  it('is seated, eligible and within 10 s of two minutes for any questionnaire', () => {
    fc.assert(
      fc.property(questionnaireArbitrary, (answers) => {
        const routine = createTwoMinuteRoutine(answers);
        expect(isSeatedSession(routine)).toBe(true);
        expect(listViolations(listExercises(routine), answers)).toEqual([]);
        expect(Math.abs(getDurationSec(routine) - 120)).toBeLessThanOrEqual(10);
      }),
      { seed: PROPERTY_SEED, numRuns: 300 },
    );
  });
});
