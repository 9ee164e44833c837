import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';
import type { SessionContent } from '@/lib/plan/duration';
import { getFeaturedExerciseId } from '@/lib/plan/featured-exercise';
import { getSessionTitleKey } from '@/lib/plan/session-title';

type Props = { caption: string; content: SessionContent };

/** The session's title and length over its figure. Large text moves the figure below the text. */
export function SessionHero({ caption, content }: Props): ReactElement {
  const { t } = useTranslation(['common', 'plan']);
  const { isLargeText, isNarrow, width } = useLayout();
  const styles = useStyles();
  const exerciseId = getFeaturedExerciseId(content);
  const isRoomy = width > SIZES.formWidth;

  return (
    <View style={styles.hero}>
      {!isLargeText && (
        <FigureViewport
          decorative
          exerciseId={exerciseId}
          align="right"
          insetTop={isRoomy ? 88 : SPACING.lg}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.texts, isRoomy && styles.roomyTexts]}>
        <View style={[styles.heading, !isLargeText && !isRoomy && styles.besideFigure]}>
          <Text variant="footnoteStrong" color="accentText">
            {caption}
          </Text>
          <Text role="heading" variant={isRoomy ? 'largeTitle' : isNarrow ? 'heading' : 'subtitle'}>
            {t(getSessionTitleKey(content.titleKey))}
          </Text>
        </View>
        <View
          accessible
          role="img"
          aria-label={`${t('minutes', { count: content.estMinutes })}, ${t('rounds', { count: content.rounds })}`}
        >
          <View style={styles.minutes}>
            <Text variant="metric" tabular>
              {content.estMinutes}
            </Text>
            <Text variant="button">{t('minutesUnit')}</Text>
          </View>
          <Text variant="footnoteStrong" color="textBody">
            {t('rounds', { count: content.rounds })}
          </Text>
        </View>
      </View>
      {isLargeText && (
        <FigureViewport decorative exerciseId={exerciseId} style={styles.smallFigure} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: { flexGrow: 1, minHeight: 196, backgroundColor: colors.figureBackground },
  texts: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  roomyTexts: { padding: SPACING.xl },
  heading: { gap: SPACING.xxs },
  besideFigure: { width: '56%' },
  minutes: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xxs },
  smallFigure: { minHeight: 140 },
}));
