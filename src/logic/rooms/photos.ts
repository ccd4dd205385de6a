import { groupBy, memoizeByReference, sortBy } from '@/logic/collections';
import type { RecordOf } from '@/logic/records';

import { describeSeverityChange } from './severity';

export type RoomPhoto = RecordOf<'roomPhoto'>;
export type PhotoKind = RoomPhoto['kind'];
export interface RatedPhoto extends RoomPhoto {
  severity: number;
}

export interface PhotoComparison {
  before: RoomPhoto;
  after: RoomPhoto;
}

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = {
  before: 'Before',
  progress: 'Progress',
  after: 'After',
};

/** Returns the timeline of each room: its photos, oldest first. */
export const groupPhotosByRoomId = memoizeByReference((photos: readonly RoomPhoto[]) =>
  groupBy(
    sortBy(photos, (photo) => photo.takenAt),
    (photo) => photo.roomId,
  ),
);

export function isRated(photo: RoomPhoto): photo is RatedPhoto {
  return photo.severity !== null;
}

export function isAwaitingAnalysis({ analysisStatus }: RoomPhoto): boolean {
  return analysisStatus === 'pending' || analysisStatus === 'queued_offline';
}

/** Returns the latest before photo of `timeline`, or else its first photo. */
export function findBeforePhoto(timeline: readonly RoomPhoto[]): RoomPhoto | undefined {
  return timeline.findLast((photo) => photo.kind === 'before') ?? timeline[0];
}

/** Pairs `afterPhotoId`, by default the latest photo, with the before photo that precedes it. */
export function findComparison(
  timeline: readonly RoomPhoto[],
  afterPhotoId?: string,
): PhotoComparison | undefined {
  const after = timeline.find((photo) => photo.id === afterPhotoId) ?? timeline.at(-1);
  if (!after || after.kind === 'before') return undefined;
  const before = findBeforePhoto(timeline.slice(0, timeline.indexOf(after)));
  return before && { before, after };
}

/** Returns undefined unless both photos are rated. */
export function describeComparison({ before, after }: PhotoComparison): string | undefined {
  if (!isRated(before) || !isRated(after)) return undefined;
  return describeSeverityChange(before.severity, after.severity);
}

/** Returns the change since the before photo for an after photo, and otherwise `photo.summary`. */
export function getPhotoSummary(timeline: readonly RoomPhoto[], photo: RoomPhoto): string | null {
  const comparison = photo.kind === 'after' ? findComparison(timeline, photo.id) : undefined;
  return (comparison && describeComparison(comparison)) ?? photo.summary;
}

/** Returns the latest after photo that was taken at or after `earliestTakenAt`. */
export function findAfterPhoto(
  timeline: readonly RoomPhoto[],
  earliestTakenAt: string,
): RoomPhoto | undefined {
  return timeline.findLast(({ kind, takenAt }) => kind === 'after' && takenAt >= earliestTakenAt);
}

export function parsePhotoKind(value: string | undefined): PhotoKind {
  return value === 'before' || value === 'after' ? value : 'progress';
}
