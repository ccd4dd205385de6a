import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface CloudProps {
  x: number;
  y: number;
  scale: number;
  fill: string;
}

export function Cloud({ x, y, scale, fill }: CloudProps): ReactElement {
  return (
    <Path
      d="M-22 0a9 9 0 0 1 1-18a15 15 0 0 1 28-5a11 11 0 0 1 15 7a8 8 0 0 1 1 16z"
      fill={fill}
      transform={`translate(${x} ${y}) scale(${scale})`}
    />
  );
}
