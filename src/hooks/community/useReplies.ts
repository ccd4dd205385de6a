import { sortBy } from '@/logic/collections';
import type { Reply } from '@/logic/community/content';
import {
  flattenPages,
  type PagedData,
  removeDuplicateItems,
} from '@/services/community/pagination';
import { getRepliesKey } from '@/services/community/queryCache';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';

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
