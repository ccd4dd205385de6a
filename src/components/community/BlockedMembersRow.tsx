import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';

export function BlockedMembersRow(): ReactElement {
  return (
    <ListRow
      title="Blocked members"
      icon="eye-off"
      pastel="lilac"
      onPress={() => router.navigate('/community/blocked')}
    />
  );
}
