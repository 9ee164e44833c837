import type { ExerciseId } from '@/lib/catalog/types';

import { scalePatch } from '../rig/pose';
import { FLOOR_ANIMATIONS } from './floor';
import { SEATED_BREATHING_ANIMATIONS } from './seated-breathing';
import { SEATED_EXTREMITY_ANIMATIONS } from './seated-extremities';
import { SEATED_LEG_ANIMATIONS } from './seated-legs';
import { SEATED_TRUNK_ANIMATIONS } from './seated-trunk';
import { SEATED_UPPER_BODY_ANIMATIONS } from './seated-upper-body';
import { STANDING_BALANCE_ANIMATIONS } from './standing-balance';
import { STANDING_STRENGTH_ANIMATIONS } from './standing-strength';
import type { Animation, AnimationDefinition } from './types';

const DEFINITIONS: Record<ExerciseId, AnimationDefinition> = {
  ...SEATED_BREATHING_ANIMATIONS,
  ...SEATED_EXTREMITY_ANIMATIONS,
  ...SEATED_UPPER_BODY_ANIMATIONS,
  ...SEATED_TRUNK_ANIMATIONS,
  ...SEATED_LEG_ANIMATIONS,
  ...STANDING_STRENGTH_ANIMATIONS,
  ...STANDING_BALANCE_ANIMATIONS,
  ...FLOOR_ANIMATIONS,
};

export function getAnimation(exerciseId: ExerciseId, easier: boolean): Animation {
  const definition = DEFINITIONS[exerciseId];
  if (!easier) return definition;
  const { rangeScale, ...overrides } = definition.easier;
  const animation = { ...definition, ...overrides };
  if (rangeScale === undefined) return animation;
  const keyframes = animation.keyframes.map((keyframe) => ({
    ...scalePatch(animation.base, keyframe, rangeScale),
    phase: keyframe.phase,
    holdUntil: keyframe.holdUntil,
  }));
  return { ...animation, keyframes };
}
