import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InterruptedSessionCard } from '@/components/player/interrupted-session-card';
import { ReminderOffer } from '@/components/reminders/reminder-offer';
import { AdaptationCard } from '@/components/today/adaptation-card';
import { ExercisesSheet } from '@/components/today/exercises-sheet';
import { LowEnergyRow } from '@/components/today/low-energy-row';
import { MainCard } from '@/components/today/main-card';
import { PrimaryAction } from '@/components/today/primary-action';
import { RecentAnswerCard } from '@/components/today/recent-answer-card';
import { RestDayCard } from '@/components/today/rest-day-card';
import { SessionExerciseList } from '@/components/today/session-exercise-list';
import { SoreJointsSheet } from '@/components/today/sore-joints-sheet';
import { TodayLayout } from '@/components/today/today-layout';
import { TodayOptions } from '@/components/today/today-options';
import { useIsTablet } from '@/components/today/use-is-tablet';
import { WeekStrip } from '@/components/today/week-strip';
import { WorseSheet } from '@/components/today/worse-sheet';
import { HeadingRow } from '@/components/ui/heading-row';
import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useInterruptedSession } from '@/hooks/use-interrupted-session';
import { useLayout } from '@/hooks/use-layout';
import { usePreferences } from '@/hooks/use-preferences';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';
import { parseLocalDate } from '@/lib/dates';
import { capitalize, formatDate } from '@/lib/format';

type SheetName = 'exercises' | 'soreJoints' | 'worse';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { isWide } = useLayout();
  const isTablet = useIsTablet();
  const navigation = useRootNavigation();
  const { today, query } = useToday();
  const interruptedSession = useInterruptedSession();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  if (!today) return <QueryFallback query={query} />;

  const { view, day, weekDays, session, card, recentAnswer } = today;
  const lowEnergy = session?.lowEnergy ?? false;
  const closeSheet = (): void => setSheet(null);
  const listsExercises = isTablet || isWide;

  function renderCard(): ReactElement | null {
    if (interruptedSession) return <InterruptedSessionCard session={interruptedSession} />;
    if (card) {
      return (
        <AdaptationCard key={card.kind} card={card} onAnsweredWorse={() => setSheet('worse')} />
      );
    }
    // "Worse" is changed from its sheet, so that the choice made there shows at once.
    if (recentAnswer && recentAnswer !== 'worse') return <RecentAnswerCard answer={recentAnswer} />;
    if (day.kind !== 'rest') return null;
    return (
      <RestDayCard view={view} sessionIndex={day.session.index} sessionDate={day.sessionDate} />
    );
  }

  return (
    <>
      <TodayLayout
        heading={
          <HeadingRow
            variant="largeTitle"
            title={t('tabs.Today')}
            detail={capitalize(formatDate(parseLocalDate(view.today), 'full', locale))}
          />
        }
        weekStrip={day.kind !== 'finished' && <WeekStrip days={weekDays} />}
        cardReplacesWeek={card !== null || interruptedSession !== null}
        card={renderCard()}
        mainCard={
          <LowEnergyTheme enabled={lowEnergy}>
            <MainCard
              today={today}
              onOpenExercises={listsExercises ? undefined : () => setSheet('exercises')}
            />
          </LowEnergyTheme>
        }
        exerciseList={
          session &&
          listsExercises && (
            <LowEnergyTheme enabled={lowEnergy}>
              <SessionExerciseList
                items={session.content.items}
                onSelect={(exerciseId) => navigation.navigate('Exercise', { exerciseId })}
              />
            </LowEnergyTheme>
          )
        }
        options={
          !interruptedSession && (
            <>
              <LowEnergyTheme enabled={lowEnergy}>
                {session && <LowEnergyRow session={session} />}
              </LowEnergyTheme>
              <TodayOptions today={today} onOpenSoreJoints={() => setSheet('soreJoints')} />
            </>
          )
        }
        primaryAction={
          !interruptedSession &&
          day.kind !== 'done' && (
            <LowEnergyTheme enabled={lowEnergy}>
              <PrimaryAction today={today} />
            </LowEnergyTheme>
          )
        }
      />
      {sheet === 'exercises' && session && (
        <ExercisesSheet content={session.content} onClose={closeSheet} />
      )}
      {sheet === 'soreJoints' && session && (
        <SoreJointsSheet
          session={session}
          painfulJoints={view.questionnaire.painfulJoints}
          onClose={closeSheet}
        />
      )}
      {sheet === 'worse' && <WorseSheet hasSession={session !== null} onClose={closeSheet} />}
      {sheet === null && <ReminderOffer />}
    </>
  );
}
