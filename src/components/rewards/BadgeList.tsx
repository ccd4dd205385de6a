import type { ReactElement } from 'react';

import { SummaryCard } from '@/components/common/SummaryCard';
import { BADGES } from '@/data/badges';
import { useRecords } from '@/hooks/useRecords';

import { BadgeCard } from './BadgeCard';

export function BadgeList(): ReactElement {
  const earnedCount = useRecords('userBadge').length;
  return (
    <>
      <SummaryCard
        title={
          earnedCount === 0
            ? 'Your first badge is one goal away'
            : `${earnedCount} of ${BADGES.length} earned`
        }
        message="There’s no hurry. Badges are yours to keep."
        illustration="progress"
      />
      {BADGES.map((badge) => (
        <BadgeCard key={badge.id} badge={badge} />
      ))}
    </>
  );
}
