import type { ReactElement, ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { Transform, type Placement } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

/** The origin of each object is the centre of its base. `children` are drawn on top of it. */
interface ObjectProps extends Placement {
  color?: string;
  children?: ReactNode;
}

export function FloorShadow({ radius }: { radius: number }): ReactElement {
  return <Ellipse rx={radius} ry={5} fill={artColors.ink} opacity={0.14} />;
}

export function SunPatch({ x, width }: { x: number; width: number }): ReactElement {
  return <Path d={`M${x + 24} 119h${width}l-24 25H${x}z`} fill={artColors.sunPatch} />;
}

export function Box({ color = artColors.wood, children, ...placement }: ObjectProps): ReactElement {
  return (
    <Transform {...placement}>
      <FloorShadow radius={28} />
      <Rect x={-24} y={-38} width={48} height={38} rx={6} fill={color} />
      <Rect x={-27} y={-43} width={54} height={12} rx={5} fill={color} />
      <Rect x={-27} y={-43} width={54} height={12} rx={5} fill={artColors.ink} opacity={0.12} />
      {children}
    </Transform>
  );
}

export function Mug({
  color = artColors.shell,
  children,
  ...placement
}: ObjectProps): ReactElement {
  return (
    <Transform {...placement}>
      <FloorShadow radius={34} />
      <Stroke d="M30-46c24-4 24 32-2 28" color={color} width={9} />
      <Path d="M-28-58h56q5 0 5 5v31Q33 0 12 0h-24q-21 0-21-22v-31q0-5 5-5z" fill={color} />
      {children}
    </Transform>
  );
}

export function Pot({ children, ...placement }: ObjectProps): ReactElement {
  return (
    <Transform {...placement}>
      <FloorShadow radius={36} />
      <Path d="M-33-42h66l-6 35q-1 7-9 7h-36q-8 0-9-7z" fill={artColors.clay} />
      <Rect x={-39} y={-55} width={78} height={17} rx={8} fill={artColors.clayShade} />
      {children}
    </Transform>
  );
}

export function Jar({
  color = artColors.orchid,
  children,
  ...placement
}: ObjectProps): ReactElement {
  return (
    <Transform {...placement}>
      <FloorShadow radius={34} />
      <Rect x={-31} y={-62} width={62} height={62} rx={16} fill={artColors.skyLight} />
      <Rect x={-25} y={-72} width={50} height={14} rx={5} fill={color} />
      <Stroke d="M-23-42q0-9 6-11" color={artColors.white} width={4} />
      {children}
    </Transform>
  );
}
