import type { RecordOf } from '@/logic/records';
import type { PhotoFiles } from '@/services/device/photoFiles';
import type { RecordStore } from '@/storage/recordStore';

export interface DeviceOnlyPhoto {
  photo: RecordOf<'roomPhoto'>;
  uri: string;
}

/** Returns the member's room photos whose only copy is on this phone. */
export async function listDeviceOnlyPhotos(
  photoFiles: PhotoFiles,
  store: RecordStore,
): Promise<DeviceOnlyPhoto[]> {
  const deviceOnlyPhotos: DeviceOnlyPhoto[] = [];
  for (const photo of store.listRecords('roomPhoto')) {
    const uri = photo.mediaId === null && (await photoFiles.getPhotoUri(photo.id));
    if (uri) deviceOnlyPhotos.push({ photo, uri });
  }
  return deviceOnlyPhotos;
}
