import fc from 'fast-check';

import { JOINTS } from '@/lib/catalog/types';
import { addLocalDays } from '@/lib/dates';
import { readDayChoices, getSoreJoints } from '@/lib/plan/day-choices';
import { getDurationSec } from '@/lib/plan/duration';
import {
  answerCheckIn,
  overrideMinutes,
  pausePlan,
  restToday,
  resumePlan,
  toggleSoreJoint,
} from '@/lib/plan/plan-actions';
import { getRampMinutes } from '@/lib/plan/ramp';
import { saveEditedAnswers } from '@/lib/plan/save-answers';
import { PROPERTY_SEED, questionnaireArbitrary } from '@/test/plan-arbitraries';
import { listExercises, listViolations } from '@/test/plan-assertions';
import { PLAN_CREATED_ON } from '@/test/plan-builders';
import { createPlanDevice, type PlanDevice } from '@/test/plan-device';

const createRareArbitrary = <Value>(arbitrary: fc.Arbitrary<Value>, absenceWeight: number) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(undefined), weight: absenceWeight });

const visitArbitrary = fc.record({
  dayGap: createRareArbitrary(fc.integer({ min: 2, max: 9 }), 5),
  checkIn: fc.constantFrom('better', 'same', 'same', 'same', 'same', 'same', 'worse'),
  undoesChange: fc.boolean(),
  action: createRareArbitrary(
    fc.constantFrom(pausePlan, resumePlan, resumePlan, resumePlan, restToday),
    2,
  ),
  soreJoint: createRareArbitrary(fc.constantFrom(...JOINTS), 2),
  editedAnswers: createRareArbitrary(questionnaireArbitrary, 30),
  workout: fc.record({
    effort: fc.constantFrom(undefined, 1, 2, 2, 3, 3, 3, 4, 5),
    lowEnergy: fc.constantFrom(false, false, false, true),
    completedFully: fc.constantFrom(true, true, true, true, false),
  }),
});

async function expectValidMinutes(device: PlanDevice, acceptedMinutes: number) {
  const { sessions, questionnaire } = await device.getView();
  expect(sessions).toHaveLength(28);
  const invalidSessions = sessions.filter(
    (session) =>
      session.status === 'pending' &&
      (session.estMinutes < 10 ||
        session.estMinutes >
          Math.max(getRampMinutes(questionnaire, session.index), acceptedMinutes) ||
        Math.abs(getDurationSec(session) - session.estMinutes * 60) >= 30),
  );
  expect(invalidSessions).toEqual([]);
}

async function expectNoExcludedExercise(device: PlanDevice) {
  const { questionnaire, today } = await device.getView();
  const soreJoints = getSoreJoints(await device.database.read(readDayChoices), today);
  const answers = {
    ...questionnaire,
    painfulJoints: [...questionnaire.painfulJoints, ...soreJoints],
  };
  const prepared = [
    await device.prepare({ kind: 'planned', lowEnergy: false }),
    await device.prepare({ kind: 'planned', lowEnergy: true }),
    await device.prepare({ kind: 'routine' }),
  ];
  const exercises = prepared.flatMap((session) => (session ? listExercises(session.content) : []));
  expect(listViolations(exercises, answers)).toEqual([]);
}

it('keeps 28 sessions within their limits, with no excluded exercise, in any history', async () => {
  await fc.assert(
    fc.asyncProperty(
      questionnaireArbitrary,
      fc.array(visitArbitrary, { minLength: 25, maxLength: 45 }),
      async (answers, visits) => {
        const device = await createPlanDevice(answers);
        let date = PLAN_CREATED_ON;
        let acceptedMinutes = 10;

        for (const visit of visits) {
          date = addLocalDays(date, visit.dayGap ?? 1);
          device.setDate(date);
          if ((await device.getCard())?.kind === 'checkIn')
            await device.run(answerCheckIn, visit.checkIn);
          if (visit.action) await device.run(visit.action);
          const card = await device.getCard();
          if (card?.kind === 'change' && visit.undoesChange)
            await device.run(overrideMinutes, card.undoMinutes);
          if (card?.kind === 'offer') {
            acceptedMinutes = Math.max(acceptedMinutes, card.offeredMinutes);
            await device.run(overrideMinutes, card.offeredMinutes);
          }
          if (visit.editedAnswers) await device.run(saveEditedAnswers, visit.editedAnswers);
          if (visit.soreJoint) await device.run(toggleSoreJoint, visit.soreJoint);

          await expectValidMinutes(device, acceptedMinutes);
          await expectNoExcludedExercise(device);
          if (await device.prepare()) await device.completeSession(visit.workout);
        }
      },
    ),
    { seed: PROPERTY_SEED, numRuns: 20 },
  );
}, 180_000);
