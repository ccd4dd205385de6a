import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { BlockedMemberCard } from '@/components/community/BlockedMemberCard';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { Schemas } from '@/logic/records';
import { BLOCKS_KEY } from '@/services/community/queryCache';

export function BlockedMembersPage(): ReactElement {
  const query = usePagedQuery<Schemas['Block']>({ queryKey: BLOCKS_KEY, path: '/blocks' });
  return (
    <Screen title="Blocked members" scrollable={false}>
      <PagedList
        query={query}
        getKey={(block) => block.blockedId}
        renderItem={(block) => <BlockedMemberCard block={block} />}
        loadingLabel="Loading blocked members"
        emptyState={
          <EmptyState
            illustration="community"
            title="You haven’t blocked anyone"
            message="If you’d rather not hear from someone, choose Block in the menu on their post or reply."
          />
        }
      />
    </Screen>
  );
}
