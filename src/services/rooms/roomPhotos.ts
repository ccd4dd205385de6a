import { findBeforePhoto, type PhotoKind, type RoomPhoto } from '@/logic/rooms/photos';
import type { LocalImage } from '@/services/device/imageProcessor';
import type { PhotoFiles } from '@/services/device/photoFiles';
import { createId } from '@/services/ids';
import type { RecordStore } from '@/storage/recordStore';

import { abandonActivePlans, hasUnmodifiedPlan } from './plans';
import { getTimeline } from './roomQueries';

/** Marks the room's first photo as its before photo if `photo` is an after photo without one. */
function ensureBeforePhoto(store: RecordStore, { kind, roomId, takenAt }: RoomPhoto): void {
  if (kind !== 'after') return;
  const earlierPhotos = getTimeline(store, roomId).filter((photo) => photo.takenAt < takenAt);
  const beforePhoto = findBeforePhoto(earlierPhotos);
  if (beforePhoto?.kind === 'progress') {
    store.updateRecord('roomPhoto', beforePhoto.id, { kind: 'before' });
  }
}

/** Saves `image` on this phone. Nothing uploads it until `requestAnalysis` is called. */
export async function addRoomPhoto(
  photoFiles: PhotoFiles,
  store: RecordStore,
  { id, roomId, kind, image }: Pick<RoomPhoto, 'id' | 'roomId' | 'kind'> & { image: LocalImage },
): Promise<RoomPhoto> {
  await photoFiles.savePhoto(id, image.uri);
  const photo = store.saveRecord('roomPhoto', {
    id,
    roomId,
    kind,
    width: image.width,
    height: image.height,
    takenAt: new Date().toISOString(),
    mediaId: null,
    analysisStatus: 'not_requested',
    analysisAttemptId: null,
    analysisErrorCode: null,
    severity: null,
    severitySource: null,
    summary: null,
    startRegion: null,
    retakeReason: null,
    isPlanRequested: false,
    suggestedSteps: [],
  });
  ensureBeforePhoto(store, photo);
  return photo;
}

/** Records the member's consent to an upload, and queues a new analysis attempt. */
export function requestAnalysis(store: RecordStore, photoId: string, isOnline: boolean): void {
  store.updateRecord('roomPhoto', photoId, {
    analysisStatus: isOnline ? 'pending' : 'queued_offline',
    analysisAttemptId: createId(),
    analysisErrorCode: null,
  });
}

/** Queues a request for new steps. It sends the severity and preferences, never the photo. */
export function requestPlan(store: RecordStore, photoId: string): void {
  store.updateRecord('roomPhoto', photoId, { isPlanRequested: true, suggestedSteps: [] });
}

/** Stores the member's own rating, which cancels an unfinished analysis. */
export function ratePhoto(store: RecordStore, photo: RoomPhoto, severity: number): void {
  if (severity === photo.severity) return;
  store.updateRecord('roomPhoto', photo.id, {
    severity,
    severitySource: 'member',
    summary: null,
    analysisStatus: photo.analysisStatus === 'done' ? 'done' : 'not_requested',
    analysisErrorCode: null,
  });
  if (photo.kind !== 'after' || hasUnmodifiedPlan(store, photo)) requestPlan(store, photo.id);
}

export function setPhotoKind(store: RecordStore, photo: RoomPhoto, kind: PhotoKind): void {
  store.updateRecord('roomPhoto', photo.id, { kind });
  ensureBeforePhoto(store, { ...photo, kind });
}

/** Deletes a photo that the member has retaken, and abandons its plan unless they have used it. */
export function discardRetakenPhoto(store: RecordStore, photo: RoomPhoto): void {
  if (hasUnmodifiedPlan(store, photo)) abandonActivePlans(store, photo.roomId);
  store.deleteRecord('roomPhoto', photo.id);
}
