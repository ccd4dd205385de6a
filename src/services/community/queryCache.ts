import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Content, Post, Reply } from '@/logic/community/content';
import { matchesFilter, type FeedFilter } from '@/logic/community/feed';
import type { ApiClient } from '@/services/api/client';
import { flattenPages, mapPages, upsertItem, type PagedData } from '@/services/api/pagination';

import { fetchPost } from './requests';

export const COMMUNITY_KEY = ['community'];
export const BLOCKS_KEY = [...COMMUNITY_KEY, 'blocks'];
export const NOTICES_KEY = [...COMMUNITY_KEY, 'notices'];
const FEEDS_KEY = [...COMMUNITY_KEY, 'feed'];
const REPLIES_KEY = [...COMMUNITY_KEY, 'replies'];

export function getFeedKey(filter: FeedFilter): QueryKey {
  return [...FEEDS_KEY, filter];
}

export function getPostKey(postId: string): QueryKey {
  return [...COMMUNITY_KEY, 'post', postId];
}

export function getRepliesKey(postId: string): QueryKey {
  return [...REPLIES_KEY, postId];
}

function listCachedFeeds(queryClient: QueryClient): [QueryKey, PagedData<Post> | undefined][] {
  return queryClient.getQueriesData<PagedData<Post>>({ queryKey: FEEDS_KEY });
}

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return (
    queryClient.getQueryData<Post | null>(getPostKey(postId)) ??
    listCachedFeeds(queryClient)
      .flatMap(([, feed]) => flattenPages(feed))
      .find((post) => post.id === postId)
  );
}

/** Puts `post` in each cached feed that it belongs to, and removes it from the others. */
export function cachePost(queryClient: QueryClient, postId: string, post: Post | null): void {
  queryClient.setQueryData(getPostKey(postId), post);
  for (const [feedKey, feed] of listCachedFeeds(queryClient)) {
    if (!feed) continue;
    const updatedFeed =
      post && matchesFilter(post, feedKey.at(-1) as FeedFilter)
        ? upsertItem(feed, post)
        : mapPages(feed, (posts) => posts.filter(({ id }) => id !== postId));
    queryClient.setQueryData(feedKey, updatedFeed);
  }
}

export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  getChanges: (post: Post) => Partial<Post>,
): void {
  function applyChanges(post: Post): Post {
    return post.id === postId ? { ...post, ...getChanges(post) } : post;
  }
  queryClient.setQueryData<Post | null>(getPostKey(postId), (post) => post && applyChanges(post));
  queryClient.setQueriesData<PagedData<Post>>(
    { queryKey: FEEDS_KEY },
    (feed) => feed && mapPages(feed, (posts) => posts.map(applyChanges)),
  );
}

export function cacheReply(queryClient: QueryClient, reply: Reply): void {
  queryClient.setQueryData<PagedData<Reply>>(
    getRepliesKey(reply.postId),
    (replies) => replies && upsertItem(replies, reply),
  );
}

/** Also covers the lists that are not on screen, which `refetchCommunity` only marks as stale. */
export function evictCachedContent(
  queryClient: QueryClient,
  shouldEvict: (content: Content) => boolean,
): void {
  for (const queryKey of [FEEDS_KEY, REPLIES_KEY]) {
    queryClient.setQueriesData<PagedData<Content>>(
      { queryKey },
      (list) => list && mapPages(list, (items) => items.filter((item) => !shouldEvict(item))),
    );
  }
}

export function refetchCommunity(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY });
}

/** Updates one post with one request. A refetch of a feed would request every loaded page. */
export async function refetchPost(
  queryClient: QueryClient,
  api: ApiClient,
  postId: string,
): Promise<void> {
  try {
    cachePost(queryClient, postId, await fetchPost(api, postId));
  } catch {
    // The queries on screen then either recover or show the error.
    await refetchCommunity(queryClient);
  }
}
