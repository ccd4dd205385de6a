import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { RowText } from '@/components/common/RowText';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { useLocalValue } from '@/hooks/useLocalValue';
import { CATEGORY_LABELS, getTargetType, isReply, type Content } from '@/logic/community/content';
import { reportedIdsValue } from '@/services/community/reportedContent';
import { spacing } from '@/theme/tokens';

import { MemberAvatar } from './MemberAvatar';

interface ContentHeaderProps {
  content: Content;
  onOpenMenu: (content: Content) => void;
}

export function ContentHeader({ content, onOpenMenu }: ContentHeaderProps): ReactElement {
  const relativeTime = useRelativeTime(content.createdAt);
  const isReported = useLocalValue(reportedIdsValue).includes(content.id);
  return (
    <>
      <View style={styles.row}>
        <MemberAvatar pet={content.authorPet} />
        <RowText
          title={content.authorName}
          caption={
            isReply(content)
              ? relativeTime
              : `${CATEGORY_LABELS[content.category]} · ${relativeTime}`
          }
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
      {isReported && (
        <Pill tone="neutral" icon="flag" label="You reported this" style={styles.status} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  status: { alignSelf: 'flex-start' },
});
