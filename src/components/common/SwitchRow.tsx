import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { CARD_PADDING } from './Card';
import { ListRow, type ListRowContent } from './ListRow';

type SwitchRowProps = ListRowContent & {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...content
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {/* The label extends the touch target; screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={styles.label}
      >
        <ListRow {...content} />
      </Pressable>
      <Switch
        aria-label={content.title}
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        thumbColor={colors.thumb}
        trackColor={{ false: colors.outlineStrong, true: colors.primary }}
        ios_backgroundColor={colors.outlineStrong}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: CARD_PADDING },
  label: { flex: 1 },
});
