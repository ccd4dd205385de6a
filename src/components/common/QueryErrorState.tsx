import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';

import { ErrorState } from './ErrorState';

interface QueryErrorStateProps {
  query: { error: unknown; refetch: () => unknown };
  compact?: boolean;
}

export function QueryErrorState({ query, compact }: QueryErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ErrorState
      offline={!isOnline}
      message={isOnline ? getErrorMessage(query.error) : 'This will load when you’re connected.'}
      onRetry={() => query.refetch()}
      compact={compact}
    />
  );
}
