import { listRecords } from '@/db/records';
import { JOINTS } from '@/lib/catalog/types';
import {
  createPlan,
  leaveOutExercise,
  restoreExercise,
  saveEditedAnswers,
} from '@/lib/plan/save-answers';
import { createQuestionnaire } from '@/test/fixtures';
import { listExercises } from '@/test/plan-assertions';
import { completeSessionsOnTime, createPlanDevice, type PlanDevice } from '@/test/plan-device';

async function listPlannedIds(device: PlanDevice) {
  return (await device.getView()).sessions.flatMap(listExercises).map((exercise) => exercise.id);
}

describe('createPlan', () => {
  it('makes the highest ordinal current, also past 9', async () => {
    const device = await createPlanDevice();
    for (let count = 0; count < 10; count++) await device.run(createPlan, createQuestionnaire());
    expect((await device.getView()).nextSession?.id).toBe('11:1');
  });

  it('starts again from session 1 and keeps the history', async () => {
    const device = await createPlanDevice();
    await completeSessionsOnTime(device, 5);
    await device.run(createPlan, createQuestionnaire());
    expect((await device.getView()).nextSession).toMatchObject({ index: 1, estMinutes: 10 });
    expect(await device.database.read((reader) => listRecords(reader, 'workout'))).toHaveLength(5);
  });
});

describe('saveEditedAnswers', () => {
  it('keeps completed sessions and their workouts', async () => {
    const device = await createPlanDevice();
    await completeSessionsOnTime(device, 9);
    const before = await device.getView();
    await device.run(saveEditedAnswers, createQuestionnaire({ standing: 'seated' }));
    const after = await device.getView();
    expect(after.sessions.slice(0, 9)).toEqual(before.sessions.slice(0, 9));
    expect(after.history).toEqual(before.history);
    expect(after.sessions.slice(9)).not.toEqual(before.sessions.slice(9));
  });

  it('keeps the level after a fixed duration ends and further sessions are done', async () => {
    const device = await createPlanDevice({ fixedDuration: true });
    await completeSessionsOnTime(device, 16);
    await device.run(saveEditedAnswers, createQuestionnaire({ fixedDuration: false }));
    await completeSessionsOnTime(device, 4);
    expect((await device.getView()).nextSession?.estMinutes).toBe(11);
  });

  it('restores left-out exercises, latest first, when too few would remain', async () => {
    const device = await createPlanDevice();
    await device.run(
      saveEditedAnswers,
      createQuestionnaire({
        painfulJoints: [...JOINTS],
        excludedExerciseIds: ['toe-lifts', 'finger-fans'],
      }),
    );
    expect((await device.getView()).questionnaire.excludedExerciseIds).toEqual(['toe-lifts']);
  });
});

describe('leaveOutExercise', () => {
  it('removes the exercise from the plan until it is restored', async () => {
    const device = await createPlanDevice();
    const originalIds = await listPlannedIds(device);
    expect(await device.run(leaveOutExercise, 'shoulder-rolls')).toBe('leftOut');
    expect(await listPlannedIds(device)).not.toContain('shoulder-rolls');
    await device.run(restoreExercise, 'shoulder-rolls');
    expect(await listPlannedIds(device)).toEqual(originalIds);
  });

  it('refuses when fewer than 5 seated exercises would remain', async () => {
    const device = await createPlanDevice({ conditions: ['lupus'], painfulJoints: [...JOINTS] });
    expect(await device.run(leaveOutExercise, 'toe-lifts')).toBe('tooFewSeatedExercises');
    expect((await device.getView()).questionnaire.excludedExerciseIds).toEqual([]);
  });
});
