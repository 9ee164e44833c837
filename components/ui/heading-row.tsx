import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LARGE_TEXT_SCALE, MAX_FONT_SCALE, SPACING } from '@/constants/design-tokens';

import { Text } from './text';

type Props = {
  title: string;
  detail?: string;
  /** `largeTitle` for a tab's title, `heading` for a section, `label` for a field. */
  variant?: 'largeTitle' | 'heading' | 'label';
};

export function HeadingRow({ title, detail, variant = 'heading' }: Props): ReactElement {
  const maxFontScale = variant === 'largeTitle' ? LARGE_TEXT_SCALE : MAX_FONT_SCALE;
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant={variant}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.text}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text
          variant="footnoteStrong"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.text}
        >
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
