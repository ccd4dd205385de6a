import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { RowText } from '@/components/common/RowText';
import { spacing } from '@/theme/tokens';

import { CompletionMark } from './CompletionMark';

interface ContentRowProps {
  title: string;
  /** Must state the completion in words, because the mark is decorative. */
  caption?: string;
  isCompleted: boolean;
  onPress: () => void;
}

/** A tip or a past challenge in a list. */
export function ContentRow({
  title,
  caption,
  isCompleted,
  onPress,
}: ContentRowProps): ReactElement {
  return (
    <Card
      aria-label={caption ? `${title}, ${caption}` : title}
      onPress={onPress}
      style={styles.row}
    >
      <CompletionMark isCompleted={isCompleted} />
      <RowText title={title} caption={caption} />
      <Icon name="chevron-forward" size={20} color="onSurfaceVariant" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
