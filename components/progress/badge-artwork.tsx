import { type ComponentType, type ReactElement, useId } from 'react';
import { Circle, ClipPath, G, Path, Rect } from 'react-native-svg';

import type { BadgePalette } from '@/constants/badge-palettes';
import type { AchievementCode } from '@/lib/records';

type Props = { palette: BadgePalette };

export const BADGE_VIEW_BOX = '0 0 120 120';
const CENTER = 60;
const POINTS_PER_LOBE = 12;

function buildScallopPath(radius: number, amplitude: number, lobeCount: number): string {
  const pointCount = lobeCount * POINTS_PER_LOBE;
  const points = Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const distance = radius + amplitude * Math.cos(lobeCount * angle);
    const x = CENTER + distance * Math.sin(angle);
    const y = CENTER - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

const FLOWER_RIM_PATH = buildScallopPath(55, 3, 10);
const FLOWER_GROUND_PATH = buildScallopPath(48, 2.8, 10);
const MEDAL_RIM_PATH = buildScallopPath(56, 2, 14);
const WREATH_LEAF_TRANSFORMS = [
  'translate(69.1 91.72) rotate(82)',
  'translate(82.08 84.52) rotate(56)',
  'translate(90.6 72.36) rotate(30)',
  'translate(92.92 57.7) rotate(4)',
  'translate(88.58 43.5) rotate(-22)',
];

function Sunrise({ palette }: Props): ReactElement {
  const clipId = useId();
  return (
    <>
      <Circle cx={60} cy={60} r={56} fill={palette.lightBlue} />
      <ClipPath id={clipId}>
        <Circle cx={60} cy={60} r={49} />
      </ClipPath>
      <G clipPath={`url(#${clipId})`} strokeWidth={5} strokeLinecap="round">
        <Rect width={120} height={120} fill={palette.blue} />
        {[-68, -34, 0, 34, 68].map((angle) => (
          <Path
            key={angle}
            transform={`rotate(${angle} 60 70)`}
            d="M60 39v-9"
            stroke={palette.lightOrange}
          />
        ))}
        <Circle cx={60} cy={70} r={22} fill={palette.mediumOrange} />
        <Path d="M0 80Q30 68 62 77T120 72V120H0Z" fill={palette.mediumBlue} />
        <Path d="M0 88Q30 96 62 88T120 90V120H0Z" fill={palette.darkBlue} />
      </G>
    </>
  );
}

function FourLeaves({ palette }: Props): ReactElement {
  return (
    <>
      <Rect x={7} y={7} width={106} height={106} rx={36} fill={palette.lightOrange} />
      <Rect x={14} y={14} width={92} height={92} rx={29} fill={palette.orange} />
      {[45, 135, 225, 315].map((angle, index) => (
        <G key={angle} transform={`rotate(${angle} 60 60)`}>
          <Path
            d="M60 58C44 46 45 28 60 18C75 28 76 46 60 58Z"
            fill={index % 2 === 0 ? palette.highlight : palette.lightOrange}
          />
          <Path d="M60 50V34" stroke={palette.mediumOrange} strokeWidth={3} strokeLinecap="round" />
        </G>
      ))}
      <Circle cx={60} cy={60} r={8} fill={palette.darkBlue} />
    </>
  );
}

function Hourglass({ palette }: Props): ReactElement {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Path
        d="M60 15L99 37.5V82.5L60 105L21 82.5V37.5Z"
        fill={palette.lightBlue}
        stroke={palette.lightBlue}
        strokeWidth={26}
      />
      <Path
        d="M60 17L97.2 38.5V81.5L60 103L22.8 81.5V38.5Z"
        fill={palette.darkBlue}
        stroke={palette.darkBlue}
        strokeWidth={16}
      />
      <Path
        d="M43 34H77C77 50 70 54 64 60C70 66 77 70 77 86H43C43 70 50 66 56 60C50 54 43 50 43 34Z"
        fill={palette.highlight}
      />
      <Path
        d="M50 45H70C68 51 63 53 60 57C57 53 52 51 50 45ZM47 85C49 77 55 75 60 70C65 75 71 77 73 85Z"
        fill={palette.orange}
      />
      <Path d="M40 33H80M40 87H80" stroke={palette.mediumBlue} strokeWidth={7} />
    </G>
  );
}

function Flower({ palette }: Props): ReactElement {
  return (
    <>
      <Path d={FLOWER_RIM_PATH} fill={palette.lightBlue} />
      <Path d={FLOWER_GROUND_PATH} fill={palette.blue} />
      {Array.from({ length: 10 }, (_, index) => (
        <Path
          key={index}
          transform={`rotate(${index * 36} 60 60)`}
          d="M60 46C52 39 53 27 60 21C67 27 68 39 60 46Z"
          fill={palette.highlight}
        />
      ))}
      <Circle cx={60} cy={60} r={12} fill={palette.mediumOrange} />
    </>
  );
}

function HalfMoon({ palette }: Props): ReactElement {
  const clipId = useId();
  return (
    <>
      <Path
        d="M11 55a49 49 0 0 1 98 0V96a18 18 0 0 1-18 18H29a18 18 0 0 1-18-18Z"
        fill={palette.lightOrange}
      />
      <ClipPath id={clipId}>
        <Path d="M18 55a42 42 0 0 1 84 0V95a12 12 0 0 1-12 12H30a12 12 0 0 1-12-12Z" />
      </ClipPath>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={120} height={120} fill={palette.mediumOrange} />
        <Circle cx={60} cy={44} r={16} fill="none" stroke={palette.highlight} strokeWidth={4} />
        <Path d="M60 28a16 16 0 0 0 0 32Z" fill={palette.highlight} />
        <Path d="M0 80Q30 62 60 73T120 66V120H0Z" fill={palette.blue} />
        <Path d="M0 96Q50 78 120 90V120H0Z" fill={palette.darkBlue} />
        <Path
          d="M38 108C44 96 66 94 64 87C62 81 50 80 58 72.5L62 73.7C58 79 76 80 77 88C78 97 66 100 66 108Z"
          fill={palette.highlight}
        />
      </G>
    </>
  );
}

function Medal({ palette }: Props): ReactElement {
  const branch = WREATH_LEAF_TRANSFORMS.map((transform) => (
    <Path
      key={transform}
      transform={`${transform} scale(0.85)`}
      d="M0 0C-7-5-6-14 0-20C6-14 7-5 0 0Z"
      fill={palette.lightBlue}
    />
  ));
  return (
    <>
      <Path d={MEDAL_RIM_PATH} fill={palette.mediumOrange} />
      <Circle cx={60} cy={60} r={48} fill={palette.darkBlue} />
      <G>{branch}</G>
      <G transform="translate(120 0) scale(-1 1)">{branch}</G>
      <Circle cx={60} cy={58} r={21} fill={palette.mediumOrange} />
      <Path
        d="M50 58.5l7 7 13-14"
        fill="none"
        stroke={palette.darkBlue}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

export const BADGE_ARTWORK: Record<AchievementCode, ComponentType<Props>> = {
  'first-session': Sunrise,
  'four-sessions-in-week': FourLeaves,
  '100-minutes': Hourglass,
  '10-sessions': Flower,
  'half-plan': HalfMoon,
  'plan-complete': Medal,
};
