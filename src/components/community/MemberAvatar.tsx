import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { PetAvatar } from '@/components/pet/PetAvatar';
import type { Schemas } from '@/logic/records';

/** `pet` is null for a deleted member. */
export function MemberAvatar({ pet }: { pet: Schemas['MemberPet'] | null }): ReactElement {
  return pet ? <PetAvatar {...pet} /> : <IconTile icon="person" size={44} />;
}
