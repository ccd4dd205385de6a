import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface ChipFieldProps {
  label: string;
  children: ReactNode;
}

export function ChipField({ label, children }: ChipFieldProps): ReactElement {
  return (
    <View>
      <AppText variant="bodyStrong">{label}</AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingTop: spacing.xs },
});
