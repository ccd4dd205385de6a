import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import type { RoomPhoto } from '@/logic/rooms/photos';

/** Returns false if the only file of `photo` is on another phone. */
export function useIsPhotoAvailable(photo: RoomPhoto): boolean {
  return usePhotoUri(photo.id) !== null || photo.mediaId !== null;
}
