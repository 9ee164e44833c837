import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

import { Icon, type IconGlyph } from './icon';
import { IconTile, type IconTileTone } from './icon-tile';
import { SwitchMark } from './switch-mark';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  title: string;
  /** A string is styled as a footnote; an element is drawn as it is. */
  description?: ReactNode;
  value?: string;
  icon?: IconGlyph;
  tone?: IconTileTone;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  onPress?: () => void;
  /** Makes the whole row a switch. */
  checked?: boolean;
  /** For a row that acts at once, and opens no screen. */
  hideChevron?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  description,
  value,
  icon,
  tone,
  leading,
  onPress,
  checked,
  hideChevron,
  accessibilityLabel,
}: Props): ReactElement {
  const { isLargeText, isNarrow } = useLayout();
  const isSwitch = checked !== undefined;
  const showsIcon = !isLargeText && !(isNarrow && isSwitch && description);
  const content = (
    <>
      {leading ?? (icon && showsIcon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="label"
            color={tone === 'danger' ? 'danger' : 'textPrimary'}
            style={styles.wrappingText}
          >
            {title}
          </Text>
          {value !== undefined && (
            <Text color="textSecondary" style={styles.wrappingText}>
              {value}
            </Text>
          )}
        </View>
        {typeof description === 'string' ? (
          <Text variant="footnote">{description}</Text>
        ) : (
          description
        )}
      </View>
      {isSwitch && <SwitchMark checked={checked} />}
      {onPress && !isSwitch && !hideChevron && (
        <Icon glyph={ChevronRight} color="textSecondary" size={SIZES.smallIcon} />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityRole={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.playerControl,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  wrappingText: { flexShrink: 1, minWidth: 0 },
});
