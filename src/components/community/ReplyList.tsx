import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import type { FlatList } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useReplies } from '@/hooks/community/useReplies';
import { useApi } from '@/hooks/useMember';
import type { Content, Post, Reply } from '@/logic/community/content';
import { refetchPost } from '@/services/community/queryCache';

import { ContentCard } from './ContentCard';
import { PostActions } from './PostActions';

interface ReplyListProps {
  post: Post;
  listRef: Ref<FlatList<Reply>>;
  onOpenMenu: (content: Content) => void;
  onPressReply: () => void;
}

function describeEmptyList(post: Post): { title: string; message?: string } {
  // `replyCount` is the same for every member, so it includes the replies of blocked ones.
  if (post.replyCount > 0) {
    return { title: 'No replies to show', message: 'We leave out anyone you’ve blocked.' };
  }
  if (post.status === 'hidden') return { title: 'No replies' };
  return {
    title: 'No replies yet',
    message: post.isOwn
      ? 'They’ll appear here as they arrive.'
      : 'A few kind words can mean a lot.',
  };
}

/** A post in full, followed by its replies. */
export function ReplyList({
  post,
  listRef,
  onOpenMenu,
  onPressReply,
}: ReplyListProps): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useReplies(post.id);

  return (
    <PagedList
      ref={listRef}
      query={query}
      getKey={(reply) => reply.id}
      renderItem={(reply) => <ContentCard content={reply} onOpenMenu={onOpenMenu} />}
      header={
        <>
          <ContentCard content={post} onOpenMenu={onOpenMenu}>
            <PostActions post={post} onPressReplies={onPressReply} />
          </ContentCard>
          <SectionHeader title="Replies" />
        </>
      }
      emptyState={<EmptyState compact illustration="community" {...describeEmptyList(post)} />}
      loadingLabel="Loading replies"
      compact
      onRefreshed={() => void refetchPost(queryClient, api, post.id)}
    />
  );
}
