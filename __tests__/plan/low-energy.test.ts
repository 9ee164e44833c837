import fc from 'fast-check';

import { getExercise } from '@/lib/catalog/exercises';
import { getCycleSec, getDurationSec, isSeatedSession } from '@/lib/plan/duration';
import { generateSessions } from '@/lib/plan/generate';
import { applyLowEnergyMode } from '@/lib/plan/low-energy';
import { createQuestionnaire } from '@/test/fixtures';
import { PROPERTY_SEED, questionnaireArbitrary } from '@/test/plan-arbitraries';
import { listExercises, listViolations } from '@/test/plan-assertions';

function createSession(exerciseIds: string[], rounds = 3) {
  const items = exerciseIds.map((exerciseId) => ({ exerciseId, workSec: 30 }));
  return { titleKey: 'gentleMix', items, rounds, restSec: 30, estMinutes: 10 };
}

describe('applyLowEnergyMode', () => {
  it('takes one round off, lengthens the rest, slows the tempo and seats every item', () => {
    const session = createSession(['shoulder-rolls', 'sit-to-stand']);
    expect(applyLowEnergyMode(session, createQuestionnaire())).toEqual({
      titleKey: 'gentleMix',
      items: [
        { exerciseId: 'shoulder-rolls', workSec: 31.2, reps: 6 },
        { exerciseId: 'seated-knee-extensions', workSec: 26, reps: 4 },
      ],
      rounds: 2,
      restSec: 45,
      tempoMultiplier: 1.3,
      estMinutes: 3,
    });
  });

  it('accepts a questionnaire without excludedExerciseIds', () => {
    const { excludedExerciseIds: _excludedExerciseIds, ...answers } = createQuestionnaire();
    const { items } = applyLowEnergyMode(createSession(['side-steps']), answers);
    expect(items).toMatchObject([{ exerciseId: 'seated-march' }]);
  });

  it('keeps at least one round', () => {
    expect(applyLowEnergyMode(createSession(['sit-tall'], 1), createQuestionnaire()).rounds).toBe(
      1,
    );
  });

  it('replaces a seated alternative that is not eligible with a gentle one of the same region', () => {
    const answers = createQuestionnaire({ excludedExerciseIds: ['seated-march'] });
    const { items } = applyLowEnergyMode(createSession(['side-steps']), answers);
    expect(items.map((item) => item.exerciseId)).toEqual(['seated-knee-openers']);
  });

  it('does not name the mat in the title', () => {
    const session = { ...createSession(['bridge']), titleKey: 'onTheMat' };
    expect(applyLowEnergyMode(session, createQuestionnaire()).titleKey).toBe('calmAndSteady');
  });

  it('gives any session distinct, eligible, seated items of whole slow cycles', () => {
    fc.assert(
      fc.property(questionnaireArbitrary, fc.nat(27), (answers, offset) => {
        const original = generateSessions(answers)[offset]!;
        const session = applyLowEnergyMode(original, answers);

        expect(isSeatedSession(session)).toBe(true);
        expect(listViolations(listExercises(session), answers)).toEqual([]);
        expect(new Set(listExercises(session)).size).toBe(original.items.length);
        expect(session.estMinutes).toBeLessThan(original.estMinutes);
        expect(Math.abs(getDurationSec(session) - session.estMinutes * 60)).toBeLessThanOrEqual(30);
        for (const { exerciseId, workSec } of session.items) {
          const cycleCount = workSec / (getCycleSec(getExercise(exerciseId)) * 1.3);
          expect(cycleCount).toBeCloseTo(Math.round(cycleCount));
          expect(workSec).toBeGreaterThanOrEqual(20);
          expect(workSec).toBeLessThanOrEqual(60);
        }
      }),
      { seed: PROPERTY_SEED, numRuns: 600 },
    );
  });
});
