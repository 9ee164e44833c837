import { addLocalDays } from '@/lib/dates';
import type { CheckInAnswer } from '@/lib/plan/check-in';
import { answerCheckIn, overrideMinutes, pausePlan, resumePlan } from '@/lib/plan/plan-actions';
import { getDayState } from '@/lib/plan/plan-view';
import type { Questionnaire } from '@/lib/records';
import { PLAN_CREATED_ON } from '@/test/plan-builders';
import { createPlanDevice } from '@/test/plan-device';

/** Days count from 1, a Monday. Sessions are on Monday, Tuesday, Thursday and Saturday. */
type Person = {
  answers?: Partial<Questionnaire>;
  /** By day. Every other check-in is answered "same", and every other session rated 2. */
  checkIns?: Record<number, CheckInAnswer>;
  efforts?: Record<number, number>;
  pause?: { startDay: number; resumeDay: number };
};

/** Opens the app every morning for ten weeks. Returns the minutes of each week's sessions. */
async function simulateTenWeeks({ answers, checkIns = {}, efforts = {}, pause }: Person) {
  const device = await createPlanDevice(answers);
  const weeks = Array.from({ length: 10 }, (): number[] => []);

  for (let day = 1; day <= 70; day++) {
    device.setDate(addLocalDays(PLAN_CREATED_ON, day));
    if ((await device.getCard())?.kind === 'checkIn') {
      await device.run(answerCheckIn, checkIns[day] ?? 'same');
    }
    if (day === pause?.startDay) await device.run(pausePlan);
    if (day === pause?.resumeDay) await device.run(resumePlan);
    const card = await device.getCard();
    if (card?.kind === 'offer') await device.run(overrideMinutes, card.offeredMinutes);

    const state = getDayState(await device.getView());
    if (state.kind !== 'due') continue;
    weeks[Math.floor((day - 1) / 7)]!.push(state.session.estMinutes);
    await device.completeSession({ effort: efforts[day] ?? 2 });
  }
  return weeks;
}

it('a steady person follows the generated ramp', async () => {
  expect(await simulateTenWeeks({})).toEqual([
    [10, 10, 10, 10],
    [11, 11, 11, 11],
    [12, 12, 12, 12],
    [14, 14, 14, 14],
    [15, 15, 15, 15],
    [16, 16, 16, 16],
    [17, 17, 17, 17],
    [],
    [],
    [],
  ]);
});

it('a flare in week 3 shortens the plan, which then grows without catching up', async () => {
  const weeks = await simulateTenWeeks({
    efforts: { 15: 4, 16: 5 },
    checkIns: { 17: 'worse' },
    pause: { startDay: 19, resumeDay: 29 },
  });
  expect(weeks).toEqual([
    [10, 10, 10, 10],
    [11, 11, 11, 11],
    [12, 12, 11],
    [],
    [10, 10, 10, 10],
    [10, 11, 11, 11],
    [11, 12, 12, 12],
    [12, 13, 13, 13],
    [13],
    [],
  ]);
});

it('ME/CFS grows only by an accepted offer, and returns to 10 after delayed worsening', async () => {
  const weeks = await simulateTenWeeks({
    answers: { conditions: ['me-cfs'], energy: 1, delayedSymptoms: 'yes', fixedDuration: true },
    // Day 21 is "same" after Saturday's session. The worsening shows at the 48-hour question.
    checkIns: { 23: 'worse' },
    pause: { startDay: 24, resumeDay: 36 },
  });
  expect(weeks).toEqual([
    [10, 10, 10, 10],
    [10, 10, 10, 10],
    [10, 11, 11, 11],
    [11, 10],
    [],
    [10, 10, 10, 10],
    [10, 10, 10, 10],
    [10, 11, 11, 11],
    [11, 11],
    [],
  ]);
});
