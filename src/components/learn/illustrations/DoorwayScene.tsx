import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { CalmFace, Heart, Sun, Transform } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

import { Box } from './sceneObjects';

export function DoorwayScene(): ReactElement {
  return (
    <>
      <Path d="M142 112h62l38 38H96z" fill={artColors.sunPatch} />
      <Path d="M136 112V22q0-8 8-8h58q8 0 8 8v90z" fill={artColors.white} />
      <Rect x={142} y={20} width={62} height={92} fill={artColors.sunLight} />
      <Path d="M142 96q22-18 62-2v18h-62z" fill={artColors.leafLight} />
      <Sun x={166} y={52} scale={0.7} />
      <Stroke
        d="M204 22l30-10v112l-30-13z"
        color={artColors.blue}
        fill={artColors.blue}
        width={4}
      />
      <Path d="M211 32l16-4v30l-16 1z" fill={artColors.sky} />
      <Circle cx={227} cy={74} r={4} fill={artColors.sun} />
      <Transform x={76} y={40}>
        <Circle r={26} fill={artColors.shellShade} />
        <Circle r={22} fill={artColors.shell} />
        <Circle cy={-13} r={3} fill={artColors.leaf} />
        <CalmFace x={0} y={2} scale={0.68} />
        <Stroke d="M-34-10q-4 10 0 20M34-10q4 10 0 20" color={artColors.sun} />
      </Transform>
      <Box x={44} y={132} scale={0.9} />
      <Box x={290} y={134} color={artColors.lilac} />
      <Box x={292} y={91} scale={0.66} color={artColors.peach} />
      <Heart x={290} y={118} scale={0.7} color={artColors.white} />
    </>
  );
}
