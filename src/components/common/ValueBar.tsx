import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface ValueBarProps {
  /** From 0 to 100. */
  value: number;
  label?: string;
  unit?: string;
  color?: ColorName;
}

/** A bar with its value as text. Screen readers get only the text. */
export function ValueBar({ value, label, unit = '', color }: ValueBarProps): ReactElement {
  const valueText = `${value}${unit}`;
  return (
    <View style={styles.row}>
      {label ? (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
      ) : null}
      <View aria-hidden style={styles.bar}>
        <ProgressBar progress={value / 100} label={valueText} color={color} />
      </View>
      <AppText variant="caption" color="onSurfaceVariant" align="right" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: '32%' },
  bar: { flex: 1 },
  value: { minWidth: 38 },
});
