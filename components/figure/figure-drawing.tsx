import type { ReactElement, ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { formatViewBox } from '@/lib/figure/svg';
import type { Box, Drawing } from '@/lib/figure/types';

type FigureCanvasProps = { bounds: Box; children: ReactNode };

/** Scales the paths inside `bounds` to the parent view. */
export function FigureCanvas({ bounds, children }: FigureCanvasProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(bounds)}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

type FigureDrawingProps = { drawing: Drawing };

export function FigureDrawing({ drawing }: FigureDrawingProps): ReactElement {
  return (
    <FigureCanvas bounds={drawing.bounds}>
      {drawing.layers.map(({ path, paint }, index) => (
        <Path key={index} d={path} {...paint} />
      ))}
    </FigureCanvas>
  );
}
