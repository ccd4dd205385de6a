import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useContentMenu } from '@/hooks/community/useContentMenu';
import { useFeed } from '@/hooks/community/useFeed';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useAccountStatus } from '@/hooks/useProfile';
import type { Post } from '@/logic/community/content';
import type { FeedFilter } from '@/logic/community/feed';
import type { Schemas } from '@/logic/records';
import { NOTICES_KEY } from '@/services/community/queryCache';
import { spacing } from '@/theme/tokens';

import { HiddenContentNotice } from './HiddenContentNotice';
import { openComposer } from './openComposer';
import { PostCard } from './PostCard';
import { SuspensionNotice } from './SuspensionNotice';

const EMPTY_MESSAGES: Record<FeedFilter, string> = {
  all: 'A small win, a question or a kind word is a lovely way to begin.',
  wins: 'No win is too small. One drawer counts.',
  advice: 'Ask a question, or pass on something that helped you.',
  encouragement: 'A few kind words could be just what someone needs today.',
  mine: 'Share whenever you feel ready. Reading along is fine too.',
};

export function FeedList({ filter }: { filter: FeedFilter }): ReactElement {
  const { query, posts, hasNewPosts, showNewPosts } = useFeed(filter);
  const { suspended } = useAccountStatus();
  const notice = usePagedQuery<Schemas['HiddenContentNotice']>({
    queryKey: NOTICES_KEY,
    path: '/notices',
  }).data?.[0];
  const { openMenu, menu } = useContentMenu();
  const listRef = useRef<FlatList<Post>>(null);
  const composeAction = { label: 'Write a post', onPress: (): void => openComposer(filter) };
  useAnnouncement(hasNewPosts ? 'There are new posts' : undefined);

  // Scrolls to a post that the member has just shared.
  const ownFirstPostId = posts[0]?.isOwn ? posts[0].id : null;
  useEffect(() => {
    if (ownFirstPostId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [ownFirstPostId]);

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        items={posts}
        getKey={(post) => post.id}
        renderItem={(post) => <PostCard post={post} onOpenMenu={openMenu} />}
        header={
          (suspended || notice) && (
            <>
              {suspended && <SuspensionNotice />}
              {notice && <HiddenContentNotice key={notice.id} notice={notice} />}
            </>
          )
        }
        emptyState={
          <EmptyState
            illustration="community"
            title={filter === 'mine' ? 'Your posts will appear here' : 'Be the first to share'}
            message={EMPTY_MESSAGES[filter]}
            action={suspended ? undefined : composeAction}
          />
        }
        loadingLabel="Loading posts"
        onRefreshed={showNewPosts}
      />
      {hasNewPosts && (
        <Animated.View entering={FadeInUp} style={styles.newPosts}>
          <Button
            compact
            icon="arrow-up"
            label="New posts"
            onPress={() => {
              showNewPosts();
              listRef.current?.scrollToOffset({ offset: 0 });
            }}
          />
        </Animated.View>
      )}
      {menu}
    </>
  );
}

const styles = StyleSheet.create({
  newPosts: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
