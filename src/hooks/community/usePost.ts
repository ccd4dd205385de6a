import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/hooks/useMember';
import type { Post } from '@/logic/community/content';
import { findCachedPost, getPostKey, updateCachedPost } from '@/services/community/queryCache';
import { fetchPost, markRepliesRead } from '@/services/community/requests';

/** Queries the open post and marks its replies as read. `data` is null if it is unavailable. */
export function usePost(postId: string): UseQueryResult<Post | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery<Post | null>({
    queryKey: getPostKey(postId),
    queryFn: () => fetchPost(api, postId),
    initialData: () => findCachedPost(queryClient, postId),
    initialDataUpdatedAt: 0,
  });

  // After a failure the post stays marked, and opening it again repeats the request.
  const { mutate: clearUnreadMark } = useMutation({
    mutationFn: () => markRepliesRead(api, postId),
    onSuccess: () => updateCachedPost(queryClient, postId, () => ({ hasUnreadReplies: false })),
  });
  const hasUnreadReplies = query.data?.hasUnreadReplies;
  useEffect(() => {
    if (hasUnreadReplies) clearUnreadMark();
  }, [hasUnreadReplies, clearUnreadMark]);

  return query;
}
