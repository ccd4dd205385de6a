import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useFeedQuery } from '@/hooks/community/useFeed';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

/** Shows a badge while a post in the loaded pages of My posts has unread replies. */
export function MyPostsButton(): ReactElement {
  const styles = useStyles();
  const { data: ownPosts = [] } = useFeedQuery('mine');
  const hasUnreadReplies = ownPosts.some((post) => post.hasUnreadReplies);

  return (
    <Touchable
      aria-label={hasUnreadReplies ? 'My posts, new replies' : 'My posts'}
      onPress={() => router.navigate('/community/mine')}
      style={styles.button}
    >
      <View>
        <Icon name="chatbubbles-outline" />
        {hasUnreadReplies && <View style={styles.badge} />}
      </View>
      <AppText variant="small" maxFontSizeMultiplier={1.3}>
        My posts
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
  badge: {
    position: 'absolute',
    top: -3,
    right: -7,
    width: 17,
    height: 17,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
