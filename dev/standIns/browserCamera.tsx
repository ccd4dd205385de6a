import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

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

  return <View style={StyleSheet.absoluteFill} />;
}

/** A camera whose shutter opens the browser's file chooser. */
export function createBrowserCamera(): Camera {
  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    Preview: FileChooserPreview,
  };
}
