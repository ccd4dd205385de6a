import type { Category, Post } from './content';

export type FeedFilter = Category | 'all' | 'mine';

export function matchesFilter(post: Post, filter: FeedFilter): boolean {
  if (filter === 'mine') return post.isOwn;
  return post.status === 'visible' && (filter === 'all' || filter === post.category);
}

/**
 * Omits other members' posts that were created after `cutoff`, so that the list does not move
 * while it is being read. It omits nothing if the result would be empty.
 */
export function omitNewPosts(posts: Post[], cutoff: string | null): Post[] {
  if (cutoff === null) return posts;
  const remainingPosts = posts.filter((post) => post.isOwn || post.createdAt <= cutoff);
  return remainingPosts.length > 0 ? remainingPosts : posts;
}
