import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { usePhotoLabels } from '@/hooks/rooms/usePhotoLabels';
import type { RoomPhoto } from '@/logic/rooms/photos';

import { RoomPhotoImage } from './RoomPhotoImage';

interface RoomPhotoViewerProps {
  photos: readonly RoomPhoto[];
  index: number | null;
  onIndexChange: (index: number | null) => void;
}

export function RoomPhotoViewer(viewerProps: RoomPhotoViewerProps): ReactElement {
  const { formatPhotoTitle } = usePhotoLabels();
  return (
    <PhotoViewer
      {...viewerProps}
      getTitle={formatPhotoTitle}
      renderPhoto={(photo) => (
        <RoomPhotoImage photo={photo} contentFit="contain" label="Your room" />
      )}
    />
  );
}
