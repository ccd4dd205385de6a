import type { ReactElement } from 'react';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

interface PermissionDeniedProps {
  illustration: 'camera' | 'photos' | 'reminder' | 'lock';
  title: string;
  message: string;
  onOpenSettings: () => void;
  secondaryAction?: ButtonAction;
  compact?: boolean;
}

export function PermissionDenied({
  onOpenSettings,
  ...emptyStateProps
}: PermissionDeniedProps): ReactElement {
  return (
    <EmptyState
      {...emptyStateProps}
      action={{ label: 'Open settings', icon: 'settings-outline', onPress: onOpenSettings }}
    />
  );
}
