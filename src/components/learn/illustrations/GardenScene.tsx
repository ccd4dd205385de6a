import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { CalmFace, Flower, Sprout, Sun, Transform } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

import { Pot, SunPatch } from './sceneObjects';

export function GardenScene(): ReactElement {
  return (
    <>
      <SunPatch x={120} width={186} />
      <Sun x={190} y={30} scale={0.8} />
      <Transform x={56} y={84} rotation={20}>
        <Stroke d="M-26-42c-26-4-26 32 0 30M24-14l30-26" color={artColors.blue} width={8} />
        <Stroke d="M49-48l12 14" color={artColors.sky} width={8} />
        <Rect x={-30} y={-54} width={60} height={54} rx={13} fill={artColors.sky} />
        <CalmFace x={0} y={-28} scale={0.9} />
      </Transform>
      <Stroke d="M134 66l4 5M132 78l2 6M145 78l3 6" color={artColors.blue} />
      <Sprout x={150} y={114} scale={0.36} />
      <Pot x={150} y={134} scale={0.44} />
      <Sprout x={206} y={104} scale={0.62} />
      <Pot x={206} y={134} scale={0.58} />
      <Stroke d="M278 92V44" color={artColors.stem} width={5} />
      <Sprout x={278} y={106} scale={0.74} />
      <Flower x={278} y={38} scale={0.76} />
      <Pot x={278} y={135} scale={0.76}>
        <CalmFace x={0} y={-22} scale={0.9} />
      </Pot>
    </>
  );
}
