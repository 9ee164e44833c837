import { isSeatedSession } from '@/lib/plan/duration';
import {
  answerCheckIn,
  overrideMinutes,
  pausePlan,
  restToday,
  resumePlan,
  retractCheckIn,
  toggleSoreJoint,
} from '@/lib/plan/plan-actions';
import { listExercises } from '@/test/plan-assertions';
import { completeSessionsOnTime, createPlanDevice, type PlanDevice } from '@/test/plan-device';

const getNextMinutes = async (device: PlanDevice) =>
  (await device.getView()).nextSession?.estMinutes;

async function createDeviceAfter(sessionCount: number) {
  const device = await createPlanDevice();
  await completeSessionsOnTime(device, sessionCount);
  return device;
}

describe('answerCheckIn', () => {
  it('stores the answer on every workout from 20 to 72 hours old', async () => {
    const device = await createDeviceAfter(6);
    await device.run(answerCheckIn, 'better');
    const { history } = await device.getView();
    expect(history.map((workout) => workout.checkIns?.length ?? 0)).toEqual([0, 0, 0, 0, 1, 1]);
  });

  it('shortens the plan again after an undo, when the answer is worse', async () => {
    const device = await createDeviceAfter(8);
    await device.completeSession({ effort: 5 });
    await device.run(overrideMinutes, 12);
    expect(await getNextMinutes(device)).toBe(12);
    device.setDate('2027-01-19');
    await device.run(answerCheckIn, 'worse');
    expect(await getNextMinutes(device)).toBe(11);
  });
});

describe('retractCheckIn', () => {
  it('removes the latest answer from every workout, and keeps earlier answers', async () => {
    const device = await createDeviceAfter(1);
    await device.run(answerCheckIn, 'same');
    await device.completeSession();
    device.setDate('2027-01-06');
    await device.run(answerCheckIn, 'worse');
    await device.run(retractCheckIn);
    const { history } = await device.getView();
    expect(history.map((workout) => workout.checkIns)).toMatchObject([[{ answer: 'same' }], []]);
  });
});

describe('pause', () => {
  it('stores one interval however often it is requested', async () => {
    const device = await createDeviceAfter(0);
    await device.run(pausePlan);
    await device.run(pausePlan);
    device.setDate('2027-01-06');
    await device.run(resumePlan);
    await device.run(resumePlan);
    expect((await device.getView()).plan.pauseIntervals).toEqual([
      { startDate: '2027-01-04', endDate: '2027-01-06' },
    ]);
  });

  it('leaves no interval when it ends on the day it began', async () => {
    const device = await createDeviceAfter(0);
    await device.run(pausePlan);
    await device.run(resumePlan);
    expect((await device.getView()).plan.pauseIntervals).toEqual([]);
  });

  it('resumes two minutes shorter after a week, also after an undo', async () => {
    const device = await createDeviceAfter(13);
    await device.run(overrideMinutes, 14);
    await device.run(pausePlan);
    device.setDate('2027-02-10');
    await device.run(resumePlan);
    expect(await getNextMinutes(device)).toBe(12);
  });
});

describe('restToday', () => {
  it('moves the due session, and stores the date once', async () => {
    const device = await createDeviceAfter(0);
    await device.run(restToday);
    await device.run(restToday);
    const { plan, nextSession } = await device.getView();
    expect(plan.restDates).toEqual(['2027-01-04']);
    expect(nextSession?.scheduledDate).toBe('2027-01-05');
  });
});

describe('prepareSession', () => {
  async function listLoadedJoints(device: PlanDevice) {
    const { content } = (await device.prepare())!;
    return listExercises(content).flatMap((exercise) => exercise.jointsLoaded);
  }

  it('leaves a sore joint out of today’s session only, at the same length', async () => {
    const device = await createDeviceAfter(0);
    await device.run(toggleSoreJoint, 'shoulders');
    expect(await listLoadedJoints(device)).not.toContain('shoulders');
    expect(await device.prepare()).toMatchObject({
      plannedSessionId: '1:1',
      content: { estMinutes: 10 },
    });
    device.setDate('2027-01-05');
    expect(await listLoadedJoints(device)).toContain('shoulders');
  });

  it('keeps the session’s focus where enough exercises remain', async () => {
    const device = await createDeviceAfter(10);
    await device.run(toggleSoreJoint, 'knees');
    expect(await device.prepare()).toMatchObject({
      index: 11,
      content: { titleKey: 'legsAndFeet' },
    });
  });

  it('keeps a session that does not load the sore joint', async () => {
    const device = await createDeviceAfter(0);
    const original = await device.prepare();
    await device.run(toggleSoreJoint, 'ankles');
    expect((await device.prepare())?.content).toEqual(original?.content);
  });

  it('turns 3 rounds and 30 s of rest into 2 rounds and 45 s, all seated, for low energy', async () => {
    const device = await createDeviceAfter(1);
    const standard = (await device.prepare())!.content;
    const lowEnergy = (await device.prepare({ kind: 'planned', lowEnergy: true }))!.content;
    expect([standard.rounds, standard.restSec, isSeatedSession(standard)]).toEqual([3, 30, false]);
    expect([lowEnergy.rounds, lowEnergy.restSec, isSeatedSession(lowEnergy)]).toEqual([
      2,
      45,
      true,
    ]);
  });

  it('starts the next session on a rest day', async () => {
    const device = await createPlanDevice();
    expect((await device.prepare())?.index).toBe(1);
  });

  it.each<[string, (device: PlanDevice) => Promise<unknown>]>([
    ['today’s session is done', (device) => device.completeSession()],
    ['the plan is paused', (device) => device.run(pausePlan)],
    ['the plan is finished', (device) => completeSessionsOnTime(device, 28)],
  ])('starts only the routine when %s', async (_name, arrange) => {
    const device = await createDeviceAfter(0);
    await arrange(device);
    expect(await device.prepare()).toBeNull();
    const routine = await device.prepare({ kind: 'routine' });
    expect(routine?.content.estMinutes).toBe(2);
    expect(routine?.plannedSessionId).toBeUndefined();
  });
});
