'worklet';

import type { Build } from './appearance';
import { clamp, type Frame } from './geometry/vector';
import { traceForearm, traceUpperArm } from './parts/arm';
import { traceBareFoot, traceFootShadow, traceShoe } from './parts/foot';
import type { HairShape } from './parts/hair-styles';
import { traceDetailedHand, traceHand } from './parts/hand';
import { traceHead } from './parts/head';
import { traceLeg } from './parts/leg';
import { traceAir, traceHighlights, traceRibs, type Highlight } from './parts/overlays';
import { traceNeck, tracePelvis, traceShirt } from './parts/torso';
import { samplePose, type Clip } from './rig/clip';
import { solveSkeleton, type Rig, type Skeleton } from './rig/skeleton';
import type { PhaseRange } from './types';

/** A group of paths that are traced together. */
export type Part =
  | { kind: 'leg' | 'legWithLap' | 'shoe' | 'bareFoot' | 'footShadow'; side: 'left' | 'right' }
  | { kind: 'upperArm' | 'forearm' | 'hand' | 'detailedHand'; side: 'left' | 'right' }
  | { kind: 'pelvis' | 'shirt' | 'neck' | 'head' | 'detailedHead' | 'ribs' | 'air' }
  | { kind: 'highlights'; highlights: Highlight[] };

/** The body and the camera. */
export type Subject = { view: Frame; build: Build; hairShape: HairShape };

/** Plain data, which is copied to the UI runtime once per scene. */
export type FigureModel = Subject & {
  clip: Clip;
  rig: Rig;
  /** The parts that move, each with the names of its paths that change. */
  movingParts: { part: Part; pathNames: string[] }[];
};

const FADE_PHASE_LENGTH = 0.03;

export function tracePart(
  part: Part,
  skeleton: Skeleton,
  subject: Subject,
  phase: number,
): Record<string, string> {
  const { build } = subject;
  switch (part.kind) {
    case 'leg':
    case 'legWithLap':
      return traceLeg(skeleton[part.side], skeleton.pelvis, build, part.kind === 'legWithLap');
    case 'shoe':
      return traceShoe(skeleton[part.side]);
    case 'bareFoot':
      return traceBareFoot(skeleton[part.side]);
    case 'footShadow':
      return { shadow: traceFootShadow(skeleton[part.side], subject.view) };
    case 'upperArm':
      return traceUpperArm(skeleton[part.side], skeleton.ribs, build);
    case 'forearm':
      return traceForearm(skeleton[part.side], build);
    case 'hand':
      return traceHand(skeleton[part.side]);
    case 'detailedHand':
      return traceDetailedHand(skeleton[part.side]);
    case 'pelvis':
      return tracePelvis(skeleton.pelvis, build);
    case 'shirt':
      return traceShirt(skeleton, build);
    case 'neck':
      return traceNeck(skeleton, build);
    case 'head':
    case 'detailedHead':
      return traceHead(skeleton, build, subject.hairShape, part.kind === 'detailedHead');
    case 'ribs':
      return traceRibs(skeleton, build);
    case 'air':
      return traceAir(skeleton, phase);
    case 'highlights':
      return traceHighlights(skeleton, part.highlights);
  }
}

/** The per-frame entry point: the changing paths at `phase`, in the order of `model.movingParts`. */
export function computeFrame(model: FigureModel, phase: number): string[] {
  const skeleton = solveSkeleton(model.view, samplePose(model.clip, phase), model.rig, model.build);
  const frame: string[] = [];
  for (let partIndex = 0; partIndex < model.movingParts.length; partIndex++) {
    const { part, pathNames } = model.movingParts[partIndex]!;
    const paths = tracePart(part, skeleton, model, phase);
    for (let index = 0; index < pathNames.length; index++) frame.push(paths[pathNames[index]!]!);
  }
  return frame;
}

/** 0 outside `range`, and fading to 1 just inside it. `phase` wraps. */
export function getPhaseOpacity(range: PhaseRange, phase: number): number {
  const offset = phase - (range[0] + range[1]) / 2;
  const depth = (range[1] - range[0]) / 2 - Math.abs(offset - Math.round(offset));
  return clamp(depth / FADE_PHASE_LENGTH, 0, 1);
}
