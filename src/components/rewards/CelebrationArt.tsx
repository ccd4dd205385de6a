import type { ReactElement } from 'react';

import { CenteredPet } from '@/components/pet/CenteredPet';
import { usePet } from '@/hooks/useProfile';
import { useProgress } from '@/hooks/useProgress';
import { getPetStage } from '@/logic/levels';
import { addWornAccessory } from '@/logic/rewards/accessories';
import type { Celebration } from '@/logic/rewards/celebrations';

import { BadgeMedal } from './BadgeMedal';
import { RevealAnimation } from './RevealAnimation';

export function CelebrationArt({ celebration }: { celebration: Celebration }): ReactElement {
  const { species, accessories } = usePet();
  const { stage } = useProgress();
  const petProps = { species, accessories, stage, size: 160 };

  switch (celebration.kind) {
    case 'levelUp':
      return (
        <RevealAnimation>
          <CenteredPet {...petProps} expression="happy" />
        </RevealAnimation>
      );
    case 'growth':
      return (
        <RevealAnimation
          previousContent={<CenteredPet {...petProps} stage={celebration.previousStage} />}
        >
          <CenteredPet {...petProps} stage={getPetStage(celebration.level)} />
        </RevealAnimation>
      );
    case 'badge':
      return (
        <RevealAnimation>
          <BadgeMedal badgeId={celebration.badgeId} size={132} />
        </RevealAnimation>
      );
    case 'accessory':
      return (
        <RevealAnimation>
          <CenteredPet
            {...petProps}
            accessories={addWornAccessory(accessories, celebration.accessoryId)}
            expression="happy"
          />
        </RevealAnimation>
      );
  }
}
