import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon } from './icon';

type Props = { kind: 'checkbox' | 'radio'; selected: boolean };

/** Decorative: the row around it has the role and the state. */
export function SelectionMark({ kind, selected }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, kind === 'radio' && styles.radio, selected && styles.selected]}>
      {selected && <Icon glyph={Check} color="onAccent" size={SIZES.tinyIcon} strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    width: 26,
    height: 26,
    borderRadius: RADII.tag,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: RADII.pill },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
