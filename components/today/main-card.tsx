import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayNames } from '@/hooks/use-day-names';
import type { Today } from '@/hooks/use-today';
import { SESSION_COUNT } from '@/lib/plan/ramp';

import { FinishedCard } from './finished-card';
import { SessionCard } from './session-card';
import { StatusCard } from './status-card';
import { useTodayLayout } from './use-today-layout';

type Props = { today: Today; onOpenExercises?: () => void };

export function MainCard({ today, onOpenExercises }: Props): ReactElement {
  const { view, day, session, card, interruptedSession } = today;
  const { t } = useTranslation(['today', 'common']);
  const dayNames = useDayNames(view.nextSession?.scheduledDate ?? view.today, view.today);
  const { isTablet, isShortPhone } = useTodayLayout();
  // Every card except the check-in has a message, which makes it taller.
  const isCompact = isShortPhone || (!isTablet && card !== null && card.kind !== 'checkIn');
  const formatPosition = (index: number): string =>
    t('common:sessionOfTotal', { index, total: SESSION_COUNT });

  if (interruptedSession) {
    const { index, content, lowEnergy } = interruptedSession;
    return (
      <SessionCard
        caption={index === undefined ? undefined : formatPosition(index)}
        content={content}
        lowEnergy={lowEnergy}
        compact={isCompact}
        onOpenExercises={onOpenExercises}
      />
    );
  }
  if (day.kind === 'finished') return <FinishedCard view={view} />;
  const { index } = day.session;
  if (day.kind === 'paused') {
    return (
      <StatusCard tone="rest" title={t('paused.title')} message={t('paused.body', { index })} />
    );
  }
  if (!session) return <StatusCard title={t('done.title')} message={t('done.body', dayNames)} />;
  return (
    <SessionCard
      caption={day.kind === 'due' ? formatPosition(index) : t('next', dayNames)}
      content={session.content}
      lowEnergy={session.lowEnergy}
      compact={isCompact}
      onOpenExercises={onOpenExercises}
    />
  );
}
