import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { COMMUNITY_KEY } from '@/services/community/queryCache';
import type { ModerationAction } from '@/services/moderation/requests';

import { ActionCard } from './ActionCard';

export function ActionList(): ReactElement {
  const query = usePagedQuery<ModerationAction>({
    queryKey: [...COMMUNITY_KEY, 'moderationActions'],
    path: '/moderation/actions',
  });
  return (
    <PagedList
      query={query}
      getKey={(action) => action.id}
      renderItem={(action) => <ActionCard action={action} />}
      loadingLabel="Loading history"
      emptyState={
        <EmptyState
          illustration="calendar"
          title="No decisions yet"
          message="Every moderator’s decisions are listed here, and each one can be undone."
        />
      }
    />
  );
}
