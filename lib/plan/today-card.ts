import { type LocalDate, toLocalDate } from '@/lib/dates';

import type { ChangeReason } from './adaptation';
import { getCheckInDueTime, getRepeatedWorseTime, getWorkoutsInWindow } from './check-in';
import type { DayChoices } from './day-choices';
import { getOfferedMinutes } from './offer';
import type { PlanView } from './plan-view';
import { isPaused } from './schedule';

/** `id` differs for each occurrence, so that dismissing one does not hide the next. */
export type TodayCard = { id: string } &
  /** `earlierDate` is set when the question is not about the latest session, which is too recent. */
  (
    | { kind: 'checkIn'; earlierDate?: LocalDate }
    | { kind: 'pauseSuggestion' }
    | { kind: 'change'; reason: ChangeReason; minutes: number; undoMinutes: number }
    | { kind: 'offer'; currentMinutes: number; offeredMinutes: number }
  );

/** Two "worse" answers suggest a pause, until the user pauses or does another session. */
function getPauseSuggestionTime({ plan, history }: PlanView): number | null {
  const answeredAtMs = getRepeatedWorseTime(history);
  if (answeredAtMs === null) return null;
  const answerDate = toLocalDate(new Date(answeredAtMs));
  const isSuperseded =
    history.some((workout) => workout.endedAtMs > answeredAtMs) ||
    plan.pauseIntervals.some(({ endDate = answerDate }) => endDate >= answerDate);
  return isSuperseded ? null : answeredAtMs;
}

/** In order of priority. */
function listCards(view: PlanView, nowMs: number): TodayCard[] {
  const { plan, questionnaire, history, adaptations, nextSession } = view;
  const cards: TodayCard[] = [];

  const checkInDueMs = getCheckInDueTime(history, questionnaire.fixedDuration, nowMs);
  if (checkInDueMs !== null) {
    const workout = getWorkoutsInWindow(history, nowMs).at(-1);
    const earlierDate = workout === history.at(-1) ? undefined : workout?.localDate;
    cards.push({ kind: 'checkIn', id: String(checkInDueMs), earlierDate });
  }
  if (!nextSession || isPaused(plan)) return cards;

  const suggestionMs = getPauseSuggestionTime(view);
  if (suggestionMs !== null) cards.push({ kind: 'pauseSuggestion', id: String(suggestionMs) });

  const { id, index, estMinutes: minutes } = nextSession;
  const change = adaptations[index - 1]?.change;
  if (change) {
    cards.push({ kind: 'change', id: `${id}:${change.reason}:${minutes}`, minutes, ...change });
  }

  const offeredMinutes = getOfferedMinutes(plan, history, adaptations);
  if (offeredMinutes !== null) {
    cards.push({ kind: 'offer', id, currentMinutes: minutes, offeredMinutes });
  }
  return cards;
}

/** Today shows at most one card. */
export function getTodayCard(view: PlanView, choices: DayChoices, nowMs: number): TodayCard | null {
  const isDismissed = (card: TodayCard): boolean =>
    choices.dismissedCardIds?.[card.kind] === card.id;
  return listCards(view, nowMs).find((card) => !isDismissed(card)) ?? null;
}
