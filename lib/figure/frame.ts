'worklet';

import type { Build } from './appearance';
import { clamp, type Frame } from './geometry/vector';
import { traceForearm, traceForearmShadow, traceSleeve, traceUpperArm } from './parts/arm';
import { traceFace } from './parts/face';
import { traceBareFoot, traceFootShadow, traceShoe } from './parts/foot';
import { traceHair, traceStrands } from './parts/hair';
import type { HairShape } from './parts/hair-styles';
import { traceDetailedHand, traceHand } from './parts/hand';
import { projectHead, traceEarFolds, traceHead } from './parts/head';
import { traceLeg } from './parts/leg';
import { traceAir, traceHighlights, traceRibs, type Highlight } from './parts/overlays';
import { traceNeck, tracePelvis, traceShirt } from './parts/torso';
import { samplePose, type Clip } from './rig/clip';
import { solveSkeleton, type Rig, type SideName, type Skeleton } from './rig/skeleton';
import type { PhaseRange } from './types';

/** A group of paths that are traced together. `motion-analysis.ts` lists each kind's inputs. */
export type Part =
  | { kind: 'leg' | 'legWithLap' | 'shoe' | 'bareFoot'; side: SideName }
  | { kind: 'upperArm' | 'sleeve' | 'forearm' | 'forearmShadow'; side: SideName }
  | { kind: 'hand' | 'detailedHand'; side: SideName }
  | { kind: 'footShadows' | 'pelvis' | 'shirt' | 'neck' | 'ribs' | 'air' }
  | { kind: 'head' | 'earFolds' | 'face' | 'detailedFace' | 'hair' | 'strands' }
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
  const { view, build, hairShape } = subject;
  switch (part.kind) {
    case 'leg':
    case 'legWithLap':
      return traceLeg(skeleton[part.side], skeleton.pelvis, build, part.kind === 'legWithLap');
    case 'shoe':
      return traceShoe(skeleton[part.side]);
    case 'bareFoot':
      return traceBareFoot(skeleton[part.side]);
    case 'footShadows':
      return {
        shadow: traceFootShadow(skeleton.left, view) + traceFootShadow(skeleton.right, view),
      };
    case 'upperArm':
      return { skin: traceUpperArm(skeleton[part.side], build) };
    case 'sleeve':
      return traceSleeve(skeleton[part.side], skeleton.ribs, build);
    case 'forearm':
      return { skin: traceForearm(skeleton[part.side], build) };
    case 'forearmShadow':
      return { shadow: traceForearmShadow(skeleton[part.side], build) };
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
      return traceHead(projectHead(skeleton.head), build.jawWidth, skeleton.pose.lipPurse);
    case 'earFolds':
      return { earFolds: traceEarFolds(projectHead(skeleton.head)) };
    case 'face':
    case 'detailedFace':
      return traceFace(projectHead(skeleton.head), skeleton.pose, part.kind === 'detailedFace');
    case 'hair':
      return traceHair(projectHead(skeleton.head), hairShape);
    case 'strands':
      return { strands: traceStrands(projectHead(skeleton.head), hairShape) };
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
