import type { Cycle } from '../cycle';
import type { Part } from '../frame';
import type { Circle } from '../geometry/projection';
import type { Frame } from '../geometry/vector';
import { projectHighlight } from '../parts/overlays';
import type { Skeleton } from '../rig/skeleton';
import type { Layer } from '../types';
import { createArrowLayer, projectArrows } from './arrows';
import type { PartLayer } from './body-layers';

/** The highlight and the arrows: layers on either side of the body, and the room that they need. */
type Guides = { behind: PartLayer[]; inFront: Layer[]; limits: Circle[] };

type Motion = { view: Frame; solveAt: (phase: number) => Skeleton; skeletons: Skeleton[] };
/** `pictureSize`, in centimetres, scales the lines, so that they are equally thick in a close-up. */
type GuideStyle = { color: string; pictureSize: number };

export const NO_GUIDES: Guides = { behind: [], inFront: [], limits: [] };

const HALO_OPACITY = 0.13;
const ARROWHEAD_RADIUS = 4;

function createHaloLayers({ highlightGroups }: Cycle, color: string): PartLayer[] {
  const paint = { fill: color, opacity: HALO_OPACITY };
  return highlightGroups.flatMap(({ highlights, phaseRange }) => {
    const part: Part = { kind: 'highlights', highlights };
    return ['outer', 'inner'].map((pathName) => ({ part, pathName, paint, phaseRange }));
  });
}

export function createGuides(
  cycle: Cycle,
  { view, solveAt, skeletons }: Motion,
  style: GuideStyle,
): Guides {
  const arrows = projectArrows(cycle.arrows, view, solveAt, style.pictureSize);
  const highlights = cycle.highlightGroups.flatMap((group) => group.highlights);
  const halos = skeletons.flatMap((skeleton) =>
    highlights.map((highlight) => projectHighlight(skeleton, highlight)),
  );
  const arrowheads = arrows.flatMap(({ points }) =>
    points.map(({ x, y }) => ({ x, y, radius: ARROWHEAD_RADIUS })),
  );
  return {
    behind: createHaloLayers(cycle, style.color),
    inFront: arrows.map(({ points, phaseRange }) => ({
      ...createArrowLayer(points, style.color, style.pictureSize),
      phaseRange,
    })),
    limits: [...halos.map((halo) => ({ ...halo, radius: halo.radius + 1 })), ...arrowheads],
  };
}
