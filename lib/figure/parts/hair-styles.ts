import type { HairStyle } from '../appearance';
import { RADIANS_PER_DEGREE, type Vector } from '../geometry/vector';

/** An ellipsoid in the head's frame, cut along a closed hairline. Curves hold unit vectors. */
export type HairShape = {
  style: HairStyle;
  center: Vector;
  radii: Vector;
  hairline: Vector[];
  strands: Vector[][];
};

/** Degrees on the ellipsoid: azimuth from the nose toward the left ear, and elevation. */
type Direction = [azimuth: number, elevation: number];

function toUnitVectors(directions: Direction[]): Vector[] {
  return directions.map((direction) => {
    const azimuth = direction[0] * RADIANS_PER_DEGREE;
    const elevation = direction[1] * RADIANS_PER_DEGREE;
    return [
      Math.sin(azimuth) * Math.cos(elevation),
      Math.sin(elevation),
      Math.cos(azimuth) * Math.cos(elevation),
    ];
  });
}

// prettier-ignore
const NAPE: Direction[] = [
  [82, -20], [90, -20], [102, -24], [116, -40], [145, -52], [180, -55],
  [215, -52], [244, -40], [258, -24], [270, -20], [278, -20],
];

// prettier-ignore
export const HAIR_SHAPES: Record<HairStyle, HairShape> = {
  bun: {
    style: 'bun',
    center: [0, 2.9, -1.1],
    radii: [8.8, 9.6, 9.9],
    hairline: toUnitVectors([
      [0, 27], [14, 35], [20, 43], [25, 34], [42, 19], [62, 3], [74, -14], ...NAPE,
      [288, -14], [300, 1], [320, 13], [342, 19],
    ]),
    strands: [
      toUnitVectors([[5, 48], [-25, 33], [-58, 20], [-88, 14]]),
      toUnitVectors([[-25, 58], [-65, 42], [-110, 40]]),
      toUnitVectors([[36, 46], [52, 28], [78, 14]]),
    ],
  },
  curls: {
    style: 'curls',
    center: [0, 3, -1.1],
    radii: [8.7, 9.6, 9.9],
    hairline: toUnitVectors([
      [0, 31], [22, 30], [44, 21], [62, 4], [74, -14], ...NAPE,
      [286, -14], [298, 4], [316, 21], [338, 30],
    ]),
    strands: [
      toUnitVectors([[-12, 48], [-24, 58], [-38, 46]]),
      toUnitVectors([[12, 48], [24, 58], [38, 46]]),
      toUnitVectors([[-70, 28], [-82, 38], [-94, 26]]),
      toUnitVectors([[70, 28], [82, 38], [94, 26]]),
    ],
  },
  short: {
    style: 'short',
    center: [0, 3, -0.9],
    radii: [8.3, 9.2, 9.5],
    hairline: toUnitVectors([
      [0, 31], [22, 35], [44, 38], [52, 18], [66, 6], [73, -22], ...NAPE,
      [287, -22], [294, 6], [308, 18], [316, 34], [338, 30],
    ]),
    strands: [
      toUnitVectors([[24, 48], [-15, 46], [-55, 48], [-95, 42]]),
      toUnitVectors([[-66, 24], [-90, 24], [-116, 12]]),
    ],
  },
};
