import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AspectFitView } from '@/components/photos/AspectFitView';
import { RoomPhotoImage } from '@/components/rooms/RoomPhotoImage';
import { useIsPhotoAvailable } from '@/hooks/rooms/useIsPhotoAvailable';
import { clampValue } from '@/logic/numbers';
import type { Region } from '@/logic/photos/geometry';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';

import { StartMarker } from './StartMarker';

const MAX_FRAME_ASPECT_RATIO = 2.4;
const MAX_WINDOW_HEIGHT_FRACTION = 0.38;
const BACKDROP_BLUR_RADIUS = 24;

interface PhotoFrameProps {
  photo: RoomPhoto;
  /** The region to mark, if any. */
  startRegion: Region | null;
}

/** Shows the whole of `photo`, over a blurred copy that fills the frame. */
export function PhotoFrame({ photo, startRegion }: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const hasImage = useIsPhotoAvailable(photo);
  const photoAspectRatio = photo.width / photo.height;
  const minAspectRatio =
    (windowSize.width - 2 * spacing.lg) / (windowSize.height * MAX_WINDOW_HEIGHT_FRACTION);
  const aspectRatio = clampValue(photoAspectRatio, minAspectRatio, MAX_FRAME_ASPECT_RATIO);

  if (!hasImage) {
    return (
      <View style={[styles.frame, styles.placeholderFrame]}>
        <RoomPhotoImage photo={photo} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {aspectRatio !== photoAspectRatio && (
        <>
          <RoomPhotoImage photo={photo} variant="thumbnail" blurRadius={BACKDROP_BLUR_RADIUS} />
          <View style={[StyleSheet.absoluteFill, styles.backdropScrim]} />
        </>
      )}
      <AspectFitView contentSize={photo}>
        {(size) => (
          <>
            <RoomPhotoImage photo={photo} />
            {startRegion && <StartMarker region={startRegion} size={size} />}
          </>
        )}
      </AspectFitView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  placeholderFrame: { height: 200 },
  backdropScrim: { backgroundColor: colors.scrim },
}));
