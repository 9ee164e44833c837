import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import { PALETTES } from '@/lib/figure/palette';
import type { Box } from '@/lib/figure/types';

type PottedPlantProps = { box: Box };

const DRAWING_HEIGHT = 100;
/** A leaf that grows upward from the origin. */
const LEAF_PATH = 'M0 0C-15 -16 -14 -44 0 -62C14 -44 15 -16 0 0Z';

export function PottedPlant({ box }: PottedPlantProps): ReactElement {
  const palette = PALETTES[useTheme().scheme];
  const leaves = [
    { angle: -30, scale: 0.86, fill: palette.leafLight },
    { angle: -7, scale: 1.12, fill: palette.leafDark },
    { angle: 33, scale: 0.78, fill: palette.leafDark },
    { angle: 13, scale: 0.95, fill: palette.leafLight },
  ];

  return (
    <G
      transform={`translate(${box.x + box.width / 2} ${box.y}) scale(${box.height / DRAWING_HEIGHT})`}
    >
      <Ellipse cy={99} rx={20} ry={3} fill={palette.shadow} opacity={palette.shadowOpacity} />
      {leaves.map(({ angle, scale, fill }) => (
        <G key={angle} transform={`translate(0 72) rotate(${angle}) scale(${scale})`}>
          <Path d={LEAF_PATH} fill={fill} />
          <Path d="M0 0V-44" stroke={palette.sole} strokeOpacity={0.4} strokeLinecap="round" />
        </G>
      ))}
      <Path d="M-15 74H15L12 96Q11.5 100 8 100H-8Q-11.5 100 -12 96Z" fill={palette.pot} />
      <Path d="M-15 72H15" stroke={palette.potRim} strokeWidth={6} strokeLinecap="round" />
    </G>
  );
}
