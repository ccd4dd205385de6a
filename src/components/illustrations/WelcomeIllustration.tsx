import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { PetArt } from '@/components/pet/art/PetArt';
import { artColors } from '@/theme/artColors';

import { Transform } from './shapes';

export function WelcomeIllustration({ width = 320 }: { width?: number }): ReactElement {
  return (
    <Svg width={width} height={width * 0.7} viewBox="0 0 320 224" aria-hidden>
      <Circle cx={160} cy={102} r={100} fill={artColors.sunLight} />
      <Path d="M38 174h281l-36 46H1z" fill={artColors.sunPatch} />
      <Transform x={2} y={82} scale={0.64}>
        <PetArt species="dog" stage="young" />
      </Transform>
      <Transform x={197} y={76} scale={0.68}>
        <PetArt species="plant" stage="young" />
      </Transform>
      <Transform x={66} y={37} scale={0.92}>
        <PetArt species="cat" stage="adult" accessories={['scarf']} />
      </Transform>
    </Svg>
  );
}
