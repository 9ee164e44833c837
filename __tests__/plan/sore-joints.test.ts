import { JOINTS } from '@/lib/catalog/types';
import { addSoreJoints, restrictSession } from '@/lib/plan/sore-joints';
import { createPlanRecords } from '@/test/plan-builders';

it.each(JOINTS)('sore %s never turn another session into a mat session', (joint) => {
  const { plan, questionnaire } = createPlanRecords({});
  const answers = addSoreJoints(questionnaire, [joint]);
  const titleKeys = plan.sessions
    .filter((session) => session.titleKey !== 'onTheMat')
    .map((session) => restrictSession(session, answers).titleKey);
  expect(titleKeys).not.toContain('onTheMat');
});
