import { createExpoPhotoPicker } from '@/services/device/expo/photoPicker';
import type { PhotoPicker } from '@/services/device/photoPicker';

/** The browser's file chooser. Browser tests set `galleryPermission` to simulate a denial. */
export function createBrowserPhotoPicker(): PhotoPicker {
  return {
    ...createExpoPhotoPicker(),
    requestPermission: async () => localStorage.getItem('galleryPermission') !== 'denied',
  };
}
