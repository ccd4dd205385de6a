import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { spacing } from '@/theme/tokens';

interface TipProgressProps {
  readCount: number;
  tipCount: number;
}

export function TipProgress({ readCount, tipCount }: TipProgressProps): ReactElement {
  return (
    <View style={styles.row}>
      <ProgressBar label="Tips read" progress={readCount / tipCount} style={styles.bar} />
      <AppText variant="caption" color="onSurfaceVariant">
        {readCount} of {tipCount} read
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
