import { combine } from '../geometry/vector';
import { scalePatch } from '../rig/pose';
import type { AnimationId } from '../types';
import { FLOOR_SIDE_AND_KNEELING_ANIMATIONS } from './floor-side-and-kneeling';
import { FLOOR_SUPINE_ANIMATIONS } from './floor-supine';
import { SEATED_ARM_ANIMATIONS } from './seated-arms';
import { SEATED_BREATHING_ANIMATIONS } from './seated-breathing';
import { SEATED_EXTREMITY_ANIMATIONS } from './seated-extremities';
import { SEATED_LEG_ANIMATIONS } from './seated-legs';
import { SEATED_NECK_AND_SHOULDER_ANIMATIONS } from './seated-neck-and-shoulders';
import { SEATED_TRUNK_ANIMATIONS } from './seated-trunk';
import { STANDING_BALANCE_ANIMATIONS } from './standing-balance';
import { STANDING_STRENGTH_ANIMATIONS } from './standing-strength';
import type { Animation, AnimationDefinition, Arrow } from './types';

const DEFINITIONS: Record<AnimationId, AnimationDefinition> = {
  ...SEATED_BREATHING_ANIMATIONS,
  ...SEATED_EXTREMITY_ANIMATIONS,
  ...SEATED_NECK_AND_SHOULDER_ANIMATIONS,
  ...SEATED_ARM_ANIMATIONS,
  ...SEATED_TRUNK_ANIMATIONS,
  ...SEATED_LEG_ANIMATIONS,
  ...STANDING_STRENGTH_ANIMATIONS,
  ...STANDING_BALANCE_ANIMATIONS,
  ...FLOOR_SUPINE_ANIMATIONS,
  ...FLOOR_SIDE_AND_KNEELING_ANIMATIONS,
};

/** Length of an easier variant's arrow, relative to the standard one that it inherits. */
const EASIER_ARROW_SCALE = 0.72;

/** An arrow that follows a bone needs no change, because it shrinks with the movement. */
function shortenArrow(arrow: Arrow): Arrow {
  if (!('points' in arrow.curve)) return arrow;
  const start = arrow.curve.points[0]!;
  const points = arrow.curve.points.map((point) =>
    combine(start, 1 - EASIER_ARROW_SCALE, point, EASIER_ARROW_SCALE),
  );
  return { ...arrow, curve: { points } };
}

export function getAnimation(
  animationId: AnimationId,
  easier: boolean,
  isGuided = true,
): Animation {
  const guidedDefinition = DEFINITIONS[animationId];
  const definition = isGuided
    ? guidedDefinition
    : { ...guidedDefinition, ...guidedDefinition.unguided };
  if (!easier) return definition;
  const { rangeScale, ...overrides } = definition.easier;
  const animation = { ...definition, arrows: definition.arrows.map(shortenArrow), ...overrides };
  if (rangeScale === undefined) return animation;
  const keyframes = animation.keyframes.map((keyframe) => ({
    ...scalePatch(animation.base, keyframe, rangeScale),
    phase: keyframe.phase,
    holdUntil: keyframe.holdUntil,
  }));
  return { ...animation, keyframes };
}
