'worklet';

import { traceSweep } from '../geometry/outline';
import { interpolatePoint, type Circle } from '../geometry/projection';

/** A finger or toe: its projected joints from base to tip, and its distance toward the camera. */
export type Digit = { joints: Circle[]; depth: number };

/** The paths of five digits, farthest first: `digit0` to `digit4`, each with an `outline`. */
export type DigitPaths = Record<string, string>;

/** The outline starts this far along the first bone, so that no line crosses the digit's base. */
const OUTLINE_START = 0.5;

export function traceDigits(digits: Digit[]): DigitPaths {
  const paths: DigitPaths = {};
  digits.sort((a, b) => a.depth - b.depth);
  for (let index = 0; index < digits.length; index++) {
    const { joints } = digits[index]!;
    const base = joints[0]!;
    const second = joints[1]!;
    let outerBones = '';
    for (let joint = 2; joint < joints.length; joint++) {
      outerBones += traceSweep([joints[joint - 1]!, joints[joint]!]);
    }
    const { x, y } = interpolatePoint(base, second, OUTLINE_START);
    paths['outline' + index] =
      traceSweep([{ x, y, radius: second.radius * 0.85 }, second]) + outerBones;
    paths['digit' + index] = traceSweep([base, second]) + outerBones;
  }
  return paths;
}
