import { router } from 'expo-router';

import { parseCategory } from '@/logic/community/content';
import type { FeedFilter } from '@/logic/community/feed';

/** Opens the post composer. The category of `filter`, if it has one, is the default. */
export function openComposer(filter: FeedFilter): void {
  router.navigate({ pathname: '/community/compose', params: { category: parseCategory(filter) } });
}
