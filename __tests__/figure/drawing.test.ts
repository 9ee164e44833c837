import { APPEARANCES } from '@/lib/figure/appearance';
import { computeFrame } from '@/lib/figure/frame';
import { PALETTES } from '@/lib/figure/palette';
import { createScene, createStill, createThumbnail, type Scene } from '@/lib/figure/scene';
import { renderFigureSvg } from '@/lib/figure/svg';
import {
  APPEARANCE_NAMES,
  type AnimationId,
  type Box,
  type FigureOptions,
} from '@/lib/figure/types';
import { layOutViewport } from '@/lib/figure/viewport-layout';

import { ANIMATION_CASES, listPhases } from './animation-cases';

const PLAYER_VIEWPORT = {
  width: 390,
  height: 290,
  insetTop: 0,
  align: 'center',
  lowEnergy: false,
} as const;
const MIN_VISIBLE_TRAVEL_POINTS = 4;
const PHASES = listPhases(13);
const GUIDE_COLOR = '#2563EB';

/** The x and y of every point in `path`, explicit control points included. */
function parseCoordinates(path: string): number[] {
  return (path.replace(/A\d+ \d+ 0 0 0 /g, ' ').match(/-?\d+/g) ?? []).map(Number);
}

function isInside(path: string, { x, y, width, height }: Box) {
  return parseCoordinates(path).every((value, index) =>
    index % 2 === 0 ? value >= x && value <= x + width : value >= y && value <= y + height,
  );
}

/** The body's changing paths, without the highlights and overlays. */
function computeBodyFrame({ model }: Scene, phase: number) {
  const movingParts = model.movingParts.filter(
    ({ part }) => !['highlights', 'air', 'ribs'].includes(part.kind),
  );
  return computeFrame({ ...model, movingParts }, phase);
}

/** The largest distance, along either axis, between corresponding points of two frames. */
function getTravel(from: string[], to: string[]) {
  const travels = from.map((path, index) => {
    const [start, end] = [parseCoordinates(path), parseCoordinates(to[index])];
    return start.length === end.length
      ? Math.max(0, ...start.map((value, position) => Math.abs(value - end[position])))
      : 0;
  });
  return Math.max(...travels);
}

/** The largest travel of the body during a cycle, in points at player size. */
function getTravelPoints(scene: Scene) {
  const pointsPerUnit = layOutViewport(scene, PLAYER_VIEWPORT).figure.width / scene.bounds.width;
  const firstFrame = computeBodyFrame(scene, 0);
  const travels = PHASES.map((phase) => getTravel(firstFrame, computeBodyFrame(scene, phase)));
  return pointsPerUnit * Math.max(...travels);
}

const GUIDED_CASES = ANIMATION_CASES.filter(({ isGuided }) => isGuided);

describe.each(GUIDED_CASES)('$name', ({ exerciseId, easier }) => {
  const optionsList = APPEARANCE_NAMES.map((appearance): FigureOptions => ({
    exerciseId,
    easier,
    appearance,
    scheme: 'light',
  }));
  const guidedScenes = optionsList.map((options) =>
    createScene({ ...options, guideColor: GUIDE_COLOR }),
  );

  test('draws nothing outside its frame', () => {
    const scenes = guidedScenes.map((scene, index) =>
      scene.closeUp ? createScene(optionsList[index]) : scene,
    );

    const escapingPaths = scenes.flatMap(({ model, layers, bounds }) =>
      [
        ...layers.map(({ path }) => path),
        ...PHASES.flatMap((phase) => computeFrame(model, phase)),
      ].filter((path) => !isInside(path, bounds)),
    );

    expect(escapingPaths).toEqual([]);
  });

  if (exerciseId !== 'lying-breathing') {
    test('has an arrow and a highlight', () => {
      const paints = guidedScenes[0].layers.map(({ paint }) => paint);

      expect(paints).toContainEqual(expect.objectContaining({ stroke: GUIDE_COLOR }));
      expect(paints).toContainEqual(expect.objectContaining({ fill: GUIDE_COLOR }));
    });
  }

  test('has only finite, positive coordinates', () => {
    const paths = guidedScenes.flatMap(({ model }) =>
      PHASES.flatMap((phase) => computeFrame(model, phase)),
    );

    // Integer formatting turns a NaN point into "0 0".
    expect(
      paths.filter((path) => !/^(M[MLQTCSAZ\d ]+)?$/.test(path) || /[MLQTCS]0 0(?!\d)/.test(path)),
    ).toEqual([]);
  });

  test('ends its loop on the frame that starts it', () => {
    const travels = guidedScenes.map((scene) =>
      getTravel(computeBodyFrame(scene, 0), computeBodyFrame(scene, 0.9999)),
    );

    expect(Math.max(...travels)).toBeLessThanOrEqual(4);
  });

  test('moves visibly at player size', () => {
    const travels = guidedScenes.map(getTravelPoints);

    expect(Math.min(...travels)).toBeGreaterThan(MIN_VISIBLE_TRAVEL_POINTS);
  });

  test('shows the key pose of its animation as its still picture', () => {
    const still = createStill({ ...optionsList[0], guideColor: GUIDE_COLOR });

    const bodyPaths = computeBodyFrame(guidedScenes[0], guidedScenes[0].keyPhase).filter(
      (path) => path !== '',
    );

    expect(still.layers.map(({ path }) => path)).toEqual(expect.arrayContaining(bodyPaths));
  });
});

