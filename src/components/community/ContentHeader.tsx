import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { RowText } from '@/components/common/RowText';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { CATEGORY_LABELS, getTargetType, isReply, type Content } from '@/logic/community/content';
import { spacing } from '@/theme/tokens';

import { MemberAvatar } from './MemberAvatar';

interface ContentHeaderProps {
  content: Content;
  onOpenMenu: (content: Content) => void;
}

export function ContentHeader({ content, onOpenMenu }: ContentHeaderProps): ReactElement {
  const time = useRelativeTime(content.createdAt);
  return (
    <>
      <View style={styles.row}>
        <MemberAvatar pet={content.authorPet} />
        <RowText
          title={content.authorName}
          caption={isReply(content) ? time : `${CATEGORY_LABELS[content.category]} · ${time}`}
        />
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`Options for ${getTargetType(content)} by ${content.authorName}`}
          onPress={() => onOpenMenu(content)}
        />
      </View>
      {content.status === 'hidden' && (
        <Pill
          tone="neutral"
          icon="eye-off"
          label={content.isUnderReview ? 'Waiting for a moderator' : 'Hidden from other members'}
          style={styles.status}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  status: { alignSelf: 'flex-start' },
});
