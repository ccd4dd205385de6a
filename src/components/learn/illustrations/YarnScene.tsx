import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { CalmFace, Heart, Sparkle, Transform } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

import { FloorShadow, SunPatch } from './sceneObjects';

export function YarnScene(): ReactElement {
  return (
    <>
      <SunPatch x={22} width={128} />
      <Stroke
        d="M112 116c44 12 78-22 62-52s-50 4-22 24 72 0 62-30-40 0-14 22 40 24 56 8 22-16 34-18"
        color={artColors.orchid}
        width={4}
      />
      <Transform x={86} y={132}>
        <FloorShadow radius={42} />
        <Stroke d="M-10-60l-26-46M6-60l22-50" color={artColors.woodShade} width={5} />
        <Circle cx={-36} cy={-106} r={6} fill={artColors.sun} />
        <Circle cx={28} cy={-110} r={6} fill={artColors.sun} />
        <Circle cy={-44} r={44} fill={artColors.pink} />
        <Stroke
          d="M-38-60q30-22 62-16M-22-78q14-6 28-6M-34-20q34 16 68-2M-18-7q18 4 36 0M32-66q8 14 7 28"
          color={artColors.orchid}
          opacity={0.55}
        />
        <CalmFace x={-1} y={-44} />
      </Transform>
      <Heart x={296} y={60} scale={1.6} rotation={14} />
      <Sparkle x={262} y={30} />
      <Sparkle x={314} y={96} scale={0.6} />
    </>
  );
}
