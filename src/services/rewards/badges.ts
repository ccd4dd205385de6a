import { type Badge, type BadgeId, type BadgeMetric, BADGES } from '@/data/badges';
import { memoizeByReference } from '@/logic/collections';
import {
  calculateLargestSeverityDrop,
  countCompletedGoals,
  countThoughtRecords,
} from '@/logic/rewards/badges';
import { accountStatusValue } from '@/services/sync/syncValues';
import { getProgress } from '@/services/xpAwards';
import type { RecordStore } from '@/storage/recordStore';

// Unearned badges are evaluated after every change, so an unchanged collection is not rescanned.
const getCompletedGoalCount = memoizeByReference(countCompletedGoals);
const getLargestSeverityDrop = memoizeByReference(calculateLargestSeverityDrop);
const getThoughtRecordCount = memoizeByReference(countThoughtRecords);

const METRIC_READERS: Record<BadgeMetric, (store: RecordStore) => number> = {
  completedGoalCount: (store) => getCompletedGoalCount(store.listRecords('xpAward')),
  longestStreak: (store) => getProgress(store).longestStreak,
  largestSeverityDrop: (store) => getLargestSeverityDrop(store.listRecords('roomPhoto')),
  thoughtRecordCount: (store) => getThoughtRecordCount(store.listRecords('xpAward')),
  authoredReplyCount: (store) => store.getLocalValue(accountStatusValue).authoredReplyCount,
};

/** Returns the value of the badge's metric, from 0 to `badge.target`. */
export function getBadgeProgress(store: RecordStore, badge: Badge): number {
  return Math.min(METRIC_READERS[badge.metric](store), badge.target);
}

/** Creates a UserBadge for each newly satisfied rule, and returns the ids of those badges. */
export function awardBadges(store: RecordStore): BadgeId[] {
  const badgeIds = BADGES.filter(
    (badge) =>
      !store.getRecord('userBadge', badge.id) && getBadgeProgress(store, badge) === badge.target,
  ).map(({ id }) => id);
  for (const id of badgeIds) {
    store.saveRecord('userBadge', { id, earnedAt: new Date().toISOString() });
  }
  return badgeIds;
}
