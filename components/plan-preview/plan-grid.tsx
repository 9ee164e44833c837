import Armchair from 'lucide-react-native/icons/armchair';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { usePreferences } from '@/hooks/use-preferences';
import { parseLocalDate } from '@/lib/dates';
import { capitalize, formatDate } from '@/lib/format';
import type { PlanView, ScheduledSession } from '@/lib/plan/plan-view';
import { getWeekNumber, SESSION_COUNT, SESSIONS_PER_WEEK } from '@/lib/plan/ramp';
import { isPaused } from '@/lib/plan/schedule';

import { SessionCell } from './session-cell';

const WEEK_COUNT = getWeekNumber(SESSION_COUNT);
const WEEK_NUMBERS = Array.from({ length: WEEK_COUNT }, (_, index) => index + 1);
const WEEK_LABEL_WIDTH = 68;
/** Below this window width, in units of the font scale, each week's label goes above its row. */
const SIDE_LABEL_MIN_WIDTH = 370;

type Props = {
  view: PlanView;
  /** Each column of a plan that has not started is one weekday. Later, sessions move. */
  isNewPlan: boolean;
  onSelect: (session: ScheduledSession) => void;
};

export function PlanGrid({ view, isNewPlan, onSelect }: Props): ReactElement {
  const { t } = useTranslation('preview');
  const { locale } = usePreferences();
  const { width, fontScale } = useWindowDimensions();
  const hasSideLabels = width / fontScale >= SIDE_LABEL_MIN_WIDTH;
  const hasWeekdayHeader = isNewPlan && hasSideLabels;
  const sideLabelStyle = hasSideLabels && { width: WEEK_LABEL_WIDTH * fontScale };
  const firstWeekDates = view.sessions
    .slice(0, SESSIONS_PER_WEEK)
    .flatMap(({ scheduledDate }) => (scheduledDate ? [parseLocalDate(scheduledDate)] : []));

  function getHint(): string {
    if (isNewPlan && firstWeekDates[0]) {
      return t('grid.firstSession', { date: formatDate(firstWeekDates[0], 'full', locale) });
    }
    return t(isPaused(view.plan) ? 'grid.pausedHint' : 'grid.hint');
  }

  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {t('grid.title', { sessionCount: SESSION_COUNT, weekCount: WEEK_COUNT })}
        </Text>
        <Text variant="footnote">{getHint()}</Text>
      </View>
      <View aria-hidden style={styles.legend}>
        <Tag label={t('grid.minutes')} />
        <Tag tone="accent" icon={Armchair} label={t('grid.seated')} />
        {view.history.length > 0 && <Tag tone="accent" icon={Check} label={t('grid.done')} />}
      </View>
      <View style={hasSideLabels ? styles.tightWeeks : styles.weeks}>
        {hasWeekdayHeader && (
          <View aria-hidden style={styles.week}>
            <View style={sideLabelStyle} />
            {firstWeekDates.map((date) => (
              <Text key={date.getDay()} variant="caption" centered style={styles.column}>
                {capitalize(formatDate(date, 'shortWeekday', locale))}
              </Text>
            ))}
          </View>
        )}
        {WEEK_NUMBERS.map((number) => (
          <View key={number} style={hasSideLabels ? styles.week : styles.stackedWeek}>
            <Text role="heading" variant="tag" color="textSecondary" style={sideLabelStyle}>
              {t('grid.week', { number })}
            </Text>
            <View style={[styles.cells, hasSideLabels && styles.column]}>
              {view.sessions
                .filter(({ index }) => getWeekNumber(index) === number)
                .map((session) => (
                  <SessionCell
                    key={session.index}
                    session={session}
                    isNext={!isNewPlan && session === view.nextSession}
                    showDate={!hasWeekdayHeader}
                    onPress={() => onSelect(session)}
                  />
                ))}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs },
  weeks: { gap: SPACING.sm },
  tightWeeks: { gap: SPACING.xxs },
  week: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  stackedWeek: { gap: SPACING.xxs },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs },
  column: { flex: 1 },
});
