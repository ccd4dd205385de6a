import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { CalmFace, Transform } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

export function WaveScene(): ReactElement {
  return (
    <>
      <Circle cx={282} cy={42} r={23} fill={artColors.sun} />
      <Stroke d="M275 33v18M289 33v18" color={artColors.white} width={6} />
      <Path
        d="M0 96c22-6 30-58 70-58 20 0 30 14 27 26-14-8-26 2-22 18 6 26 60 26 100 26h165v42H0z"
        fill={artColors.blue}
      />
      <Stroke d="M38 66q16-26 44-18" color={artColors.skyLight} width={5} />
      <Circle cx={108} cy={54} r={4} fill={artColors.sky} />
      <Circle cx={112} cy={70} r={2.5} fill={artColors.sky} />
      <Transform x={190} y={124} rotation={5}>
        <Stroke d="M-17-72c0-34 34-34 34 0" color={artColors.brown} width={5} />
        <Path d="M-31-76h62q5 0 6 6l6 70h-86l6-70q1-6 6-6z" fill={artColors.peach} />
        <Circle cx={-17} cy={-67} r={3} fill={artColors.brown} />
        <Circle cx={17} cy={-67} r={3} fill={artColors.brown} />
        <CalmFace x={0} y={-42} />
      </Transform>
      <Path d="M0 120q28-14 56 0t56 0 58-2 56 0 58 0 56 0v32H0z" fill={artColors.sky} />
      <Stroke
        d="M40 138q10-5 20 0M150 137q10-5 20 0M270 138h26"
        color={artColors.white}
        opacity={0.7}
      />
    </>
  );
}
