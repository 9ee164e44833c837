import { getPhaseOpacity } from './frame';
import { createThumbnail } from './scene';
import type { Box, FigureOptions, Layer } from './types';

export function formatViewBox({ x, y, width, height }: Box): string {
  return `${x} ${y} ${width} ${height}`;
}

/** The SVG transform that maps `source` onto `target`, which has the same aspect ratio. */
export function formatFitTransform(source: Box, target: Box): string {
  const scale = target.width / source.width;
  return `translate(${target.x} ${target.y}) scale(${scale}) translate(${-source.x} ${-source.y})`;
}

/** `<path>` elements for `layers`, with the opacity that each has at `phase`. */
export function renderLayers(layers: Layer[], phase = 0): string {
  const elements = layers.map(({ path, paint, phaseRange }) => {
    const opacity = (paint.opacity ?? 1) * (phaseRange ? getPhaseOpacity(phaseRange, phase) : 1);
    const stroke = paint.stroke
      ? ` stroke="${paint.stroke}" stroke-width="${paint.strokeWidth}"`
      : '';
    return `<path d="${path}" fill="${paint.fill}"${stroke}${opacity < 1 ? ` opacity="${opacity}"` : ''}/>`;
  });
  return `<g stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</g>`;
}

/** The exercise's key pose as a square SVG document of `size` pixels with a transparent background. */
export function renderFigureSvg(options: FigureOptions, size: number): string {
  const { layers, bounds } = createThumbnail(options);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${formatViewBox(bounds)}">${renderLayers(layers)}</svg>`;
}
