import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/services/device/camera';

const CAPTURE_QUALITY = 0.9;

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraViewRef.current?.takePictureAsync({ quality: CAPTURE_QUALITY });
      return picture?.uri ?? null;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createExpoCamera(): Camera {
  return {
    hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    Preview: CameraPreview,
  };
}
