import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { type Joint, JOINTS } from '@/lib/catalog/types';

const WIDTH = 200;
const HEIGHT = 440;
const LEFT_HALF_PATH =
  'M101 62H90C90 78 88 84 76 87C58 91 48 94 45 112L32 166L20 224C15 234 13 248 19 254C27 258 34 246 35 229L53 173L65 132C67 150 72 166 71 182C69 200 60 214 59 240C58 270 62 296 62 318C60 346 66 374 67 400C65 410 56 416 57 422C60 427 82 427 85 422L84 398C86 372 91 346 89 319C93 296 97 276 98 256H101Z';

/** In drawing units: the x of each side's marker, and their y. */
const MARKERS: Record<Joint, { xValues: number[]; y: number }> = {
  neck: { xValues: [100], y: 76 },
  shoulders: { xValues: [58, 142], y: 104 },
  elbows: { xValues: [42, 158], y: 168 },
  back: { xValues: [100], y: 176 },
  wrists: { xValues: [28, 172], y: 226 },
  hips: { xValues: [76, 124], y: 232 },
  knees: { xValues: [75, 125], y: 318 },
  ankles: { xValues: [75, 125], y: 398 },
};
const MARKER_SIZES = { unselected: 20, selected: 30 };

type Props = {
  selectedJoints: Joint[];
  onToggle: (joint: Joint) => void;
  style?: StyleProp<ViewStyle>;
};

/** Hidden from screen readers: the chips beside it offer the same choices. */
export function BodyMap({ selectedJoints, onToggle, style }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.panel, style]}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Ellipse cx={100} cy={425} rx={66} ry={8} fill={colors.figureFloor} />
          <G fill={colors.accentBorder}>
            <Ellipse cx={100} cy={39} rx={24} ry={28} />
            <Path d={LEFT_HALF_PATH} />
            <Path d={LEFT_HALF_PATH} transform={`translate(${WIDTH} 0) scale(-1 1)`} />
          </G>
        </Svg>
        {JOINTS.flatMap((joint) => {
          const { xValues, y } = MARKERS[joint];
          const isSelected = selectedJoints.includes(joint);
          return xValues.map((x) => (
            <Touchable
              key={`${joint}-${x}`}
              testID={`body-map-${joint}`}
              focusable={false}
              onPress={() => onToggle(joint)}
              style={[
                styles.target,
                { left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` },
              ]}
            >
              <View style={[styles.marker, isSelected && styles.selectedMarker]}>
                {isSelected && (
                  <Icon glyph={Check} color="onAccent" size={SIZES.tinyIcon} strokeWidth={3} />
                )}
              </View>
            </Touchable>
          ));
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.figureBackground,
  },
  drawing: { width: '100%', maxWidth: WIDTH, aspectRatio: WIDTH / HEIGHT },
  target: {
    position: 'absolute',
    width: SIZES.target,
    height: SIZES.target,
    marginLeft: -SIZES.target / 2,
    marginTop: -SIZES.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZES.unselected,
    height: MARKER_SIZES.unselected,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.accentGraphic,
    backgroundColor: colors.onAccent,
  },
  selectedMarker: {
    width: MARKER_SIZES.selected,
    height: MARKER_SIZES.selected,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
