import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';
import type { SessionContent } from '@/lib/plan/duration';
import { getFeaturedExerciseId } from '@/lib/plan/featured-exercise';
import { getSessionTitleKey } from '@/lib/plan/session-title';

/** Beside the figure the title does not scale, so that no word is wider than this and breaks. */
const LONGEST_TITLE_WORD_WIDTH = 132;

type LengthProps = { content: SessionContent; compact: boolean };

function SessionLength({ content: { estMinutes, rounds }, compact }: LengthProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const roundsText = t('rounds', { count: rounds });
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('minutes', { count: estMinutes })}, ${roundsText}`}
      style={compact && styles.compactLength}
    >
      <View style={styles.minutes}>
        <Text variant={compact ? 'heading' : 'metric'}>{estMinutes}</Text>
        <Text variant={compact ? 'footnoteStrong' : 'button'}>{t('minutesUnit')}</Text>
      </View>
      <Text variant="footnoteStrong" color="textBody">
        {roundsText}
      </Text>
    </View>
  );
}

type Props = {
  caption?: string;
  content: SessionContent;
  /** Lowers the minimum height: a smaller title, and the minutes and rounds on one line. */
  compact: boolean;
};

/** The figure is beside the text, or below it on a wide tablet or with large text. */
export function SessionHero({ caption, content, compact }: Props): ReactElement {
  const { t } = useTranslation(['plan']);
  const { isLargeText, isNarrow, isWide } = useLayout();
  const isTablet = useIsTablet();
  const styles = useStyles();
  const exerciseId = getFeaturedExerciseId(content);
  const isStacked = (isTablet && isWide) || isLargeText;
  const phoneTitleVariant = isNarrow || compact ? 'heading' : 'subtitle';

  return (
    <View style={styles.hero}>
      {!isStacked && (
        <FigureViewport
          decorative
          exerciseId={exerciseId}
          align="right"
          insetTop={SPACING.md}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.texts, isStacked ? styles.textsAboveFigure : styles.textsBesideFigure]}>
        <View style={styles.heading}>
          {caption !== undefined && (
            <Text variant="footnoteStrong" color="accentText">
              {caption}
            </Text>
          )}
          <Text
            role="heading"
            variant={isTablet ? 'largeTitle' : phoneTitleVariant}
            allowFontScaling={isStacked}
          >
            {t(getSessionTitleKey(content.titleKey))}
          </Text>
        </View>
        <SessionLength content={content} compact={compact || isLargeText} />
      </View>
      {isStacked && (
        <FigureViewport decorative exerciseId={exerciseId} style={styles.stackedFigure} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: { flexGrow: 1, backgroundColor: colors.figureBackground },
  texts: { justifyContent: 'space-between', gap: SPACING.xxs },
  textsBesideFigure: {
    flexGrow: 1,
    width: '44%',
    minWidth: LONGEST_TITLE_WORD_WIDTH + SPACING.lg,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  textsAboveFigure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  heading: { flexShrink: 1, gap: SPACING.xxs },
  compactLength: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  minutes: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xxs },
  stackedFigure: { minHeight: 160 },
}));
