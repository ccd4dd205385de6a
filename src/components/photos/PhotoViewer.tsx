import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useModalPresentation } from '@/components/common/useModalPresentation';
import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';

import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps<Photo> {
  photos: readonly Photo[];
  /** The index of the displayed photo. Null closes the viewer. */
  index: number | null;
  onIndexChange: (index: number | null) => void;
  renderPhoto: (photo: Photo) => ReactNode;
  getTitle?: (photo: Photo) => string;
}

export function PhotoViewer<Photo>({
  photos,
  index,
  onIndexChange,
  renderPhoto,
  getTitle = () => 'Photo',
}: PhotoViewerProps<Photo>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const photo = index === null ? undefined : photos[index];
  const { isPresented } = useModalPresentation(photo !== undefined);
  if (index === null || photo === undefined || !isPresented) return null;

  const closeViewer = (): void => onIndexChange(null);
  const moveIndex = (indexDelta: number): void => {
    if (photos[index + indexDelta] !== undefined) onIndexChange(index + indexDelta);
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo viewer"
      onRequestClose={closeViewer}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView
        onAccessibilityEscape={closeViewer}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <AppText variant="heading" role="heading" color="onPhotoOverlay" style={styles.text}>
            {getTitle(photo)}
          </AppText>
          <IconButton icon="close" label="Close" variant="overlay" onPress={closeViewer} />
        </View>
        <ZoomableView key={index} onSwipe={moveIndex}>
          {renderPhoto(photo)}
        </ZoomableView>
        {photos.length > 1 && (
          <View style={styles.toolbar}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              variant="overlay"
              disabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <AppText variant="label" color="onPhotoOverlay" align="center" style={styles.text}>
              {index + 1} of {photos.length}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              variant="overlay"
              disabled={index === photos.length - 1}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackdrop },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
