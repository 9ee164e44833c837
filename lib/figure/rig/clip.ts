import { applyPatch, POSE_GROUPS, type Channels, type Pose, type PosePatch } from './pose';

/** Omitted channels take the base pose's value. */
export type Keyframe = PosePatch & {
  phase: number;
  /** The pose is held from `phase` to here. */
  holdUntil?: number;
};

/** One changing number: a scalar channel, or one component of a vector channel. */
type Track = {
  group: keyof Pose;
  channel: string;
  component?: number;
  values: number[];
  slopes: number[];
};

export type Clip = { firstPose: Pose; phases: number[]; tracks: Track[] };

/** Periodic monotone cubic slopes: zero at holds and reversals, so a value never overshoots. */
function computeSlopes(phases: number[], values: number[]): number[] {
  const secants = values
    .slice(1)
    .map((value, index) => (value - values[index]!) / (phases[index + 1]! - phases[index]!));
  return values.map((_, index) => {
    const before = secants[(index + secants.length - 1) % secants.length]!;
    const after = secants[index % secants.length]!;
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  });
}

/** The channels of `group` that some keyframe sets. */
function listPatchedChannels(group: keyof Pose, keyframes: Keyframe[]): string[] {
  const patches = keyframes.map((keyframe) =>
    group === 'body' ? keyframe.body : { ...keyframe.both, ...keyframe[group] },
  );
  return Object.keys(Object.assign({}, ...patches));
}

function createTracks(
  group: keyof Pose,
  channel: string,
  poses: Pose[],
  phases: number[],
): Track[] {
  const samples = poses.map((pose) => (pose[group] as Channels)[channel]!);
  const components = typeof samples[0] === 'number' ? [undefined] : [0, 1, 2];
  return components.flatMap((component) => {
    const values = samples.map((value) => (typeof value === 'number' ? value : value[component!]!));
    if (values.every((value) => value === values[0])) return [];
    return { group, channel, component, values, slopes: computeSlopes(phases, values) };
  });
}

/** The loop closes by returning to the first keyframe at phase 1. */
export function compileClip(base: Pose, keyframes: Keyframe[]): Clip {
  const stops = keyframes.flatMap((keyframe) => {
    const pose = applyPatch(base, keyframe);
    const phases = keyframe.holdUntil ? [keyframe.phase, keyframe.holdUntil] : [keyframe.phase];
    return phases.map((phase) => ({ phase, pose }));
  });
  const phases = [...stops.map(({ phase }) => phase), 1];
  if (phases[0] !== 0 || phases.some((phase, index) => index > 0 && phase <= phases[index - 1]!)) {
    throw new RangeError(
      `Keyframe phases must start at 0, increase and stay below 1; received ${phases.slice(0, -1).join(', ')}`,
    );
  }
  const firstPose = stops[0]!.pose;
  const poses = [...stops.map(({ pose }) => pose), firstPose];
  const tracks = POSE_GROUPS.flatMap((group) =>
    listPatchedChannels(group, keyframes).flatMap((channel) =>
      createTracks(group, channel, poses, phases),
    ),
  );
  return { firstPose, phases, tracks };
}

/** The value of each track. `phase` counts cycles, and wraps. */
export function sampleTracks({ phases, tracks }: Clip, phase: number): number[] {
  'worklet';
  const wrappedPhase = phase - Math.floor(phase);
  let segment = 0;
  while (segment < phases.length - 2 && wrappedPhase >= phases[segment + 1]!) segment++;
  const span = phases[segment + 1]! - phases[segment]!;
  const fraction = (wrappedPhase - phases[segment]!) / span;
  // Cubic Hermite basis.
  const valueWeight = fraction * fraction * (3 - 2 * fraction);
  const startSlopeWeight = span * fraction * (1 - fraction) ** 2;
  const endSlopeWeight = -span * fraction * fraction * (1 - fraction);

  const trackValues: number[] = [];
  for (let index = 0; index < tracks.length; index++) {
    const { values, slopes } = tracks[index]!;
    trackValues[index] =
      values[segment]! +
      (values[segment + 1]! - values[segment]!) * valueWeight +
      slopes[segment]! * startSlopeWeight +
      slopes[segment + 1]! * endSlopeWeight;
  }
  return trackValues;
}

export function samplePose(clip: Clip, phase: number): Pose {
  'worklet';
  const { firstPose, tracks } = clip;
  const trackValues = sampleTracks(clip, phase);
  const pose = {
    body: { ...firstPose.body },
    left: { ...firstPose.left },
    right: { ...firstPose.right },
  };
  for (let index = 0; index < tracks.length; index++) {
    const { group, channel, component } = tracks[index]!;
    const value = trackValues[index]!;
    const channels: Record<string, number | number[]> = pose[group];
    if (component === undefined) {
      channels[channel] = value;
    } else {
      const vector = (channels[channel] as number[]).slice();
      vector[component] = value;
      channels[channel] = vector;
    }
  }
  return pose;
}
