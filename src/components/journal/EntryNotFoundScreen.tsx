import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

export function EntryNotFoundScreen(): ReactElement {
  return (
    <Screen title="Journal entry">
      <EmptyState
        illustration="journal"
        title="This entry is no longer here"
        message="It may have been deleted, on this phone or another."
        action={{ label: 'Open my journal', onPress: () => router.dismissTo('/journal') }}
      />
    </Screen>
  );
}
