import type { ReactElement } from 'react';

import { AnimatedPet } from '@/components/pet/AnimatedPet';
import { usePet } from '@/hooks/useProfile';
import { useProgress } from '@/hooks/useProgress';

/** The member's pet at its current stage, as a decoration. */
export function MemberPet({ size, resting }: { size: number; resting?: boolean }): ReactElement {
  const { species, accessories } = usePet();
  const { stage } = useProgress();
  return (
    <AnimatedPet
      species={species}
      stage={stage}
      accessories={accessories}
      size={size}
      resting={resting}
    />
  );
}
