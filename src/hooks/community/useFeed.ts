import { useEffect, useMemo, useState } from 'react';

import { useRecordStore } from '@/hooks/useRecords';
import { sortBy } from '@/logic/collections';
import type { Post } from '@/logic/community/content';
import { type FeedFilter, omitNewPosts } from '@/logic/community/feed';
import type { operations } from '@/services/api/schema.generated';
import {
  flattenPages,
  type PagedData,
  removeDuplicateItems,
} from '@/services/community/pagination';
import { getFeedKey } from '@/services/community/queryCache';
import { defineLocalValue } from '@/storage/localValues';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const OFFLINE_POST_COUNT = 20;

const offlinePostsValue = defineLocalValue<Post[]>('offlineCommunityPosts', []);

interface Feed {
  query: PagedQuery<Post>;
  /** Excludes posts that arrived after the feed was loaded, until `showNewPosts` is called. */
  posts: Post[];
  hasNewPosts: boolean;
  showNewPosts: () => void;
}

function getFeedParams(filter: FeedFilter): operations['listPosts']['parameters']['query'] {
  if (filter === 'all') return {};
  return filter === 'mine' ? { mine: true } : { category: filter };
}

function selectPosts(data: PagedData<Post>): Post[] {
  return sortBy(removeDuplicateItems(flattenPages(data)), (post) => post.createdAt, 'descending');
}

/** `filter` must not change while the calling component is mounted. */
export function useFeed(filter: FeedFilter): Feed {
  const store = useRecordStore();
  const query = usePagedQuery({
    queryKey: getFeedKey(filter),
    path: '/posts',
    params: getFeedParams(filter),
    initialItems: filter === 'all' ? store.getLocalValue(offlinePostsValue) : undefined,
    selectItems: selectPosts,
  });
  const { data: loadedPosts, isFetchedAfterMount } = query;

  useEffect(() => {
    if (filter === 'all' && loadedPosts) {
      store.setLocalValue(offlinePostsValue, loadedPosts.slice(0, OFFLINE_POST_COUNT));
    }
  }, [filter, loadedPosts, store]);

  const [cutoff, setCutoff] = useState<string | null>(null);
  const newestPost = loadedPosts?.[0];
  if (cutoff === null && isFetchedAfterMount && newestPost) setCutoff(newestPost.createdAt);
  const posts = useMemo(() => omitNewPosts(loadedPosts ?? [], cutoff), [loadedPosts, cutoff]);

  return {
    query,
    posts,
    hasNewPosts: posts.length < (loadedPosts?.length ?? 0),
    showNewPosts: () => setCutoff(null),
  };
}
