import { getExercise } from '@/lib/catalog/exercises';

import { getAnimation } from './animations';
import type { Animation, Arrow, ArrowCurve } from './animations/types';
import type { Vector } from './geometry/vector';
import type { Highlight } from './parts/overlays';
import { compileClip, type Clip, type Keyframe } from './rig/clip';
import { mirrorPatch } from './rig/pose';
import type { BoneReference } from './rig/skeleton';
import type { AnimationId, PhaseRange } from './types';

/** One loop: a repetition, or one on each side. Its phases are fractions of the whole loop. */
export type Cycle = {
  animation: Animation;
  clip: Clip;
  durationMs: number;
  keyPhase: number;
  arrows: Arrow[];
  highlightGroups: { highlights: Highlight[]; phaseRange?: PhaseRange }[];
};

function mirrorVector([x, y, z]: Vector): Vector {
  return [-x, y, z];
}

function mirrorBone(reference: BoneReference): BoneReference {
  if (!reference.side) return { bone: reference.bone };
  return { bone: reference.bone, side: reference.side === 'left' ? 'right' : 'left' };
}

function mirrorCurve(curve: ArrowCurve): ArrowCurve {
  if ('points' in curve) return { points: curve.points.map(mirrorVector) };
  return { ...mirrorBone(curve), point: mirrorVector(curve.point) };
}

function mirrorHighlight({ center, radius, ...bone }: Highlight): Highlight {
  return { ...mirrorBone(bone), center: mirrorVector(center), radius };
}

function alternateKeyframes(keyframes: Keyframe[]): Keyframe[] {
  return [0, 1].flatMap((half) =>
    keyframes.map(({ phase, holdUntil, ...patch }) => ({
      ...(half === 0 ? patch : mirrorPatch(patch)),
      phase: (half + phase) / 2,
      holdUntil: holdUntil && (half + holdUntil) / 2,
    })),
  );
}

function alternateArrows(arrows: Arrow[]): Arrow[] {
  return [0, 1].flatMap((half) => {
    const toCycleRange = ([start, end]: PhaseRange): PhaseRange => [
      (half + start) / 2,
      (half + end) / 2,
    ];
    return arrows.map(({ curve, during, reversedDuring }) => ({
      curve: half === 0 ? curve : mirrorCurve(curve),
      during: toCycleRange(during),
      reversedDuring: reversedDuring && toCycleRange(reversedDuring),
    }));
  });
}

function alternateHighlights(highlights: Highlight[]): Cycle['highlightGroups'] {
  if (highlights.every(({ side }) => !side)) return [{ highlights }];
  return [
    { highlights, phaseRange: [0, 0.5] },
    { highlights: highlights.map(mirrorHighlight), phaseRange: [0.5, 1] },
  ];
}

export function createCycle(animationId: AnimationId, easier: boolean, isGuided = true): Cycle {
  const { tempoSec, sideMode } = getExercise(
    animationId === 'lying-breathing' ? 'belly-breathing' : animationId,
  );
  const animation = getAnimation(animationId, easier, isGuided);
  const { base, keyframes, keyPhase, arrows, highlights } = animation;
  if (sideMode !== 'alternating') {
    const clip = compileClip(base, keyframes);
    return {
      animation,
      clip,
      durationMs: tempoSec * 1000,
      keyPhase,
      arrows,
      highlightGroups: [{ highlights }],
    };
  }
  return {
    animation,
    clip: compileClip(base, alternateKeyframes(keyframes)),
    durationMs: 2 * tempoSec * 1000,
    keyPhase: keyPhase / 2,
    arrows: alternateArrows(arrows),
    highlightGroups: alternateHighlights(highlights),
  };
}
