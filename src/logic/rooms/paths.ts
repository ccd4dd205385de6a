import type { PhotoKind, RoomPhoto } from './photos';

export function getRoomPath(roomId: string): string {
  return `/rooms/${roomId}`;
}

export function getPlanPath(roomId: string): string {
  return `${getRoomPath(roomId)}/plan`;
}

export function getAnalysePath(roomId: string, kind: PhotoKind = 'progress'): string {
  return `${getRoomPath(roomId)}/analyse?kind=${kind}`;
}

export function getRetakePath(photo: RoomPhoto): string {
  return `${getAnalysePath(photo.roomId, photo.kind)}&retakenPhotoId=${photo.id}`;
}

export function getPhotoPath(photo: RoomPhoto): string {
  return `${getRoomPath(photo.roomId)}/photos/${photo.id}`;
}

export function getComparisonPath(afterPhoto: RoomPhoto): string {
  return `${getRoomPath(afterPhoto.roomId)}/compare?afterPhotoId=${afterPhoto.id}`;
}
