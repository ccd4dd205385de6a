import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SORTING_CHOICE_LABELS, type SortingChoice } from '@/data/practice';
import { pastelColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

import { CHOICE_APPEARANCES } from './choiceAppearance';

interface ChoiceButtonProps {
  choice: SortingChoice;
  count: number;
  onPress: () => void;
}

export function ChoiceButton({ choice, count, onPress }: ChoiceButtonProps): ReactElement {
  const { icon, pastel } = CHOICE_APPEARANCES[choice];
  const label = SORTING_CHOICE_LABELS[choice];
  return (
    <Touchable
      aria-label={`${label}, ${count} so far`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: pastelColors[pastel] }]}
    >
      <AppText variant="button" color="onPastel" align="center">
        {label}
      </AppText>
      <View style={styles.countRow}>
        <Icon name={icon} size={24} color="onPastel" />
        <AppText variant="heading" color="onPastel">
          {count}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
