// @ts-nocheck
import { computeFigurePaths, getCueOpacity } from './draft/figure';
import type { PhaseRange } from './types';

export function computeFrame(model: object, phase: number): string[] {
  'worklet';
  const paths = computeFigurePaths(model.animation, phase);
  return model.sources.map((source) => paths[source[0]][source[1]]);
}

export function getPhaseOpacity(range: PhaseRange, phase: number): number {
  'worklet';
  return getCueOpacity(range, phase);
}
