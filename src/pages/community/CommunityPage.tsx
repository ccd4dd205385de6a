import { type ReactElement, useState } from 'react';

import { ChipGroup, type ChipOption } from '@/components/common/ChipGroup';
import { Screen } from '@/components/common/Screen';
import { FeedList } from '@/components/community/FeedList';
import { MyPostsButton } from '@/components/community/MyPostsButton';
import { ShareButton } from '@/components/community/ShareButton';
import { CATEGORY_OPTIONS } from '@/logic/community/content';
import type { FeedFilter } from '@/logic/community/feed';

const FILTER_OPTIONS: readonly ChipOption<FeedFilter>[] = [
  { value: 'all', label: 'All' },
  ...CATEGORY_OPTIONS,
];

export function CommunityPage(): ReactElement {
  const [filter, setFilter] = useState<FeedFilter>('all');

  return (
    <Screen
      title="Community"
      largeTitle
      scrollable={false}
      actions={
        <>
          <MyPostsButton />
          <ShareButton filter={filter} />
        </>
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
      <FeedList key={filter} filter={filter} />
    </Screen>
  );
}
