import type { ReactNode } from 'react';

import { MediaImage } from '@/components/photos/MediaImage';
import { type PhotoDisplayProps, PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoPlaceholder } from '@/components/photos/PhotoPlaceholder';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import type { RoomPhoto } from '@/logic/rooms/photos';

/** Shows the local file of `photo`, or else its upload. It fills its parent. */
export function RoomPhotoImage({
  photo,
  ...displayProps
}: PhotoDisplayProps & { photo: RoomPhoto }): ReactNode {
  const uri = usePhotoUri(photo.id);
  if (uri === undefined) return null;
  if (uri !== null) return <PhotoImage key={uri} source={uri} {...displayProps} />;
  if (photo.mediaId !== null) return <MediaImage mediaId={photo.mediaId} {...displayProps} />;
  return (
    <PhotoPlaceholder illustration="otherPhone" compact={displayProps.variant === 'thumbnail'} />
  );
}
