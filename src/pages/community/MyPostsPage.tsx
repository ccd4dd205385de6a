import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { FeedList } from '@/components/community/FeedList';

export function MyPostsPage(): ReactElement {
  return (
    <Screen title="My posts" scrollable={false}>
      <FeedList filter="mine" />
    </Screen>
  );
}
