import { useEffect, useMemo, useState } from 'react';

import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useRecordStore } from '@/hooks/useRecords';
import { sortBy } from '@/logic/collections';
import type { Post } from '@/logic/community/content';
import { omitNewPosts, type FeedFilter } from '@/logic/community/feed';
import { flattenPages, removeDuplicateItems, type PagedData } from '@/services/api/pagination';
import type { operations } from '@/services/api/schema.generated';
import { listOfflinePosts, saveOfflinePosts } from '@/services/community/offlinePosts';
import { getFeedKey } from '@/services/community/queryCache';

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

export function useFeedQuery(filter: FeedFilter): PagedQuery<Post> {
  const store = useRecordStore();
  return usePagedQuery({
    queryKey: getFeedKey(filter),
    path: '/posts',
    params: getFeedParams(filter),
    initialItems: filter === 'all' ? listOfflinePosts(store) : undefined,
    selectItems: selectPosts,
  });
}

/** `filter` must not change while the calling component is mounted. */
export function useFeed(filter: FeedFilter): Feed {
  const store = useRecordStore();
  const query = useFeedQuery(filter);
  const { data: loadedPosts, isFetchedAfterMount } = query;

  useEffect(() => {
    if (filter === 'all' && loadedPosts) saveOfflinePosts(store, loadedPosts);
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
