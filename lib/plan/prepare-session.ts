import type { Reader } from '@/lib/database';
import type { SessionRequest } from '@/lib/navigation';
import type { Questionnaire } from '@/lib/records';

import { getSoreJoints, readDayChoices } from './day-choices';
import type { SessionContent } from './duration';
import { loadPlanView } from './load-plan';
import { applyLowEnergyMode } from './low-energy';
import { getDayState, getStartableSession } from './plan-view';
import { createTwoMinuteRoutine } from './routine';
import { addSoreJoints, restrictSession } from './sore-joints';

export type PreparedSession = {
  /** Absent for the two-minute routine, as is `index`. */
  plannedSessionId?: string;
  index?: number;
  /** With today's sore joints applied, and low-energy mode if `lowEnergy` is set. */
  content: SessionContent;
  lowEnergy: boolean;
  /** The answers with today's sore joints added, for substitutions during the session. */
  questionnaire: Questionnaire;
};

/**
 * The session that `request` starts. Null without a plan, and for a planned session when the plan
 * is paused or finished or today's session is done. On a rest day it is the next session.
 */
export async function prepareSession(
  reader: Reader,
  request: Exclude<SessionRequest, { kind: 'resume' }>,
  now: Date,
): Promise<PreparedSession | null> {
  const view = await loadPlanView(reader, now);
  if (!view) return null;
  const soreJoints = getSoreJoints(await readDayChoices(reader), view.today);
  const questionnaire = addSoreJoints(view.questionnaire, soreJoints);
  if (request.kind === 'routine') {
    return { content: createTwoMinuteRoutine(questionnaire), lowEnergy: false, questionnaire };
  }

  const session = getStartableSession(getDayState(view));
  if (!session) return null;
  const { id, index, titleKey, items, rounds, restSec, estMinutes } = restrictSession(
    session,
    questionnaire,
  );
  const content = { titleKey, items, rounds, restSec, estMinutes };
  return {
    plannedSessionId: id,
    index,
    content: request.lowEnergy ? applyLowEnergyMode(content, questionnaire) : content,
    lowEnergy: request.lowEnergy,
    questionnaire,
  };
}
