import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/services/device/photoPicker';

export function createExpoPhotoPicker(): PhotoPicker {
  return {
    requestPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,

    async pickPhotos(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      // Android's fallback document picker ignores selectionLimit.
      return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
    },
  };
}
