import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES } from '@/constants/design-tokens';
import { createStylesHook, useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

type Props = { checked: boolean };

/** Decorative: the row around it has the role and the state. */
export function SwitchMark({ checked }: Props): ReactElement {
  const styles = useStyles();
  const { colors, lowEnergy } = useTheme();
  const checkedColor = lowEnergy ? 'lowEnergyGraphic' : 'accent';
  return (
    <View
      style={[
        styles.track,
        checked && { alignItems: 'flex-end', backgroundColor: colors[checkedColor] },
      ]}
    >
      <View style={styles.thumb}>
        {checked && (
          <Icon glyph={Check} color={checkedColor} size={SIZES.tinyIcon} strokeWidth={3} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 54, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.switchThumb,
  },
}));
