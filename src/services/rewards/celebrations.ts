import { type Celebration, createLevelCelebration } from '@/logic/rewards/celebrations';
import { getProgress } from '@/services/xpAwards';
import { defineLocalValue } from '@/storage/localValues';
import type { RecordStore } from '@/storage/recordStore';
import { listUnsyncedEntries } from '@/storage/shards';

import { unlockAccessories } from './accessories';
import { awardBadges } from './badges';

/** Celebrations that the member has not dismissed yet, oldest first. */
export const celebrationQueueValue = defineLocalValue<readonly Celebration[]>(
  'celebrationQueue',
  [],
);

/** The highest level that this device has seen. It is null until the first `grantRewards` call. */
const highestLevelValue = defineLocalValue<number | null>('highestLevel', null);

/**
 * Grants every badge and accessory that is due, and queues a celebration for each of them and for
 * a new highest level. The first call on a device follows a restore, so it queues nothing.
 */
export function grantRewards(store: RecordStore): void {
  const { level } = getProgress(store);
  const highestLevel = store.getLocalValue(highestLevelValue);
  const celebrations: Celebration[] = [
    ...unlockAccessories(store, level).map(
      (accessoryId) => ({ kind: 'accessory', accessoryId }) as const,
    ),
    ...awardBadges(store).map((badgeId) => ({ kind: 'badge', badgeId }) as const),
  ];

  if (highestLevel === null) {
    store.setLocalValue(highestLevelValue, level);
    return;
  }
  if (level > highestLevel) {
    store.setLocalValue(highestLevelValue, level);
    // XP that arrived by sync was celebrated on the device that earned it.
    const isEarnedLocally = listUnsyncedEntries(store.getCollection('xpAward')).length > 0;
    if (isEarnedLocally) celebrations.unshift(createLevelCelebration(highestLevel, level));
  }
  if (celebrations.length > 0) {
    store.setLocalValue(celebrationQueueValue, [
      ...store.getLocalValue(celebrationQueueValue),
      ...celebrations,
    ]);
  }
}

export function dismissCelebration(store: RecordStore): void {
  store.setLocalValue(celebrationQueueValue, store.getLocalValue(celebrationQueueValue).slice(1));
}
