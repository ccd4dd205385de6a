import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ProgressBar } from '@/components/common/ProgressBar';
import { CHOICE_APPEARANCES } from '@/components/practice/choiceAppearance';
import { SORTING_CHOICE_LABELS } from '@/data/practice';
import { useRecords } from '@/hooks/useRecords';
import { formatCount, formatNumber } from '@/logic/formatting';
import { calculateDecisionTotals } from '@/logic/insights/practice';
import { spacing } from '@/theme/tokens';

import { InsightCard } from './InsightCard';

const HEADER = { title: 'Decisions made', icon: 'file-tray-full', pastel: 'sky' } as const;

export function DecisionsCard(): ReactElement {
  const { choiceCounts, decisionCount } = calculateDecisionTotals(useRecords('sortingSession'));

  if (decisionCount === 0) {
    return (
      <InsightCard
        {...HEADER}
        summary="Each choice you make in sorting practice is counted here, keeping included."
        action={{
          label: 'Try sorting practice',
          onPress: () => router.navigate('/practice/sorting'),
        }}
      />
    );
  }
  return (
    <InsightCard
      {...HEADER}
      summary={`You’ve made ${formatCount(decisionCount, 'decision')} while sorting. Keeping something counts too.`}
    >
      {choiceCounts.map(({ choice, count }) => (
        <View key={choice} style={styles.choice}>
          <IconTile {...CHOICE_APPEARANCES[choice]} size={38} />
          <View style={styles.bar}>
            <View accessible style={styles.labels}>
              <AppText>{SORTING_CHOICE_LABELS[choice]}</AppText>
              <AppText variant="bodyStrong">{formatNumber(count)}</AppText>
            </View>
            <ProgressBar label={SORTING_CHOICE_LABELS[choice]} progress={count / decisionCount} />
          </View>
        </View>
      ))}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
