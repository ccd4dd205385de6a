import type { Post } from '@/logic/community/content';
import { defineLocalValue } from '@/storage/localValues';
import type { RecordStore } from '@/storage/recordStore';

const MAX_OFFLINE_POST_COUNT = 20;

const offlinePostsValue = defineLocalValue<Post[]>('offlineCommunityPosts', []);

export function listOfflinePosts(store: RecordStore): Post[] {
  return store.getLocalValue(offlinePostsValue);
}

export function saveOfflinePosts(store: RecordStore, posts: Post[]): void {
  store.setLocalValue(offlinePostsValue, posts.slice(0, MAX_OFFLINE_POST_COUNT));
}

export function evictOfflinePosts(store: RecordStore, shouldEvict: (post: Post) => boolean): void {
  const remainingPosts = listOfflinePosts(store).filter((post) => !shouldEvict(post));
  saveOfflinePosts(store, remainingPosts);
}
