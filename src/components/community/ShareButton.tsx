import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';
import { useAccountStatus } from '@/hooks/useProfile';
import type { FeedFilter } from '@/logic/community/feed';

import { openComposer } from './openComposer';

export function ShareButton({ filter }: { filter: FeedFilter }): ReactNode {
  const { suspended } = useAccountStatus();
  const ButtonComponent = useIsNarrowLayout() ? IconButton : Button;
  if (suspended) return null;
  return (
    <ButtonComponent
      variant="tonal"
      icon="create-outline"
      label="Share"
      onPress={() => openComposer(filter)}
    />
  );
}
