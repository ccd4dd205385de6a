import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { CalmFace, Sparkle, Transform } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

import { FloorShadow, Mug, SunPatch } from './sceneObjects';

export function ArmchairScene(): ReactElement {
  return (
    <>
      <SunPatch x={70} width={150} />
      <Stroke
        d="M236 88V48a33 33 0 0 1 66 0v40z"
        color={artColors.white}
        width={5}
        fill={artColors.sunLight}
      />
      <Circle cx={284} cy={40} r={9} fill={artColors.sun} />
      <Stroke d="M269 16v72M236 56h66" color={artColors.white} width={4} />
      <Transform x={156} y={134}>
        <FloorShadow radius={58} />
        <Stroke d="M-38-12l-3 11M38-12l3 11" color={artColors.brown} width={7} />
        <Rect x={-42} y={-106} width={84} height={84} rx={28} fill={artColors.leafLight} />
        <Rect x={-46} y={-34} width={92} height={24} rx={8} fill={artColors.leaf} />
        <Rect x={-40} y={-44} width={80} height={19} rx={9} fill={artColors.mint} />
        <Rect x={-58} y={-58} width={23} height={48} rx={11} fill={artColors.leaf} />
        <Rect x={35} y={-58} width={23} height={48} rx={11} fill={artColors.leaf} />
        <CalmFace x={0} y={-74} />
      </Transform>
      <Transform x={58} y={128}>
        <FloorShadow radius={24} />
        <Stroke d="M-9-34l-7 33M9-34l7 33" color={artColors.woodShade} width={5} />
        <Rect x={-26} y={-41} width={52} height={9} rx={4.5} fill={artColors.wood} />
        <Mug x={-2} y={-41} scale={0.34} color={artColors.orchid} />
        <Stroke d="M-6-67q-4-5 0-9t0-9M3-67q-4-5 0-9" color={artColors.white} />
      </Transform>
      <Sparkle x={98} y={30} />
      <Sparkle x={214} y={22} scale={0.6} />
    </>
  );
}
