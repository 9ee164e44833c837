import type { Box, Drawing } from './types';

export type ViewportOptions = {
  width: number;
  height: number;
  /** Height at the top that the figure and the circle keep clear. */
  insetTop: number;
  align: 'center' | 'right';
  lowEnergy: boolean;
  /** Without it, there is no plant. */
  plantSide?: 'left' | 'right';
};

type ViewportLayout = {
  figure: Box;
  circle: { x: number; y: number; radius: number };
  floorY: number;
  /** A rim in the background colour separates a close-up from the floor. */
  rimRadius?: number;
  plant?: Box;
};

/** Fraction of the width that `align: 'right'` leaves free for text. */
const TEXT_WIDTH_FRACTION = 0.44;
const RIM_SCALE = 1.04;
const PLANT_ASPECT_RATIO = 0.66;
const CENTER_FRACTION_BY_PLANT_SIDE = { left: 0.54, right: 0.46 };

function getContentArea({ width, height, insetTop, align }: ViewportOptions): Box {
  const margin = Math.min(width, height - insetTop) * 0.04;
  const x = align === 'right' ? width * TEXT_WIDTH_FRACTION : margin;
  return {
    x,
    y: insetTop + margin,
    width: width - margin - x,
    height: height - insetTop - 2 * margin,
  };
}

function layOutPlant(figure: Box, floorY: number, area: Box, side: 'left' | 'right'): Box {
  const height = Math.min(area.height, area.width) * 0.36;
  const width = height * PLANT_ASPECT_RATIO;
  const gap = width * 0.3;
  const x =
    side === 'left'
      ? Math.max(figure.x - gap - width, area.x)
      : Math.min(figure.x + figure.width + gap, area.x + area.width - width);
  return { x, y: floorY - height * 0.84, width, height };
}

function layOutCloseUp(area: Box): ViewportLayout {
  const radius = Math.min(area.width, area.height) / 2;
  const x = area.x + area.width / 2;
  const y = area.y + area.height - radius - (area.height - 2 * radius) * 0.25;
  const figure = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  const floorY = y + radius * 0.72;
  return { figure, circle: { x, y, radius }, floorY, rimRadius: radius * RIM_SCALE };
}

/** Fits `drawing` into a viewport of any aspect ratio. A close-up fills the circle. */
export function layOutViewport(drawing: Drawing, options: ViewportOptions): ViewportLayout {
  const area = getContentArea(options);
  if (drawing.closeUp) return layOutCloseUp(area);

  const { bounds, horizonY } = drawing;
  const { plantSide } = options;
  const maxWidth = area.width * (plantSide ? 0.72 : 1);
  const scale = Math.min(maxWidth / bounds.width, area.height / bounds.height);
  const width = bounds.width * scale;
  const height = bounds.height * scale;
  const centerX =
    area.x + area.width * (plantSide ? CENTER_FRACTION_BY_PLANT_SIDE[plantSide] : 0.5);
  const y = area.y + (area.height - height) * 0.85;
  const figure = { x: centerX - width / 2, y, width, height };
  const floorY = y + (horizonY - bounds.y) * scale;

  const radius = Math.min(area.width * 0.46, area.height * 0.45);
  const circleY = Math.max(area.y + radius, floorY - radius * (options.lowEnergy ? 0.3 : 0.86));
  return {
    figure,
    circle: { x: centerX, y: circleY, radius },
    floorY,
    plant: plantSide && layOutPlant(figure, floorY, area, plantSide),
  };
}
