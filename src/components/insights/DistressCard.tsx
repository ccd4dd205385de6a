import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { describeDistress, listDistressRatings } from '@/logic/insights/practice';

import { DistressChart } from './DistressChart';
import { InsightCard } from './InsightCard';

const HEADER = { title: 'Before and after practice', icon: 'pulse', pastel: 'peach' } as const;
const MAX_RATING_COUNT = 5;

export function DistressCard(): ReactElement {
  const sessions = useRecords('sortingSession');
  const entries = useRecords('journalEntry');
  const ratings = useMemo(
    () => listDistressRatings(sessions, entries).slice(-MAX_RATING_COUNT),
    [sessions, entries],
  );

  if (ratings.length === 0) {
    return (
      <InsightCard
        {...HEADER}
        summary="When you sort or do a hands-on exercise, you rate how uneasy you feel before and after. You’ll see the two side by side here."
      />
    );
  }
  return (
    <InsightCard
      {...HEADER}
      summary={describeDistress(ratings)}
      action={{
        label: 'See my past practice',
        onPress: () => router.navigate('/practice/history'),
      }}
    >
      <DistressChart ratings={ratings} />
    </InsightCard>
  );
}
