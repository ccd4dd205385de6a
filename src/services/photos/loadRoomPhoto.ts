import type { RoomPhoto } from '@/logic/rooms/photos';
import { getAuthorizationHeaders } from '@/services/api/client';
import type { AppServices } from '@/services/device/appServices';

/**
 * Resolves to the URI of the local file of `photo`, which it downloads if necessary, or to null if
 * the only file is on another phone.
 */
export async function loadRoomPhoto(
  { apiUrl, photoFiles }: Pick<AppServices, 'apiUrl' | 'photoFiles'>,
  token: string,
  { id, mediaId }: RoomPhoto,
): Promise<string | null> {
  const uri = await photoFiles.getPhotoUri(id);
  if (uri !== null || mediaId === null) return uri;
  return photoFiles.downloadPhoto(id, `${apiUrl}/media/${mediaId}`, getAuthorizationHeaders(token));
}
