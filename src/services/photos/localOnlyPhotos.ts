import type { RecordOf } from '@/logic/records';
import type { PhotoFiles } from '@/services/device/photoFiles';
import type { RecordStore } from '@/storage/recordStore';

export interface LocalOnlyPhoto {
  photo: RecordOf<'roomPhoto'>;
  uri: string;
}

/** Returns the member's room photos whose only copy is on this phone. */
export async function listLocalOnlyPhotos(
  photoFiles: PhotoFiles,
  store: RecordStore,
): Promise<LocalOnlyPhoto[]> {
  const localOnlyPhotos: LocalOnlyPhoto[] = [];
  for (const photo of store.listRecords('roomPhoto')) {
    const uri = photo.mediaId === null && (await photoFiles.getPhotoUri(photo.id));
    if (uri) localOnlyPhotos.push({ photo, uri });
  }
  return localOnlyPhotos;
}
