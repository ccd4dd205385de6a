import type { LocalImage } from '@/services/device/imageProcessor';
import type { PhotoFiles } from '@/services/device/photoFiles';
import { defineLocalValue } from '@/storage/localValues';
import type { RecordStore } from '@/storage/recordStore';

/** Ids of the member's saved files that have no RoomPhoto record. Sign-out deletes them. */
export const draftPhotoIdsValue = defineLocalValue<readonly string[]>('draftPhotoIds', []);

/** Moves the temporary `image` to permanent storage, so that a draft survives a restart. */
export async function saveDraftPhoto(
  photoFiles: PhotoFiles,
  store: RecordStore,
  photoId: string,
  image: LocalImage,
): Promise<void> {
  store.setLocalValue(draftPhotoIdsValue, [...store.getLocalValue(draftPhotoIdsValue), photoId]);
  await photoFiles.savePhoto(photoId, image.uri);
  await photoFiles.deleteTemporaryFile(image.uri);
}

export async function deleteDraftPhoto(
  photoFiles: PhotoFiles,
  store: RecordStore,
  photoId: string,
): Promise<void> {
  await photoFiles.deletePhoto(photoId);
  const remainingIds = store.getLocalValue(draftPhotoIdsValue).filter((id) => id !== photoId);
  store.setLocalValue(draftPhotoIdsValue, remainingIds);
}
