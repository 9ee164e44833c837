import fc from 'fast-check';

import { EXERCISES, getExercise } from '@/lib/catalog/exercises';
import { type Condition, JOINTS } from '@/lib/catalog/types';
import {
  canLeaveOutExercise,
  type ExclusionReason,
  getEligibleEasierExercise,
  getEligibleExercises,
  getEligibleSeatedExercises,
  getExclusionReason,
  getRestoredExerciseIds,
} from '@/lib/plan/eligibility';
import type { Questionnaire } from '@/lib/records';
import { createQuestionnaire } from '@/test/fixtures';
import { PROPERTY_SEED, questionnaireArbitrary } from '@/test/plan-arbitraries';
import { listViolations } from '@/test/plan-assertions';

const PARAMETERS = { seed: PROPERTY_SEED, numRuns: 300 };

describe('getExclusionReason', () => {
  it.each<[string, Partial<Questionnaire>, ExclusionReason | null]>([
    ['bridge', {}, null],
    ['bridge', { painfulJoints: ['neck', 'knees'] }, { kind: 'painfulJoints', joints: ['knees'] }],
    ['bridge', { canUseFloor: false }, { kind: 'noFloor' }],
    ['bridge', { hasMat: false }, { kind: 'noMat' }],
    ['bridge', { standing: 'seated' }, { kind: 'seatedOnly' }],
    ['side-steps', { standing: 'short' }, null],
    ['seated-march', { delayedSymptoms: 'yes' }, { kind: 'delayedSymptoms' }],
    ['seated-march', { delayedSymptoms: 'unsure' }, null],
    ['seated-march', { excludedExerciseIds: ['seated-march'] }, { kind: 'leftOut' }],
    ['finger-fans', { conditions: ['arthritis'] }, null],
    ['finger-fans', { painfulJoints: ['wrists'] }, null],
    [
      'finger-fans',
      { conditions: ['arthritis'], painfulJoints: ['wrists'] },
      { kind: 'condition', condition: 'arthritis' },
    ],
  ])('of %s with %j is %j', (exerciseId, changes, expected) => {
    expect(getExclusionReason(getExercise(exerciseId), createQuestionnaire(changes))).toEqual(
      expected,
    );
  });
});

describe('condition rules', () => {
  const INTENSITY_3 = ['sit-to-stand', 'side-leg-raises', 'bird-dog'];
  const LIGHT_STANDING = ['standing-heel-raises', 'side-steps', 'tandem-stand', 'wall-push-ups'];
  const LIGHT_WORK = [
    'seated-row',
    'seated-march',
    'seated-knee-extensions',
    'bridge',
    'clamshell',
  ];

  it.each<[Condition, string[]]>([
    ['me-cfs', [...INTENSITY_3, ...LIGHT_STANDING, ...LIGHT_WORK, 'overhead-reach']],
    ['long-covid', [...INTENSITY_3, 'overhead-reach']],
    ['pots', [...INTENSITY_3, ...LIGHT_STANDING, 'overhead-reach']],
    ['fibromyalgia', INTENSITY_3],
    ['arthritis', []],
    ['lupus', INTENSITY_3],
    ['ms', ['side-leg-raises']],
    ['parkinsons', ['side-leg-raises']],
    ['osteoporosis', ['seated-cat-cow', 'seated-twist', 'seated-hamstring-stretch']],
    ['hypermobility', [...INTENSITY_3, 'chest-opener', 'seated-hamstring-stretch']],
    ['postpartum', INTENSITY_3],
  ])('%s excludes exactly its exercises', (condition, expectedIds) => {
    const pool = getEligibleExercises(createQuestionnaire({ conditions: [condition] }));
    const excluded = EXERCISES.filter((exercise) => !pool.includes(exercise));
    expect(new Set(excluded.map((exercise) => exercise.id))).toEqual(new Set(expectedIds));
  });
});

describe('left-out exercises', () => {
  const sixExerciseAnswers = createQuestionnaire({ painfulJoints: [...JOINTS] });

  it('can be left out down to 5 seated exercises, and no further', () => {
    expect(canLeaveOutExercise('toe-lifts', sixExerciseAnswers)).toBe(true);
    const answers = { ...sixExerciseAnswers, excludedExerciseIds: ['toe-lifts'] };
    expect(canLeaveOutExercise('finger-fans', answers)).toBe(false);
  });

  it('return latest first, skipping those that the answers exclude anyway', () => {
    const excludedExerciseIds = ['toe-lifts', 'finger-fans', 'rib-breathing', 'neck-turns'];
    expect(getRestoredExerciseIds({ ...sixExerciseAnswers, excludedExerciseIds })).toEqual([
      'rib-breathing',
      'finger-fans',
    ]);
  });

  it('hide the easier exercise that they name', () => {
    const row = getExercise('seated-row');
    expect(getEligibleEasierExercise(row, createQuestionnaire())?.id).toBe('elbow-bends');
    const answers = createQuestionnaire({ excludedExerciseIds: ['elbow-bends'] });
    expect(getEligibleEasierExercise(row, answers)).toBeNull();
  });
});

describe('for any questionnaire', () => {
  it('at least 5 seated exercises are eligible', () => {
    fc.assert(
      fc.property(questionnaireArbitrary, (answers) => {
        expect(getEligibleSeatedExercises(answers).length).toBeGreaterThanOrEqual(5);
      }),
      PARAMETERS,
    );
  });

  it('the easier and seated alternatives of an eligible exercise break no rule', () => {
    fc.assert(
      fc.property(questionnaireArbitrary, (questionnaire) => {
        const answers = { ...questionnaire, excludedExerciseIds: [] };
        const alternatives = getEligibleExercises(answers)
          .flatMap(({ id, easierId, seatedAltId }) => [easierId ?? id, seatedAltId ?? id])
          .map(getExercise);
        expect(listViolations(alternatives, answers)).toEqual([]);
      }),
      PARAMETERS,
    );
  });
});
