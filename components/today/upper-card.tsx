import type { ReactElement } from 'react';

import type { Today } from '@/hooks/use-today';

import { AdaptationCard } from './adaptation-card';
import { InterruptedCard } from './interrupted-card';
import { RecentAnswerCard } from './recent-answer-card';
import { RestDayCard } from './rest-day-card';

type Props = { today: Today; onAnsweredWorse: () => void };

/** The one card above the main card, in order of priority. */
export function UpperCard({ today, onAnsweredWorse }: Props): ReactElement | null {
  const { view, day, card, recentAnswer, interruptedSession } = today;
  if (interruptedSession) return <InterruptedCard session={interruptedSession} day={day} />;
  if (card) return <AdaptationCard card={card} onAnsweredWorse={onAnsweredWorse} />;
  // "Worse" is changed from its sheet, so that the result of the choice made there shows at once.
  if (recentAnswer && recentAnswer !== 'worse') return <RecentAnswerCard answer={recentAnswer} />;
  if (day.kind !== 'rest') return null;
  return <RestDayCard view={view} sessionIndex={day.session.index} sessionDate={day.sessionDate} />;
}
