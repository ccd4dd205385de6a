import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useProgress } from '@/hooks/useProgress';
import { formatNumber } from '@/logic/formatting';

/** Renders nothing until the first XpAward, when every total would be 0. */
export function ProgressTotals(): ReactNode {
  const { activeDates, longestStreak, totalXp } = useProgress();
  const totals = [
    { label: 'Active days', value: activeDates.size },
    { label: 'Best streak', value: longestStreak },
    { label: 'XP earned', value: totalXp },
  ];

  if (totalXp === 0) return null;
  return (
    <Card variant="accent" style={styles.card}>
      {totals.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.total}
        >
          <AppText variant="title" color="onPrimaryContainer">
            {formatNumber(value)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1, alignItems: 'center' },
});
