import type { RecordOf } from '@/logic/records';
import { getAuthorizationHeaders } from '@/services/api/client';
import type { AppServices } from '@/services/device/appServices';
import type { LocalImage } from '@/services/device/imageProcessor';

import { type PhotoServices, preparePhoto } from './preparePhoto';

/** Resolves to a temporary copy of `photo`, or to null if its only file is on another phone. */
export async function copyRoomPhoto(
  services: PhotoServices & Pick<AppServices, 'apiUrl'>,
  token: string,
  { id, mediaId }: RecordOf<'roomPhoto'>,
): Promise<LocalImage | null> {
  const { apiUrl, photoFiles } = services;
  let uri = await photoFiles.getPhotoUri(id);
  if (uri === null && mediaId !== null) {
    const headers = getAuthorizationHeaders(token);
    uri = await photoFiles.downloadPhoto(id, `${apiUrl}/media/${mediaId}`, headers);
  }
  return uri === null ? null : preparePhoto(services, uri);
}
