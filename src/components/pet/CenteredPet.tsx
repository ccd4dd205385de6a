import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { PetStage } from '@/logic/levels';

import { PetArt, type PetArtProps } from './art/PetArt';

const VIEW_BOXES: Record<PetStage, string> = {
  egg: '10 32 180 180',
  baby: '10 30 180 180',
  young: '2 14 196 196',
  adult: '-12 -8 224 224',
};

/** A static pet without a shadow, framed so that every stage fills a circle of diameter `size`. */
export function CenteredPet({ size, ...artProps }: PetArtProps & { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOXES[artProps.stage]} aria-hidden>
      <PetArt {...artProps} hasShadow={false} />
    </Svg>
  );
}
