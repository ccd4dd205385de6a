import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { sortBy } from '@/logic/collections';
import type { Reply } from '@/logic/community/content';
import { flattenPages, removeDuplicateItems, type PagedData } from '@/services/api/pagination';
import { getRepliesKey } from '@/services/community/queryCache';

function selectReplies(data: PagedData<Reply>): Reply[] {
  return sortBy(removeDuplicateItems(flattenPages(data)), (reply) => reply.createdAt);
}

export function useReplies(postId: string): PagedQuery<Reply> {
  return usePagedQuery({
    queryKey: getRepliesKey(postId),
    path: `/posts/${postId}/replies`,
    selectItems: selectReplies,
  });
}
