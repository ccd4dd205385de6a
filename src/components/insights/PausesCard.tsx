import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { useRecords } from '@/hooks/useRecords';
import { describePauses, listLeftItems } from '@/logic/insights/practice';

import { InsightCard } from './InsightCard';

const HEADER = { title: 'Left in the shop', icon: 'bag-handle', pastel: 'lilac' } as const;
const MAX_ITEM_COUNT = 6;

export function PausesCard(): ReactElement {
  const pauses = useRecords('acquiringPause');
  const leftItems = listLeftItems(pauses);
  const omittedCount = leftItems.length - MAX_ITEM_COUNT;

  if (pauses.length === 0) {
    return (
      <InsightCard
        {...HEADER}
        summary="Next time something catches your eye, take a pause. Whatever you leave is listed here."
        action={{ label: 'Try a pause', onPress: () => router.navigate('/practice/pause') }}
      />
    );
  }
  return (
    <InsightCard {...HEADER} summary={describePauses(pauses.length, leftItems.length)}>
      {leftItems.length > 0 && (
        <View style={styles.items}>
          {leftItems.slice(0, MAX_ITEM_COUNT).map(({ id, itemName }) => (
            <Pill key={id} tone="neutral" icon="pricetag" label={itemName} />
          ))}
          {omittedCount > 0 && <Pill tone="primary" label={`and ${omittedCount} more`} />}
        </View>
      )}
    </InsightCard>
  );
}

const styles = StyleSheet.create({ items: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
