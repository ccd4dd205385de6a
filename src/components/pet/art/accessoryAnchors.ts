import type { Placement } from '@/components/illustrations/shapes';
import type { PetAppearance } from '@/components/pet/petAppearance';
import type { AccessorySlot } from '@/data/accessories';

import { PROPORTIONS } from './Animal';

type Anchors = Record<AccessorySlot, Placement>;

const POT_ANCHORS: Anchors = {
  head: { x: 68, y: 110, scale: 0.72, rotation: -16 },
  eyes: { x: 100, y: 147, scale: 0.76 },
  neck: { x: 100, y: 170, scale: 0.9 },
  back: { x: 100, y: 152 },
};

const EGG_ANCHORS: Anchors = {
  head: { x: 100, y: 68, scale: 0.9 },
  eyes: { x: 100, y: 139, scale: 0.8 },
  neck: { x: 100, y: 165, scale: 1.05 },
  back: { x: 100, y: 145 },
};

export function getAccessoryAnchors({ species, stage }: PetAppearance): Anchors {
  if (species === 'plant') return POT_ANCHORS;
  if (stage === 'egg') return EGG_ANCHORS;
  const { headScale, chinY } = PROPORTIONS[stage];
  const eyeHeight = species === 'cat' ? 41 : 45;
  return {
    head: { x: 100, y: chinY - 84 * headScale, scale: headScale },
    eyes: { x: 100, y: chinY - eyeHeight * headScale, scale: headScale * 0.96 },
    neck: { x: 100, y: chinY - 1, scale: headScale * 0.95 },
    back: { x: 100, y: chinY + 22 * headScale, scale: headScale },
  };
}
