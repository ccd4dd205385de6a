import { BADGES, type Badge, type BadgeId } from '@/data/badges';
import type { RecordOf } from '@/logic/records';
import { groupPhotosByRoomId, type RoomPhoto } from '@/logic/rooms/photos';

type Award = Pick<RecordOf<'xpAward'>, 'sourceType'>;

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
export function calculateLargestSeverityDrop(photos: readonly RoomPhoto[]): number {
  let largestDrop = 0;
  for (const timeline of groupPhotosByRoomId(photos).values()) {
    let highestBeforeSeverity = 0;
    for (const { kind, severity } of timeline) {
      if (severity === null) continue;
      if (kind === 'before') highestBeforeSeverity = Math.max(highestBeforeSeverity, severity);
      if (kind === 'after') largestDrop = Math.max(largestDrop, highestBeforeSeverity - severity);
    }
  }
  return largestDrop;
}
