import Pause from 'lucide-react-native/icons/pause';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LARGE_TEXT_SCALE, RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { useSessionController } from '@/hooks/use-player';
import { createStylesHook } from '@/hooks/use-theme';
import { goToPreviousExercise, skipBlock } from '@/lib/player/controls';

type ControlProps = { icon: IconGlyph; label: string; onPress: () => void; isPrimary?: boolean };

function TransportControl({ icon, label, onPress, isPrimary }: ControlProps): ReactElement {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  const isWide = isPrimary && !isLargeText && !isNarrow;
  const color = isPrimary ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      onPress={onPress}
      style={[styles.control, isPrimary && styles.primary, isWide && styles.wide]}
    >
      <Icon filled glyph={icon} color={color} size={isWide ? SIZES.icon : SIZES.smallIcon} />
      {/* Three labels share one row, so they stop scaling where the icons take over. */}
      <Text
        variant={isWide ? 'heading' : 'footnoteStrong'}
        color={color}
        maxFontSizeMultiplier={LARGE_TEXT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export const TransportControls = memo(function TransportControls(): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const { applyControl, pause } = useSessionController();
  return (
    <View style={styles.row}>
      <TransportControl
        icon={SkipBack}
        label={t('previous')}
        onPress={() => applyControl(goToPreviousExercise)}
      />
      <TransportControl isPrimary icon={Pause} label={t('pause')} onPress={pause} />
      <TransportControl
        icon={SkipForward}
        label={t('skip')}
        onPress={() => applyControl(skipBlock)}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  control: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: SIZES.playerControl,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.accent, backgroundColor: colors.accent },
  wide: { flex: 1.6, flexDirection: 'row', gap: SPACING.xs },
}));
