import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastProvider';
import { useApi } from '@/hooks/useMember';
import { getErrorMessage } from '@/services/api/errors';
import { updateCachedPost } from '@/services/community/queryCache';
import { setHeart } from '@/services/community/requests';

/** Returns a function that sets the member's heart at once, and rolls it back on failure. */
export function useHeart(postId: string): (isHearted: boolean) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  function cacheHeart(isHearted: boolean): void {
    updateCachedPost(queryClient, postId, (post) => ({
      isHearted,
      heartCount: post.heartCount + Number(isHearted) - Number(post.isHearted),
    }));
  }

  return useMutation({
    // Requests in one scope run in order, so the last of several quick taps wins.
    scope: { id: `heart:${postId}` },
    mutationFn: (isHearted: boolean) => setHeart(api, postId, isHearted),
    onMutate: cacheHeart,
    onError: (error, isHearted) => {
      cacheHeart(!isHearted);
      showToast(getErrorMessage(error, { not_found: 'This post is no longer available.' }));
    },
  }).mutate;
}
