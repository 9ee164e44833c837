import { derivePlanView } from '@/lib/plan/plan-view';
import { rebuildRemainingSessions } from '@/lib/plan/rebuild';
import type { Questionnaire } from '@/lib/records';
import { listExercises, listViolations } from '@/test/plan-assertions';
import { createPlanRecords, getOnTimeDate, type PlanScenario } from '@/test/plan-builders';

function editAnswers(scenario: PlanScenario, changes: Partial<Questionnaire>) {
  const records = createPlanRecords({ doneCount: 13, ...scenario });
  const questionnaire = { ...records.questionnaire, ...changes };
  const view = derivePlanView({ ...records, questionnaire }, getOnTimeDate(14));
  return { storedPlan: records.plan, view };
}

describe('when the questionnaire differs from the snapshot', () => {
  it('rebuilds the remaining sessions and keeps the completed ones', () => {
    const { storedPlan, view } = editAnswers({}, { painfulJoints: ['hips'] });
    expect(view.sessions.slice(0, 13)).toMatchObject(storedPlan.sessions.slice(0, 13));
    const remainingExercises = view.sessions.slice(13).flatMap(listExercises);
    expect(listViolations(remainingExercises, view.questionnaire)).toEqual([]);
    expect(view.sessions.map(({ id }) => id)).toEqual(storedPlan.sessions.map(({ id }) => id));
  });

  it.each<[string, PlanScenario, Partial<Questionnaire>, number[]]>([
    ['the same ramp continues', {}, { hasMat: false }, [14, 15, 16, 17]],
    ['lower energy shortens at once', {}, { energy: 1 }, [12, 12, 13, 13]],
    ['a fixed duration returns to 10', {}, { fixedDuration: true }, [10, 10, 10, 10]],
    ['higher energy grows by steps', { answers: { energy: 1 } }, { energy: 4 }, [12, 13, 14, 15]],
    [
      'ending a fixed duration grows by steps',
      { answers: { fixedDuration: true } },
      { fixedDuration: false },
      [10, 11, 12, 13],
    ],
    ['a reduction stays', { feedback: { 13: { effort: 5 } } }, { hasMat: false }, [13, 13, 14, 15]],
    [
      'an undo does not outlast a shorter ramp',
      { plan: { durationOverrides: [{ fromSessionIndex: 14, minutes: 14 }] } },
      { fixedDuration: true },
      [10, 10, 10, 10],
    ],
  ])('%s', (_name, scenario, changes, expectedMinutes) => {
    const { sessions } = editAnswers(scenario, changes).view;
    expect([14, 17, 21, 25].map((index) => sessions[index - 1]?.estMinutes)).toEqual(
      expectedMinutes,
    );
  });
});

it('rebuilds a pending session that names an unknown exercise', () => {
  const { plan, ...records } = createPlanRecords({});
  const items = [{ exerciseId: 'from-a-newer-release', workSec: 30 }];
  const sessions = plan.sessions.map((session) => ({ ...session, items }));
  const view = derivePlanView({ ...records, plan: { ...plan, sessions } }, getOnTimeDate(1));
  expect(view.sessions).toMatchObject(plan.sessions);
});

describe('a session reopened by deleting its workout after an edit', () => {
  function reopenSession(sessionIndex: number, changes: Partial<Questionnaire>) {
    const records = createPlanRecords({ doneCount: sessionIndex });
    const questionnaire = { ...records.questionnaire, ...changes };
    const plan = rebuildRemainingSessions(records.plan, questionnaire, sessionIndex + 1);
    const workouts = records.workouts.slice(0, -1);
    return derivePlanView({ plan, questionnaire, workouts }, getOnTimeDate(sessionIndex))
      .nextSession!;
  }

  it('loads no joint that the edit marked as painful', () => {
    const exercises = listExercises(reopenSession(11, { painfulJoints: ['knees'] }));
    expect(exercises.flatMap((exercise) => exercise.jointsLoaded)).not.toContain('knees');
  });

  it('has the length that the edit selected', () => {
    expect(reopenSession(13, { fixedDuration: true }).estMinutes).toBe(10);
  });

  it('has at most 2 standing items after an edit to short standing', () => {
    const exercises = listExercises(reopenSession(25, { standing: 'short' }));
    expect(exercises.filter(({ position }) => position === 'standing')).toHaveLength(2);
  });
});
