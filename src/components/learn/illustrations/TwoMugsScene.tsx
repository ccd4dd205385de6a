import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { CalmFace, Heart, Sparkle } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

import { Mug, SunPatch } from './sceneObjects';

export function TwoMugsScene(): ReactElement {
  return (
    <>
      <SunPatch x={58} width={204} />
      <G transform="matrix(-1 0 0 1 256 0)">
        <Mug x={128} y={134} scale={1.12} color={artColors.sky}>
          <CalmFace x={-2} y={-30} />
        </Mug>
      </G>
      <Mug x={208} y={134} color={artColors.shell}>
        <CalmFace x={-2} y={-30} />
      </Mug>
      <Stroke
        d="M124 60c-8-14 12-16 16-26M212 66c8-14-8-20-13-30"
        color={artColors.white}
        width={4}
      />
      <Heart x={169} y={32} scale={2} />
      <Sparkle x={56} y={44} />
      <Sparkle x={284} y={36} scale={0.8} />
      <Heart x={296} y={80} scale={0.8} rotation={14} color={artColors.blush} />
      <Heart x={36} y={84} scale={0.6} rotation={-14} color={artColors.blush} />
    </>
  );
}
