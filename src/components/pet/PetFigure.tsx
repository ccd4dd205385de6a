import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { PET_VIEW_BOX, PetArt, type PetArtProps } from './art/PetArt';

/** A static, decorative pet. */
export const PetFigure = memo(function PetFigure({
  size,
  ...artProps
}: PetArtProps & { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={PET_VIEW_BOX} aria-hidden>
      <PetArt {...artProps} />
    </Svg>
  );
});
