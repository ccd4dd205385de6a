import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { SORTING_CHOICES, sortingChoiceLabels } from '@/data/practice';
import type { SortingCounts } from '@/logic/practice/sorting';
import { pastelColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { choiceAppearance } from './choiceAppearance';

export function ChoiceCounts({ counts }: { counts: SortingCounts }): ReactElement | null {
  const usedChoices = SORTING_CHOICES.filter((choice) => counts[`${choice}Count`] > 0);
  if (usedChoices.length === 0) {
    return null;
  }
  return (
    <View style={styles.counts}>
      {usedChoices.map((choice) => (
        <Pill
          key={choice}
          label={`${sortingChoiceLabels[choice]} ${counts[`${choice}Count`]}`}
          icon={choiceAppearance[choice].icon}
          fillColor={pastelColors[choiceAppearance[choice].pastel]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
