import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import type { Camera, CameraPreviewProps } from '@/services/device/camera';
import { createExpoPhotoPicker } from '@/services/device/expo/photoPicker';

function FileChooserPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const [uri] = await createExpoPhotoPicker().pickPhotos(1);
      return uri ?? null;
    },
  }));
  useEffect(() => onReady(), [onReady]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.preview]}>
      <Pill tone="overlay" icon="folder-open" label="The shutter opens a file" />
    </View>
  );
}

/** A camera whose shutter opens the browser's file chooser. */
export function createBrowserCamera(): Camera {
  // Browser tests set this item to simulate a denied permission.
  const hasPermission = async (): Promise<boolean> =>
    localStorage.getItem('cameraPermission') !== 'denied';
  return { hasPermission, requestPermission: hasPermission, Preview: FileChooserPreview };
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', justifyContent: 'center' } });
