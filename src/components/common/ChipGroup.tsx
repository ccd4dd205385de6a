import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
  /** Renders one horizontally scrolling row that extends over the screen margins. */
  scrollable?: boolean;
}

export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  scrollable = false,
}: ChipGroupProps<Value>): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scrollable ? styles.singleRow : styles.wrappedRows]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (!scrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: 6 },
  wrappedRows: { flexWrap: 'wrap' },
  singleRow: { paddingHorizontal: spacing.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
