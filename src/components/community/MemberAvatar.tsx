import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { PetAvatar } from '@/components/pet/PetAvatar';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import type { Schemas } from '@/logic/records';

/** `pet` is null for a deleted member. */
export function MemberAvatar({ pet }: { pet: Schemas['MemberPet'] | null }): ReactNode {
  // With large text, the name beside the avatar needs its width.
  if (useHasLargeText()) return null;
  return pet ? <PetAvatar {...pet} /> : <IconTile icon="person" size={44} />;
}
