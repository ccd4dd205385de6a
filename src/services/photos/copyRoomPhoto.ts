import type { RoomPhoto } from '@/logic/rooms/photos';
import type { AppServices } from '@/services/device/appServices';
import type { LocalImage } from '@/services/device/imageProcessor';

import { loadRoomPhoto } from './loadRoomPhoto';
import { type PhotoServices, preparePhoto } from './preparePhoto';

/** Resolves to a temporary copy of `photo`, or to null if its only file is on another phone. */
export async function copyRoomPhoto(
  services: PhotoServices & Pick<AppServices, 'apiUrl'>,
  token: string,
  photo: RoomPhoto,
): Promise<LocalImage | null> {
  const uri = await loadRoomPhoto(services, token, photo);
  return uri === null ? null : preparePhoto(services, uri);
}
