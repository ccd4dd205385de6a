import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import type { Content, Post } from '@/logic/community/content';
import { spacing } from '@/theme/tokens';

import { ContentHeader } from './ContentHeader';
import { PostActions } from './PostActions';

const PREVIEW_LINE_COUNT = 7;

interface PostCardProps {
  post: Post;
  onOpenMenu: (content: Content) => void;
}

/** A post in the feed. Its text and its reply count open the whole post. */
export const PostCard = memo(function PostCard({ post, onOpenMenu }: PostCardProps): ReactElement {
  function openPost(): void {
    router.navigate(`/community/posts/${post.id}`);
  }

  return (
    <Card>
      <ContentHeader content={post} onOpenMenu={onOpenMenu} />
      {post.text !== '' && (
        <Touchable accessibilityHint="Opens the post" onPress={openPost} style={styles.text}>
          <AppText numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</AppText>
        </Touchable>
      )}
      <PhotoGrid mediaIds={post.mediaIds} />
      <PostActions post={post} onPressReplies={openPost} />
    </Card>
  );
});

const styles = StyleSheet.create({
  text: { justifyContent: 'center', marginVertical: -spacing.sm, paddingVertical: spacing.sm },
});
