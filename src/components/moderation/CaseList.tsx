import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { COMMUNITY_KEY } from '@/services/community/queryCache';
import type { ModerationCase } from '@/services/moderation/requests';

import { CaseCard } from './CaseCard';

export function CaseList(): ReactElement {
  const query = usePagedQuery<ModerationCase>({
    queryKey: [...COMMUNITY_KEY, 'moderationCases'],
    path: '/moderation/cases',
  });
  return (
    <PagedList
      query={query}
      getKey={(moderationCase) => moderationCase.id}
      renderItem={(moderationCase) => <CaseCard moderationCase={moderationCase} />}
      loadingLabel="Loading reports"
      emptyState={
        <EmptyState
          illustration="moderation"
          title="Nothing is waiting"
          message="Thank you for looking after the community. We’ll e-mail you when a report arrives."
        />
      }
    />
  );
}
