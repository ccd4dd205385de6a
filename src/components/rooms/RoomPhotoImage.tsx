import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { type PhotoDisplayProps, PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoPlaceholder } from '@/components/photos/PhotoPlaceholder';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMember } from '@/hooks/useMember';
import { useServices } from '@/hooks/useServices';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { loadRoomPhoto } from '@/services/photos/loadRoomPhoto';

/**
 * Shows `photo` and fills its parent. A missing file is downloaded to the photo directory, because
 * an entry in the image cache would outlive the deletion of the photo.
 */
export function RoomPhotoImage({
  photo,
  ...displayProps
}: PhotoDisplayProps & { photo: RoomPhoto }): ReactNode {
  const services = useServices();
  const { token } = useMember();
  const isOnline = useIsOnline();
  const localUri = usePhotoUri(photo.id);
  const download = useQuery({
    queryKey: ['roomPhotoDownload', photo.id],
    queryFn: () => loadRoomPhoto(services, token, photo),
    enabled: localUri === null && photo.mediaId !== null,
    staleTime: Infinity,
    gcTime: 0,
  });
  const uri = localUri ?? download.data;
  const isCompact = displayProps.variant === 'thumbnail';

  if (uri) return <PhotoImage key={uri} source={uri} {...displayProps} />;
  if (localUri === null && photo.mediaId === null) {
    return <PhotoPlaceholder illustration="otherPhone" compact={isCompact} />;
  }
  if (download.isError) {
    return <PhotoPlaceholder illustration={isOnline ? 'photos' : 'offline'} compact={isCompact} />;
  }
  return null;
}
