import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { Transform } from '@/components/illustrations/shapes';
import type { PetAppearance, PetExpression } from '@/components/pet/petAppearance';
import { ACCESSORIES, type AccessorySlot } from '@/data/accessories';
import { artColors } from '@/theme/artColors';

import { getAccessoryAnchors } from './accessoryAnchors';
import { ACCESSORY_ART } from './accessoryArt';
import { Cat } from './Cat';
import { Dog } from './Dog';
import { Plant } from './Plant';

export interface PetArtProps extends PetAppearance {
  expression?: PetExpression;
  hasShadow?: boolean;
}

export const PET_VIEW_BOX = '0 0 200 200';

const SPECIES_ART = { cat: Cat, dog: Dog, plant: Plant };

export function PetShadow(): ReactElement {
  return <Ellipse cx={100} cy={187} rx={52} ry={8} fill={artColors.ink} opacity={0.14} />;
}

/** The SVG elements of a pet and its accessories, in `PET_VIEW_BOX` coordinates. */
export function PetArt({
  species,
  stage,
  accessories = [],
  expression = 'awake',
  hasShadow = true,
}: PetArtProps): ReactElement {
  const SpeciesArt = SPECIES_ART[species];
  const anchors = getAccessoryAnchors({ species, stage });

  function renderSlot(slot: AccessorySlot): ReactElement | undefined {
    const accessory = ACCESSORIES.find(
      (candidate) => candidate.slot === slot && accessories.includes(candidate.id),
    );
    return accessory && <Transform {...anchors[slot]}>{ACCESSORY_ART[accessory.id]}</Transform>;
  }

  return (
    <>
      {hasShadow && <PetShadow />}
      {renderSlot('back')}
      <SpeciesArt stage={stage} expression={expression} />
      {renderSlot('neck')}
      {renderSlot('eyes')}
      {renderSlot('head')}
    </>
  );
}
