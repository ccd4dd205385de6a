import { focusManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useMember } from '@/hooks/useMember';
import { useServices } from '@/hooks/useServices';
import type { ApiClient } from '@/services/api/client';
import { flattenPages } from '@/services/api/pagination';
import { type FeedEvent, subscribeToFeedEvents } from '@/services/community/feedSocket';
import { evictOfflinePosts } from '@/services/community/offlinePosts';
import {
  findCachedPost,
  getRepliesKey,
  NOTICES_KEY,
  refetchCommunity,
  refetchPost,
} from '@/services/community/queryCache';

function applyFeedEvent(queryClient: QueryClient, api: ApiClient, event: FeedEvent): void {
  if (event.type === 'ready') {
    void refetchCommunity(queryClient);
    return;
  }
  if (event.type === 'post.created' || findCachedPost(queryClient, event.postId)) {
    void refetchPost(queryClient, api, event.postId);
  }
  if (event.type === 'reply.created' || event.type === 'reply.hidden') {
    void queryClient.invalidateQueries({ queryKey: getRepliesKey(event.postId) });
  }
  // A dismissal removes the author's notice and arrives as a `created` event.
  const hasNotice = flattenPages(queryClient.getQueryData(NOTICES_KEY)).length > 0;
  if (hasNotice || event.type === 'post.hidden' || event.type === 'reply.hidden') {
    void queryClient.invalidateQueries({ queryKey: NOTICES_KEY });
  }
}

/** Applies realtime events to the query cache while a community screen is in the foreground. */
export function FeedSubscription(): null {
  const services = useServices();
  const { api, store, token } = useMember();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isCommunityOpen = usePathname().startsWith('/community');
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isActive = isOnline && isCommunityOpen && isForeground;

  useEffect(() => {
    if (!isActive) return;
    return subscribeToFeedEvents(services, token, (event) => {
      if (event.type === 'post.hidden') evictOfflinePosts(store, ({ id }) => id === event.postId);
      applyFeedEvent(queryClient, api, event);
    });
  }, [isActive, services, token, queryClient, api, store]);

  return null;
}
