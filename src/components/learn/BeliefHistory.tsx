import { useMemo, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ValueBar } from '@/components/common/ValueBar';
import { useRecords } from '@/hooks/useRecords';
import { formatShortDateWithYear } from '@/logic/dates';
import { listBeliefRatings } from '@/logic/learn/beliefHistory';

const RECENT_RATING_COUNT = 4;

/** Shows the most recent ratings of a belief, and always its first rating. */
export function BeliefHistory({ beliefId, title }: { beliefId: string; title: string }): ReactNode {
  const entries = useRecords('journalEntry');
  const ratings = useMemo(() => listBeliefRatings(entries, beliefId), [entries, beliefId]);
  const visibleRatings = ratings.filter(
    (_, index) => index < RECENT_RATING_COUNT || index === ratings.length - 1,
  );

  if (ratings.length === 0) return null;
  return (
    <Card>
      <AppText variant="bodyStrong">{title}</AppText>
      {visibleRatings.map(({ entryId, entryDate, rating }) => (
        <ValueBar key={entryId} label={formatShortDateWithYear(entryDate)} value={rating} />
      ))}
    </Card>
  );
}
