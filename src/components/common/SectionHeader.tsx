import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      <View style={[styles.text, hasLargeText && styles.fullWidthText]}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexGrow: 1, flexBasis: 140 },
  fullWidthText: { flexBasis: '100%' },
});
