import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ChipGroup, type ChipOption } from '@/components/common/ChipGroup';
import { Screen } from '@/components/common/Screen';
import { FeedList } from '@/components/community/FeedList';
import { useContentMenu } from '@/hooks/community/useContentMenu';
import { useAccountStatus } from '@/hooks/useProfile';
import { CATEGORY_OPTIONS } from '@/logic/community/content';
import type { FeedFilter } from '@/logic/community/feed';

const FILTER_OPTIONS: readonly ChipOption<FeedFilter>[] = [
  { value: 'all', label: 'All' },
  ...CATEGORY_OPTIONS,
  { value: 'mine', label: 'My posts' },
];

function openComposer(): void {
  router.navigate('/community/compose');
}

export function CommunityPage(): ReactElement {
  const [filter, setFilter] = useState<FeedFilter>('all');
  const { suspended } = useAccountStatus();
  const { openMenu, menu } = useContentMenu();

  return (
    <Screen
      title="Community"
      largeTitle
      scrollable={false}
      actions={
        !suspended && (
          <Button variant="tonal" icon="create-outline" label="Share" onPress={openComposer} />
        )
      }
      header={
        <ChipGroup
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
          scrollable
        />
      }
    >
      <FeedList key={filter} filter={filter} onCompose={openComposer} onOpenMenu={openMenu} />
      {menu}
    </Screen>
  );
}
