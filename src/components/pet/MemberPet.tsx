import type { ComponentProps, ReactElement } from 'react';

import { usePet } from '@/hooks/useProfile';
import { useProgress } from '@/hooks/useProgress';

import { AnimatedPet } from './AnimatedPet';
import type { PetAppearance } from './petAppearance';

type MemberPetProps = Omit<ComponentProps<typeof AnimatedPet>, keyof PetAppearance>;

/** The signed-in member's pet at its current stage. */
export function MemberPet(props: MemberPetProps): ReactElement {
  const { species, accessories } = usePet();
  const { stage } = useProgress();
  return <AnimatedPet {...props} species={species} stage={stage} accessories={accessories} />;
}
