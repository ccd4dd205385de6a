import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CenteredScreen } from '@/components/app/CenteredScreen';
import { EmptyState } from '@/components/common/EmptyState';

export function NotFoundPage(): ReactElement {
  return (
    <CenteredScreen>
      <EmptyState
        illustration="search"
        title="We couldn’t find that page"
        message="The link may be out of date."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </CenteredScreen>
  );
}
