import { EXERCISES } from '@/lib/catalog/exercises';
import { type Condition, JOINTS } from '@/lib/catalog/types';
import { generateSessions } from '@/lib/plan/generate';
import { getRampMinutes } from '@/lib/plan/ramp';
import type { Questionnaire } from '@/lib/records';
import { createQuestionnaire } from '@/test/fixtures';
import { listExercises } from '@/test/plan-assertions';

function listPlannedExercises(changes: Partial<Questionnaire>) {
  return generateSessions(createQuestionnaire(changes)).flatMap(listExercises);
}

describe('generateSessions', () => {
  it.each([
    [{ energy: 3 }, [10, 11, 12, 14, 15, 16, 17]],
    [{ energy: 2 }, [10, 11, 11, 12, 12, 13, 13]],
    [{ energy: 5, fixedDuration: true }, [10, 10, 10, 10, 10, 10, 10]],
    [{ conditions: ['me-cfs' as const] }, [10, 11, 12, 14, 15, 16, 17]],
  ])('with %j, plans weekly minutes of %j', (changes, weeklyMinutes) => {
    const sessions = generateSessions(createQuestionnaire(changes));
    expect(sessions.map((session) => session.estMinutes)).toEqual(
      weeklyMinutes.flatMap((minutes) => [minutes, minutes, minutes, minutes]),
    );
  });

  it('plans no floor exercise for someone who cannot use the floor', () => {
    const positions = listPlannedExercises({ canUseFloor: false }).map(({ position }) => position);
    expect(new Set(positions)).toEqual(new Set(['seated', 'standing']));
  });

  it('uses the whole catalogue when nothing is excluded', () => {
    expect(new Set(listPlannedExercises({}))).toEqual(new Set(EXERCISES));
  });

  it.each([
    [3, 8],
    [2, 16],
  ])('at energy %i, keeps intensity 3 out of the first %i sessions', (energy, sessionCount) => {
    const intensities = generateSessions(createQuestionnaire({ energy })).map((session) =>
      Math.max(...listExercises(session).map((exercise) => exercise.intensity)),
    );
    expect(intensities.slice(0, sessionCount)).not.toContain(3);
    expect(intensities.slice(sessionCount)).toContain(3);
  });

  it('plans more of a category that a condition prefers', () => {
    const countStrength = (changes: Partial<Questionnaire>) =>
      listPlannedExercises(changes).filter((exercise) => exercise.category === 'strength').length;
    expect(countStrength({ conditions: ['ms'] })).toBeGreaterThan(countStrength({}));
  });

  it('builds a relaxation routine from the smallest pool', () => {
    const exercises = listPlannedExercises({ conditions: ['lupus'], painfulJoints: [...JOINTS] });
    expect([...new Set(exercises.map((exercise) => exercise.id))].sort()).toEqual([
      'belly-breathing',
      'pursed-lip-breathing',
      'rib-breathing',
      'smile-and-brow-lifts',
      'toe-lifts',
    ]);
  });

  it('plans a new exercise in each session of a pool of eight', () => {
    const sessions = generateSessions(
      createQuestionnaire({
        conditions: ['postpartum'],
        painfulJoints: ['hips', 'elbows'],
        energy: 1,
        excludedExerciseIds: [
          'rib-breathing',
          'pursed-lip-breathing',
          'toe-lifts',
          'finger-fans',
          'shoulder-rolls',
          'chest-opener',
        ],
      }),
    );
    const repeatedSessions = sessions.slice(1).filter((session, offset) => {
      const previousExercises = listExercises(sessions[offset]!);
      return listExercises(session).every((exercise) => previousExercises.includes(exercise));
    });
    expect(repeatedSessions).toEqual([]);
  });

  it.each<[number, Partial<Questionnaire>]>([
    [5, { conditions: ['lupus'], energy: 1 }],
    [6, { energy: 5 }],
  ])('varies the items of consecutive sessions in a pool of %i', (_poolSize, changes) => {
    const answers = createQuestionnaire({ painfulJoints: [...JOINTS], ...changes });
    const itemSets = generateSessions(answers).map(({ items }) =>
      items
        .map((item) => item.exerciseId)
        .sort()
        .join(),
    );
    expect(itemSets.filter((itemSet, offset) => itemSet === itemSets[offset - 1])).toEqual([]);
  });

  it.each<[Condition, number]>([
    ['me-cfs', 5],
    ['pots', 7],
  ])(
    'with the floor exercises that %s allows, plans %i mat sessions',
    (condition, expectedCount) => {
      const sessions = generateSessions(createQuestionnaire({ conditions: [condition] }));
      expect(sessions.filter(({ titleKey }) => titleKey === 'onTheMat')).toHaveLength(
        expectedCount,
      );
    },
  );

  it('accepts a questionnaire without excludedExerciseIds', () => {
    const { excludedExerciseIds: _excludedExerciseIds, ...answers } = createQuestionnaire();
    expect(generateSessions(answers)).toEqual(generateSessions(createQuestionnaire()));
  });

  it('ignores a condition that has no rule', () => {
    const conditions = ['other' as Condition];
    expect(generateSessions(createQuestionnaire({ conditions }))).toEqual(
      generateSessions(createQuestionnaire()),
    );
  });

  it('ignores the free text of another condition', () => {
    expect(generateSessions(createQuestionnaire({ otherCondition: 'osteoporosis' }))).toEqual(
      generateSessions(createQuestionnaire()),
    );
  });
});

it('rejects a session index beyond the plan', () => {
  expect(() => getRampMinutes(createQuestionnaire(), 29)).toThrow(
    'sessionIndex 29 is outside 1 to 28',
  );
});
