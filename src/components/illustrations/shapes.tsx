import type { ReactElement, ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artColors } from '@/theme/artColors';

import { Stroke } from './Stroke';

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  rotation?: number;
}

interface ShapeProps extends Placement {
  color?: string;
}

/** Moves the origin of `children` to (`x`, `y`), then rotates and scales around it. */
export function Transform({
  x,
  y,
  scale = 1,
  rotation = 0,
  children,
}: Placement & { children: ReactNode }): ReactElement {
  return <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>{children}</G>;
}

interface MirrorProps {
  axisX?: number;
  children: ReactNode;
}

/** Draws `children` and their reflection across the vertical line at `axisX`. */
export function Mirror({ axisX = 100, children }: MirrorProps): ReactElement {
  return (
    <>
      {children}
      <G transform={`matrix(-1 0 0 1 ${axisX * 2} 0)`}>{children}</G>
    </>
  );
}

export function Sparkle({ color = artColors.sun, ...placement }: ShapeProps): ReactElement {
  return (
    <Transform {...placement}>
      <Path d="M0-9Q1.5-1.5 9 0 1.5 1.5 0 9-1.5 1.5-9 0-1.5-1.5 0-9z" fill={color} />
    </Transform>
  );
}

export function Heart({ color = artColors.orchid, ...placement }: ShapeProps): ReactElement {
  return (
    <Transform {...placement}>
      <Path d="M0 10C-17-1-9-15 0-6 9-15 17-1 0 10z" fill={color} />
    </Transform>
  );
}

/** The origin is the base of the leaf. */
export function Leaf({ color = artColors.leaf, ...placement }: ShapeProps): ReactElement {
  return (
    <Transform {...placement}>
      <Path d="M0 0c-22-12-22-42 0-58 22 16 22 46 0 58z" fill={color} />
      <Stroke d="M0-4v-36" color={artColors.white} width={2.5} opacity={0.4} />
    </Transform>
  );
}

/** The origin is the base of the stem. */
export function Sprout(placement: Placement): ReactElement {
  return (
    <Transform {...placement}>
      <Stroke d="M0 0v-26" color={artColors.stem} width={6} />
      <Leaf x={0} y={-24} rotation={-58} scale={0.66} />
      <Leaf x={0} y={-24} rotation={52} scale={0.76} color={artColors.leafLight} />
    </Transform>
  );
}

const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

export function Flower({ color = artColors.pink, ...placement }: ShapeProps): ReactElement {
  return (
    <Transform {...placement}>
      {PETAL_ANGLES.map((angle) => (
        <Ellipse key={angle} cy={-17} rx={11} ry={14} fill={color} transform={`rotate(${angle})`} />
      ))}
      <Circle r={11} fill={artColors.sun} />
    </Transform>
  );
}

export function Sun({ color = artColors.sun, ...placement }: ShapeProps): ReactElement {
  return (
    <Transform {...placement}>
      <Circle r={13} fill={color} />
      <Stroke
        d="M0-19v-4M0 19v4M19 0h4M-19 0h-4M13.5 13.5l3 3M-13.5 13.5l-3 3M13.5-13.5l3-3M-13.5-13.5l-3-3"
        color={color}
        width={3.5}
      />
    </Transform>
  );
}

/** Closed eyes, a smile and cheeks, centred on the origin. */
export function CalmFace(placement: Placement): ReactElement {
  return (
    <Transform {...placement}>
      <Stroke d="M-19-3q6 6 12 0M7-3q6 6 12 0M-4 7q4 4 8 0" width={2.6} />
      <Mirror axisX={0}>
        <Ellipse cx={-21} cy={7} rx={6} ry={4} fill={artColors.blush} opacity={0.6} />
      </Mirror>
    </Transform>
  );
}
