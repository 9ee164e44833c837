import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';
import { SESSION_COUNT } from '@/lib/plan/ramp';
import { getSessionTitleKey } from '@/lib/plan/session-title';
import { CALM_EXERCISE_ID } from '@/lib/player/player-view';
import { roundToMinutes } from '@/lib/progress/minutes';
import type { Workout } from '@/lib/records';

type Props = { workout: Workout };

const HEIGHTS = { narrow: 220, regular: 280 };
/** Keeps the figure's head below the title. */
const FIGURE_INSET = 80;

export function SummaryHero({ workout }: Props): ReactElement {
  const { t } = useTranslation(['summary', 'common', 'plan']);
  const { isLargeText, isNarrow, width } = useLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  // In a wide window the hero is a card in the column, not a band under the status bar.
  const isCard = width > SIZES.formWidth;
  const insetTop = isCard ? 0 : insets.top;
  const minutes = roundToMinutes(workout.activeSec);
  const sessionIndex = workout.plannedSessionId?.split(':')[1];
  const details = [
    workout.rounds ? t('common:rounds', { count: workout.rounds }) : null,
    workout.lowEnergy ? t('common:lowEnergy') : null,
  ].filter((detail) => detail !== null);

  return (
    <View style={[styles.hero, isCard && [styles.card, { marginTop: insets.top + SPACING.md }]]}>
      {!isLargeText && (
        <FigureViewport
          decorative
          exerciseId={CALM_EXERCISE_ID}
          loop="playing"
          align="right"
          insetTop={insetTop + FIGURE_INSET}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          styles.texts,
          { marginTop: insetTop, minHeight: isNarrow ? HEIGHTS.narrow : HEIGHTS.regular },
        ]}
      >
        <View>
          <Text variant="footnoteStrong" color="accentText">
            {sessionIndex
              ? t('common:sessionOfTotal', { index: sessionIndex, total: SESSION_COUNT })
              : t(getSessionTitleKey(workout.titleKey))}
          </Text>
          <Text role="heading" variant={isNarrow || isLargeText ? 'subtitle' : 'largeTitle'}>
            {t(workout.completedFully ? 'title' : 'endedEarlyTitle')}
          </Text>
        </View>
        <View
          accessible
          role="img"
          aria-label={[t('common:minutes', { count: minutes }), ...details].join(', ')}
          style={styles.totals}
        >
          <View style={styles.minutes}>
            <Text variant="metric" tabular>
              {minutes}
            </Text>
            <Text variant="button">{t('common:minutesUnit')}</Text>
          </View>
          {details.map((detail) => (
            <Text key={detail} variant="footnoteStrong" color="textBody">
              {detail}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.viewport,
    borderBottomRightRadius: RADII.viewport,
    backgroundColor: colors.figureBackground,
    overflow: 'hidden',
  },
  card: {
    alignSelf: 'center',
    width: SIZES.formWidth - 2 * SPACING.lg,
    borderRadius: RADII.viewport,
  },
  texts: { justifyContent: 'space-between', gap: SPACING.sm, padding: SPACING.xl },
  totals: { alignSelf: 'flex-start', marginBottom: SPACING.xl },
  minutes: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xxs },
}));
