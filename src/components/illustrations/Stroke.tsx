import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '@/theme/artColors';

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
  fill?: string;
  opacity?: number;
}

/** A stroked path with round caps and joins, the line style of all artwork. */
export function Stroke({
  color = artColors.ink,
  width = 3,
  fill = 'none',
  ...pathProps
}: StrokeProps): ReactElement {
  return (
    <Path
      {...pathProps}
      fill={fill}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
