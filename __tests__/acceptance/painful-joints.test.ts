import { applyLowEnergyMode } from '@/lib/plan/low-energy';
import { listExercises } from '@/test/plan-assertions';
import { createPlanDevice } from '@/test/plan-device';

it('check 2: with painful knees, no planned item loads the knees, in either mode', async () => {
  const device = await createPlanDevice({ painfulJoints: ['knees'] });
  const { sessions, questionnaire } = await device.getView();
  const lowEnergySessions = sessions.map((session) => applyLowEnergyMode(session, questionnaire));

  const loadedJoints = [...sessions, ...lowEnergySessions]
    .flatMap(listExercises)
    .flatMap((exercise) => exercise.jointsLoaded);

  expect(sessions).toHaveLength(28);
  expect(loadedJoints).toContain('hips');
  expect(loadedJoints).not.toContain('knees');
});
