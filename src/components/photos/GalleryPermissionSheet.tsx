import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { PermissionDenied } from '@/components/common/PermissionDenied';
import type { PhotoPickerControls } from '@/hooks/photos/usePhotoPicker';

export function GalleryPermissionSheet({ picker }: { picker: PhotoPickerControls }): ReactElement {
  return (
    <BottomSheet
      visible={picker.isPermissionDenied}
      onClose={picker.dismissPermissionDenied}
      title="Choose a photo"
    >
      <PermissionDenied
        illustration="photos"
        title="Photo access is off"
        message="To choose a photo, allow access in your phone’s settings. Sunpatch only opens the ones you pick."
        onOpenSettings={() => {
          picker.dismissPermissionDenied();
          void Linking.openSettings();
        }}
      />
    </BottomSheet>
  );
}
