import { getExercise } from '@/lib/catalog/exercises';
import type { Joint } from '@/lib/catalog/types';
import type { PlannedSession, Questionnaire } from '@/lib/records';

import { isEligible } from './eligibility';
import { generateSessionsWithMinutes } from './generate';

/** The answers that apply today: a sore joint counts as a painful one. */
export function addSoreJoints(questionnaire: Questionnaire, soreJoints: Joint[]): Questionnaire {
  const painfulJoints = [...new Set([...questionnaire.painfulJoints, ...soreJoints])];
  return { ...questionnaire, painfulJoints };
}

/**
 * Returns `session` if `answers` allow all its items. Otherwise returns a session of the same length
 * built for `answers`, with the same focus where their pool supports it, and else off the floor.
 */
export function restrictSession<Session extends PlannedSession>(
  session: Session,
  answers: Questionnaire,
): Session {
  if (session.items.every((item) => isEligible(getExercise(item.exerciseId), answers))) {
    return session;
  }
  const replacements = generateSessionsWithMinutes(answers, () => session.estMinutes);
  // A later session could hold harder exercises than this week allows.
  const candidates = replacements.slice(0, session.index);
  const replacement =
    candidates.findLast(({ titleKey }) => titleKey === session.titleKey) ??
    candidates.findLast(({ titleKey }) => titleKey !== 'onTheMat') ??
    candidates.at(-1);
  return { ...session, ...replacement, index: session.index };
}
