import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import {
  CalmFace,
  Flower,
  Heart,
  Leaf,
  Sparkle,
  Transform,
} from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

import { FloorShadow, Mug, SunPatch } from './sceneObjects';

export function KeepsakeScene(): ReactElement {
  return (
    <>
      <SunPatch x={92} width={140} />
      <Transform x={166} y={133}>
        <FloorShadow radius={54} />
        <Rect x={-48} y={-110} width={96} height={110} rx={10} fill={artColors.wood} />
        <Rect x={-39} y={-101} width={78} height={92} rx={5} fill={artColors.skyLight} />
        <Circle cx={21} cy={-83} r={9} fill={artColors.sun} />
        <Path d="M-39-36q36-22 78-4v26q0 5-5 5h-68q-5 0-5-5z" fill={artColors.leafLight} />
        <Path d="M-27-20c0-42 28-42 28 0z" fill={artColors.violet} />
        <Circle cx={-12} cy={-60} r={10} fill={artColors.brown} />
        <Path d="M-1-20c0-34 25-34 25 0z" fill={artColors.orchid} />
        <Circle cx={8} cy={-53} r={9} fill={artColors.catStripe} />
      </Transform>
      <Transform x={64} y={130}>
        <FloorShadow radius={22} />
        <Stroke d="M0-30v-36" color={artColors.stem} width={4} />
        <Leaf x={0} y={-40} rotation={52} scale={0.38} />
        <Flower x={0} y={-74} scale={0.62} />
        <Path
          d="M-8-38H8c0 12 10 14 10 26Q18 0 6 0H-6q-12 0-12-12c0-12 10-14 10-26z"
          fill={artColors.blue}
        />
      </Transform>
      <Mug x={270} y={131} scale={0.72}>
        <CalmFace x={0} y={-30} />
      </Mug>
      <Heart x={246} y={46} scale={1.3} rotation={12} />
      <Heart x={278} y={64} scale={0.8} rotation={-10} color={artColors.blush} />
      <Sparkle x={98} y={24} scale={0.8} />
    </>
  );
}
