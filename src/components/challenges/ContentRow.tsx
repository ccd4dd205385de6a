import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import type { IconName } from '@/components/common/Icon';
import { RowText } from '@/components/common/RowText';
import { spacing } from '@/theme/tokens';

import { CompletionMark } from './CompletionMark';

interface ContentRowProps {
  title: string;
  /** Must state the completion in words, because the mark is decorative. */
  caption: string;
  /** Displayed until `isCompleted` is true. */
  icon: IconName;
  isCompleted: boolean;
  onPress: () => void;
}

/** A tip or a past challenge in a list. */
export function ContentRow({
  title,
  caption,
  icon,
  isCompleted,
  onPress,
}: ContentRowProps): ReactElement {
  return (
    <Card aria-label={`${title}, ${caption}`} onPress={onPress} style={styles.row}>
      <CompletionMark isCompleted={isCompleted} incompleteIcon={icon} />
      <RowText title={title} caption={caption} />
      <Chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