function createGuidedScene(exerciseId: AnimationId, easier = false): Scene {
  return createScene({
    exerciseId,
    easier,
    appearance: 'medium',
    scheme: 'light',
    guideColor: GUIDE_COLOR,
  });
}

function listFills(exerciseId: AnimationId): string[] {
  return createGuidedScene(exerciseId).layers.map(({ paint }) => paint.fill);
}

test('a close-up of the shoulders has no layers for the shoes', () => {
  expect(listFills('shoulder-rolls')).not.toContain(PALETTES.light.shoe);
});

test.each(['side-steps', 'side-leg-raises'] as const)(
  '%s draws the chair behind the legs',
  (id) => {
    const { chairSeat, trousers } = PALETTES.light;

    const fills = listFills(id);

    expect(fills.lastIndexOf(chairSeat)).toBeLessThan(fills.indexOf(trousers));
  },
);

test('a figure that is seen from behind has no face', () => {
  expect(listFills('side-steps')).not.toContain(APPEARANCES.medium.lips);
});

test.each([
  { exerciseId: 'tandem-stand', minTravelPoints: 35 },
  { exerciseId: 'lying-pelvic-tilts', minTravelPoints: 12 },
] as const)(
  'the easier $exerciseId moves by more than $minTravelPoints points at player size',
  ({ exerciseId, minTravelPoints }) => {
    expect(getTravelPoints(createGuidedScene(exerciseId, true))).toBeGreaterThan(minTravelPoints);
  },
);

describe('thumbnails', () => {
  const optionsList = GUIDED_CASES.filter(({ easier }) => !easier).map(
    ({ exerciseId }): FigureOptions => ({
      exerciseId,
      easier: false,
      appearance: 'full',
      scheme: 'dark',
    }),
  );

  test('are square', () => {
    expect(
      optionsList.map(createThumbnail).filter(({ bounds }) => bounds.width !== bounds.height),
    ).toEqual([]);
  });

  test('keep their arrows inside the crop', () => {
    const arrows = optionsList
      .map(createThumbnail)
      .flatMap(({ layers, bounds }) =>
        layers
          .filter(({ paint }) => paint.stroke === PALETTES.dark.thumbnailArrow)
          .map(({ path }) => ({ path, bounds })),
      );

    expect(arrows).not.toEqual([]);
    expect(arrows.filter(({ path, bounds }) => !isInside(path, bounds))).toEqual([]);
  });

  test('differ between all exercises', () => {
    expect(new Set(optionsList.map((options) => renderFigureSvg(options, 56))).size).toBe(
      optionsList.length,
    );
  });

  test('render to an SVG document of the requested size', () => {
    expect(renderFigureSvg(optionsList[0], 96)).toMatch(
      /^<svg xmlns="[^"]+" width="96" height="96" viewBox="[-\d. ]+"><g .*<path .*<\/svg>$/,
    );
  });
});
