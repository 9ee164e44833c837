import type { Vector } from '../geometry/vector';
import type { Keyframe } from '../rig/clip';
import type { PosePatch } from '../rig/pose';
import type { PhaseRange } from '../types';
import type { Animation, Arrow, ArrowCurve } from './types';

/** When a repetition moves away from its start pose, and when it comes back. */
export type Timing = { outward: PhaseRange; back: PhaseRange };

const DEFAULT_TIMING: Timing = { outward: [0.04, 0.45], back: [0.54, 1] };
const ARC_STEP_COUNT = 4;
/** How far into a hold the outward arrow stays. */
const ARROW_HOLD_PHASE_LENGTH = 0.09;

export const KEY_PHASE = 0.46;

export const BREATHE_OUT_FIRST: Animation['breathing'] = [
  ['out', 0.52],
  ['in', 1],
];
export const BREATHE_IN_FIRST: Animation['breathing'] = [
  ['in', 0.5],
  ['out', 1],
];
/** A calm breath, whose second half is the longer one. */
export const BREATH_TIMING: Timing = { outward: [0.01, 0.44], back: [0.47, 1] };
export const SLOW_BREATH: Animation['breathing'] = [
  ['in', 0.45],
  ['out', 1],
];
export const BREATHE_STEADILY: Animation['breathing'] = [['steady', 1]];

/** Eases from the base pose to `peak`, holds it, and eases back. */
export function moveOutAndBack(
  peak: PosePatch,
  { outward, back }: Timing = DEFAULT_TIMING,
): Keyframe[] {
  return [
    { phase: 0, holdUntil: outward[0] },
    { ...peak, phase: outward[1], holdUntil: back[0] },
  ];
}

/** Like `moveOutAndBack`, for a curved path. `getPatch` receives the progress, from 0 to 1. */
export function moveAlongArc(getPatch: (progress: number) => PosePatch): Keyframe[] {
  const { outward, back } = DEFAULT_TIMING;
  const createSteps = ([start, end]: PhaseRange, isReturning: boolean): Keyframe[] =>
    Array.from({ length: ARC_STEP_COUNT - 1 }, (_, index) => {
      const fraction = (index + 1) / ARC_STEP_COUNT;
      const eased = fraction * fraction * (3 - 2 * fraction);
      return {
        ...getPatch(isReturning ? 1 - eased : eased),
        phase: start + (end - start) * fraction,
      };
    });
  return [
    { ...getPatch(0), phase: 0, holdUntil: outward[0] },
    ...createSteps(outward, false),
    { ...getPatch(1), phase: outward[1], holdUntil: back[0] },
    ...createSteps(back, true),
  ];
}

/** An arrow that points along `curve` on the way out, and against it on the way back. */
export function createOutAndBackArrow(
  curve: ArrowCurve | Vector[],
  { outward, back }: Timing = DEFAULT_TIMING,
): Arrow {
  return {
    curve: Array.isArray(curve) ? { points: curve } : curve,
    during: [outward[0], Math.min(back[0], outward[1] + ARROW_HOLD_PHASE_LENGTH)],
    reversedDuring: back,
  };
}
