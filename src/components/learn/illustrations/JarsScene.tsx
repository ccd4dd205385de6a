import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { CalmFace, Sparkle, Sun, Transform } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

import { Jar, SunPatch } from './sceneObjects';

export function JarsScene(): ReactElement {
  return (
    <>
      <SunPatch x={100} width={124} />
      <Sun x={44} y={36} />
      <Jar x={36} y={128} scale={0.48} color={artColors.leaf} />
      <Jar x={80} y={130} scale={0.66} color={artColors.sun} />
      <Transform x={204} y={128} rotation={-14}>
        <Stroke d="M0-116v108c0 12 15 12 15 0" color={artColors.brown} width={4} />
        <Path
          d="M-62-74c6-52 118-52 124 0q-20-12-41 0-21-12-42 0-21-12-41 0z"
          fill={artColors.violet}
        />
        <Path d="M-21-74q2-30 21-39 19 9 21 39-21-12-42 0z" fill={artColors.lilac} />
      </Transform>
      <Jar x={160} y={135} scale={0.92}>
        <CalmFace x={0} y={-30} />
      </Jar>
      <Jar x={262} y={130} scale={0.62} color={artColors.clayShade} />
      <Jar x={306} y={128} scale={0.46} color={artColors.blue} />
      <Sparkle x={292} y={44} />
    </>
  );
}
