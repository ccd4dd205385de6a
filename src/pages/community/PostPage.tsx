import { router, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import type { FlatList, TextInputInstance } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryErrorState } from '@/components/common/QueryErrorState';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { ReplyComposer } from '@/components/community/ReplyComposer';
import { ReplyList } from '@/components/community/ReplyList';
import { SuspensionNotice } from '@/components/community/SuspensionNotice';
import { useContentMenu } from '@/hooks/community/useContentMenu';
import { usePost } from '@/hooks/community/usePost';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useAccountStatus } from '@/hooks/useProfile';
import type { Reply } from '@/logic/community/content';
import { getReplyDraftKey } from '@/logic/community/draft';

// Allows the keyboard to close and the new reply to be laid out.
const SCROLL_DELAY_MS = 350;

function returnToFeed(): void {
  router.dismissTo('/community');
}

export function PostPage(): ReactElement {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePost(postId);
  const post = query.data;
  const { suspended } = useAccountStatus();
  const hasReplyDraft = useHasDraft(getReplyDraftKey(postId));
  const listRef = useRef<FlatList<Reply>>(null);
  const inputRef = useRef<TextInputInstance>(null);
  const { openMenu, menu } = useContentMenu((removedContent) => {
    if (removedContent.id === postId) returnToFeed();
  });

  function renderBody(): ReactElement {
    if (post) {
      return (
        <ReplyList
          post={post}
          listRef={listRef}
          onOpenMenu={openMenu}
          onPressReply={() => inputRef.current?.focus()}
        />
      );
    }
    if (post === null) {
      return (
        <EmptyState
          illustration="search"
          title="This post is no longer available"
          message="It may have been deleted or hidden."
          action={{ label: 'See other posts', onPress: returnToFeed }}
        />
      );
    }
    return query.isError ? (
      <QueryErrorState query={query} />
    ) : (
      <Skeleton label="Loading the post" />
    );
  }

  function renderFooter(): ReactElement | null {
    if (suspended) return <SuspensionNotice />;
    // A draft stays on screen if the post disappears, so that its text can be copied.
    if (post?.status !== 'visible' && !hasReplyDraft) return null;
    return (
      <ReplyComposer
        postId={postId}
        inputRef={inputRef}
        onPublished={() => setTimeout(() => listRef.current?.scrollToEnd(), SCROLL_DELAY_MS)}
      />
    );
  }

  return (
    <Screen title="Post" scrollable={!post} footer={renderFooter()}>
      {renderBody()}
      {menu}
    </Screen>
  );
}
