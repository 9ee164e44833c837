import type { SessionStep } from '@/lib/plan/duration';
import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';
import type { TransitionNotification } from '@/lib/reminders/notifier';

import { COUNTDOWN_MS } from './cues';
import type { Session } from './session';
import { getPhaseName, getStepExercise, getStepMs } from './timeline';

/** iOS keeps 64 pending notifications, and reminders use up to 7. */
const MAX_PENDING_COUNT = 57;
const ID_PREFIX = 'transition-';

/** The start of `step` at the monotonic time `dueMs`. Without `step`, the session's end. */
export type Transition = { id: string; dueMs: number; step?: SessionStep };

export function isTransitionId(id: string): boolean {
  return id.startsWith(ID_PREFIX);
}

/**
 * The transitions that need a notification. One whose countdown has begun is left out: the process
 * is running and will play it, and nothing may sound twice.
 */
export function listTransitions(session: Session, updatedAtMs: number): Transition[] {
  const { steps, stepIndex, stepElapsedMs } = session;
  let dueMs = updatedAtMs - stepElapsedMs;
  return steps
    .slice(stepIndex)
    .map((endingStep, offset) => {
      const nextIndex = stepIndex + offset + 1;
      dueMs += getStepMs(endingStep);
      return { id: `${ID_PREFIX}${nextIndex}`, dueMs, step: steps[nextIndex] };
    })
    .filter((transition) => transition.dueMs - COUNTDOWN_MS > updatedAtMs)
    .slice(0, MAX_PENDING_COUNT);
}

export function createTransitionNotification(
  { id, step }: Transition,
  delayMs: number,
  locale: Locale,
): TransitionNotification {
  const exercise = step && getStepExercise(step);
  return {
    kind: 'transition',
    id,
    title: getTranslator(locale, 'player')(`phases.${step ? getPhaseName(step) : 'finish'}`),
    body: exercise ? getTranslator(locale, 'exercises')(`${exercise.id}.name`) : '',
    trigger: { kind: 'interval', delaySec: delayMs / 1000 },
  };
}
