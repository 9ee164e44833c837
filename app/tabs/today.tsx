import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderOffer } from '@/components/reminders/reminder-offer';
import { ExercisesSheet } from '@/components/today/exercises-sheet';
import { InterruptedActions } from '@/components/today/interrupted-actions';
import { LowEnergyFade } from '@/components/today/low-energy-fade';
import { LowEnergyRow } from '@/components/today/low-energy-row';
import { MainCard } from '@/components/today/main-card';
import { PrimaryAction } from '@/components/today/primary-action';
import { SessionExerciseList } from '@/components/today/session-exercise-list';
import { SoreJointsSheet } from '@/components/today/sore-joints-sheet';
import { TodayLayout } from '@/components/today/today-layout';
import { TodayOptions } from '@/components/today/today-options';
import { UpperCard } from '@/components/today/upper-card';
import { WeekStrip } from '@/components/today/week-strip';
import { WorseSheet } from '@/components/today/worse-sheet';
import { HeadingRow } from '@/components/ui/heading-row';
import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { usePreferences } from '@/hooks/use-preferences';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { type Today, useToday } from '@/hooks/use-today';
import { parseLocalDate } from '@/lib/dates';
import { capitalize, formatDate } from '@/lib/format';

type SheetName = 'exercises' | 'soreJoints' | 'worse';

type ContentProps = { today: Today };

/** Memoized, so that opening the player does not render the covered screen again. */
const TodayContent = memo(function TodayContent({ today }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const isTablet = useIsTablet();
  const navigation = useRootNavigation();
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const { view, day, weekDays, session, card, interruptedSession } = today;
  const shownSession = interruptedSession ?? session;
  const closeSheet = (): void => setSheet(null);

  function renderPrimaryAction(): ReactElement | null {
    if (interruptedSession) {
      return (
        <LowEnergyTheme enabled={interruptedSession.lowEnergy}>
          <InterruptedActions session={interruptedSession} day={day} />
        </LowEnergyTheme>
      );
    }
    if (day.kind === 'done') return null;
    return (
      <LowEnergyFade enabled={session?.lowEnergy ?? false}>
        {(lowEnergy) => <PrimaryAction day={day} lowEnergy={lowEnergy} />}
      </LowEnergyFade>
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
        cardReplacesWeek={card !== null}
        card={<UpperCard today={today} onAnsweredWorse={() => setSheet('worse')} />}
        mainCard={
          <MainCard
            today={today}
            onOpenExercises={isTablet ? undefined : () => setSheet('exercises')}
          />
        }
        hasSession={shownSession !== null}
        exerciseList={
          shownSession &&
          isTablet && (
            <LowEnergyFade enabled={shownSession.lowEnergy}>
              {() => (
                <SessionExerciseList
                  items={shownSession.content.items}
                  onSelect={(exerciseId) => navigation.navigate('Exercise', { exerciseId })}
                />
              )}
            </LowEnergyFade>
          )
        }
        lowEnergyToggle={
          session && (
            <LowEnergyFade enabled={session.lowEnergy}>
              {(lowEnergy) => (
                <LowEnergyRow
                  lowEnergy={lowEnergy}
                  lowEnergySuggestion={session.lowEnergySuggestion}
                />
              )}
            </LowEnergyFade>
          )
        }
        options={
          !interruptedSession && (
            <TodayOptions today={today} onOpenSoreJoints={() => setSheet('soreJoints')} />
          )
        }
        primaryAction={renderPrimaryAction()}
      />
      {sheet === 'exercises' && shownSession && (
        <ExercisesSheet content={shownSession.content} onClose={closeSheet} />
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
});

export function TodayScreen(): ReactElement {
  const { today, query } = useToday();
  return today ? <TodayContent today={today} /> : <QueryFallback query={query} />;
}
