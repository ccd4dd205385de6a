import type { LocalDate } from '@/logic/dates';
import { calculateProgress, type Progress } from '@/logic/progress';
import { getAwardId, XP_AMOUNTS, type XpSourceType } from '@/logic/xp';
import type { RecordStore } from '@/storage/recordStore';

import { getToday } from './profile';

/** A goal, plan step, challenge, exercise or module is complete exactly when its XpAward exists. */
export function isSourceCompleted(
  store: RecordStore,
  sourceType: XpSourceType,
  sourceId: string,
): boolean {
  return store.getRecord('xpAward', getAwardId(sourceType, sourceId)) !== undefined;
}

/** Creates the XpAward of a source. Returns false, and changes nothing, if it already exists. */
export function grantXp(store: RecordStore, sourceType: XpSourceType, sourceId: string): boolean {
  if (isSourceCompleted(store, sourceType, sourceId)) return false;
  store.saveRecord('xpAward', {
    id: getAwardId(sourceType, sourceId),
    sourceType,
    sourceId,
    xpAmount: XP_AMOUNTS[sourceType],
    activityDate: getToday(store),
    createdAt: new Date().toISOString(),
  });
  return true;
}

export function revokeXp(store: RecordStore, sourceType: XpSourceType, sourceId: string): void {
  if (isSourceCompleted(store, sourceType, sourceId)) {
    store.deleteRecord('xpAward', getAwardId(sourceType, sourceId));
  }
}

const progressCache = new WeakMap<object, { today: LocalDate; progress: Progress }>();

/** Returns the same object until an XpAward or `today` changes. */
export function getProgress(store: RecordStore, today = getToday(store)): Progress {
  const awards = store.listRecords('xpAward');
  const cacheEntry = progressCache.get(awards);
  if (cacheEntry?.today === today) return cacheEntry.progress;
  const progress = calculateProgress(awards, today);
  progressCache.set(awards, { today, progress });
  return progress;
}
