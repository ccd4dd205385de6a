import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
  offline?: boolean;
  secondaryAction?: ButtonAction;
  compact?: boolean;
}

export function ErrorState({
  onRetry,
  offline = false,
  title = offline ? 'You’re offline' : 'That didn’t work',
  ...emptyStateProps
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <EmptyState
      {...emptyStateProps}
      illustration={offline ? 'offline' : 'error'}
      title={title}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
