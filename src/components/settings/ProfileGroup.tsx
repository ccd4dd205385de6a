import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { TimeZoneRow } from '@/components/profile/TimeZoneRow';
import { usePet, useProfile } from '@/hooks/useProfile';
import { useRecordStore } from '@/hooks/useRecords';
import { displayNameSchema, petNameSchema } from '@/logic/profile';

import { NameRow } from './NameRow';

export function ProfileGroup(): ReactElement {
  const store = useRecordStore();
  const profile = useProfile();
  const pet = usePet();
  return (
    <ListGroup title="You and your pet">
      <NameRow
        icon="person"
        pastel="rose"
        title="Display name"
        name={profile.displayName}
        draftKey="displayName"
        schema={displayNameSchema}
        onSave={(displayName) => store.updateRecord('profile', profile.id, { displayName })}
      />
      <NameRow
        icon={pet.species === 'plant' ? 'leaf' : 'paw'}
        pastel="peach"
        title="Pet name"
        name={pet.name}
        draftKey="petName"
        schema={petNameSchema}
        onSave={(name) => store.updateRecord('pet', pet.id, { name })}
      />
      <TimeZoneRow
        value={profile.timezone}
        onChange={(timezone) => store.updateRecord('profile', profile.id, { timezone })}
      />
    </ListGroup>
  );
}
