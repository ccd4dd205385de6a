import { sortBy } from '@/logic/collections';
import { formatCount } from '@/logic/formatting';
import type { RecordOf } from '@/logic/records';
import { groupPhotosByRoomId } from '@/logic/rooms/photos';

export interface RoomSeverityChange {
  room: RecordOf<'room'>;
  firstSeverity: number;
  latestSeverity: number;
  ratedPhotoCount: number;
}

/** Returns the first and latest severity of each room that has a rated photo, oldest room first. */
export function listRoomSeverityChanges(
  rooms: readonly RecordOf<'room'>[],
  photos: readonly RecordOf<'roomPhoto'>[],
): RoomSeverityChange[] {
  const photosByRoomId = groupPhotosByRoomId(photos);
  return sortBy(rooms, (room) => room.createdAt).flatMap((room) => {
    const severities = (photosByRoomId.get(room.id) ?? []).flatMap((photo) => photo.severity ?? []);
    const firstSeverity = severities.at(0);
    const latestSeverity = severities.at(-1);
    if (firstSeverity === undefined || latestSeverity === undefined) return [];
    return { room, firstSeverity, latestSeverity, ratedPhotoCount: severities.length };
  });
}

export function describeRoomSeverityChanges(changes: readonly RoomSeverityChange[]): string {
  const improvedCount = changes.filter(
    (change) => change.latestSeverity < change.firstSeverity,
  ).length;
  if (improvedCount > 0) {
    return `${formatCount(improvedCount, 'room has', 'rooms have')} more space than when you began.`;
  }
  return changes.some((change) => change.ratedPhotoCount > 1)
    ? 'A rating covers a whole room, so it can take a while to show your work.'
    : 'This is your starting point. A later photo will show what has changed.';
}
