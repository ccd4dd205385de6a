import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AspectFitView } from '@/components/photos/AspectFitView';
import { RoomPhotoImage } from '@/components/rooms/RoomPhotoImage';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

const SENSOR_ASPECT = { width: 3, height: 4 };
const OVERLAY_OPACITY = 0.35;

interface ViewfinderProps {
  /** The camera preview. */
  children: ReactNode;
  overlayPhoto: RoomPhoto | undefined;
}

export function Viewfinder({ children, overlayPhoto }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const isOverlayLandscape = overlayPhoto !== undefined && overlayPhoto.width > overlayPhoto.height;
  const overlayHint = isOverlayLandscape
    ? 'Turn your phone sideways and line it up with your before photo.'
    : 'Line the room up with your before photo.';

  return (
    <>
      <AspectFitView contentSize={SENSOR_ASPECT}>
        {({ width, height }) => (
          <View style={styles.frame}>
            {children}
            {overlayPhoto && (
              // The app is locked to portrait, so a landscape overlay is rotated to match the sensor.
              <View
                style={[
                  styles.overlay,
                  isOverlayLandscape
                    ? { width: height, height: width, transform: [{ rotate: '90deg' }] }
                    : { width, height },
                ]}
              >
                <RoomPhotoImage photo={overlayPhoto} variant="thumbnail" />
              </View>
            )}
            <View style={[styles.gridLines, styles.verticalLines]} />
            <View style={[styles.gridLines, styles.horizontalLines]} />
          </View>
        )}
      </AspectFitView>
      <AppText color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.4}>
        {overlayPhoto
          ? overlayHint
          : 'Stand in the doorway, phone level. The room can stay just as it is.'}
      </AppText>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.photoBackdrop,
  },
  overlay: { position: 'absolute', opacity: OVERLAY_OPACITY },
  gridLines: { position: 'absolute', opacity: 0.3, borderColor: colors.onPhotoOverlay },
  verticalLines: { width: '33.3%', height: '100%', borderLeftWidth: 1, borderRightWidth: 1 },
  horizontalLines: { width: '100%', height: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
}));
