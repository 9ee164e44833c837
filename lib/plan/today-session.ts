import type { ExerciseId, Joint } from '@/lib/catalog/types';
import { addLocalDays } from '@/lib/dates';

import { type DayChoices, getSoreJoints } from './day-choices';
import type { SessionContent } from './duration';
import { getRestoredExerciseIds } from './eligibility';
import { applyLowEnergyMode } from './low-energy';
import type { PlanView, ScheduledSession } from './plan-view';
import type { ReductionReason } from './reductions';
import { addSoreJoints, restrictSession } from './sore-joints';

/** `consecutiveDay` only suggests low-energy mode. The other reasons also preselect it. */
type LowEnergySuggestion = ReductionReason | 'consecutiveDay';

/** The next session as it would be played today. */
export type TodaySession = {
  content: SessionContent;
  lowEnergy: boolean;
  lowEnergySuggestion?: LowEnergySuggestion;
  soreJoints: Joint[];
  /** Left-out exercises that return today, because the sore joints leave too few others. */
  restoredExerciseIds: ExerciseId[];
};

function followsTrainingDay({ history, today }: PlanView): boolean {
  const yesterday = addLocalDays(today, -1);
  return history.some((workout) => workout.localDate === yesterday);
}

export function getTodaySession(
  view: PlanView,
  session: ScheduledSession,
  choices: DayChoices,
): TodaySession {
  const soreJoints = getSoreJoints(choices, view.today);
  const answers = addSoreJoints(view.questionnaire, soreJoints);
  const restricted = restrictSession(session, answers);

  const preselectionReason = view.adaptations[session.index - 1]?.lowEnergyReason;
  const choice = choices.lowEnergy;
  const hasChoice = choice?.plannedSessionId === session.id && view.today <= choice.lastDate;
  const lowEnergy = hasChoice ? choice.isEnabled : preselectionReason !== undefined;
  const isConsecutiveDay = answers.fixedDuration && followsTrainingDay(view);

  return {
    content: lowEnergy ? applyLowEnergyMode(restricted, answers) : restricted,
    lowEnergy,
    lowEnergySuggestion: preselectionReason ?? (isConsecutiveDay ? 'consecutiveDay' : undefined),
    soreJoints,
    restoredExerciseIds: getRestoredExerciseIds(answers),
  };
}
