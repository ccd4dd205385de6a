import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { CalendarCard } from '@/components/insights/CalendarCard';
import { DecisionsCard } from '@/components/insights/DecisionsCard';
import { DistressCard } from '@/components/insights/DistressCard';
import { MoodTrendCard } from '@/components/insights/MoodTrendCard';
import { PausesCard } from '@/components/insights/PausesCard';
import { ProgressTotals } from '@/components/insights/ProgressTotals';
import { RoomSeverityCard } from '@/components/insights/RoomSeverityCard';
import { useRecords, useStoreSelector } from '@/hooks/useRecords';
import { calculateDailyMoods } from '@/logic/insights/moods';
import type { RecordType } from '@/logic/records';

const CHARTED_RECORD_TYPES: RecordType[] = [
  'xpAward',
  'journalEntry',
  'roomPhoto',
  'sortingSession',
  'acquiringPause',
];

export function ProgressPage(): ReactElement {
  const entries = useRecords('journalEntry');
  const dailyMoods = useMemo(() => calculateDailyMoods(entries), [entries]);
  const hasRecords = useStoreSelector((store) =>
    CHARTED_RECORD_TYPES.some((type) => store.listRecords(type).length > 0),
  );

  if (!hasRecords) {
    return (
      <Screen title="Progress">
        <EmptyState
          illustration="progress"
          title="Your progress will grow here"
          message="Small changes are easy to miss. This page keeps track of your days, moods, rooms and decisions for you."
          action={{ label: 'See today’s challenge', onPress: () => router.navigate('/challenges') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Progress">
      <ProgressTotals />
      <CalendarCard dailyMoods={dailyMoods} />
      <MoodTrendCard dailyMoods={dailyMoods} />
      <RoomSeverityCard />
      <DecisionsCard />
      <PausesCard />
      <DistressCard />
    </Screen>
  );
}
