import type { PhotoFiles } from '@/services/device/photoFiles';
import type { RecordStore } from '@/storage/recordStore';

import { draftPhotoIdsValue } from './draftPhotos';

// The photo directory can also hold the files of a member whose session expired, so these
// functions delete only files that `store` refers to.

async function deleteMatchingPhotos(
  photoFiles: PhotoFiles,
  shouldDelete: (photoId: string) => boolean,
): Promise<void> {
  const photoIds = (await photoFiles.listPhotoIds()).filter(shouldDelete);
  await Promise.all(photoIds.map((photoId) => photoFiles.deletePhoto(photoId)));
}

/** Deletes the file of each RoomPhoto that was deleted on this phone or on another. */
export function deleteTombstonedPhotos(photoFiles: PhotoFiles, store: RecordStore): Promise<void> {
  return deleteMatchingPhotos(photoFiles, (photoId) => store.isRecordDeleted('roomPhoto', photoId));
}

/** Deletes the member's photo files, all temporary images and all cached downloads. */
export async function deleteMemberPhotos(
  photoFiles: PhotoFiles,
  store: RecordStore,
): Promise<void> {
  await deleteTombstonedPhotos(photoFiles, store);
  await deleteMatchingPhotos(
    photoFiles,
    (photoId) =>
      store.getRecord('roomPhoto', photoId) !== undefined ||
      store.getLocalValue(draftPhotoIdsValue).includes(photoId),
  );
  await photoFiles.clearCaches();
}
