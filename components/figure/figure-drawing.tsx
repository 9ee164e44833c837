import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { formatViewBox } from '@/lib/figure/svg';
import type { Box, Layer, Picture } from '@/lib/figure/types';

type FigureCanvasProps = { bounds: Box; children: ReactNode };

/** Scales the paths inside `bounds` to the parent view. */
export function FigureCanvas({ bounds, children }: FigureCanvasProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(bounds)}>
      {children}
    </Svg>
  );
}

type StaticLayersProps = { layers: Layer[] };

export function StaticLayers({ layers }: StaticLayersProps): ReactElement[] {
  return layers.map(({ path, paint }, index) => <Path key={index} d={path} {...paint} />);
}

type FigurePictureProps = { picture: Picture };

export function FigurePicture({ picture }: FigurePictureProps): ReactElement {
  return (
    <FigureCanvas bounds={picture.bounds}>
      <StaticLayers layers={picture.layers} />
    </FigureCanvas>
  );
}
