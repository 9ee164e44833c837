// Finds the paths of a scene that change during its cycle, with as little tracing as possible.
import type { Cycle } from './cycle';
import type { Composition } from './drawing/composition';
import { tracePart, type Part } from './frame';
import type { Frame } from './geometry/vector';
import { sampleTracks } from './rig/clip';
import { getBone, type Skeleton } from './rig/skeleton';

/** Above the solver's rounding error, and far below one path unit. */
const TOLERANCE = 1e-6;

/** Returns a predicate that is true for `values` unless an earlier call received equal ones. */
function createDuplicateFilter(): (values: number[]) => boolean {
  const seen: number[][] = [];
  return (values) => {
    const isDuplicate = seen.some((earlier) =>
      earlier.every((value, index) => Math.abs(value - values[index]!) < TOLERANCE),
    );
    if (!isDuplicate) seen.push(values);
    return !isDuplicate;
  };
}

/** The key phase, then the start and the middle of every segment, without repeating a pose. */
export function listSamplePhases({ clip, keyPhase }: Cycle): number[] {
  const segmentPhases = clip.phases
    .slice(1)
    .flatMap((end, index) => [clip.phases[index]!, (clip.phases[index]! + end) / 2]);
  const isNew = createDuplicateFilter();
  return [keyPhase, ...segmentPhases].filter((phase) => isNew(sampleTracks(clip, phase)));
}

/** A bone's z axis follows from the other two. */
function listValues(bones: Frame[], channels: number[] = []): number[] {
  return bones.reduce((values, { origin, x, y }) => values.concat(origin, x, y), channels);
}

/** Everything that `tracePart` reads from `skeleton` and `phase` for `part`. */
function listInputs(part: Part, skeleton: Skeleton, phase: number): number[] {
  const { pelvis, lowerBack, waist, ribs, chest, collar, neck, head, left, right, pose } = skeleton;
  const side = 'side' in part ? skeleton[part.side] : right;
  switch (part.kind) {
    case 'leg':
    case 'legWithLap':
      return listValues([pelvis, side.thigh, side.shin]);
    case 'shoe':
      return listValues([side.foot, side.toes]);
    case 'bareFoot':
      return listValues([side.shin, side.foot, side.toes], [side.pose.toeLift]);
    case 'footShadows':
      return listValues([left.foot, right.foot]);
    case 'upperArm':
      return listValues([side.upperArm]);
    case 'sleeve':
      return listValues([side.upperArm, ribs]);
    case 'forearm':
    case 'forearmShadow':
      return listValues([side.upperArm, side.forearm]);
    case 'hand':
    case 'detailedHand':
      return listValues([side.hand], [side.pose.fingerCurl, side.pose.fingerSpread]);
    case 'pelvis':
      return listValues([pelvis]);
    case 'shirt':
      return listValues(
        [pelvis, lowerBack, waist, ribs, chest, collar, left.upperArm, right.upperArm],
        [pose.chestBreath, pose.ribBreath, pose.bellyBreath],
      );
    case 'neck':
      return listValues([collar, neck, head]);
    case 'head':
      return listValues([head], [pose.lipPurse]);
    case 'face':
    case 'detailedFace':
      return listValues([head], [pose.eyesClosed, pose.browLift, pose.smile, pose.lipPurse]);
    case 'hair':
    case 'strands':
    case 'earFolds':
      return listValues([head]);
    case 'ribs':
      return listValues([ribs], [pose.ribBreath]);
    case 'air':
      return [phase];
    case 'highlights':
      return listValues(part.highlights.map((highlight) => getBone(skeleton, highlight)));
  }
}

/** Those of `pathNames` that differ from `keyPaths`, the first sample's paths, in a later sample. */
export function findMovingPathNames(
  part: Part,
  pathNames: string[],
  keyPaths: Record<string, string>,
  { skeletons, phases, subject }: Composition,
): string[] {
  const isNew = createDuplicateFilter();
  let constantNames = pathNames;
  for (let index = 0; index < skeletons.length && constantNames.length > 0; index++) {
    const skeleton = skeletons[index]!;
    const phase = phases[index]!;
    if (!isNew(listInputs(part, skeleton, phase)) || index === 0) continue;
    const paths = tracePart(part, skeleton, subject, phase);
    constantNames = constantNames.filter((name) => paths[name] === keyPaths[name]);
  }
  return pathNames.filter((name) => !constantNames.includes(name));
}
