import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { LARGE_TEXT_SCALE, RADII, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

const SEGMENT_HEIGHT = 6;

/** `number` starts at 1. */
type Props = { number: number; total: number };

export function StepProgress({ number, total }: Props): ReactElement {
  const { t } = useTranslation('questionnaire');
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progressLabel', { number, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={number}
      style={styles.progress}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < number && styles.reached]} />
      ))}
      <Text
        variant="footnoteStrong"
        color="textSecondary"
        tabular
        maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        style={styles.count}
      >
        {t('progress', { number, total })}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
  },
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBorder,
  },
  reached: { backgroundColor: colors.accentGraphic },
  count: { marginLeft: SPACING.xs },
}));
