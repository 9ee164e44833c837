import type { ReactElement } from 'react';
import { TouchableOpacity, type TouchableOpacityProps } from 'react-native';

import { PRESSED_OPACITY } from '@/constants/design-tokens';
import { useRepeatGuard, useSamePointGuard } from '@/hooks/use-repeat-guard';

type Props = Omit<TouchableOpacityProps, 'onPress' | 'role'> & { onPress: () => void };

/** The base of every control: press feedback, a role, and the guard against repeated taps. */
export function Touchable({ onPress, ...props }: Props): ReactElement {
  const handlePress = useSamePointGuard(useRepeatGuard(onPress));
  return (
    <TouchableOpacity
      accessibilityRole="button"
      activeOpacity={PRESSED_OPACITY}
      {...props}
      onPress={handlePress}
    />
  );
}
