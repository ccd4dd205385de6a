import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

export function RecordNotFoundScreen({ noun }: { noun: 'room' | 'photo' }): ReactElement {
  return (
    <Screen title="Rooms">
      <EmptyState
        illustration="search"
        title={`This ${noun} is no longer here`}
        message="It may have been deleted, on this phone or another."
        action={{ label: 'Go to Rooms', onPress: () => router.dismissTo('/rooms') }}
      />
    </Screen>
  );
}
