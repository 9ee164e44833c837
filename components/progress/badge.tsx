import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { LOCKED_BADGE_PALETTES, UNLOCKED_BADGE_PALETTE } from '@/constants/badge-palettes';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import type { AchievementCode } from '@/lib/records';

import { BADGE_ARTWORK, BADGE_VIEW_BOX } from './badge-artwork';

type Props = { code: AchievementCode; locked?: boolean; size?: keyof typeof BADGE_SIZES };

const BADGE_SIZES = { regular: 64, medium: 76, large: 128 };

/** Decorative: the text beside it names the achievement and its state. */
export function Badge({ code, locked = false, size = 'regular' }: Props): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const Artwork = BADGE_ARTWORK[code];
  return (
    <View aria-hidden>
      <Svg width={BADGE_SIZES[size]} height={BADGE_SIZES[size]} viewBox={BADGE_VIEW_BOX}>
        <Artwork palette={locked ? LOCKED_BADGE_PALETTES[scheme] : UNLOCKED_BADGE_PALETTE} />
      </Svg>
      {locked && (
        <View style={styles.padlock}>
          <Icon glyph={Lock} color="textSecondary" size={SIZES.tinyIcon} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  padlock: {
    position: 'absolute',
    right: -SPACING.xxs,
    bottom: 0,
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
