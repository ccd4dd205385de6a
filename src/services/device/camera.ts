import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a temporary image file, or null if no photo was taken. */
  takePhoto(): Promise<string | null>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Reads the permission without showing a system prompt. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** The live image. It fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
