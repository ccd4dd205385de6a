import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Touchable } from '@/components/common/Touchable';
import { useIncreaseAnimation } from '@/hooks/common/useIncreaseAnimation';
import { useHeart } from '@/hooks/community/useHeart';
import { useServices } from '@/hooks/useServices';
import type { Post } from '@/logic/community/content';
import { formatCount } from '@/logic/formatting';
import { spacing } from '@/theme/tokens';

const HEART_ANIMATION_DURATION_MS = 280;

interface PostActionsProps {
  post: Post;
  onPressReplies: () => void;
}

export function PostActions({ post, onPressReplies }: PostActionsProps): ReactNode {
  const { haptics } = useServices();
  const setHeart = useHeart(post.id);
  const progress = useIncreaseAnimation(Number(post.isHearted), HEART_ANIMATION_DURATION_MS);
  const heartStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.4, 1], [1, 1.35, 1]) }],
  }));
  const heartAction = post.isHearted ? 'Remove your heart' : 'Send a heart';
  const replyLabel =
    post.replyCount > 0 ? formatCount(post.replyCount, 'reply', 'replies') : 'Reply';
  const isVisible = post.status === 'visible';
  if (!isVisible && post.replyCount === 0) return null;

  return (
    <View style={styles.row}>
      {isVisible && (
        <Touchable
          aria-label={`${heartAction}, ${formatCount(post.heartCount, 'heart')}`}
          onPress={() => {
            haptics.playTap();
            setHeart(!post.isHearted);
          }}
          style={styles.action}
        >
          <Animated.View style={heartStyle}>
            <Icon name={post.isHearted ? 'heart' : 'heart-outline'} color="primary" />
          </Animated.View>
          {post.heartCount > 0 && <AppText variant="bodyStrong">{post.heartCount}</AppText>}
        </Touchable>
      )}
      <Touchable
        aria-label={post.hasUnreadReplies ? `${replyLabel}, New` : replyLabel}
        onPress={onPressReplies}
        style={styles.action}
      >
        <Icon name="chatbubble-outline" size={22} />
        <AppText variant="bodyStrong">{replyLabel}</AppText>
        {post.hasUnreadReplies && <Pill tone="primary" label="New" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
