import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { SORTING_CHOICE_LABELS, SORTING_CHOICES } from '@/data/practice';
import type { SortingCounts } from '@/logic/practice/sorting';
import { pastelColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { CHOICE_APPEARANCES } from './choiceAppearance';

export function ChoiceCounts({ counts }: { counts: SortingCounts }): ReactNode {
  const usedChoices = SORTING_CHOICES.filter((choice) => counts[`${choice}Count`] > 0);
  if (usedChoices.length === 0) return null;
  return (
    <View style={styles.counts}>
      {usedChoices.map((choice) => (
        <Pill
          key={choice}
          label={`${SORTING_CHOICE_LABELS[choice]} ${counts[`${choice}Count`]}`}
          icon={CHOICE_APPEARANCES[choice].icon}
          fillColor={pastelColors[CHOICE_APPEARANCES[choice].pastel]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
