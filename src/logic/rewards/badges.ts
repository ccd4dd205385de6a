import { type Badge, type BadgeId, BADGES } from '@/data/badges';
import { groupBy, sortBy } from '@/logic/collections';
import type { RecordOf } from '@/logic/records';

type Award = Pick<RecordOf<'xpAward'>, 'sourceType'>;
type RatedPhoto = Pick<RecordOf<'roomPhoto'>, 'roomId' | 'kind' | 'severity' | 'takenAt'>;

export function getBadge(badgeId: BadgeId): Badge {
  const badge = BADGES.find(({ id }) => id === badgeId);
  if (!badge) throw new Error(`badgeId is not in BADGES: ${badgeId}`);
  return badge;
}

export function countCompletedGoals(awards: readonly Award[]): number {
  return awards.filter(({ sourceType }) => sourceType === 'goal').length;
}

export function countThoughtRecords(awards: readonly Award[]): number {
  return awards.filter(({ sourceType }) => sourceType === 'thought_record').length;
}

/** Returns the largest decrease from a before photo to a later after photo of the same room. */
export function calculateLargestSeverityDrop(photos: readonly RatedPhoto[]): number {
  let largestDrop = 0;
  for (const roomPhotos of groupBy(photos, ({ roomId }) => roomId).values()) {
    let highestBeforeSeverity = 0;
    for (const { kind, severity } of sortBy(roomPhotos, ({ takenAt }) => takenAt)) {
      if (severity === null) continue;
      if (kind === 'before') highestBeforeSeverity = Math.max(highestBeforeSeverity, severity);
      if (kind === 'after') largestDrop = Math.max(largestDrop, highestBeforeSeverity - severity);
    }
  }
  return largestDrop;
}
